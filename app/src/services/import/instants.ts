import {dayOf, localInstant, type Instant, type WallClock} from '@rvt/rules';

/** A bare day is taken at noon, so that it stays that day on a clock some hours away. */
export const instantOf = (when: WallClock): Instant =>
  localInstant(when === dayOf(when) ? `${when}T12:00` : when).toISOString();

/** Undefined for anything but an ISO 8601 time within the years that records can have. */
export function readInstant(value: unknown): Date | undefined {
  const date = new Date(typeof value === 'string' && /^(19[7-9]|2\d\d)\d-\d\d-\d\d[T ]\d/.test(value) ? value : NaN);
  return Number.isNaN(date.getTime()) ? undefined : date;
}
