/** The overseer's figures. Each is the length of the list that `matchesFilter` picks for it. */
import {monthOf} from './calendar.ts';
import {isGoingCold, stalledTransfer, type Watched} from './concerns.ts';
import {quietSince, statusOn} from './dormancy.ts';
import {NO_FILTER, passesFilter, type Filter} from './filter.ts';
import {fold} from './fold.ts';
import {engineOrder, type NameOrder} from './nameOrder.ts';
import type {ReturnVisit, Visit} from './entities/index.ts';
import type {Day, Instant, Interest, Member, ProgressStage, Status, WallClock} from './model.ts';
import {holderAt} from './sight.ts';

export interface Overseen extends Watched {
  visits: readonly Visit[];
}

const PICKS = {
  cold: isGoingCold,
  stalled: (record: Overseen, today: Day) => stalledTransfer(record, today) !== undefined,
  /** A study counts for its month though the RV has since been archived. */
  studies: ({visits}: Overseen, today: Day) =>
    visits.some(
      ({isStudy, outcome, visitedAt}) => isStudy && outcome === 'met' && monthOf(visitedAt) === monthOf(today),
    ),
};
export type GroupPick = keyof typeof PICKS;

export interface GroupFilter extends Partial<Filter> {
  /** Whoever makes the calls now: during a loan, the holder. */
  memberId?: string;
  area?: string;
  /** Stands alone. */
  pick?: GroupPick;
}

export interface Moment {
  today: Day;
  now: Instant;
}

export interface AreaFigures {
  name: string;
  active: number;
  total: number;
  /** Archived RVs count here too: someone called there. */
  lastVisitAt: WallClock | null;
}

export interface Dashboard extends Record<GroupPick, ReturnVisit[]> {
  /** Archived RVs count under their status, and in no other count of RVs. */
  total: number;
  byInterest: Record<Interest, number>;
  byStatus: Record<Status, number>;
  byStage: Record<ProgressStage, number>;
  byMember: {member: Member; count: number}[];
  /** Dormant and inactive, the longest without a met visit first. */
  lapsed: ReturnVisit[];
  /** Listed areas, members' home areas, and any other that a current RV names. */
  areas: AreaFigures[];
  /** Listed areas and members' home areas with no active RV. */
  uncoveredAreas: AreaFigures[];
}

export function matchesFilter(
  record: Overseen,
  {memberId, area, pick, ...filter}: GroupFilter,
  moment: Moment,
): boolean {
  const {rv} = record;
  return pick
    ? PICKS[pick](record, moment.today)
    : passesFilter(rv, {...NO_FILTER, ...filter}, moment.today) &&
        (!memberId || holderAt(rv, moment.now) === memberId) &&
        (!area || fold(rv.area ?? '') === fold(area));
}

function areasOf(
  rvs: ReturnVisit[],
  known: string[],
  today: Day,
  compareNames: NameOrder,
): Pick<Dashboard, 'areas' | 'uncoveredAreas'> {
  const byKey = new Map<string, AreaFigures>();
  // Folding is slow, and thousands of RVs share a few spellings.
  const bySpelling = new Map<string, AreaFigures>();
  const named = (name: string): AreaFigures => {
    let figures = bySpelling.get(name);
    if (!figures) {
      figures = byKey.get(fold(name)) ?? {name: name.trim(), active: 0, total: 0, lastVisitAt: null};
      byKey.set(fold(name), figures);
      bySpelling.set(name, figures);
    }
    return figures;
  };
  const listed = new Set(known.map(named));
  for (const rv of rvs) {
    const figures = named(rv.area ?? '');
    figures.total += Number(rv.status !== 'archived');
    figures.active += Number(statusOn(rv, today) === 'active');
    if ((rv.lastVisitAt ?? '') > (figures.lastVisitAt ?? '')) {
      figures.lastVisitAt = rv.lastVisitAt;
    }
  }
  byKey.delete('');
  const areas = [...byKey.values()]
    .filter(area => area.total > 0 || listed.has(area))
    .sort((a, b) => compareNames(a.name, b.name));
  return {areas, uncoveredAreas: areas.filter(area => area.active === 0 && listed.has(area))};
}

export function dashboardOf(
  records: readonly Overseen[],
  areas: readonly string[],
  members: readonly Member[],
  {today, now}: Moment,
  compareNames: NameOrder = engineOrder,
): Dashboard {
  const rvs = records.map(({rv}) => rv);
  const byInterest = {25: 0, 50: 0, 75: 0, 100: 0};
  const byStatus = {active: 0, dormant: 0, inactive: 0, archived: 0};
  const byStage = {initial: 0, interested: 0, regular_discussion: 0, study_offered: 0, bible_study: 0};
  const held = new Map<string, number>();
  const lapsed: ReturnVisit[] = [];
  for (const rv of rvs) {
    const status = statusOn(rv, today);
    byStatus[status]++;
    if (status === 'archived') {
      continue;
    }
    byInterest[rv.interest]++;
    byStage[rv.progressStage]++;
    const holderId = holderAt(rv, now);
    held.set(holderId, (held.get(holderId) ?? 0) + 1);
    if (status !== 'active') {
      lapsed.push(rv);
    }
  }
  const active = members.filter(member => member.membership === 'active');
  const order = (rv: ReturnVisit): string => `${quietSince(rv)} ${rv.id}`;
  const picked = (pick: GroupPick): ReturnVisit[] =>
    records.filter(record => PICKS[pick](record, today)).map(({rv}) => rv);
  return {
    cold: picked('cold').sort((a, b) => b.interest - a.interest),
    stalled: picked('stalled'),
    studies: picked('studies'),
    total: rvs.length - byStatus.archived,
    byInterest,
    byStatus,
    byStage,
    byMember: active
      .map(member => ({member, count: held.get(member.id) ?? 0}))
      .sort((a, b) => b.count - a.count || compareNames(a.member.displayName, b.member.displayName)),
    lapsed: lapsed.sort((a, b) => (order(a) < order(b) ? -1 : 1)),
    ...areasOf(rvs, [...areas, ...active.map(member => member.homeArea ?? '')], today, compareNames),
  };
}
