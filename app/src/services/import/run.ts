/** Writes an import. It can be run again after a kill. */
import {fulfils, type Instant} from '@rvt/rules';
import sumBy from 'lodash/sumBy';
import type {Edit} from '../../types';
import type {ImportBatch, ImportRun} from '../../types/imports';
import {nextTurn} from '../pacer';
import {additionsFor, type Addition} from './additions';
import type {FittedPerson} from './fit';
import {personPrint, visitPrint} from './prints';
import {EDITS_PER_WRITE, showing, type Target} from './work';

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
