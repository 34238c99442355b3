/** Tells whether a record is still as an import wrote it. */
import {writableFields} from '@rvt/rules';
import isEqual from 'lodash/isEqual';
import {fingerprint} from './fingerprint';

type Entity = 'returnVisit' | 'visit';

const DECLARED = {returnVisit: writableFields('returnVisit', 'update'), visit: writableFields('visit', 'update')};

/** The server gives an object's keys back in an order of its own. */
const steady = (value: unknown): unknown =>
  Array.isArray(value) ? value.map(item => Object.entries(item).sort()) : value;

/** Leaves out what is as a new record has it, so that a field declared later changes no print. */
const contentOf = (entity: Entity, fields: object): unknown[] =>
  DECLARED[entity].flatMap(({name, initial}) => {
    const value: unknown = fields[name as keyof object];
    return value === undefined || isEqual(value, initial) ? [] : [name, steady(value)];
  });

export const visitPrint = (fields: object): string => fingerprint(contentOf('visit', fields));

export const personPrint = (fields: object, visits: object[]): string =>
  fingerprint([
    contentOf('returnVisit', fields),
    visits.map(visit => JSON.stringify(contentOf('visit', visit))).sort(),
  ]);
