import {daysBetween} from '@rvt/rules';
import type {Alert, Day, InterventionNote, Member, News, PartnerRequest, Transfer} from '@rvt/rules';
import type {RvRecord} from '../../types';

export const INBOX_SECTIONS = ['yourMove', 'news', 'underWay'] as const;

export type Lapse = 'dormant' | 'inactive';

/** News that is a card of its own. */
export type Happening = Exclude<News['kind'], 'asked_to_join' | 'withdrawn' | 'note' | 'seen'>;

type Subject =
  | {kind: 'transfer'; transfers: [Transfer, ...Transfer[]]}
  | {kind: 'partner'; request: PartnerRequest}
  | {kind: 'lapse'; status: Lapse}
  | {kind: 'note'; note: InterventionNote; record: RvRecord}
  | {kind: 'join'; member: Member}
  | {kind: 'news'; what: Happening; news: News};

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
  /** The server's word of the same thing. Either carries the read mark to the user's other phones. */
  alert?: Alert;
  news?: News;
  /** That of a proposal's other transfers. */
  moreNews?: News[];
  /** Items that share this are shown as one, which takes it for its key. */
  bundle?: string;
  /** What a bundle holds, newest first. Each is read or unread by itself. */
  parts?: InboxItem[];
};

export const partsOf = (item: InboxItem): InboxItem[] => item.parts ?? [item];

export const readAtOf = ({alert, news}: InboxItem): string | null | undefined => (alert ?? news)?.readAt;

/** How long an item stays once nothing more will come of it. */
const KEEP_DAYS = 14;

export const isRecent = (at: string, today: Day): boolean => daysBetween(at, today) <= KEEP_DAYS;
