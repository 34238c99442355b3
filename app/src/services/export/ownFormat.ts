/** The JSON export. docs/import-export.md describes it. */
import {writableNames, type Fields, type Instant} from '@rvt/rules';
import type {RvRecord} from '../../types';

export const FORMAT = 'return-visit-tracker';
export const VERSION = 1;

type Kept = {id: string; createdAt: Instant; otherVersions?: string};

export type ExportedVisit = Kept &
  Omit<Fields['visit'], 'rvId' | 'claimantId'> & {publisherName?: string; partnerName?: string};
export type ExportedRv = Kept & Fields['returnVisit'] & {nextVisitOwed: boolean; visits: ExportedVisit[]};

/** Whatever a phone may write is exported, so a newly declared field cannot be forgotten. */
function picker<Picked>(entity: 'returnVisit' | 'visit'): (row: object) => Picked {
  const names = writableNames(entity, 'update');
  return row => Object.fromEntries(names.map(name => [name, row[name as keyof object]])) as Picked;
}

const pickRv = picker<Fields['returnVisit']>('returnVisit');

export const rvFieldsOf = ({rv}: RvRecord): Fields['returnVisit'] => ({
  ...pickRv(rv),
  archived: rv.status === 'archived',
});
export const visitFieldsOf = picker<Omit<Fields['visit'], 'rvId' | 'claimantId'>>('visit');
