/** Sends the queue in batches, and acts on each change's verdict. */
import {LIMITS, type Change, type ChangeResult, type Instant, type Push} from '@rvt/rules';
import partition from 'lodash/partition';
import type {Clock} from '../../types/platform';
import {Failure} from '../failure';
import type {Call} from '../http/call';
import {noteDeletions} from '../restore/deletions';
import type {Entry} from '../store/outbox';
import type {Store} from '../store/store';
import type {Pace} from './pace';

/** Under 1 MB, which is where proxies commonly draw the line. */
const BYTES_PER_BATCH = 900_000;

export interface Verdict {
  entry: Entry;
  result: ChangeResult;
}

/** At most: no UTF-16 unit takes more than three bytes. */
function bytesIn({change}: Entry): number {
  const json = JSON.stringify(change);
  return json.length + 2 * json.replace(/[ -~]+/g, '').length;
}

function firstBatch(entries: Entry[], room: number): Entry[] {
  const most = entries.slice(0, LIMITS.changesPerBatch);
  let bytes = 0;
  const tooMany = most.findIndex((entry, index) => (bytes += bytesIn(entry)) > room && index > 0);
  return tooMany < 0 ? most : most.slice(0, tooMany);
}

/** Sets the two times from which the server stamps a change. */
function timed({change, resent, dated}: Entry, lastStamp: Instant | null): Change {
  if (resent) {
    // Its `notBefore` is its first stamp. That is on the server's clock already, and must not be corrected.
    return {...change, updatedAt: '1970-01-01T00:00:00.000Z'};
  }
  // A create has no earlier value to beat, and its stamp is the record's age.
  const keepsItsAge = dated || change.op === 'create';
  return !keepsItsAge && lastStamp && lastStamp > (change.notBefore ?? '') ? {...change, notBefore: lastStamp} : change;
}

/** Refusals that hold nothing of the user's, and that they could do nothing about. */
const isHousekeeping = ({entity, op, fields}: Change): boolean =>
  entity === 'alert' || (entity === 'availabilitySlot' && op === 'delete') || Object.keys(fields).join() === 'timeZone';

/** Deleting what is already gone has the result that the user wanted. */
const wasGone = ({entry, result}: Verdict): boolean => entry.change.op === 'delete' && result.status === 404;

async function send(batch: Entry[], {replica}: Store, call: Call, clock: Clock): Promise<Verdict[]> {
  const data: Push = {
    // Read at each attempt: after a slow token refresh, a stale time would make these changes seem later.
    get sentAt() {
      return clock.now().toISOString();
    },
    changes: batch.map(entry => timed(entry, replica.progress.lastStamp)),
  };
  const {results} = await call<{results: ChangeResult[]}>({
    method: 'POST',
    url: '/sync',
    params: {rows: 'none'},
    data,
    expect: 'results',
  });
  return batch.map((entry, index) => {
    const result = results[index];
    if (result?.changeId !== entry.change.changeId) {
      throw new Failure('unreachable');
    }
    return {entry, result};
  });
}

/** The replica is saved before the queue lets go, so a kill in between costs only a resend. */
async function accept(verdicts: Verdict[], {replica, outbox, keepsake}: Store): Promise<void> {
  for (const {entry, result} of verdicts) {
    replica.fold(entry.rvId, entry.change, result.stamp!);
  }
  await replica.save();
  const entries = verdicts.map(({entry}) => entry);
  await noteDeletions(entries, replica.progress.lastStamp!, keepsake);
  await outbox.remove(entries);
}

/** The rest of the notes may no longer be this user's to see. */
const typedOnly = ({change, addedNotes: notes}: Entry): Change =>
  notes === undefined ? change : ({...change, fields: {...change.fields, notes}} as Change);

export async function refuse(verdicts: Verdict[], {outbox}: Store): Promise<void> {
  const [dropped, kept] = partition(verdicts, verdict => isHousekeeping(verdict.entry.change) || wasGone(verdict));
  await outbox.replace(
    kept.map(({entry, result}) => ({...entry, change: typedOnly(entry), state: 'refused', problem: result.error})),
  );
  await outbox.remove(dropped.map(({entry}) => entry));
}

/** Returns the changes whose record the server did not find, which are still queued. */
export async function push(
  store: Store,
  call: Call,
  clock: Clock,
  pace: Pace,
  entries = store.outbox.queue().ready,
): Promise<Verdict[]> {
  const notFound: Verdict[] = [];
  let waiting = entries;
  while (waiting.length > 0) {
    const batch = firstBatch(waiting, Math.min(pace.room, BYTES_PER_BATCH));
    const full = batch.length < waiting.length;
    const verdicts = await pace.time(send(batch, store, call, clock), () => full);
    await accept(
      verdicts.filter(({result}) => result.status === 200),
      store,
    );
    await refuse(
      verdicts.filter(({result}) => result.status !== 200 && result.status !== 404),
      store,
    );
    notFound.push(...verdicts.filter(({result}) => result.status === 404));
    waiting = waiting.slice(batch.length);
    store.publish(new Set(batch.map(({rvId}) => rvId)));
  }
  return notFound;
}
