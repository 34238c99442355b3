import {holderAt, NO_FILTER, sortRecords, type Filter, type ReturnVisit, type Sort} from '@rvt/rules';
import {useMemo} from 'react';
import type {RvRecord} from '../types';
import {useSession} from './SessionContext';
import {useToday} from './TodayContext';
import {useDeferredSnapshot} from './useDeferredSnapshot';
import {usePreference} from './usePreference';

/** An overseer's phone also holds the group's RVs, which are not theirs to visit. */
export const isMine = (rv: ReturnVisit, userId: string): boolean =>
  rv.ownerId === userId || (rv.holderId === userId && holderAt(rv, new Date().toISOString()) === userId);

export const useListSort = (): [Sort, (sort: Sort) => void] =>
  usePreference<Sort>(useSession().preferences, 'listSort', 'priority');

export const useListFilter = (): [Filter, (filter: Filter) => void] =>
  usePreference(useSession().preferences, 'listFilter', NO_FILTER);

/** The RVs that the user owns or holds, archived ones too, in their chosen order. */
export function useMyList(): RvRecord[] {
  const {userId} = useSession();
  const {records} = useDeferredSnapshot();
  const [sort] = useListSort();
  const today = useToday();
  return useMemo(() => {
    const mine = [...records.values()].filter(({rv}) => isMine(rv, userId));
    return sortRecords(mine, sort, today);
  }, [records, userId, sort, today]);
}
