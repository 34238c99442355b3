/** Gathers the flat lists of a pull into one record for each RV. */
import {
  withDefaults,
  type Entity,
  type Instant,
  type RecordLists,
  type ReturnVisit,
  type Rows,
  type Visit,
} from '@rvt/rules';
import groupBy from 'lodash/groupBy';
import type {Marked, RvRecord} from '../../types';

/** Spoils the checksum until a pull brings the real revision or drops the record. Zero would let it go unnoticed. */
export const UNKNOWN_REVISION = -1;

type Created = {id: string; createdAt: Instant};

const descending = (a: string, b: string): number => Number(a < b) - Number(a > b);

export const byNewest = (a: Created, b: Created): number =>
  descending(a.createdAt, b.createdAt) || descending(a.id, b.id);

export const byLatestVisit = (a: Visit, b: Visit): number => descending(a.visitedAt, b.visitedAt) || byNewest(a, b);

export const emptyRecord = (rv: ReturnVisit): RvRecord => ({
  rv,
  visits: [],
  transfers: [],
  partnerRequests: [],
  alerts: [],
  interventionNotes: [],
  pending: false,
});

export function withNewFields(record: RvRecord): RvRecord {
  const filled = <E extends Entity, Row extends Rows[E]>(entity: E, rows: Row[]): Row[] =>
    rows.map(row => withDefaults(entity, row) as Row);
  return {
    ...emptyRecord(record.rv),
    ...record,
    rv: withDefaults('returnVisit', record.rv),
    visits: filled('visit', record.visits),
    alerts: filled('alert', record.alerts),
    interventionNotes: filled('interventionNote', record.interventionNotes),
  };
}

/** With the spread first, V8 gives every copy a shape of its own, and each later read is many times slower. */
const synced = <Row>(row: Row): Marked<Row> => ({pending: false, ...row});

function underEach<Row extends Created & {rvId: string}>(
  rows: Row[],
  order: (a: Row, b: Row) => number = byNewest,
): (rvId: string) => Row[] {
  const groups = groupBy(rows, row => row.rvId);
  return rvId => groups[rvId]?.sort(order) ?? [];
}

export function recordsIn(pull: RecordLists): Map<string, RvRecord> {
  const visitsOf = underEach(pull.visits.map(synced), byLatestVisit);
  const transfersOf = underEach(pull.transfers);
  const requestsOf = underEach(pull.partnerRequests);
  const alertsOf = underEach(pull.alerts);
  const notesOf = underEach(pull.interventionNotes.map(synced));
  return new Map(
    pull.returnVisits.map(rv => [
      rv.id,
      {
        rv,
        visits: visitsOf(rv.id),
        transfers: transfersOf(rv.id),
        partnerRequests: requestsOf(rv.id),
        alerts: alertsOf(rv.id),
        interventionNotes: notesOf(rv.id),
        pending: false,
      },
    ]),
  );
}

/** The transfers or partner requests of a pull that are about RVs out of the user's sight. */
export const outOfSight = <Row extends Created & {rvId: string}>(rows: Row[], inSight: ReadonlySet<string>): Row[] =>
  rows.filter(({rvId}) => !inSight.has(rvId)).sort(byNewest);
