import {useEffect, useState} from 'react';
import {useSession} from '../context/SessionContext';
import type {Snapshot} from '../types';
import {afterPaint} from './afterPaint';

/**
 * The store, a moment late, for whatever looks through every record: a tap is painted before that work begins.
 * `useDeferredValue` would still render the caller once within the tap's own frame.
 */
export function useDeferredSnapshot(): Snapshot {
  const {store} = useSession();
  const [snapshot, setSnapshot] = useState(store.getState);
  useEffect(() => {
    const catchUp = (): void => afterPaint(() => setSnapshot(store.getState()));
    catchUp();
    return store.subscribe(catchUp);
  }, [store]);
  return snapshot;
}
