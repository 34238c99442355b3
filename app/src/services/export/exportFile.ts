import {owedVisit, type Crossable, type Day, type Instant} from '@rvt/rules';
import sortBy from 'lodash/sortBy';
import {t, tPlain} from '../../i18n';
import type {Snapshot} from '../../types';
import {labelOf} from '../../utils/describeChange';
import {ownedIn} from '../../utils/owned';
import type {OutgoingFile} from '../files/types';
import {eachPaced} from '../pacer';
import {csvOf} from './csv';
import {FORMAT, VERSION, rvFieldsOf, visitFieldsOf, type ExportedRv} from './ownFormat';

/** Crossed text that nobody has settled yet. An import adds it to the notes. */
function otherVersionsOf(entity: 'returnVisit' | 'visit', {crossed}: Crossable): {otherVersions?: string} {
  const lines = crossed?.map(({field, text}) => tPlain('crossing.exported', {field: labelOf(entity, field), text}));
  return lines ? {otherVersions: lines.join('\n')} : {};
}

/** Oldest first. Only what the user owns: never a borrowed record, nor one that they see as an overseer. */
async function exportedFrom(snapshot: Snapshot): Promise<ExportedRv[]> {
  const {me, members} = snapshot.account;
  const names = new Map(members.map(({id, displayName}) => [id, displayName]));
  const nameOf = (id: string | null): string => names.get(id ?? '') ?? t('common.formerMember');
  const exported: ExportedRv[] = [];
  await eachPaced(
    sortBy(ownedIn(snapshot), ({rv}) => rv.createdAt),
    record => {
      const visits = record.visits.map(visit => ({
        id: visit.id,
        createdAt: visit.createdAt,
        ...visitFieldsOf(visit),
        ...otherVersionsOf('visit', visit),
        ...(visit.publisherId !== me.id && {publisherName: nameOf(visit.publisherId)}),
        ...(visit.partnerId !== null && {
          partnerName: visit.partnerId === me.id ? me.displayName : nameOf(visit.partnerId),
        }),
      }));
      exported.push({
        id: record.rv.id,
        createdAt: record.rv.createdAt,
        ...rvFieldsOf(record),
        ...otherVersionsOf('returnVisit', record.rv),
        nextVisitOwed: owedVisit(record) !== null,
        visits: visits.reverse(),
      });
    },
  );
  return exported;
}

export async function exportFile(
  kind: 'json' | 'csv',
  snapshot: Snapshot,
  now: Instant,
  today: Day,
): Promise<OutgoingFile> {
  const returnVisits = await exportedFrom(snapshot);
  const name = `return-visits-${today}.${kind}`;
  return kind === 'csv'
    ? {name, mimeType: 'text/csv', text: await csvOf(returnVisits)}
    : {
        name,
        mimeType: 'application/json',
        text: JSON.stringify({format: FORMAT, version: VERSION, exportedAt: now, returnVisits}, null, 1),
      };
}
