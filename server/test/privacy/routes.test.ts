/** Every route, called by everyone who has no business with what it names. */
import {randomUUID} from 'node:crypto';
import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {checksumOf, rangeOf, RANGES} from '@rvt/rules';
import {engines, type Client, type Reply, type TestServer} from '../support/index.ts';
import {create, day, granted, startInThePast, write} from './actions.ts';
import {buildScene, SIGNED_IN, type Scene} from './scene.ts';

/** A table, or `members`: the users whom the caller knows of. */
type Named = string;
/** `id` is the hidden or missing one. The scene supplies real ones for the other places in the request. */
type Call = [Named, (as: Client, id: string, scene: Scene) => Promise<Reply>];

const each = (prefix: string, kind: Named, actions: string[]) =>
  Object.fromEntries(
    actions.map(action => [
      `POST ${prefix}/${action}`,
      [[kind, (as, id) => as.post(`${prefix.replace(/:\w+/, id)}/${action}`)] satisfies Call],
    ]),
  );

const changes = (kind: Named, entity: string, fields: object, ...ops: string[]): Call[] =>
  ops.map(op => [kind, (as, id) => write(as, op, entity, id, op === 'delete' ? {} : fields)]);

const visit = () => ({visitedAt: day(), outcome: 'met'});

const TRANSFER_STEPS = ['approve', 'accept', 'decline', 'cancel', 'return'];
const proposeAll = (as: Client, rvIds: string[], toId: string) =>
  as.post('/transfers/batch', {rvIds, toId, kind: 'permanent'});

const NAMING_A_RECORD: Record<string, Call[]> = {
  'GET /rvs/:id': [['return_visits', (as, id) => as.get(`/rvs/${id}`)]],
  'DELETE /rvs/:id': [['return_visits', (as, id) => as.delete(`/rvs/${id}`)]],
  ...each('/rvs/:id', 'return_visits', ['keep']),
  'GET /rvs/:id/partners': [['return_visits', (as, id) => as.get(`/rvs/${id}/partners`)]],
  'POST /transfers': [
    ['return_visits', (as, rvId, {people}) => as.post('/transfers', {rvId, toId: people.fellow.id, kind: 'permanent'})],
    ['members', (as, toId, {rvs}) => as.post('/transfers', {rvId: rvs.plain, toId, kind: 'permanent'})],
  ],
  'POST /partner-requests': [
    ['return_visits', (as, rvId, {people}) => as.post('/partner-requests', {rvId, toId: people.fellow.id})],
    ['members', (as, toId, {rvs}) => as.post('/partner-requests', {rvId: rvs.plain, toId})],
  ],
  ...each('/transfers/:id', 'transfers', TRANSFER_STEPS),
  ...each('/partner-requests/:id', 'partner_requests', ['accept', 'decline', 'back-out', 'cancel']),
  'POST /partner-requests/:id/move': [
    ['partner_requests', (as, id) => as.post(`/partner-requests/${id}/move`, {proposedAt: day(3)})],
  ],
  'POST /transfers/batch': [
    ['return_visits', (as, id, {rvs, people}) => proposeAll(as, [rvs.lent, id], people.fellow.id)],
    ['members', (as, toId, {rvs}) => proposeAll(as, [rvs.plain], toId)],
  ],
  ...Object.fromEntries(
    TRANSFER_STEPS.map(step => [
      `POST /transfers/batch/${step}`,
      [['transfers', (as, id) => as.post(`/transfers/batch/${step}`, {ids: [id]})] satisfies Call],
    ]),
  ),
  ...each('/groups/members/:userId', 'members', ['approve', 'decline', 'remove', 'promote', 'demote']),
  'POST /sync': [
    ...changes('return_visits', 'returnVisit', {interest: 25, archived: true}, 'update', 'delete'),
    ...changes('visits', 'visit', {topic: 'Mine now'}, 'update', 'delete'),
    ...changes('intervention_notes', 'interventionNote', {text: 'Mine now'}, 'update', 'delete'),
    ...changes('availability_slots', 'availabilitySlot', {weekday: 1, startMin: 0, endMin: 60}, 'update', 'delete'),
    ...changes('alerts', 'alert', {readAt: null}, 'update'),
    ...changes('users', 'user', {displayName: 'Mine now'}, 'update'),
    ['return_visits', (as, rvId) => create(as, 'visit', {rvId, ...visit()})],
    ['return_visits', (as, rvId) => create(as, 'visit', {rvId, ...visit(), visitedAt: day(9)})],
    ['return_visits', (as, rvId) => create(as, 'interventionNote', {rvId, text: 'Hello'})],
    ['members', (as, partnerId, {rvs}) => create(as, 'visit', {rvId: rvs.lent, ...visit(), partnerId})],
  ],
};

/** They name a successor, which only the admin can try without leaving the scene. */
const NAMING_A_SUCCESSOR = {
  'POST /groups/leave': (as: Client, successorId: string) => as.post('/groups/leave', {successorId}),
  'DELETE /me': (as: Client, successorId: string) => as.delete(`/me?successorId=${successorId}`),
};

/** Each passes over the ids that it does not take. */
const NAMING_A_LIST = ['POST /sync/page', 'POST /sync/repair', 'POST /visits/claim', 'POST /news/read'];

/** No policy shows a device, so app/test/services/devices.test.ts compares another's id with a missing one. */
const NAMING_A_DEVICE = ['DELETE /me/devices/:id'];

/** app/test/services/crossing.test.ts asks for these, and drops another's. */
const OF_OWN_SHARES = ['GET /me/shares', 'POST /me/shares/drop'];

const OPEN_TO_ALL = [
  'GET /health',
  'GET /config',
  'GET /openapi.json',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/refresh',
  'POST /auth/device',
  'POST /auth/device/erased',
];
const NAMING_NOTHING = [
  ...['GET /sync', 'POST /auth/sign-out', 'POST /auth/sign-out-others', 'GET /me/devices'],
  ...['GET /backups', 'GET /restores', 'POST /groups/confirm'],
  ...['POST /groups', 'POST /groups/join', 'POST /groups/join-code', 'PUT /groups/areas', 'PATCH /groups/areas'],
];

const ADDRESSED = `SELECT to_id FROM (SELECT rv_id, from_id, to_id FROM transfers
  UNION SELECT rv_id, from_id, to_id FROM partner_requests) a`;
const KNOWN_PEOPLE = `SELECT id FROM app.members() UNION SELECT id FROM users UNION ${ADDRESSED}`;

const comparable = ({status, text, headers}: Reply) => ({
  status,
  text,
  headers: [...headers].filter(([name]) => name !== 'date'),
});

describe.each(engines)('on the %s database', engine => {
  let server: TestServer;
  let scene: Scene;
  const routes: string[] = [];

  beforeAll(async () => {
    const listRoutes = ({fastify}) => fastify.addHook('onRoute', ({method, url}) => routes.push(`${method} ${url}`));
    subscribe('fastify.initialization', listRoutes);
    server = await startInThePast({engine});
    unsubscribe('fastify.initialization', listRoutes);
    scene = await buildScene(server);
  });
  afterAll(() => server.close());

  /** The matrix holds SQL to the rule, so SQL can say what is hidden. These are the two rows closest to the person. */
  async function findHidden(name: string, kind: Named): Promise<string[]> {
    const me = scene.people[name].id;
    const [all, known] = kind === 'members' ? ['users', KNOWN_PEOPLE] : [kind, `SELECT id FROM ${kind}`];
    const seen = (await server.sqlAs(me, known)).map(({id}) => id);
    const hidden = await server.sql(
      `SELECT id FROM ${all} t WHERE id <> ALL ($1)
       ORDER BY t::text ~ $2 DESC, EXISTS (${ADDRESSED} WHERE $2::uuid IN (from_id, to_id) AND t::text ~ a.rv_id::text) DESC
       LIMIT 2`,
      [seen, me],
    );
    return hidden.map(({id}) => id);
  }
  const found: Record<string, Promise<string[]>> = {};
  const hiddenFrom = (name: string, kind: Named) => (found[`${name} ${kind}`] ??= findHidden(name, kind));

  test('cannot gain a route that these tests leave out', () => {
    const tried = [
      ...Object.keys({...NAMING_A_RECORD, ...NAMING_A_SUCCESSOR}),
      ...NAMING_A_LIST,
      ...NAMING_A_DEVICE,
      ...OF_OWN_SHARES,
      ...NAMING_NOTHING,
      ...OPEN_TO_ALL,
    ];
    expect(routes.filter(route => !route.startsWith('HEAD')).sort()).toEqual(tried.sort());
  });

  test('cannot use a route without signing in', async () => {
    for (const route of routes.filter(route => !OPEN_TO_ALL.includes(route.replace('HEAD', 'GET')))) {
      const [method, path] = route.split(' ');
      const {status} = await server.anonymous.send(method, path.replace(/:\w+/, scene.rvs.plain));
      expect([route, status]).toEqual([route, 401]);
    }
  });

  test.each(Object.entries(NAMING_A_RECORD))('cannot tell hidden from missing by %s', async (_, calls) => {
    for (const [kind, call] of calls) {
      for (const name of SIGNED_IN) {
        const missing = comparable(await call(scene.people[name], randomUUID(), scene));
        expect(kind === 'members' ? [400, 403, 404] : [404]).toContain(missing.status);
        for (const id of await hiddenFrom(name, kind)) {
          expect([name, kind, comparable(await call(scene.people[name], id, scene))]).toEqual([name, kind, missing]);
        }
      }
    }
  });

  test.each(Object.entries(NAMING_A_SUCCESSOR))('cannot tell hidden from missing by %s', async (_, call) => {
    const {admin, otherAdmin} = scene.people;
    expect(comparable(await call(admin, otherAdmin.id))).toEqual(comparable(await call(admin, randomUUID())));
  });

  test('cannot tell hidden from missing by a page, or learn of it by a repair', async () => {
    for (const name of SIGNED_IN) {
      const person = scene.people[name];
      const pageOf = async (ids: string[]) => comparable(await person.post('/sync/page', {ids, room: 1}));
      const hidden = await hiddenFrom(name, 'return_visits');
      expect(await pageOf(hidden)).toEqual(await pageOf(hidden.map(() => randomUUID())));

      const {returnVisits} = (await person.get('/sync')).body;
      const checksums = Array.from({length: RANGES}, (_, range) =>
        checksumOf(returnVisits.filter(({id}) => rangeOf(id) === range).map(({revision}) => revision)),
      );
      expect((await person.post('/sync/repair', {checksums})).body).toMatchObject({ranges: [], more: []});
    }
  });

  test('cannot tell hidden from missing by POST /visits/claim', async () => {
    for (const name of SIGNED_IN) {
      const ids = [randomUUID(), ...(await hiddenFrom(name, 'visits'))];
      expect((await scene.people[name].post('/visits/claim', {ids})).body).toEqual({claimed: []});
    }
  });

  test('cannot tell hidden from missing by POST /news/read, or mark another’s news', async () => {
    const before = await server.sql('SELECT * FROM news ORDER BY id');
    for (const name of SIGNED_IN) {
      const mark = async (ids: string[]) => comparable(await scene.people[name].post('/news/read', {ids}));
      expect(await mark(await hiddenFrom(name, 'news'))).toEqual(await mark([randomUUID()]));
    }
    expect(await server.sql('SELECT * FROM news ORDER BY id')).toEqual(before);
  });

  test('cannot tell hidden from deleted by creating a record with that id', async () => {
    const {owner, declinedBy} = scene.people;
    const rv = {alias: 'Maria', locationText: 'Blue gate'};
    const {id: deleted} = await granted(create(owner, 'returnVisit', rv));
    await granted(owner.delete(`/rvs/${deleted}`));

    const creations = {returnVisit: rv, availabilitySlot: {weekday: 1, startMin: 0, endMin: 60}};
    for (const [entity, fields] of Object.entries(creations)) {
      const statusOf = async (id: string) => (await write(declinedBy, 'create', entity, id, fields)).status;
      expect([entity, await statusOf(scene.rvs.plain)]).toEqual([entity, await statusOf(deleted)]);
    }
  });
});
