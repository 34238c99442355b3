import {daysBetween} from './days.ts';
import type {ReturnVisit, Visit} from './entities/index.ts';
import type {Day, Status, WallClock} from './model.ts';

export const DORMANT_AFTER_DAYS = 30;
export const INACTIVE_AFTER_DAYS = 90;

export const quietSince = (rv: Pick<ReturnVisit, 'lastMetAt' | 'createdOn'>): WallClock => rv.lastMetAt ?? rv.createdOn;

export function statusOn(rv: Pick<ReturnVisit, 'status' | 'lastMetAt' | 'createdOn'>, today: Day): Status {
  if (rv.status === 'archived') {
    return 'archived';
  }
  const quietDays = daysBetween(quietSince(rv), today);
  if (quietDays >= INACTIVE_AFTER_DAYS) {
    return 'inactive';
  }
  return quietDays >= DORMANT_AFTER_DAYS ? 'dormant' : 'active';
}

type Dated = Pick<Visit, 'visitedAt' | 'outcome'>;

const latest = (visits: readonly Dated[]): WallClock | null =>
  visits.reduce<WallClock | null>((last, {visitedAt}) => (last === null || visitedAt > last ? visitedAt : last), null);

export const lastDatesOf = (visits: readonly Dated[]): Pick<ReturnVisit, 'lastVisitAt' | 'lastMetAt'> => ({
  lastVisitAt: latest(visits),
  lastMetAt: latest(visits.filter(visit => visit.outcome === 'met')),
});
