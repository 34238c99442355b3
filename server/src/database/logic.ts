/** Puts server/schema/ into the database, and records how to take out exactly that, so a host's own objects stay. */
import {createHash} from 'node:crypto';
import {VERSION} from '../package-files.ts';
import type {SqlFile} from './sql-files.ts';
import type {Query} from './transactions.ts';

export interface InstalledLogic {
  version: string;
  checksum: string;
  undo: string;
}

/** Newest first, so that nothing needs CASCADE, which would take a host's dependent objects along. */
const UNDO_EVERYTHING = `
  SELECT statement FROM (
    SELECT oid, format('DROP %s IF EXISTS %s;', CASE type WHEN 'composite type' THEN 'type' ELSE type END, identity)
    FROM (
      SELECT tableoid, oid FROM pg_proc
      UNION ALL SELECT tableoid, oid FROM pg_class WHERE relkind IN ('v', 'c')
      UNION ALL SELECT tableoid, oid FROM pg_type WHERE typtype IN ('d', 'e')
      UNION ALL SELECT tableoid, oid FROM pg_trigger WHERE NOT tgisinternal
      UNION ALL SELECT tableoid, oid FROM pg_policy
    ) objects (catalogue, oid), pg_identify_object(catalogue, oid, 0)
    WHERE oid >= 16384 -- Lower numbers are PostgreSQL's own.
    UNION ALL
    SELECT oid, format('REVOKE ALL ON %s FROM rv_member;', oid::regclass) FROM pg_class
    WHERE relkind = 'r' AND EXISTS (
      SELECT FROM (SELECT relacl UNION ALL SELECT attacl FROM pg_attribute WHERE attrelid = pg_class.oid) lists (acl),
        aclexplode(acl)
      WHERE grantee = 'rv_member'::regrole)
  ) undoable (oid, statement) ORDER BY oid DESC`;

const undoStatements = async (query: Query): Promise<string[]> =>
  (await query<{statement: string}>(UNDO_EVERYTHING)).map(({statement}) => statement);

export const checksumOf = (files: SqlFile[]): string =>
  createHash('sha256').update(JSON.stringify(files)).digest('hex');

export async function installedLogic(query: Query): Promise<InstalledLogic | undefined> {
  const [table] = await query(`SELECT FROM pg_tables WHERE (schemaname, tablename) = ('migrations', 'logic')`);
  return table ? (await query<InstalledLogic>('TABLE migrations.logic'))[0] : undefined;
}

export async function dropLogic(query: Query, {undo}: InstalledLogic): Promise<void> {
  await query(`${undo} DELETE FROM migrations.logic`);
}

export async function installLogic(query: Query, files: SqlFile[]): Promise<void> {
  const others = new Set(await undoStatements(query));
  for (const {sql} of files) {
    await query(sql);
  }
  const undo = (await undoStatements(query)).filter(statement => !others.has(statement)).join('\n');
  await query('INSERT INTO migrations.logic VALUES ($1, $2, $3)', [VERSION, checksumOf(files), undo]);
}
