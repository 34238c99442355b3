import {LIMITS} from '@rvt/rules';
import type {Snapshot} from '../../types';
import type {ImportHistory} from '../../types/imports';
import {ownedIn} from '../../utils/owned';
import {eachPaced} from '../pacer';
import type {FittedPerson, FittedVisit} from './fit';
import {lackedBy, matchPeople, type Match} from './matching';
import {Refusal} from './refusal';

/** A person in the file, with the visits to add to their `record`, or to a new one. */
export interface Addition extends Match {
  visits: FittedVisit[];
}

function additionOf(match: Match): Addition {
  const {person, record} = match;
  const visits = record
    ? lackedBy(record, person.visits)
    : [...person.visits.flatMap(visit => [visit, ...visit.further]), ...person.further];
  if (visits.length + (record?.visits.length ?? 0) > LIMITS.visitsPerReturnVisit) {
    throw new Refusal('tooManyVisits', {limit: LIMITS.visitsPerReturnVisit, name: person.fields.alias});
  }
  return {...match, visits};
}

/** Refuses here what the server would refuse one record at a time. */
export async function additionsFor(
  people: FittedPerson[],
  snapshot: Snapshot,
  {batches}: ImportHistory,
): Promise<Addition[]> {
  const owned = ownedIn(snapshot);
  const imported = batches.flatMap(batch => batch.people).filter(({id}) => snapshot.records.has(id));
  const matches = await matchPeople(people, owned, new Map(imported.map(({origin, id}) => [origin, id])));
  if (owned.length + matches.filter(({record}) => !record).length > LIMITS.returnVisitsPerUser) {
    throw new Refusal('tooManyPeople', {limit: LIMITS.returnVisitsPerUser});
  }
  const additions: Addition[] = [];
  await eachPaced(matches, match => additions.push(additionOf(match)));
  return additions;
}
