import {addDays, blocksCovered, clockAt, DAY_BLOCKS, outsideBlocks, type TimeRange, type WallClock} from '@rvt/rules';
import {perLanguage, t} from '../i18n';
import {formatTime, wallClockFormat} from './dates';
import {formatList} from './words';

export const weekdaysFrom = (first: number): number[] => Array.from({length: 7}, (_, index) => (first + index) % 7);

/** In a sentence the days run from Monday, so that "Sat, Sun" stay together. */
const WEEK = weekdaysFrom(1);

const A_SUNDAY = '2023-01-01';

const WEEKDAY_FORMATS = {
  long: wallClockFormat({weekday: 'long'}),
  short: wallClockFormat({weekday: 'short'}),
  narrow: wallClockFormat({weekday: 'narrow'}),
};

export const weekdayName = (weekday: number, width: keyof typeof WEEKDAY_FORMATS): string =>
  WEEKDAY_FORMATS[width](addDays(A_SUNDAY, weekday));

const LONGEST_HEADING = 4;

const headingWidth = perLanguage(() =>
  WEEK.every(weekday => weekdayName(weekday, 'short').length <= LONGEST_HEADING) ? 'short' : 'narrow',
);

/** For a narrow column. Arabic has no short names, only letters. */
export const weekdayHeading = (weekday: number): string => weekdayName(weekday, headingWidth());

export const formatClock = (clock: string): string => formatTime(`${A_SUNDAY}T${clock}`);

type Span = Omit<TimeRange, 'weekday'>;

/** A line can break at the dash, but not inside "8 AM". */
const spanFormat =
  (format: (when: WallClock) => string) =>
  ({startMin, endMin}: Span): string =>
    [startMin, endMin]
      .map(minutes => format(`${A_SUNDAY}T${clockAt(minutes)}`))
      .join('–')
      .replaceAll(' ', '\u00a0');

const formatSpan = spanFormat(formatTime);
export const formatHours = spanFormat(wallClockFormat({hour: 'numeric'}));

/** The times that the weekly grid has no cell for, each as "Tue 21:00–22:00". */
export const describeOddTimes = (ranges: readonly TimeRange[]): string[] =>
  outsideBlocks(ranges).map(range => `${weekdayName(range.weekday, 'short')} ${formatSpan(range)}`);

/** Lines such as "Mornings: Thu, Sat". */
export function describeTimes(ranges: readonly TimeRange[]): string[] {
  const covered = blocksCovered(ranges);
  const lines = DAY_BLOCKS.flatMap(({name, startMin}) => {
    const days = WEEK.filter(day => covered.some(block => block.weekday === day && block.startMin === startMin));
    const named =
      days.length === WEEK.length ? t('rv.week.everyDay') : formatList(days.map(day => weekdayName(day, 'short')));
    return days.length === 0 ? [] : [t(`rv.week.on.${name}`, {days: named})];
  });
  return [...lines, ...describeOddTimes(ranges)];
}
