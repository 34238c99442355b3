import {randomUUID} from 'node:crypto';
import {addDays, localTime, owedVisit} from '@rvt/rules';
import {startTestServer} from '../../../../server/test/support';
import {exportFile} from '../../../src/services/export/exportFile';
import {runImport} from '../../../src/services/import/run';
import {undoImport} from '../../../src/services/import/undo';
import {inboxItems, noticeIdOf} from '../../../src/services/inbox/items';
import {syncShares} from '../../../src/services/keptShares';
import {preview, witnessWork} from '../support/files';
import {Phone, groupOf, newEmail, signedInPhone} from '../support/phone';

const now = () => new Date().toISOString();
const today = now().slice(0, 10);

const previewOn = (phone, file) =>
  preview(file, {}, {snapshot: phone.snapshot, history: phone.session.importLog.getState(), now: now(), today});
const importOn = async (phone, file) =>
  runImport(phone.session, (await previewOn(phone, file)).people, now(), randomUUID);
const exportOf = async (phone, kind = 'json') => (await exportFile(kind, phone.snapshot, now(), today)).text;

const named = (phone, alias) => [...phone.snapshot.records.values()].find(({rv}) => rv.alias === alias);

/** Each name with its number of visits, as the server has them. */
async function synced(phone) {
  await phone.sync();
  expect([phone.snapshot.queue, phone.snapshot.notSaved]).toEqual([[], []]);
  return [...phone.snapshot.records.values()].map(({rv, visits}) => `${rv.alias} ${visits.length}`).sort();
}

const SHEET = `Name,Address,Best times,Latitude,Longitude,Date,Topic
Ada,Mill Lane,Mon evenings,53.80123456,-1.5,${addDays(today, -40)} 10:30,Hope
Ada,Mill Lane,,,,${addDays(today, -200)},
Bo,Hill Road,,,,${addDays(today, -3)},
Cy,,,,,,
`;
const ALL = ['Ada 2', 'Bo 1', 'Cy 0'];

let server, phone;
beforeAll(async () => (server = await startTestServer({rateLimits: false})));
afterAll(() => server.close());
beforeEach(async () => (phone = await signedInPhone(server)));

test('a preview writes nothing, and an import offline reaches the server with its old dates', async () => {
  phone.connected.set(false);
  const stored = phone.everythingStored;
  const backup = witnessWork([{id: 'x', name: 'Di', createdAt: '2024-05-06T12:00:00.000Z'}]);
  expect((await previewOn(phone, backup)).counts).toMatchObject({new: 1, here: 0});
  expect(phone.everythingStored).toBe(stored);

  await importOn(phone, backup);
  await importOn(phone, SHEET);
  expect(named(phone, 'Di').rv.createdOn).toBe('2024-05-06');
  phone.connected.set(true);
  expect(await synced(phone)).toEqual([...ALL, 'Di 0']);
  expect(named(phone, 'Di').rv).toMatchObject({createdOn: '2024-05-06', status: 'inactive'});
  expect(named(phone, 'Ada').rv).toMatchObject({createdOn: addDays(today, -200), status: 'dormant'});
});

test('the same file adds nothing: after edits, on a second phone, or at a double tap', async () => {
  const {people} = await previewOn(phone, SHEET);
  await Promise.all([1, 2].map(() => runImport(phone.session, people, now(), randomUUID)));
  await runImport(phone.session, people, now(), randomUUID);
  expect(await synced(phone)).toEqual(ALL);
  const second = await signedInPhone(server, phone.snapshot.account.me.email);
  expect((await previewOn(second, SHEET)).counts).toMatchObject({new: 0, here: 3, visits: 0});

  const {rv, visits} = named(phone, 'Ada');
  await phone.editRv(rv.id, {alias: 'Adaeze', locationText: 'Moved'});
  await phone.write('update', 'visit', visits[0].id, {topic: 'Peace'});
  await phone.launch();
  expect((await previewOn(phone, SHEET)).counts).toMatchObject({new: 0, here: 3, visits: 0});
});

test('two users can import one export, and it comes back whole', async () => {
  await importOn(phone, SHEET);
  await phone.editRv(named(phone, 'Bo').rv.id, {archived: true, nextTopic: 'Why?'});
  await synced(phone);
  const other = await signedInPhone(server);
  await importOn(other, await exportOf(phone));
  expect(await synced(other)).toEqual(ALL);
  // The server moves each time by the request's delay.
  const content = async from =>
    JSON.parse(await exportOf(from), (key, value) =>
      ['id', 'exportedAt'].includes(key) ? undefined : key === 'createdAt' ? value.slice(0, 10) : value,
    );
  expect(await content(other)).toEqual(await content(phone));
});

test.each(['json', 'csv'])('a booking on the day of a conversation stays owed, or done, through %s', async kind => {
  const followUp = {date: '2026-03-01T12:45:00.000Z', notifyMe: true};
  const booked = localTime(new Date(followUp.date));
  const contact = {id: 'x', name: 'Di', createdAt: '2026-01-01T12:00:00.000Z'};
  await importOn(phone, witnessWork([contact], [{contact, date: '2026-03-01T12:15:00.000Z', followUp}]));
  await importOn(phone, `Name,Added,Next visit,Last visit\nEd,2026-01-01,${booked},${booked}`);
  await synced(phone);
  const other = await signedInPhone(server);
  await importOn(other, await exportOf(phone, kind));
  await synced(other);
  expect(['Di', 'Ed'].map(name => owedVisit(named(other, name)))).toEqual([booked, null]);
});

test('undo spares what has been written to since, and the file can then be imported again', async () => {
  await importOn(phone, `${SHEET}Di,Low Road,,,,,`);
  await synced(phone);
  await phone.editRv(named(phone, 'Bo').rv.id, {interest: 100});
  const second = await signedInPhone(server, phone.snapshot.account.me.email);
  await second.logVisit(named(phone, 'Cy').rv.id);
  await second.sync();
  await phone.launch();
  await phone.sync();

  expect(await undoImport(phone.session)).toBe(2);
  expect(await synced(phone)).toEqual(['Bo 1', 'Cy 1']);
  await importOn(phone, SHEET);
  expect(await synced(phone)).toEqual(['Ada 2', 'Bo 1', 'Cy 1']);
});

test('undo spares a record that has since got an overseer’s note, a transfer or an invitation', async () => {
  const [admin, member] = await groupOf(server, 2);
  const [overseer, owner] = await Promise.all([admin, member].map(({email}) => signedInPhone(server, email)));
  await importOn(owner, `${SHEET}Di,Low Road,,,,,`);
  const [noted, offered, shared] = ['Ada', 'Bo', 'Cy'].map(alias => named(owner, alias).rv.id);
  await owner.session.online.proposeTransfers({rvIds: [offered], toId: admin.id, kind: 'permanent'});
  await owner.session.online.invitePartner({rvId: shared, toId: admin.id});
  await overseer.sync();
  await overseer.write('create', 'interventionNote', randomUUID(), {rvId: noted, text: 'Shall we go together?'});
  await overseer.sync();
  await owner.sync();

  expect(await undoImport(owner.session)).toBe(3);
  expect(await synced(owner)).toEqual(ALL);
});

test('an import that is undone and made again before any sync ends as one', async () => {
  await importOn(phone, SHEET);
  await undoImport(phone.session);
  await importOn(phone, SHEET);
  expect(await synced(phone)).toEqual(ALL);
});

test('text that lost to another edit is exported, and comes back in the notes', async () => {
  const id = await phone.addRv({alias: 'Ada'});
  await phone.sync();
  const second = await signedInPhone(server, phone.snapshot.account.me.email);
  await second.editRv(id, {notes: 'Has a dog'});
  await phone.editRv(id, {notes: 'Works nights'});
  await second.sync();
  await phone.sync();
  for (const kind of ['json', 'csv']) {
    const [{fields}] = (await preview(await exportOf(phone, kind))).people;
    expect([fields.notes.includes('Has a dog'), fields.notes.includes('Works nights')]).toEqual([true, true]);
  }
});

test('someone who is here gains only the visits that they lack, and undo takes only those', async () => {
  const id = await phone.addRv({alias: 'ADA', locationText: 'Mill lane', notes: 'Mine'});
  await phone.logVisit(id, {visitedAt: addDays(today, -200)});
  await importOn(phone, SHEET);
  expect(await synced(phone)).toEqual(['ADA 2', 'Bo 1', 'Cy 0']);
  await undoImport(phone.session);
  expect(await synced(phone)).toEqual(['ADA 1']);
  expect(phone.rv(id).notes).toBe('Mine');
});

test('an import that is killed at any write can be run again, and then undone as one', async () => {
  const rows = Array.from({length: 900}, (_, at) => `P${at % 90},Road,${addDays(today, -at)}`);
  const file = ['Name,Address,Date', ...rows].join('\n');
  phone.connected.set(false);
  for (const nth of [1, 2, 3, 4, 5]) {
    phone.dieAtWrite(nth);
    await Promise.race([
      importOn(phone, file).then(() => Promise.reject(new Error('It was not killed'))),
      phone.killed,
    ]);
    await phone.launch();
    const {people, counts} = await previewOn(phone, file);
    expect(counts.visits).toBe(10 * counts.new);
    await runImport(phone.session, people, now(), randomUUID);
    expect([...phone.snapshot.records.values()].map(({visits}) => visits.length)).toEqual(Array(90).fill(10));
    expect(phone.session.importLog.getState().last).toMatchObject({finished: true, people: 90, visits: 900});
    await undoImport(phone.session);
    expect(phone.snapshot.records.size).toBe(0);
    expect(phone.session.preferences.getState().keptShares).toEqual({});
  }
});

test('an import onto a full disk fails, shows nobody who was not saved, and can be run again', async () => {
  phone.disk = (kind, perform) => (kind === 'write' ? Promise.reject(new Error('No space')) : perform());
  await expect(importOn(phone, SHEET)).rejects.toMatchObject({kind: 'storage'});
  phone.mendDisk();
  expect(phone.snapshot.records.size).toBe(0);
  await importOn(phone, SHEET);
  expect(await synced(phone)).toEqual(ALL);
});

test('an export holds nothing that is borrowed, or seen as an overseer', async () => {
  const [admin, member] = await groupOf(server, 2);
  const [overseer, publisher] = await Promise.all([admin, member].map(({email}) => signedInPhone(server, email)));
  await publisher.addRv({alias: 'Overseen'});
  const lent = await publisher.addRv({alias: 'Lent'});
  await publisher.sync();
  const [transfer] = await publisher.session.online.proposeTransfers({
    rvIds: [lent],
    toId: admin.id,
    kind: 'temporary',
    endsAt: addDays(today, 9),
  });
  await overseer.session.online.actOnTransfers([transfer.id], 'accept');
  await publisher.logVisit(lent, {isIntroduction: true, partnerId: admin.id});
  await publisher.sync();
  await overseer.addRv({alias: 'Own'});
  expect(await synced(overseer)).toEqual(['Lent 1', 'Overseen 0', 'Own 0']);
  expect(overseer.rv(lent).holderId).toBe(admin.id);

  for (const kind of ['json', 'csv']) {
    expect((await exportOf(overseer, kind)).match(/Own|Lent|Overseen/g)).toEqual(['Own']);
  }
  // Outside the group the partner cannot be named by id, and the server would refuse the visit for it.
  await importOn(phone, await exportOf(publisher));
  expect(await synced(phone)).toEqual(['Lent 1', 'Overseen 0']);
  expect(named(phone, 'Lent').visits[0].notes).toContain('Introduction: Yes');
});

test('hundreds who arrive dormant or inactive raise one notification, before the server’s alerts and after', async () => {
  const rows = Array.from({length: 200}, (_, at) => `P${at},Road,${addDays(today, -31 - at)}`);
  const notices = () =>
    new Set(inboxItems(phone.snapshot, {}, today).flatMap(item => (item.unread ? noticeIdOf(item, {}) : [])));
  await importOn(phone, ['Name,Address,Last visit', ...rows].join('\n'));
  const raised = notices();
  expect(raised.size).toBe(1);
  await synced(phone);
  await server.runJob();
  await synced(phone);
  expect(named(phone, 'P0').alerts).toHaveLength(1);
  expect(notices()).toEqual(raised);
});

test('with no account, a file comes in, goes out and is undone, also after signing in', async () => {
  const alone = await new Phone(server).launch();
  await alone.client.startAlone();
  await importOn(alone, SHEET);
  expect(await synced(alone)).toEqual(ALL);
  await importOn(phone, await exportOf(alone));
  expect(await synced(phone)).toEqual(ALL);
  expect(await undoImport(alone.session)).toBe(0);
  expect(await synced(alone)).toEqual([]);

  await importOn(alone, SHEET);
  await alone.launch();
  const email = newEmail();
  await alone.client.requestCode(server.url, email);
  await alone.client.verifyCode(server.url, email, server.codeFor(email), async () => true);
  expect(await synced(alone)).toEqual(ALL);
  expect((await previewOn(alone, SHEET)).counts).toMatchObject({new: 0, here: 3, visits: 0});
  expect(await undoImport(alone.session)).toBe(0);
  expect(await synced(alone)).toEqual([]);
});

test('an import that is undone on one phone counts in no month on the other', async () => {
  await importOn(phone, SHEET);
  await phone.sync();
  const other = await signedInPhone(server, phone.snapshot.account.me.email);
  await undoImport(phone.session);
  await syncShares(phone.session);
  await other.sync();
  await syncShares(other.session);
  expect(Object.values(other.session.preferences.getState().keptShares)).toEqual([{}, {}, {}]);
});
