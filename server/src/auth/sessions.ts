/** Tokens are opaque and stored only as hashes. They say nothing of the user, so nothing in them can go stale. */
import {createHash, randomBytes} from 'node:crypto';
import type {Tokens} from '@rvt/rules';
import type {Query} from '../database/transactions.ts';
import type {Secret} from './secret.ts';

const ACCESS_MS = 60 * 60_000;
const IDLE_MS = 400 * 24 * 60 * 60_000;

export interface Session {
  id: string;
  userId: string;
}

const hash = (token: string): Buffer => createHash('sha256').update(token).digest();

const tokensFrom = (secret: Secret, seed: string): Tokens => ({
  accessToken: secret('access', seed).toString('base64url'),
  refreshToken: secret('refresh', seed).toString('base64url'),
});

const stored = ({accessToken, refreshToken}: Tokens): unknown[] => [
  hash(accessToken),
  new Date(Date.now() + ACCESS_MS),
  hash(refreshToken),
  new Date(Date.now() + IDLE_MS),
];

export async function openSession(query: Query, secret: Secret, userId: string): Promise<Tokens> {
  const tokens = tokensFrom(secret, randomBytes(32).toString('hex'));
  await query(
    `INSERT INTO private.sessions (access_hash, access_expires_at, refresh_hash, expires_at, user_id)
     VALUES ($1, $2, $3, $4, $5)`,
    [...stored(tokens), userId],
  );
  return tokens;
}

/**
 * The next pair derives from the token that is presented, and that token works until its successor is used. So a
 * refresh that is repeated, after a lost reply or in parallel, gets the same answer.
 */
export async function refreshSession(query: Query, secret: Secret, refreshToken: string): Promise<Tokens | null> {
  const tokens = tokensFrom(secret, refreshToken);
  const renewed = await query(
    `UPDATE private.sessions
     SET access_hash = $1, access_expires_at = $2, refresh_hash = $3, expires_at = $4, previous_refresh_hash = $5
     WHERE (refresh_hash = $5 OR previous_refresh_hash = $5) AND expires_at > $6
     RETURNING id`,
    [...stored(tokens), hash(refreshToken), new Date()],
  );
  return renewed.length > 0 ? tokens : null;
}

export async function findSession(query: Query, accessToken: string): Promise<Session | undefined> {
  const [session] = await query<Session>(
    'SELECT id, user_id AS "userId" FROM private.sessions WHERE access_hash = $1 AND access_expires_at > $2',
    [hash(accessToken), new Date()],
  );
  return session;
}

export async function endSession(query: Query, {id}: Session): Promise<void> {
  await query('DELETE FROM private.sessions WHERE id = $1', [id]);
}

export async function endOtherSessions(query: Query, {id, userId}: Session): Promise<void> {
  await query('DELETE FROM private.sessions WHERE user_id = $1 AND id <> $2', [userId, id]);
}

export async function endEverySession(query: Query): Promise<void> {
  await query('DELETE FROM private.sessions');
}

export async function forgetIdleSessions(query: Query): Promise<void> {
  await query('DELETE FROM private.sessions WHERE expires_at <= $1', [new Date()]);
}
