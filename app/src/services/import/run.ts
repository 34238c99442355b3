/** Writes an import, and takes it back. Both can be run again after a kill. */
import {fulfils, keptKeyOf, type Instant} from '@rvt/rules';
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import type {Edit, RvRecord} from '../../types';
import type {ImportBatch, ImportProgress, ImportRun} from '../../types/imports';
import type {Session} from '../../types/services';
import {rvFieldsOf} from '../export/ownFormat';
import {stopCounting} from '../keptShares';
import {eachPaced, nextTurn} from '../pacer';
import {additionsFor, type Addition} from './additions';
import type {FittedPerson} from './fit';
import {personPrint, visitPrint} from './prints';

type Target = Pick<Session, 'store' | 'importLog' | 'preferences' | 'userId'>;

/** Few enough to be one transaction on the disk, so that a kill leaves no person half written. */
const EDITS_PER_WRITE = 880;

/** One at a time, so a second tap does nothing. */
async function showing<Result>(
  {importLog}: Target,
  work: ImportProgress['work'],
  run: (report: (done: number, total: number) => void) => Promise<Result>,
): Promise<Result | undefined> {
  if (importLog.getState().progress) {
    return undefined;
  }
  importLog.show({work, done: 0, total: 0});
  try {
    return await run((done, total) => importLog.show({work, done, total}));
  } finally {
    importLog.show(null);
  }
}

/** Like `Promise.all`, but a failure waits for the rest, so that the store has taken back what it could not save. */
const allDone = (work: Promise<void>[]): Promise<unknown> => Promise.allSettled(work).then(() => Promise.all(work));

function inWrites(additions: Addition[]): Addition[][] {
  const writes: Addition[][] = [];
  let room = 0;
  for (const addition of additions) {
    const edits = addition.visits.length + (addition.person.stillOwed ? 2 : 1);
    room -= edits;
    if (room < 0) {
      writes.push([]);
      room = EDITS_PER_WRITE - edits;
    }
    writes.at(-1)!.push(addition);
  }
  return writes;
}

/** Ids are always new: the server refuses a deleted one for ever, and another user may import the same file. */
function editsFor({person, origin, record, visits}: Addition, batch: ImportBatch, newId: () => string): Edit[] {
  const rvId = record?.rv.id ?? newId();
  const edits = visits.map(
    ({fields, createdAt}) =>
      ({op: 'create', entity: 'visit', id: newId(), fields: {...fields, rvId}, createdAt}) as const,
  );
  if (record) {
    batch.visits.push(...edits.map(({id, fields}) => ({id, rvId, print: visitPrint(fields)})));
    return edits;
  }
  batch.people.push({
    id: rvId,
    origin,
    print: personPrint(
      person.fields,
      visits.map(({fields}) => fields),
    ),
  });
  const rv = {entity: 'returnVisit', id: rvId} as const;
  const {nextVisitAt} = person.fields;
  // A visit on the planned day settles a plan that is older than it, so such a plan is made again.
  const replan = person.stillOwed && nextVisitAt && visits.some(({fields}) => fulfils(fields, nextVisitAt));
  return [
    {...rv, op: 'create', fields: person.fields, createdAt: person.createdAt},
    ...edits,
    ...(replan ? [{...rv, op: 'update', fields: {nextVisitAt}} as const] : []),
  ];
}

/** An import that was cut short, and whose people are in this file, goes on as the same one. */
function resumed({importLog, store}: Target, additions: Addition[]): ImportRun | undefined {
  const {last, batches} = importLog.getState();
  const own = batches.filter(({runId}) => runId === last?.id);
  const touched = new Set(
    own.flatMap(({people, visits}) => [...people.map(({id}) => id), ...visits.map(({rvId}) => rvId)]),
  );
  const {records} = store.getState();
  const written = own.flatMap(({people}) => people.flatMap(({id}) => records.get(id) ?? []));
  return last && !last.finished && additions.some(({record}) => touched.has(record?.rv.id ?? ''))
    ? {...last, people: written.length, visits: sumBy(written, ({visits}) => visits.length)}
    : undefined;
}

export const runImport = (target: Target, people: FittedPerson[], now: Instant, newId: () => string): Promise<void> =>
  showing(target, 'saving', async report => {
    const {store, importLog} = target;
    // Matched again, since a sync may have brought or taken records while the preview was open.
    const all = await additionsFor(people, store.getState(), importLog.getState());
    const additions = all.filter(({record, visits}) => !record || visits.length > 0);
    let run = resumed(target, all) ?? {id: newId(), at: now, finished: false, people: 0, visits: 0};
    const {records} = store.getState();
    await importLog.forget(
      importLog
        .getState()
        .batches.filter(batch => batch.runId !== run.id && !batch.people.some(({id}) => records.has(id))),
    );

    let done = 0;
    let saving: Promise<unknown> | undefined;
    for (const some of inWrites(additions)) {
      report(done, additions.length);
      await nextTurn();
      const batch: ImportBatch = {key: newId(), runId: run.id, people: [], visits: []};
      const edits = some.flatMap(addition => editsFor(addition, batch, newId));
      // The disk works on one write while the next is made ready. Its log goes first, so that it can be undone.
      const earlier = saving;
      const logging = importLog.save(run, batch);
      saving = allDone([logging, store.write(...edits)]);
      saving.catch(() => undefined);
      await earlier;
      // Only now does the disk begin on the edits. Going on sooner would leave it and this thread to take turns.
      await Promise.allSettled([logging]);
      run = {
        ...run,
        people: run.people + batch.people.length,
        visits: run.visits + sumBy(some, ({visits}) => visits.length),
      };
      done += some.length;
    }
    await saving;
    await importLog.save({...run, finished: true});
  });

/** Alerts are the server's doing, and are no reason to spare a record. */
const isAsWritten = (record: RvRecord, print: string): boolean =>
  record.transfers.length + record.partnerRequests.length + record.interventionNotes.length === 0 &&
  personPrint(rvFieldsOf(record), record.visits) === print;

/** Resolves to how many records were spared, because somebody has written to them since. */
export const undoImport = (target: Target): Promise<number | undefined> =>
  showing(target, 'undoing', async report => {
    const {store, importLog, preferences, userId} = target;
    const {last, batches} = importLog.getState();
    const own = batches.filter(({runId}) => runId === last?.id);
    const people = own.flatMap(batch => batch.people);
    const owned = (id: string): RvRecord | undefined => {
      const record = store.getState().records.get(id);
      return record?.rv.ownerId === userId ? record : undefined;
    };
    const edits: Edit[] = [];
    let spared = 0;
    const judge = (entity: 'returnVisit' | 'visit', id: string, asWritten: boolean): unknown =>
      asWritten ? edits.push({op: 'delete', entity, id, fields: {}}) : spared++;

    await eachPaced(people, ({id, print}) => {
      const record = owned(id);
      return record && judge('returnVisit', id, isAsWritten(record, print));
    });
    await eachPaced(
      own.flatMap(({visits}) => visits),
      ({id, rvId, print}) => {
        const visit = owned(rvId)?.visits.find(other => other.id === id);
        return visit && judge('visit', id, visitPrint(visit) === print);
      },
    );
    for (const [index, some] of chunk(edits, EDITS_PER_WRITE).entries()) {
      report(index * EDITS_PER_WRITE, edits.length);
      await nextTurn();
      await store.write(...some);
    }
    const gone = people.filter(({id}) => !store.getState().records.has(id));
    await stopCounting(preferences, {keys: gone.map(({id}) => keptKeyOf(id))});
    await importLog.save(null);
    return spared;
  });
