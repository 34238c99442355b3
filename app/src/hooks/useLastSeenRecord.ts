import {useState} from 'react';
import {useRecord} from '../context/SessionContext';
import type {RvRecord} from '../types';

/** An RV as it was last seen, so that a screen can outlive it: an open form keeps its text when the RV goes. */
export function useLastSeenRecord(rvId: string | undefined): {record: RvRecord | undefined; gone: boolean} {
  const live = useRecord(rvId);
  const [lastSeen, setLastSeen] = useState(live);
  if (live && live !== lastSeen) {
    setLastSeen(live);
  }
  return {record: live ?? lastSeen, gone: rvId !== undefined && !live};
}
