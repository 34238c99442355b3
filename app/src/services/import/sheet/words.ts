/** The words that Import knows, from the catalogue. */
import {asciiDigits, fold} from '@rvt/rules';
import memoize from 'lodash/memoize';
import {learn, t, voice} from '../../../i18n';
import {en} from '../../../i18n/en';
import {SHEET_WORDS} from './otherLanguages';

Object.entries({en, ...SHEET_WORDS}).forEach(([language, words]) => learn(language, words));

/** What people write by hand is in the app's language or in English. */
const ownLanguages = (): string[] => [...new Set([voice.getState().language, 'en'])];

/** Export may have written a file in any language. Where two share a word, the earlier has it. */
const allLanguages = (): string[] => [...new Set([...ownLanguages(), ...Object.keys(SHEET_WORDS)])];

export const plain = (text: string): string => asciiDigits(fold(text));

/** "Phone No.", "phone_no" and "PhoneNo" are one word. */
export const keyOf = (text: string): string => plain(text).replace(/[\p{P}\s]/gu, '');

const wordsIn = (list: string): string[] =>
  list
    .split(/[,،、，]/)
    .map(keyOf)
    .filter(Boolean);

/** `say` gives a list from the catalogue, with the options that choose its language. */
export const listed = (say: (options: {lng: string}) => string): string[] =>
  ownLanguages().flatMap(lng => wordsIn(say({lng})));

/** From each word to its meaning. Where two meanings share a word, the first has it. */
export const dictionary = <Meaning>(
  meanings: readonly Meaning[],
  wordsFor: (meaning: Meaning) => string[],
): Map<string, Meaning> =>
  new Map(meanings.flatMap(meaning => wordsFor(meaning).map(word => [word, meaning] as const)).reverse());

/** From each word to its meaning, in every language. */
export const vocabulary = <Meaning>(
  meanings: readonly Meaning[],
  say: (meaning: Meaning, options: {lng: string}) => string,
  languages = allLanguages(),
): Map<string, Meaning> =>
  new Map(
    languages
      .map(lng => [...dictionary(meanings, meaning => wordsIn(say(meaning, {lng})))])
      .reverse()
      .flat(),
  );

export const fillers = (): Set<string> => new Set(listed(options => t('sheet.filler', options)));

/** The names of months or weekdays, long and short, for the days given. */
function calendarWords(part: 'month' | 'weekday', days: Date[], languages: string[]): Map<string, number> {
  const format = memoize((lng: string) =>
    // Beside a day's number a month can take another form: "март", but "9 марта".
    [{[part]: 'long'}, {[part]: 'short'}, ...(part === 'month' ? [{day: 'numeric', month: 'long'} as const] : [])].map(
      fields => new Intl.DateTimeFormat(lng, {...fields, timeZone: 'UTC'}),
    ),
  );
  const say = (index: number, {lng}: {lng: string}): string =>
    format(lng)
      .map(each => each.format(days[index]).replace(/^\d+\.?\s(\S+\s)?|\s\d+$/, ''))
      .join();
  return vocabulary([...days.keys()], say, [...languages, 'en-GB']);
}

/** Arabic has other names for the months in the Levant and the Maghreb. */
const REGIONS: Record<string, string[]> = {ar: ['SY', 'DZ', 'MA'].map(region => `ar-${region}-u-nu-arab`)};

export const monthWords = (): Map<string, number> =>
  calendarWords(
    'month',
    Array.from({length: 12}, (_, month) => new Date(Date.UTC(2023, month))),
    ownLanguages().flatMap(language => [language, ...(REGIONS[language] ?? [])]),
  );

/** The year 2023 began on a Sunday. */
export const weekdayWords = (): Map<string, number> =>
  calendarWords(
    'weekday',
    Array.from({length: 7}, (_, weekday) => new Date(Date.UTC(2023, 0, 1 + weekday))),
    allLanguages(),
  );

/** Also knows a name that is cut short, such as "Thurs", while only one begins so. */
export function lookUp(words: Map<string, number>, word: string): number | undefined {
  const begun = new Set([...words].flatMap(([name, index]) => (word.length > 2 && name.startsWith(word) ? index : [])));
  return words.get(word) ?? (begun.size === 1 ? [...begun][0] : undefined);
}
