/** What a start does when server/schema/ has changed. */
import {cpSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {jest} from '@jest/globals';
import * as packageFiles from '../../src/package-files.ts';
import {catalogueOf} from './catalogue.ts';
import {scratchPaths} from './helpers.ts';

const scratch = scratchPaths();
const [MIGRATIONS_DIR, SCHEMA_DIR] = [scratch(), scratch()];
cpSync(packageFiles.MIGRATIONS_DIR, MIGRATIONS_DIR, {recursive: true});
cpSync(packageFiles.SCHEMA_DIR, SCHEMA_DIR, {recursive: true});
jest.unstable_mockModule('../../src/package-files.ts', () => ({...packageFiles, MIGRATIONS_DIR, SCHEMA_DIR}));

const {migrate} = await import('../../src/database/migrate.ts');
const {engines, openTestDatabase} = await import('../support/index.ts');

const EXTRA_LOGIC = path.join(SCHEMA_DIR, 'features/extra.sql');
const EXTRA_MIGRATION = path.join(MIGRATIONS_DIR, '10000_extra.sql');

const ONE_OF_EACH = `
  CREATE TYPE app.extra_kind AS ENUM ('one');
  CREATE DOMAIN app.extra_value AS app.extra_kind;
  CREATE TYPE app.extra_pair AS (value app.extra_value);
  CREATE FUNCTION app.extra(pair app.extra_pair) RETURNS boolean LANGUAGE sql RETURN false;
  CREATE VIEW app.extra_view AS SELECT app.extra(NULL);
  CREATE FUNCTION app.extra_on_view() RETURNS boolean LANGUAGE sql RETURN (TABLE app.extra_view);
  CREATE TRIGGER extra BEFORE UPDATE ON join_codes FOR EACH ROW EXECUTE FUNCTION private.draw_revision();
  CREATE POLICY extra ON join_codes TO rv_member USING (app.extra_on_view());
  GRANT DELETE, UPDATE (code) ON join_codes TO rv_member;
  GRANT SELECT (id) ON private.instance TO rv_member`;

const OF_THE_HOST = `
  CREATE TABLE host_log (id uuid);
  GRANT SELECT ON host_log TO rv_member;
  GRANT SELECT (id) ON groups TO pg_monitor;
  CREATE FUNCTION private.host_audit() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RETURN NULL; END';
  CREATE TRIGGER host_audit AFTER INSERT ON users EXECUTE FUNCTION private.host_audit();
  CREATE VIEW app.host_report AS SELECT count(*) FROM visits;
  CREATE POLICY host_curfew ON visits AS RESTRICTIVE TO rv_member USING (notes IS NULL)`;

describe.each(engines)('on the %s database', engine => {
  let database;
  const catalogue = () => catalogueOf(database.lookUp);
  const removeExtras = () => [EXTRA_LOGIC, EXTRA_MIGRATION].forEach(file => rmSync(file, {force: true}));

  beforeAll(async () => {
    database = await openTestDatabase(engine);
    await migrate(database);
  });
  afterEach(removeExtras);
  afterAll(() => database.close());

  test('unchanged logic is left as it is', async () => {
    const pull = () => database.lookUp(`SELECT 'app.pull'::regproc::oid`);
    const before = await pull();
    await migrate(database);
    expect(await pull()).toEqual(before);
  });

  test('what leaves the schema leaves the database, and what the host has added stays', async () => {
    await database.lookUp(OF_THE_HOST);
    const before = await catalogue();
    writeFileSync(EXTRA_LOGIC, ONE_OF_EACH);
    await migrate(database);
    expect(await database.lookUp('TABLE app.extra_view')).toEqual([{extra: false}]);
    removeExtras();
    await migrate(database);
    expect(await catalogue()).toEqual(before);
  });

  test('logic that fails takes its migration back with it', async () => {
    const before = await catalogue();
    writeFileSync(EXTRA_MIGRATION, 'ALTER TABLE visits ADD extra int');
    writeFileSync(EXTRA_LOGIC, 'CREATE VIEW app.extra AS SELECT extra, misspelt FROM visits');
    await expect(migrate(database)).rejects.toThrow('"misspelt" does not exist');
    expect(await catalogue()).toEqual(before);
  });

  test('a view of the host that rests on the logic is named, and nothing changes', async () => {
    await database.lookUp('CREATE VIEW host_names AS SELECT alias FROM app.wire_return_visits');
    const before = await catalogue();
    writeFileSync(EXTRA_LOGIC, ONE_OF_EACH);
    await expect(migrate(database)).rejects.toThrow('view host_names depends on');
    expect(await catalogue()).toEqual(before);
  });

  test('the logic of a later version is not replaced, even when its tables are the same', async () => {
    await database.lookUp(`UPDATE migrations.logic SET version = '10.0.0', checksum = 'other'`);
    await expect(migrate(database)).rejects.toThrow('later version of this program, 10.0.0');
  });
});
