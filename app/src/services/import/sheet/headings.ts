import maxBy from 'lodash/maxBy';
import {t} from '../../../i18n';
import {en} from '../../../i18n/en';
import type {Column} from '../../sheetFormat/columns';
import {keyOf, vocabulary} from './words';

export const COLUMNS = Object.keys(en.sheet.heading) as Column[];

/** Several columns may hold these: their texts are joined, or each is a visit. */
export const SHARED: Partial<Record<Column, string>> = {
  alias: ' ',
  surname: ' ',
  locationText: ', ',
  contact: ' / ',
  notes: '\n',
  topic: '; ',
  visitNotes: '\n',
  bestTimes: ' ',
  lastVisitAt: '',
};

const TITLE_ROWS = 30;
const LONGEST_HEADING = 80;

export interface Headings {
  row: number;
  /** Null for a column that is not recognised. */
  columns: (Column | null)[];
  known: number;
}

function createMatcher(): (row: string[]) => (Column | null)[] {
  const known = new Map([
    ...vocabulary(COLUMNS, (column, options) => t(`sheet.otherHeadings.${column}`, options)),
    ...vocabulary(COLUMNS, (column, options) => t(`sheet.heading.${column}`, options)),
  ]);
  // "Phone 2", "Interest (%)" and "Date (dd/mm/yyyy)" are known by their first part.
  const match = (heading: string): Column | undefined =>
    heading.length > LONGEST_HEADING
      ? undefined
      : (known.get(keyOf(heading)) ?? known.get(keyOf(heading.replace(/[([].*[)\]]/s, '')).replace(/\d+$/, '')));
  return row =>
    row
      .map(match)
      .map((column, index, all) => (column && (column in SHARED || all.indexOf(column) === index) ? column : null));
}

/** The row near the top in which most cells are known headings. One is enough only if it names the person. */
export function findHeadings(rows: string[][]): Headings | undefined {
  const matchRow = createMatcher();
  const candidates: Headings[] = [];
  for (let row = 0; row < rows.length && candidates.length < TITLE_ROWS; row++) {
    if (rows[row]!.some(cell => cell.trim())) {
      const columns = matchRow(rows[row]!);
      candidates.push({row, columns, known: new Set(columns.filter(Boolean)).size});
    }
  }
  // A title such as "Return visit" can pass for one heading, and the true row of headings is the wider.
  const best = maxBy(candidates, ({known, columns}) => known + (known > 0 ? Math.min(columns.length, 2) / 10 : 0));
  return best && (best.known > 1 || best.columns.includes('alias') || (best === candidates[0] && best.known > 0))
    ? best
    : undefined;
}
