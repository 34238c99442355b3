import {problemFrom, type ChangeResult, type Instant} from '@rvt/rules';
import type {Transaction} from '../database/transactions.ts';
import {readChange, type StampedChange} from './changes.ts';
import {readerOfSeen} from './seen.ts';
import {setsFor} from './sets.ts';

export interface Batch {
  sentAt: Instant;
  /** Checked one by one, so that a malformed change blocks no other. */
  changes: unknown[];
}

export async function push(
  asMember: Transaction,
  {sentAt, changes}: Batch,
  withRows: boolean,
): Promise<ChangeResult[]> {
  const now = Date.now();
  const arrival = {now, clockError: now - Date.parse(sentAt)};
  const seenBy = readerOfSeen();
  const read = changes.map(change => readChange(change, arrival, seenBy));

  // A change that appears twice in one batch is a resend like any other.
  const distinct = new Map<string, StampedChange>();
  for (const change of read) {
    if ('change_id' in change && !distinct.has(change.change_id)) {
      distinct.set(change.change_id, change);
    }
  }
  const batch = [...distinct.values()];
  const sets: StampedChange[][] = [];
  setsFor(batch).forEach((set, place) => (sets[set] ??= []).push(batch[place]!));
  const [reply] = await asMember(query =>
    query<{results: ChangeResult[] | null}>('SELECT app.push($1, $2, $3) AS results', [
      JSON.stringify(sets),
      [...distinct.keys()],
      withRows,
    ]),
  );
  const results =
    reply!.results ?? batch.map(({change_id, stamp}): ChangeResult => ({changeId: change_id, status: 200, stamp}));
  const verdicts = new Map(results.map(result => [result.changeId, result]));

  return read.map((change, place) => {
    const {changeId} = Object(changes[place]) as {changeId: string};
    if (!('change_id' in change)) {
      return {changeId, status: 400, error: change};
    }
    const {status, stamp, row, error} = verdicts.get(change.change_id)!;
    return {
      changeId,
      status,
      stamp: stamp ?? undefined,
      row: row ?? undefined,
      error: error ? problemFrom(error) : undefined,
    };
  });
}
