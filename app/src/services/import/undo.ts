/** Takes the last import back. It can be run again after a kill. */
import {keptKeyOf} from '@rvt/rules';
import chunk from 'lodash/chunk';
import type {Edit, RvRecord} from '../../types';
import {rvFieldsOf} from '../export/ownFormat';
import {stopCounting} from '../keptShares';
import {eachPaced, nextTurn} from '../pacer';
import {personPrint, visitPrint} from './prints';
import {EDITS_PER_WRITE, showing, type Target} from './work';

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
