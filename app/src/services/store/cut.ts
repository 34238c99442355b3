/** A page of a pull may end among the rows of one RV. That RV is held back until a later page completes it. */
import type {Page} from '@rvt/rules';
import type {RvRecord} from '../../types';
import {recordsIn} from './records';

type Part = Omit<Page, 'done'>;

/** The rows so far, and where to go on. */
export interface Cut {
  record: RvRecord;
  resume: string;
}

const withRowsOf = (record: RvRecord, page: Part): Part => ({
  ...page,
  visits: [...record.visits, ...page.visits],
  transfers: [...record.transfers, ...page.transfers],
  partnerRequests: [...record.partnerRequests, ...page.partnerRequests],
  alerts: [...record.alerts, ...page.alerts],
  interventionNotes: [...record.interventionNotes, ...page.interventionNotes],
});

/** The records that a page completes, and its own cut. `resumed` is the cut that it went on from. */
export function readPage(page: Part, resumed?: Cut): {records: Map<string, RvRecord>; cut?: Cut} {
  const records = recordsIn(resumed ? withRowsOf(resumed.record, page) : page);
  const begun = resumed?.record.rv;
  // Rows of two revisions make no record, so an RV that has changed is fetched from its start.
  if (begun && records.get(begun.id)?.rv.revision !== begun.revision) {
    records.delete(begun.id);
  }
  const record = page.resume && records.get(page.returnVisits.at(-1)!.id);
  if (!record) {
    return {records};
  }
  records.delete(record.rv.id);
  return {records, cut: {record, resume: page.resume!}};
}
