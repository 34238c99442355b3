import {PAGE_LIMITS, RECORD_LISTS, type Page, type RecordLists, type Version} from '@rvt/rules';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import type {RvRecord} from '../../types';
import {recordsIn} from './records';

/** A typical RV is no smaller, so more ids than fit by this would be sent for nothing. */
const BYTES_PER_RV = 1_000;

type Row = {id: string; rvId?: string};

/** The rows of an RV that a page ended in, and where to go on. */
interface Cut extends Version {
  pieces: RecordLists[];
  resume: string;
}

const rowsOf = (lists: RecordLists, rvId: string): RecordLists =>
  mapValues(pick(lists, RECORD_LISTS), (rows: Row[]) => rows.filter(row => (row.rvId ?? row.id) === rvId)) as never;

const joined = (pieces: RecordLists[]): RecordLists =>
  Object.fromEntries(RECORD_LISTS.map(list => [list, pieces.flatMap<Row>(piece => piece[list])])) as never;

/** The RVs that a pull has named and not yet brought. It is not stored: after a kill, a repair finds them again. */
export class Backlog {
  /** Highest priority first. */
  readonly revisions = new Map<string, number>();
  private cut: Cut | undefined;

  clear(): void {
    this.revisions.clear();
    this.cut = undefined;
  }

  nextRequest(room: number): {ids: string[]; room: number; resume?: string} {
    if (this.cut && !this.revisions.has(this.cut.id)) {
      this.cut = undefined;
    }
    const ids = new Set(this.cut && [this.cut.id]);
    for (const id of this.revisions.keys()) {
      if (ids.add(id).size >= Math.min(PAGE_LIMITS.ids, room / BYTES_PER_RV)) {
        break;
      }
    }
    return {ids: [...ids], room, resume: this.cut?.resume};
  }

  /** The records that this page completes. `resumed` says that it went on from the last cut. */
  recordsFrom(page: Omit<Page, 'done'>, resumed: boolean): Map<string, RvRecord> {
    const records = recordsIn(page);
    const before = resumed ? this.cut : undefined;
    const last = page.resume ? page.returnVisits.at(-1) : undefined;
    if (resumed) {
      this.cut = undefined;
    }
    if (last) {
      records.delete(last.id);
      this.cut = {id: last.id, revision: last.revision, pieces: [rowsOf(page, last.id)], resume: page.resume!};
    }
    if (before) {
      records.delete(before.id);
      const unchanged = page.returnVisits.some(({id, revision}) => id === before.id && revision === before.revision);
      if (before.id === last?.id) {
        // Pieces of two revisions make no record, so an RV that has changed is fetched from its start.
        this.cut = unchanged ? {...this.cut!, pieces: [...before.pieces, rowsOf(page, before.id)]} : undefined;
      } else if (unchanged) {
        records.set(before.id, recordsIn(joined([...before.pieces, rowsOf(page, before.id)])).get(before.id)!);
      }
    }
    return records;
  }
}
