/** Which rows are one person. */
import {fold} from '@rvt/rules';
import memoize from 'lodash/memoize';
import {t} from '../../../i18n';
import {eachPaced} from '../../pacer';
import type {Column} from '../../sheetFormat/columns';
import type {Problem} from '../types';
import {SHARED} from './headings';
import {notAPerson, type Row, type Table} from './table';

export type TextIn = (row: Row, column: Column) => string;

/** The text of all the columns that hold one thing. */
export function textReader({columns}: Table): TextIn {
  const holding = memoize((column: Column) => columns.filter(({holds}) => holds === column).map(({index}) => index));
  return ({cells}, column) => {
    const indexes = holding(column);
    return indexes.length === 1
      ? (cells[indexes[0]!] ?? '')
      : indexes.flatMap(index => cells[index] || []).join(SHARED[column] || ' ');
  };
}

/** Chinese, Japanese and Korean. */
const SURNAME_FIRST = /^[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+$/;

export function nameIn(row: Row, textIn: TextIn): string {
  const [given, surname] = [textIn(row, 'alias'), textIn(row, 'surname')];
  return SURNAME_FIRST.test(surname + given) ? surname + given : [given, surname].filter(Boolean).join(' ');
}

/**
 * A row is a person, unless the sheet has a row for each visit. Then rows go together by their id, or else by name and
 * address while their phones agree, and a visit with no name is to the person above it.
 */
export async function groupRows(table: Table, textIn: TextIn, problems: Problem[]): Promise<Row[][]> {
  const rowPerVisit = table.columns.some(({holds}) => holds === 'visitedAt');
  const folded = memoize(fold);
  const groups: Row[][] = [];
  const byKey = new Map<string, {rows: Row[]; phone: string}[]>();
  const seen = new Map<string, number>();
  let above: Row[] | undefined;

  await eachPaced(table.rows, row => {
    const [id, name, address] = [textIn(row, 'id'), nameIn(row, textIn), textIn(row, 'locationText')];
    const phone = textIn(row, 'contact').replace(/\D/g, '');
    const report = (cause: string): void => void problems.push({row: row.number, name, cause});
    const nobody = !id && !name && !address && !phone;
    if (nobody && rowPerVisit && above) {
      return void above.push(row);
    }
    // A second row of headings, or of hints on what to fill in.
    if (
      nobody &&
      row === table.rows[0] &&
      table.rows.length > 1 &&
      !textIn(row, 'pin') &&
      !/\d/.test(row.cells.join())
    ) {
      return void problems.push(notAPerson(row));
    }
    // Two bare rows that say "Maria" may be two people.
    if (!id && (address || phone)) {
      const whole = row.cells.join('\t').trimEnd();
      if (seen.has(whole)) {
        return report(t('files.problem.repeated', {row: seen.get(whole)!}));
      }
      seen.set(whole, row.number);
    }
    const key = id || (rowPerVisit && (name || address) ? `${folded(name)}\n${folded(address)}` : `\t${row.number}`);
    const namesakes = byKey.get(key) ?? [];
    let person = namesakes.findLast(other => id || !phone || !other.phone || other.phone === phone);
    if (!person) {
      person = {rows: [], phone};
      namesakes.push(person);
      byKey.set(key, namesakes);
      groups.push(person.rows);
    } else if (!id && !address && !phone) {
      report(t('files.problem.joined', {row: person.rows[0]!.number}));
    }
    person.phone ||= phone;
    person.rows.push(row);
    above = person.rows;
  });
  return groups;
}
