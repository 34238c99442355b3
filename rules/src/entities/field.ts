/** The words in which `declarations.ts` is written. */
import type Joi from 'joi';

/** What a field holds. `type` is for the compiler only. */
export interface Value<T = unknown, Kind extends string = string> {
  kind: Kind;
  schema: Joi.Schema;
  /** In characters, for typed text. */
  limit?: number;
  type?: T;
}

export interface Field extends Partial<Value> {
  /** `creator` is the phone too, but only when it makes the record. */
  setBy: 'phone' | 'creator' | 'server';
  /** What a new record holds until it is set. Without one, a create must give a phone's field. */
  initial?: unknown;
  /** Written only by a change that names it, since a trigger guards it, and never sent back. */
  guarded?: boolean;
}

export interface Declaration {
  table: string;
  /** What a phone may ask for. Whether this user may is up to the policies. */
  ops: readonly ('create' | 'update' | 'delete')[];
  /** Each is the column of the same name in snake case. Every record also has an `id`. */
  fields: Record<string, Field>;
}

type Written<T, Kind extends string> = Value<T, Kind> & {setBy: 'phone'; initial?: T};
type Derived<T> = {setBy: 'server'; kind?: string; initial?: T; type?: T};

export const required = <T, Kind extends string>(value: Value<T, Kind>): Written<T, Kind> => ({
  ...value,
  setBy: 'phone',
});

export const optional = <T, Kind extends string>(value: Value<T, Kind>, initial: NoInfer<T>): Written<T, Kind> => ({
  ...required(value),
  initial,
});

export const nullable = <T, Kind extends string>(value: Value<T, Kind>): Written<T | null, Kind> =>
  optional<T | null, Kind>({...value, schema: value.schema.allow(null)}, null);

export const fixed = <T>(value: Value<T>): Value<T> & {setBy: 'creator'} => ({...value, setBy: 'creator'});

export const fixedOrNull = <T>(value: Value<T>): Value<T | null> & {setBy: 'creator'; initial: null} => ({
  ...nullable(value),
  setBy: 'creator',
  initial: null,
});

export const guarded = <F extends Field>(field: F): F & {guarded: true} => ({...field, guarded: true});

export const byServer = <T>(initial?: T): Derived<T> => ({setBy: 'server', initial});

export const instantByServer = <T = string>(initial?: T): Derived<NoInfer<T>> => ({
  ...byServer(initial),
  kind: 'instant',
});
