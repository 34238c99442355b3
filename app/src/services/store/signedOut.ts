/** What waits on the phone between a session that the server ended and the same user's next sign-in. */
import type {User} from '@rvt/rules';
import {UNKNOWN_REVISION} from './records';
import {accountOf} from './replica';
import type {Store} from './store';

/** The user's own RVs stay, with the outbox. Whatever they saw as a holder, overseer or member goes. */
export async function keepOnlyOwn({replica}: Store): Promise<void> {
  const {me} = replica.account;
  for (const [id, {rv}] of [...replica.records]) {
    if (rv.ownerId !== me.id) {
      replica.put(id, undefined);
    }
  }
  replica.account = accountOf(me);
  replica.progress = {...replica.progress, cursor: null, accountRevision: UNKNOWN_REVISION};
  await replica.save();
}

/** Hands what was kept to the account as it is now. A server restored from a backup may have given it a new id. */
export async function handTo({replica, outbox, publish}: Store, me: User): Promise<void> {
  const formerId = replica.account.me.id;
  if (formerId !== me.id) {
    const renamed = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value).replaceAll(formerId, me.id));
    await outbox.replace(outbox.entries.map(renamed));
    replica.records.forEach((record, id) => replica.put(id, renamed(record)));
  }
  replica.account = {...replica.account, me};
  await replica.save();
  publish();
}
