/** The time of day within a wall-clock value. */
import {dayOf} from './days.ts';
import type {Day, WallClock} from './model.ts';

/** Minutes after midnight, or null where no time was given. */
export const minutesOf = (when: WallClock): number | null =>
  when === dayOf(when) ? null : Number(when.slice(11, 13)) * 60 + Number(when.slice(14));

/** `HH:mm`, for so many minutes after midnight. */
export const clockAt = (minutes: number): string => new Date(minutes * 60_000).toISOString().slice(11, 16);

/** The time in milliseconds at which a clock in UTC reads this. A date alone counts as its midnight. */
export const asUtc = (when: WallClock): number => Date.parse(dayOf(when)) + (minutesOf(when) ?? 0) * 60_000;

export const addMinutes = (when: WallClock, minutes: number): WallClock =>
  new Date(asUtc(when) + minutes * 60_000).toISOString().slice(0, 16);

/** Another day, at the same time if there was one. */
export const onDay = (day: Day, when: WallClock | null): WallClock => day + (when?.slice(10) ?? '');
