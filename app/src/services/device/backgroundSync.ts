/** Syncs when the system wakes the app. The system decides whether and when. */
import {localDay} from '@rvt/rules';
import BackgroundFetch from 'react-native-background-fetch';
import type {Client} from '../../types/services';
import {inboxItems} from '../inbox/items';
import {notifyOf} from '../inbox/notify';
import {reportError} from './crashReports';
import {pushChannel} from './push';
import {clearReminders, refreshReminders} from './reminders';

/** The shortest that either system allows. */
const EVERY_MINUTES = 15;

async function syncAndNotify(client: Client): Promise<void> {
  await client.open();
  const opened = client.getState();
  if (opened.phase === 'signedIn') {
    await opened.session.sync.now();
  }
  // That sync may have ended the session. `open` waits its turn behind the sign-out.
  await client.open();
  await client.heedErasures();
  const auth = client.getState();
  if (auth.phase === 'signedOut') {
    await pushChannel?.withdrawAllBut([]);
    await clearReminders();
  } else if (auth.phase === 'signedIn' && (await pushChannel?.isAllowed())) {
    // Without permission the news waits, since the question needs a screen.
    const {store, preferences} = auth.session;
    const items = inboxItems(store.getState(), preferences.getState(), localDay(new Date()));
    await notifyOf(items, client.preferences, preferences);
    await refreshReminders(auth.session, client.preferences);
  }
}

/**
 * Both systems run this in the same JavaScript engine as the screens. Given the screens' own client, which opens its
 * store once, a wake-up and a start can overlap in either order.
 */
export function syncInBackground(client: Client): void {
  const finish = (taskId: string): void => BackgroundFetch.finish(taskId);
  async function run(taskId: string): Promise<void> {
    await syncAndNotify(client).catch(reportError);
    finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => (timeout ? finish(taskId) : run(taskId)));
  BackgroundFetch.configure(
    {
      minimumFetchInterval: EVERY_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    run,
    finish,
    // It rejects when the user has turned Background App Refresh off, which is no fault.
  ).catch(() => undefined);
}
