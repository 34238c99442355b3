/** Who may open an account. */
import type {Query} from '../database/transactions.ts';
import {HttpError} from '../http/errors.ts';
import type {Settings} from '../settings.ts';
import {refusalAt, waitTurn, windowStart, type Counted} from './limits.ts';
import type {Secret} from './secret.ts';

/** Different ones, so that a whole hall can try last month's code. */
const WRONG_JOIN_CODES_PER_CLIENT = 30;

/**
 * The same for every address, known or not. Past the limit a right code is refused too, or guessing could go on.
 * Returns its refusal, because throwing it would roll back the count of guesses.
 */
export async function checkJoinCode(
  query: Query,
  secret: Secret,
  client: string,
  code: string,
): Promise<HttpError | null> {
  const clientHash = secret('client', client);
  await waitTurn(query, clientHash);
  const wrong = await query<Counted>(
    'SELECT created_at AS at FROM private.join_code_guesses WHERE client_hash = $1 AND created_at > $2 ORDER BY at DESC',
    [clientHash, windowStart()],
  );
  const refusal = refusalAt(WRONG_JOIN_CODES_PER_CLIENT, wrong, 'rate_limited.join_codes');
  if (refusal || (await query('SELECT FROM join_codes WHERE code = $1', [code])).length > 0) {
    return refusal ?? null;
  }
  await query(
    `INSERT INTO private.join_code_guesses (client_hash, code_hash, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (client_hash, code_hash) DO UPDATE SET created_at = $3`,
    [clientHash, secret('join code', code), new Date()],
  );
  return new HttpError(404, 'unknown_join_code', {field: 'joinCode'});
}

export async function adviceOnFirstAccount(query: Query, {signUp}: Settings): Promise<string | undefined> {
  if (signUp === 'open' || (await query('SELECT FROM users LIMIT 1')).length > 0) {
    return undefined;
  }
  return signUp.length === 0
    ? 'Nobody can sign in yet. Set SIGN_UP to your own email address and restart.'
    : `There are no accounts yet. Sign in as ${signUp.join(' or ')}, create a group, and invite the others.`;
}
