/** What this phone knows and a server restored from a backup does not. */
import {writableFields, type Change, type Instant, type Pull, type Visit} from '@rvt/rules';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type {Edit, RvRecord} from '../../types';
import type {Draft} from '../store/outbox';
import {recordsIn} from '../store/records';
import type {Replica} from '../store/replica';

type Row = {id: string; createdAt: Instant; updatedAt: Instant} & Record<string, unknown>;

type Repaired = 'returnVisit' | 'visit';

const namesIn = (entity: Repaired, op: 'create' | 'update'): string[] =>
  writableFields(entity, op).map(({name}) => name);

/** The change that turns the server's row into the phone's: a create, an update unless the server's is newer, or none. */
function repairOf(entity: Repaired, ours: Row, theirs?: Row): (Pick<Edit, 'op' | 'fields'> & {at: Instant}) | null {
  if (!theirs) {
    return {op: 'create', fields: pick(ours, namesIn(entity, 'create')), at: ours.createdAt};
  }
  const differing = namesIn(entity, 'update').filter(name => !isEqual(ours[name], theirs[name]));
  const pin = differing.includes('lat') || differing.includes('lng') ? ['lat', 'lng'] : [];
  const fields = pick(ours, [...differing, ...pin]);
  return ours.updatedAt >= theirs.updatedAt && !isEmpty(fields) ? {op: 'update', fields, at: ours.updatedAt} : null;
}

const rvRow = ({rv}: RvRecord): Row => ({...rv, archived: rv.status === 'archived'});

/** Changes that would put back the user's own RVs and visits, dated as the originals were. */
export function missingFrom(pull: Pull, replica: Replica, newId: () => string): Draft[] {
  const restored = recordsIn(pull);
  const restoredVisits = new Map(pull.visits.map(visit => [visit.id, visit]));
  const myId = pull.me.id;
  const partners = new Set(
    pull.members.filter(({id, membership}) => id !== myId && membership === 'active').map(({id}) => id),
  );
  const drafts: Draft[] = [];

  function compare(entity: Repaired, rvId: string, ours: Row, theirs?: Row): void {
    const repair = repairOf(entity, ours, theirs);
    if (repair) {
      const {op, fields, at} = repair;
      const change = {changeId: newId(), op, entity, id: ours.id, fields, updatedAt: at, notBefore: at} as Change;
      drafts.push({rvId, state: 'missing', change});
    }
  }

  // A partner whom the server no longer knows would get the whole visit refused.
  const visitRow = (visit: Visit): Row => ({
    ...visit,
    partnerId: partners.has(visit.partnerId ?? '') ? visit.partnerId : null,
  });

  for (const [rvId, record] of replica.records) {
    const theirs = restored.get(rvId);
    const owned = record.rv.ownerId === myId;
    if (owned) {
      compare('returnVisit', rvId, rvRow(record), theirs && rvRow(theirs));
    }
    // When the RV itself is missing, nobody else can put its visits back.
    for (const visit of record.visits.filter(({publisherId}) => publisherId === myId || (owned && !theirs))) {
      const theirVisit = restoredVisits.get(visit.id);
      compare('visit', rvId, visitRow(visit), theirVisit && visitRow(theirVisit));
    }
  }
  return drafts;
}
