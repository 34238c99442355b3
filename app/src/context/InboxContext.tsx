import {useIsFocused} from '@react-navigation/native';
import {LIMITS} from '@rvt/rules';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AppState} from 'react-native';
import {useDeferredSnapshot} from '../hooks/useDeferredSnapshot';
import {reportError} from '../services/device/crashReports';
import {partsOf, type InboxItem} from '../services/inbox/item';
import {inboxItems, SEEN_AT, SEEN_KEYS} from '../services/inbox/items';
import type {Edit} from '../types';
import {useObservable} from './ClientContext';
import {useSession, useSyncStatus} from './SessionContext';
import {useToday} from './TodayContext';

const InboxContext = createContext<InboxItem[]>([]);

/** Tells the server what news was seen here, for the user's other phones. After a failure, the next sync tries again. */
function ReadMarks(): null {
  const {online} = useSession();
  const {lastSyncedAt} = useSyncStatus();
  const ids = useInboxItems()
    .flatMap(partsOf)
    .flatMap(({news, moreNews = [], unread}) => (unread ? [] : [news, ...moreNews]))
    .flatMap(news => (news?.readAt === null ? news.id : []))
    .slice(0, LIMITS.changesPerBatch)
    .join();
  useEffect(() => {
    if (ids) {
      online.markRead(ids.split(',')).catch(() => {});
    }
  }, [ids, lastSyncedAt, online]);
  return null;
}

/** Looks through the records once for the screen, the tab's count and the notifications. */
export function InboxProvider({children}: {children: ReactNode}): ReactElement {
  const {account, records} = useDeferredSnapshot();
  const preferences = useObservable(useSession().preferences);
  const today = useToday();
  const items = useMemo(
    () => inboxItems({account, records}, preferences, today),
    [account, records, preferences, today],
  );
  return (
    <InboxContext value={items}>
      <ReadMarks />
      {children}
    </InboxContext>
  );
}

export const useInboxItems = (): InboxItem[] => useContext(InboxContext);

export const useUnreadCount = (): number => useInboxItems().filter(item => item.unread).length;

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks items as read while the user has them in front of them. Returns the keys that were unread on this visit. */
export function useMarkAsRead(items: readonly InboxItem[]): ReadonlySet<string> {
  const {store, preferences} = useSession();
  const inForeground = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  const looking = useIsFocused() && inForeground;

  const [fresh, setFresh] = useState<ReadonlySet<string>>(new Set());
  const arrived = items.filter(item => item.unread && !fresh.has(item.key));
  if (looking ? arrived.length > 0 : fresh.size > 0) {
    setFresh(new Set(looking ? [...fresh, ...arrived.map(item => item.key)] : []));
  }

  useEffect(() => {
    if (looking && items.some(item => item.unread)) {
      const keys = items.flatMap(partsOf).map(item => item.key);
      preferences
        .set(SEEN_KEYS, keys)
        .then(() => preferences.set(SEEN_AT, new Date().toISOString()))
        .catch(reportError);
    }
  }, [looking, items, preferences]);

  // Ids rather than items, so that a write which fails and is taken back is not tried again at once.
  const alertIds = looking
    ? items
        .flatMap(partsOf)
        .flatMap(({alert}) => alert?.id ?? [])
        .join()
    : '';
  useEffect(() => {
    const shown = new Set(alertIds.split(','));
    const fields = {readAt: new Date().toISOString()};
    const edits = [...store.getState().records.values()]
      .flatMap(record => record.alerts)
      .filter(alert => alert.readAt === null && shown.has(alert.id))
      .map(({id}): Edit => ({op: 'update', entity: 'alert', id, fields}));
    if (edits.length > 0) {
      store.write(...edits).catch(reportError);
    }
  }, [alertIds, store]);

  return fresh;
}
