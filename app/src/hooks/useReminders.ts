import debounce from 'lodash/debounce';
import {useEffect} from 'react';
import {useClient} from '../context/ClientContext';
import {useSession} from '../context/SessionContext';
import {askToNotify, hasAsked} from '../services/device/announce';
import {pushChannel} from '../services/device/push';
import {refreshReminders} from '../services/device/reminders';
import {foreground} from '../services/platform/foreground';

/** Looking through every record must not share a frame with a tap. */
const AFTER_CHANGE_MS = 500;

/** Reminders follow the records and the settings. Each sync and each return to the app also catch a new zone. */
export function useReminders(): void {
  const session = useSession();
  const phone = useClient().preferences;
  useEffect(() => {
    const channel = pushChannel;
    if (!channel) {
      return;
    }
    const ask = async (): Promise<void> => (hasAsked(phone) ? undefined : askToNotify(channel, phone));
    const refresh = debounce(() => void refreshReminders(session, phone, ask), AFTER_CHANGE_MS);
    const unsubscribes = [
      ...[session.store, session.sync, phone].map(source => source.subscribe(refresh)),
      // Timers stop with the app in the background.
      foreground.subscribe(() => {
        refresh();
        refresh.flush();
      }),
    ];
    refresh();
    return () => {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      refresh.cancel();
    };
  }, [session, phone]);
}
