import {useIsFocused, useNavigationState} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useObservable} from '../context/ClientContext';
import {useSession} from '../context/SessionContext';
import {reportError} from '../services/device/crashReports';
import {partsOf, type InboxItem} from '../services/inbox/item';
import {SEEN_AT, SEEN_KEYS} from '../services/inbox/marks';
import {foreground} from '../services/platform/foreground';
import type {Edit} from '../types';
import {afterPaint} from './afterPaint';

/** Marks items as read while the user has them in front of them. Returns the keys that were unread on this visit. */
export function useMarkAsRead(items: readonly InboxItem[]): ReadonlySet<string> {
  const {store, preferences} = useSession();
  const inForeground = useObservable(foreground);
  const looking = useIsFocused() && inForeground;

  // The visit goes on under a screen that a card has opened, so that the other cards are still new on the way back.
  const visiting = useNavigationState(({routes, index}) => routes[index]?.name === 'Inbox') && inForeground;
  const [fresh, setFresh] = useState<ReadonlySet<string>>(new Set());
  const arrived = items.filter(item => item.unread && !fresh.has(item.key));
  if (visiting ? arrived.length > 0 : fresh.size > 0) {
    setFresh(new Set(visiting ? [...fresh, ...arrived.map(item => item.key)] : []));
  }

  useEffect(() => {
    if (looking && items.some(item => item.unread)) {
      const keys = items.flatMap(partsOf).map(item => item.key);
      // Each mark has the whole Inbox worked out again, which must not hold up its opening.
      afterPaint(() =>
        preferences
          .set(SEEN_KEYS, keys)
          .then(() => preferences.set(SEEN_AT, new Date().toISOString()))
          .catch(reportError),
      );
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
      afterPaint(() => store.write(...edits).catch(reportError));
    }
  }, [alertIds, store]);

  return fresh;
}
