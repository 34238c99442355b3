import {createInstance, type TOptions} from 'i18next';
import type {en} from './en';
import {englishAtStart, loadEnglish} from './english';
import type {Region} from './types';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export interface Voice {
  language: string;
  /** The user's own language, such as `pt`, which the app may not have. It sets the order of names. */
  spoken: string;
  isRightToLeft: boolean;
  /** For `Intl`: the language, as it is written in the phone's region. */
  locale: string;
  hourCycle?: 'h12' | 'h23';
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const [ISOLATE, END_ISOLATE] = ['\u2068', '\u2069'];

let current: Voice = {language: 'en', spoken: 'en', isRightToLeft: false, locale: 'en'};
const listeners = new Set<() => void>();

export const voice = {
  getState: (): Voice => current,
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Keeps a name or a number that runs the other way from scrambling the words around it. */
export const isolate = (text: string): string =>
  text && (current.isRightToLeft || RIGHT_TO_LEFT.test(text)) ? ISOLATE + text + END_ISOLATE : text;

/** A line that opens with an isolated name still runs the way that the language does. */
export const directed = (line: string): string =>
  line[0] === ISOLATE ? (current.isRightToLeft ? '\u200f' : '\u200e') + line : line;

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {en: {translation: englishAtStart}},
  initAsync: false,
  // React escapes what it shows, and a user's text must never be read as a template.
  interpolation: {escape: value => isolate(String(value)), skipOnVariables: true},
});

/** In Russian `_one` also stands for 21, so a catalogue can give `_single` for exactly one. */
function translate(key: string, options?: TOptions): string {
  return directed(
    i18n.t(key as 'common.ok', (options?.count === 1 ? {...options, context: 'single'} : options) as {lng?: string}),
  );
}

export const t = translate as typeof i18n.t;

/** For text that is saved, copied or sent on, which must hold no invisible marks. */
export const tPlain = ((key: string, options?: TOptions) =>
  translate(key, {...options, interpolation: {escapeValue: false}})) as typeof i18n.t;

export function learn(language: string, words: object): void {
  i18n.addResourceBundle(language, 'translation', {...words}, true, true);
}

export const learnEnglish = async (): Promise<void> => learn('en', await loadEnglish());

export function speak(language: string, {code, uses24HourClock}: Region, spoken = language): void {
  const next: Voice = {
    language,
    spoken: spoken.replace(/-.*/, ''),
    isRightToLeft: RIGHT_TO_LEFT.test(i18n.t('common.ok', {lng: language})),
    // The Gregorian calendar and 0 to 9 everywhere, as in the records, codes and phone numbers.
    locale: `${language.replace(/-[A-Z]{2}$/, '')}${/^([A-Z]{2}|\d{3})$/.test(code) ? `-${code}` : ''}-u-ca-gregory-nu-latn`,
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };
  if (JSON.stringify(next) !== JSON.stringify(current)) {
    current = next;
    void i18n.changeLanguage(language);
    listeners.forEach(listener => listener());
  }
}

/** Builds a value when it is first wanted, and again after a change of language or region. */
export function perLanguage<Value>(build: (voice: Voice) => Value): () => Value {
  let built: {from: Voice; value: Value} | undefined;
  return () => {
    if (built?.from !== current) {
      built = {from: current, value: build(current)};
    }
    return built.value;
  };
}
