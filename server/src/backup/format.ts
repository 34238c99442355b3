/**
 * A backup is gzipped JSON Lines: a header, each table's rows in batches, and an end mark that accounts for them. It
 * holds no SQL and nothing of either engine's own files, so any version of either can load it.
 */
import {createHash} from 'node:crypto';
import {SIGN_IN_TABLES} from '../auth/limits.ts';
import type {Query} from '../database/transactions.ts';

export const FORMAT = 'return-visit-tracker backup';

export interface Header {
  format: typeof FORMAT;
  takenAt: string;
  /** The schema that the rows fit. */
  migrations: string[];
  /** Absent from 1.0.0's backups, whose end mark says nothing more. */
  counted?: true;
}

export interface Batch {
  table: string;
  /** A JSON array, kept as PostgreSQL wrote it so that no number passes through a JavaScript float. */
  rows: string;
}

export interface End {
  end: true;
  /** The rows of each table that has any. */
  counts: Record<string, number>;
  /** Of the batches. Gzip's own checksum is lost when a file is unpacked. */
  sha256: string;
}

export function createTally(): {add(batch: Batch, count: number): void; end(): End} {
  const counts: End['counts'] = {};
  const hash = createHash('sha256');
  return {
    add({table, rows}, count) {
      counts[table] = (counts[table] ?? 0) + count;
      hash.update(table).update(rows);
    },
    end: () => ({end: true, counts, sha256: hash.digest('hex')}),
  };
}

export interface Table {
  name: string;
  /** Quoted and comma-separated, without the generated ones. */
  columns: string;
}

/** Every table but those that belong to one installation: its id, its backups, its secret and what that hashed. */
export const tablesToCopy = (query: Query): Promise<Table[]> =>
  query(`
    SELECT format('%I.%I', nspname, relname) AS name, string_agg(quote_ident(attname), ', ' ORDER BY attnum) AS columns
    FROM pg_class c JOIN pg_namespace n ON n.oid = relnamespace JOIN pg_attribute ON attrelid = c.oid
    WHERE nspname IN ('public', 'private') AND relkind = 'r' AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
      AND nspname || '.' || relname <> ALL ('{private.instance, private.secret, private.backups, ${SIGN_IN_TABLES.join()}}')
      AND NOT EXISTS (SELECT FROM pg_depend WHERE classid = 'pg_class'::regclass AND objid = c.oid AND deptype = 'e')
    GROUP BY 1 ORDER BY 1`);
