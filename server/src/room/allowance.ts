/**
 * Each account's limit in bytes. Adding up what an account stores takes a scan, so it is done only when the requests
 * since the last sum could have used an eighth of the room that it found. Several processes then stay within it too.
 */
import {LIMITS} from '@rvt/rules';
import type {Query} from '../database/transactions.ts';

export interface Growth {
  /** What the request sends. */
  bytes: number;
  /** The most that it can add to the sum. */
  most: number;
}

export async function storedBytes(query: Query, userId: string): Promise<number> {
  return (await query<{bytes: number}>('SELECT private.stored_bytes($1) AS bytes', [userId]))[0]!.bytes;
}

export interface Allowances {
  fits(userId: string, growth: Growth): Promise<boolean>;
  /** One write at a time for each account, or many sent together would each be given the same room. */
  inTurn<T>(userId: string, write: () => Promise<T>): Promise<T>;
}

export function createAllowances(query: Query): Allowances {
  const unchecked = new Map<string, number>();
  const turns = new Map<string, Promise<unknown>>();
  return {
    async fits(userId, {bytes, most}) {
      let left = unchecked.get(userId) ?? 0;
      if (left < most) {
        const room = LIMITS.bytesPerUser - (await storedBytes(query, userId));
        if (room < bytes) {
          unchecked.delete(userId);
          return false;
        }
        left = room / 8;
      }
      unchecked.set(userId, left - most);
      return true;
    },
    inTurn(userId, write) {
      const result = (turns.get(userId) ?? Promise.resolve()).then(write);
      turns.set(userId, result.then(ignore, ignore));
      return result;
    },
  };
}

function ignore(): void {}
