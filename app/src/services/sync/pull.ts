import type {FirstPage, Page} from '@rvt/rules';
import type {Platform} from '../../types/platform';
import type {Call, Request} from '../http/call';
import {setAsideForRestore} from '../restore/setAside';
import type {Store} from '../store/store';
import type {Pace} from './pace';

interface Options extends Pick<Platform, 'clock'> {
  pace: Pace;
  /** Asked after each page. */
  mustGiveWay: () => boolean;
}

const isFull = (reply: FirstPage | Page): boolean => 'done' in reply || reply.more.length > 0;

/** Resolves with true once the phone holds all that it may see, and with false when it should be called again. */
export async function pull(store: Store, call: Call, {clock, pace, mustGiveWay}: Options): Promise<boolean> {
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
      await setAsideForRestore(reply.databaseId, store, call);
      replica.startOver(reply.databaseId);
      return undefined;
    }
    const agrees = take(reply);
    if (agrees && backlog.isEmpty()) {
      replica.finish(clock.now().toISOString());
    } else if (!backlog.isEmpty() && (agrees || !replica.progress.receiving)) {
      // Until a repair has named the rest, the last count is truer than a new one.
      replica.note({receiving: backlog.count()});
    }
    store.publish();
    await replica.save();
    return agrees;
  }

  const {cursor, receiving} = replica.progress;
  const lostBacklog = receiving !== undefined && backlog.isEmpty();
  let going = await receive<FirstPage>(
    {method: 'GET', url: '/sync', params: {since: cursor, room: pace.room}},
    reply => {
      backlog.takeFirst(reply, cursor === null);
      return cursor === null || (!lostBacklog && backlog.checksum() === reply.checksum);
    },
  );
  if (going === false) {
    const data = {checksums: backlog.checksumsByRange()};
    going = await receive<FirstPage>({method: 'POST', url: '/sync/repair', data}, reply => {
      backlog.takeFirst(reply, false);
      return true;
    });
  }
  while (going && !backlog.isEmpty()) {
    const data = backlog.nextRequest(pace.room);
    going = await receive<Page>({method: 'POST', url: '/sync/page', data}, reply => {
      backlog.takePage(reply, data.ids);
      return true;
    });
    if (!backlog.isEmpty() && mustGiveWay()) {
      return false;
    }
  }
  return going === true;
}
