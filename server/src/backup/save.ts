import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createWriteStream, lstatSync} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import {PassThrough, type Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import type {Database} from '../database/database.ts';
import {flush, freeBytes} from '../database/disk.ts';
import {reachHolder} from '../database/folder-lock.ts';
import {openDatabase, requireDatabase} from '../database/open.ts';
import {describeError, type Log} from '../log.ts';
import {OperatorError} from '../operator-error.ts';
import type {Storage} from '../settings.ts';
import {dump} from './backup.ts';
import {encryptionTo, type Bytes} from './encryption.ts';
import {looksLikeBackup, verifyBackup} from './read.ts';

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

interface Saving {
  publicKeys: string[];
  /** Gives up rather than leave the disk with fewer bytes than this. */
  keepFree?: number;
  signal?: AbortSignal;
}

const leaving = (keepFree: number, folder: string) =>
  async function* (bytes: Bytes): Bytes {
    for await (const chunk of bytes) {
      if (keepFree > 0 && freeBytes(folder) < keepFree + chunk.length) {
        throw new OperatorError(`The disk of ${folder} is too full for a backup.`);
      }
      yield chunk;
    }
  };

/** The file appears only once it has been read back whole. */
export async function saveBackup(
  file: string,
  dumpTo: (destination: Writable) => Promise<void>,
  {publicKeys, keepFree = 0, signal}: Saving,
): Promise<void> {
  const draft = `${file}.${randomUUID()}.part`;
  const encryption = publicKeys.length > 0 ? encryptionTo(publicKeys) : undefined;
  const encrypt = encryption?.encrypt ?? ((bytes: Bytes) => bytes);
  const destination = createWriteStream(draft, {mode: 0o600, flush: true});
  try {
    await once(destination, 'open');
    const dumped = new PassThrough();
    const dumping = dumpTo(dumped).catch(error => void dumped.destroy(error));
    await pipeline(dumped, encrypt, leaving(keepFree, path.dirname(file)), destination, {signal}).finally(() => {
      dumped.destroy();
      return dumping;
    });
    await verifyBackup(draft, encryption && [encryption.readBack]);
    await rename(draft, file);
    flush(path.dirname(file));
  } catch (error) {
    destination.destroy();
    await rm(draft, {force: true});
    throw error instanceof OperatorError
      ? error
      : new OperatorError(`The backup failed: ${(error as Error).message.replace(draft, file).replace(/\.$/, '')}.`);
  }
}

/** It replaces an earlier backup or an empty file, and nothing else. */
export async function backUp(storage: Storage, file: string, publicKeys: string[] = []): Promise<void> {
  const existing = lstatSync(file, {throwIfNoEntry: false});
  if (existing && !(existing.isFile() && (existing.size === 0 || (await looksLikeBackup(file))))) {
    throw new OperatorError(`${file} exists and is not a backup. Choose another name.`);
  }
  await saveBackup(file, destination => dumpFrom(storage, destination), {publicKeys});
}
