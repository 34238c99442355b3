/** The phone states the rule of sight again, to work offline. This holds it to the policies, and holds them cheap. */
import {holderAt, viewersOf} from '@rvt/rules';
import {engines, type TestServer} from '../support/index.ts';
import {startInThePast} from './actions.ts';
import {buildScene, type Scene} from './scene.ts';

describe.each(engines)('on the %s database', engine => {
  let server: TestServer;
  let scene: Scene;

  beforeAll(async () => {
    server = await startInThePast({engine});
    scene = await buildScene(server);
  });
  afterAll(() => server.close());

  /** Who reads each RV and who may edit it, at that instant, as the database has it. */
  async function rightsAt(now: string) {
    const rights = [];
    for (const {id: userId} of Object.values(scene.people)) {
      const rows = await server.database.asMember(userId)(query =>
        query<object>(`SET LOCAL app.now = '${now}';
          SELECT id AS "rvId", id IN (SELECT id FROM return_visits FOR UPDATE) AS edits FROM return_visits`),
      );
      rights.push(...rows.map(row => JSON.stringify({userId, ...row})));
    }
    return rights.sort();
  }

  test('the phone names exactly those who read and edit an RV, up to the last instant of a loan', async () => {
    const owned = [];
    for (const person of Object.values(scene.people)) {
      const {returnVisits, members} = (await person.get('/sync')).body;
      owned.push(...returnVisits.filter(rv => rv.ownerId === person.id).map(rv => ({rv, members})));
    }
    expect(owned).toHaveLength(Object.keys(scene.rvs).length);
    const loanEnd = Date.parse(owned.find(({rv}) => rv.id === scene.rvs.lent).rv.loanEndsAt);

    for (const now of [Date.now(), loanEnd - 1, loanEnd].map(ms => new Date(ms).toISOString())) {
      const named = owned.flatMap(({rv, members}) =>
        viewersOf(rv, members, now).map(({userId}) =>
          JSON.stringify({userId, rvId: rv.id, edits: [rv.ownerId, holderAt(rv, now)].includes(userId)}),
        ),
      );
      expect(named.sort()).toEqual(await rightsAt(now));
    }
  });

  test('the account’s revision counts just the transfers and invitations that their recipient can read', async () => {
    for (const [name, {id}] of Object.entries(scene.people)) {
      const [{counted, readable}] = await server.sqlAs(
        id,
        `SELECT (app.account_state()).revision::text AS counted, (sum(revision) % 4503599627370496)::text AS readable
         FROM (
           SELECT revision FROM users
           UNION ALL SELECT revision FROM groups WHERE id = app.active_group()
           UNION ALL SELECT revision FROM transfers WHERE to_id = app.user_id()
           UNION ALL SELECT revision FROM partner_requests WHERE to_id = app.user_id()
           UNION ALL SELECT revision FROM news
         ) parts`,
      );
      expect({name, revision: counted}).toEqual({name, revision: readable});
    }
  });

  test('the rule is inlined into the plans, where it can use the indexes', async () => {
    const planFor = async (table: string) =>
      JSON.stringify(
        await server.sqlAs(scene.people.owner.id, `SET LOCAL enable_seqscan = off; EXPLAIN TABLE ${table}`),
      );
    const plan = await planFor('return_visits');
    for (const column of ['owner_id', 'group_id', 'holder_id']) {
      expect(plan).toContain(`Index Scan on return_visits_${column}_idx`);
    }
    expect((await planFor('transfers')) + (await planFor('partner_requests'))).not.toMatch(/app\.(sees|is_|borrows)/);
  });
});
