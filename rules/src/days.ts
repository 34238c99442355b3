import type {Day, WallClock} from './model.ts';

const MS_PER_DAY = 86_400_000;

export const dayOf = (when: WallClock): Day => when.slice(0, 10);

/** A date-only ISO string parses as UTC, where every day has the same length. */
const dayNumber = (when: WallClock): number => Date.parse(dayOf(when)) / MS_PER_DAY;

export const daysBetween = (from: WallClock, to: WallClock): number => dayNumber(to) - dayNumber(from);

export const addDays = (day: Day, days: number): Day =>
  dayOf(new Date((dayNumber(day) + days) * MS_PER_DAY).toISOString());

/** The date that an instant falls on, on this device's clock. */
export const localDay = (instant: Date): Day =>
  dayOf(new Date(instant.getTime() - instant.getTimezoneOffset() * 60_000).toISOString());

export function isDay(text: string): boolean {
  // Date.parse rolls 30 February into March, so the date must survive a round trip.
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(dayNumber(text)) && addDays(text, 0) === text;
}

export const isWallClock = (text: string): boolean =>
  isDay(dayOf(text)) && /^(T([01]\d|2[0-3]):[0-5]\d)?$/.test(text.slice(10));
