/** The changes that would have made a record, each dated as the original was. */
import {localDay, writableNames, type Change, type Instant} from '@rvt/rules';
import omit from 'lodash/omit';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import type {RvRecord} from '../../types';
import {instantOf} from '../import/instants';
import {rvRowOf} from '../restore/trail';
import type {Draft} from '../store/outbox';

/** Longer than the delays of two requests differ by. */
const MARGIN_MS = 30_000;

/** The server takes the day from the instant, in the zone where the phone is now. It may have been elsewhere then. */
const madeAt = ({rv: {createdAt, createdOn}}: RvRecord): Instant =>
  localDay(new Date(createdAt)) === createdOn ? createdAt : instantOf(createdOn);

/** A request's delay shifts its stamps, so a plan stands clear of the visit at which it was made, and of the next. */
function clearOfVisits(plannedAt: Instant, next: Instant): Instant {
  const from = Date.parse(plannedAt);
  return new Date(from + Math.max(0, Math.min(MARGIN_MS, (Date.parse(next) - from) / 2))).toISOString();
}

export function retell(record: RvRecord, now: Instant, newId: () => string): Draft[] {
  const {id: rvId, alias, nextVisitAt, plannedAt, updatedAt} = record.rv;
  const draft = (change: Pick<Change, 'op' | 'entity' | 'id' | 'fields' | 'updatedAt'>): Draft => ({
    rvId,
    state: 'queued',
    dated: true,
    about: {alias, own: true},
    change: {...change, changeId: newId()} as Change,
  });
  const logged = (visit: RvRecord['visits'][number]): Draft =>
    draft({
      op: 'create',
      entity: 'visit',
      id: visit.id,
      fields: pick(visit, writableNames('visit', 'create')),
      updatedAt: visit.createdAt,
    });

  const planned = plannedAt ?? updatedAt;
  const [before, after] = partition(sortBy(record.visits, 'createdAt'), ({createdAt}) => createdAt <= planned);
  const fields = omit(pick(rvRowOf(record), writableNames('returnVisit', 'create')), 'nextVisitAt');
  const plan = {fields: {nextVisitAt}, updatedAt: clearOfVisits(planned, after[0]?.createdAt ?? now)};
  return [
    draft({op: 'create', entity: 'returnVisit', id: rvId, fields, updatedAt: madeAt(record)}),
    ...before.map(logged),
    ...(nextVisitAt === null ? [] : [draft({op: 'update', entity: 'returnVisit', id: rvId, ...plan})]),
    ...after.map(logged),
  ];
}
