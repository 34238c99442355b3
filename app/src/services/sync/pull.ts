import type {Instant, Pull} from '@rvt/rules';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type {Platform} from '../../types/platform';
import type {Call} from '../http/call';
import type {Draft} from '../store/outbox';
import type {Store} from '../store/store';
import {missingFrom} from './missing';

const aimOf = ({change}: Draft): string => `${change.op} ${change.id}`;

/** Runs before the pull replaces the phone's copy. A kill can make it run twice, so nothing is kept twice. */
async function keepMissing(reply: Pull, {replica, outbox}: Store, newId: () => string): Promise<void> {
  const missing = new Set(outbox.inState('missing').map(aimOf));
  await outbox.prepend(missingFrom(reply, replica, newId).filter(draft => !missing.has(aimOf(draft))));
}

/** Another of the user's phones may have put the same things back first. */
async function releaseFound(reply: Pull, {outbox}: Store): Promise<void> {
  const missing = outbox.inState('missing');
  if (missing.length > 0) {
    const rows = new Map([...reply.returnVisits, ...reply.visits].map(row => [row.id, row]));
    await outbox.remove(
      missing.filter(
        ({change: {op, id, fields}}) =>
          rows.has(id) && (op === 'create' || isEqual(pick(rows.get(id), Object.keys(fields)), fields)),
      ),
    );
  }
}

export async function pull(store: Store, call: Call, {clock, newId}: Pick<Platform, 'clock' | 'newId'>): Promise<void> {
  const {replica} = store;
  const {cursor, databaseId} = replica.progress;
  const fetch = (since: Instant | null): Promise<Pull> =>
    call({method: 'GET', url: '/sync', params: {since}, expect: 'checksum'});

  let reply = await fetch(cursor);
  let whole = cursor === null;
  if (!whole && (reply.databaseId !== databaseId || !replica.agreesAfter(reply))) {
    reply = await fetch(null);
    whole = true;
  }
  if (databaseId !== null && reply.databaseId !== databaseId) {
    await keepMissing(reply, store, newId);
  }
  replica.take(reply, whole, clock.now().toISOString());
  store.publish();
  await replica.save();
  await releaseFound(reply, store);
}
