import {DarkTheme, DefaultTheme, NavigationContainer, type LinkingOptions} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {Platform} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {t} from '../i18n';
import {isLaidOutRightToLeft} from '../services/platform/direction';
import {useColors, useScheme} from '../theme';
import type {StackParams} from './types';

/** A browser's Back button walks the screens, while its address and history say nothing of them. */
const linking: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};
const documentTitle = {formatter: () => t('common.appName')};

export function Container({children}: {children: ReactNode}): ReactElement {
  useLanguage();
  const {ground} = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {...base, colors: {...base.colors, background: ground}};
  return (
    <NavigationContainer
      linking={linking}
      documentTitle={documentTitle}
      theme={theme}
      direction={isLaidOutRightToLeft() ? 'rtl' : 'ltr'}>
      {children}
    </NavigationContainer>
  );
}
