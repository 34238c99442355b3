/** Reads one snapshot of the database. */
import {randomBytes} from 'node:crypto';
import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {setImmediate} from 'node:timers/promises';
import {createGzip} from 'node:zlib';
import type {Database} from '../database/database.ts';
import {appliedMigrations} from '../database/migrate.ts';
import type {Query} from '../database/transactions.ts';
import {OperatorError} from '../operator-error.ts';
import {createTally, FORMAT, tablesToCopy, type Batch, type End, type Header, type Table} from './format.ts';

const PAGES_PER_BATCH = 32;

/** `source` is where the table's rows are read from. */
interface Snapshot {
  header: Header;
  tables: (Table & {source: string})[];
}

const line = (entry: Header | Batch | End): string => `${JSON.stringify(entry)}\n`;

async function* lines(query: Query, {header, tables}: Snapshot): AsyncGenerator<string> {
  yield line(header);
  const tally = createTally();
  for (const {name, columns, source} of tables) {
    const [size] = await query<{pages: number}>(
      `SELECT (pg_relation_size($1) / current_setting('block_size')::int)::int AS pages`,
      [source],
    );
    for (let page = 0; page < size!.pages; page += PAGES_PER_BATCH) {
      const [found] = await query<{rows: string | null; count: number}>(
        `SELECT '[' || string_agg(row_to_json(t)::text, ',') || ']' AS rows, count(*)::int FROM (
           SELECT ${columns} FROM ${source} WHERE ctid >= '(${page},0)' AND ctid < '(${page + PAGES_PER_BATCH},0)') t`,
      );
      if (found?.rows) {
        const batch = {table: name, rows: found.rows};
        tally.add(batch, found.count);
        yield line(batch);
      }
      // Lets waiting requests in.
      await setImmediate();
    }
  }
  yield line(tally.end());
}

async function begin(query: Query): Promise<Snapshot> {
  // With row_security off, a role that the policies bind gets an error instead of a partial backup.
  await query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ; SET LOCAL row_security = off');
  const migrations = await appliedMigrations(query);
  if (migrations.length === 0) {
    throw new OperatorError('There is nothing to back up: the server has never run on this database.');
  }
  const tables = await tablesToCopy(query);
  await query(`LOCK ${tables.map(({name}) => name).join()} IN ACCESS SHARE MODE`);
  return {
    header: {format: FORMAT, takenAt: new Date().toISOString(), migrations, counted: true},
    tables: tables.map(table => ({...table, source: table.name})),
  };
}

const write = (query: Query, snapshot: Snapshot, destination: Writable): Promise<void> =>
  pipeline(lines(query, snapshot), createGzip(), destination);

/** Copying is many times quicker than writing JSON, and the embedded database's one connection is held only for that. */
async function dumpFromCopies({unrestricted, lookUp}: Database, destination: Writable): Promise<void> {
  const snapshot = await unrestricted(async query => {
    const {header, tables} = await begin(query);
    const copies = tables.map(table => ({...table, source: `pg_temp.copy_${randomBytes(8).toString('hex')}`}));
    await query(
      copies.map(copy => `CREATE TABLE ${copy.source} AS SELECT ${copy.columns} FROM ${copy.name};`).join(''),
    );
    return {header, tables: copies};
  });
  await write(lookUp, snapshot, destination).finally(() =>
    lookUp(`DROP TABLE ${snapshot.tables.map(({source}) => source).join()}`),
  );
}

async function hasRoomForCopies({disk, lookUp}: Database): Promise<boolean> {
  const size = 'SELECT sum(pg_table_size(relid))::float8 AS bytes FROM pg_stat_user_tables';
  // The backup itself may be going to the same disk.
  return disk !== undefined && disk.hasRoomFor(2 * (await lookUp<{bytes: number}>(size))[0]!.bytes);
}

export async function dump(database: Database, destination: Writable): Promise<void> {
  return (await hasRoomForCopies(database))
    ? dumpFromCopies(database, destination)
    : database.unrestricted(async query => write(query, await begin(query), destination));
}
