import {t} from '../../i18n';
import type {Preferences} from '../../types/services';
import {announce} from '../device/announce';
import {pushChannel} from '../device/push';
import type {InboxItem} from './items';

/** One notification for each unread item, whether the screens or a background sync came upon it. */
export async function notifyOf(items: readonly InboxItem[], phone: Preferences, account: Preferences): Promise<void> {
  if (pushChannel) {
    const notices = items
      .filter(item => item.unread)
      .map(({key, kind}) => ({
        id: key,
        title: t(`device.notifications.about.${kind}`),
        body: t('device.notifications.open'),
      }));
    await announce(notices, {channel: pushChannel, phone, account, category: t('common.tab.inbox')});
  }
}
