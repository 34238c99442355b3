import {viewersOf, type ReturnVisit, type Standing} from '@rvt/rules';
import {useAccount} from '../context/SessionContext';
import {useToday} from '../context/TodayContext';

export function useViewers(rv: ReturnVisit | undefined): ReturnType<typeof viewersOf> {
  const {members} = useAccount();
  // A loan ends at midnight, so a new day is the moment to look again.
  useToday();
  return rv ? viewersOf(rv, members, new Date().toISOString()) : [];
}

/** Undefined once the RV is out of sight, as when a loan ends on a phone that is offline. */
export function useStanding(rv: ReturnVisit | undefined): Standing | undefined {
  const {me} = useAccount();
  return useViewers(rv).find(viewer => viewer.userId === me.id)?.standing;
}
