import {randomUUID} from 'node:crypto';
import {addDays, INTEREST_LEVELS, priorityOf} from '@rvt/rules';
import {clock, MINUTE, startTestServer} from '../../../server/test/support';
import {assertAgrees} from './support/agreement';
import {noiseOf} from './support/notes';
import {groupOf, noAnswer, Phone, signedInPhone} from './support/phone';
import {weakLink, withRoom} from './support/weakLink';

const RVS = 2000;
const today = () => new Date().toISOString().slice(0, 10);

let server, overseer, owner, member;
const pullOf = async person => (await person.get('/sync')).body;
const newPhone = async person => (await new Phone(server).launch()).signIn(person.email);

async function create(person, entity, rows) {
  const sentAt = new Date().toISOString();
  const changes = rows.map(fields => ({
    changeId: randomUUID(),
    op: 'create',
    entity,
    id: randomUUID(),
    fields,
    updatedAt: sentAt,
  }));
  const {results} = (await person.post('/sync?rows=none', {sentAt, changes})).body;
  expect(results.filter(({status}) => status !== 200)).toEqual([]);
  return changes.map(({id}) => id);
}

/** Lets so many pages through, and then nothing. */
const cutAfter = pages => (route, send) => (route === 'POST /sync/page' && pages-- <= 0 ? noAnswer() : send());

beforeAll(async () => {
  server = await startTestServer({rateLimits: false});
  [overseer, owner, member] = await groupOf(server, 3);
  const rvs = Array.from({length: RVS}, (_, nth) => ({
    alias: `Person ${nth}`,
    locationText: 'Blue gate',
    interest: INTEREST_LEVELS[nth % 4],
    notes: noiseOf(`${nth}`, 1000),
  }));
  const ids = await create(owner, 'returnVisit', rvs);
  const visits = ids
    .slice(0, 300)
    .map((rvId, nth) => ({rvId, visitedAt: addDays(today(), -(nth % 79)), outcome: 'met'}));
  await create(owner, 'visit', visits);
  await server.runJob();
  clock.advance(MINUTE);
});
afterAll(() => server.close().finally(clock.reset));

test('a new phone shows the highest priorities first, is not synced until it has all, and goes on after a kill', async () => {
  const phone = await newPhone(owner);
  const whole = await pullOf(owner);
  const priorities = rvs => rvs.map(rv => priorityOf(rv, today())).sort((a, b) => b - a);
  phone.network = cutAfter(0);
  await phone.sync();
  const shown = [...phone.snapshot.records.values()].map(({rv}) => rv);
  expect(priorities(shown)).toEqual(priorities(whole.returnVisits).slice(0, 50));
  phone.network = cutAfter(1);
  await phone.sync();
  await phone.launch();
  expect(phone.status).toMatchObject({lastSyncedAt: null, receiving: {done: 1050, total: RVS}});
  phone.network = (route, send) => (route === 'POST /sync/repair' ? noAnswer() : send());
  await phone.sync();
  expect(phone.status.receiving).toEqual({done: 1050, total: RVS});

  const asked = [];
  phone.network = (route, send, {data}) => (route === 'POST /sync/page' && asked.push(...JSON.parse(data).ids), send());
  await phone.sync();
  expect(asked).toHaveLength(RVS - 1050);
  expect(phone.status).toMatchObject({phase: 'idle', hasPulled: true, receiving: undefined});
  assertAgrees(phone, whole);
});

test('a first sync finishes at 400 kbit/s with a cut every 20 s, and a tap meanwhile goes up before its end', async () => {
  const phone = await newPhone(owner);
  const link = weakLink();
  let tapped;
  phone.network = async (route, ...rest) => {
    if (route === 'POST /sync/page' && link.cuts > 0) {
      tapped ??= await phone.editRv([...phone.snapshot.records.keys()][0], {nextTopic: 'Hope'});
    }
    return link.network(route, ...rest);
  };
  for (let round = 0; round < 5 && !phone.status.hasPulled; round++) {
    await phone.sync();
  }
  expect(link.cuts).toBeGreaterThan(0);
  expect(phone.routes.slice(phone.routes.lastIndexOf('POST /sync'))).toContain('POST /sync/page');
  expect(phone.rv(tapped).nextTopic).toBe('Hope');
  assertAgrees(phone, await pullOf(owner));
});

test('one deletion among 2,000 costs under 20 KB', async () => {
  clock.advance(MINUTE);
  const phone = await signedInPhone(server, overseer.email);
  const [id] = phone.snapshot.records.keys();
  await owner.delete(`/rvs/${id}`);
  let bytes = 0;
  phone.network = async (_route, send, {data = ''}) => {
    const reply = await send();
    bytes += data.length + reply.data.length;
    return reply;
  };
  await phone.sync();
  expect(phone.rv(id)).toBeUndefined();
  expect(bytes).toBeLessThan(20_000);
  assertAgrees(phone, await pullOf(overseer));
});

describe('an RV that is longer than a page', () => {
  let id, phone;
  beforeEach(async () => {
    [id] = await create(member, 'returnVisit', [{alias: 'Long', locationText: 'Mill Lane'}]);
    await create(member, 'visit', Array(12).fill({rvId: id, visitedAt: today(), outcome: 'met'}));
    phone = await signedInPhone(server, member.email);
    await create(overseer, 'interventionNote', Array(3).fill({rvId: id, text: 'Try Sunday'}));
    clock.advance(MINUTE);
  });
  afterEach(() => member.delete(`/rvs/${id}`));

  test.each([
    ['stays as it is', async () => {}],
    ['changes', () => create(member, 'visit', [{rvId: id, visitedAt: today(), outcome: 'not_home'}])],
    ['is deleted', () => member.delete(`/rvs/${id}`)],
  ])('is never shown in part, when it %s during a cut', async (_, meanwhile) => {
    const [cut, small] = [cutAfter(2), withRoom(700)];
    phone.network = (route, send, request) => cut(route, () => small(route, send, request));
    await phone.sync();
    expect(phone.status.phase).toBe('failed');
    expect(phone.snapshot.records.get(id)).toMatchObject({visits: {length: 12}, interventionNotes: []});
    phone.network = async (route, send, request) => {
      if (route === 'POST /sync/page') {
        phone.network = small;
        await meanwhile();
      }
      return small(route, send, request);
    };
    await phone.sync();
    assertAgrees(phone, await pullOf(member));
  });
});
