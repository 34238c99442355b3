/** Where a partner's invitation stands. */
import {addDays, dayOf} from './days.ts';
import {localDay} from './localClock.ts';
import type {Day, InvitationEnding, PartnerRequest} from './model.ts';

/** How long an accepted invitation that names no day counts as still to come. */
const UNDATED_DAYS = 14;

/** `past` was accepted, and its day has gone by. */
export type InvitationStep = 'pending' | 'accepted' | 'past' | 'declined' | InvitationEnding;

/** A day takes effect by `today`, so an offline phone need not wait for the hourly job. */
export function invitationStep({state, ending, proposedAt, updatedAt}: PartnerRequest, today: Day): InvitationStep {
  switch (state) {
    case 'pending':
      return proposedAt !== null && dayOf(proposedAt) < today ? 'expired' : state;
    case 'accepted':
      return dayOf(proposedAt ?? addDays(localDay(new Date(updatedAt)), UNDATED_DAYS)) < today ? 'past' : state;
    case 'declined':
      return state;
    case 'cancelled':
      return ending ?? 'ended';
  }
}

/** An accepted invitation is in the plan of its day. One that names no day is in today's. */
export const isPlannedOn = (request: PartnerRequest, day: Day, today: Day): boolean =>
  request.state === 'accepted' &&
  (request.proposedAt === null
    ? day === today && invitationStep(request, today) === 'accepted'
    : dayOf(request.proposedAt) === day);
