import {lastVisitOn, type Day} from '@rvt/rules';
import {useSnapshot} from '../context/SessionContext';

/** Whether that day's last visit found nobody home. Every Not home button then shows a tick. */
export const useKnocked = (rvId: string, day: Day): boolean =>
  useSnapshot(({records}) => lastVisitOn(records.get(rvId)?.visits ?? [], day)?.outcome === 'not_home');
