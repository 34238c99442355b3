import type {FirstPage, Page, Pull, RecordLists} from '@rvt/rules';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type {Platform} from '../../types/platform';
import type {Call, Request} from '../http/call';
import type {Draft} from '../store/outbox';
import type {Store} from '../store/store';
import {missingFrom} from './missing';
import type {Pace} from './pace';

const aimOf = ({change}: Draft): string => `${change.op} ${change.id}`;

/** Runs before the pull replaces the phone's copy. A kill can make it run twice, so nothing is kept twice. */
async function keepMissing(reply: Pull, {replica, outbox}: Store, newId: () => string): Promise<void> {
  const missing = new Set(outbox.inState('missing').map(aimOf));
  await outbox.prepend(missingFrom(reply, replica, newId).filter(draft => !missing.has(aimOf(draft))));
}

/** Another of the user's phones may have put the same things back first. */
async function releaseFound(reply: RecordLists, {outbox}: Store): Promise<void> {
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

interface Options extends Pick<Platform, 'clock' | 'newId'> {
  pace: Pace;
  /** Asked after each page. */
  mustGiveWay: () => boolean;
}

const isFull = (reply: FirstPage | Page): boolean => 'done' in reply || reply.more.length > 0;

/** Resolves with true once the phone holds all that it may see, and with false when it should be called again. */
export async function pull(store: Store, call: Call, {clock, newId, pace, mustGiveWay}: Options): Promise<boolean> {
  const {replica} = store;
  const {backlog} = replica;

  /** `take` says whether the phone now knows all that it lacks. The result is undefined if the database is another. */
  async function receive<Reply extends FirstPage | Page>(
    request: Request,
    take: (reply: Reply) => boolean,
  ): Promise<boolean | undefined> {
    const reply = await pace.time(call<Reply>({...request, expect: 'databaseId'}), isFull);
    const {databaseId} = replica.progress;
    if (databaseId !== null && reply.databaseId !== databaseId) {
      await keepMissing(await call({method: 'GET', url: '/sync', expect: 'checksum'}), store, newId);
      replica.startOver(reply.databaseId);
      return undefined;
    }
    const agrees = take(reply);
    if (agrees && backlog.revisions.size === 0) {
      replica.finish(clock.now().toISOString());
    }
    store.publish();
    await replica.save();
    await releaseFound(reply, store);
    return agrees;
  }

  const {cursor, receiving} = replica.progress;
  const lostBacklog = receiving !== undefined && backlog.revisions.size === 0;
  let going = await receive<FirstPage>(
    {method: 'GET', url: '/sync', params: {since: cursor, room: pace.room}},
    reply => {
      replica.takeFirst(reply, cursor === null);
      return cursor === null || (!lostBacklog && replica.checksum() === reply.checksum);
    },
  );
  if (going === false) {
    const data = {checksums: replica.checksumsByRange()};
    going = await receive<FirstPage>({method: 'POST', url: '/sync/repair', data}, reply => {
      replica.takeFirst(reply, false);
      return true;
    });
  }
  while (going && backlog.revisions.size > 0) {
    const data = backlog.nextRequest(pace.room);
    going = await receive<Page>({method: 'POST', url: '/sync/page', data}, reply => {
      replica.takePage(reply, data.ids);
      return true;
    });
    if (backlog.revisions.size > 0 && mustGiveWay()) {
      return false;
    }
  }
  return going === true;
}
