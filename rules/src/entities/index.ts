/** What follows from the declarations. */
import {ENTITIES} from './declarations.ts';
import type {Declaration, Field} from './field.ts';

export type {CrossedText} from './crossed.ts';
export {ENTITIES, type Declaration, type Field};

export type Entity = keyof typeof ENTITIES;
export type Op = Declaration['ops'][number];

type Declared<E extends Entity> = (typeof ENTITIES)[E]['fields'];
type TypeOf<F> = F extends {type?: infer T} ? Exclude<T, undefined> : never;

/** The names of an entity's fields whose declaration matches `Like`. */
export type NameOf<E extends Entity, Like> = E extends Entity
  ? {[Name in keyof Declared<E>]: Declared<E>[Name] extends Like ? Name : never}[keyof Declared<E>]
  : never;

type Without<E extends Entity, Like> = {
  [Name in keyof Declared<E> as Declared<E>[Name] extends Like ? never : Name]: TypeOf<Declared<E>[Name]>;
};

/** The records as they cross the wire and rest on the phone. */
export type Rows = {[E in Entity]: {id: string} & Without<E, {guarded: true}>};
/** What a phone may write. The server sets everything else. */
export type Fields = {[E in Entity]: Without<E, {setBy: 'server'}>};

export type ReturnVisit = Rows['returnVisit'];
export type Visit = Rows['visit'];
export type User = Rows['user'];
export type AvailabilitySlot = Rows['availabilitySlot'];
export type Alert = Rows['alert'];
export type InterventionNote = Rows['interventionNote'];

export type NamedField = Field & {name: string};

export const ENTITY_NAMES = Object.keys(ENTITIES) as Entity[];

export const byEntity = <T>(make: (entity: Entity) => T): Record<Entity, T> =>
  Object.fromEntries(ENTITY_NAMES.map(entity => [entity, make(entity)])) as Record<Entity, T>;

export const fieldsOf = (entity: Entity): NamedField[] =>
  Object.entries<Field>(ENTITIES[entity].fields).map(([name, field]) => ({...field, name}));

/** What a create or an update may name. */
export const writableFields = (entity: Entity, op: 'create' | 'update'): NamedField[] =>
  fieldsOf(entity).filter(({setBy}) => setBy === 'phone' || (setBy === 'creator' && op === 'create'));

export const writableNames = (entity: Entity, op: 'create' | 'update'): string[] =>
  writableFields(entity, op).map(({name}) => name);

/** The fields that hold what a user typed. */
export const typedFields = (entity: Entity): NamedField[] => fieldsOf(entity).filter(({kind}) => kind === 'text');

export const columnOf = (name: string): string => name.replace(/[A-Z]/g, '_$&').toLowerCase();

const INITIAL = byEntity(entity =>
  Object.fromEntries(
    fieldsOf(entity)
      .filter(({initial, guarded}) => initial !== undefined && !guarded)
      .map(({name, initial}) => [name, initial]),
  ),
);

/** Fills in what a new row leaves out, or what was declared after the row was stored. */
export const withDefaults = <E extends Entity>(entity: E, row: Partial<Rows[E]>): Rows[E] =>
  // A spread would give each row a shape of its own in V8, at several times the cost.
  Object.assign({}, INITIAL[entity], row) as Rows[E];
