import {useEffect} from 'react';

let postponements = 0;

export const isUpdatePostponed = (): boolean => postponements > 0;

/** A browser takes a new version by reloading, which must wait while the user is in the middle of something. */
export function usePostponeUpdate(busy = true): void {
  useEffect(() => {
    postponements += Number(busy);
    return () => void (postponements -= Number(busy));
  }, [busy]);
}
