import type pg from 'pg';
import {endEverySession} from '../auth/sessions.ts';
import type {Database} from '../database/database.ts';
import {appliedMigrations, areKnownMigrations, migrate} from '../database/migrate.ts';
import {openDatabase} from '../database/open.ts';
import type {Query} from '../database/transactions.ts';
import {OperatorError} from '../operator-error.ts';
import type {Storage} from '../settings.ts';
import {describeGroups} from './accounts.ts';
import type {SecretKey} from './encryption.ts';
import {tablesToCopy, type Header} from './format.ts';
import {readBatches, verifyBackup, type Verified} from './read.ts';

interface Restoring {
  moved?: boolean;
  secretKeys?: SecretKey[];
}

const notEmpty = (): OperatorError =>
  new OperatorError('The database is not empty. Restore into a new DATA_DIR, or a newly created PostgreSQL database.');

/** Rows go in as they were, with no trigger rewriting them. The foreign keys are checked at the end. */
async function load(query: Query, file: string, secretKeys?: SecretKey[]): Promise<void> {
  const tables = await tablesToCopy(query);
  const names = tables.map(({name}) => name);
  await query(`LOCK ${names.join()}`);
  if ((await query('SELECT FROM users LIMIT 1')).length > 0) {
    throw notEmpty();
  }
  const keys = await query<{table: string; name: string; definition: string}>(
    `SELECT conrelid::regclass::text AS table, quote_ident(conname) AS name, pg_get_constraintdef(oid) AS definition
     FROM pg_constraint WHERE contype = 'f' AND conrelid = ANY ($1::regclass[]) ORDER BY oid`,
    [names],
  );
  await query(keys.map(key => `ALTER TABLE ${key.table} DROP CONSTRAINT ${key.name};`).join(''));
  await query(names.map(name => `ALTER TABLE ${name} DISABLE TRIGGER USER; TRUNCATE ${name};`).join(''));

  for await (const {table, rows} of readBatches(file, secretKeys)) {
    const columns = tables.find(({name}) => name === table)?.columns;
    if (!columns) {
      throw new OperatorError(`${file} holds a table that its own version does not have. Nothing was restored.`);
    }
    await query(
      `INSERT INTO ${table} (${columns}) OVERRIDING SYSTEM VALUE
       SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
      [rows],
    );
  }

  await query('SET CONSTRAINTS ALL IMMEDIATE');
  await query(names.map(name => `ALTER TABLE ${name} ENABLE TRIGGER USER;`).join(''));
  await query(keys.map(key => `ALTER TABLE ${key.table} ADD CONSTRAINT ${key.name} ${key.definition};`).join(''));
  // The new id tells phones that this database may lack what they once sent.
  await query(`UPDATE private.instance SET id = gen_random_uuid(); ANALYZE ${names.join()}`);
}

/** 1.0.0 wrote no counts. The foreign keys show a lost parent, and an RV's last visit shows lost children. */
async function requireVisits(query: Query, file: string): Promise<void> {
  const bereft = await query(
    `SELECT FROM return_visits rv WHERE last_visit_at IS NOT NULL
       AND NOT EXISTS (SELECT FROM visits WHERE rv_id = rv.id AND visited_at = last_visit_at) LIMIT 1`,
  );
  if (bereft.length > 0) {
    throw new OperatorError(`${file} is damaged: some of its visits are missing. Nothing was restored.`);
  }
}

/** Since the backup, sessions may have ended and members been removed. In a move, nothing has happened since. */
export async function followRestore(query: Query, takenAt: string, moved: boolean): Promise<void> {
  await query('INSERT INTO private.restores (taken_at, moved) VALUES ($1, $2)', [takenAt, moved]);
  if (!moved) {
    await endEverySession(query);
    await query('SELECT private.pause_group(id) FROM groups');
  }
}

/** Builds the tables that the backup was taken from, loads them, and migrates on from there, in one transaction. */
export const restoreInto = (
  database: Database,
  file: string,
  {migrations, takenAt, counted}: Header,
  {moved = false, secretKeys}: Restoring = {},
): Promise<unknown> =>
  migrate(database, {
    migrations,
    async work(query) {
      if ((await appliedMigrations(query)).length > migrations.length) {
        throw notEmpty();
      }
      await load(query, file, secretKeys).catch((error: pg.DatabaseError) => {
        throw error.severity
          ? new OperatorError(`The database refused ${file} (SQLSTATE ${error.code}). Nothing was restored.`)
          : error;
      });
      if (!counted) {
        await requireVisits(query, file);
      }
    },
    finish: query => followRestore(query, takenAt, moved),
  });

export async function restore(
  storage: Storage,
  file: string,
  options: Restoring = {},
): Promise<Verified & {groups: string[]}> {
  const header = await verifyBackup(file, options.secretKeys);
  if (!areKnownMigrations(header.migrations)) {
    throw new OperatorError(`${file} was written by a later version of this program. Install that version.`);
  }
  const database = await openDatabase(storage);
  try {
    await restoreInto(database, file, header, options);
    return {...header, groups: await describeGroups(database.lookUp)};
  } finally {
    await database.close();
  }
}
