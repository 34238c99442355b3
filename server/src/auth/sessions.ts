/** Tokens are opaque and stored only as hashes. They say nothing of the user, so nothing in them can go stale. */
import {createHash, randomBytes} from 'node:crypto';
import type {Tokens} from '@rvt/rules';
import type {Database} from '../database/database.ts';
import type {Query} from '../database/transactions.ts';
import type {DeviceIdentity} from './device-headers.ts';
import type {Secret} from './secret.ts';

const ACCESS_MS = 60 * 60_000;
const IDLE_MS = 400 * 24 * 60 * 60_000;
/** So that a phone's polling is not a stream of writes. */
const SEEN_EVERY_MS = 5 * 60_000;

export interface Session {
  id: string;
  userId: string;
}

export const hash = (token: string): Buffer => createHash('sha256').update(token).digest();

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

const keyHash = ({key}: DeviceIdentity): Buffer | null => (key === undefined ? null : hash(key));

/** A device that signs in again takes the place of its former self, unless that is to be erased. */
export async function openSession(
  query: Query,
  secret: Secret,
  userId: string,
  device: DeviceIdentity,
): Promise<Tokens> {
  const tokens = tokensFrom(secret, randomBytes(32).toString('hex'));
  await query(
    `WITH former AS (DELETE FROM private.sessions WHERE user_id = $5 AND key_hash = $6 AND erase_ordered_at IS NULL)
     INSERT INTO private.sessions
       (access_hash, access_expires_at, refresh_hash, expires_at, user_id, key_hash, name, last_seen_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [...stored(tokens), userId, keyHash(device), device.name, new Date()],
  );
  return tokens;
}

/** A session from 1.0.0 has no key or name. It gets them even if it has ended, or it could never be told to erase. */
export async function identifySession(query: Query, refreshToken: string, device: DeviceIdentity): Promise<void> {
  await query(
    `UPDATE private.sessions SET key_hash = $2, name = CASE WHEN name = '' AND user_id IS NOT NULL THEN $3 ELSE name END
     WHERE (refresh_hash = $1 OR previous_refresh_hash = $1) AND key_hash IS NULL`,
    [hash(refreshToken), keyHash(device), device.name],
  );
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
     WHERE (refresh_hash = $5 OR previous_refresh_hash = $5) AND expires_at > $6 AND NOT ended
     RETURNING id`,
    [...stored(tokens), hash(refreshToken), new Date()],
  );
  return renewed.length > 0 ? tokens : null;
}

export async function findSession({lookUp, disk}: Database, accessToken: string): Promise<Session | undefined> {
  const now = new Date();
  const [found] = await lookUp<Session & {lastSeenAt: Date}>(
    `SELECT id, user_id AS "userId", last_seen_at AS "lastSeenAt"
     FROM private.sessions WHERE access_hash = $1 AND access_expires_at > $2 AND NOT ended`,
    [hash(accessToken), now],
  );
  // A full disk must not turn a read into a failure. The embedded database would stop, and PostgreSQL refuses.
  if (found && Math.abs(now.getTime() - Number(found.lastSeenAt)) >= SEEN_EVERY_MS && disk?.canSpare(0) !== false) {
    await lookUp('UPDATE private.sessions SET last_seen_at = $2 WHERE id = $1', [found.id, now]).catch(() => undefined);
  }
  return found && {id: found.id, userId: found.userId};
}

/** A device that signs itself out has wiped the account, so it leaves the list. Every other ending keeps it there. */
export async function endSession(query: Query, {id}: Session): Promise<void> {
  await query('DELETE FROM private.sessions WHERE id = $1 AND NOT ended', [id]);
}

export async function endOtherSessions(query: Query, {id, userId}: Session): Promise<void> {
  await query('UPDATE private.sessions SET ended = true WHERE user_id = $1 AND id <> $2', [userId, id]);
}

export async function endEverySession(query: Query): Promise<void> {
  await query('UPDATE private.sessions SET ended = true');
}
