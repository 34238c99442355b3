import type {User} from '@rvt/rules';
import type {Observable, Snapshot} from '../../types';
import {createCell} from '../observable';
import type {Folder} from '../storage/folders';
import {Outbox} from './outbox';
import {Replica} from './replica';
import {withWhatWasSeen} from './seen';
import {snapshotOf} from './snapshot';

/** One account's data on the phone. `localActions.ts` and `sync/` change its two halves, then publish. */
export interface Store {
  replica: Replica;
  outbox: Outbox;
  snapshot: Observable<Snapshot>;
  /** Naming the RVs that changed saves a look at all the others. */
  publish: (rvIds?: ReadonlySet<string | null>) => void;
}

export function openStore(folder: Folder, me: User): Store {
  const replica = new Replica(folder, me);
  const outbox = new Outbox(folder);
  outbox.entries = withWhatWasSeen(outbox.entries, replica);
  const snapshot = createCell(snapshotOf(replica, outbox));
  return {
    replica,
    outbox,
    snapshot,
    publish: rvIds => snapshot.set(snapshotOf(replica, outbox, snapshot.getState(), rvIds)),
  };
}
