/** The limits on signing in are counted in the database, so they hold across processes and restarts. */
import type {Query} from '../database/transactions.ts';
import {TooManyRequests, type RateLimit} from '../http/errors.ts';

const WINDOW_MS = 15 * 60_000;

/** They hold only keyed hashes, which mean nothing to another installation, so backups leave them out. */
export const SIGN_IN_TABLES = ['private.sign_in_codes', 'private.sign_in_guesses', 'private.join_code_guesses'];

export interface Counted {
  at: Date;
}

export const windowStart = (): Date => new Date(Date.now() - WINDOW_MS);

/** Until the transaction ends, so that requests which arrive together are counted one after another. */
export const waitTurn = (query: Query, hash: Buffer): Promise<unknown> =>
  query('SELECT pg_advisory_xact_lock($1)', [hash.readBigInt64BE()]);

/** `counted` holds the window's events, newest first. */
export function refusalAt(limit: number, counted: Counted[], name: RateLimit): TooManyRequests | undefined {
  const blocking = counted[limit - 1];
  return blocking && new TooManyRequests(name, blocking.at.getTime() + WINDOW_MS - Date.now());
}

export async function forgetOldSignIns(query: Query): Promise<void> {
  for (const table of SIGN_IN_TABLES) {
    await query(`DELETE FROM ${table} WHERE created_at <= $1`, [windowStart()]);
  }
}
