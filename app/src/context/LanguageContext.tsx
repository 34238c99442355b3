import {createContext, useContext, useEffect, useSyncExternalStore, type ReactElement, type ReactNode} from 'react';
import {AppState, StyleSheet, View} from 'react-native';
import {voice, type Voice} from '../i18n';
import {resumeLanguage} from '../services/language';
import {useClient} from './ClientContext';

const LanguageContext = createContext(voice.getState());

/** Draws the caller again in a new language. A screen that stays open needs it, and so does anything in `memo`. */
export const useLanguage = (): Voice => useContext(LanguageContext);

export function LanguageProvider({children}: {children: ReactNode}): ReactElement {
  const client = useClient();
  const current = useSyncExternalStore(voice.subscribe, voice.getState);
  // The phone's language, region and clock can change while the app is away.
  useEffect(() => {
    const returning = AppState.addEventListener('change', state => {
      if (state === 'active' && client.getState().phase !== 'opening') {
        void resumeLanguage(client.preferences.getState().language);
      }
    });
    return () => returning.remove();
  }, [client]);
  // Only a browser reads `dir`.
  const direction = {dir: current.isRightToLeft ? 'rtl' : 'ltr'};
  return (
    <LanguageContext value={current}>
      <View {...direction} style={styles.all}>
        {children}
      </View>
    </LanguageContext>
  );
}

const styles = StyleSheet.create({all: {flex: 1}});
