/** Every release leaves a database folder, a PostgreSQL dump and a backup in fixtures/, and later ones must open them. */
import {cpSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {jest} from '@jest/globals';
import * as packageFiles from '../../src/package-files.ts';
import {catalogueOf} from './catalogue.ts';
import {describePostgres, scratchPaths, times} from './helpers.ts';

const scratch = scratchPaths();

// The tables are taken one step past today's, so that the latest release is an older one too.
const MIGRATIONS_DIR = scratch();
cpSync(packageFiles.MIGRATIONS_DIR, MIGRATIONS_DIR, {recursive: true});
writeFileSync(
  path.join(MIGRATIONS_DIR, '10000_later.sql'),
  ['users', 'return_visits', 'transfers']
    .map(table => `ALTER TABLE ${table} ADD later app.interest NOT NULL DEFAULT 25;`)
    .join('') + 'CREATE TABLE private.later AS SELECT id FROM users',
);
jest.unstable_mockModule('../../src/package-files.ts', () => ({...packageFiles, MIGRATIONS_DIR}));

const {readBatches, verifyBackup} = await import('../../src/backup/read.ts');
const {restoreInto} = await import('../../src/backup/restore.ts');
const {appliedMigrations, migrate} = await import('../../src/database/migrate.ts');
const {openDatabase} = await import('../../src/database/open.ts');
const {create, write} = await import('../privacy/actions.ts');
const {databaseOwnedBy, fixturesOf, HOSTED_ROLES, releases, runPostgresProgram, unpackFolder} =
  await import('../support/fixtures.ts');
const {bearer, clock, engines, openTestDatabase, queryAt, startCluster, startTestServer} =
  await import('../support/index.ts');

const byId = (_, value) =>
  typeof value?.[0]?.id === 'string' ? value.toSorted((a, b) => a.id.localeCompare(b.id)) : value;
const sorted = (rows: object[]) => rows.map(row => JSON.stringify(row)).sort();

/** A table that has since gained columns is compared in those that it had. */
async function expectRows(database, tables: Record<string, object[]>) {
  for (const [table, rows] of Object.entries(tables)) {
    const columns = Object.keys(rows[0]).map(name => `"${name}"`);
    const found = await database.lookUp(`SELECT to_json(t) AS row FROM (SELECT ${columns} FROM ${table}) t`);
    expect({table, rows: sorted(found.map(({row}) => row))}).toEqual({table, rows: sorted(rows)});
  }
}

async function catalogueOfNew(database) {
  await migrate(database);
  return catalogueOf(database.lookUp).finally(database.close);
}

const newCatalogues = {};
let cluster;
const open = (databaseUrl: string) => openDatabase({databaseUrl, dataDir: ''});
const newUrl = () => databaseOwnedBy('tracker', cluster.url);

beforeAll(async () => {
  newCatalogues.embedded = await catalogueOfNew(await openTestDatabase('embedded'));
  if (engines.includes('postgres')) {
    cluster = await startCluster();
    await queryAt(cluster.url, HOSTED_ROLES);
    newCatalogues.postgres = await catalogueOfNew(await open(await newUrl()));
  }
});
afterAll(() => cluster?.stop());
afterEach(clock.reset);

describe.each(releases())('what %s wrote', version => {
  const fixtures = fixturesOf(version);
  const phone = JSON.parse(readFileSync(fixtures.phone, 'utf8'), byId);
  const {outsideBackups = {}} = phone;
  const tables: Record<string, object[]> = {};
  let header;

  beforeAll(async () => {
    header = await verifyBackup(fixtures.backup);
    for await (const {table, rows} of readBatches(fixtures.backup)) {
      (tables[table] ??= []).push(...JSON.parse(rows));
    }
  });

  async function expectNothingLost(database) {
    await expectRows(database, tables);
    expect(await catalogueOf(database.lookUp)).toEqual(
      newCatalogues[database.pool.options.connectionString ? 'postgres' : 'embedded'],
    );
    expect(await database.lookUp('SELECT FROM private.later')).toHaveLength(tables['public.users'].length);
    const holdersWithNoTenure = `SELECT id, holder_id FROM return_visits WHERE holder_id <> owner_id
      EXCEPT SELECT rv_id, user_id FROM private.tenures WHERE ended_at IS NULL`;
    expect(await database.lookUp(holdersWithNoTenure)).toEqual([]);
    // A ledger that goes on past its own is what makes the older server refuse to start.
    const ledger = await appliedMigrations(database.lookUp);
    expect([ledger.slice(0, header.migrations.length), ledger.at(-1)]).toEqual([header.migrations, '10000_later']);
  }

  /** Gives the id under which the phone now knows the database. */
  async function expectToOpenWhole(database, upgrade: () => Promise<void>): Promise<string> {
    try {
      await upgrade();
      await expectNothingLost(database);
    } catch (error) {
      await database.close();
      throw error;
    }

    clock.set(header.takenAt);
    const server = await startTestServer({database});
    try {
      const person = bearer(server.url, phone.accessToken);
      const pull = JSON.parse((await person.get('/sync')).text, byId);
      expect(pull).toMatchObject(phone.pull);
      const {devices} = (await person.get('/me/devices')).body;
      expect(devices[0]).toMatchObject({current: true, state: 'signedIn'});
      expect(await server.sql('SELECT FROM private.sessions WHERE last_seen_at IS NULL')).toEqual([]);
      const fields = {alias: 'Maria', locationText: 'Blue gate'};
      expect((await create(person, 'returnVisit', fields)).status).toBe(200);
      expect((await write(person, 'create', 'returnVisit', phone.deletedId, fields)).status).toBe(404);
      expect((await server.anonymous.post('/auth/refresh', {refreshToken: phone.refreshToken})).status).toBe(200);
      return pull.databaseId;
    } finally {
      await server.close();
    }
  }

  const expectToRestoreInto = database =>
    expectToOpenWhole(database, async () => {
      await restoreInto(database, fixtures.backup, header, {moved: true});
      // The one row that a move adds.
      await database.lookUp('DELETE FROM private.restores WHERE taken_at = $1', [header.takenAt]);
    });

  const expectToUpgrade = (database, processes: number) =>
    expectToOpenWhole(database, async () => {
      const formerVersions = await Promise.all(times(processes, () => migrate(database)));
      expect(formerVersions.filter(Boolean)).toEqual(version === packageFiles.VERSION ? [] : [version]);
      await expectRows(database, outsideBackups);
    });

  test('has sessions and a loan, which a restore that is no move ends and pauses', async () => {
    const database = await openTestDatabase('embedded');
    await restoreInto(database, fixtures.backup, header);
    clock.set(header.takenAt);
    const server = await startTestServer({database});
    try {
      expect((await bearer(server.url, phone.accessToken).get('/sync')).status).toBe(401);
      expect((await server.anonymous.post('/auth/refresh', {refreshToken: phone.refreshToken})).status).toBe(401);
      for (const {id} of tables['public.users']) {
        expect(await server.sqlAs(id, 'SELECT FROM return_visits WHERE owner_id <> app.user_id()')).toEqual([]);
      }
    } finally {
      await server.close();
    }
  });

  test('has every kind of record', () => {
    const names = `alerts availability_slots change_receipts groups intervention_notes join_codes partner_requests
      return_visits suggestion_reasons transfers users visits`.split(/\s+/);
    const expected = [...names.map(name => `public.${name}`), 'private.deleted_ids', 'private.sessions'];
    expect(Object.keys(tables)).toEqual(expect.arrayContaining(expected));
    expect(tables['public.return_visits']).toContainEqual(expect.objectContaining({loan_ends_at: expect.any(String)}));
  });

  describe('on the embedded database', () => {
    test('its folder opens whole, and ends up like a new one', async () => {
      const dataDir = scratch();
      unpackFolder(fixtures.folder, dataDir);
      const database = await openDatabase({dataDir});
      expect(await expectToUpgrade(database, 1)).toBe(phone.databaseId);
    });

    test('its backup restores whole', async () => {
      expect(await expectToRestoreInto(await openTestDatabase('embedded'))).not.toBe(phone.databaseId);
    });
  });

  describePostgres('on PostgreSQL, under an owner who is no superuser', () => {
    test('its dump opens whole when three processes start at once, and ends up like a new one', async () => {
      const url = await newUrl();
      runPostgresProgram('pg_restore', '--exit-on-error', '--dbname', url, fixtures.dump);
      await expectToUpgrade(await open(url), 3);
    });

    test('its backup restores whole', async () => {
      expect(await expectToRestoreInto(await open(await newUrl()))).not.toBe(phone.databaseId);
    });
  });
});
