/** Joins the records of a phone with no account to the account that has signed in. */
import type {Change, FirstPage, SignIn} from '@rvt/rules';
import type {Platform} from '../../types/platform';
import type {Joining} from '../../types/services';
import type {Call} from '../http/call';
import {KEPT_SHARES} from '../keptShares';
import type {Folder} from '../storage/folders';
import {isImportKey} from '../storage/importLog';
import {PREFERENCES_KEY} from '../storage/preferences';
import type {Draft} from '../store/outbox';
import type {Store} from '../store/store';
import {retell} from './retell';

type Opened = {folder: Folder; store: Store};

/** Who would see the records. The least room brings the members and next to nothing else. */
export async function whoWouldSee(call: Call, {user}: SignIn): Promise<Joining> {
  const {me, members} = await call<FirstPage>({method: 'GET', url: '/sync', params: {room: 1}, expect: 'databaseId'});
  const overseers = members.filter(
    ({id, role, membership}) => id !== me.id && role === 'overseer' && membership === 'active',
  );
  return {email: user.email, pending: me.membership === 'pending', overseers: overseers.map(one => one.displayName)};
}

export function takeBackCopies(alone: Opened, {store: {outbox}}: Opened): Promise<void> {
  const {records} = alone.store.snapshot.getState();
  return outbox.remove(outbox.entries.filter(({rvId}) => rvId !== null && records.has(rvId)));
}

/** The Month's figures for deleted RVs are among the preferences. */
function settingsOf({contents: theirs}: Folder, {contents: ours}: Folder): Record<string, unknown> {
  const [kept, own] = [theirs, ours].map(contents => (contents.get(PREFERENCES_KEY) ?? {}) as Record<string, object>);
  return {
    ...Object.fromEntries([...theirs].filter(([key]) => isImportKey(key))),
    [PREFERENCES_KEY]: {...kept, ...own, [KEPT_SHARES]: {...kept![KEPT_SHARES], ...own![KEPT_SHARES]}},
  };
}

/** Queues every record in the account. It may be run again from its start, as long as nothing has been sent. */
export async function copyRecords(
  alone: Opened,
  account: Opened,
  {clock, newId}: Pick<Platform, 'clock' | 'newId'>,
): Promise<void> {
  const now = clock.now().toISOString();
  const {id} = account.store.replica.account.me;
  // The server dates each record by the zone, so that goes first.
  const fields = {timeZone: clock.timeZone()};
  const zone: Change = {changeId: newId(), op: 'update', entity: 'user', id, fields, updatedAt: now};
  const records = [...alone.store.snapshot.getState().records.values()];
  const drafts: Draft[] = [
    {rvId: null, state: 'queued', change: zone},
    ...records.flatMap(record => retell(record, now, newId)),
  ];
  await takeBackCopies(alone, account);
  await account.store.outbox.append(drafts);
  await account.folder.write(settingsOf(alone.folder, account.folder));
}
