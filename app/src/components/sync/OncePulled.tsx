import {useEffect, useState, type ReactElement} from 'react';
import {useSyncStatus} from '../../context/SessionContext';
import {afterPaint} from '../../hooks/afterPaint';
import {Spinner} from '../display/Spinner';

/** Holds back what would be untrue before the first pull, such as "nothing here". It lags as deferred records do. */
export function OncePulled({children}: {children: ReactElement}): ReactElement {
  const {hasPulled} = useSyncStatus();
  const [shown, setShown] = useState(hasPulled);
  useEffect(() => afterPaint(() => setShown(hasPulled)), [hasPulled]);
  return shown ? children : <Spinner />;
}
