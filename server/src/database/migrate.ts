import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {runner} from 'node-pg-migrate';
import {OperatorError} from '../operator-error.ts';
import {MIGRATIONS_DIR} from '../package-files.ts';
import type {Database} from './database.ts';
import type {Query} from './transactions.ts';

const quiet = (): void => {};

export async function knownMigrations(): Promise<string[]> {
  return (await readdir(MIGRATIONS_DIR)).map(file => path.basename(file, '.sql')).sort();
}

export async function appliedMigrations(query: Query): Promise<string[]> {
  const [ledger] = await query<{found: boolean}>(`SELECT to_regclass('migrations.applied') IS NOT NULL AS found`);
  const rows = ledger?.found ? await query<{name: string}>('SELECT name FROM migrations.applied ORDER BY id') : [];
  return rows.map(({name}) => name);
}

/**
 * Applies what is missing, or only the next `count` files, all or nothing. A second process waits its turn.
 * A released file never changes, and a new one must sort after all the others: restoring a backup relies on both.
 */
export async function migrate(database: Database, count?: number): Promise<void> {
  const known = await knownMigrations();
  const client = await database.pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      count,
      migrationsSchema: 'migrations',
      createMigrationsSchema: true,
      migrationsTable: 'applied',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: {info: quiet, warn: quiet, error: quiet},
    });
  } catch (error) {
    throw new OperatorError(`The database could not be set up: ${(error as Error).message}.`, {cause: error});
  } finally {
    client.release();
  }
  if ((await appliedMigrations(database.lookUp)).some(name => !known.includes(name))) {
    throw new OperatorError('The database was written by a later version of this program. Install that version.');
  }
}
