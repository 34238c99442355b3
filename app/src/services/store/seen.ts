/** What the user had before them when they made a change. The server keeps any text that they had not. */
import {
  allSeenIn,
  fingerprintOf,
  replacedIn,
  typedNamesIn,
  type Change,
  type Crossable,
  type Instant,
} from '@rvt/rules';
import max from 'lodash/max';
import type {About, Account, Edit, RvRecord} from '../../types';
import {addedText} from '../../utils/addedText';
import {applyToAccount, applyToRecord} from './applyChange';
import type {Entry} from './outbox';
import type {Replica} from './replica';

type Row = Crossable & {updatedAt?: Instant};

export const LISTS = {visit: 'visits', alert: 'alerts', interventionNote: 'interventionNotes'} as const;

export function rowIn({entity, id}: Pick<Edit, 'entity' | 'id'>, account: Account, record?: RvRecord): Row | undefined {
  const named = (rows: Row[]): Row | undefined => rows.find(row => row.id === id);
  switch (entity) {
    case 'user':
      return named([account.me]);
    case 'availabilitySlot':
      return named(account.availabilitySlots);
    case 'returnVisit':
      return record?.rv;
    default:
      return named(record?.[LISTS[entity]] ?? []);
  }
}

const takesAll = ({op, entity}: Edit): boolean => op === 'delete' && entity === 'returnVisit';

/** The latest stamp on whatever an edit replaces or removes. */
export function latestStampIn(edit: Edit, account: Account, record?: RvRecord): Instant | undefined {
  const under = record && takesAll(edit) ? [...record.visits, ...record.interventionNotes] : [];
  const stamps = under.map(row => ('updatedAt' in row ? row.updatedAt : row.createdAt));
  return max([rowIn(edit, account, record)?.updatedAt, ...stamps]);
}

/** Undefined for an edit that can cost nobody any text. */
export function seenBy(edit: Edit, row: Row | undefined, record?: RvRecord): string[] | undefined {
  const {op, entity, id, fields, before = row ?? {}, settles = []} = edit;
  if (op === 'delete' && row && record) {
    const {rv, visits, interventionNotes} = (edit.before ?? record) as RvRecord;
    return takesAll(edit)
      ? [
          ...allSeenIn('returnVisit', rv),
          ...visits.flatMap(visit => allSeenIn('visit', visit)),
          ...interventionNotes.flatMap(note => allSeenIn('interventionNote', note)),
        ]
      : allSeenIn(entity, before as Row);
  }
  if (op !== 'update' || typedNamesIn(entity, fields).length + settles.length === 0) {
    return undefined;
  }
  return [...replacedIn(entity, id, before, fields), ...settles.map(({field, text}) => fingerprintOf(id, field, text))];
}

export function notesAddedBy({op, entity, fields, before}: Edit, row: Row | undefined): string | undefined {
  const {notes} = (before ?? row ?? {}) as {notes?: string};
  return op === 'update' && entity === 'returnVisit' && fields.notes && notes
    ? addedText(notes, fields.notes)
    : undefined;
}

/** All that stays of an RV beside a change to it, should the RV leave the phone. */
export function aboutOf({entity, fields, lastSeen}: Edit, {me}: Account, record?: RvRecord): About | undefined {
  const rv = record?.rv ?? lastSeen;
  if (rv) {
    return {alias: rv.alias, own: rv.ownerId === me.id};
  }
  return entity === 'returnVisit' && fields.alias ? {alias: fields.alias, own: true} : undefined;
}

/** Release 1.0.0 queued changes that say neither. Unless a pull has come since, the phone still holds what was seen. */
export function withWhatWasSeen(entries: readonly Entry[], replica: Replica): readonly Entry[] {
  const isOld = ({rvId, about, change}: Entry): boolean =>
    rvId === null ? change.entity === 'user' && !change.saw : !about && !change.saw;
  if (!entries.some(isOld)) {
    return entries;
  }
  let {account} = replica;
  const records = new Map<string | null, RvRecord | undefined>(replica.records);
  return entries.map(entry => {
    const {rvId, change, state} = entry;
    const record = records.get(rvId);
    const pulled = rowIn(change, replica.account, replica.records.get(rvId ?? ''))?.updatedAt ?? '';
    const asSeen = state === 'queued' && pulled <= (change.notBefore ?? '');
    const saw = isOld(entry) && asSeen ? seenBy(change, rowIn(change, account, record), record) : undefined;
    const about = entry.about ?? aboutOf(change, account, record);
    if (state !== 'refused') {
      account = applyToAccount(account, change);
      records.set(rvId, applyToRecord(record, change, account.me, true));
    }
    return {...entry, about, change: saw ? ({...change, saw} as Change) : change};
  });
}
