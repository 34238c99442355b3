import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useClient} from '../context/ClientContext';
import {useInboxItems} from '../context/InboxContext';
import {useSession} from '../context/SessionContext';
import {pushChannel} from '../services/device/push';
import {notifyOf} from '../services/inbox/notify';
import {readReminder} from '../services/device/reminders';

/** One notification for each unread Inbox item, and a tap on any notification opens what it is about. */
export function useInboxNotifications(): void {
  const navigation = useNavigation();
  const phone = useClient().preferences;
  const account = useSession().preferences;
  const items = useInboxItems();

  useEffect(
    () =>
      pushChannel?.onMessage(noticeId => {
        const reminder = readReminder(noticeId);
        navigation.navigate('Tabs', reminder ? {screen: 'Visits', params: {view: 'plan'}} : {screen: 'Inbox'}, {
          pop: true,
        });
        if (reminder?.rvId) {
          navigation.navigate('RvDetail', {rvId: reminder.rvId});
        }
      }),
    [navigation],
  );

  useEffect(() => void notifyOf(items, phone, account), [items, phone, account]);
}
