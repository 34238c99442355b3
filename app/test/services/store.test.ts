import {addDays, monthOf, statusOn, talliesOf} from '@rvt/rules';
import {startTestServer} from '../../../server/test/support';
import {signedInPhone} from './support/phone';

const today = new Date().toISOString().slice(0, 10);
const fullDisk = (kind, perform) => (kind === 'write' ? Promise.reject(new Error('No space')) : perform());

let server, phone;
beforeAll(async () => (server = await startTestServer({rateLimits: false})));
afterAll(() => server.close());
beforeEach(async () => (phone = await signedInPhone(server)));

describe('a write', () => {
  test('shows at once, as the server will later have it, and survives a kill', async () => {
    const id = phone.newId();
    const saving = phone.write('create', 'returnVisit', id, {alias: 'Muñoz', locationText: 'Blue gate'});
    expect(phone.snapshot.records.get(id)).toMatchObject({pending: true, rv: {interest: 50, createdOn: today}});
    await saving;
    const visitId = await phone.logVisit(id, {visitedAt: addDays(today, -40)});

    await phone.launch();
    const {rv, visits} = phone.snapshot.records.get(id);
    expect(visits).toMatchObject([{id: visitId, pending: true}]);
    await phone.sync();
    const stamps = {createdAt: expect.any(String), updatedAt: expect.any(String)};
    expect(phone.snapshot.records.get(id)).toMatchObject({
      pending: false,
      rv: {...rv, ...stamps, status: 'dormant', revision: expect.any(Number)},
      visits: [{...visits[0], ...stamps, pending: false}],
    });
    expect(rv.status).toBe('dormant');
  });

  test('stores one small value, and leaves every other record and the account as they were', async () => {
    const [tapped, other] = [await phone.addRv({notes: 'n'.repeat(2000)}), await phone.addRv()];
    await phone.sync();
    const [before, keysBefore] = [phone.snapshot, new Map(phone.stored)];

    await phone.editRv(tapped, {interest: 100});
    const written = [...phone.stored].filter(([key, value]) => keysBefore.get(key) !== value);
    expect(written).toHaveLength(1);
    expect(written[0].join('').length).toBeLessThan(450);
    expect(phone.snapshot.records.get(other)).toBe(before.records.get(other));
    expect(phone.snapshot.account).toBe(before.account);
    expect(phone.snapshot.notSaved).toBe(before.notSaved);

    await phone.sync();
    expect(phone.snapshot.records.get(other)).toBe(before.records.get(other));
    const settled = phone.snapshot;
    await phone.sync();
    expect(phone.snapshot).toBe(settled);
  });

  test.each([
    [{interest: 60}, 'interest'],
    [{interest: '50'}, 'interest'],
    [{alias: '  '}, 'alias'],
    [{notes: 'a\0b'}, 'notes'],
    [{nextVisitAt: '2027-02-30'}, 'nextVisitAt'],
    [{ownerId: 'me'}, 'ownerId'],
  ])('of %j is refused with its field, together with the edits beside it', async (fields, field) => {
    const id = await phone.addRv();
    const before = phone.snapshot;
    const edit = {op: 'update', entity: 'returnVisit', id};
    await expect(phone.session.store.write({...edit, fields: {area: 'Hill'}}, {...edit, fields})).rejects.toMatchObject(
      {
        kind: 'refused',
        problem: {field},
      },
    );
    expect(phone.snapshot).toBe(before);
  });

  test('leaves alone a field that is undefined', async () => {
    const id = await phone.addRv({notes: 'Has a dog'});
    await phone.editRv(id, {notes: undefined, interest: 75});
    expect(phone.rv(id)).toMatchObject({notes: 'Has a dog', interest: 75});
  });

  test('makes one record of a double tap on Save, and two of two Marias', async () => {
    const [first, second] = [phone.newId(), phone.newId()];
    const save = id => phone.write('create', 'returnVisit', id, {alias: 'Maria', locationText: 'Blue gate'});
    await Promise.all([save(first), save(first), save(second)]);
    expect(phone.snapshot.queue).toHaveLength(2);
    await phone.sync();
    expect([...phone.snapshot.records.keys()].sort()).toEqual([first, second].sort());
  });

  test('of a back-dated visit keeps the last visit, and deleting the latest moves it back', async () => {
    const id = await phone.addRv();
    const [recent, old] = [addDays(today, -2), addDays(today, -200)];
    const recentVisit = await phone.logVisit(id, {visitedAt: recent});
    await phone.logVisit(id, {visitedAt: old});
    expect(phone.rv(id)).toMatchObject({lastVisitAt: recent, lastMetAt: recent, status: 'active'});
    await phone.write('delete', 'visit', recentVisit);
    expect(phone.rv(id)).toMatchObject({lastVisitAt: old, status: 'inactive'});
    await phone.sync();
    expect(phone.rv(id)).toMatchObject({lastVisitAt: old, status: 'inactive'});
  });

  test('archives and restores', async () => {
    const id = await phone.addRv();
    await phone.editRv(id, {archived: true});
    expect(statusOn(phone.rv(id), today)).toBe('archived');
    await phone.editRv(id, {archived: false});
    expect(phone.rv(id).status).toBe('active');
  });

  test('follows a change of time zone, which is queued first and only once', async () => {
    phone.timeZone = 'Pacific/Auckland';
    await phone.addRv();
    await phone.addRv();
    expect(phone.snapshot.queue.map(({entity}) => entity)).toEqual(['user', 'returnVisit', 'returnVisit']);
    await phone.sync();
    expect(phone.snapshot.account.me.timeZone).toBe('Pacific/Auckland');
  });
});

describe('when storage fails', () => {
  test('both taps on Save fail, nothing is shown or sent, and saving again works', async () => {
    const id = phone.newId();
    const save = () => phone.write('create', 'returnVisit', id, {alias: 'Maria', locationText: 'Blue gate'});
    phone.disk = fullDisk;
    const outcomes = await Promise.allSettled([save(), save(), phone.sync()]);
    expect(outcomes.map(({reason}) => reason?.kind)).toEqual(['storage', 'storage', undefined]);
    expect(phone.snapshot.records.size).toBe(0);
    expect(phone.routes).not.toContain('POST /sync');

    phone.mendDisk();
    await save();
    expect((await phone.launch()).rv(id).alias).toBe('Maria');
  });

  test('what a pull brought is stored as soon as there is room', async () => {
    const other = await signedInPhone(server, phone.snapshot.account.me.email);
    const id = await other.addRv();
    await other.sync();
    phone.disk = fullDisk;
    await phone.sync();
    expect(phone.status.phase).toBe('failed');
    phone.mendDisk();
    await phone.sync();
    expect((await phone.launch()).rv(id)).toEqual(other.rv(id));
  });

  test('an unreadable store is an error that changes nothing, and opens on a second try', async () => {
    const id = await phone.addRv();
    const before = phone.everythingStored;
    phone.disk = (kind, perform) => (kind === 'read' ? Promise.reject(new Error('Busy')) : perform());
    await phone.launch();
    await phone.client.preferences.set('appearance', 'dark');
    expect(phone.auth).toEqual({phase: 'unreadable'});
    expect(phone.everythingStored).toBe(before);

    phone.mendDisk();
    await phone.client.open();
    expect(phone.rv(id).alias).toBe('Maria');
  });

  test.each([
    ['a damaged value', key => key.includes(' change/'), value => value.replace('"Maria"', 'Maria')],
    ['a later format', key => key === 'device', value => value.replace('"format":', '"format":1')],
  ])('%s is left as it is, and the report quotes none of it', async (_, isKey, spoil) => {
    await phone.addRv();
    const key = [...phone.stored.keys()].find(isKey);
    phone.stored.set(key, spoil(phone.stored.get(key)));
    const before = phone.everythingStored;
    await phone.launch();
    expect(phone.auth).toEqual({phase: 'unreadable'});
    expect(phone.everythingStored).toBe(before);
    expect(phone.reported.map(String)).toEqual(['Failure: storage']);
  });
});

test('an RV deleted offline goes on counting in its month', async () => {
  const studies = () => {
    const {userId, preferences} = phone.session;
    const kept = preferences.getState().keptShares ?? {};
    return talliesOf(phone.snapshot.records.values(), kept, userId, [monthOf(today)])[0].studies.total;
  };
  const id = await phone.addRv();
  await phone.logVisit(id, {isStudy: true});
  await phone.write('delete', 'returnVisit', id);
  expect([phone.snapshot.records.size, studies()]).toEqual([0, 1]);

  await phone.sync();
  await phone.launch();
  expect(studies()).toBe(1);
});

test('an RV that the server never accepted counts in no month', async () => {
  const stranger = await signedInPhone(server);
  const taken = await stranger.addRv();
  await stranger.sync();
  await phone.write('create', 'returnVisit', taken, {alias: 'Rosa', locationText: 'Quay'});
  await phone.sync();
  expect([phone.snapshot.records.size, phone.snapshot.notSaved.length]).toEqual([0, 1]);
  expect(phone.session.preferences.getState().keptShares).toBeUndefined();
});
