import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {t} from '../i18n';
import {announce} from '../services/device/announce';
import {reportError, startCrashReports} from '../services/device/crashReports';
import {pushChannel} from '../services/device/push';
import {useClient, useObservable} from './ClientContext';
import {useSession} from './SessionContext';
import {useInboxItems} from './InboxContext';

/** For the app's root: crash reports follow the server's setting, and a sign-out clears the notifications. */
export function useDeviceServices(): void {
  const client = useClient();
  const dsn = useObservable(client.config)?.sentryDsn ?? null;
  const signedOut = useObservable(client).phase === 'signedOut';

  useEffect(() => startCrashReports(dsn), [dsn]);
  useEffect(() => {
    if (signedOut) {
      pushChannel?.withdrawAllBut([]).catch(reportError);
    }
  }, [signedOut]);
}

/** For the tabs: one notification for each unread Inbox item, and a tap on one opens the Inbox. */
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
