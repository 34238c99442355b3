import {Appearance} from 'react-native';

/** Has the system's own pickers, dialogs and keyboard follow the app's choice. */
export const setSystemScheme = (scheme: 'light' | 'dark' | 'system'): void =>
  Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
