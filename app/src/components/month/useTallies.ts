import {talliesOf, type KeptShares, type Month, type MonthTallies} from '@rvt/rules';
import {useMemo} from 'react';
import {useSession} from '../../context/SessionContext';
import {useDeferredSnapshot} from '../../hooks/useDeferredSnapshot';
import {usePreference} from '../../hooks/usePreference';
import {KEPT_SHARES} from '../../services/keptShares';
import type {RvRecord} from '../../types';

const NONE: KeptShares = {};

/** The user's figures for each month. `months` must keep its identity between renders. */
export function useTallies(months: readonly Month[]): MonthTallies<RvRecord>[] {
  const {userId, preferences} = useSession();
  const {records} = useDeferredSnapshot();
  const [kept] = usePreference(preferences, KEPT_SHARES, NONE);
  return useMemo(() => talliesOf(records.values(), kept, userId, months), [records, kept, userId, months]);
}
