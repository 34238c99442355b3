import {useQuery} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {useSession} from '../context/SessionContext';
import {hasSharesToSync, syncShares} from '../services/keptShares';

/** After each sync: while `shown`, and whenever there is something to tell or this phone has never asked. */
export function useShareSync(shown: boolean): void {
  const session = useSession();
  const {sync, preferences, alone} = session;
  const due = useSyncExternalStore(preferences.subscribe, () => shown || hasSharesToSync(preferences));
  const syncedAt = useSyncExternalStore(sync.subscribe, () => (due ? sync.getState().lastSyncedAt : null));
  useQuery({
    queryKey: ['shares', syncedAt],
    queryFn: () => syncShares(session).then(() => null),
    enabled: !alone && syncedAt !== null,
    gcTime: 0,
    notifyOnChangeProps: [],
  });
}
