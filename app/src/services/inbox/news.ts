/** The items that rest on the server's news. Each stays until it has been read, and two weeks more. */
import {localDay, type Day, type News} from '@rvt/rules';
import type {Account, RvRecord} from '../../types';
import {askingToJoin, isMine} from '../../utils/people';
import {isRecent, type Happening, type InboxItem} from './item';

export const stays = (news: News | undefined, today: Day): boolean =>
  news !== undefined && (news.readAt === null || isRecent(news.readAt, today));

export const newsOn = ({news}: Account, kind: News['kind'], id: string): News | undefined =>
  news.find(one => one.subjectId === id && one.kind === kind);

const isHappening = (kind: News['kind']): kind is Happening =>
  kind !== 'asked_to_join' && kind !== 'withdrawn' && kind !== 'note' && kind !== 'seen';

/** `recordOf` finds the RV of a transfer or a note, while it is in sight. */
export const newsItems = (account: Account, today: Day, recordOf: (id: string) => RvRecord | undefined): InboxItem[] =>
  account.news.flatMap((news): InboxItem[] => {
    const {id, kind: what, groupName, otherId, subjectId, createdAt: at} = news;
    if (!isHappening(what) || !stays(news, today)) {
      return [];
    }
    const standsAlone = groupName !== null || what === 'not_deleted';
    const bundle = standsAlone ? undefined : `${what}:${otherId}:${localDay(new Date(at))}`;
    const record = subjectId === null ? undefined : recordOf(subjectId);
    return [{kind: 'news', what, news, key: `news:${id}`, section: 'news', at, unread: true, bundle, record}];
  });

export const noteItems = (record: RvRecord, account: Account, today: Day): InboxItem[] =>
  record.interventionNotes.flatMap((note): InboxItem[] => {
    const {id} = account.me;
    if (!isMine(record.rv, id) || note.overseerId === id) {
      return [];
    }
    const news = newsOn(account, 'note', note.id);
    const waits = note.asksToDelete && record.rv.ownerId === id;
    if (!waits && !(news ? stays(news, today) : isRecent(note.createdAt, today))) {
      return [];
    }
    const section = waits ? 'yourMove' : 'news';
    return [{kind: 'note', note, key: `note:${note.id}`, section, at: note.createdAt, unread: true, record, news}];
  });

export const joinItems = (account: Account, today: Day): InboxItem[] =>
  askingToJoin(account).map(member => {
    const asked = account.news.find(({kind, otherId}) => kind === 'asked_to_join' && otherId === member.id);
    const key = `join:${asked?.id ?? member.id}`;
    return {kind: 'join', member, key, section: 'yourMove', at: asked?.createdAt ?? today, unread: true, news: asked};
  });
