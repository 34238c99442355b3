/** What an RV's past visits tell. */
import {weekdayOf} from './calendar.ts';
import {minutesOf} from './clock.ts';
import {dayOf} from './days.ts';
import type {Visit} from './entities/index.ts';
import type {Day, TimeRange} from './model.ts';
import {covers, WEEK_BLOCKS} from './timeRanges.ts';

/** Once is chance. */
const LEAST_DAYS_MET = 2;

type Call = Pick<Visit, 'visitedAt' | 'outcome'>;

/** Counts, for a part of the week, the days on which a visit in it had this outcome. */
function daysWith(outcome: Call['outcome'], visits: readonly Call[]): (block: TimeRange) => number {
  const calls = visits
    .filter(visit => visit.outcome === outcome)
    .map(({visitedAt}) => ({
      day: dayOf(visitedAt),
      weekday: weekdayOf(visitedAt),
      minutes: minutesOf(visitedAt) ?? -1,
    }));
  return ({weekday, startMin, endMin}) => {
    const within = calls.filter(call => call.weekday === weekday && call.minutes >= startMin && call.minutes < endMin);
    return new Set(within.map(({day}) => day)).size;
  };
}

/** The part of the week in which someone has been met most, and more often than missed, unless it is known already. */
export function suggestBestTime(
  visits: readonly Call[],
  known: readonly TimeRange[],
): {block: TimeRange; met: number} | null {
  const [daysMet, daysMissed] = [daysWith('met', visits), daysWith('not_home', visits)];
  const [best] = WEEK_BLOCKS.filter(block => !covers(known, block))
    .map(block => ({block, met: daysMet(block), missed: daysMissed(block)}))
    .filter(({met, missed}) => met >= LEAST_DAYS_MET && met > missed)
    .sort((a, b) => b.met - b.missed - (a.met - a.missed));
  return best ? {block: best.block, met: best.met} : null;
}

/** Of visits that run newest first, the latest at which somebody came to the door. */
export const lastConversation = <V extends Call>(visits: readonly V[]): V | undefined =>
  visits.find(({outcome}) => outcome !== 'not_home');

export const lastVisitOn = <V extends Call>(visits: readonly V[], day: Day): V | undefined =>
  visits.find(({visitedAt}) => visitedAt.startsWith(day));
