import {createContext, useContext, useSyncExternalStore, type ReactElement, type ReactNode} from 'react';
import {useClient, useObservable} from './ClientContext';

export const CoveredContext = createContext(false);

const noLock = (): (() => void) => () => undefined;

/** Above the dialogs, which stand outside the session's screens and in front of everything. */
export function CoveredProvider({children}: {children: ReactNode}): ReactElement {
  const auth = useObservable(useClient());
  const lock = auth.phase === 'signedIn' ? auth.session.lock : undefined;
  const phase = useSyncExternalStore(lock?.subscribe ?? noLock, () => lock?.getState().phase);
  return <CoveredContext value={phase === 'away' || phase === 'locked'}>{children}</CoveredContext>;
}

/** Whether the lock hides the app just now. */
export const useCovered = (): boolean => useContext(CoveredContext);
