/** What the user has read: at once on this phone, and through the server on their others. */
import {LIMITS} from '@rvt/rules';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import type {Account} from '../../types';
import type {ReadMarks} from '../../types/services';
import {partsOf, type InboxItem} from './item';

/** The session preferences that hold the keys of the items that the user has seen, and when they last did. */
export const SEEN_KEYS = 'inboxSeen';
export const SEEN_AT = 'inboxSeenAt';

export const seenHere = (preferences: Readonly<Record<string, unknown>>): string[] =>
  (preferences[SEEN_KEYS] as string[] | undefined) ?? [];

export const seenElsewhere = ({news}: Account): string[] => news.flatMap(({card}) => card ?? []);

/** What the server has yet to hear. An alert's mark is a change like any other, and goes through the outbox. */
export function unsentMarks(items: readonly InboxItem[], account: Account, seen: string[]): ReadMarks {
  const read = items.flatMap(partsOf).filter(item => !item.unread);
  const requests = read.filter(({kind}) => kind === 'transfer' || kind === 'partner').map(({key}) => key);
  return {
    ids: read
      .flatMap(({news, moreNews = []}) => [news, ...moreNews])
      .flatMap(news => (news?.readAt === null ? news.id : []))
      .slice(0, LIMITS.changesPerBatch),
    cards: difference(intersection(requests, seen).slice(0, LIMITS.seenCards), seenElsewhere(account)),
  };
}
