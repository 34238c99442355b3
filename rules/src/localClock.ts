/** Between instants and the wall clock of this device. */
import {asUtc} from './clock.ts';
import {dayOf} from './days.ts';
import type {Day, WallClock} from './model.ts';

const MS_PER_MINUTE = 60_000;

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
  const shown = asUtc(when);
  // The first guess can lie on the other side of a change to summer time.
  const guess = new Date(shown - offsetAt(new Date(shown)));
  return new Date(shown - offsetAt(guess));
}
