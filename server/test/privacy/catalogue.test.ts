/** Reads PostgreSQL's catalogue for the mistakes that a later migration could make without any error. */
import {migrate} from '../../src/database/migrate.ts';
import type {Database} from '../../src/database/database.ts';
import {engines, openTestDatabase} from '../support/index.ts';
import {rolledBack} from './probe.ts';

const FAULTS = `
  WITH schemas AS (SELECT * FROM pg_namespace WHERE nspname !~ '^(pg_|information_schema$)'),
  relations AS (SELECT c.*, nspname FROM pg_class c JOIN schemas ON schemas.oid = relnamespace),
  functions AS (SELECT p.*, nspname FROM pg_proc p JOIN schemas ON schemas.oid = pronamespace)
  SELECT 'a table without row security' AS fault, relname AS name FROM relations
  WHERE relkind IN ('r', 'p') AND NOT relrowsecurity AND (nspname, relname) <> ('migrations', 'applied')
  UNION SELECT 'a view that bypasses row security', relname FROM relations
  WHERE relkind IN ('v', 'm', 'f') AND (reloptions && '{security_invoker=true,security_invoker=on}') IS NOT TRUE
  UNION SELECT 'a definer function without a pinned path', proname FROM functions
  WHERE prosecdef AND NOT EXISTS (SELECT FROM unnest(proconfig) setting WHERE setting ~ '^search_path=.*, pg_temp$')
  UNION SELECT 'a blanket grant', relname FROM relations, aclexplode(relacl)
  WHERE grantee <> relowner AND (grantee <> 'rv_member'::regrole OR privilege_type NOT IN ('SELECT', 'DELETE'))
  UNION SELECT 'a blanket grant', relname FROM relations JOIN pg_attribute ON attrelid = relations.oid, aclexplode(attacl)
  WHERE grantee <> 'rv_member'::regrole
  UNION SELECT 'a blanket grant', proname FROM functions WHERE has_function_privilege('public', oid, 'EXECUTE')
  UNION SELECT 'a blanket grant', nspname FROM schemas WHERE has_schema_privilege('rv_member', oid, 'CREATE')
  UNION SELECT 'a blanket grant', 'default privileges' FROM pg_default_acl, aclexplode(defaclacl) WHERE grantee <> defaclrole
  UNION SELECT 'a way into the private schema', nspname FROM schemas
  WHERE nspname NOT IN ('public', 'app') AND has_schema_privilege('rv_member', oid, 'USAGE')
  UNION SELECT 'a way into the private schema', proname FROM functions
  WHERE nspname <> 'app' AND has_function_privilege('rv_member', oid, 'EXECUTE')
  UNION SELECT 'a policy for everyone', policyname FROM pg_policies
  WHERE roles <> '{rv_member}' OR 'true' IN (qual, with_check)`;

const DEFINER = 'CREATE FUNCTION app.f() RETURNS int LANGUAGE sql SECURITY DEFINER';

const MISTAKES = [
  ['a table without row security', 'CREATE TABLE extra (id int)'],
  ['a table without row security', 'CREATE SCHEMA more; CREATE TABLE more.extra (id int)'],
  ['a table without row security', 'ALTER TABLE visits DISABLE ROW LEVEL SECURITY'],
  ['a view that bypasses row security', 'CREATE VIEW extra AS TABLE visits'],
  ['a view that bypasses row security', 'CREATE MATERIALIZED VIEW extra AS TABLE visits'],
  ['a view that bypasses row security', 'ALTER VIEW app.wire_visits SET (security_invoker = false)'],
  ['a definer function without a pinned path', `${DEFINER} RETURN 1`],
  ['a definer function without a pinned path', `${DEFINER} SET search_path = public RETURN 1`],
  ['a blanket grant', 'GRANT ALL ON visits TO rv_member'],
  ['a blanket grant', 'GRANT UPDATE ON return_visits TO rv_member'],
  ['a blanket grant', 'GRANT SELECT ON users TO PUBLIC'],
  ['a blanket grant', 'GRANT SELECT (email) ON users TO PUBLIC'],
  ['a blanket grant', 'GRANT EXECUTE ON FUNCTION app.members TO PUBLIC'],
  ['a blanket grant', 'GRANT CREATE ON SCHEMA public TO PUBLIC'],
  ['a blanket grant', 'ALTER DEFAULT PRIVILEGES GRANT SELECT ON TABLES TO rv_member'],
  ['a way into the private schema', 'GRANT USAGE ON SCHEMA private TO rv_member'],
  ['a way into the private schema', 'GRANT EXECUTE ON ALL FUNCTIONS IN SCHEMA private TO rv_member'],
  ['a policy for everyone', 'CREATE POLICY extra ON visits TO rv_member USING (true)'],
  ['a policy for everyone', 'ALTER POLICY read_own ON users TO PUBLIC'],
];

describe.each(engines)('the catalogue of the %s database', engine => {
  let database: Database;
  beforeAll(async () => {
    database = await openTestDatabase(engine);
    await migrate(database);
  });
  afterAll(() => database.close());

  test('cannot show a fault after the migrations', async () => {
    expect(await database.lookUp(FAULTS)).toEqual([]);
  });

  test.each(MISTAKES)('can show %s after: %s', async (fault, mistake) => {
    const found = await rolledBack(database, query => query<{fault: string}>(`${mistake}; ${FAULTS}`));
    expect(new Set(found.map(row => row.fault))).toEqual(new Set([fault]));
  });
});
