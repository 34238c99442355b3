import {useDeferredValue, type ReactElement} from 'react';
import {useSyncStatus} from '../context/SessionContext';
import {Spinner} from './Spinner';

/** Holds back what would be untrue before the first pull, such as "nothing here". It lags as deferred records do. */
export function OncePulled({children}: {children: ReactElement}): ReactElement {
  return useDeferredValue(useSyncStatus().hasPulled) ? children : <Spinner />;
}
