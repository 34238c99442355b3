/**
 * Sorts a batch into sets that one statement each can write: one entity, one operation, and no record twice.
 * A change overtakes an earlier one only where neither can affect the other, so the outcome is that of applying them
 * one by one.
 */
import type {StampedChange} from './changes.ts';

/** What a change can affect, beside its own record. Null when that may be anything. */
function reachOf({entity, op, id, fields}: StampedChange): string[] | null {
  switch (entity) {
    case 'returnVisit':
      return op === 'update' ? [id] : [id, 'the number of RVs'];
    case 'availabilitySlot':
      return ['the week'];
    default:
      // Only a create names its RV. A profile holds the time zone, by which RVs are dated.
      return typeof fields.rv_id === 'string' ? [fields.rv_id.toLowerCase()] : null;
  }
}

/** The number of each change's set. The sets are applied in rising order. */
export function setsFor(changes: StampedChange[]): number[] {
  const kinds: string[] = [];
  const lastToWrite = new Map<string, number>();
  const lastToReach = new Map<string, number>();
  let firstOpen = 0;

  return changes.map(change => {
    // An introduction may hand its RV over, and with it the right to write whatever follows.
    const alone = change.fields.is_introduction === true;
    const kind = `${change.op} ${change.entity}`;
    const reach = alone ? null : reachOf(change);
    const earliest = Math.max(
      firstOpen,
      (lastToWrite.get(change.id) ?? -1) + 1,
      ...(reach?.map(thing => lastToReach.get(thing) ?? 0) ?? [kinds.length - 1]),
    );
    const joined = alone ? -1 : kinds.indexOf(kind, earliest);
    const set = joined < 0 ? kinds.push(kind) - 1 : joined;

    lastToWrite.set(change.id, set);
    reach?.forEach(thing => lastToReach.set(thing, set));
    if (!reach) {
      firstOpen = alone ? set + 1 : set;
    }
    return set;
  });
}
