import pLimit from 'p-limit';
import type {Preferences} from '../../types/services';
import {reportError} from './crashReports';
import type {LocalPushChannel, Notice} from './pushTypes';

/** An item can leave the Inbox and come back, as when a refused change is undone, so past ones are remembered too. */
const PAST_REMEMBERED = 200;

/** Android reports "denied" before anyone has been asked, so only the app can tell that from a refusal. */
export const hasAsked = (phone: Preferences): boolean => phone.getState().notificationsAsked === true;

let asking: Promise<void> | undefined;

/** News and a reminder can both want the question at once, and share it. */
export const askToNotify = (channel: LocalPushChannel, phone: Preferences): Promise<void> =>
  (asking ??= channel
    .register()
    .then(() => phone.set('notificationsAsked', true))
    .finally(() => (asking = undefined)));

interface Audience {
  channel: LocalPushChannel;
  phone: Preferences;
  account: Preferences;
  category: string;
}

async function announceNow(unread: Notice[], {channel, phone, account, category}: Audience): Promise<void> {
  const ids = new Set(unread.map(({id}) => id));
  await channel.withdrawAllBut([...ids]);

  const announced = new Set(account.getState().announced as string[] | undefined);
  const fresh = unread.filter(({id}) => !announced.has(id));
  if (fresh.length === 0) {
    return;
  }
  const past = [...announced].filter(id => !ids.has(id)).slice(-PAST_REMEMBERED);
  await account.set('announced', [...past, ...ids]);

  // The first news is the moment when the question makes sense.
  if (!hasAsked(phone)) {
    await askToNotify(channel, phone);
  }
  if (await channel.isAllowed()) {
    for (const notice of fresh) {
      await channel.raise(notice, category);
    }
  }
}

const inTurn = pLimit(1);

/** Raises each notice once for an account, and takes back those that are no longer unread. */
export const announce = (unread: Notice[], audience: Audience): Promise<void> =>
  inTurn(announceNow, unread, audience).catch(reportError);
