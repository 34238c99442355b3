import {createHmac} from 'node:crypto';
import type {Query} from '../database/transactions.ts';

/** A hash that only this installation can compute. The first part names its purpose. */
export type Secret = (...parts: string[]) => Buffer;

export async function readSecret(query: Query): Promise<Secret> {
  const [{value}] = (await query('SELECT value FROM private.secret')) as [{value: string}];
  return (...parts) => createHmac('sha256', value).update(JSON.stringify(parts)).digest();
}
