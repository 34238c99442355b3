/** A month's figures are reported, so they must outlast the RVs that they were counted from. */
import {keepShares, keptKeyOf, type KeptShares} from '@rvt/rules';
import omit from 'lodash/omit';
import type {Preferences} from '../types/services';
import type {Store} from './store/store';

export const KEPT_SHARES = 'keptShares';

const keptIn = (preferences: Preferences): KeptShares => (preferences.getState()[KEPT_SHARES] ?? {}) as KeptShares;

/** For RVs that were taken back, and so should count nowhere. */
export const forgetShares = (preferences: Preferences, rvIds: readonly string[]): Promise<void> =>
  preferences.set(KEPT_SHARES, omit(keptIn(preferences), rvIds.map(keptKeyOf)));

/** Keeps what an RV added to the user's months whenever it leaves this phone. Returns the way to stop. */
export function keepSharesOfLeavers(
  {snapshot, leavers}: Store,
  preferences: Preferences,
  onFailure: (error: unknown) => void,
): () => void {
  return leavers.subscribe(() => {
    const {account, notSaved} = snapshot.getState();
    const gone = leavers.getState();
    // One that the server never accepted will be added again.
    const leaving = gone.filter(({rv}) => !notSaved.some(({change}) => change.op === 'create' && change.id === rv.id));
    const kept = keptIn(preferences);
    const more = keepShares(kept, leaving, account.me.id);
    if (more !== kept) {
      preferences.set(KEPT_SHARES, more).catch(onFailure);
    }
  });
}
