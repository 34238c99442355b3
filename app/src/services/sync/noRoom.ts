/** A server with no room refuses the whole queue, and still takes deletions, which may be what makes room. */
import {Failure} from '../failure';
import type {Entry} from '../store/outbox';

export function whatIsFull(error: unknown): 'disk' | 'account' | undefined {
  if (error instanceof Failure && error.problem?.code === 'no_room') {
    return error.problem.params?.reason === 'account' ? 'account' : 'disk';
  }
  return undefined;
}

/** Those with nothing waiting ahead of them for the same record or RV, so that the order that matters is kept. */
export function deletionsThatMayOvertake(queue: Entry[]): Entry[] {
  const waiting = new Set<string>();
  return queue.filter(({rvId, change}) => {
    const subject = rvId ?? change.id;
    if (change.op !== 'delete') {
      waiting.add(subject);
    }
    return !waiting.has(subject);
  });
}
