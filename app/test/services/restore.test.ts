/** One real backup and restore, met by phones in several states. */
import {createWriteStream, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {dump} from '../../../server/src/backup/backup';
import {restore} from '../../../server/src/backup/restore';
import {openDatabase} from '../../../server/src/database/open';
import {startServer} from '../../../server/src/server';
import {readSettings} from '../../../server/src/settings';
import {MINUTE, clock, startTestServer} from '../../../server/test/support';
import {signedInPhone, until} from './support/phone';

const folder = mkdtempSync(path.join(tmpdir(), 'rvt-restore-'));
const users = {};
let stopRestored;

/** One RV from before the backup, changed after it, and one with a visit that only the phone still has. */
async function workAfterBackup(user) {
  const {phone, old} = user;
  if (old) {
    await phone.editRv(old, {notes: 'Typed after the backup'});
    await phone.logVisit(old, {topic: 'Logged after the backup'});
  }
  user.recent = await phone.addRv({alias: 'Added after the backup', interest: 75, lat: 1.5, lng: 2.5});
  await phone.logVisit(user.recent, {visitedAt: '2026-02-01', outcome: 'not_home'});
  await phone.sync();
}

beforeAll(async () => {
  const original = await startTestServer({rateLimits: false});
  const newUser = async name => (users[name] = {phone: await signedInPhone(original, `${name}@example.org`)});
  for (const name of ['resender', 'discarder', 'killed', 'twin']) {
    const user = await newUser(name);
    user.old = await user.phone.addRv({alias: 'In the backup'});
    await user.phone.sync();
  }
  users.twin.second = await signedInPhone(original, 'twin@example.org');
  const file = path.join(folder, 'backup');
  await dump(original.database, createWriteStream(file));
  clock.advance(10 * MINUTE);
  await newUser('newcomer');
  for (const user of Object.values(users)) {
    await workAfterBackup(user);
  }
  await users.twin.second.sync();
  await original.close();

  const storage = {dataDir: path.join(folder, 'data')};
  const settings = readSettings({PORT: new URL(original.url).port});
  await restore(storage, file);
  const database = await openDatabase(storage);
  const sendCode = async (email, code) => void original.outbox.push({email, code});
  const {stop} = await startServer({settings, database, sendCode, log: () => {}, rateLimits: false});
  stopRestored = () => stop().then(database.close);
  clock.advance(10 * MINUTE);
});

afterAll(async () => {
  clock.reset();
  await stopRestored?.();
  rmSync(folder, {recursive: true});
});

const contentOf = ({snapshot}) =>
  Object.fromEntries(
    [...snapshot.records].map(([id, {rv, visits}]) => [
      id,
      [
        rv.alias,
        rv.notes,
        rv.interest,
        rv.lat,
        rv.createdOn,
        rv.lastVisitAt,
        visits.map(visit => [visit.id, visit.topic]),
      ],
    ]),
  );

async function expectServerHolds(phone, content) {
  await phone.sync();
  expect(phone.snapshot).toMatchObject({queue: [], notSaved: [], missingOnServer: 0});
  expect(contentOf(await signedInPhone(phone.server, phone.snapshot.account.me.email))).toEqual(content);
}

test('a phone keeps what the server lacks, edits that were waiting included, and sends it when asked', async () => {
  const {phone, old, recent} = users.resender;
  await phone.editRv(old, {interest: 100});
  await phone.editRv(recent, {notes: 'Waiting during the restore'});
  const content = contentOf(phone);
  await phone.sync();
  await (await phone.launch()).sync();
  expect(contentOf(phone)).toEqual(content);
  expect(phone.snapshot).toMatchObject({missingOnServer: 4, queue: [{id: recent}], notSaved: []});

  await phone.session.store.resendMissing();
  await expectServerHolds(phone, content);
});

test('the user can let it go instead', async () => {
  const {phone, old} = users.discarder;
  await phone.sync();
  await phone.session.store.discardMissing();
  expect([...phone.snapshot.records.values()]).toMatchObject([{rv: {id: old, notes: ''}, visits: [], pending: false}]);
  expect(phone.everythingStored).not.toContain('after the backup');
});

test('a kill at any write of that sync loses nothing and doubles nothing', async () => {
  const {phone} = users.killed;
  const [content, stored] = [contentOf(phone), phone.stored];
  for (const nth of [1, 2, 3]) {
    phone.stored = new Map(stored);
    await phone.launch();
    phone.dieAtWrite(nth);
    void phone.sync();
    await phone.killed;
    await (await phone.launch()).sync();
    expect([contentOf(phone), phone.snapshot.missingOnServer]).toEqual([content, 4]);
  }
});

test('two phones of one user put each record back once', async () => {
  const {phone, second} = users.twin;
  const content = contentOf(phone);
  await Promise.all([phone.sync(), second.sync()]);
  await phone.session.store.resendMissing();
  await phone.sync();
  await expectServerHolds(second, content);
});

test('someone who joined after the backup signs in again, under a new id, and still has everything', async () => {
  const {phone, recent} = users.newcomer;
  const formerId = phone.session.userId;
  await phone.write('update', 'user', formerId, {displayName: 'Nia'});
  const content = contentOf(phone);
  await phone.sync();
  await until(phone.client, ({phase}) => phase === 'signedOut');

  await (await phone.signIn('newcomer@example.org')).sync();
  expect(phone.session.userId).not.toBe(formerId);
  expect(phone.rv(recent).ownerId).toBe(phone.session.userId);
  expect(phone.snapshot).toMatchObject({missingOnServer: 2, account: {me: {displayName: 'Nia'}}});
  await phone.session.store.resendMissing();
  await expectServerHolds(phone, content);
});
