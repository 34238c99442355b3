import {ThemeProvider as ControlsProvider} from '@rneui/themed';
import {useEffect, useMemo, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {usePreference} from '../hooks/usePreference';
import {setSystemScheme} from '../services/platform/appearance';
import {SchemeContext, type Scheme} from '../theme';
import {controlsTheme} from '../theme/controls';
import {useClient} from './ClientContext';

export type Appearance = Scheme | 'system';

export const useAppearance = (): [Appearance, (appearance: Appearance) => void] =>
  usePreference<Appearance>(useClient().preferences, 'appearance', 'system');

export function ThemeProvider({children}: {children: ReactNode}): ReactElement {
  const [appearance] = useAppearance();
  useEffect(() => setSystemScheme(appearance), [appearance]);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;
  const controls = useMemo(() => controlsTheme(scheme), [scheme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ControlsProvider theme={controls}>{children}</ControlsProvider>
    </SchemeContext>
  );
}
