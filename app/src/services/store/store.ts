import type {User} from '@rvt/rules';
import type {Observable, RvRecord, Snapshot} from '../../types';
import {createCell} from '../observable';
import {Keepsake} from '../restore/keepsake';
import {mustWait} from '../restore/pause';
import type {Folder} from '../storage/folders';
import {Outbox} from './outbox';
import {Replica} from './replica';
import {withWhatWasSeen} from './seen';
import {snapshotOf} from './snapshot';

/** One account's data on the phone. `localActions.ts` and `sync/` change its two halves, then publish. */
export interface Store {
  replica: Replica;
  outbox: Outbox;
  keepsake: Keepsake;
  snapshot: Observable<Snapshot>;
  /** The records that last left the snapshot, as they stood. */
  leavers: Observable<RvRecord[]>;
  /** Naming the RVs that changed saves a look at all the others. */
  publish: (rvIds?: ReadonlySet<string | null>) => void;
}

export function openStore(folder: Folder, me: User): Store {
  const replica = new Replica(folder, me);
  const keepsake = new Keepsake(folder);
  const outbox = new Outbox(folder, mustWait(replica, keepsake));
  outbox.entries = withWhatWasSeen(outbox.entries, replica);
  const parts = {replica, outbox, keepsake};
  const snapshot = createCell(snapshotOf(parts));
  const leavers = createCell<RvRecord[]>([]);

  function publish(rvIds?: ReadonlySet<string | null>): void {
    const before = snapshot.getState();
    const after = snapshotOf(parts, before, rvIds);
    snapshot.set(after);
    const named = after.records === before.records ? [] : [...(rvIds ?? before.records.keys())];
    const gone = named.flatMap(id => (id !== null && !after.records.has(id) && before.records.get(id)) || []);
    if (gone.length > 0) {
      leavers.set(gone);
    }
  }
  return {...parts, snapshot, leavers, publish};
}
