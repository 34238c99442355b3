/** What the author of each change had seen, in the form that server/schema/base/crossing.sql asks. */
import {replacedIn, typedNamesIn, type Change} from '@rvt/rules';

export interface Seen {
  /** A set, as an object's keys. */
  saw?: Record<string, true>;
  /** A text stamped after this counts as unseen unless it is in `saw`. Without it, every text counts as seen. */
  seen_until?: string;
}

const setOf = (items: string[]): Seen['saw'] => Object.fromEntries(items.map(item => [item, true]));

/**
 * Returns a reader for the changes of one batch, in order. A change with no `saw` is taken to have seen what its
 * `notBefore` covers, and what the batch itself wrote ahead of it.
 */
export function readerOfSeen(): (change: Change) => Seen {
  const written = new Map<string, object>();
  return ({op, entity, id, fields, saw, notBefore}) => {
    if (saw) {
      return {saw: setOf(saw), seen_until: '-infinity'};
    }
    if (op === 'delete' || typedNamesIn(entity, fields).length === 0) {
      return {};
    }
    const before = written.get(id.toLowerCase());
    written.set(id.toLowerCase(), {...before, ...fields});
    return {saw: before && setOf(replacedIn(entity, id, before, fields)), seen_until: notBefore};
  };
}
