import {NO_FILTER, sortRecords, type Filter, type Sort} from '@rvt/rules';
import {useMemo} from 'react';
import {useLanguage} from '../context/LanguageContext';
import {useSession} from '../context/SessionContext';
import {useToday} from '../context/TodayContext';
import type {RvRecord} from '../types';
import {isMine} from '../utils/people';
import {useDeferredSnapshot} from './useDeferredSnapshot';
import {usePreference} from './usePreference';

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
  const {spoken} = useLanguage();
  return useMemo(() => {
    const mine = [...records.values()].filter(({rv}) => isMine(rv, userId));
    return sortRecords(mine, sort, today, spoken);
  }, [records, userId, sort, today, spoken]);
}
