import {useEffect} from 'react';
import {useClient, useObservable} from '../context/ClientContext';
import {reportError, startCrashReports} from '../services/device/crashReports';
import {pushChannel} from '../services/device/push';
import {clearReminders} from '../services/device/reminders';
import {removeSharedFiles} from '../services/files/shareFile';
import {useWayIn} from './wayIn';

/** For the app's root: crash reports follow the server's setting, and a sign-out leaves nothing of the user's. */
export function useDeviceServices(): void {
  const client = useClient();
  const dsn = useObservable(client.config)?.sentryDsn ?? null;
  const signedOut = useObservable(client).phase === 'signedOut';

  useWayIn();
  useEffect(() => startCrashReports(dsn), [dsn]);
  useEffect(() => void removeSharedFiles(), [signedOut]);
  useEffect(() => {
    if (signedOut) {
      pushChannel?.withdrawAllBut([]).catch(reportError);
      void clearReminders();
    }
  }, [signedOut]);
}
