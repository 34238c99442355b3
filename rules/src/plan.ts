/** Who to call on, on one day. A day's own visits move nobody within that day's plan. */
import {weekdayOf} from './calendar.ts';
import type {Pin} from './coordinates.ts';
import {dayOf} from './days.ts';
import {kmBetween} from './distance.ts';
import {lastDatesOf} from './dormancy.ts';
import {plannedVisit} from './due.ts';
import type {ReturnVisit, Visit} from './entities/index.ts';
import {lastConversation, lastVisitOn} from './history.ts';
import type {Day, WallClock} from './model.ts';
import {sortRecords} from './priority.ts';

/** `suggested` stands in when the first three are empty. `visited` holds the day's other visits. */
export const PLAN_SECTIONS = ['booked', 'overdue', 'usuallyHome', 'suggested', 'visited'] as const;
export type PlanSection = (typeof PLAN_SECTIONS)[number];

const MOST_SUGGESTED = 5;

type Dated = Pick<Visit, 'visitedAt' | 'outcome' | 'createdAt'>;

export interface Plannable {
  rv: ReturnVisit;
  /** Newest first. */
  visits: readonly Dated[];
}

/** What a visit commonly changes, and a row's place depends on. */
export type Place = Pick<ReturnVisit, 'nextVisitAt' | 'interest' | 'status'>;

export const placeOf = ({nextVisitAt, interest, status}: Place): Place => ({nextVisitAt, interest, status});

export interface PlanRow {
  rvId: string;
  /** The call that put it in its section. */
  bookedFor: WallClock | null;
  km: number | null;
}

export type Plan = Record<PlanSection, PlanRow[]>;

export interface PlanOptions {
  day: Day;
  today: Day;
  /** How each RV stood before today's visit to it. */
  places?: Readonly<Record<string, Place>>;
  /** Puts the nearest first in each section, and those with no pin last. */
  from?: Pin;
}

const wasVisitedOn = ({rv, visits}: Plannable, day: Day): boolean =>
  rv.lastVisitAt !== null && rv.lastVisitAt >= day && lastVisitOn(visits, day) !== undefined;

/** The record as it stood before it was visited today. */
function thisMorning(record: Plannable, {today, places}: Omit<PlanOptions, 'day'>): Plannable {
  if (!wasVisitedOn(record, today)) {
    return record;
  }
  const {rv} = record;
  const visits = record.visits.filter(({visitedAt}) => visitedAt < today);
  return {rv: {...rv, ...places?.[rv.id], ...lastDatesOf(visits)}, visits};
}

const saidNo = ({visits}: Plannable): boolean => lastConversation(visits)?.outcome === 'declined';

/** `suggested` here means only that it may be. */
function sectionOf(record: Plannable, {day, today}: PlanOptions, weekday: number): PlanSection | null {
  const planned = plannedVisit(record);
  if (planned !== null) {
    return dayOf(planned) === day ? 'booked' : planned < today && day >= today ? 'overdue' : null;
  }
  if (day < today || record.rv.status === 'archived' || saidNo(record)) {
    return null;
  }
  return record.rv.bestTimes.some(range => range.weekday === weekday) ? 'usuallyHome' : 'suggested';
}

/** Calls with no time follow those that have one. */
const timeOf = ({bookedFor}: PlanRow): number => Number(bookedFor?.slice(11).replace(':', '') || 2400);

const FAR_KM = 1e6;

export function planOf(records: readonly Plannable[], options: PlanOptions): Plan {
  const {day, today, from} = options;
  const placed = day === today ? records.map(record => thisMorning(record, options)) : records;
  const found: Record<PlanSection, Plannable[]> = {
    booked: [],
    overdue: [],
    usuallyHome: [],
    suggested: [],
    visited: [],
  };
  const weekday = weekdayOf(day);
  for (const record of placed) {
    const section = sectionOf(record, options, weekday);
    if (section) {
      found[section].push(record);
    }
  }

  const rowsOf = (chosen: readonly Plannable[]): PlanRow[] =>
    sortRecords(chosen, 'priority', today).map(record => {
      const {id, lat, lng} = record.rv;
      const km = from && lat !== null && lng !== null ? kmBetween(from, {lat, lng}) : null;
      return {rvId: id, bookedFor: plannedVisit(record), km};
    });
  const booked = rowsOf(found.booked).sort((a, b) => timeOf(a) - timeOf(b));
  const [overdue, usuallyHome] = [rowsOf(found.overdue), rowsOf(found.usuallyHome)];
  const due = [...booked, ...overdue, ...usuallyHome];
  const suggested = due.length === 0 ? rowsOf(found.suggested).slice(0, MOST_SUGGESTED) : [];
  const listed = new Set([...due, ...suggested].map(({rvId}) => rvId));
  const visited = rowsOf(records.filter(record => wasVisitedOn(record, day) && !listed.has(record.rv.id)));

  const plan = {booked, overdue, usuallyHome, suggested, visited};
  if (from) {
    Object.values(plan).forEach(rows => rows.sort((a, b) => (a.km ?? FAR_KM) - (b.km ?? FAR_KM)));
  }
  return plan;
}

/** How many rows each day's Booked has. */
export function bookedCounts(records: readonly Plannable[], options: Omit<PlanOptions, 'day'>): Map<Day, number> {
  const counts = new Map<Day, number>();
  const count = (day: Day): unknown => counts.set(day, (counts.get(day) ?? 0) + 1);
  for (const record of records) {
    const planned = plannedVisit(record);
    if (planned !== null && !planned.startsWith(options.today)) {
      count(dayOf(planned));
    }
    const earlier = thisMorning(record, options);
    if ((earlier === record ? planned : plannedVisit(earlier))?.startsWith(options.today)) {
      count(options.today);
    }
  }
  return counts;
}
