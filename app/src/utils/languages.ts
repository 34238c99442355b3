import ISO6391 from 'iso-639-1';
import {t} from '../i18n';

const NAMES = new Map<string, string>([
  ...ISO6391.getAllCodes().map(code => [code, ISO6391.getName(code)] as const),
  // Sign languages and a few widely spoken ones have no two-letter code.
  ...Object.entries(t('account.moreLanguages', {returnObjects: true})),
]);

export const languageName = (code: string): string => NAMES.get(code) ?? code;

const ALL_BY_NAME = [...NAMES.keys()].sort((a, b) => (languageName(a) < languageName(b) ? -1 : 1));

/** Every language, with the likely ones first. */
export const languageOptions = (likely: readonly string[]): {value: string; label: string}[] =>
  [...new Set([...likely, ...ALL_BY_NAME])].map(value => ({value, label: languageName(value)}));
