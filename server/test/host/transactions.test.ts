import {assertPoliciesBind} from '../../src/database/policy-check.ts';
import {DatabaseUnavailable} from '../../src/database/transactions.ts';
import {clock, engines, saveRv, startTestServer} from '../support/index.ts';

describe.each(engines)('on %s', engine => {
  let server, database, ann;
  const WHO = `SELECT current_user = 'rv_member' AS member, coalesce(current_setting('app.user_id', true), '') AS id`;

  beforeAll(async () => {
    server = await startTestServer({engine, poolSize: 1});
    database = server.database;
    ann = await server.signIn('ann@example.org');
    await saveRv(ann);
  });
  afterAll(() => server.close());
  afterEach(clock.reset);

  describe('a transaction', () => {
    test('takes its time from Date', async () => {
      clock.set('2031-05-06T07:08:09Z');
      const [{now}] = await server.sqlAs(ann.id, `SELECT current_setting('app.now') AS now`);
      expect(now).toMatch(/^2031-05-06T07:08/);
    });

    test.each([
      ['commits', query => query('SELECT')],
      ['fails', query => query('SELECT 1 / $1', [0])],
      ['throws', () => Promise.reject(new Error())],
      ['loses its connection', () => Promise.reject(new DatabaseUnavailable())],
    ])('leaves no identity behind when it %s', async (_, work) => {
      expect(await server.sqlAs(ann.id, WHO)).toEqual([{member: true, id: ann.id}]);
      await Promise.allSettled([database.asMember(ann.id)(work)]);
      expect(await database.lookUp(WHO)).toEqual([{member: false, id: ''}]);
    });

    test('refuses a query that comes after its end', async () => {
      const query = await database.asMember(ann.id)(async query => query);
      await expect(query('SELECT * FROM private.sessions')).rejects.toThrow('outlived');
    });

    test('does not report success after a swallowed error', async () => {
      await expect(database.unrestricted(query => query('SELECT 1 / 0').catch(() => 'fine'))).rejects.toThrow('failed');
    });

    test('is run again after a deadlock, five times at most', async () => {
      const deadlocking = (failures: number) => {
        let runs = 0;
        return database.unrestricted(async query => {
          await query(++runs > failures ? 'SELECT' : 'DO $$ BEGIN RAISE deadlock_detected; END $$');
          return runs;
        });
      };
      expect(await deadlocking(4)).toBe(5);
      await expect(deadlocking(5)).rejects.toThrow(DatabaseUnavailable);
    });
  });

  test.each([
    ['ALTER TABLE visits DISABLE ROW LEVEL SECURITY', 'row-level security is off on visits'],
    ['ALTER TABLE return_visits OWNER TO rv_member', 'rv_member owns return_visits'],
    ['ALTER ROLE rv_member BYPASSRLS', 'has BYPASSRLS'],
    ['CREATE POLICY extra ON return_visits FOR SELECT USING (true)', 'the policy extra opens return_visits'],
    ['ALTER POLICY log_on_tended ON visits WITH CHECK (true)', 'the policy log_on_tended opens visits'],
    ['ALTER FUNCTION app.pull SECURITY DEFINER', 'the function app.pull'],
    ['GRANT TRUNCATE ON visits TO PUBLIC', 'may truncate visits'],
    ['CREATE VIEW everything AS TABLE return_visits; GRANT SELECT ON everything TO rv_member', 'the view everything'],
  ])('the start-up check refuses a database after %s', async (weakening, cause) => {
    // Never committed, since the role is shared with every other test on this PostgreSQL server.
    const check = database.unrestricted(async query => {
      await query(weakening);
      await assertPoliciesBind(query);
      throw new Error('It was accepted.');
    });
    await expect(check).rejects.toThrow(cause);
  });
});
