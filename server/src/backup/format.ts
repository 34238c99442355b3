/**
 * A backup is gzipped JSON Lines: a header, each table's rows in batches, and an end mark. It holds no SQL and nothing
 * of either engine's own files, so any version of either can load it. Gzip's checksum and the end mark show damage.
 */
import {createReadStream} from 'node:fs';
import {createInterface} from 'node:readline';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import Joi from 'joi';
import {SIGN_IN_TABLES} from '../auth/limits.ts';
import type {Query} from '../database/transactions.ts';
import {OperatorError} from '../operator-error.ts';

export const FORMAT = 'return-visit-tracker backup';

export interface Header {
  format: typeof FORMAT;
  takenAt: string;
  /** The schema that the rows fit. */
  migrations: string[];
}

export interface Batch {
  table: string;
  /** A JSON array, kept as PostgreSQL wrote it so that no number passes through a JavaScript float. */
  rows: string;
}

export const END = {end: true};

export interface Table {
  name: string;
  /** Quoted and comma-separated, without the generated ones. */
  columns: string;
}

/** Every table but those that belong to one installation: its id, its secret and the codes hashed with that. */
export const tablesToCopy = (query: Query): Promise<Table[]> =>
  query(`
    SELECT format('%I.%I', nspname, relname) AS name, string_agg(quote_ident(attname), ', ' ORDER BY attnum) AS columns
    FROM pg_class c JOIN pg_namespace n ON n.oid = relnamespace JOIN pg_attribute ON attrelid = c.oid
    WHERE nspname IN ('public', 'private') AND relkind = 'r' AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
      AND nspname || '.' || relname <> ALL ('{private.instance, private.secret, ${SIGN_IN_TABLES.join()}}')
      AND NOT EXISTS (SELECT FROM pg_depend WHERE classid = 'pg_class'::regclass AND objid = c.oid AND deptype = 'e')
    GROUP BY 1 ORDER BY 1`);

const headerSchema = Joi.object<Header>({
  format: FORMAT,
  takenAt: Joi.string(),
  migrations: Joi.array().items(Joi.string()).min(1),
}).unknown();
const batchSchema = Joi.object<Batch>({table: Joi.string(), rows: Joi.string()});

async function* entries(file: string): AsyncGenerator<Header | Batch> {
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  let [started, ended] = [false, false];
  try {
    for await (const line of createInterface({input})) {
      const entry = JSON.parse(line);
      ended = entry.end === true;
      if (!ended) {
        yield Joi.attempt(entry, started ? batchSchema : headerSchema, {presence: 'required'});
      }
      started = true;
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) {
      throw new OperatorError(`${file} cannot be read: ${(error as Error).message}.`);
    }
    ended = false;
  } finally {
    input.destroy();
  }
  if (!ended) {
    throw new OperatorError(`${file} is damaged, or is not a backup. Nothing was changed.`);
  }
}

/** Reads the file to its end, and throws unless it is whole. */
export async function verifyBackup(file: string): Promise<Header> {
  let header: Header | undefined;
  for await (const entry of entries(file)) {
    header ??= entry as Header;
  }
  if (!header) {
    throw new OperatorError(`${file} is not a backup. Nothing was changed.`);
  }
  return header;
}

export async function* readBatches(file: string): AsyncGenerator<Batch> {
  for await (const entry of entries(file)) {
    if ('table' in entry) {
      yield entry;
    }
  }
}
