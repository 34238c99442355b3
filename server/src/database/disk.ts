/**
 * The room on the embedded database's disk. The engine stops dead when it cannot write its log, so writes are refused
 * well before that. A spare file holds room back for the day when something else fills the disk.
 */
import {randomBytes} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export const MEGABYTE = 2 ** 20;
/** The log grows by files of 16 MB. With less than this, nothing may write. */
export const LEAST_FREE = 18 * MEGABYTE;
const SPARE = 32 * MEGABYTE;
/** With less than this, the spare file included, only small writes and deletions go on. */
const LOW = LEAST_FREE + SPARE;

export interface Disk {
  /** Whether records may grow by this much. */
  hasRoomFor(bytes: number): boolean;
  /** Whether this much can be written at all. Gives up the spare file if that is what it takes. */
  canSpare(bytes: number): boolean;
  /** Makes the spare file, once there is room. */
  holdBack(): Promise<void>;
}

export function freeBytes(folder: string): number {
  const {bavail, bsize} = fs.statfsSync(folder);
  return bavail * bsize;
}

export function flush(file: string): void {
  // Windows can neither open nor flush a folder.
  if (process.platform !== 'win32') {
    const descriptor = fs.openSync(file, 'r');
    try {
      fs.fsyncSync(descriptor);
    } finally {
      fs.closeSync(descriptor);
    }
  }
}

export function diskOf(dataDir: string): Disk {
  const spareFile = path.join(dataDir, 'spare-room');
  const spare = (): number => fs.statSync(spareFile, {throwIfNoEntry: false})?.size ?? 0;

  function canSpare(bytes: number): boolean {
    if (freeBytes(dataDir) >= LEAST_FREE + bytes) {
      return true;
    }
    fs.rmSync(spareFile, {force: true});
    return freeBytes(dataDir) >= LEAST_FREE + bytes;
  }

  return {
    canSpare,
    hasRoomFor: bytes => freeBytes(dataDir) + spare() >= LOW + bytes,
    async holdBack() {
      if (spare() < SPARE && freeBytes(dataDir) >= LOW) {
        // Random, so that a file system which compresses still sets the room aside.
        await fs.promises.writeFile(spareFile, Array(SPARE / MEGABYTE).fill(randomBytes(MEGABYTE)), {mode: 0o600});
      }
    },
  };
}
