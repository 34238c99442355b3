/** Whether a new record may be of someone who is already on the list. */
import {kmBetween} from './distance.ts';
import type {ReturnVisit} from './entities/index.ts';
import {fold} from './fold.ts';

type Person = Pick<ReturnVisit, 'alias' | 'locationText' | 'lat' | 'lng'>;

/** About as far as two readings of a phone's location differ at one door. */
const SAME_DOOR_KM = 0.03;

const wordsOf = (text: string): string[] =>
  fold(text)
    .replaceAll("'", '')
    .match(/\p{N}+|[\p{L}\p{M}]+/gu) ?? [];

const numbersIn = (words: string[]): string[] => words.filter(word => /\p{N}/u.test(word));

const shared = (a: string[], b: string[]): number => a.filter(word => b.includes(word)).length;

const oneHoldsOther = (a: string[], b: string[]): boolean => shared(a, b) === a.length || shared(b, a) === b.length;

/** "Rosa" may be "Rosa M", and "Anne-Marie" is "Annemarie". */
const sameName = (a: string[], b: string[]): boolean =>
  a.length > 0 && b.length > 0 && (a.join('') === b.join('') || oneHoldsOther(a, b));

function samePlace(a: Person, b: Person): boolean {
  if (a.lat !== null && a.lng !== null && b.lat !== null && b.lng !== null) {
    if (kmBetween({lat: a.lat, lng: a.lng}, {lat: b.lat, lng: b.lng}) <= SAME_DOOR_KM) {
      return true;
    }
  }
  const [one, other] = [wordsOf(a.locationText), wordsOf(b.locationText)];
  const fewest = Math.min(one.length, other.length);
  // Another house number is another house, however alike the rest is.
  return fewest > 0 && oneHoldsOther(numbersIn(one), numbersIn(other)) && shared(one, other) > fewest / 2;
}

/** Reads every name once, so that the search can run at each keystroke. */
export function namesakeFinder<Item extends {rv: Person}>(records: readonly Item[]): (person: Person) => Item[] {
  const named = records.map(record => ({record, name: wordsOf(record.rv.alias)}));
  return person => {
    const typed = wordsOf(person.alias);
    return named
      .filter(({record, name}) => sameName(name, typed) && samePlace(record.rv, person))
      .map(({record}) => record);
  };
}
