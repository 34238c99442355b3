import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createContext, useState, useSyncExternalStore, type ReactElement, type ReactNode} from 'react';
import type {Account, RvRecord, Snapshot, SyncStatus} from '../types';
import type {Session} from '../types/services';
import {useObservable} from './ClientContext';
import {useProvided} from './useProvided';

const SessionContext = createContext<Session | null>(null);

/** Connectivity is a hint, so a call is tried at once and fails fast rather than waiting. */
const failFast = {networkMode: 'always', retry: false} as const;

/** The query cache lives and dies with this provider, so no account reads another's answers. */
export function SessionProvider({session, children}: {session: Session; children: ReactNode}): ReactElement {
  const [queries] = useState(() => new QueryClient({defaultOptions: {queries: failFast, mutations: failFast}}));
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export const useSession = (): Session => useProvided(SessionContext);

/** Renders again only when the selected part changes, so `select` must return a stored part or a primitive. */
export function useSnapshot<Part>(select: (snapshot: Snapshot) => Part): Part {
  const {store} = useSession();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

export const useAccount = (): Account => useSnapshot(snapshot => snapshot.account);

/** Undefined once the RV is deleted or out of sight, which can happen while a screen shows it. */
export const useRecord = (rvId: string | undefined): RvRecord | undefined =>
  useSnapshot(snapshot => (rvId === undefined ? undefined : snapshot.records.get(rvId)));

export const useSyncStatus = (): SyncStatus => useObservable(useSession().sync);
