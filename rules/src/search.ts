import {fold} from './fold.ts';
import type {ReturnVisit, Visit} from './entities/index.ts';

/** Never changed in place: its folded text is remembered for as long as the object lives. */
export interface Searchable {
  rv: Pick<ReturnVisit, 'alias' | 'area' | 'locationText' | 'notes'>;
  visits: readonly Pick<Visit, 'topic'>[];
}

export interface Match {
  field: keyof Searchable['rv'] | 'topic';
  /** The matching words with a few on either side, as the user wrote them. */
  excerpt: string;
}

const WORDS_AROUND = 3;

const textsOf = ({rv, visits}: Searchable): [Match['field'], string][] => [
  ['alias', rv.alias],
  ['area', rv.area ?? ''],
  ['locationText', rv.locationText],
  ['notes', rv.notes],
  ...visits.map(({topic}): ['topic', string] => ['topic', topic ?? '']),
];

const foldedTexts = new WeakMap<Searchable, string>();

function foldedTextOf(record: Searchable): string {
  let folded = foldedTexts.get(record);
  if (folded === undefined) {
    // A folded query holds no line break, so no match can span two fields.
    folded = textsOf(record)
      .map(([, text]) => fold(text))
      .join('\n');
    foldedTexts.set(record, folded);
  }
  return folded;
}

/** Folds ahead of time what the first search would have to. */
export const prepareSearch = (records: readonly Searchable[]): void => records.forEach(foldedTextOf);

/** The records that hold the query as literal text, in the order given. A blank query finds them all. */
export function searchRecords<Item extends Searchable>(records: readonly Item[], query: string): readonly Item[] {
  const wanted = fold(query);
  return wanted === '' ? records : records.filter(record => foldedTextOf(record).includes(wanted));
}

/** Where the query is first found in a record. */
export function matchIn(record: Searchable, query: string): Match | null {
  const wanted = fold(query);
  const found = wanted === '' ? undefined : textsOf(record).find(([, text]) => fold(text).includes(wanted));
  if (!found) {
    return null;
  }
  const [field, text] = found;
  // Folding changes the length of words but keeps their count.
  const words = text.trim().split(/\s+/);
  const folded = fold(text);
  const first = folded.slice(0, folded.indexOf(wanted)).split(' ').length - 1;
  const from = Math.max(0, first - WORDS_AROUND);
  const to = first + wanted.split(' ').length + WORDS_AROUND;
  return {field, excerpt: `${from > 0 ? '…' : ''}${words.slice(from, to).join(' ')}${to < words.length ? '…' : ''}`};
}
