/** The words that Import knows, from the catalogue. */
import {fold} from '@rvt/rules';
import {t} from '../../../i18n';

/** A sheet may be in English whatever the app's language is. */
export const LANGUAGES = [undefined, 'en'] as const;

/** Arabic and Persian digits end in their value. */
export const plain = (text: string): string =>
  fold(text).replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));

/** "Phone No.", "phone_no" and "PhoneNo" are one word. */
export const keyOf = (text: string): string => plain(text).replace(/[\p{P}\s]/gu, '');

/** `say` gives a list from the catalogue, with the options that choose its language. */
export const listed = (say: (options: {lng?: string}) => string): string[] =>
  LANGUAGES.flatMap(lng => say({lng}).split(/[,،、]/))
    .map(keyOf)
    .filter(Boolean);

/** From each word to its meaning. Where two meanings share a word, the first has it. */
export const dictionary = <Meaning>(
  meanings: readonly Meaning[],
  wordsFor: (meaning: Meaning) => string[],
): Map<string, Meaning> =>
  new Map(meanings.flatMap(meaning => wordsFor(meaning).map(word => [word, meaning] as const)).reverse());

export const fillers = (): Set<string> => new Set(listed(options => t('sheet.filler', options)));

/** The names of months or weekdays, long and short, for the days given. */
export function calendarWords(part: 'month' | 'weekday', days: Date[]): Map<string, number> {
  const formats = [...LANGUAGES, 'en-GB'].flatMap(locale =>
    (['long', 'short'] as const).map(width => new Intl.DateTimeFormat(locale, {[part]: width, timeZone: 'UTC'})),
  );
  return dictionary([...days.keys()], index => formats.map(format => keyOf(format.format(days[index]))));
}

export const monthWords = (): Map<string, number> =>
  calendarWords(
    'month',
    Array.from({length: 12}, (_, month) => new Date(Date.UTC(2023, month))),
  );

/** The year 2023 began on a Sunday. */
export const weekdayWords = (): Map<string, number> =>
  calendarWords(
    'weekday',
    Array.from({length: 7}, (_, weekday) => new Date(Date.UTC(2023, 0, 1 + weekday))),
  );

/** Also knows a name that is cut short, such as "Thurs", while only one begins so. */
export function lookUp(words: Map<string, number>, word: string): number | undefined {
  const begun = new Set([...words].flatMap(([name, index]) => (word.length > 2 && name.startsWith(word) ? index : [])));
  return words.get(word) ?? (begun.size === 1 ? [...begun][0] : undefined);
}
