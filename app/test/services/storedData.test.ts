/** The fixture is a phone as release 1.0.0 left it. It is never rewritten: later releases must go on opening it. */
import {readFileSync} from 'node:fs';
import {startTestServer} from '../../../server/test/support';
import {Phone, noAnswer, until} from './support/phone';

const fixture = JSON.parse(readFileSync(new URL('fixtures/phone-1.0.0.json', import.meta.url), 'utf8'));

function phoneFromFixture(server, network) {
  return Object.assign(new Phone({...server, url: 'https://visits.example.org'}), {
    stored: new Map(Object.entries(fixture.storage).map(([key, value]) => [key, JSON.stringify(value)])),
    secret: JSON.stringify(fixture.keychain),
    network,
  }).launch();
}

const byAlias = ({snapshot}) =>
  Object.fromEntries([...snapshot.records.values()].map(record => [record.rv.alias, record]));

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
  const phone = await phoneFromFixture({}, noAnswer);
  expect(phone.snapshot).toMatchObject({
    account: {
      me: {displayName: 'Dan', role: 'overseer', languages: ['en', 'es']},
      group: {name: 'Riverside group'},
      members: [{}, {}],
      availabilitySlots: [{weekday: 6, startMin: 540, endMin: 720}],
    },
    queue: [{fields: {interest: 100}}, {fields: {alias: 'Piet'}}, {fields: {topic: 'Family'}}],
    notSaved: [{change: {fields: {notes: 'Not mine to write'}}, problem: {code: 'forbidden'}}],
    missingOnServer: 1,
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
  const server = await startTestServer();
  try {
    const phone = await phoneFromFixture(server, (_route, send, request) => ((request.baseURL = server.url), send()));
    await phone.sync();
    await until(phone.client, ({phase}) => phase === 'signedOut');
    await (await phone.signIn('dan@example.org')).sync();
    await phone.session.store.resendMissing();
    await phone.sync();

    expect(phone.snapshot).toMatchObject({queue: [], notSaved: [{}], missingOnServer: 0});
    expect(byAlias(phone)).toMatchObject({
      'Rosa Muñoz': {rv: rosa, visits: [{topic: 'Hope'}], pending: false},
      Piet: {visits: [{topic: 'Family'}], pending: false},
      Thanh: {pending: false},
    });
  } finally {
    await server.close();
  }
});
