/** A sheet's rows, with what each column holds. */
import maxBy from 'lodash/maxBy';
import {t} from '../../../i18n';
import {eachPaced} from '../../pacer';
import {fromCell} from '../../sheetFormat/cellText';
import type {Column} from '../../sheetFormat/columns';
import type {Problem, Sheet} from '../types';
import type {DateOrder} from './dates';
import {findHeadings} from './headings';
import type {ValueReaders} from './values';
import {keyOf} from './words';

/** What the user has chosen in the preview. Columns go by their position. */
export interface SheetChoices {
  sheet?: number;
  /** For a sheet in which no heading is recognised. */
  hasHeadings?: boolean;
  columns?: Record<number, Column | null>;
  dateOrders?: Record<number, DateOrder>;
}

export interface TableColumn {
  index: number;
  heading: string;
  /** Null sends its text to the notes. */
  holds: Column | null;
  example: string;
}

export interface Row {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  sheet: number;
  recognised: boolean;
  /** Those that have anything in them. */
  columns: TableColumn[];
  rows: Row[];
  problems: Problem[];
}

const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

/** Nothing, or a line drawn with signs. */
const RULE = /^([-=_*`~:]{3,}(csv|tsv)?)?$/;

const isFilled = (cells: string[]): boolean => cells.some(cell => cell.trim());

export const notAPerson = ({number, cells}: Row): Problem => ({
  row: number,
  harmless: true,
  cause: t('files.problem.notPerson', {text: cells.filter(Boolean).join(' ')}),
});

/** The first of those with the most known headings. */
const likeliest = (sheets: Sheet[]): number =>
  maxBy([...sheets.keys()], index => {
    const {rows} = sheets[index]!;
    const headings = findHeadings(rows);
    return rows.slice((headings?.row ?? -1) + 1).some(isFilled) ? (headings?.known ?? 0) : -1;
  }) ?? 0;

export async function tableOf(sheets: Sheet[], choices: SheetChoices, {isTotal}: ValueReaders): Promise<Table> {
  const sheet = choices.sheet ?? likeliest(sheets);
  const all = sheets[sheet]?.rows ?? [];
  const found = findHeadings(all);
  const headingRow = found?.row ?? (choices.hasHeadings ? all.findIndex(isFilled) : -1);
  const headings = all[headingRow]?.map(fromCell) ?? [];
  const first = headings.findIndex(Boolean);
  const repeatsHeadings = (cells: string[]): boolean =>
    cells[first]?.length === headings[first]?.length &&
    first >= 0 &&
    headings.every((heading, index) => keyOf(heading) === keyOf(cells[index] ?? ''));

  /** One cell right above the headings again. The preview lists it, since it may yet be a bare name. */
  const titlesSection = ({number, cells}: Row): boolean =>
    (found?.known ?? 0) > 2 && cells.filter(Boolean).length === 1 && repeatsHeadings(all[number] ?? []);

  const rows: Row[] = [];
  const problems: Problem[] = [];
  await eachPaced(all.entries(), ([index, raw]) => {
    const row = {number: index + 1, cells: raw.map(cell => cell && fromCell(cell))};
    if (row.cells.some(cell => !RULE.test(cell)) && !repeatsHeadings(row.cells)) {
      if (index < headingRow || titlesSection(row)) {
        problems.push(notAPerson(row));
      } else {
        rows.push(row);
      }
    }
  });
  const last = rows.at(-1);
  if (last && isTotal(last.cells.find(Boolean)!)) {
    problems.push(notAPerson(rows.pop()!));
  }

  // A first column that only numbers the rows would put a line in everyone's notes.
  if (
    /^[#№]?$/.test(headings[0] ?? 'none') &&
    rows.length > 2 &&
    rows.every(({cells}, at) => cells[0] === `${at + 1}`)
  ) {
    rows.forEach(({cells}) => (cells[0] = ''));
  }

  const examples: string[] = [];
  for (const {number, cells} of rows) {
    cells.forEach((cell, index) => cell && (examples[index] ??= cell));
    if (headingRow >= 0 && cells.slice(headings.length).some(Boolean)) {
      problems.push({row: number, cause: t('files.problem.extraCells')});
    }
  }
  // With nothing to go by, the first column that no heading explains is taken for the name.
  const named = found?.columns.some(column => column === 'alias' || column === 'surname');
  const guess = named
    ? -1
    : examples.findIndex((example, index) => example && !found?.columns[index] && (!found || index === first));
  const columns = examples.flatMap((example, index) => {
    const chosen = choices.columns?.[index];
    const holds = chosen === undefined ? (index === guess ? 'alias' : (found?.columns[index] ?? null)) : chosen;
    const heading = headings[index]?.replace(/\s+/g, ' ') || t('files.import.column', {letter: letterOf(index)});
    return {index, heading, holds, example};
  });
  return {sheet, recognised: found !== undefined, columns, rows, problems};
}
