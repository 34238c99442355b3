import uniqBy from 'lodash/uniqBy';
import {t} from '../../i18n';
import type {Preferences} from '../../types/services';
import {announce} from '../device/announce';
import {pushChannel} from '../device/push';
import type {InboxItem} from './item';
import {noticeIdOf} from './items';

/** One notification for each unread item, whether the screens or a background sync came upon it. */
export async function notifyOf(items: readonly InboxItem[], phone: Preferences, account: Preferences): Promise<void> {
  if (pushChannel) {
    const notices = items
      .filter(item => item.unread)
      .map(item => ({
        id: noticeIdOf(item, account.getState()),
        title: t(`device.notifications.about.${item.kind}`),
        body: t('device.notifications.open'),
      }));
    await announce(uniqBy(notices, 'id'), {channel: pushChannel, phone, account, category: t('common.tab.inbox')});
  }
}
