/** The real client opens what release 1.0.0 stored, takes edits with no network, and finds them after a restart. */
import {fingerprintOf, searchRecords} from '@rvt/rules';
import {createClient} from '../../src/services/client';
import {createCell} from '../../src/services/observable';
import fixture from '../services/fixtures/phone-1.0.0.json';
import {same} from './same';

const stored = new Map(Object.entries(fixture.storage).map(([key, value]) => [key, JSON.stringify(value)]));
const reported = [];
let secret = JSON.stringify(fixture.keychain);
let lastId = 0;
const newId = () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`;

async function launch() {
  const client = createClient({
    storage: {
      getAllKeys: async () => [...stored.keys()],
      getMany: async keys => Object.fromEntries(keys.map(key => [key, stored.get(key) ?? null])),
      setMany: async entries => Object.entries(entries).forEach(([key, value]) => stored.set(key, value)),
      removeMany: async keys => keys.forEach(key => stored.delete(key)),
    },
    keychain: {read: async () => secret, write: async text => (secret = text), clear: async () => (secret = null)},
    http: {request: () => Promise.reject(new Error('No network'))},
    connected: createCell(false),
    foreground: createCell(true),
    clock: {now: () => new Date('2026-12-07T11:30:00Z'), timeZone: () => 'UTC', after: () => () => {}},
    newId,
    reportError: error => reported.push(error.stack),
    fixedServerUrl: null,
  });
  await client.open();
  same('Opening', [client.getState().phase, reported], ['signedIn', []]);
  return client.getState().session.store;
}

const find = (store, words) => searchRecords([...store.getState().records.values()], words);

export async function checkStore() {
  const store = await launch();
  const [rosa] = find(store, 'munoz');
  same('A stored record', [rosa.rv.interest, rosa.rv.notes], [100, 'Works nights 🙂']);
  const waiting = store.getState().queue.length;

  const id = newId();
  await store.write(
    {op: 'create', entity: 'returnVisit', id, fields: {alias: 'Zoë', locationText: '北门 🚪'}},
    {op: 'create', entity: 'visit', id: newId(), fields: {rvId: id, visitedAt: '2026-12-06', outcome: 'met'}},
  );
  const setInterest = interest => store.write({op: 'update', entity: 'returnVisit', id, fields: {interest}});
  await setInterest(75);
  const refusal = await setInterest(60).catch(error => error);
  same('A fifth level', refusal?.problem?.field, 'interest');

  same('A fingerprint', fingerprintOf('a', 'locationText', '北门 🚪'), '06f18fafc68425ba');

  const restarted = await launch();
  const [{rv, pending}] = find(restarted, 'zoe');
  same(
    'After a restart',
    [rv.locationText, rv.interest, rv.lastMetAt, rv.createdOn, pending, restarted.getState().queue.length > waiting],
    ['北门 🚪', 75, '2026-12-06', '2026-12-08', true, true],
  );
}
