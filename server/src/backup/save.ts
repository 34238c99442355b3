import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createWriteStream} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {PassThrough, type Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {flush, freeBytes} from '../database/disk.ts';
import {OperatorError} from '../operator-error.ts';
import {encryptionTo, type Bytes} from './encryption.ts';
import {verifyBackup, type Verified} from './read.ts';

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
): Promise<Verified> {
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
    const verified = await verifyBackup(draft, encryption && [encryption.readBack]);
    await rename(draft, file);
    flush(path.dirname(file));
    return verified;
  } catch (error) {
    destination.destroy();
    await rm(draft, {force: true});
    throw error instanceof OperatorError
      ? error
      : new OperatorError(`The backup failed: ${(error as Error).message.replace(draft, file).replace(/\.$/, '')}.`);
  }
}
