/** The backups that the host takes, whether or not the server is running. */
import {once} from 'node:events';
import {lstatSync} from 'node:fs';
import http from 'node:http';
import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {Database} from '../database/database.ts';
import {reachHolder} from '../database/folder-lock.ts';
import {openDatabase, requireDatabase} from '../database/open.ts';
import {describeError, type Log} from '../log.ts';
import {OperatorError} from '../operator-error.ts';
import type {Storage} from '../settings.ts';
import {dump} from './backup.ts';
import {looksLikeBackup, type Verified} from './read.ts';
import {saveBackup} from './save.ts';

const STALL_MS = 30_000;

/** Only one process can open the embedded database, so that process takes the backups. */
export function backupListener(database: Database, log: Log): http.RequestListener {
  return (_request, response) => {
    // A reader that stalls might keep the one connection from everyone else.
    response.setTimeout(STALL_MS, () => response.destroy());
    dump(database, response).catch(error => {
      log(`A backup failed: ${describeError(error)}`);
      response.destroy();
    });
  };
}

async function dumpFrom(storage: Storage, destination: Writable): Promise<void> {
  if (!storage.databaseUrl) {
    requireDatabase(storage);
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
  // With no requests to let in, nothing is gained by writing copies to the disk.
  await dump({...database, disk: undefined}, destination).finally(database.close);
}

/** It replaces an earlier backup or an empty file, and nothing else. */
export async function backUp(storage: Storage, file: string, publicKeys: string[] = []): Promise<Verified> {
  const existing = lstatSync(file, {throwIfNoEntry: false});
  if (existing && !(existing.isFile() && (existing.size === 0 || (await looksLikeBackup(file))))) {
    throw new OperatorError(`${file} exists and is not a backup. Choose another name.`);
  }
  return saveBackup(file, destination => dumpFrom(storage, destination), {publicKeys});
}
