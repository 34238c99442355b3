import type {Platform} from '../../types/platform';
import type {Call} from '../http/call';
import type {Store} from '../store/store';
import {pull} from './pull';
import {push, refuse} from './push';

/** One round with the server: the queue goes up, then the news comes down. Rounds must not overlap. */
export async function exchange(store: Store, call: Call, platform: Pick<Platform, 'clock' | 'newId'>): Promise<void> {
  try {
    const notFound = await push(store, call, platform.clock);
    // Only the pull can say whether such a record is gone, and so dropped, or lost by a restore, and so kept.
    await pull(store, call, platform);
    const ready = new Set(store.outbox.queue().ready);
    const gone = notFound.filter(({entry}) => ready.has(entry));
    await refuse(gone, store);
  } finally {
    store.publish();
  }
}
