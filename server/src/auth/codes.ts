/** One-time codes. Their limits are counted in the database, so they hold across processes and restarts. */
import {randomInt} from 'node:crypto';
import type {Query} from '../database/transactions.ts';
import {HttpError, TooManyRequests, type RateLimit} from '../http/errors.ts';
import type {Secret} from './secret.ts';

export const CODE_MINUTES = 10;
const TRIES = 5;
const WINDOW_MS = 15 * 60_000;
const CODES_PER_EMAIL = 5;
/** A hundred people on one Wi-Fi, each asking three times. */
const CODES_PER_CLIENT = 300;

const windowStart = (): Date => new Date(Date.now() - WINDOW_MS);

async function enforceLimit(
  query: Query,
  column: 'email_hash' | 'client_hash',
  hash: Buffer,
  limit: number,
  what: RateLimit,
): Promise<void> {
  await query('SELECT pg_advisory_xact_lock($1)', [hash.readBigInt64BE()]);
  const [blocking] = await query<{at: Date}>(
    `SELECT created_at AS at FROM private.sign_in_codes
     WHERE ${column} = $1 AND created_at > $2 ORDER BY created_at DESC OFFSET $3 LIMIT 1`,
    [hash, windowStart(), limit - 1],
  );
  if (blocking) {
    throw new TooManyRequests(what, blocking.at.getTime() + WINDOW_MS - Date.now());
  }
}

export async function enforceCodeLimits(query: Query, secret: Secret, email: string, client: string): Promise<void> {
  await enforceLimit(query, 'client_hash', secret('client', client), CODES_PER_CLIENT, 'rate_limited.network');
  await enforceLimit(query, 'email_hash', secret('email', email), CODES_PER_EMAIL, 'rate_limited.email');
}

/** The new code replaces any earlier one for that address. */
export async function issueCode(
  query: Query,
  secret: Secret,
  email: string,
  client: string,
): Promise<{id: string; code: string}> {
  // From 1, so that it is never the demo's code.
  const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
  const [{id}] = (await query(
    `INSERT INTO private.sign_in_codes (email_hash, client_hash, code_hash, created_at)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [secret('email', email), secret('client', client), secret('code', email, code), new Date()],
  )) as [{id: string}];
  return {id, code};
}

/** A code that could not be sent does not count against its address, unless someone has already guessed at it. */
export async function withdrawCode(query: Query, id: string): Promise<void> {
  await query('DELETE FROM private.sign_in_codes WHERE id = $1 AND tries = 0', [id]);
}

/** Returns its refusal, because throwing it would roll back the count of tries. */
export async function redeemCode(query: Query, secret: Secret, email: string, code: string): Promise<HttpError | null> {
  const [tried] = await query<{used: boolean}>(
    `UPDATE private.sign_in_codes SET tries = tries + 1, used = code_hash = $2
     WHERE id = (SELECT max(id) FROM private.sign_in_codes WHERE email_hash = $1)
       AND NOT used AND tries < $3 AND created_at > $4
     RETURNING used`,
    [secret('email', email), secret('code', email, code), TRIES, new Date(Date.now() - CODE_MINUTES * 60_000)],
  );
  if (!tried) {
    return new HttpError(400, 'code_expired', {field: 'code'});
  }
  return tried.used ? null : new HttpError(400, 'wrong_code.email', {field: 'code'});
}

export async function forgetOldCodes(query: Query): Promise<void> {
  await query('DELETE FROM private.sign_in_codes WHERE created_at <= $1', [windowStart()]);
}
