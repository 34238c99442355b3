/** What waits on the phone between a session that the server ended and the same user's next sign-in. */
import type {User} from '@rvt/rules';
import {setAsideForSignOut} from '../restore/setAside';
import {UNKNOWN_REVISION} from './records';
import {accountOf} from './replica';
import type {Store} from './store';

/** The user's own RVs stay, with the outbox. Of what they saw as a holder or overseer, only what they wrote stays. */
export async function keepOnlyOwn(store: Store): Promise<void> {
  const {replica} = store;
  const {me} = replica.account;
  const others = [...replica.records.values()].filter(({rv}) => rv.ownerId !== me.id);
  await setAsideForSignOut(others, store);
  others.forEach(({rv}) => replica.put(rv.id, undefined));
  replica.account = accountOf(me);
  replica.progress = {...replica.progress, cursor: null, accountRevision: UNKNOWN_REVISION};
  await replica.save();
}

/** Hands what was kept to the account as it is now. A server restored from a backup may have given it a new id. */
export async function handTo(store: Store, me: User): Promise<void> {
  const {replica, outbox, keepsake, publish} = store;
  // A full disk may have cut the sign-out short.
  await keepOnlyOwn(store);
  const formerId = replica.account.me.id;
  if (formerId !== me.id) {
    const renamed = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value).replaceAll(formerId, me.id));
    await outbox.replace(outbox.entries.map(renamed));
    await keepsake.keep([...keepsake.remnants.values()].map(renamed));
    await keepsake.update(renamed(keepsake.state));
    replica.records.forEach((record, id) => replica.put(id, renamed(record)));
  }
  replica.account = {...replica.account, me};
  await replica.save();
  publish();
}
