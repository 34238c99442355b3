/** The fixtures are a phone and a browser as release 1.0.0 left them. Later releases must go on opening them. */
import {PROTOCOL, PROTOCOL_HEADER} from '@rvt/rules';
import {clientFor, startTestServer} from '../../../server/test/support';
import {explain} from '../../src/services/explain';
import {Phone, answer, newEmail, signedInPhone, until} from './support/phone';
import {byAlias, phoneWith, storeOf} from './support/stores';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const fixture = storeOf('phone', '1.0.0');
const browser = storeOf('browser', '1.0.0');

const rosa = {
  locationText: 'Green door',
  area: 'Mill Lane',
  lat: 51.5,
  lng: -0.12,
  contact: '020 7946 0000',
  language: 'es',
  bestTimes: [{weekday: 6, startMin: 600, endMin: 720}],
  interest: 100,
  progressStage: 'interested',
  notes: 'Works nights 🙂',
  nextVisitAt: '2026-12-12T10:30',
  lastMetAt: '2026-11-02',
  createdOn: '2026-11-02',
};

test('a phone of release 1.0.0 opens whole, with no network', async () => {
  const phone = await phoneWith(server, fixture).launch();
  expect(phone.snapshot).toMatchObject({
    account: {
      me: {displayName: 'Dan', role: 'overseer', languages: ['en', 'es']},
      group: {name: 'Riverside group'},
      members: [{}, {}],
      availabilitySlots: [{weekday: 6, startMin: 540, endMin: 720}],
    },
    queue: [
      {fields: {alias: 'Thanh'}},
      {fields: {interest: 100}},
      {fields: {alias: 'Piet'}},
      {fields: {topic: 'Family'}},
    ],
    notSaved: [{change: {fields: {notes: 'Not mine to write'}}, problem: {code: 'forbidden'}}],
  });
  expect(phone.snapshot.records.size).toBe(4);
  expect(byAlias(phone)).toMatchObject({
    'Rosa Muñoz': {
      rv: rosa,
      visits: [{topic: 'Hope', pending: false}],
      transfers: [{toName: 'Ann', reason: 'She speaks Spanish'}],
      partnerRequests: [{message: 'Saturday?'}],
      alerts: [{kind: 'dormant'}],
    },
    李明: {interventionNotes: [{text: 'Shall we go together?'}], pending: false},
    Piet: {visits: [{topic: 'Family', pending: true}]},
    Thanh: {pending: true},
  });
  expect(phone.session.preferences.getState()).toEqual({sort: 'interest'});
  expect(phone.client.preferences.getState()).toEqual({appearance: 'dark'});
});

test('today’s server takes its user’s records and its queue', async () => {
  const phone = await phoneWith(
    server,
    fixture,
    (_route, send, request) => ((request.baseURL = server.url), send()),
  ).launch();
  await phone.sync();
  await until(phone.client, ({phase}) => phase === 'signedOut');
  await (await phone.signIn('dan@example.org')).sync();

  // This server has never heard of the RV on which he had written a note.
  expect(phone.snapshot).toMatchObject({queue: [], notSaved: [{change: {entity: 'interventionNote'}}, {}]});
  expect(byAlias(phone)).toMatchObject({
    'Rosa Muñoz': {rv: rosa, visits: [{topic: 'Hope'}], pending: false},
    Piet: {visits: [{topic: 'Family'}], pending: false},
    Thanh: {pending: false},
  });
});

test('a browser of release 1.0.0 opens whole, with defaults for newer fields and no address in a key', async () => {
  const phone = await phoneWith(server, browser).launch();
  expect(phone.snapshot).toMatchObject({
    queue: [
      {fields: {alias: 'Thanh'}},
      {fields: {interest: 100}},
      {fields: {alias: 'Piet'}},
      {fields: {topic: 'Family'}},
    ],
    notSaved: [{change: {fields: {topic: 'Too late to log'}}}],
  });
  expect(byAlias(phone)).toMatchObject({
    'Rosa Muñoz': {rv: {interest: 100, nextTopic: null}, visits: [{topic: 'Hope', isStudy: false}]},
    李明: {pending: false},
    Piet: {visits: [{topic: 'Family'}]},
    Thanh: {pending: true},
  });
  expect([...phone.stored.keys(), phone.stored.get('user'), phone.secret].join()).not.toMatch(/@|example/);
});

describe('the step to format 2', () => {
  const hidden = JSON.parse(JSON.stringify(browser).replaceAll('dan@', 'ann@'));
  const twoUsers = () => phoneWith(server, {...fixture, storage: {...hidden.storage, ...fixture.storage}});
  const size = phone => phone.everythingStored.length;

  /** All that is stored, with each folder named by its owner. */
  function contentsOf({stored, secret}) {
    const owners = [...stored].filter(([key]) => key.endsWith(' owner'));
    const named = text => owners.reduce((last, [key, owner]) => last.replaceAll(key.split(' ')[0], owner), text);
    return [secret, ...[...stored].map(entry => entry.join('='))].map(named).sort();
  }

  function limitDisk(phone, characters) {
    phone.disk = (_kind, perform) => {
      const before = new Map(phone.stored);
      const result = perform();
      if (size(phone) > characters) {
        phone.stored = before;
        throw new Error('Disk full');
      }
      return result;
    };
  }

  let whole;
  beforeAll(async () => (whole = await twoUsers().launch()));

  test('keeps a second user’s hidden records apart', () => {
    const keys = [...whole.stored.keys()];
    expect(keys).toHaveLength(twoUsers().stored.size + 2);
    expect(new Set(keys.filter(key => key.includes(' ')).map(key => key.split(' ')[0])).size).toBe(2);
  });

  test('ends the same after a kill at any write, and another at any write of the next start', async () => {
    async function isKilledAt(phone, nth) {
      phone.dieAtWrite(nth);
      const killed = await Promise.race([phone.launch().then(() => false), phone.killed.then(() => true)]);
      phone.mendDisk();
      return killed;
    }
    let first = 1;
    for (; await isKilledAt(twoUsers(), first); first++) {
      for (let second = 1, killed = true; killed; second++) {
        const phone = twoUsers();
        await isKilledAt(phone, first);
        // Release 1.0.0 opens only format 1, so it must never find that number on a store that has changed.
        expect(JSON.parse(phone.stored.get('device')).format).toBe(first === 1 ? 1 : 2);
        killed = await isKilledAt(phone, second);
        expect(contentsOf(await phone.launch())).toEqual(contentsOf(whole));
        expect(phone.snapshot).toEqual(whole.snapshot);
      }
    }
    expect(first).toBeGreaterThan(10);
  });

  test('needs room for only one more record', async () => {
    const phone = twoUsers();
    limitDisk(phone, size(phone) + Math.max(...[...phone.stored.values()].map(value => value.length)) + 200);
    expect(contentsOf(await phone.launch())).toEqual(contentsOf(whole));
  });

  test.each([0, 50, 500])('with room for %d characters loses nothing, and ends once there is more', async room => {
    const phone = twoUsers();
    limitDisk(phone, size(phone) + room);
    expect((await phone.launch()).auth).toEqual({phase: 'unreadable'});
    phone.mendDisk();
    await phone.client.open();
    expect(contentsOf(phone)).toEqual(contentsOf(whole));
  });
});

describe('versions', () => {
  const naming = version => (_route, send, request) => (request.headers.set(PROTOCOL_HEADER, version), send());
  /** The real server, as if it were `ahead` by so many versions. */
  const serverAhead = ahead => async (route, send, request) => {
    const reply = await naming(PROTOCOL - ahead)(route, send, request);
    return {...reply, headers: {[PROTOCOL_HEADER]: PROTOCOL + ahead}};
  };
  /** What release 1.0.0 does: it names no version, ignores the header, and refuses a parameter that it does not know. */
  const firstRelease = async (_route, send, {params}) =>
    params?.protocol
      ? answer(400, {error: {code: 'invalid', message: 'protocol is not a field that can be set.', field: 'protocol'}})
      : {...(await send()), headers: {}};
  const mismatches = [
    ['a newer server', 'app', serverAhead(1)],
    ['an older server', 'server', serverAhead(-1)],
    ['a 1.0.0 server', 'server', firstRelease],
  ];

  test.each(mismatches)('%s: the %s is named, and the queue waits', async (_, behind, network) => {
    const phone = await signedInPhone(server);
    const witness = await signedInPhone(server, phone.snapshot.account.me.email);
    phone.network = network;
    const id = await phone.addRv({notes: 'Why pray?'});
    await (await phone.launch()).sync();
    expect(phone.status).toMatchObject({phase: 'failed', behind});
    expect(phone.snapshot).toMatchObject({queue: [{id}], notSaved: []});
    expect(phone.reported).toEqual([]);

    witness.network = network;
    await witness.launch();
    await expect(witness.session.online.createGroup('Riverside')).rejects.toMatchObject({behind});
    witness.mendNetwork();
    await witness.sync();
    expect(witness.snapshot).toMatchObject({records: new Map(), account: {group: null}});

    phone.mendNetwork();
    await phone.sync();
    await witness.sync();
    expect(phone.status).toMatchObject({phase: 'idle', behind: undefined});
    expect(witness.rv(id).notes).toBe('Why pray?');
  });

  test.each(mismatches)('%s: sign-in names the %s, and asks for no code', async (_, behind, network) => {
    const phone = await Object.assign(new Phone(server), {network}).launch();
    const said = await phone.client.requestCode(server.url, newEmail()).catch(explain);
    expect(said).toMatch(new RegExp(`${behind} is older`));
    expect(phone.routes).toEqual(['GET /config']);
  });

  test.each([
    ['format', edition => edition.replace(/^\d+/, '1')],
    ['protocol', edition => edition.replace(/\d+$/, '1')],
  ])('a new %s is followed by one whole pull', async (_, older) => {
    const phone = await signedInPhone(server);
    const key = `${JSON.parse(phone.stored.get('user'))}progress`;
    const progress = JSON.parse(phone.stored.get(key));
    phone.stored.set(key, JSON.stringify({...progress, edition: older(progress.edition)}));
    const asked = [];
    phone.network = (route, send, {params}) => (route === 'GET /sync' && asked.push(params.since), send());
    await (await phone.launch()).sync();
    await (await phone.launch()).sync();
    expect(asked).toEqual([null, expect.any(String)]);
  });

  test('the server names its version, takes silence as current, and lets any version keep its session', async () => {
    const {accessToken, refreshToken} = await server.signIn(newEmail());
    const as = version =>
      clientFor(server.url, {authorization: `Bearer ${accessToken}`, ...(version && {[PROTOCOL_HEADER]: version})});
    const replies = await Promise.all([undefined, '1', '99', 'two'].map(version => as(version).get('/sync')));
    expect(replies.map(({status, body, headers}) => [status, body.error?.code, headers.get(PROTOCOL_HEADER)])).toEqual([
      [200, undefined, `${PROTOCOL}`],
      [412, 'app_behind', `${PROTOCOL}`],
      [412, 'server_behind', `${PROTOCOL}`],
      [400, 'malformed', `${PROTOCOL}`],
    ]);
    expect((await as('1').post('/auth/refresh', {refreshToken})).status).toBe(200);
  });
});
