import {useEffect, useState, type ReactElement} from 'react';
import {afterPaint} from '../context/afterPaint';
import {useSyncStatus} from '../context/SessionContext';
import {Spinner} from './Spinner';

/** Holds back what would be untrue before the first pull, such as "nothing here". It lags as deferred records do. */
export function OncePulled({children}: {children: ReactElement}): ReactElement {
  const {hasPulled} = useSyncStatus();
  const [shown, setShown] = useState(hasPulled);
  useEffect(() => afterPaint(() => setShown(hasPulled)), [hasPulled]);
  return shown ? children : <Spinner />;
}
