/** Dates as people spell them. Nothing here guesses between day and month. */
import {addDays, clockAt, daysBetween, isDay, localTime, type Day, type WallClock} from '@rvt/rules';
import {lightFormat} from 'date-fns/lightFormat';
import {parse} from 'date-fns/parse';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import {fillers, lookUp, monthWords, plain, weekdayWords} from './words';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** What a cell means in each order. The two are equal where the order makes no difference. */
export type Readings = Partial<Record<DateOrder, WallClock>> & {yearless?: boolean};

const LONGEST_DATE = 80;
const ZONED = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)? ?(Z|UTC|[+-]\d\d:?\d\d)$/i;
const TIME = /(?:^|[ ,t])(\d{1,2})(?:[:h](\d\d)(:\d\d(?:\.\d+)?)?|(?:\.(\d\d))?(?= ?[ap]\.?m\b))(?: ?([ap])\.?m\b\.?)?/;
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
/** A spreadsheet counts days from here, and shows the count when a cell loses its format. */
const SERIAL_ZERO = '1899-12-30';
const SERIAL = /^[2-6]\d{4}([.,]\d+)?$/;

/** By the shape of a date once it is words and numbers: 9 is a number of one or two digits, Y of four, M a month. */
const PATTERNS: Record<string, [dayFirst: string, monthFirst?: string]> = {
  'Y 9 9': ['yyyy M d'],
  'Y M 9': ['yyyy MMM d'],
  '9 M Y': ['d MMM yyyy'],
  '9 M 9': ['d MMM yy'],
  'M 9 Y': ['MMM d yyyy'],
  'M 9 9': ['MMM d yy'],
  '9 9 Y': ['d M yyyy', 'M d yyyy'],
  '9 9 9': ['d M yy', 'M d yy'],
  '9 M': ['d MMM'],
  'M 9': ['MMM d'],
  '9 9': ['d M', 'M d'],
  YY: ['yyyyMMdd'],
};

/** `THH:mm`, nothing for the midnight that programs add to a bare date, and null for a time that does not exist. */
function timeOf([, hours, minutes, seconds, dotted, half]: string[]): string | null {
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const minute = Number(minutes ?? dotted ?? 0);
  if (Number(hours) > (half ? 12 : 23) || minute > 59) {
    return null;
  }
  return hour + minute === 0 && seconds ? '' : `T${clockAt(hour * 60 + minute)}`;
}

/** A date with no year is the latest one in the `past`, or else the nearest. */
export function createDateReader(today: Day): (cell: string, past: boolean) => Readings {
  const [months, weekdays, skipped] = [monthWords(), weekdayWords(), fillers()];
  const thisYear = Number(today.slice(0, 4));

  function dayBy(pattern: string, text: string, year = thisYear): Day | undefined {
    const date = parse(text, pattern, new Date(year, 6));
    const day = Number.isNaN(date.getTime()) ? '' : lightFormat(date, 'yyyy-MM-dd');
    return isDay(day) ? day : undefined;
  }

  function yearlessDay(pattern: string, text: string, past: boolean): Day | undefined {
    const days = [-1, 0, 1].flatMap(offset => dayBy(pattern, text, thisYear + offset) ?? []);
    return minBy(
      days.filter(day => !past || day <= today),
      day => Math.abs(daysBetween(today, day)),
    );
  }

  function readDay(text: string, past: boolean): Readings {
    // A month can be two words, as "كانون الثاني" is.
    const joined = text.replace(/(\p{L}+) +(?=(\p{L}+))/gu, (both, word, next) =>
      months.has(word + next) ? word : both,
    );
    const tokens = (joined.match(/\d+|\p{L}[\p{L}\p{M}]*/gu) ?? []).flatMap(
      token =>
        MONTHS[lookUp(months, token) ?? -1] ??
        (skipped.has(token) || lookUp(weekdays, token) !== undefined ? [] : token),
    );
    const shape = tokens
      .join(' ')
      .replace(/[A-Z][a-z]+/g, 'M')
      .replace(/\d{4}/g, 'Y')
      .replace(/\d\d?/g, '9');
    const [dayFirst, monthFirst] = PATTERNS[shape] ?? [];
    if (!dayFirst) {
      return {};
    }
    const yearless = !dayFirst.includes('y');
    const read = (pattern: string): Day | undefined =>
      yearless ? yearlessDay(pattern, tokens.join(' '), past) : dayBy(pattern, tokens.join(' '));
    return {dayFirst: read(dayFirst), monthFirst: read(monthFirst ?? dayFirst), yearless};
  }
  const [pastDay, anyDay] = [true, false].map(past => memoize((text: string) => readDay(text, past)));

  const inAnyOrder = (when: WallClock): Readings => ({dayFirst: when, monthFirst: when});

  return (cell, past) => {
    if (cell.length > LONGEST_DATE) {
      return {};
    }
    if (ZONED.test(cell) && isDay(cell.slice(0, 10))) {
      const instant = new Date(
        cell
          .toUpperCase()
          .replace(/^(.{10}) /, '$1T')
          .replace(' ', '')
          .replace('UTC', 'Z')
          .replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
      );
      // Midnight UTC is how programs write a bare date.
      return Number.isNaN(instant.getTime())
        ? {}
        : inAnyOrder(
            instant.toISOString().startsWith(`${cell.slice(0, 10)}T00:00:00.000`)
              ? cell.slice(0, 10)
              : localTime(instant),
          );
    }
    if (SERIAL.test(cell)) {
      const minutes = Math.round(Number(cell.replace(',', '.')) * 1440);
      const time = minutes % 1440 === 0 ? '' : `T${clockAt(minutes % 1440)}`;
      return inAnyOrder(addDays(SERIAL_ZERO, Math.floor(minutes / 1440)) + time);
    }
    const text = /^[ -~]*$/.test(cell) ? cell.toLowerCase() : plain(cell);
    const clock = TIME.exec(text);
    const time = clock ? timeOf(clock) : '';
    const {dayFirst, monthFirst, yearless} = (past ? pastDay : anyDay)!(clock ? text.replace(clock[0], ' ') : text);
    return time === null
      ? {}
      : {dayFirst: dayFirst && dayFirst + time, monthFirst: monthFirst && monthFirst + time, yearless};
  };
}
