import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useClient} from '../context/ClientContext';
import {useInboxItems} from '../context/InboxContext';
import {useSession} from '../context/SessionContext';
import {t} from '../i18n';
import {announce} from '../services/device/announce';
import {pushChannel} from '../services/device/push';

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

  useEffect(() => {
    if (pushChannel) {
      const notices = items
        .filter(item => item.unread)
        .map(({key, kind}) => ({
          id: key,
          title: t(`device.notifications.about.${kind}`),
          body: t('device.notifications.open'),
        }));
      announce(notices, {channel: pushChannel, phone, account, category: t('common.tab.inbox')});
    }
  }, [items, phone, account]);
}
