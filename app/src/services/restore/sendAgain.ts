/** After a pull, turns the remnants into changes. They go to the head of the queue, as they came before the rest. */
import {hasEnded, isRunningLoan, LIMITS, type Change} from '@rvt/rules';
import chunk from 'lodash/chunk';
import union from 'lodash/union';
import type {Platform} from '../../types/platform';
import {isRefusal, type Call} from '../http/call';
import type {Draft, Entry} from '../store/outbox';
import type {Store} from '../store/store';
import {isPaused} from './pause';
import {accountRepairsOf, repairsOf, type Repair} from './repairs';

type NewId = Platform['newId'];

const aimOf = ({change: {op, id, fields, notBefore}}: Draft): string => JSON.stringify([op, id, fields, notBefore]);

/** The server remembers its verdict on the old id. */
export const queuedAnew = (entry: Entry, newId: NewId): Entry => ({
  ...entry,
  state: 'queued',
  problem: undefined,
  change: {...entry.change, changeId: newId()},
});

/** Remnants of other people's RVs wait out a pause, since the server shows nothing to compare them with. */
async function release({replica, outbox, keepsake}: Store, newId: NewId): Promise<void> {
  const {account, records} = replica;
  const paused = isPaused(account);
  const due = [...keepsake.remnants.values()].filter(({gap, owned}) => !gap || owned || !paused);
  const {account: former} = keepsake.state;
  if (due.length === 0 && !former) {
    return;
  }
  const draftsOf = (repairs: Repair[], rvId: string | null, about?: Draft['about']): Draft[] =>
    repairs.map(repair => ({
      rvId,
      about,
      state: 'queued',
      resent: rvId === null || records.has(rvId) ? 'seen' : 'unseen',
      change: {...repair, changeId: newId()} as Change,
    }));
  const drafts = [
    ...(former?.gap?.ahead ? draftsOf(accountRepairsOf(former, account), null) : []),
    ...due.flatMap(kept =>
      kept.gap ? draftsOf(repairsOf(kept, records.get(kept.rv.id), account), kept.rv.id, kept.about) : [],
    ),
  ];

  // A kill can make this run twice.
  const aims = new Set(drafts.map(aimOf));
  await outbox.remove(outbox.entries.filter(entry => entry.resent && aims.has(aimOf(entry))));
  await outbox.prepend(drafts);
  const {news} = keepsake.state;
  const rvIds = drafts.flatMap(({rvId}) => rvId ?? []);
  await keepsake.update({
    account: undefined,
    news: news && rvIds.length > 0 ? {...news, sentAgain: union(news.sentAgain, rvIds), unread: true} : news,
  });
  await keepsake.drop(due);
}

const refusedRepairs = ({outbox}: Store): Entry[] => outbox.lineup.refused.filter(({resent}) => resent);

/** The RV's owner may have put it back since, or lent it again. Each change gets that one more try. */
async function retryInSight(store: Store, newId: NewId): Promise<void> {
  const {replica, outbox} = store;
  const isNeedless = ({rvId, change: {op, id}}: Entry): boolean => {
    const record = replica.records.get(rvId ?? '');
    const visit = record?.visits.find(row => row.id === id);
    // A visit of this user's that is credited to nobody has yet to be claimed.
    const isCredited = visit && (visit.publisherId !== null || record!.rv.ownerId === replica.account.me.id);
    return op === 'create' && (record?.rv.id === id || !!isCredited);
  };
  const needless = refusedRepairs(store).filter(isNeedless);
  if (needless.length > 0) {
    await outbox.remove(needless);
  }
  const found = refusedRepairs(store).filter(({resent, rvId}) => resent === 'unseen' && replica.records.has(rvId!));
  if (found.length > 0) {
    await outbox.replace(found.map(entry => ({...queuedAnew(entry, newId), resent: 'seen'})));
  }
}

/** A loan that ended after the backup would give its holder sight again. Returns whether there were any to end. */
export async function endTransfersAgain({replica, keepsake}: Store, call: Call): Promise<boolean> {
  const revived = [...keepsake.remnants.values()].flatMap(({rv, ended, gap}) =>
    (replica.records.get(rv.id)?.transfers ?? []).filter(one => gap && ended.includes(one.id) && !hasEnded(one)),
  );
  for (const transfer of revived) {
    const url = `/transfers/${transfer.id}/${isRunningLoan(transfer) ? 'return' : 'cancel'}`;
    await call({method: 'POST', url, data: {}, expect: 'id'}).catch(
      (error: unknown) => isRefusal(error, 403, 404, 409) || Promise.reject(error),
    );
  }
  return revived.length > 0;
}

export async function sendAgain(store: Store, newId: NewId): Promise<void> {
  await release(store, newId);
  await retryInSight(store, newId);
  const {knew, news} = store.keepsake.state;
  if ((knew !== undefined || news) && !news?.unread && !isPaused(store.replica.account)) {
    await store.keepsake.update({knew: undefined, news: undefined});
  }
}

/** A visit that the server would not take from its author may have come back from the owner's phone, uncredited. */
export async function claimVisits(store: Store, call: Call, newId: NewId): Promise<boolean> {
  const refused = refusedRepairs(store).filter(({change}) => change.entity === 'visit');
  const own = refused.filter(({change}) => change.op === 'create' && !Object(change.fields).claimantId);
  const claimed = new Set<string>();
  for (const some of chunk(own, LIMITS.changesPerBatch)) {
    const data = {ids: some.map(({change}) => change.id)};
    const reply = await call<{claimed: string[]}>({method: 'POST', url: '/visits/claim', data, expect: 'claimed'});
    reply.claimed.forEach(id => claimed.add(id));
  }
  if (claimed.size > 0) {
    const settled = refused.filter(({change}) => claimed.has(change.id));
    await store.outbox.replace(settled.filter(({change}) => change.op === 'update').map(one => queuedAnew(one, newId)));
    await store.outbox.remove(settled.filter(({change}) => change.op === 'create'));
  }
  return claimed.size > 0;
}
