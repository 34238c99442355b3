/** Reads a backup in any of its wrappings, and holds it to its own account of itself. */
import {createReadStream} from 'node:fs';
import {open} from 'node:fs/promises';
import {createInterface} from 'node:readline';
import {pipeline, Readable} from 'node:stream';
import {constants, createGunzip, gunzipSync} from 'node:zlib';
import Joi from 'joi';
import {OperatorError} from '../operator-error.ts';
import {AGE_MAGIC, decrypt, ENCRYPTED_START, type SecretKey} from './encryption.ts';
import {createTally, FORMAT, type Batch, type End, type Header} from './format.ts';

export type Verified = Header & Pick<End, 'counts'>;

const GZIP_MAGIC = '\x1f\x8b';

const headerSchema = Joi.object<Header>({
  format: FORMAT,
  takenAt: Joi.string(),
  migrations: Joi.array().items(Joi.string()).min(1),
}).unknown();
const batchSchema = Joi.object<Batch>({table: Joi.string(), rows: Joi.string()});

const damaged = (file: string): OperatorError =>
  new OperatorError(`${file} is damaged, or is not a backup. Nothing was changed.`);

/** One character for each byte. */
async function startOf(file: string): Promise<string> {
  const handle = await open(file);
  const {buffer, bytesRead} = await handle.read({buffer: Buffer.alloc(4096)}).finally(() => handle.close());
  return buffer.toString('latin1', 0, bytesRead);
}

/** Judged by its first bytes, which needs no key. */
export async function looksLikeBackup(file: string): Promise<boolean> {
  try {
    const start = await startOf(file);
    const text = start.startsWith(GZIP_MAGIC)
      ? gunzipSync(Buffer.from(start, 'latin1'), {finishFlush: constants.Z_SYNC_FLUSH}).toString()
      : start;
    return text.startsWith(ENCRYPTED_START) || text.startsWith(`{"format":"${FORMAT}"`);
  } catch {
    return false;
  }
}

async function unwrap(file: string, secretKeys: SecretKey[]): Promise<Readable> {
  const start = await startOf(file);
  const stored = createReadStream(file);
  if (start.startsWith(AGE_MAGIC)) {
    const decrypted = Readable.from(decrypt(stored, secretKeys, file)).on('close', () => stored.destroy());
    return pipeline(decrypted, createGunzip(), () => {});
  }
  // A browser may have unpacked it on the way down.
  return start.startsWith(GZIP_MAGIC) ? pipeline(stored, createGunzip(), () => {}) : stored;
}

/** The header, the batches, and last the end mark. */
async function* entries(file: string, secretKeys: SecretKey[]): AsyncGenerator<Header | Batch | End> {
  let input: Readable | undefined;
  let [started, ended] = [false, false];
  try {
    input = await unwrap(file, secretKeys);
    for await (const line of createInterface({input, crlfDelay: Infinity})) {
      const entry = JSON.parse(line);
      if (ended) {
        throw damaged(file);
      }
      ended = started && entry.end === true;
      yield ended ? entry : Joi.attempt(entry, started ? batchSchema : headerSchema, {presence: 'required'});
      started = true;
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) {
      throw new OperatorError(`${file} cannot be read: ${(error as Error).message}.`);
    }
    throw error instanceof OperatorError ? error : damaged(file);
  } finally {
    input?.destroy();
  }
  if (!ended) {
    throw damaged(file);
  }
}

function countRows({rows}: Batch, file: string): number {
  try {
    return JSON.parse(rows).length;
  } catch {
    throw damaged(file);
  }
}

function holdToAccount(found: End, written: Partial<End>, file: string): void {
  for (const [table, count] of Object.entries(written.counts ?? {})) {
    if (found.counts[table] !== count) {
      const numbers = `${count} rows of ${table}, and holds ${found.counts[table] ?? 0}`;
      throw new OperatorError(`${file} is damaged: it was written with ${numbers}. Nothing was changed.`);
    }
  }
  if (found.sha256 !== written.sha256) {
    throw damaged(file);
  }
}

/** Reads the file to its end, and throws unless it is whole. */
export async function verifyBackup(file: string, secretKeys: SecretKey[] = []): Promise<Verified> {
  const tally = createTally();
  let header: Header | undefined;
  let written: Partial<End> = {};
  for await (const entry of entries(file, secretKeys)) {
    if (!header) {
      header = entry as Header;
    } else if ('table' in entry) {
      tally.add(entry, countRows(entry, file));
    } else {
      written = entry as End;
    }
  }
  const found = tally.end();
  if (header!.counted || written.counts) {
    holdToAccount(found, written, file);
  }
  return {...header!, counts: found.counts};
}

export async function* readBatches(file: string, secretKeys: SecretKey[] = []): AsyncGenerator<Batch> {
  for await (const entry of entries(file, secretKeys)) {
    if ('table' in entry) {
      yield entry;
    }
  }
}
