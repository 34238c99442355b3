import {useCallback} from 'react';
import {useDialogs} from '../context/DialogContext';
import {useSession} from '../context/SessionContext';
import type {Edit} from '../types';

/** Writes from outside a form, where a failure needs a dialog. Resolves to whether the edits were saved. */
export function useWrite(): (...edits: Edit[]) => Promise<boolean> {
  const {store} = useSession();
  const {showFailure} = useDialogs();
  return useCallback(
    async (...edits) => {
      try {
        await store.write(...edits);
        return true;
      } catch (error) {
        showFailure(error);
        return false;
      }
    },
    [store, showFailure],
  );
}
