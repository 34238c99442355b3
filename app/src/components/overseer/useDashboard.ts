import {dashboardOf, nameOrderIn, type Dashboard, type Moment} from '@rvt/rules';
import {useMemo} from 'react';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import type {Snapshot} from '../../types';

export function useDashboard({account, records}: Pick<Snapshot, 'account' | 'records'>): Dashboard & {moment: Moment} {
  const today = useToday();
  const {spoken} = useLanguage();
  return useMemo(() => {
    const moment = {today, now: new Date().toISOString()};
    return {
      moment,
      ...dashboardOf([...records.values()], account.group?.areas ?? [], account.members, moment, nameOrderIn(spoken)),
    };
  }, [records, account, today, spoken]);
}
