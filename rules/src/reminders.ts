/** When a phone speaks up about booked calls. Times are on the phone's clock, whatever its zone. */
import {addMinutes} from './clock.ts';
import {dayOf} from './days.ts';
import type {Day, WallClock} from './model.ts';

/** Android may deliver a reminder up to an hour late, unless the user grants a special permission. */
export const REMINDER_LEAD_MIN = 60;
const MORNING = '07:30';
/** Android holds 50 and iOS 64. The nearest are set, and the rest follow as those pass. */
export const MOST_REMINDERS = 48;

export interface BookedCall {
  rvId: string;
  when: WallClock;
}

export type Reminder = {at: WallClock} & (
  {kind: 'call'; call: BookedCall} | {kind: 'morning'; day: Day; count: number}
);

/** Soonest first. One whose time has passed is still listed while it is of use, since it may yet be on its way. */
export function remindersFor(calls: readonly BookedCall[], now: WallClock): Reminder[] {
  const counts = new Map<Day, number>();
  const reminders: Reminder[] = [];
  for (const call of calls.filter(({when}) => when >= dayOf(now))) {
    const day = dayOf(call.when);
    counts.set(day, (counts.get(day) ?? 0) + 1);
    if (call.when !== day && call.when > now) {
      reminders.push({kind: 'call', at: addMinutes(call.when, -REMINDER_LEAD_MIN), call});
    }
  }
  counts.forEach((count, day) => reminders.push({kind: 'morning', at: `${day}T${MORNING}`, day, count}));
  return reminders.sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at)).slice(0, MOST_REMINDERS);
}
