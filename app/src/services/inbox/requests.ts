/** The items of transfers and invitations. */
import {addDays, daysBetween, invitationStep, LIVE_STEPS, LOAN_WARNING_DAYS, partyTo, stepOf} from '@rvt/rules';
import type {Day, PartnerRequest, Transfer, TransferParty, TransferStep} from '@rvt/rules';
import type {Account, RvRecord} from '../../types';
import {hasLeft} from '../../utils/people';
import {isRecent, type InboxItem} from './item';
import {newsOn, stays} from './news';

/** Who did not bring a step about, and so is told of it. */
const TOLD: Record<TransferStep, readonly TransferParty[]> = {
  suggested: ['sender'],
  proposed: ['recipient', 'suggester'],
  accepted: ['sender'],
  lent: ['recipient', 'suggester'],
  given: ['recipient', 'suggester'],
  returned: ['sender', 'recipient'],
  declined: ['sender', 'suggester'],
  cancelled: ['recipient', 'suggester'],
  expired: ['sender', 'recipient'],
  rejected: ['suggester'],
  withdrawn: ['sender'],
};

export const isDueBack = (transfer: Transfer, today: Day): boolean =>
  stepOf(transfer, today) === 'lent' && daysBetween(today, transfer.endsAt ?? today) <= LOAN_WARNING_DAYS;

/** One that ran out before the server could say so ended on the day after its last. */
const lastStepAt = (transfer: Transfer, today: Day): string =>
  transfer.endsAt !== null && stepOf(transfer, today) !== stepOf(transfer, transfer.endsAt)
    ? addDays(transfer.endsAt, 1)
    : transfer.updatedAt;

export const isInView = (transfer: Transfer, today: Day): boolean =>
  stepOf(transfer, today) in LIVE_STEPS || isRecent(lastStepAt(transfer, today), today);

function transferItems(transfer: Transfer, account: Account, today: Day, record?: RvRecord): InboxItem[] {
  const party = partyTo(transfer, account.me.id);
  const step = stepOf(transfer, today);
  const live = LIVE_STEPS[step];
  const news = transfer.state === 'cancelled' ? newsOn(account, 'withdrawn', transfer.id) : undefined;
  if (party === 'onlooker' || !(isInView(transfer, today) || stays(news, today))) {
    return [];
  }
  const due = party !== 'suggester' && isDueBack(transfer, today);
  const recipientLeft = step === 'cancelled' && hasLeft(account, transfer.toId);
  const alertKind = due ? 'transfer_due' : step === 'suggested' ? 'suggestion' : undefined;
  return [
    {
      kind: 'transfer',
      transfers: [transfer],
      key: `transfer:${transfer.proposalId ?? transfer.id}:${due ? 'due' : step}`,
      section: !live ? 'news' : live.mover === party ? 'yourMove' : 'underWay',
      at: lastStepAt(transfer, today),
      unread: due || recipientLeft || TOLD[step].includes(party),
      record,
      news,
      alert: record?.alerts.find(({kind, createdAt}) => kind === alertKind && createdAt >= transfer.createdAt),
    },
  ];
}

function partnerItems(request: PartnerRequest, account: Account, today: Day, record?: RvRecord): InboxItem[] {
  const {me} = account;
  const {id, state, updatedAt} = request;
  const step = invitationStep(request, today);
  const received = request.toId === me.id;
  const stands = step === 'pending' || step === 'accepted';
  const news = state === 'cancelled' ? newsOn(account, 'withdrawn', id) : undefined;
  const inView = stands || isRecent(updatedAt, today) || stays(news, today);
  // A moved one lives on as another.
  if (!(received || request.fromId === me.id) || step === 'moved' || !inView) {
    return [];
  }
  const toldRecipient = step === 'pending' || step === 'withdrawn';
  return [
    {
      kind: 'partner',
      request,
      key: `partner:${id}:${step === 'expired' ? 'cancelled' : state}`,
      section: received && step === 'pending' ? 'yourMove' : stands ? 'underWay' : 'news',
      at: updatedAt,
      unread: step === 'ended' || received === toldRecipient,
      record,
      news,
    },
  ];
}

export const requestItems = (
  lists: Account | RvRecord,
  account: Account,
  today: Day,
  record?: RvRecord,
): InboxItem[] => [
  ...lists.transfers.flatMap(transfer => transferItems(transfer, account, today, record)),
  ...lists.partnerRequests.flatMap(request => partnerItems(request, account, today, record)),
];
