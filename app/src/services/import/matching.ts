/** Finds which of a file's people, and of their visits, are already here. */
import {dayOf, fold} from '@rvt/rules';
import countBy from 'lodash/countBy';
import type {RvRecord} from '../../types';
import {eachPaced} from '../pacer';
import {fingerprint} from './fingerprint';
import type {FittedPerson, FittedVisit} from './fit';
import type {VisitFields} from './types';

export interface Match {
  person: FittedPerson;
  /** Stands for this person in this file, at every import of it. */
  origin: string;
  record?: RvRecord;
}

type Known = Pick<FittedPerson['fields'], 'alias' | 'locationText' | 'contact' | 'notes'>;

const squeezed = (text?: string | null): string => fold(text ?? '').replace(/[\p{P}\s]/gu, '');
const byDoor = ({alias, locationText}: Known): string => `${squeezed(alias)} ${squeezed(locationText)}`;
const byDetails = (fields: Known): string => `${byDoor(fields)} ${squeezed(fields.contact)} ${squeezed(fields.notes)}`;

/**
 * A record is matched once, by the surest sign first: its own id, an earlier import (which holds however the record has
 * been edited since), all its details, and then its name and address alone. So two Marias stay two.
 */
export async function matchPeople(
  people: FittedPerson[],
  owned: RvRecord[],
  origins: Map<string, string>,
): Promise<Match[]> {
  const free = new Map(owned.map(record => [record.rv.id, record]));
  const matches: Match[] = [];
  const alike = new Map<string, number>();
  await eachPaced(people, person => {
    const key = person.id ?? byDetails(person.fields);
    alike.set(key, (alike.get(key) ?? 0) + 1);
    // A short id such as "1" may be another person's in another file.
    const sign = person.id && person.id.length < 16 ? `${key} ${squeezed(person.fields.alias)}` : key;
    matches.push({person, origin: fingerprint([sign, alike.get(key)])});
  });

  async function matchBy(find: (match: Match) => string | undefined): Promise<void> {
    await eachPaced(free.size > 0 ? matches.filter(({record}) => !record) : [], match => {
      match.record = free.get(find(match) ?? '');
      free.delete(match.record?.rv.id ?? '');
    });
  }

  async function matchByKey(
    keyOf: (fields: Known) => string,
    applies: (person: FittedPerson) => boolean,
  ): Promise<void> {
    const ids = new Map<string, string[]>();
    await eachPaced(free.values(), ({rv}) => {
      const key = keyOf(rv);
      (ids.get(key) ?? ids.set(key, []).get(key)!).push(rv.id);
    });
    await matchBy(({person}) => (applies(person) ? ids.get(keyOf(person.fields))?.shift() : undefined));
  }

  await matchBy(({person}) => person.id);
  await matchBy(({origin}) => origins.get(origin));
  await matchByKey(byDetails, () => true);
  await matchByKey(byDoor, ({hasAddress}) => hasAddress);
  await matchByKey(
    fields => `${squeezed(fields.alias)} ${squeezed(fields.contact)}`,
    ({fields}) => Boolean(fields.contact),
  );
  return matches;
}

const byContent = ({visitedAt, outcome, topic, notes}: VisitFields): string =>
  [dayOf(visitedAt), outcome, topic ?? '', notes ?? ''].join('\n');

/** The visits that a record lacks. One whose words were corrected since it was imported is known by its day. */
export function lackedBy({visits: held}: RvRecord, visits: FittedVisit[]): FittedVisit[] {
  const sameContent = countBy(held, byContent);
  const sameDay = countBy(held, ({visitedAt}) => dayOf(visitedAt));
  const takeFrom = (counts: Record<string, number>, key: string): boolean =>
    (counts[key] ?? 0) > 0 && Boolean(counts[key]!--);
  return visits
    .flatMap(visit => [visit, ...visit.further])
    .filter(({fields}) => !(takeFrom(sameContent, byContent(fields)) && takeFrom(sameDay, dayOf(fields.visitedAt))))
    .filter(({fields}) => !takeFrom(sameDay, dayOf(fields.visitedAt)));
}
