import {
  asUtc,
  dayOf,
  daysBetween,
  firstDayOf,
  localTime,
  type Day,
  type Instant,
  type Month,
  type WallClock,
} from '@rvt/rules';
import {perLanguage, t} from '../i18n';

/** Formats in the app's language, for the phone's region. A wall-clock value is read and written as UTC, so no zone can shift it. */
export function wallClockFormat(options: Intl.DateTimeFormatOptions): (when: WallClock) => string {
  const format = perLanguage(
    ({locale, hourCycle}) => new Intl.DateTimeFormat(locale, {...options, hourCycle, timeZone: 'UTC'}),
  );
  return when => format().format(asUtc(when));
}

const withinYear = wallClockFormat({weekday: 'short', day: 'numeric', month: 'short'});
const withYear = wallClockFormat({day: 'numeric', month: 'short', year: 'numeric'});
const inFull = wallClockFormat({weekday: 'short', day: 'numeric', month: 'short', year: 'numeric'});
export const formatTime = wallClockFormat({hour: 'numeric', minute: '2-digit'});

export const formatFullDay = wallClockFormat({weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'});

const MONTH_FORMATS = {
  withYear: wallClockFormat({month: 'long', year: 'numeric'}),
  long: wallClockFormat({month: 'long'}),
  short: wallClockFormat({month: 'short'}),
  year: wallClockFormat({year: 'numeric'}),
};

export const formatMonth = (month: Month, part: keyof typeof MONTH_FORMATS = 'withYear'): string =>
  MONTH_FORMATS[part](firstDayOf(month));

const NEAR_DAYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {[-1]: 'yesterday', 0: 'today', 1: 'tomorrow'};

/** "Sat 9 Jan", or "9 Jun 2026" in another year. */
export const formatDay = (when: WallClock, today: Day): string =>
  (when.slice(0, 4) === today.slice(0, 4) ? withinYear : withYear)(when);

const withTime = (day: string, when: WallClock): string =>
  when === dayOf(when) ? day : t('common.day.at', {day, time: formatTime(when)});

/** "Sat 9 Jan, 14:10". It names the weekday in any year, so that a pattern can be seen. */
export const formatDayAndTime = (when: WallClock, today: Day): string =>
  withTime((when.slice(0, 4) === today.slice(0, 4) ? withinYear : inFull)(when), when);

/** "tomorrow" or "Sat 9 Jan", with the time where one was given. */
export function formatWhen(when: WallClock, today: Day): string {
  const near = NEAR_DAYS[daysBetween(today, when)];
  return withTime(near ? t(`common.day.${near}`) : formatDay(when, today), when);
}

export const formatInstant = (at: Instant, today: Day): string => formatWhen(localTime(new Date(at)), today);

/** "today", "yesterday" or "12 days ago". */
export function formatAgo(when: WallClock, today: Day): string {
  const count = daysBetween(when, today);
  return count > 1 ? t('common.day.daysAgo', {count}) : formatWhen(dayOf(when), today);
}
