import type {Platform} from '../../types/platform';
import type {Call} from '../http/call';
import type {Store} from '../store/store';
import {deletionsThatMayOvertake, whatIsFull} from './noRoom';
import type {Pace} from './pace';
import {pull} from './pull';
import {push, refuse, type Verdict} from './push';

/** One round with the server: the queue goes up, then the news comes down. Rounds must not overlap. */
export async function exchange(
  store: Store,
  call: Call,
  {clock, newId}: Pick<Platform, 'clock' | 'newId'>,
  pace: Pace,
): Promise<void> {
  try {
    let notFound: Verdict[] = [];
    // What the user writes during a long pull goes up between its pages.
    const mustGiveWay = (): boolean => store.outbox.queue().ready.length > notFound.length;
    do {
      notFound = await push(store, call, clock, pace);
    } while (!(await pull(store, call, {clock, newId, pace, mustGiveWay})));
    // Only the pull can say whether such a record is gone, and so dropped, or lost by a restore, and so kept.
    const ready = new Set(store.outbox.queue().ready);
    const gone = notFound.filter(({entry}) => ready.has(entry));
    await refuse(gone, store);
  } catch (error) {
    if (whatIsFull(error)) {
      const deletions = deletionsThatMayOvertake(store.outbox.queue().ready);
      await push(store, call, clock, pace, deletions).catch(refusal => whatIsFull(refusal) ?? Promise.reject(refusal));
      await pull(store, call, {clock, newId, pace, mustGiveWay: () => false});
    }
    throw error;
  } finally {
    store.publish();
  }
}
