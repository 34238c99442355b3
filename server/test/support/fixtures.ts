/** What each release wrote, as `npm run fixtures` keeps it. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, realpathSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {brotliCompressSync, brotliDecompressSync, constants} from 'node:zlib';
import {findPostgres} from './cluster.ts';
import {createPostgresDatabase, queryAt, ROOT} from './databases.ts';

const FIXTURES = path.join(ROOT, 'server/test/fixtures');

export const releases = (): string[] => readdirSync(FIXTURES).flatMap(name => /.*(?=\.backup$)/.exec(name) ?? []);

export const fixturesOf = (version: string) => ({
  backup: path.join(FIXTURES, `${version}.backup`),
  folder: path.join(FIXTURES, `${version}.tar.br`),
  dump: path.join(FIXTURES, `${version}.pgdump`),
  /** One signed-in phone's tokens, what it pulled, and the rows that a backup leaves out. */
  phone: path.join(FIXTURES, `${version}.json`),
  requests: path.join(FIXTURES, `${version}.http`),
});

/** The requests of today's http/ folder, as one text. */
export const exampleRequests = (): string =>
  readdirSync(path.join(ROOT, 'http'))
    .filter(name => name.endsWith('.http'))
    .map(name => readFileSync(path.join(ROOT, 'http', name), 'utf8'))
    .map(text => text.slice(text.indexOf('### ')))
    .join('\n');

/** The window spans the cluster's three databases, which are much alike. */
export function packFolder(folder: string, file: string): void {
  const tar = execFileSync('tar', ['-c', '--owner=0', '--group=0', '-C', folder, '.'], {maxBuffer: Infinity});
  writeFileSync(file, brotliCompressSync(tar, {params: {[constants.BROTLI_PARAM_LGWIN]: 24}}));
}

export function unpackFolder(file: string, folder: string): void {
  mkdirSync(folder);
  execFileSync('tar', ['-x', '-C', folder], {input: brotliDecompressSync(readFileSync(file))});
}

/** The one installed beside the server, since another version's may refuse it. */
export function runPostgresProgram(name: string, ...args: string[]): void {
  const initdb = realpathSync(path.join(findPostgres()!, 'initdb'));
  execFileSync(path.join(path.dirname(initdb), name), args);
}

/** The roles of docs/hosting.md. */
export const HOSTED_ROLES = 'CREATE ROLE tracker LOGIN; CREATE ROLE rv_member NOLOGIN; GRANT rv_member TO tracker';

/** The URL of a new database whose owner is no superuser. */
export async function databaseOwnedBy(role: string, clusterUrl: string): Promise<string> {
  const {name, url} = await createPostgresDatabase(clusterUrl);
  await queryAt(clusterUrl, `ALTER DATABASE ${name} OWNER TO ${role}`);
  return url.replace('postgres@', `${role}@`);
}
