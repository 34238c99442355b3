/** What an RV's past visits tell. */
import {weekdayOf} from './calendar.ts';
import {minutesOf} from './clock.ts';
import {dayOf} from './days.ts';
import type {Visit} from './entities/index.ts';
import type {TimeRange} from './model.ts';
import {covers, WEEK_BLOCKS} from './timeRanges.ts';

/** Once is chance. */
const LEAST_DAYS_MET = 2;

type Call = Pick<Visit, 'visitedAt' | 'outcome'>;

function daysWith(outcome: Call['outcome'], block: TimeRange, visits: readonly Call[]): number {
  const within = visits.filter(visit => {
    const minutes = minutesOf(visit.visitedAt) ?? -1;
    const inHours = minutes >= block.startMin && minutes < block.endMin;
    return visit.outcome === outcome && inHours && weekdayOf(visit.visitedAt) === block.weekday;
  });
  return new Set(within.map(visit => dayOf(visit.visitedAt))).size;
}

/** The part of the week in which someone has been met most, and more often than missed, unless it is known already. */
export function suggestBestTime(
  visits: readonly Call[],
  known: readonly TimeRange[],
): {block: TimeRange; met: number} | null {
  const [best] = WEEK_BLOCKS.filter(block => !covers(known, block))
    .map(block => ({block, met: daysWith('met', block, visits), missed: daysWith('not_home', block, visits)}))
    .filter(({met, missed}) => met >= LEAST_DAYS_MET && met > missed)
    .sort((a, b) => b.met - b.missed - (a.met - a.missed));
  return best ? {block: best.block, met: best.met} : null;
}

/** Of visits that run newest first, the latest at which somebody came to the door. */
export const lastConversation = <V extends Call>(visits: readonly V[]): V | undefined =>
  visits.find(({outcome}) => outcome !== 'not_home');
