import type {Interest} from '@rvt/rules';
import {useCallback, useState} from 'react';
import {useSession} from '../context/SessionContext';
import {t} from '../i18n';
import {afterPaint} from './afterPaint';
import {useDeferredSnapshot} from './useDeferredSnapshot';
import {useWrite} from './useWrite';

export interface InterestChange {
  rvId: string;
  /** Where a run of quick taps on this card began. */
  from: Interest;
  to: Interest;
  /** It took back the change before it, and cannot itself be taken back. */
  isUndo: boolean;
  message: string;
  at: number;
}

interface InterestChanger {
  /** The last tap, for as long as its level stands: Undo must not overwrite a newer value from another phone. */
  change: InterestChange | null;
  /** What was last done, for a screen reader. */
  announcement: string;
  setInterest: (rvId: string, level: Interest) => void;
  undo: (change: InterestChange) => void;
  forget: () => void;
}

/** Taps on one card that come this close together are one change of mind. */
const QUICK_MS = 2_000;

/** Joins a tap to the one before it. A run that ends where it began has undone itself. */
function continuing(last: InterestChange | null, tap: InterestChange): InterestChange {
  const sameRun = last?.rvId === tap.rvId && last.to === tap.from && !last.isUndo && tap.at - last.at < QUICK_MS;
  return sameRun ? {...tap, from: last.from, isUndo: last.from === tap.to} : tap;
}

/** One tap is the whole action: it is saved at once, and can be taken back. */
export function useInterestChange(): InterestChanger {
  const {store} = useSession();
  const write = useWrite();
  const [last, setLast] = useState<InterestChange | null>(null);
  const {records} = useDeferredSnapshot();
  const stands = last !== null && records.get(last.rvId)?.rv.interest === last.to;

  const setInterest = useCallback(
    (rvId: string, to: Interest, isUndo = false) => {
      const rv = store.getState().records.get(rvId)?.rv;
      if (rv && rv.interest !== to) {
        void write({op: 'update', entity: 'returnVisit', id: rvId, fields: {interest: to}});
        const at = Date.now();
        // Shown together with the deferred records, and so never beside a place that is out of date.
        afterPaint(() => {
          const message = t(isUndo ? 'list.interest.changedBack' : 'list.interest.changed', {
            name: rv.alias,
            level: to,
          });
          setLast(before => continuing(before, {rvId, from: rv.interest, to, isUndo, message, at}));
        });
      }
    },
    [store, write],
  );
  const forget = useCallback(() => setLast(null), []);
  const undo = useCallback(({rvId, from}: InterestChange) => setInterest(rvId, from, true), [setInterest]);
  return {change: stands ? last : null, announcement: last?.message ?? '', setInterest, undo, forget};
}
