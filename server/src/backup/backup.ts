import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createWriteStream, lstatSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import http from 'node:http';
import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {createGzip} from 'node:zlib';
import type {Database} from '../database/database.ts';
import {reachHolder} from '../database/folder-lock.ts';
import {appliedMigrations} from '../database/migrate.ts';
import {hasEmbeddedDatabase, openDatabase} from '../database/open.ts';
import type {Query} from '../database/transactions.ts';
import {describeError, type Log} from '../log.ts';
import {OperatorError} from '../operator-error.ts';
import type {Storage} from '../settings.ts';
import {END, FORMAT, tablesToCopy, verifyBackup, type Batch, type Header} from './format.ts';

const BATCH_ROWS = 1000;
const STALL_MS = 30_000;

const line = (entry: Header | Batch | typeof END): string => `${JSON.stringify(entry)}\n`;

async function* lines(query: Query, migrations: string[]): AsyncGenerator<string> {
  yield line({format: FORMAT, takenAt: new Date().toISOString(), migrations});
  for (const {name, columns} of await tablesToCopy(query)) {
    await query(`DECLARE source CURSOR FOR SELECT row_to_json(t)::text AS row FROM (SELECT ${columns} FROM ${name}) t`);
    for (let rows; (rows = await query<{row: string}>(`FETCH ${BATCH_ROWS} FROM source`)).length > 0;) {
      yield line({table: name, rows: `[${rows.map(({row}) => row).join()}]`});
    }
    await query('CLOSE source');
  }
  yield line(END);
}

/** Writes one snapshot of the database. */
export function dump(database: Database, destination: Writable): Promise<void> {
  return database.unrestricted(async query => {
    // With row_security off, a role that the policies bind gets an error instead of a partial backup.
    await query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY; SET LOCAL row_security = off');
    const migrations = await appliedMigrations(query);
    if (migrations.length === 0) {
      throw new OperatorError('There is nothing to back up: the server has never run on this database.');
    }
    await pipeline(lines(query, migrations), createGzip(), destination);
  });
}

/** Only one process can open the embedded database, so that process takes the backups. */
export function backupListener(database: Database, log: Log): http.RequestListener {
  return (_request, response) => {
    // A reader that stalls would keep the one connection from everyone else.
    response.setTimeout(STALL_MS, () => response.destroy());
    dump(database, response).catch(error => {
      log(`A backup failed: ${describeError(error)}`);
      response.destroy();
    });
  };
}

async function dumpFrom(storage: Storage, destination: Writable): Promise<void> {
  if (!storage.databaseUrl) {
    if (!hasEmbeddedDatabase(storage.dataDir)) {
      throw new OperatorError(
        `There is no database in ${storage.dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
      );
    }
    const socket = await reachHolder(storage.dataDir);
    if (socket) {
      const [response] = await once(http.get({createConnection: () => socket}), 'response');
      if (response.statusCode !== 200) {
        throw new OperatorError(`The database in ${storage.dataDir} is being opened or restored. Try again shortly.`);
      }
      return pipeline(response, destination);
    }
  }
  const database = await openDatabase(storage);
  await dump(database, destination).finally(database.close);
}

/** The file appears only once it has been read back whole. It replaces an earlier backup or an empty file. */
export async function backUp(storage: Storage, file: string): Promise<void> {
  const existing = lstatSync(file, {throwIfNoEntry: false});
  if (existing && !(existing.isFile() && existing.size === 0)) {
    await verifyBackup(file).catch(() => {
      throw new OperatorError(`${file} exists and is not a backup. Choose another name.`);
    });
  }
  const draft = `${file}.${randomUUID()}.part`;
  const destination = createWriteStream(draft, {mode: 0o600, flush: true});
  try {
    await once(destination, 'open');
    await dumpFrom(storage, destination);
    await verifyBackup(draft);
    await rename(draft, file);
  } catch (error) {
    destination.destroy();
    await rm(draft, {force: true});
    throw error instanceof OperatorError
      ? error
      : new OperatorError(`The backup failed: ${(error as Error).message.replace(draft, file)}.`);
  }
}
