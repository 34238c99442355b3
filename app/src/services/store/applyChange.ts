/**
 * What one change does to a record. The same functions lay a waiting change over the server's copy, and fold an
 * acknowledged one into it. Applying a change twice is the same as applying it once.
 */
import {
  DEFAULT_INTEREST,
  lastDatesOf,
  localDay,
  statusOn,
  type Change,
  type ChangeTo,
  type Day,
  type Entity,
  type ReturnVisit,
  type Rows,
  type User,
  type Visit,
} from '@rvt/rules';
import type {Account, RvRecord} from '../../types';
import {UNKNOWN_REVISION, byNewest, byLatestVisit, emptyRecord} from './records';

/** A change, and once the server has taken it, the merged row that came back. */
export interface Applied {
  change: Change;
  pending: boolean;
  row?: Rows[Entity];
}

const dayMade = (change: Change): Day => localDay(new Date(change.updatedAt));

/** The list after one of its rows is created, updated or deleted. `blank` supplies what a create leaves out. */
function changeList<Row extends {id: string}>(rows: Row[], {change, row}: Applied, blank: object, mark = {}): Row[] {
  const others = rows.filter(({id}) => id !== change.id);
  const before = rows.find(({id}) => id === change.id);
  if (change.op === 'delete' || (change.op === 'update' && !before)) {
    return others;
  }
  const guess =
    change.op === 'create'
      ? (before ?? {...blank, ...change.fields, id: change.id})
      : {...before, ...change.fields, id: change.id};
  return [...others, {...(row ?? guess), ...mark} as unknown as Row];
}

function blankRv(change: Change, me: User): ReturnVisit {
  return {
    id: change.id,
    ownerId: me.id,
    holderId: me.id,
    groupId: me.membership === 'active' ? me.groupId : null,
    loanEndsAt: null,
    alias: '',
    locationText: '',
    area: null,
    lat: null,
    lng: null,
    contact: null,
    language: 'en',
    bestTimes: [],
    interest: DEFAULT_INTEREST,
    progressStage: 'initial',
    status: 'active',
    notes: '',
    lastVisitAt: null,
    lastMetAt: null,
    nextVisitAt: null,
    createdOn: dayMade(change),
    createdAt: change.updatedAt,
    updatedAt: change.updatedAt,
    revision: UNKNOWN_REVISION,
  };
}

function withFields(rv: ReturnVisit, change: ChangeTo<'returnVisit'>): ReturnVisit {
  const {archived, ...fields} = change.fields;
  const status =
    archived === undefined ? rv.status : statusOn({...rv, status: archived ? 'archived' : 'active'}, dayMade(change));
  return {...rv, ...fields, status};
}

function withVisits(rv: ReturnVisit, visits: Visit[], today: Day): ReturnVisit {
  const dated = {...rv, ...lastDatesOf(visits)};
  return dated.lastMetAt === rv.lastMetAt ? dated : {...dated, status: statusOn(dated, today)};
}

function changeRv(
  record: RvRecord | undefined,
  change: ChangeTo<'returnVisit'>,
  {pending, row}: Applied,
  me: User,
): RvRecord | undefined {
  const before = record ?? (change.op === 'create' ? emptyRecord(withFields(blankRv(change, me), change)) : undefined);
  if (!before || change.op === 'delete') {
    return undefined;
  }
  const rv = (row as ReturnVisit | undefined) ?? (change.op === 'create' ? before.rv : withFields(before.rv, change));
  // The row's own revision also vouches for visits that the phone may not have, so only a pull may bring it.
  return {...before, rv: {...rv, revision: before.rv.revision}, pending};
}

/** Undefined for an RV that is deleted, or that the phone does not hold. */
export function applyToRecord(record: RvRecord | undefined, applied: Applied, me: User): RvRecord | undefined {
  const {change, pending} = applied;
  if (change.entity === 'returnVisit') {
    return changeRv(record, change, applied, me);
  }
  if (!record) {
    return undefined;
  }
  const createdAt = change.updatedAt;
  switch (change.entity) {
    case 'visit': {
      const unsaid = {partnerId: null, topic: null, notes: null, isIntroduction: false};
      const blank = {...unsaid, publisherId: me.id, createdAt, updatedAt: createdAt};
      const visits = changeList(record.visits, applied, blank, {pending}).sort(byLatestVisit);
      return {...record, rv: withVisits(record.rv, visits, dayMade(change)), visits, pending};
    }
    case 'interventionNote': {
      const notes = changeList(record.interventionNotes, applied, {overseerId: me.id, createdAt}, {pending});
      return {...record, interventionNotes: notes.sort(byNewest), pending};
    }
    case 'alert':
      return {...record, alerts: changeList(record.alerts, applied, {}).sort(byNewest)};
    default:
      return record;
  }
}

export function applyToAccount(account: Account, applied: Applied): Account {
  const {change, row} = applied;
  switch (change.entity) {
    case 'user':
      return {...account, me: (row as User | undefined) ?? {...account.me, ...change.fields}};
    case 'availabilitySlot':
      return {...account, availabilitySlots: changeList(account.availabilitySlots, applied, {userId: account.me.id})};
    default:
      return account;
  }
}
