/** Where a transfer stands, as the people in it would say. The database decides whether an action is allowed. */
import {localDay} from './localClock.ts';
import type {Day, Transfer, TransferAction} from './model.ts';
import {awaitsOwner} from './transfers.ts';

export const LOAN_WARNING_DAYS = 3;

export type TransferStep =
  | 'suggested'
  | 'proposed'
  | 'accepted'
  | 'lent'
  | 'given'
  | 'returned'
  | 'declined'
  | 'cancelled'
  /** Its end date came before the introduction. */
  | 'expired'
  /** A suggestion that the owner turned down. */
  | 'rejected'
  /** A suggestion that ended with no answer from the owner. */
  | 'withdrawn';

export type TransferParty = 'sender' | 'recipient' | 'suggester' | 'onlooker';

/** An end date takes effect by `today`, so an offline phone need not wait for the hourly job. */
export function stepOf(transfer: Transfer, today: Day): TransferStep {
  const endedBefore = (day: Day): boolean => transfer.endsAt !== null && transfer.endsAt < day;
  const approved = transfer.ownerApprovedAt !== null;
  switch (transfer.state) {
    case 'returned':
      return 'returned';
    case 'completed':
      return transfer.kind === 'permanent' ? 'given' : endedBefore(today) ? 'returned' : 'lent';
    case 'declined':
      return approved ? 'declined' : 'rejected';
    case 'cancelled':
      return !approved ? 'withdrawn' : endedBefore(localDay(new Date(transfer.updatedAt))) ? 'expired' : 'cancelled';
    default:
      if (endedBefore(today)) {
        return approved ? 'expired' : 'withdrawn';
      }
      return awaitsOwner(transfer) ? 'suggested' : transfer.state === 'proposed' ? 'proposed' : 'accepted';
  }
}

/** Nobody is a recipient until the owner has approved, not even an overseer who suggested themselves. */
export function partyTo(transfer: Transfer, userId: string): TransferParty {
  if (transfer.fromId === userId) {
    return 'sender';
  }
  if (transfer.toId === userId && transfer.ownerApprovedAt !== null) {
    return 'recipient';
  }
  return transfer.suggestedBy === userId ? 'suggester' : 'onlooker';
}

interface LiveStep {
  /** Whose move it is. A running loan waits for nobody. */
  mover: 'sender' | 'recipient' | null;
  actions: Partial<Record<TransferParty, readonly TransferAction[]>>;
}

/** A step that is absent here is the end of its transfer. */
export const LIVE_STEPS: Partial<Record<TransferStep, LiveStep>> = {
  suggested: {mover: 'sender', actions: {sender: ['approve', 'decline'], suggester: ['cancel']}},
  proposed: {mover: 'recipient', actions: {sender: ['cancel'], recipient: ['accept', 'decline']}},
  accepted: {mover: 'sender', actions: {sender: ['cancel'], recipient: ['decline']}},
  lent: {mover: null, actions: {sender: ['return'], recipient: ['return']}},
};
