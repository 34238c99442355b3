/** Issues one-time codes. Each belongs to the client that asked for it, so nobody can replace or use up another's. */
import {randomBytes, randomInt} from 'node:crypto';
import type {Query} from '../database/transactions.ts';
import {mailboxOf} from './addresses.ts';
import {refusalAt, waitTurn, windowStart, type Counted} from './limits.ts';
import type {Secret} from './secret.ts';

export const CODE_MINUTES = 10;
const CODES_PER_CLIENT_AND_MAILBOX = 5;
const CODES_PER_MAILBOX = 15;
/** A hundred people on one Wi-Fi, each asking three times. */
const CODES_PER_CLIENT = 300;

export interface Caller {
  email: string;
  client: string;
}

export async function enforceCodeLimits(query: Query, secret: Secret, {email, client}: Caller): Promise<void> {
  const hashes = [secret('client', client), secret('mailbox', mailboxOf(email))];
  for (const hash of hashes) {
    await waitTurn(query, hash);
  }
  const asked = await query<Counted & {byClient: boolean; forMailbox: boolean}>(
    `SELECT created_at AS at, client_hash = $1 AS "byClient", mailbox_hash = $2 AS "forMailbox"
     FROM private.sign_in_codes WHERE (client_hash = $1 OR mailbox_hash = $2) AND created_at > $3 ORDER BY at DESC`,
    [...hashes, windowStart()],
  );
  const byClient = asked.filter(code => code.byClient);
  const forMailbox = asked.filter(code => code.forMailbox);
  const both = byClient.filter(code => code.forMailbox);
  const refusal =
    refusalAt(CODES_PER_CLIENT, byClient, 'rate_limited.network') ??
    refusalAt(CODES_PER_CLIENT_AND_MAILBOX, both, 'rate_limited.email') ??
    refusalAt(CODES_PER_MAILBOX, forMailbox, 'rate_limited.email');
  if (refusal) {
    throw refusal;
  }
}

/**
 * The new code replaces this client's earlier one for the address. An address that is not admitted gets one that
 * nothing matches, so that every limit and answer treats it like any other.
 */
export async function issueCode(
  query: Query,
  secret: Secret,
  {email, client}: Caller,
  admitted: boolean,
): Promise<{id: string; code: string}> {
  // From 1, so that it is never the demo's code.
  const code = admitted ? String(randomInt(1, 1_000_000)).padStart(6, '0') : randomBytes(16).toString('hex');
  const [{id}] = (await query(
    `INSERT INTO private.sign_in_codes (email_hash, mailbox_hash, client_hash, code_hash, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [
      secret('email', email),
      secret('mailbox', mailboxOf(email)),
      secret('client', client),
      secret('code', email, code),
      new Date(),
    ],
  )) as [{id: string}];
  return {id, code};
}

/** A code that could not be sent counts against nobody. Any guesses at it still do. */
export async function withdrawCode(query: Query, id: string): Promise<void> {
  await query('DELETE FROM private.sign_in_codes WHERE id = $1', [id]);
}
