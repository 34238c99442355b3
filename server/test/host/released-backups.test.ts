/** Every release leaves a backup in fixtures/, and every later release must restore it. */
import {cpSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {jest} from '@jest/globals';
import * as packageFiles from '../../src/package-files.ts';
import {scratchPaths} from './helpers.ts';

const FIXTURES = fileURLToPath(new URL('../fixtures', import.meta.url));
const versions = readdirSync(FIXTURES).flatMap(name => /.*(?=\.backup$)/.exec(name) ?? []);

// The schema is taken one step past today's, so that the latest backup is an older one too.
const MIGRATIONS_DIR = scratchPaths()();
cpSync(packageFiles.MIGRATIONS_DIR, MIGRATIONS_DIR, {recursive: true});
writeFileSync(path.join(MIGRATIONS_DIR, '9999_later.sql'), 'CREATE TABLE private.later AS SELECT id FROM users');
jest.unstable_mockModule('../../src/package-files.ts', () => ({...packageFiles, MIGRATIONS_DIR}));

const {readBatches, verifyBackup} = await import('../../src/backup/format.ts');
const {restoreInto} = await import('../../src/backup/restore.ts');
const {clock, engines, openTestDatabase, startTestServer} = await import('../support/index.ts');

const byId = (_, value) => (value?.[0]?.id ? value.toSorted((a, b) => a.id.localeCompare(b.id)) : value);

afterEach(clock.reset);

describe.each(engines)('on %s', engine => {
  test.each(versions)('the backup written by %s restores whole, and is then migrated', async version => {
    const file = path.join(FIXTURES, `${version}.backup`);
    const seen = JSON.parse(readFileSync(path.join(FIXTURES, `${version}.json`), 'utf8'), byId);
    const header = await verifyBackup(file);
    clock.set(header.takenAt);
    const database = await openTestDatabase(engine);
    await restoreInto(database, file, header);

    const server = await startTestServer({database});
    try {
      for await (const {table, rows} of readBatches(file)) {
        expect({table, rows: (await server.sql(`SELECT FROM ${table}`)).length}).toEqual({
          table,
          rows: JSON.parse(rows).length,
        });
      }
      expect(await server.sql('SELECT FROM private.later WHERE id = $1', [seen.me.id])).toHaveLength(1);
      const person = await server.signIn(seen.me.email);
      expect(JSON.parse((await person.get('/sync')).text, byId)).toMatchObject(seen);
    } finally {
      await server.close();
    }
  });
});
