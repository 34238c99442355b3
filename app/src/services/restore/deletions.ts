/** The ids of what this phone has deleted, by which it can tell what a restore has brought back. */
import type {Instant} from '@rvt/rules';
import uniqBy from 'lodash/uniqBy';
import type {Snapshot} from '../../types';
import type {Deletion} from '../../types/restore';
import type {Entry} from '../store/outbox';
import type {Keepsake} from './keepsake';

const KEPT_MS = 400 * 24 * 60 * 60_000;

export async function noteDeletions(accepted: Entry[], at: Instant, keepsake: Keepsake): Promise<void> {
  const deletions = accepted.flatMap(({rvId, change: {op, entity, id}}): Deletion[] =>
    op === 'delete' && (entity === 'returnVisit' || entity === 'visit') ? [{entity, id, rvId: rvId!}] : [],
  );
  if (deletions.length > 0) {
    const oldest = new Date(Date.parse(at) - KEPT_MS).toISOString();
    await keepsake.forgetDeleted((_, noted) => noted < oldest);
    await keepsake.noteDeleted(deletions, at);
  }
}

/** Only what the user could delete again. A visit goes with its RV. */
export function deletedButBack({deletions}: Keepsake, records: Snapshot['records'], myId: string): Deletion[] {
  const back = [...deletions.values()].flat().filter(({entity, id, rvId}) => {
    const record = records.get(rvId);
    return entity === 'returnVisit'
      ? record?.rv.ownerId === myId
      : record?.visits.some(visit => visit.id === id && visit.publisherId === myId);
  });
  const ids = new Set(back.map(({id}) => id));
  return uniqBy(back, 'id').filter(({entity, rvId}) => entity === 'returnVisit' || !ids.has(rvId));
}
