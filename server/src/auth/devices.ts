/** A user's devices, which are their sessions, live or ended, and the order to erase one. */
import type {Device} from '@rvt/rules';
import type {Query} from '../database/transactions.ts';
import {hash, type Session} from './sessions.ts';

/** An order that was never carried out leaves the list then too, and still stands. */
const LISTED_AFTER_ORDER_MS = 90 * 24 * 60 * 60_000;

const listedSince = (): Date => new Date(Date.now() - LISTED_AFTER_ORDER_MS);

export const listDevices = (query: Query, {id, userId}: Session): Promise<Device[]> =>
  query(
    `SELECT id, name, CASE WHEN id = $2 THEN $3 ELSE last_seen_at END AS "lastSeenAt", id = $2 AS current,
       CASE WHEN erased THEN 'erased' WHEN erase_ordered_at IS NOT NULL THEN 'erasing'
         WHEN ended OR expires_at <= $3 THEN 'signedOut' ELSE 'signedIn' END AS state
     FROM private.sessions WHERE user_id = $1 AND (erase_ordered_at IS NULL OR erase_ordered_at > $4)
     ORDER BY current DESC, last_seen_at DESC, id`,
    [userId, id, new Date(), listedSince()],
  );

/** False when the user has no such device. An order to erase is never taken back. */
export async function signOutDevice(query: Query, {id, userId}: Session, erase: boolean): Promise<boolean> {
  const found = await query(
    `UPDATE private.sessions SET ended = true, erase_ordered_at = coalesce(erase_ordered_at, $3)
     WHERE id = $1 AND user_id = $2 RETURNING id`,
    [id, userId, erase ? new Date() : null],
  );
  return found.length > 0;
}

export async function isToErase(query: Query, key: string): Promise<boolean> {
  const orders = await query('SELECT FROM private.sessions WHERE key_hash = $1 AND erase_ordered_at IS NOT NULL', [
    hash(key),
  ]);
  return orders.length > 0;
}

export async function noteErased(query: Query, key: string): Promise<void> {
  await query(
    `UPDATE private.sessions SET erased = true, last_seen_at = CASE WHEN user_id IS NOT NULL THEN $2::timestamptz END
     WHERE key_hash = $1 AND erase_ordered_at IS NOT NULL AND NOT erased`,
    [hash(key), new Date()],
  );
}

export async function forgetErasedDevices(query: Query): Promise<void> {
  await query('DELETE FROM private.sessions WHERE erased AND (user_id IS NULL OR erase_ordered_at <= $1)', [
    listedSince(),
  ]);
}
