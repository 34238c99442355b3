/** What needs an overseer. */
import {daysBetween} from './days.ts';
import {quietSince} from './dormancy.ts';
import {plannedVisit, type Planned} from './due.ts';
import type {InterventionNote, ReturnVisit} from './entities/index.ts';
import {localDay} from './localClock.ts';
import type {Day, Transfer} from './model.ts';
import {LIVE_STEPS, stepOf} from './transferSteps.ts';

/** Over a week before they become dormant, so that there is time to act. */
const COLD_AFTER_DAYS = 21;
const HIGH_INTEREST = 75;

/** An introduction takes a joint call, so it is given longer than an answer. */
const STALLED_AFTER_DAYS = {answer: 7, introduction: 14};

export interface Watched extends Planned {
  rv: ReturnVisit;
  transfers: readonly Transfer[];
  interventionNotes: readonly InterventionNote[];
}

/**
 * A visit booked for the next three weeks means that someone has it in hand.
 * Nor is anyone sent to a person who asked to be forgotten.
 */
export function isGoingCold(record: Watched, today: Day): boolean {
  const {rv} = record;
  if (rv.interest < HIGH_INTEREST || rv.status === 'archived' || daysBetween(quietSince(rv), today) < COLD_AFTER_DAYS) {
    return false;
  }
  const planned = plannedVisit(record);
  const inHand = planned !== null && planned >= today && daysBetween(today, planned) <= COLD_AFTER_DAYS;
  return !inHand && !record.interventionNotes.some(note => note.asksToDelete);
}

export interface Stall {
  awaited: keyof typeof STALLED_AFTER_DAYS;
  moverId: string | null;
  days: number;
}

export function stalledTransfer({rv, transfers}: Watched, today: Day): Stall | undefined {
  for (const transfer of rv.status === 'archived' ? [] : transfers) {
    const step = stepOf(transfer, today);
    const mover = LIVE_STEPS[step]?.mover;
    const awaited = step === 'accepted' ? 'introduction' : 'answer';
    const since = transfer.acceptedOn ?? localDay(new Date(transfer.ownerApprovedAt ?? transfer.createdAt));
    const days = daysBetween(since, today);
    if (mover && days >= STALLED_AFTER_DAYS[awaited]) {
      return {awaited, days, moverId: mover === 'sender' ? transfer.fromId : transfer.toId};
    }
  }
  return undefined;
}
