import {createContext, useContext, useEffect, useMemo, type ReactElement, type ReactNode} from 'react';
import {useDeferredSnapshot} from '../hooks/useDeferredSnapshot';
import type {InboxItem} from '../services/inbox/item';
import {inboxItems} from '../services/inbox/items';
import {seenHere, unsentMarks} from '../services/inbox/marks';
import {useObservable} from './ClientContext';
import {useAccount, useSession, useSyncStatus} from './SessionContext';
import {useToday} from './TodayContext';

const InboxContext = createContext<InboxItem[]>([]);

/** Tells the server what was read here, for the user's other phones. After a failure, the next sync tries again. */
function ReadMarks(): null {
  const {online, preferences} = useSession();
  const {lastSyncedAt} = useSyncStatus();
  const {ids, cards} = unsentMarks(useInboxItems(), useAccount(), seenHere(useObservable(preferences)));
  // As text, so that the same marks are not sent again at each render.
  const unsent = ids.length + cards.length > 0 && JSON.stringify({ids, cards});
  useEffect(() => {
    if (unsent) {
      online.markRead(JSON.parse(unsent)).catch(() => {});
    }
  }, [unsent, lastSyncedAt, online]);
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
