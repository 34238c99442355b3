/** What the screens read: the replica with the waiting changes laid over it. */
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import type {Account, RvRecord, Snapshot} from '../../types';
import {newsOf} from '../restore/news';
import {applyToAccount} from './applyChange';
import type {Lineup} from './lineup';
import {overlaid} from './overlay';
import type {Replica} from './replica';
import type {Store} from './store';

const keep = <Value>(before: Value | undefined, after: Value): Value =>
  isEqual(before, after) ? (before as Value) : after;

const unlessSame = <Parts extends object>(before: Parts | undefined, after: Parts): Parts =>
  before && (Object.keys(after) as (keyof Parts)[]).every(part => before[part] === after[part]) ? before : after;

function overlayAccount(stored: Account, {under}: Lineup, before?: Account): Account {
  const account = (under.get(null) ?? []).reduce((last, {change}) => applyToAccount(last, change), stored);
  return unlessSame(before, mapValues(account, (part, name) => keep(before?.[name as keyof Account], part)) as Account);
}

function overlayRecords(
  replica: Replica,
  {under}: Lineup,
  before: Snapshot['records'],
  only?: ReadonlySet<string | null>,
): Snapshot['records'] {
  const {me} = replica.account;
  let records: Map<string, RvRecord> | undefined;
  for (const id of only ?? new Set([...before.keys(), ...replica.records.keys(), ...under.keys()])) {
    if (id === null) {
      continue;
    }
    const stored = replica.records.get(id);
    const waiting = under.get(id);
    const record = waiting ? overlaid({stored, waiting, me}, before.get(id)) : stored;
    if (record !== before.get(id)) {
      records ??= new Map(before);
      if (record) {
        records.set(id, record);
      } else {
        records.delete(id);
      }
    }
  }
  return records ?? before;
}

/** Whatever is unchanged since `before` keeps its identity. `only` names the RVs that can have changed. */
export function snapshotOf(
  {replica, outbox, keepsake}: Pick<Store, 'replica' | 'outbox' | 'keepsake'>,
  before?: Snapshot,
  only?: ReadonlySet<string | null>,
): Snapshot {
  const {lineup} = outbox;
  const notSaved = lineup.refused.flatMap(({change, problem, rvId, about}) =>
    problem ? [{change, problem, rvId, about}] : [],
  );
  const records = overlayRecords(replica, lineup, before?.records ?? new Map(), only);
  // An edit changes the news of a restore only by deleting what came back.
  const isSameNews = before && only && before.restore.back.length === 0;
  return unlessSame(before, {
    account: overlayAccount(replica.account, lineup, before?.account),
    records,
    queue: keep(before?.queue, lineup.changes),
    notSaved: keep(before?.notSaved, notSaved),
    restore: isSameNews ? before.restore : keep(before?.restore, newsOf(keepsake, records, replica.account.me.id)),
  });
}
