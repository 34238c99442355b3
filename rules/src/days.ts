import type {Day, WallClock} from './model.ts';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

export const dayOf = (when: WallClock): Day => when.slice(0, 10);

/** A date-only ISO string parses as UTC, where every day has the same length. */
const dayNumber = (when: WallClock): number => Date.parse(dayOf(when)) / MS_PER_DAY;

export const daysBetween = (from: WallClock, to: WallClock): number => dayNumber(to) - dayNumber(from);

export const addDays = (day: Day, days: number): Day =>
  dayOf(new Date((dayNumber(day) + days) * MS_PER_DAY).toISOString());

export function isDay(text: string): boolean {
  // Date.parse rolls 30 February into March, so the day of the month must survive it.
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export const isWallClock = (text: string): boolean =>
  isDay(dayOf(text)) && /^(T([01]\d|2[0-3]):[0-5]\d)?$/.test(text.slice(10));

/** How many milliseconds a clock is ahead of UTC at an instant. */
type Offset = (instant: Date) => number;

const byDate: Offset = instant => -instant.getTimezoneOffset() * MS_PER_MINUTE;

function byIntl(timeZone: string): Offset {
  const numeric = 'numeric';
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: numeric,
    month: numeric,
    day: numeric,
    hour: numeric,
    minute: numeric,
    hour12: true,
  });
  return instant => {
    // As "1/31/2027, 9:05 PM". The phones' engines disagree on every other form.
    const text = format.format(instant);
    const [month = 0, day, year = 0, hour = 0, minute] = text.match(/\d+/g)!.map(Number);
    const shown = Date.UTC(year, month - 1, day, (hour % 12) + (text.includes('PM') ? 12 : 0), minute);
    return shown - Math.floor(instant.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE;
  };
}

let offsetAt = byDate;

/** For Hermes, whose `Date` keeps the zone that it started in. `Intl` is far slower, so it waits for a change. */
export function followTimeZone(currentZone: () => string): void {
  let zone = currentZone();
  let offsetInZone = byDate;
  offsetAt = instant => {
    const latest = currentZone();
    if (latest !== zone) {
      offsetInZone = byIntl(latest);
      zone = latest;
    }
    return offsetInZone(instant);
  };
}

/** What the device's clock reads at an instant, to the minute. */
export const localTime = (instant: Date): WallClock =>
  new Date(instant.getTime() + offsetAt(instant)).toISOString().slice(0, 16);

export const localDay = (instant: Date): Day => dayOf(localTime(instant));

/** The instant at which the device's clock reads a time. A day alone is its midnight. */
export function localInstant(when: WallClock): Date {
  const asUtc = Date.parse(`${dayOf(when)}T${when.slice(11) || '00:00'}Z`);
  // The first guess can lie on the other side of a change to summer time.
  const guess = new Date(asUtc - offsetAt(new Date(asUtc)));
  return new Date(asUtc - offsetAt(guess));
}
