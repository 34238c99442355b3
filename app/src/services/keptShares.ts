/**
 * A month's figures are reported, so they must outlast the RVs that they were counted from. The server keeps those
 * shares for every device. The phone works out its own too, for when it is offline or has no account.
 */
import {dropKept, keepShares, LIMITS, type KeptShares, type Uncounted} from '@rvt/rules';
import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import type {Preferences, Session} from '../types/services';
import type {Store} from './store/store';

export const KEPT_SHARES = 'keptShares';
/** What the server has yet to be told to stop counting. Unset until this phone has first asked it. */
const UNCOUNTED = 'uncounted';

const keptIn = (preferences: Preferences): KeptShares => (preferences.getState()[KEPT_SHARES] ?? {}) as KeptShares;
const untoldIn = (preferences: Preferences): Uncounted[] => (preferences.getState()[UNCOUNTED] ?? []) as Uncounted[];

export const hasSharesToSync = (preferences: Preferences): boolean => !isEqual(preferences.getState()[UNCOUNTED], []);

export async function stopCounting(preferences: Preferences, uncounted: Uncounted): Promise<void> {
  const parts = chunk(uncounted.keys, LIMITS.changesPerBatch).map(keys => ({...uncounted, keys}));
  await Promise.all([
    preferences.set(UNCOUNTED, [...untoldIn(preferences), ...parts]),
    preferences.set(KEPT_SHARES, dropKept(keptIn(preferences), uncounted)),
  ]);
}

/** Brings this phone and the server to the same shares. */
export async function syncShares({online, preferences}: Pick<Session, 'online' | 'preferences'>): Promise<void> {
  for (const told of untoldIn(preferences)) {
    await online.stopCounting(told);
    await preferences.set(
      UNCOUNTED,
      untoldIn(preferences).filter(other => other !== told),
    );
  }
  const theirs = await online.keptShares();
  const agreed = untoldIn(preferences).reduce(dropKept, {...keptIn(preferences), ...theirs});
  if (!isEqual(agreed, keptIn(preferences))) {
    await preferences.set(KEPT_SHARES, agreed);
  }
  if (hasSharesToSync(preferences)) {
    await preferences.set(UNCOUNTED, untoldIn(preferences));
  }
}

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
