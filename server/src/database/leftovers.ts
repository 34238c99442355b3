/** PostgreSQL never removes the files of a table that was being written when it was killed. They hold users' text. */
import {readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import type {Query} from './transactions.ts';

/** A `t` marks a temporary table. A fork or a further gigabyte follows the number. */
const TABLE_FILE = /^(?<temporary>t\d+_)?(?<number>\d+)([._]|$)/;

/** Must run before anything else uses the database. */
export async function removeLeftovers(folder: string, query: Query): Promise<void> {
  // Using the schema for temporary tables drops those that a killed backup left in it.
  await query('CREATE TEMPORARY TABLE first (); DISCARD TEMPORARY');
  // From here on, recovery has no use for a file that the catalogue does not name.
  await query('CHECKPOINT');
  const [live] = await query<{place: string; numbers: string[]}>(
    `SELECT pg_relation_filepath('pg_class') AS place, array_agg(pg_relation_filenode(oid)::text) AS numbers FROM pg_class`,
  );
  const tables = path.join(folder, path.dirname(live!.place));
  for (const name of await readdir(tables)) {
    const {temporary, number} = TABLE_FILE.exec(name)?.groups ?? {};
    if (temporary || (number && !live!.numbers.includes(number))) {
      await rm(path.join(tables, name));
    }
  }
  await rm(path.join(folder, 'base', 'pgsql_tmp'), {recursive: true, force: true});
}
