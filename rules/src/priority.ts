import {daysBetween} from './days.ts';
import {plannedVisit, type Planned} from './due.ts';
import type {ReturnVisit} from './entities/index.ts';
import type {Day, WallClock} from './model.ts';
import {nameOrderIn} from './nameOrder.ts';

export const SORTS = ['priority', 'interest', 'nextVisit', 'name'] as const;
export type Sort = (typeof SORTS)[number];

/** Waiting adds no more than this to a priority. */
export const MAX_WAITING_POINTS = 60;

type Waiting = Pick<ReturnVisit, 'lastVisitAt' | 'createdOn'>;
type Ranked = Planned & {rv: Waiting & Pick<ReturnVisit, 'id' | 'alias' | 'interest'>};

export const waitingSince = (rv: Waiting): WallClock => rv.lastVisitAt ?? rv.createdOn;

/** Never negative, though a visit logged in a zone further east can be dated tomorrow. */
export const daysWaiting = (rv: Waiting, today: Day): number => Math.max(0, daysBetween(waitingSince(rv), today));

export const priorityOf = (rv: Waiting & Pick<ReturnVisit, 'interest'>, today: Day): number =>
  rv.interest + Math.min(daysWaiting(rv, today), MAX_WAITING_POINTS);

/** Worked out once for each RV, not once for each comparison. */
interface Rank {
  id: string;
  alias: string;
  interest: number;
  priority: number;
  last: WallClock;
  next: WallClock;
}

const AFTER_EVERY_DATE = '9999';

const rankOf = ({rv, visits}: Ranked, today: Day): Rank => ({
  id: rv.id,
  alias: rv.alias,
  interest: rv.interest,
  priority: priorityOf(rv, today),
  last: waitingSince(rv),
  next: plannedVisit({rv, visits}) ?? AFTER_EVERY_DATE,
});

/** By code unit, so that no locale can change an order. */
export const ascending = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

const byPriority = (a: Rank, b: Rank): number =>
  b.priority - a.priority || ascending(a.next, b.next) || b.interest - a.interest || ascending(a.id, b.id);

type Compare = typeof byPriority;

function byName(language?: string): Compare {
  const compare = nameOrderIn(language);
  return (a, b) => compare(a.alias, b.alias) || byPriority(a, b);
}

const COMPARE: Record<Exclude<Sort, 'name'>, Compare> = {
  priority: byPriority,
  interest: (a, b) => b.interest - a.interest || ascending(a.last, b.last) || byPriority(a, b),
  nextVisit: (a, b) => ascending(a.next, b.next) || byPriority(a, b),
};

/** A new array, in an order that does not depend on the order given. Names follow the alphabet of `language`. */
export function sortRecords<Item extends Ranked>(
  records: Iterable<Item>,
  sort: Sort,
  today: Day,
  language?: string,
): Item[] {
  const compare = sort === 'name' ? byName(language) : COMPARE[sort];
  return Array.from(records, record => ({record, rank: rankOf(record, today)}))
    .sort((a, b) => compare(a.rank, b.rank))
    .map(({record}) => record);
}
