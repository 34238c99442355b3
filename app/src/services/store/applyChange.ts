/**
 * What one change does to a record. The same functions lay a waiting change over the server's copy, and fold an
 * acknowledged one into it. Applying a change twice is the same as applying it once.
 */
import {
  lastDatesOf,
  localDay,
  settled,
  statusOn,
  withDefaults,
  type Change,
  type ChangeTo,
  type Day,
  type Instant,
  type ReturnVisit,
  type User,
} from '@rvt/rules';
import type {Account, RvRecord} from '../../types';
import {UNKNOWN_REVISION, byNewest, byLatestVisit, emptyRecord} from './records';

const dayMade = (change: Change): Day => localDay(new Date(change.updatedAt));

/** The list after one of its rows is created, updated or deleted. `blank` holds what the server will set. */
function changeList<Row extends {id: string}>(rows: Row[], change: Change, blank: object, mark = {}): Row[] {
  const {op, entity, id, fields} = change;
  const others = rows.filter(row => row.id !== id);
  const before = rows.find(row => row.id === id);
  if (op === 'delete' || (op === 'update' && !before)) {
    return others;
  }
  const after =
    op === 'create'
      ? (before ?? withDefaults(entity, {id, ...blank, ...fields}))
      : {...settled(before!, change.saw), ...fields};
  return [...others, Object.assign({}, after, mark) as unknown as Row];
}

const blankRv = (change: Change, me: User): ReturnVisit =>
  withDefaults('returnVisit', {
    id: change.id,
    ownerId: me.id,
    holderId: me.id,
    groupId: me.membership === 'active' ? me.groupId : null,
    createdOn: dayMade(change),
    createdAt: change.updatedAt,
    updatedAt: change.updatedAt,
    revision: UNKNOWN_REVISION,
  });

/** The server stamps a plan and a visit in the order they were made. A phone whose clock is slow must do so too. */
const planStamp = ({visits}: RvRecord, made: Instant): Instant =>
  visits.reduce((latest, {createdAt}) => (createdAt > latest ? createdAt : latest), made);

const visitStamp = ({rv: {plannedAt}}: RvRecord, made: Instant): Instant =>
  plannedAt && plannedAt > made ? new Date(Date.parse(plannedAt) + 1).toISOString() : made;

function withFields(record: RvRecord, change: ChangeTo<'returnVisit'>): RvRecord {
  const {rv} = record;
  const {archived, ...fields} = change.fields;
  const status =
    archived === undefined ? rv.status : statusOn({...rv, status: archived ? 'archived' : 'active'}, dayMade(change));
  const plannedAt = 'nextVisitAt' in fields ? planStamp(record, change.updatedAt) : rv.plannedAt;
  return {...record, rv: {...settled(rv, change.saw), ...fields, status, plannedAt}};
}

function changeRv(record: RvRecord | undefined, change: ChangeTo<'returnVisit'>, me: User): RvRecord | undefined {
  switch (change.op) {
    case 'create':
      return record ?? withFields(emptyRecord(blankRv(change, me)), change);
    case 'update':
      return record && withFields(record, change);
    case 'delete':
      return undefined;
  }
}

/** Undefined for an RV that is deleted, or that the phone does not hold. */
export function applyToRecord(
  record: RvRecord | undefined,
  change: Change,
  me: User,
  pending: boolean,
): RvRecord | undefined {
  if (change.entity === 'returnVisit') {
    const changed = changeRv(record, change, me);
    return changed && {...changed, pending};
  }
  if (!record) {
    return undefined;
  }
  const createdAt = change.updatedAt;
  switch (change.entity) {
    case 'visit': {
      const blank = {
        publisherId: change.fields.claimantId ? null : me.id,
        createdAt: visitStamp(record, createdAt),
        updatedAt: createdAt,
      };
      const visits = changeList(record.visits, change, blank, {pending}).sort(byLatestVisit);
      const dated = {...record.rv, ...lastDatesOf(visits)};
      return {...record, rv: {...dated, status: statusOn(dated, dayMade(change))}, visits, pending};
    }
    case 'interventionNote': {
      const notes = changeList(record.interventionNotes, change, {overseerId: me.id, createdAt}, {pending});
      return {...record, interventionNotes: notes.sort(byNewest), pending};
    }
    case 'alert':
      return {...record, alerts: changeList(record.alerts, change, {}).sort(byNewest)};
    default:
      return record;
  }
}

export function applyToAccount(account: Account, change: Change): Account {
  switch (change.entity) {
    case 'user':
      return {...account, me: {...settled(account.me, change.saw), ...change.fields}};
    case 'availabilitySlot':
      return {...account, availabilitySlots: changeList(account.availabilitySlots, change, {userId: account.me.id})};
    default:
      return account;
  }
}
