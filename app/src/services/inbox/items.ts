/** The Inbox is worked out from the records, so it is the same offline. */
import type {Day} from '@rvt/rules';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import type {Account, RvRecord, Snapshot} from '../../types';
import {readAtOf, type InboxItem} from './item';
import {lapseItems} from './lapses';
import {SEEN_AT, seenElsewhere, seenHere} from './marks';
import {joinItems, newsItems, noteItems} from './news';
import {requestItems} from './requests';

/** A tap changes one record in thousands, and the others keep their identity. */
const workedOut = new WeakMap<RvRecord, {account: Account; today: Day; items: InboxItem[]}>();

function recordItems(record: RvRecord, account: Account, today: Day): InboxItem[] {
  const known = workedOut.get(record);
  if (known?.account === account && known.today === today) {
    return known.items;
  }
  const items = [
    ...requestItems(record, account, today, record),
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
  const seen = new Set([...seenHere(preferences), ...seenElsewhere(account)]);
  const fromRecords = [
    ...requestItems(account, account, today),
    ...[...records.values()].flatMap(record => recordItems(record, account, today)),
  ];
  const ofTransfer = new Map(fromRecords.map(item => [transferIdOf(item), item.record]));
  const noted = [...records.values()].filter(record => record.interventionNotes.length > 0);
  const recordOf = (id: string): RvRecord | undefined =>
    ofTransfer.get(id) ?? noted.find(record => record.interventionNotes.some(note => note.id === id));
  // News of a transfer says more than its row does, and takes its place.
  const told = new Set<unknown>(account.news.filter(({kind}) => kind !== 'withdrawn').map(({subjectId}) => subjectId));
  return joinBundles(
    joinProposals([
      ...joinItems(account, today),
      ...newsItems(account, today, recordOf),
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
