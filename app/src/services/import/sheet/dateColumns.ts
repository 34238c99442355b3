/** Settles, for each column of dates, whether the day or the month comes first. */
import type {Day, WallClock} from '@rvt/rules';
import {eachPaced} from '../../pacer';
import type {Column} from '../../sheetFormat/columns';
import {createDateReader, type DateOrder, type Readings} from './dates';
import type {SheetChoices, Table} from './table';

const DATED: (Column | null)[] = ['nextVisitAt', 'createdAt', 'lastVisitAt', 'visitedAt'];

/** About a column that does not settle the order itself. */
export interface DateQuestion {
  index: number;
  heading: string;
  text: string;
  days: Record<DateOrder, WallClock>;
  answer?: DateOrder;
}

export interface DateColumns {
  questions: DateQuestion[];
  read: (index: number, cell: string) => {when?: WallClock; yearless?: boolean};
}

export async function readDateColumns({columns, rows}: Table, choices: SheetChoices, today: Day): Promise<DateColumns> {
  const readDate = createDateReader(today);
  const questions: DateQuestion[] = [];
  const settled = new Map<number, {order: DateOrder; readings: Map<string, Readings>}>();

  for (const {index, heading, holds} of columns.filter(column => DATED.includes(column.holds))) {
    const readings = new Map<string, Readings>();
    const shown = new Set<DateOrder>();
    let question: DateQuestion | undefined;
    await eachPaced(new Set(rows.map(({cells}) => cells[index] ?? '')), text => {
      const reading = readDate(text, holds !== 'nextVisitAt');
      const {dayFirst, monthFirst} = reading;
      readings.set(text, reading);
      if (dayFirst && monthFirst && dayFirst !== monthFirst) {
        question ??= {index, heading, text, days: {dayFirst, monthFirst}, answer: choices.dateOrders?.[index]};
      } else if (dayFirst !== monthFirst) {
        shown.add(dayFirst ? 'dayFirst' : 'monthFirst');
      }
    });
    // A column that shows both orders settles nothing.
    const [order] = shown.size === 1 ? shown : [question?.answer];
    if (question && shown.size !== 1) {
      questions.push(question);
    }
    settled.set(index, {order: order ?? 'dayFirst', readings});
  }

  return {
    questions,
    read(index, cell) {
      const {order, readings} = settled.get(index)!;
      const reading = readings.get(cell)!;
      return {when: reading[order] ?? reading.dayFirst ?? reading.monthFirst, yearless: reading.yearless};
    },
  };
}
