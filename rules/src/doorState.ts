import {dayOf} from './days.ts';
import {plannedVisit} from './due.ts';
import {lastVisitOn} from './history.ts';
import type {Day, Outcome, WallClock} from './model.ts';
import type {Plannable} from './plan.ts';

export interface DoorState {
  /** What was said at the door, once nothing more is owed on that day. */
  answer?: Exclude<Outcome, 'not_home'>;
  /** When nobody was home. From another day's plan that can be today, when the knock was made. */
  knockedAt?: WallClock;
  /** The call has been given a new time since the day's visit. */
  rebooked: boolean;
}

/** How a row of that day's plan has been dealt with. */
export function doorState(record: Plannable, day: Day, today: Day): DoorState {
  const planned = plannedVisit(record);
  const visits = record.visits.filter(({visitedAt}) => visitedAt.startsWith(day));
  const [answer] = visits.flatMap(({outcome}) => (outcome === 'not_home' ? [] : outcome));
  const rebooked = planned !== null && (answer ? planned >= day : visits.length > 0 && dayOf(planned) > day);
  if (answer && !planned?.startsWith(day)) {
    return {answer, rebooked};
  }
  const latest = lastVisitOn(record.visits, today) ?? visits[0];
  return {knockedAt: latest?.outcome === 'not_home' ? latest.visitedAt : undefined, rebooked};
}
