/** When a phone speaks up about booked calls. Times are on the phone's clock, whatever its zone. */
import {addMinutes} from './clock.ts';
import {dayOf} from './days.ts';
import type {Day, WallClock} from './model.ts';
import {ascending} from './priority.ts';

/** Android may deliver a reminder up to an hour late, unless the user grants a special permission. */
export const REMINDER_LEAD_MIN = 60;
const MORNING = '07:30';
/** Android holds 50 and iOS 64. The nearest are set, and the rest follow as those pass. */
export const MOST_REMINDERS = 48;

export interface BookedCall {
  rvId: string;
  when: WallClock;
}

export type Reminder = {at: WallClock} & ({kind: 'call'; call: BookedCall} | {kind: 'morning'; count: number});

/** Soonest first. One whose time has passed is still listed while it is of use, since it may yet be on its way. */
export function remindersFor(calls: readonly BookedCall[], now: WallClock): Reminder[] {
  const coming = calls.filter(({when}) => when >= dayOf(now)).sort((a, b) => ascending(a.when, b.when));
  const counts = new Map<Day, number>();
  coming.forEach(({when}) => counts.set(dayOf(when), (counts.get(dayOf(when)) ?? 0) + 1));
  const mornings = [...counts].map(([day, count]): Reminder => ({kind: 'morning', at: `${day}T${MORNING}`, count}));
  const beforeCalls = coming
    .filter(({when}) => when !== dayOf(when) && when > now)
    .slice(0, MOST_REMINDERS)
    .map((call): Reminder => ({kind: 'call', at: addMinutes(call.when, -REMINDER_LEAD_MIN), call}));
  return [...mornings, ...beforeCalls].sort((a, b) => ascending(a.at, b.at)).slice(0, MOST_REMINDERS);
}
