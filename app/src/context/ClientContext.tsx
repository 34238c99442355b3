import {createContext, useContext, useSyncExternalStore} from 'react';
import type {Observable} from '../types';
import type {Client} from '../types/services';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) {
    throw new Error('useClient needs a ClientContext');
  }
  return client;
}

export const useObservable = <State,>(source: Observable<State>): State =>
  useSyncExternalStore(source.subscribe, source.getState);

/** The server that this phone uses, or last used. */
export function useServerUrl(): string {
  const auth = useObservable(useClient());
  return 'serverUrl' in auth ? auth.serverUrl : '';
}
