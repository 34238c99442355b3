import type pg from 'pg';
import {OperatorError} from '../operator-error.ts';
import {VERSION} from '../package-files.ts';
import type {Database} from './database.ts';
import {checksumOf, dropLogic, installedLogic, installLogic} from './logic.ts';
import {migrationFiles, schemaFiles, type SqlFile} from './sql-files.ts';
import {DatabaseUnavailable, type Query} from './transactions.ts';

/** The lock and the ledger are those of 1.0.0, so that its server waits its turn too, and then refuses to start. */
const TAKE_TURN = `
  SELECT pg_advisory_xact_lock(7241865325823964);
  CREATE SCHEMA IF NOT EXISTS migrations;
  CREATE TABLE IF NOT EXISTS migrations.applied (
    id serial PRIMARY KEY, name varchar(255) NOT NULL, run_on timestamp NOT NULL)`;

const RIGHTS_ADVICE =
  ' The user in DATABASE_URL must own the database, and have the role rv_member:' +
  ' as a superuser, run CREATE ROLE rv_member NOLOGIN, and GRANT rv_member TO that user.';

/** Work to do when the tables stand as these migrations left them, with no logic around them. */
export interface Stopover {
  migrations: string[];
  work(query: Query): Promise<void>;
  /** Runs last, on today's tables and logic. */
  finish?(query: Query): Promise<void>;
}

export async function appliedMigrations(query: Query): Promise<string[]> {
  const [ledger] = await query<{found: boolean}>(`SELECT to_regclass('migrations.applied') IS NOT NULL AS found`);
  const rows = ledger?.found ? await query<{name: string}>('SELECT name FROM migrations.applied ORDER BY id') : [];
  return rows.map(({name}) => name);
}

export function areKnownMigrations(names: string[]): boolean {
  const known = migrationFiles().map(({name}) => name);
  return names.every(name => known.includes(name));
}

async function applyMigrations(query: Query, files: SqlFile[]): Promise<void> {
  for (const {name, sql} of files) {
    await query(sql);
    await query('INSERT INTO migrations.applied (name, run_on) VALUES ($1, now())', [name]);
  }
}

async function bringUpToDate(query: Query, stopover?: Stopover): Promise<string | undefined> {
  await query(TAKE_TURN);
  const applied = await appliedMigrations(query);
  const installed = await installedLogic(query);
  const written = installed?.version ?? (applied.length > 0 ? '1.0.0' : VERSION);
  const isLater = written.localeCompare(VERSION, 'en', {numeric: true}) > 0;
  if (isLater || !areKnownMigrations(applied)) {
    const which = isLater ? `, ${written}` : '';
    throw new OperatorError(
      `The database was written by a later version of this program${which}. Install that version.`,
    );
  }
  const pending = migrationFiles().filter(({name}) => !applied.includes(name));
  const schema = schemaFiles();
  if (pending.length === 0 && installed?.checksum === checksumOf(schema) && !stopover) {
    return undefined;
  }

  if (installed) {
    await dropLogic(query, installed);
  }
  const earlier = pending.filter(({name}) => stopover?.migrations.includes(name));
  await applyMigrations(query, earlier);
  await stopover?.work(query);
  await applyMigrations(
    query,
    pending.filter(file => !earlier.includes(file)),
  );
  await installLogic(query, schema);
  await stopover?.finish?.(query);
  return written === VERSION ? undefined : written;
}

/**
 * Drops the logic, migrates the tables and applies today's logic, all or nothing. A second process waits its turn.
 * Gives the version that it upgraded from, if any.
 */
export async function migrate(database: Database, stopover?: Stopover): Promise<string | undefined> {
  try {
    return await database.unrestricted(query => bringUpToDate(query, stopover));
  } catch (error) {
    if (error instanceof OperatorError) {
      throw error;
    }
    const {message, code, detail} = (error instanceof DatabaseUnavailable ? error.cause : error) as pg.DatabaseError;
    // Only this detail is shown: it names the host's objects that are in the way, where others may quote a row.
    const cause = code === '2BP01' ? `${message} (${detail?.replaceAll('\n', '; ')})` : message;
    const advice = code === '42501' ? RIGHTS_ADVICE : '';
    throw new OperatorError(`The database could not be set up: ${cause}.${advice}`, {cause: error});
  }
}
