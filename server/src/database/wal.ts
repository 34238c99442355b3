/** The embedded database's write-ahead log, on a disk with little room. */
import type {Query} from './transactions.ts';

/**
 * The first read of a new row marks it as committed, and after a checkpoint that copies its whole page into the log.
 * Read beforehand, the rows cost nothing, and later reads and backups need no room.
 */
export async function checkpoint(query: Query): Promise<void> {
  const tables = await query<{name: string}>(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relkind IN ('r', 't') AND relpersistence = 'p' AND pg_relation_size(oid) > 100000`,
  );
  for (const {name} of tables) {
    await query(`SELECT count(ctid) FROM ${name}`);
  }
  await query('CHECKPOINT');
}

/** Frees the log's older files, which otherwise wait for the hourly job. Says whether there were any. */
export async function trimLog(query: Query): Promise<boolean> {
  const older = await query(
    'SELECT FROM pg_control_checkpoint() WHERE redo_wal_file < pg_walfile_name(pg_current_wal_insert_lsn())',
  );
  if (older.length > 0) {
    await checkpoint(query);
  }
  return older.length > 0;
}

/** The current file already has its full size, so what is left of it needs no free space. */
export async function roomInLog(query: Query): Promise<number> {
  const [log] = await query<{bytes: number}>(
    `SELECT (pg_size_bytes(current_setting('wal_segment_size')) - file_offset)::int AS bytes
     FROM pg_walfile_name_offset(pg_current_wal_insert_lsn())`,
  );
  return log!.bytes;
}
