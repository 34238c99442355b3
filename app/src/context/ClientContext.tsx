import {createContext, useSyncExternalStore} from 'react';
import type {Observable} from '../types';
import type {Client} from '../types/services';
import {useProvided} from './useProvided';

export const ClientContext = createContext<Client | null>(null);

export const useClient = (): Client => useProvided(ClientContext);

export const useObservable = <State,>(source: Observable<State>): State =>
  useSyncExternalStore(source.subscribe, source.getState);

/** The server that this phone uses, or last used. */
export function useServerUrl(): string {
  const auth = useObservable(useClient());
  return 'serverUrl' in auth ? auth.serverUrl : '';
}
