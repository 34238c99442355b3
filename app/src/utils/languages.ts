import ISO6391 from 'iso-639-1';
import {perLanguage, t} from '../i18n';
import type {Account} from '../types';
import {compareNames, spokenLanguage} from './words';

/** Hermes cannot name languages, so each translation has its own list. */
const names = perLanguage(
  () =>
    new Map<string, string>([
      ...ISO6391.getAllCodes().map(
        code => [code, t(`languageNames.${code}`, {defaultValue: ISO6391.getName(code)})] as const,
      ),
      // Sign languages and a few widely spoken ones have no two-letter code.
      ...Object.entries(t('account.moreLanguages', {returnObjects: true})),
    ]),
);

export const languageName = (code: string): string => names().get(code) ?? code;

/** The language that a householder is taken to speak. Someone with no account has listed none. */
export const usualLanguage = ({me}: Account): string => me.languages[0] ?? spokenLanguage();

const allByName = perLanguage(() => [...names().keys()].sort((a, b) => compareNames(languageName(a), languageName(b))));

/** Every language, with the likely ones first. */
export const languageOptions = (likely: readonly string[]): {value: string; label: string}[] =>
  [...new Set([...likely, ...allByName()])].map(value => ({value, label: languageName(value)}));
