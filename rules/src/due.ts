import {dayOf} from './days.ts';
import type {ReturnVisit} from './entities/index.ts';
import type {Day, WallClock} from './model.ts';

export type DueState = 'none' | 'upcoming' | 'today' | 'overdue';

export type Planned = Pick<ReturnVisit, 'status' | 'lastVisitAt' | 'nextVisitAt'>;

/**
 * The next visit, while it is still to be made. A visit on the planned day itself does not settle it, since
 * "not home, try again this evening" looks just the same.
 */
export function plannedVisit({status, lastVisitAt, nextVisitAt}: Planned): WallClock | null {
  const settled = nextVisitAt !== null && lastVisitAt !== null && dayOf(lastVisitAt) > dayOf(nextVisitAt);
  return settled || status === 'archived' ? null : nextVisitAt;
}

export function dueState(rv: Planned, today: Day): DueState {
  const planned = plannedVisit(rv);
  if (planned === null) {
    return 'none';
  }
  if (dayOf(planned) === today) {
    return 'today';
  }
  return planned < today ? 'overdue' : 'upcoming';
}
