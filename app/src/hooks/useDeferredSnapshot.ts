import {useEffect, useState} from 'react';
import {useSession} from '../context/SessionContext';
import type {Snapshot} from '../types';
import {afterPaint} from './afterPaint';

/**
 * The store, a moment late, for whatever looks through every record: a tap is painted before that work begins.
 * `useDeferredValue` would still render the caller once within the tap's own frame.
 * An import's many writes are shown together, at its end.
 */
export function useDeferredSnapshot(): Snapshot {
  const {store, importLog} = useSession();
  const [snapshot, setSnapshot] = useState(store.getState);
  useEffect(() => {
    const catchUp = (): void => {
      if (!importLog.getState().progress) {
        afterPaint(() => setSnapshot(store.getState()));
      }
    };
    catchUp();
    const unsubscribes = [store, importLog].map(source => source.subscribe(catchUp));
    return () => unsubscribes.forEach(unsubscribe => unsubscribe());
  }, [store, importLog]);
  return snapshot;
}
