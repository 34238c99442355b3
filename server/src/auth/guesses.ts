/**
 * Checks a typed code. A phone may change network between asking and typing, so other clients' codes count too.
 * Each code that a wrong guess is compared with is one chance in a million, and the limits count those chances.
 */
import type {Query} from '../database/transactions.ts';
import {HttpError} from '../http/errors.ts';
import {CODE_MINUTES, type Caller} from './codes.ts';
import {refusalAt, waitTurn, windowStart, type Counted} from './limits.ts';
import type {Secret} from './secret.ts';

const TRIES_PER_CODE = 5;
const CHANCES_PER_CLIENT = 10;
const CHANCES_PER_ADDRESS = 25;
/** The last of an address's chances are only for clients that try their own code. */
const CHANCES_AT_OTHERS_CODES = CHANCES_PER_ADDRESS - TRIES_PER_CODE;
/** The user's, and two of a stranger who has both IPv4 and IPv6. */
const CODES_COMPARED = 3;

interface LiveCode {
  id: string;
  own: boolean;
  matches: boolean;
}

/** Each client's latest code for the address, while it works: the caller's own first, then the newest. */
const liveCodes = (query: Query, hashes: Buffer[]): Promise<LiveCode[]> =>
  query(
    `SELECT id, client_hash = $2 AS own, code_hash = $3 AS matches
     FROM (
       SELECT DISTINCT ON (client_hash) * FROM private.sign_in_codes WHERE email_hash = $1 ORDER BY client_hash, id DESC
     ) latest
     WHERE NOT used AND created_at > $4 ORDER BY own DESC, id DESC`,
    [...hashes, new Date(Date.now() - CODE_MINUTES * 60_000)],
  );

/** Returns its refusal, because throwing it would roll back the count of guesses. */
export async function redeemCode(
  query: Query,
  secret: Secret,
  caller: Caller,
  typed: string,
): Promise<HttpError | null> {
  const [email, client] = [secret('email', caller.email), secret('client', caller.client)];
  await waitTurn(query, email);
  const spent = await query<Counted & {codeId: string; own: boolean}>(
    `SELECT created_at AS at, code_id AS "codeId", client_hash = $2 AS own
     FROM private.sign_in_guesses WHERE email_hash = $1 AND created_at > $3 ORDER BY at DESC`,
    [email, client, windowStart()],
  );
  const spentByClient = spent.filter(chance => chance.own);
  const codes = (await liveCodes(query, [email, client, secret('code', caller.email, typed)]))
    .filter(({id}) => spentByClient.filter(({codeId}) => codeId === id).length < TRIES_PER_CODE)
    .slice(0, CODES_COMPARED);

  const refusalFor = ({own}: LiveCode, alreadyCompared: number): HttpError | undefined =>
    refusalAt(CHANCES_PER_CLIENT - alreadyCompared, spentByClient, 'rate_limited.guesses') ??
    refusalAt((own ? CHANCES_PER_ADDRESS : CHANCES_AT_OTHERS_CODES) - alreadyCompared, spent, 'rate_limited.guesses');
  const compared = codes.filter((code, place) => !refusalFor(code, place));
  if (compared.length === 0) {
    return (codes[0] && refusalFor(codes[0], 0)) ?? new HttpError(400, 'code_expired', {field: 'code'});
  }

  const match = compared.find(code => code.matches);
  if (match) {
    await query('UPDATE private.sign_in_codes SET used = true WHERE id = $1', [match.id]);
    return null;
  }
  await query(
    `INSERT INTO private.sign_in_guesses (email_hash, client_hash, code_id, created_at)
     VALUES ($1, $2, unnest($3::bigint[]), $4)`,
    [email, client, compared.map(({id}) => id), new Date()],
  );
  return new HttpError(400, 'wrong_code.email', {field: 'code'});
}
