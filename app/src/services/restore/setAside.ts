/** Takes the remnants of the phone's copy, before a sign-out or another database replaces it. */
import type {Instant, Restore} from '@rvt/rules';
import type {RvRecord} from '../../types';
import type {Call} from '../http/call';
import type {Store} from '../store/store';
import type {RestoreState} from './keepsake';
import {accountRemnantOf, knownGroupOf, remnantOf, type Gap, type Remnant} from './remnants';

/** A pull that began just before the backup may have seen a write that the backup did not. */
const OVERLAP_MS = 1000;

/** One that already waits for a restored server is worth more than that server's own copy. */
const remnantsOf = (records: RvRecord[], {replica, keepsake}: Store): Remnant[] =>
  records.flatMap(record => (keepsake.remnants.get(record.rv.id)?.gap ? [] : (remnantOf(record, replica) ?? [])));

/** The members of a paused group are the backup's word, and do not replace what the phone knew. */
function accountAsKnown({replica, keepsake: {state}}: Store): RestoreState {
  const knew = replica.account.group?.paused ? state.knew : knownGroupOf(replica);
  return state.account ? state : {account: accountRemnantOf(replica), knew};
}

export async function setAsideForSignOut(leaving: RvRecord[], store: Store): Promise<void> {
  if (store.replica.progress.databaseId !== null) {
    await store.keepsake.keep(remnantsOf(leaving, store));
    await store.keepsake.update(accountAsKnown(store));
  }
}

const since = (restores: Restore[], pulledAt: Instant | null): Restore[] =>
  restores.filter(({restoredAt}) => restoredAt > (pulledAt ?? ''));

function gapFor(restores: Restore[], pulledAt: Instant | null): Gap {
  const [first] = since(restores, pulledAt);
  return {
    backupAt: (first ?? restores.at(-1))?.takenAt ?? null,
    ahead: !first || !pulledAt || Date.parse(pulledAt) > Date.parse(first.takenAt) - OVERLAP_MS,
  };
}

/** For a pull that names another database, before any of it is taken in. A kill can make it run twice. */
export async function setAsideForRestore(databaseId: string, store: Store, call: Call): Promise<void> {
  const {replica, keepsake} = store;
  if (keepsake.state.databaseId === databaseId) {
    return;
  }
  const {restores} = await call<{restores: Restore[]}>({method: 'GET', url: '/restores', expect: 'restores'});
  const placed = <Kept extends Pick<Remnant, 'pulledAt' | 'gap'>>(kept: Kept): Kept => ({
    ...kept,
    gap: kept.gap ?? gapFor(restores, kept.pulledAt),
  });
  const remnants = [...keepsake.remnants.values(), ...remnantsOf([...replica.records.values()], store)].map(placed);
  await keepsake.keep(remnants.filter(({gap, written}) => gap!.ahead || written));

  const {account, knew} = accountAsKnown(store);
  const pulledAt = replica.progress.pulledAt ?? null;
  const missed = since(restores, pulledAt);
  const isMove = missed.length > 0 && missed.every(({moved}) => moved);
  const news = {backupAt: gapFor(restores, pulledAt).backupAt, sentAgain: [], unread: true};
  await keepsake.update({databaseId, account: placed(account!), knew, news: isMove ? keepsake.state.news : news});
}
