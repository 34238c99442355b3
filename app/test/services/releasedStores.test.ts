/** Phones as release 2.0.0 left them (`npm run fixtures`), with the server that they last spoke to. */
import {readFileSync} from 'node:fs';
import {verifyBackup} from '../../../server/src/backup/read';
import {restoreInto} from '../../../server/src/backup/restore';
import {clock, openTestDatabase, startTestServer} from '../../../server/test/support';
import {fixturesOf} from '../../../server/test/support/fixtures';
import {undoImport} from '../../src/services/import/undo';
import {KEPT_SHARES} from '../../src/services/keptShares';
import {byAlias, phoneWith, storeOf} from './support/stores';

const NAMES = ['phone', 'alone', 'joining'];

let server;
beforeAll(async () => {
  const {backup, phone} = fixturesOf('2.0.0');
  const [database, header] = [await openTestDatabase('embedded'), await verifyBackup(backup)];
  await restoreInto(database, backup, header, {moved: true});
  // With its own id, it is the same database upgraded.
  await database.lookUp('UPDATE private.instance SET id = $1', [JSON.parse(readFileSync(phone, 'utf8')).databaseId]);
  clock.set(header.takenAt);
  server = await startTestServer({database});
});
afterAll(() => (clock.reset(), server.close()));

const offline = name => phoneWith(server, storeOf(name, '2.0.0')).launch();

async function syncAndAskAfresh(phone) {
  phone.network = (_route, send, request) => ((request.baseURL = server.url), send());
  await phone.sync();
  expect(phone.snapshot.queue).toEqual([]);
  return (await (await server.signIn(phone.snapshot.account.me.email)).get('/sync')).body;
}

test('between them they have every kind of key', () => {
  const keys = NAMES.flatMap(name => Object.keys(storeOf(name, '2.0.0').storage));
  const kinds = `account change config deleted device deviceKey draft import joining lastImport lock owner preferences
    progress remnant restore rv user`;
  expect(keys.map(key => key.replace(/^\S+ |\/.*/g, ''))).toEqual(expect.arrayContaining(kinds.split(/\s+/)));
});

test.each(['phone', 'alone'])('the %s store keeps its PIN, draft, choices and import', async name => {
  const {session, client} = await offline(name);
  expect(session.lock.getState().phase).toBe('locked');
  expect(await session.lock.tryPin('2468')).toBe(true);
  expect(session.drafts.all()).toMatchObject([{entered: {alias: 'Half typed'}}]);
  expect(session.preferences.getState()).toMatchObject({listSort: 'interest'});
  expect(client.preferences.getState()).toEqual({appearance: 'dark'});
  expect(await undoImport(session)).toBe(0);
  expect(byAlias({snapshot: session.store.getState()})).not.toHaveProperty('Imported Ida');
});

test('a signed-in phone opens whole, and sends what waited, for its hidden account too', async () => {
  const phone = await offline('phone');
  expect(phone.snapshot).toMatchObject({
    queue: [{fields: {interest: 100}}, {fields: {alias: 'Waiting Wanda'}}, {fields: {isStudy: true}}],
    notSaved: [{change: {fields: {topic: 'Too late to log'}}}],
  });
  expect(Object.keys(phone.session.preferences.getState()[KEPT_SHARES])).not.toEqual([]);
  const cora = {interest: 100, nextTopic: 'The Kingdom', notes: 'Speaks Polish', crossed: [{text: 'Works nights'}]};
  expect(byAlias(phone)['Crossed Cora']).toMatchObject({rv: cora, transfers: [{state: 'proposed'}]});

  const {returnVisits, visits} = await syncAndAskAfresh(phone);
  expect(returnVisits.find(({alias}) => alias === 'Crossed Cora')).toMatchObject(cora);
  expect(visits).toContainEqual(expect.objectContaining({topic: 'Family', isStudy: true}));
  expect(phone.snapshot.notSaved).toHaveLength(1);

  await phone.client.signOut();
  await phone.signIn('samuel@example.org');
  expect((await syncAndAskAfresh(phone)).returnVisits.map(({alias}) => alias)).toContain('Hidden Hal');
});

test('a phone with no account opens whole', async () => {
  const phone = await offline('alone');
  expect(phone.session.alone).toBe(true);
  expect(byAlias(phone)).toMatchObject({
    'Rosa Muñoz': {rv: {nextTopic: 'Why pray?'}, visits: [{topic: 'Family'}]},
    'Imported Ida': {visits: [{topic: 'Hope'}]},
  });
});

test('a phone that was killed while joining an account finishes', async () => {
  const {returnVisits, visits} = await syncAndAskAfresh(await offline('joining'));
  const texts = [...returnVisits.map(({alias}) => alias), ...visits.map(({topic}) => topic)];
  expect(texts.sort()).toEqual(['Family', 'Hope', 'Imported Ida', 'Rosa Muñoz']);
});
