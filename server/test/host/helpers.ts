import {randomUUID} from 'node:crypto';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export const describePostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

/** Gives paths that do not exist yet, in a folder that is removed after the file's tests. */
export function scratchPaths(): (name?: string) => string {
  const folder = mkdtempSync(path.join(tmpdir(), 'rvt-test-'));
  afterAll(() => rmSync(folder, {recursive: true, force: true}));
  return (name = randomUUID().slice(0, 8)) => path.join(folder, name);
}

export const filesHolding = (folder: string, text: string): string[] =>
  readdirSync(folder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .filter(file => readFileSync(file).includes(text));

export const statuses = (replies: {status: number}[]) => replies.map(reply => reply.status).sort();
export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({length: count}, (_, index) => make(index));
