/** The Inbox is worked out from the records, so it is the same offline, and nothing in it can outlive its cause. */
import {
  addDays,
  dayOf,
  daysBetween,
  DORMANT_AFTER_DAYS,
  INACTIVE_AFTER_DAYS,
  invitationStep,
  LIVE_STEPS,
  LOAN_WARNING_DAYS,
  partyTo,
  quietSince,
  statusOn,
  stepOf,
  type Alert,
  type Day,
  type InterventionNote,
  type Member,
  type PartnerRequest,
  type Transfer,
  type TransferParty,
  type TransferStep,
} from '@rvt/rules';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type {Account, RvRecord, Snapshot} from '../../types';
import {askingToJoin, isMine, isOverseer} from '../../utils/people';

/** The session preference that holds the keys of the items that the user has seen. */
export const SEEN_KEYS = 'inboxSeen';

/** How long an item stays once nothing more will come of it. */
const KEEP_DAYS = 14;

export const INBOX_SECTIONS = ['yourMove', 'underWay', 'news'] as const;

type Subject =
  | {kind: 'transfer'; transfers: [Transfer, ...Transfer[]]}
  | {kind: 'partner'; request: PartnerRequest}
  | {kind: 'lapse'; status: 'dormant' | 'inactive'; record: RvRecord}
  | {kind: 'note'; note: InterventionNote}
  | {kind: 'join'; member: Member};

export type InboxItem = Subject & {
  /** Holds only ids and dates. It changes whenever there is news, so an answer is a new item. */
  key: string;
  section: (typeof INBOX_SECTIONS)[number];
  /** A day or an instant, to sort by. */
  at: string;
  /** False for a step that only the user could have taken. */
  unread: boolean;
  /** Absent when the RV is out of the user's sight. */
  record?: RvRecord;
  /** The server's alert of the same thing, which carries the read mark to the user's other phones. */
  alert?: Alert;
};

const isRecent = (at: string, today: Day): boolean => daysBetween(at, today) <= KEEP_DAYS;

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
  withdrawn: [],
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

function transferItems(transfer: Transfer, {me, members}: Account, today: Day, record?: RvRecord): InboxItem[] {
  const party = partyTo(transfer, me.id);
  const step = stepOf(transfer, today);
  const live = LIVE_STEPS[step];
  if (party === 'onlooker' || !isInView(transfer, today)) {
    return [];
  }
  const due = party !== 'suggester' && isDueBack(transfer, today);
  const recipientLeft = step === 'cancelled' && !members.some(member => member.id === transfer.toId);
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
      alert: record?.alerts.find(({kind, createdAt}) => kind === alertKind && createdAt >= transfer.createdAt),
    },
  ];
}

function partnerItems(request: PartnerRequest, {me}: Account, today: Day, record?: RvRecord): InboxItem[] {
  const {id, state, updatedAt} = request;
  const step = invitationStep(request, today);
  const received = request.toId === me.id;
  const stands = step === 'pending' || step === 'accepted';
  // A moved one lives on as another.
  if (!(received || request.fromId === me.id) || step === 'moved' || !(stands || isRecent(updatedAt, today))) {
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
    },
  ];
}

function lapseItems(record: RvRecord, account: Account, today: Day): InboxItem[] {
  const status = statusOn(record.rv, today);
  if (status !== 'dormant' && status !== 'inactive') {
    return [];
  }
  const told = isMine(record.rv, account.me.id) || (status === 'inactive' && isOverseer(account));
  const alert = record.alerts.find(({kind}) => kind === status);
  if (!told || (alert?.readAt && !isRecent(alert.readAt, today))) {
    return [];
  }
  const at = addDays(dayOf(quietSince(record.rv)), status === 'dormant' ? DORMANT_AFTER_DAYS : INACTIVE_AFTER_DAYS);
  const key = `${status}:${record.rv.id}:${at}`;
  return [{kind: 'lapse', status, key, section: 'news', at, unread: true, record, alert}];
}

const noteItems = (record: RvRecord, account: Account, today: Day): InboxItem[] =>
  record.interventionNotes
    .filter(
      note => isMine(record.rv, account.me.id) && note.overseerId !== account.me.id && isRecent(note.createdAt, today),
    )
    .map(note => ({
      kind: 'note',
      note,
      key: `note:${note.id}`,
      section: 'news',
      at: note.createdAt,
      unread: true,
      record,
    }));

const joinItems = (account: Account, today: Day): InboxItem[] =>
  askingToJoin(account).map(member => ({
    kind: 'join',
    member,
    key: `join:${member.id}`,
    section: 'yourMove',
    at: today,
    unread: true,
  }));

const addressedItems = (lists: Account | RvRecord, account: Account, today: Day, record?: RvRecord): InboxItem[] => [
  ...lists.transfers.flatMap(transfer => transferItems(transfer, account, today, record)),
  ...lists.partnerRequests.flatMap(request => partnerItems(request, account, today, record)),
];

/** A tap changes one record in thousands, and the others keep their identity. */
const workedOut = new WeakMap<RvRecord, {account: Account; today: Day; items: InboxItem[]}>();

function recordItems(record: RvRecord, account: Account, today: Day): InboxItem[] {
  const known = workedOut.get(record);
  if (known?.account === account && known.today === today) {
    return known.items;
  }
  const items = [
    ...addressedItems(record, account, today, record),
    ...lapseItems(record, account, today),
    ...noteItems(record, account, today),
  ];
  workedOut.set(record, {account, today, items});
  return items;
}

/** Transfers that were proposed together, and stand at the same step, share a key and become one item. */
function joinProposals(items: InboxItem[]): InboxItem[] {
  return Object.values(groupBy(items, item => item.key)).map(parts => {
    const sorted = sortBy(parts, part => part.record?.rv.alias);
    const first = sorted[0]!;
    if (first.kind !== 'transfer' || parts.length === 1) {
      return first;
    }
    const others = sorted.slice(1).flatMap(part => (part.kind === 'transfer' ? part.transfers : []));
    const at = parts.reduce((latest, part) => (part.at > latest ? part.at : latest), first.at);
    // Each further introduction is news.
    const key = first.transfers[0].state === 'completed' ? `${first.key}:${at}` : first.key;
    return {...first, transfers: [...first.transfers, ...others], key, at, record: undefined};
  });
}

/** Newest first. */
export function inboxItems(
  {account, records}: Pick<Snapshot, 'account' | 'records'>,
  preferences: Readonly<Record<string, unknown>>,
  today: Day,
): InboxItem[] {
  const seen = new Set(preferences[SEEN_KEYS] as string[] | undefined);
  return joinProposals([
    ...joinItems(account, today),
    ...addressedItems(account, account, today),
    ...[...records.values()].flatMap(record => recordItems(record, account, today)),
  ])
    .map(item => (item.unread && (seen.has(item.key) || item.alert?.readAt) ? {...item, unread: false} : item))
    .sort((a, b) => ((a.at === b.at ? a.key < b.key : a.at > b.at) ? -1 : 1));
}
