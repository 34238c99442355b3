/** A file may have been edited by hand, so nothing in it is taken to have the shape that it should. */
import isPlainObject from 'lodash/isPlainObject';
import {Refusal} from './refusal';
import type {Extra} from './types';

export type Json = Record<string, unknown>;

export const objectIn = (value: unknown): Json => (isPlainObject(value) ? (value as Json) : {});

export function listIn(value: unknown): Json[] {
  const list = value ?? [];
  if (!Array.isArray(list) || !list.every(isPlainObject)) {
    throw new Refusal('brokenJson');
  }
  return list;
}

export const textIn = (value: unknown): string =>
  typeof value === 'object' && value !== null ? JSON.stringify(value) : String(value ?? '');

export const extrasIn = (others: Json): Extra[] =>
  Object.entries(others).flatMap(([label, value]) => (textIn(value) ? [{label, text: textIn(value)}] : []));
