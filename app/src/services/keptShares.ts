/** A month's figures are reported, so they must outlast the RVs that they were counted from. */
import {keepShares, keptKeyOf, type KeptShares} from '@rvt/rules';
import omit from 'lodash/omit';
import type {Observable, Snapshot} from '../types';
import type {Preferences} from '../types/services';

export const KEPT_SHARES = 'keptShares';

const keptIn = (preferences: Preferences): KeptShares => (preferences.getState()[KEPT_SHARES] ?? {}) as KeptShares;

/** For RVs that were taken back, and so should count nowhere. */
export const forgetShares = (preferences: Preferences, rvIds: readonly string[]): Promise<void> =>
  preferences.set(KEPT_SHARES, omit(keptIn(preferences), rvIds.map(keptKeyOf)));

/** Keeps what an RV added to the user's months whenever it leaves this phone. Returns the way to stop. */
export function keepSharesOfLeavers(
  store: Observable<Snapshot>,
  preferences: Preferences,
  onFailure: (error: unknown) => void,
): () => void {
  let before = store.getState().records;
  return store.subscribe(() => {
    const {records, account, notSaved} = store.getState();
    const gone = records === before ? [] : [...before.values()].filter(({rv}) => !records.has(rv.id));
    // One that the server never accepted will be added again.
    const leaving = gone.filter(({rv}) => !notSaved.some(({change}) => change.op === 'create' && change.id === rv.id));
    before = records;
    const kept = keptIn(preferences);
    const more = keepShares(kept, leaving, account.me.id);
    if (more !== kept) {
      preferences.set(KEPT_SHARES, more).catch(onFailure);
    }
  });
}
