import type {Platform} from '../../types/platform';
import type {Call} from '../http/call';
import {claimVisits, endTransfersAgain, queuedAnew, sendAgain} from '../restore/sendAgain';
import type {Store} from '../store/store';
import {deletionsThatMayOvertake, whatIsFull} from './noRoom';
import type {Pace} from './pace';
import {pull} from './pull';
import {push, refuse, type Verdict} from './push';

type Tools = Pick<Platform, 'clock' | 'newId'>;

/** Returns whether it has freed more to be sent at once, as after a sign-in or a restore. */
async function upAndDown(store: Store, call: Call, {clock, newId}: Tools, pace: Pace): Promise<boolean> {
  const {outbox} = store;
  const waited = new Set(outbox.queue().waiting);
  let notFound: Verdict[] = [];
  // What the user writes during a long pull goes up between its pages.
  const mustGiveWay = (): boolean => outbox.queue().ready.length > notFound.length;
  for (let complete = false; !complete;) {
    notFound = await push(store, call, clock, pace);
    complete = await pull(store, call, {clock, pace, mustGiveWay});
    // Only the pull can say whether such a record is gone, or was lost or withheld by a restore.
    const waiting = new Set(outbox.queue().waiting);
    await outbox.replace(notFound.filter(({entry}) => waiting.has(entry)).map(({entry}) => queuedAnew(entry, newId)));
  }
  const ready = new Set(outbox.queue().ready);
  const gone = notFound.filter(({entry}) => ready.has(entry));
  await refuse(gone, store);
  const ended = await endTransfersAgain(store, call);
  await sendAgain(store, newId);
  const claimed = await claimVisits(store, call, newId);
  return ended || claimed || outbox.queue().ready.some(entry => entry.resent || waited.has(entry));
}

/** One round with the server: the queue goes up, then the news comes down. Rounds must not overlap. */
export async function exchange(store: Store, call: Call, tools: Tools, pace: Pace): Promise<void> {
  try {
    while (await upAndDown(store, call, tools, pace)) {
      store.publish();
    }
  } catch (error) {
    if (whatIsFull(error)) {
      const {clock} = tools;
      const deletions = deletionsThatMayOvertake(store.outbox.queue().ready);
      await push(store, call, clock, pace, deletions).catch(refusal => whatIsFull(refusal) ?? Promise.reject(refusal));
      await pull(store, call, {clock, pace, mustGiveWay: () => false});
    }
    throw error;
  } finally {
    store.publish();
  }
}
