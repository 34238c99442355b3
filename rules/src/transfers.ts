import type {Transfer} from './model.ts';

export const awaitsOwner = (transfer: Transfer): boolean =>
  transfer.state === 'proposed' && transfer.ownerApprovedAt === null;

export const isRunningLoan = (transfer: Transfer): boolean =>
  transfer.state === 'completed' && transfer.kind === 'temporary';

/** Declined, called off or given back. A permanent transfer that was completed stands. */
export const hasEnded = ({state}: Transfer): boolean => ['declined', 'cancelled', 'returned'].includes(state);

/** An open transfer blocks another one, archiving and deletion. */
export const isOpen = (transfer: Transfer): boolean =>
  isRunningLoan(transfer) ||
  (['proposed', 'accepted', 'introduced'].includes(transfer.state) && !awaitsOwner(transfer));
