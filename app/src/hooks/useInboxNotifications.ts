import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useClient} from '../context/ClientContext';
import {useInboxItems} from '../context/InboxContext';
import {useSession} from '../context/SessionContext';
import {pushChannel} from '../services/device/push';
import {notifyOf} from '../services/inbox/notify';

/** One notification for each unread Inbox item, and a tap on one opens the Inbox. */
export function useInboxNotifications(): void {
  const navigation = useNavigation();
  const phone = useClient().preferences;
  const account = useSession().preferences;
  const items = useInboxItems();

  useEffect(
    () => pushChannel?.onMessage(() => navigation.navigate('Tabs', {screen: 'Inbox'}, {pop: true})),
    [navigation],
  );

  useEffect(() => void notifyOf(items, phone, account), [items, phone, account]);
}
