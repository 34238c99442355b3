import {invitationStep, stepOf, type Day, type PartnerRequest, type Transfer} from '@rvt/rules';
import type {RvRecord, Snapshot} from '../types';

type Records = Pick<Snapshot, 'account' | 'records'>;

const BLOCKING_STEPS = ['proposed', 'accepted', 'lent'];

export const isTransferable = ({rv, transfers}: RvRecord, ownerId: string, today: Day): boolean =>
  rv.ownerId === ownerId &&
  rv.status !== 'archived' &&
  !transfers.some(transfer => BLOCKING_STEPS.includes(stepOf(transfer, today)));

/** Whether this phone holds the introduction, though the server may not have it yet. */
export const isIntroduced = (transfer: Transfer, record: RvRecord | undefined): boolean =>
  record?.visits.some(
    ({pending, isIntroduction, outcome, partnerId, createdAt}) =>
      isIntroduction &&
      outcome === 'met' &&
      partnerId === transfer.toId &&
      (pending || createdAt >= transfer.createdAt),
  ) ?? false;

/** One sender's invitations to an RV that are still to come. */
export const standingInvitations = ({partnerRequests}: RvRecord, senderId: string, today: Day): PartnerRequest[] =>
  partnerRequests.filter(
    request => request.fromId === senderId && ['pending', 'accepted'].includes(invitationStep(request, today)),
  );

/** Those to or from the user, whether or not they see the RV. */
function addressedIn<Row extends Transfer | PartnerRequest>(
  {account, records}: Records,
  rowsOf: (lists: RvRecord | Records['account']) => Row[],
): Row[] {
  const {id} = account.me;
  return [account, ...records.values()].flatMap(rowsOf).filter(({fromId, toId}) => fromId === id || toId === id);
}

export const myTransfers = (snapshot: Records): Transfer[] => addressedIn(snapshot, lists => lists.transfers);

export const myInvitations = (snapshot: Records): PartnerRequest[] =>
  addressedIn(snapshot, lists => lists.partnerRequests);
