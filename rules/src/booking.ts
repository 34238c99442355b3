/** The times that a form offers for the next visit. */
import {clockAt, minutesOf} from './clock.ts';
import {addDays, dayOf, daysBetween} from './days.ts';
import type {Day, WallClock} from './model.ts';

const STEP_MIN = 15;
const LAST_STEP_MIN = 24 * 60 - STEP_MIN;

/**
 * The same time so many weeks on. That is the appointment's time if this visit was on its day, and otherwise the
 * visit's own, to the quarter of an hour. Weeks that have already passed since a back-dated visit are skipped.
 */
export function weeksAfter(visitedAt: WallClock, weeks: number, appointment: WallClock | null, today: Day): WallClock {
  const passed = Math.max(0, Math.floor(daysBetween(visitedAt, today) / 7));
  const day = addDays(dayOf(visitedAt), 7 * (passed + weeks));
  const agreed = appointment !== null && dayOf(appointment) === dayOf(visitedAt) ? minutesOf(appointment) : null;
  const called = minutesOf(visitedAt);
  const minutes = agreed ?? (called && Math.min(Math.round(called / STEP_MIN) * STEP_MIN, LAST_STEP_MIN));
  return minutes === null ? day : `${day}T${clockAt(minutes)}`;
}
