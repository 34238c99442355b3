/** Which language the app speaks: the one that was chosen on this device, or else the phone's. */
import {bestLanguage} from '@rvt/rules';
import {learn, learnEnglish, speak, voice} from '../i18n';
import {TRANSLATIONS} from '../i18n/languages';
import {showLanguage} from './platform/direction';
import {languageTags, region, uses24HourClock} from './platform/locale';

export const LANGUAGE_NAMES: Record<string, string> = {
  en: 'English',
  ...Object.fromEntries(Object.entries(TRANSLATIONS).map(([tag, {name}]) => [tag, name])),
};

let latest: string;

/** `choice` is a language's tag, or `system`. Rejects, and changes nothing, if a browser cannot fetch the words. */
export async function switchLanguage(choice: string): Promise<void> {
  const wanted = choice === 'system' ? languageTags() : [choice];
  const language = bestLanguage(wanted, Object.keys(LANGUAGE_NAMES));
  latest = language;
  if (language === 'en') {
    await learnEnglish();
  } else if (language !== voice.getState().language) {
    learn(language, await TRANSLATIONS[language]!.load());
  }
  if (language === latest) {
    speak(language, {code: region(), uses24HourClock: uses24HourClock()}, wanted[0]);
  }
}

/** With no words to be had, the app opens in English sooner than not at all. */
export const resumeLanguage = (choice: unknown): Promise<void> =>
  switchLanguage(String(choice ?? 'system')).catch(() => switchLanguage('en'));

voice.subscribe(() => showLanguage(voice.getState()));
