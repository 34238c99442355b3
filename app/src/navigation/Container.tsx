import {DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import type {NavigationState, PartialState} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useLanguage} from '../context/LanguageContext';
import {t} from '../i18n';
import {followScreens} from '../services/platform/backButton';
import {isLaidOutRightToLeft} from '../services/platform/direction';
import {useColors, useScheme} from '../theme';

/** The screens over the first, and a tab other than the first. */
function depthOf(state: NavigationState | PartialState<NavigationState> | undefined): number {
  return state ? (state.history ?? state.routes).length - 1 + depthOf(state.routes[0]?.state) : 0;
}

const documentTitle = {formatter: () => t('common.appName')};

export function Container({children}: {children: ReactNode}): ReactElement {
  useLanguage();
  const {ground} = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {...base, colors: {...base.colors, background: ground}};
  const navigation = useNavigationContainerRef();
  const follow = (): void =>
    followScreens({depth: () => depthOf(navigation.current?.getRootState()), goBack: navigation.goBack});
  return (
    <NavigationContainer
      ref={navigation}
      onReady={follow}
      onStateChange={follow}
      documentTitle={documentTitle}
      theme={theme}
      direction={isLaidOutRightToLeft() ? 'rtl' : 'ltr'}>
      {children}
    </NavigationContainer>
  );
}
