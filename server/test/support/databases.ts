import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import pg from 'pg';
import type {Database} from '../../src/database/database.ts';
import {openPostgres} from '../../src/database/postgres.ts';

export type Engine = 'embedded' | 'postgres';
export const engines: Engine[] = process.env.TEST_DATABASE_URL ? ['embedded', 'postgres'] : ['embedded'];

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** Runs one statement on a connection of its own. */
export async function queryAt(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** A new, empty database on the server that `adminUrl` names. */
export async function createPostgresDatabase(adminUrl = process.env.TEST_DATABASE_URL!) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryAt(adminUrl, `CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(adminUrl), {pathname: name}).href;
  return {name, url, drop: async () => void (await queryAt(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`))};
}

/** PGlite's initdb takes seconds, so its result is kept between runs, as a tar file. */
async function emptyCluster(): Promise<string> {
  const {dependencies} = JSON.parse(await readFile(path.join(ROOT, 'package.json'), 'utf8'));
  const cached = path.join(ROOT, 'node_modules/.cache', `pglite-${dependencies['@electric-sql/pglite']}.tar`);
  if (!existsSync(cached)) {
    const {PGlite} = await import('@electric-sql/pglite');
    const pglite = await PGlite.create();
    const dump = await pglite.dumpDataDir('none').finally(() => pglite.close());
    const draft = `${cached}.${randomUUID()}`;
    await mkdir(path.dirname(cached), {recursive: true});
    await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
    await rename(draft, cached);
  }
  return cached;
}

/** Spares a server's first start in `dataDir` the making of its database. */
export async function placeEmptyDatabase(dataDir: string): Promise<void> {
  const folder = path.join(dataDir, 'database');
  await mkdir(folder, {mode: 0o700, recursive: true});
  execFileSync('tar', ['-xf', await emptyCluster(), '-C', folder], {stdio: 'ignore'});
}

async function openEmbedded(): Promise<Database> {
  const {openInMemory} = await import('../../src/database/embedded.ts');
  return openInMemory(new Blob([await readFile(await emptyCluster())]));
}

/** An empty database that closing throws away. */
export async function openTestDatabase(engine: Engine, poolSize?: number): Promise<Database & {url?: string}> {
  if (engine === 'embedded') {
    return openEmbedded();
  }
  const {url, drop} = await createPostgresDatabase();
  const database = await openPostgres(url, poolSize);
  return {...database, url, close: () => database.close().then(drop)};
}
