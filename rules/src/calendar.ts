import {addDays, dayOf} from './days.ts';
import type {Day, WallClock} from './model.ts';

/** `YYYY-MM`. */
export type Month = string;

/** 0 is Sunday. */
export const weekdayOf = (when: WallClock): number => new Date(dayOf(when)).getUTCDay();

/** The seven days of the week that holds `day`. */
export function weekOf(day: Day, firstWeekday: number): Day[] {
  const first = addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
  return Array.from({length: 7}, (_, index) => addDays(first, index));
}

export const monthOf = (when: WallClock): Month => when.slice(0, 7);

export const firstDayOf = (month: Month): Day => `${month}-01`;

export function addMonths(month: Month, months: number): Month {
  const first = new Date(firstDayOf(month));
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}
