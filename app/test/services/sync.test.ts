import {owedVisit} from '@rvt/rules';
import {DAY, MINUTE, clock, startTestServer} from '../../../server/test/support';
import {sampleFields} from '../../../server/test/support/samples';
import {assertAgrees} from './support/agreement';
import {answer, groupOf, outage, portalPage, signedInPhone, timedOut} from './support/phone';

const loseReplies = (_route, send) => send().then(timedOut);

let server, overseer, owner, member, phone;
beforeAll(async () => (server = await startTestServer({rateLimits: false})));
afterAll(() => server.close());
beforeEach(async () => {
  [overseer, owner, member] = await groupOf(server, 3);
  phone = await signedInPhone(server, owner.email);
});
afterEach(clock.reset);

const pullOf = async person => (await person.get('/sync')).body;

async function twoPhonesWithOneRv() {
  const id = await phone.addRv();
  await phone.sync();
  return [id, await signedInPhone(server, owner.email)];
}

test.each([0, -10 * MINUTE, 10 * MINUTE])(
  'a plan is settled only by a visit logged after it, before and after sync, on a clock %d ms out',
  async error => {
    const [id, second] = await twoPhonesWithOneRv();
    second.clockError = error;
    const visitedAt = new Date().toISOString().slice(0, 10);
    const evening = `${visitedAt}T18:00`;
    const owedOn = each => owedVisit(each.snapshot.records.get(id));
    async function after(author, step, owed) {
      clock.advance(MINUTE);
      await step();
      expect(owedOn(author)).toBe(owed);
      for (const next of [author, phone, second]) {
        await next.sync();
        expect(owedOn(next)).toBe(owed);
      }
    }
    await after(phone, () => phone.logVisit(id, {visitedAt}), null);
    await after(second, () => second.editRv(id, {nextVisitAt: evening}), evening);
    await after(phone, () => phone.logVisit(id, {visitedAt, outcome: 'not_home'}), evening);
    let met;
    await after(second, async () => (met = await second.logVisit(id, {visitedAt})), null);
    await after(phone, () => phone.editRv(id, {interest: 100}), null);
    await after(phone, () => phone.write('delete', 'visit', met), evening);
  },
);

describe('a deletion that can be undone', () => {
  const deleteUnsent = id => phone.session.store.writeUnsent({op: 'delete', entity: 'returnVisit', id, fields: {}});
  const idsOnServer = async () => (await pullOf(owner)).returnVisits.map(({id}) => id).sort();

  test('waits through a sync without holding others up, and leaves no trace once taken back', async () => {
    const id = await phone.addRv();
    await phone.logVisit(id);
    const {takeBack} = await deleteUnsent(id);
    const other = await phone.addRv();
    await phone.sync();
    expect(phone.rv(id)).toBeUndefined();
    await takeBack();
    await phone.launch();
    await phone.sync();
    expect(phone.snapshot.records.get(id).visits).toHaveLength(1);
    expect(await idsOnServer()).toEqual([id, other].sort());
  });

  test.each(['released', 'killed'])('goes through when the app is %s', async how => {
    const [id] = await twoPhonesWithOneRv();
    const {release} = await deleteUnsent(id);
    await (how === 'killed' ? phone.launch() : release());
    expect(phone.rv(id)).toBeUndefined();
    await phone.sync();
    expect(await idsOnServer()).toEqual([]);
  });

  test('is no error when another phone was first', async () => {
    const [id, second] = await twoPhonesWithOneRv();
    await second.write('delete', 'returnVisit', id);
    await second.sync();
    (await deleteUnsent(id)).release();
    await phone.sync();
    expect(phone.snapshot).toMatchObject({queue: [], notSaved: []});
  });
});

describe('two phones', () => {
  test.each([0, 365 * DAY, -365 * DAY])('end on the later tap and keep the other field, %d ms apart', async error => {
    const [id, second] = await twoPhonesWithOneRv();
    phone.clockError = error;
    await phone.editRv(id, {interest: 25, notes: 'Ask about her son'});
    clock.advance(MINUTE);
    await second.editRv(id, {interest: 100});
    clock.advance(MINUTE);
    for (const next of [second, phone, second]) {
      await next.sync();
    }
    for (const each of [phone, second]) {
      expect(each.rv(id)).toMatchObject({interest: 100, notes: 'Ask about her son'});
    }
  });

  test('an edit beats the value that it replaced, although the clock jumps before it is sent', async () => {
    const [id, second] = await twoPhonesWithOneRv();
    await second.editRv(id, {notes: 'First'});
    await second.sync();
    await phone.sync();
    await phone.editRv(id, {notes: 'Second'});
    phone.clockError = 365 * DAY;
    await phone.sync();
    expect(phone.rv(id).notes).toBe('Second');
  });

  test('a slow token refresh does not make an earlier tap beat a later one', async () => {
    const [id, second] = await twoPhonesWithOneRv();
    await phone.editRv(id, {interest: 25});
    clock.advance(MINUTE);
    await second.editRv(id, {interest: 100});
    clock.advance(DAY);
    phone.network = (route, send) => (route === 'POST /auth/refresh' && clock.advance(2 * MINUTE), send());
    await second.sync();
    await phone.sync();
    expect(phone.rv(id).interest).toBe(100);
  });

  test('a delete wins, and what the stale phone typed is under Not saved until dismissed', async () => {
    const [id, second] = await twoPhonesWithOneRv();
    await second.write('delete', 'returnVisit', id);
    await second.sync();
    await phone.editRv(id, {notes: 'Moved house'});
    const kept = await phone.addRv({alias: 'Behind it'});
    await phone.sync();
    await phone.launch();
    expect([...phone.snapshot.records.keys()]).toEqual([kept]);
    expect(phone.snapshot.notSaved).toMatchObject([
      {change: {fields: {notes: 'Moved house'}}, problem: {code: 'not_found'}},
    ]);
    await phone.session.store.dismissRefused(phone.snapshot.notSaved[0].change.changeId);
    expect(phone.everythingStored).not.toContain('Moved house');
  });

  test('a date stays the same from Auckland to Los Angeles', async () => {
    const [id, second] = await twoPhonesWithOneRv();
    [phone.timeZone, second.timeZone] = ['Pacific/Auckland', 'America/Los_Angeles'];
    const visitId = await phone.logVisit(id, {visitedAt: '2026-02-01'});
    for (const topic of ['One', 'Two', 'Three']) {
      await phone.write('update', 'visit', visitId, {topic});
      await phone.sync();
    }
    await (await second.launch()).sync();
    expect(second.snapshot.records.get(id).visits).toMatchObject([{visitedAt: '2026-02-01', topic: 'Three'}]);
  });

  test('an acknowledged row does not hide the other phone’s visit', async () => {
    const [id, second] = await twoPhonesWithOneRv();
    await second.logVisit(id);
    await second.sync();
    await phone.editRv(id, {interest: 75});
    // Both writes now lie behind the phone's cursor, so only the checksum can tell.
    phone.network = (route, send, request) => {
      request.params &&= {...request.params, since: request.params.since && '2999-01-01T00:00:00.000Z'};
      return send();
    };
    await phone.sync();
    assertAgrees(phone, await pullOf(owner));
  });
});

test('a kill at any write of a sync leaves every field on the phone, with no network to fetch it again', async () => {
  const rvId = phone.newId();
  const ids = {rvId: [rvId], partnerId: [member.id], claimantId: [null]};
  const {archived: _, ...rv} = sampleFields('returnVisit', 'create', 0, ids);
  const {isIntroduction: __, ...visit} = sampleFields('visit', 'create', 0, ids);
  await phone.write('create', 'returnVisit', rvId, rv);
  await phone.write('create', 'visit', phone.newId(), visit);
  const stored = new Map(phone.stored);

  let nth = 0;
  for (let finished = false; !finished;) {
    phone.stored = new Map(stored);
    phone.connected.set(true);
    await phone.launch();
    phone.dieAtWrite(++nth);
    finished = await Promise.race([phone.sync().then(() => true), phone.killed.then(() => false)]);
    phone.mendDisk();
    phone.connected.set(false);
    await phone.launch();
    expect(phone.snapshot.records.get(rvId)).toMatchObject({rv, visits: [visit]});
  }
  expect(nth).toBeGreaterThan(2);
});

describe('a bad network', () => {
  test('a lost reply and a resend make one record', async () => {
    await phone.logVisit(await phone.addRv());
    phone.network = loseReplies;
    await phone.sync();
    expect(phone.snapshot.queue).toHaveLength(2);
    phone.mendNetwork();
    await phone.sync();
    expect(await pullOf(owner)).toMatchObject({returnVisits: [{}], visits: [{}]});
  });

  test.each([
    ['heard', send => send()],
    ['lost', send => send().then(timedOut)],
  ])('a second tap beats a first whose request was slow, and whose reply was %s', async (_, deliver) => {
    const id = await phone.addRv();
    await phone.sync();
    await phone.editRv(id, {interest: 25});
    phone.network = async (_route, send) => {
      phone.mendNetwork();
      await phone.editRv(id, {interest: 100});
      clock.advance(MINUTE);
      return deliver(send);
    };
    await phone.sync();
    await phone.sync();
    expect(phone.rv(id).interest).toBe(100);
  });

  test('nothing flickers from a tap to the end of its sync, nor does a pull undo a tap made meanwhile', async () => {
    const id = await phone.addRv();
    const shown = [];
    phone.session.store.subscribe(() => shown.push(phone.rv(id)?.interest));
    await phone.editRv(id, {interest: 75});
    phone.network = async (route, send) => {
      const reply = await send();
      await (route === 'GET /sync' && phone.rv(id).interest === 75 && phone.editRv(id, {interest: 100}));
      return reply;
    };
    await phone.sync();
    await phone.sync();
    expect(shown.filter((level, index) => level !== shown[index - 1] || index === 0)).toEqual([75, 100]);
  });

  test.each([
    ['a portal’s page', () => portalPage()],
    ['a portal’s 401', () => portalPage(401)],
    ['a bare 403', () => portalPage(403)],
    ['a 404 for the route', () => answer(404, {error: {code: 'not_found', message: 'Nothing here.'}})],
    ['somebody else’s JSON', () => answer(200, {results: []})],
    ['an outage', outage],
    ['a timeout', timedOut],
  ])('%s drops nothing and signs nobody out', async (_, reply) => {
    const id = await phone.addRv();
    await phone.sync();
    phone.network = async () => reply();
    await phone.sync();
    await phone.editRv(id, {notes: 'Still here'});
    await phone.sync();
    expect(phone.status.phase).toBe('failed');
    expect(phone.snapshot).toMatchObject({queue: [{id}], notSaved: []});
    expect(phone.rv(id).notes).toBe('Still here');
    expect(phone.reported).toHaveLength(1);
  });
});

describe('sight', () => {
  test('that begins brings the whole history, and that ends leaves nothing in storage', async () => {
    const id = await phone.addRv({alias: 'Rosa', locationText: 'Marked place'});
    await phone.logVisit(id, {topic: 'Marked topic'});
    await phone.sync();
    clock.advance(10 * MINUTE);
    const watcher = await signedInPhone(server, member.email);
    expect(watcher.everythingStored).not.toContain('Marked');

    await overseer.post(`/groups/members/${member.id}/promote`);
    await watcher.sync();
    expect(watcher.snapshot.records.get(id).visits).toHaveLength(1);
    await watcher.write('create', 'interventionNote', watcher.newId(), {rvId: id, text: 'My own words'});

    await overseer.post(`/groups/members/${member.id}/demote`);
    await watcher.sync();
    expect(watcher.everythingStored).not.toContain('Marked');
    expect(watcher.snapshot.notSaved).toMatchObject([
      {change: {fields: {text: 'My own words'}}, about: {alias: 'Rosa', own: false}},
    ]);
    await watcher.session.store.dismissRefused(watcher.snapshot.notSaved[0].change.changeId);
    expect(watcher.everythingStored).not.toContain('Rosa');
  });

  test('a refused change is taken back, and those under a refused create keep their text', async () => {
    const id = await phone.addRv();
    await phone.sync();
    const watcher = await signedInPhone(server, overseer.email);
    await watcher.editRv(id, {interest: 100});
    await watcher.sync();
    expect([watcher.rv(id).interest, watcher.snapshot.notSaved.length]).toEqual([50, 1]);

    const stranger = await signedInPhone(server, member.email);
    await stranger.write('create', 'returnVisit', id, {alias: 'Same id', locationText: 'Elsewhere'});
    await stranger.logVisit(id, {topic: 'Hope'});
    await stranger.sync();
    expect(stranger.snapshot.records.size).toBe(0);
    expect(stranger.snapshot.notSaved).toMatchObject([
      {change: {fields: {alias: 'Same id'}}},
      {change: {fields: {topic: 'Hope'}}},
    ]);
  });
});

describe('an online action', () => {
  test('works on an RV made a moment ago, and resolves with the store up to date', async () => {
    const rvId = await phone.addRv();
    const [{id}] = await phone.session.online.proposeTransfers({rvIds: [rvId], toId: member.id, kind: 'permanent'});
    expect(phone.snapshot.records.get(rvId).transfers).toMatchObject([{id, state: 'proposed'}]);
    const recipient = await signedInPhone(server, member.email);
    await recipient.session.online.actOnTransfers([id], 'accept');
    expect(recipient.snapshot).toMatchObject({account: {transfers: [{id, state: 'accepted'}]}, records: new Map()});
  });

  test('that comes too late brings the store up to date before it fails', async () => {
    const rvId = await phone.addRv();
    const [{id}] = await phone.session.online.proposeTransfers({rvIds: [rvId], toId: member.id, kind: 'permanent'});
    const recipient = await signedInPhone(server, member.email);
    await phone.session.online.actOnTransfers([id], 'cancel');
    await expect(recipient.session.online.actOnTransfers([id], 'accept')).rejects.toMatchObject({status: 409});
    expect(recipient.snapshot.account.transfers).toMatchObject([{state: 'cancelled'}]);
  });

  test('fails at once offline, and gives the server’s reason when refused', async () => {
    await expect(phone.session.online.joinGroup('oops')).rejects.toMatchObject({problem: {field: 'joinCode'}});
    phone.connected.set(false);
    await expect(phone.session.online.findPartners(await phone.addRv())).rejects.toMatchObject({kind: 'unreachable'});
  });
});

test('5,000 queued changes drain in order, in batches bounded by count and by size', async () => {
  const ids = Array.from({length: 1000}, () => phone.newId());
  const all = (op, fields) => ids.map(id => ({op, entity: 'returnVisit', id, fields}));
  await phone.session.store.write(
    ...all('create', {alias: 'Maria', locationText: 'Blue gate', notes: '李'.repeat(2000)}),
    ...[25, 100, 50, 75].flatMap(interest => all('update', {interest})),
  );
  await phone.launch();
  expect(phone.snapshot.queue).toHaveLength(5000);
  const bytes = [];
  phone.network = (route, send, {data}) => (route === 'POST /sync' && bytes.push(Buffer.byteLength(data)), send());
  await phone.sync();
  expect(Math.max(...bytes)).toBeLessThan(2 ** 20);
  expect(bytes.length).toBeLessThan(20);
  expect([...phone.snapshot.records.values()].map(({rv}) => rv.interest)).toEqual(ids.map(() => 75));
  assertAgrees(await phone.launch(), await pullOf(owner));
});
