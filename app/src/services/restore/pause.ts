import type {Account} from '../../types';
import type {Replica} from '../store/replica';
import type {Keepsake} from './keepsake';

export const isPaused = ({me, group}: Account): boolean => me.membership === 'active' && group?.paused === true;

/**
 * Whether a change must stay on the phone for now: what the server lost goes first, and a paused server would refuse
 * a change to another's RV. `isNew` says that the queue itself creates the RV.
 */
export const mustWait =
  (replica: Replica, keepsake: Keepsake) =>
  (rvId: string | null, isNew: () => boolean): boolean =>
    // What went to a database whose id the phone never learnt could not be missed after a restore.
    replica.progress.databaseId === null ||
    keepsake.state.account !== undefined ||
    (rvId !== null &&
      (keepsake.remnants.has(rvId) || (isPaused(replica.account) && !replica.records.has(rvId) && !isNew())));
