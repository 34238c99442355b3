/** The overseer's counts. Each is the length of the list that `matchesFilter` picks for it. */
import {quietSince, statusOn} from './dormancy.ts';
import {NO_FILTER, passesFilter, type Filter} from './filter.ts';
import {fold} from './fold.ts';
import type {ReturnVisit} from './entities/index.ts';
import type {Day, Instant, Interest, Member, Status} from './model.ts';
import {holderAt} from './sight.ts';

export interface GroupFilter extends Partial<Filter> {
  /** Whoever makes the calls now: during a loan, the holder. */
  memberId?: string;
}

export interface Moment {
  today: Day;
  now: Instant;
}

export interface Dashboard {
  /** Archived RVs count under their status and nowhere else. */
  total: number;
  byInterest: Record<Interest, number>;
  byStatus: Record<Status, number>;
  byMember: {member: Member; count: number}[];
  /** Dormant and inactive, the longest without a met visit first. */
  lapsed: ReturnVisit[];
  /** Listed areas and members' home areas with no active RV. */
  uncoveredAreas: string[];
}

export const matchesFilter = (rv: ReturnVisit, {memberId, ...filter}: GroupFilter, {today, now}: Moment): boolean =>
  passesFilter(rv, {...NO_FILTER, ...filter}, today) && (!memberId || holderAt(rv, now) === memberId);

function uncovered(areas: readonly string[], covered: ReadonlySet<string>): string[] {
  const taken = new Set(['', ...[...covered].map(fold)]);
  return areas.filter(area => !taken.has(fold(area)) && taken.add(fold(area))).sort((a, b) => a.localeCompare(b));
}

export function dashboardOf(
  rvs: readonly ReturnVisit[],
  areas: readonly string[],
  members: readonly Member[],
  {today, now}: Moment,
): Dashboard {
  const byInterest = {25: 0, 50: 0, 75: 0, 100: 0};
  const byStatus = {active: 0, dormant: 0, inactive: 0, archived: 0};
  const held = new Map<string, number>();
  const covered = new Set<string>();
  const lapsed: ReturnVisit[] = [];
  for (const rv of rvs) {
    const status = statusOn(rv, today);
    byStatus[status]++;
    if (status === 'archived') {
      continue;
    }
    byInterest[rv.interest]++;
    const holderId = holderAt(rv, now);
    held.set(holderId, (held.get(holderId) ?? 0) + 1);
    if (status === 'active') {
      covered.add(rv.area ?? '');
    } else {
      lapsed.push(rv);
    }
  }
  const active = members.filter(member => member.membership === 'active');
  const order = (rv: ReturnVisit): string => `${quietSince(rv)} ${rv.id}`;
  return {
    total: rvs.length - byStatus.archived,
    byInterest,
    byStatus,
    byMember: active
      .map(member => ({member, count: held.get(member.id) ?? 0}))
      .sort((a, b) => b.count - a.count || a.member.displayName.localeCompare(b.member.displayName)),
    lapsed: lapsed.sort((a, b) => (order(a) < order(b) ? -1 : 1)),
    uncoveredAreas: uncovered([...areas, ...active.map(member => member.homeArea ?? '')], covered),
  };
}
