/** The backups that the server takes by itself. */
import {existsSync} from 'node:fs';
import {mkdir, readdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Database} from '../database/database.ts';
import {LEAST_FREE} from '../database/disk.ts';
import {describeError, type Log} from '../log.ts';
import {OperatorError} from '../operator-error.ts';
import {saveBackup} from './save.ts';
import {dump} from './backup.ts';
import {looksLikeBackup} from './read.ts';

export interface BackupPlan {
  folder: string;
  /** With none, the files are not encrypted. */
  publicKeys: string[];
}

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const KEPT_MS = 7 * DAY_MS;
const LOCK = `hashtext('daily backup')`;

/** No colons, which Windows and some copying tools refuse. Names sort by time. */
const nameAt = (time: Date | number): string => `${new Date(time).toISOString().replaceAll(':', '-')}.backup`;
const OUR_NAME = /^\d{4}-\d\d-\d\dT\d\d-\d\d-\d\d\.\d{3}Z\.backup(?<draft>\.[\da-f-]{36}\.part)?$/;

/** By the date, so that a server which is switched on a little earlier each day misses none. */
function isDue(last: Date, now: Date): boolean {
  const anotherDay = Math.floor(+last / DAY_MS) !== Math.floor(+now / DAY_MS);
  return anotherDay && Math.abs(+now - +last) >= DAY_MS / 2;
}

/** Runs in one process at a time. The lock ends with its connection, so a crash frees it. */
async function inTurn({pool}: Database, signal: AbortSignal, work: () => Promise<void>): Promise<void> {
  // The embedded database has one connection, and one process.
  if (pool.options.max === 1) {
    return work();
  }
  const client = await pool.connect();
  try {
    while (!(await client.query(`SELECT pg_try_advisory_lock(${LOCK}) AS mine`)).rows[0].mine) {
      await sleep(250, undefined, {signal});
    }
    await work();
  } finally {
    client.release(true);
  }
}

/** Takes one if it is due, and gives the time of the latest. */
async function takeIfDue(database: Database, {folder, publicKeys}: BackupPlan, signal: AbortSignal): Promise<Date> {
  const {lookUp, disk} = database;
  const now = new Date();
  const [state] = await lookUp<{last: Date | null; failed: boolean}>(
    'SELECT taken_at AS last, failing_from IS NOT NULL AS failed FROM private.backups',
  );
  const {last, failed} = state!;
  // With PostgreSQL the file may be on another process's machine.
  if (last && !failed && !isDue(last, now) && (!disk || existsSync(path.join(folder, nameAt(last))))) {
    return last;
  }
  const failFrom = (time: number): Promise<unknown> =>
    lookUp('UPDATE private.backups SET failing_from = least(failing_from, $1)', [new Date(time)]);
  await failFrom(+now + HOUR_MS);
  try {
    await mkdir(folder, {recursive: true, mode: 0o700});
    const file = path.join(folder, nameAt(now));
    await saveBackup(file, destination => dump(database, destination), {publicKeys, keepFree: LEAST_FREE, signal});
  } catch (error) {
    if (!signal.aborted) {
      await failFrom(+now);
    }
    throw error;
  }
  await lookUp('UPDATE private.backups SET taken_at = $1, failing_from = NULL', [now]);
  return now;
}

/**
 * The name from which backups are this database's own. Earlier ones may be all that is left of a lost database, in
 * whose place the server has started afresh. A restored database takes them over.
 */
async function firstOwnName({lookUp}: Database): Promise<string> {
  const [made] = await lookUp<{at: Date | null}>(
    `SELECT min(run_on) AT TIME ZONE 'UTC' AS at FROM migrations.applied WHERE NOT EXISTS (SELECT FROM private.restores)`,
  );
  return made?.at ? nameAt(made.at) : '';
}

/** Removes only what has our kind of name and of content. Unless a fresh one is known of, the newest stays. */
async function prune(folder: string, firstOwn: string, hasFresh: boolean): Promise<void> {
  const backups: string[] = [];
  for (const entry of await readdir(folder, {withFileTypes: true}).catch(() => [])) {
    const ours = entry.isFile() && OUR_NAME.exec(entry.name);
    if (ours && ours.groups!.draft) {
      await rm(path.join(folder, entry.name), {force: true});
    } else if (ours && (await looksLikeBackup(path.join(folder, entry.name)))) {
      backups.push(entry.name);
    }
  }
  const oldestKept = nameAt(Date.now() - KEPT_MS);
  for (const name of backups.sort().slice(0, hasFresh ? undefined : -1)) {
    if (name >= firstOwn && name < oldestKept) {
      await rm(path.join(folder, name), {force: true});
    }
  }
}

/** Called at start and every hour, which is also how a failed one is tried again. It never rejects. */
export async function keepBackups(
  database: Database,
  plan: BackupPlan | undefined,
  log: Log,
  signal: AbortSignal,
): Promise<void> {
  try {
    if (!plan) {
      await database.lookUp('UPDATE private.backups SET failing_from = NULL WHERE failing_from IS NOT NULL');
      return;
    }
    await inTurn(database, signal, async () => {
      let latest: Date | undefined;
      try {
        latest = await takeIfDue(database, plan, signal);
      } finally {
        await prune(plan.folder, await firstOwnName(database), latest !== undefined);
      }
    });
  } catch (error) {
    const isPlain = error instanceof OperatorError || (error as NodeJS.ErrnoException).syscall;
    if (!signal.aborted) {
      const cause = isPlain ? (error as Error).message : describeError(error);
      log(`The daily backup to BACKUP_DIR failed, and is tried again every hour: ${cause}`);
    }
  }
}
