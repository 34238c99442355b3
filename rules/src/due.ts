import {dayOf} from './days.ts';
import type {ReturnVisit, Visit} from './entities/index.ts';
import type {Day, WallClock} from './model.ts';

export type DueState = 'none' | 'upcoming' | 'today' | 'overdue';

type Call = Pick<Visit, 'visitedAt' | 'outcome'>;

export interface Planned {
  rv: Pick<ReturnVisit, 'status' | 'nextVisitAt' | 'plannedAt' | 'updatedAt'>;
  visits: readonly (Call & Pick<Visit, 'createdAt'>)[];
}

/** Somebody came to the door, on the planned day or after it. */
export const fulfils = ({visitedAt, outcome}: Call, planned: WallClock): boolean =>
  outcome !== 'not_home' && dayOf(visitedAt) >= dayOf(planned);

/**
 * The next visit while it is still owed, archived or not. The date is never erased, so deleting or correcting the
 * visit that settled it brings it back. On the planned day itself only a visit logged after the plan was made
 * settles it: "met this morning, come back this evening" is still owed.
 */
export function owedVisit({rv, visits}: Planned): WallClock | null {
  const planned = rv.nextVisitAt;
  if (planned === null) {
    return null;
  }
  // A record that release 1.0.0 left on the phone has no `plannedAt` until the next pull.
  const madeAt = rv.plannedAt ?? rv.updatedAt;
  const settled = visits.some(
    visit => fulfils(visit, planned) && (visit.createdAt > madeAt || dayOf(visit.visitedAt) > dayOf(planned)),
  );
  return settled ? null : planned;
}

/** The next visit that the user is expected to make. */
export const plannedVisit = (record: Planned): WallClock | null =>
  record.rv.status === 'archived' ? null : owedVisit(record);

export function dueState(record: Planned, today: Day): DueState {
  const planned = plannedVisit(record);
  if (planned === null) {
    return 'none';
  }
  if (dayOf(planned) === today) {
    return 'today';
  }
  return planned < today ? 'overdue' : 'upcoming';
}
