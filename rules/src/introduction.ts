import {dayOf} from './days.ts';
import type {Visit} from './entities/index.ts';
import type {Transfer} from './model.ts';

/**
 * Why a joint visit by a transfer's two publishers would not complete it, or null if it would. This only lets the
 * form explain: the database decides.
 */
export function introductionLacks(
  {visitedAt, outcome}: Pick<Visit, 'visitedAt' | 'outcome'>,
  transfer: Pick<Transfer, 'state' | 'acceptedOn'>,
): 'acceptance' | 'meeting' | 'date' | null {
  if (transfer.state !== 'accepted' || transfer.acceptedOn === null) {
    return 'acceptance';
  }
  if (outcome !== 'met') {
    return 'meeting';
  }
  return dayOf(visitedAt) < transfer.acceptedOn ? 'date' : null;
}
