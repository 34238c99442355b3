import type {Day, WallClock} from './model.ts';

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
