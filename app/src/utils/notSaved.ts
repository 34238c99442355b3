/** What can be done about changes that the server refused. */
import {unseenIn, type Change, type Crossable, type Entity, type Fields} from '@rvt/rules';
import pick from 'lodash/pick';
import type {Edit, RefusedChange, RvRecord, Snapshot} from '../types';
import {mergeTexts} from './crossings';

/** The deletes that the server found stale, while their record is still there to be deleted. */
export const deletesToAskAbout = ({notSaved, records}: Pick<Snapshot, 'notSaved' | 'records'>): RefusedChange[] =>
  notSaved.filter(({problem, rvId, change}) => {
    const record = problem.code === 'stale_delete' && records.get(rvId ?? '');
    return record && [record.rv, ...record.visits, ...record.interventionNotes].some(({id}) => id === change.id);
  });

export type News = Pick<Change, 'op' | 'entity' | 'id' | 'fields'>;

/** What a refused delete would have taken without its author knowing, each part as the change that could have made it. */
export function newsFor({entity, id, saw = []}: Change, {rv, visits, interventionNotes}: RvRecord): News[] {
  const seen = new Set(saw);
  const rows: [Entity, Crossable][] = [
    ['returnVisit', rv],
    ...visits.map((visit): [Entity, Crossable] => ['visit', visit]),
    ...interventionNotes.map((note): [Entity, Crossable] => ['interventionNote', note]),
  ];
  return rows
    .filter(([, row]) => entity === 'returnVisit' || row.id === id)
    .flatMap(([its, row]): News[] => {
      const part = (fields: object, op: News['op'] = 'update'): News => ({op, entity: its, id: row.id, fields});
      const names = unseenIn(its, row, seen);
      const crossed = (row.crossed ?? []).map(({field, text}) => ({[field]: text}));
      return [
        ...(names.length > 0 ? [part(pick(row, names), seen.has(row.id) ? 'update' : 'create')] : []),
        ...crossed.filter(text => unseenIn(its, {id: row.id, ...text}, seen).length > 0).map(text => part(text)),
      ];
    });
}

/** A correction alone does not say when its visit was, and an overseer's note needs the RV's group. */
export const fitsNewRecord = ({entity, op}: Change): boolean =>
  entity === 'returnVisit' ? op !== 'delete' : entity === 'visit' && op === 'create';

/** Makes a new RV of the refused changes to one that is gone. `blank` has what a new RV cannot do without. */
export function asNewRecord(
  refused: readonly RefusedChange[],
  blank: Pick<Fields['returnVisit'], 'alias' | 'locationText'>,
  newId: () => string,
): {rvId: string; edits: Edit[]; used: RefusedChange[]} {
  const rvId = newId();
  const rv: Partial<Fields['returnVisit']> = {...blank};
  const visits = new Map<string, Partial<Fields['visit']>>();
  const made = new Set(refused.filter(({change}) => fitsNewRecord(change)).map(({change}) => change.id));
  const used = refused.filter(({change}) => made.has(change.id) && change.op !== 'delete');
  for (const {change} of used) {
    if (change.entity === 'visit') {
      visits.set(change.id, {...visits.get(change.id), ...change.fields});
    } else {
      // Each change holds only the notes that it added.
      const {notes = ''} = change.fields as Partial<Fields['returnVisit']>;
      Object.assign(rv, change.fields, {notes: mergeTexts(rv.notes ?? '', notes, '\n')});
    }
  }
  // The partner may have left since, and would get the visit refused again.
  const anew = {rvId, partnerId: null, isIntroduction: false};
  const {nextVisitAt, ...fields} = rv;
  const edits: Edit[] = [
    {op: 'create', entity: 'returnVisit', id: rvId, fields: {...fields, archived: false}},
    ...[...visits.values()].map((visit): Edit => ({
      op: 'create',
      entity: 'visit',
      id: newId(),
      fields: {...visit, ...anew},
    })),
    {op: 'update', entity: 'returnVisit', id: rvId, fields: nextVisitAt ? {nextVisitAt} : {}},
  ];
  return {rvId, edits, used};
}
