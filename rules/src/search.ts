import {asciiDigits} from './digits.ts';
import {fold} from './fold.ts';
import type {ReturnVisit, Visit} from './entities/index.ts';

const RV_TEXTS = ['alias', 'area', 'locationText', 'contact', 'notes', 'nextTopic'] as const;

type Crossed = Partial<Pick<ReturnVisit, 'crossed'>>;

/** Never changed in place: its folded text is remembered for as long as the object lives. */
export interface Searchable {
  rv: Pick<ReturnVisit, (typeof RV_TEXTS)[number]> & Crossed;
  visits: readonly Pick<Visit, 'topic' | 'notes' | keyof Crossed>[];
}

export interface Match {
  field: (typeof RV_TEXTS)[number] | 'topic' | 'visitNotes' | 'crossed';
  /** The matching words with a few on either side, as the user wrote them. */
  excerpt: string;
}

const WORDS_AROUND = 3;
/** No stored text can hold it, so no word matches across two texts. */
const BETWEEN_TEXTS = '\0';

type Text = [field: Match['field'], text: string];

const textsOf = ({rv, visits}: Searchable): Text[] => [
  ...RV_TEXTS.map((field): Text => [field, rv[field] ?? '']),
  ...visits.flatMap(({topic, notes}): Text[] => [
    ['topic', topic ?? ''],
    ['visitNotes', notes ?? ''],
  ]),
  ...[rv, ...visits].flatMap(({crossed}) => crossed?.map(({text}): Text => ['crossed', text]) ?? []),
];

/** Apostrophes, and the plus, brackets and slash of a phone number. */
const UNSPOKEN = /'|\(?\+(?=\d)|\((?=\d)|(\d)\)|(\d\d)\/(?=\d{3})/g;

/** Folded, with a space wherever one word may have ended. */
const spaced = (text: string): string =>
  asciiDigits(fold(text))
    .replace(UNSPOKEN, '$1$2')
    .replace(/ ?[.-][ .-]*/g, ' ');

interface Folded {
  spaced: string;
  joined: string;
}

function foldedOf(text: string): Folded {
  const words = spaced(text);
  return {spaced: words, joined: words.replaceAll(' ', '')};
}

type Finder = (text: Folded) => boolean;

const WORD_START = '(?:^|[\\0- !-/:-@])';

/**
 * A typed word may run over the gaps in a text, so "annemarie" finds "Anne Marie". Unless it is a number, it must
 * then start where a word does, or "rosa" would find "zero sales".
 */
function finderOf(word: string): Finder {
  const letters = [...word].map(letter => letter.replace(/[\\^$*+?()[\]{}|]/, '\\$&'));
  const overGaps = new RegExp((/^\d+$/.test(word) ? '' : WORD_START) + letters.join(' *'));
  return text => text.joined.includes(word) && (text.spaced.includes(word) || overGaps.test(text.spaced));
}

const findersOf = (query: string): Finder[] =>
  query
    .split(/[\s\0]+/)
    .map(word => foldedOf(word).joined)
    .filter(Boolean)
    .map(finderOf);

const foldedRecords = new WeakMap<Searchable, Folded>();

function foldedRecord(record: Searchable): Folded {
  let folded = foldedRecords.get(record);
  if (folded === undefined) {
    const texts = textsOf(record).map(([, text]) => text);
    folded = foldedOf(texts.filter(Boolean).join(BETWEEN_TEXTS));
    foldedRecords.set(record, folded);
  }
  return folded;
}

/** Folds ahead of time what the first search would have to. */
export const prepareSearch = (records: readonly Searchable[]): void => records.forEach(foldedRecord);

/** The records that hold every word of the query, in the order given. A blank query finds them all. */
export function searchRecords<Item extends Searchable>(records: readonly Item[], query: string): readonly Item[] {
  const finders = findersOf(query);
  return finders.length === 0 ? records : records.filter(record => finders.every(finds => finds(foldedRecord(record))));
}

/** The fewest words from the start of `words` in which `isFound` holds. */
function fewest(words: string[], isFound: (count: number) => boolean): number {
  let [low, high] = [1, words.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    [low, high] = isFound(middle) ? [low, middle] : [middle + 1, high];
  }
  return low;
}

function excerptOf(text: string, finds: Finder): string {
  const words = text.trim().split(/\s+/);
  const holds = (from: number, to: number): boolean => finds(foldedOf(words.slice(from, to).join(' ')));
  const end = fewest(words, count => holds(0, count));
  const start = end - fewest(words.slice(0, end), count => holds(end - count, end));
  const [from, to] = [Math.max(0, start - WORDS_AROUND), end + WORDS_AROUND];
  return `${from > 0 ? '…' : ''}${words.slice(from, to).join(' ')}${to < words.length ? '…' : ''}`;
}

/** Where the query's words are found, in as few texts as will do. Words in a `shown` text need no pointing out. */
export function matchesIn(record: Searchable, query: string, shown: readonly Match['field'][] = []): Match[] {
  let wanted = findersOf(query);
  if (wanted.length === 0) {
    return [];
  }
  const texts = textsOf(record).map(([field, text]) => ({field, text, folded: foldedOf(text)}));
  wanted = wanted.filter(finds => !texts.some(({field, folded}) => shown.includes(field) && finds(folded)));
  const whole = texts.find(({folded}) => wanted.every(finds => finds(folded)));
  return (whole ? [whole] : texts).flatMap(({field, text, folded}) => {
    const first = wanted.find(finds => finds(folded));
    wanted = wanted.filter(finds => !finds(folded));
    return first ? [{field, excerpt: excerptOf(text, first)}] : [];
  });
}
