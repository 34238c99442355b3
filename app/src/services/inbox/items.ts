/** The Inbox is worked out from the records, so it is the same offline. */
import {addDays, daysBetween, invitationStep, LIVE_STEPS, LOAN_WARNING_DAYS, partyTo, stepOf} from '@rvt/rules';
import type {Day, PartnerRequest, Transfer, TransferParty, TransferStep} from '@rvt/rules';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import type {Account, RvRecord, Snapshot} from '../../types';
import {isRecent, readAtOf, type InboxItem} from './item';
import {lapseItems} from './lapses';
import {joinItems, newsItems, newsOn, noteItems, stays} from './news';

/** The session preferences that hold the keys of the items that the user has seen, and when they last did. */
export const SEEN_KEYS = 'inboxSeen';
export const SEEN_AT = 'inboxSeenAt';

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
  const {me, members} = account;
  const party = partyTo(transfer, me.id);
  const step = stepOf(transfer, today);
  const live = LIVE_STEPS[step];
  const news = transfer.state === 'cancelled' ? newsOn(account, 'withdrawn', transfer.id) : undefined;
  if (party === 'onlooker' || !(isInView(transfer, today) || stays(news, today))) {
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
    const moreNews = sorted.slice(1).flatMap(part => part.news ?? []);
    return {...first, transfers: [...first.transfers, ...others], moreNews, key, at, record: undefined};
  });
}

function joinBundles(items: InboxItem[]): InboxItem[] {
  return Object.entries(groupBy(items, item => item.bundle ?? item.key)).map(([key, parts]) => {
    const first = parts[0]!;
    if (first.kind !== 'lapse' && !(first.kind === 'news' && first.bundle)) {
      return first;
    }
    const record = parts.length === 1 ? first.record : undefined;
    return {...first, key, parts, record, unread: parts.some(part => part.unread)};
  });
}

const transferIdOf = (item: InboxItem): string | undefined =>
  item.kind === 'transfer' ? item.transfers[0].id : undefined;

/** Newest first. */
export function inboxItems(
  {account, records}: Pick<Snapshot, 'account' | 'records'>,
  preferences: Readonly<Record<string, unknown>>,
  today: Day,
): InboxItem[] {
  const seen = new Set(preferences[SEEN_KEYS] as string[] | undefined);
  const fromRecords = [
    ...addressedItems(account, account, today),
    ...[...records.values()].flatMap(record => recordItems(record, account, today)),
  ];
  const recordOf = new Map(fromRecords.map(item => [transferIdOf(item), item.record]));
  // News of a transfer says more than its row does, and takes its place.
  const told = new Set<unknown>(account.news.filter(({kind}) => kind !== 'withdrawn').map(({subjectId}) => subjectId));
  return joinBundles(
    joinProposals([
      ...joinItems(account, today),
      ...newsItems(account, today, id => recordOf.get(id)),
      ...fromRecords.filter(item => !told.has(transferIdOf(item))),
    ])
      .map(item => (item.unread && (seen.has(item.key) || readAtOf(item)) ? {...item, unread: false} : item))
      .sort((a, b) => ((a.at === b.at ? a.key < b.key : a.at > b.at) ? -1 : 1)),
  );
}

/**
 * A bundle is announced once however it grows, as it does during an import, and again only after it was read.
 * The dormant and the inactive share a notice, since its words are the same.
 */
export function noticeIdOf({kind, key, parts}: InboxItem, preferences: Readonly<Record<string, unknown>>): string {
  const lastRead = parts && max([preferences[SEEN_AT] as string | undefined, ...parts.map(readAtOf)]);
  const subject = kind === 'lapse' ? kind : key;
  return lastRead ? `${subject}:${lastRead}` : subject;
}
