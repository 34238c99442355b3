/** One real backup and restore on each database, met by phones in several states. */
import {createWriteStream, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {addDays} from '@rvt/rules';
import {replaceAdmin} from '../../../server/src/backup/accounts';
import {dump} from '../../../server/src/backup/backup';
import {verifyBackup} from '../../../server/src/backup/read';
import {followRestore, restoreInto} from '../../../server/src/backup/restore';
import {DAY, MINUTE, clock, engines, openTestDatabase, startTestServer} from '../../../server/test/support';
import {differencesFrom} from '../../src/services/restore/differences';
import {newEmail, signedInPhone, until} from './support/phone';

const later = () => clock.advance(10 * MINUTE);
const emailOf = phone => (phone.email ??= phone.snapshot.account.me.email);
const visitsOn = (phone, rvId) => phone.snapshot.records.get(rvId).visits;
const visitOn = (phone, rvId, topic) => visitsOn(phone, rvId).find(visit => visit.topic === topic);

async function sync(...phones) {
  for (const phone of phones) {
    later();
    await phone.sync();
  }
}

async function signedOut(phone) {
  emailOf(phone);
  await phone.sync();
  await until(phone.client, ({phase}) => phase === 'signedOut');
  return phone;
}

async function comeBack(...phones) {
  for (const phone of phones) {
    await (await signedOut(phone)).signIn(emailOf(phone));
    await sync(phone);
  }
}

async function admit(admin, member) {
  await member.session.online.joinGroup(admin.snapshot.account.group.joinCode);
  await admin.session.online.actOnMember(member.session.userId, 'approve');
  await member.sync();
}

async function lend(owner, rvId, holder) {
  const toId = holder.session.userId;
  const endsAt = addDays(new Date().toISOString(), 30);
  const [{id}] = await owner.session.online.proposeTransfers({rvIds: [rvId], toId, kind: 'temporary', endsAt});
  await holder.session.online.actOnTransfers([id], 'accept');
  await owner.logVisit(rvId, {partnerId: toId, isIntroduction: true});
  await sync(owner, holder);
}

const contentOf = ({snapshot: {records, account}}) => ({
  profile: [account.me.displayName, account.availabilitySlots.map(({id}) => id)],
  ...Object.fromEntries(
    [...records].map(([id, {rv, visits}]) => [
      id,
      [
        rv.alias,
        rv.notes,
        rv.interest,
        rv.lat,
        rv.status,
        rv.createdOn,
        rv.crossed?.map(({text}) => text),
        visits.map(visit => [visit.id, visit.topic]),
      ],
    ]),
  ),
});

describe.each(engines)('on the %s database', engine => {
  const folder = mkdtempSync(path.join(tmpdir(), 'rvt-restore-'));
  /** Each runs up to its first `yield` before the backup, and up to its second before the restore. */
  const stories: {story: () => AsyncGenerator; running?: AsyncGenerator}[] = [];
  const served = {url: '', codeFor: email => server.codeFor(email)};
  let server;

  function story(title: string, steps: () => AsyncGenerator) {
    const told: (typeof stories)[number] = {story: steps};
    stories.push(told);
    test(title, async () => void (await told.running!.next()));
  }

  async function person(displayName: string, email = newEmail()) {
    const phone = await signedInPhone(served, email);
    await phone.write('update', 'user', phone.session.userId, {displayName});
    await phone.sync();
    return phone;
  }

  async function group(...names: string[]) {
    const [admin, ...members] = await Promise.all(names.map(name => person(name)));
    await admin.session.online.createGroup('Riverside');
    for (const member of members) {
      await admit(admin, member);
    }
    return [admin, ...members];
  }

  async function expectServerHolds(phone, content) {
    expect(phone.snapshot).toMatchObject({queue: [], notSaved: [], restore: {unsettled: false}});
    expect(contentOf(await signedInPhone(served, emailOf(phone)))).toEqual(content);
  }

  beforeAll(async () => {
    server = await startTestServer({engine, rateLimits: false});
    served.url = server.url;
    for (const told of stories) {
      await (told.running = told.story()).next();
    }
    later();
    const file = path.join(folder, 'backup');
    await dump(server.database, createWriteStream(file));
    later();
    for (const {running} of stories) {
      await running!.next();
    }
    await server.close();
    later();
    const database = await openTestDatabase(engine);
    await restoreInto(database, file, await verifyBackup(file));
    server = await startTestServer({database, rateLimits: false, env: {PORT: new URL(served.url).port}});
    later();
  }, 180_000);

  afterAll(async () => {
    clock.reset();
    await server.close();
    rmSync(folder, {recursive: true});
  });

  story(
    'a phone sends what the server lacks, whatever its clock, and a kill at any write loses nothing',
    async function* () {
      const phone = await person('Ann');
      const old = await phone.addRv({alias: 'In the backup', notes: 'First'});
      const corrected = await phone.logVisit(old, {topic: 'Mistyped'});
      await sync(phone);
      yield;
      phone.clockError = -DAY;
      await phone.editRv(old, {notes: 'Typed after the backup', archived: true});
      await phone.write('update', 'visit', corrected, {topic: 'Corrected'});
      const recent = await phone.addRv({alias: 'Added after the backup', lat: 1.5, lng: 2.5});
      await phone.logVisit(recent, {outcome: 'not_home'});
      await sync(phone);
      await phone.editRv(recent, {notes: 'Waiting during the restore'});
      const content = contentOf(phone);
      yield;
      await (await signedOut(phone)).signIn(emailOf(phone));
      expect(phone.snapshot.restore.unsettled).toBe(true);
      for (let nth = 1, isDone = false; !isDone; nth++) {
        phone.dieAtWrite(nth);
        isDone = await Promise.race([phone.sync().then(() => true), phone.killed.then(() => false)]);
        phone.mendDisk();
        await phone.launch();
      }
      await expectServerHolds(phone, content);
      expect(phone.snapshot.restore).toMatchObject({unread: true, sentAgain: expect.arrayContaining([old, recent])});
      await phone.session.store.dismissRestore();
      expect((await phone.launch()).snapshot.restore.unread).toBe(false);
    },
  );

  story('newer notes survive another phone’s edit to another field, and overwrite nothing newer', async function* () {
    const phone = await person('Ann');
    const [first, second] = [await phone.addRv({notes: 'Old'}), await phone.addRv({notes: 'Old'})];
    const gone = await phone.addRv();
    await sync(phone);
    const stale = await signedInPhone(served, emailOf(phone));
    await phone.editRv(first, {alias: 'Renamed before the backup'});
    await phone.write('delete', 'returnVisit', gone);
    await sync(phone);
    yield;
    await phone.editRv(first, {notes: 'Newer', interest: 25});
    await phone.editRv(second, {notes: 'Lost by the restore'});
    await sync(phone);
    yield;
    await comeBack(stale);
    expect(stale.snapshot).toMatchObject({notSaved: [], restore: {unread: true, sentAgain: []}});
    await stale.editRv(first, {interest: 100});
    await stale.editRv(second, {notes: 'Typed since'});
    await sync(stale);
    await comeBack(phone);
    expect(phone.rv(first)).toMatchObject({
      alias: 'Renamed before the backup',
      notes: 'Newer',
      interest: 100,
      crossed: null,
    });
    expect(phone.rv(second)).toMatchObject({notes: 'Typed since', crossed: [{text: 'Lost by the restore'}]});
    expect(phone.snapshot.records.size).toBe(2);
  });

  story('a holder’s work waits out the pause, and every visit ends under its true author', async function* () {
    const [admin, owner, holder] = await group('Admin', 'Ann', 'Bob');
    const lent = await owner.addRv({locationText: 'SECRET street'});
    await lend(owner, lent, holder);
    yield;
    const lentSince = await owner.addRv({alias: 'Lent since'});
    await lend(owner, lentSince, holder);
    await holder.logVisit(lent, {topic: 'On both phones', partnerId: owner.session.userId});
    await holder.logVisit(lentSince, {topic: 'Under a lost loan'});
    await sync(holder, owner);
    await holder.logVisit(lent, {topic: 'Only on his'});
    await holder.logVisit(lentSince, {topic: 'Only on his, under a lost loan'});
    await holder.editRv(lent, {notes: 'From the holder'});
    await sync(holder);
    yield;
    await holder.logVisit(lent, {topic: 'Waiting'});
    await comeBack(holder, owner, admin);
    expect(holder.everythingStored).not.toContain('SECRET');
    expect(holder.snapshot).toMatchObject({
      records: new Map(),
      queue: [{op: 'create'}],
      notSaved: [],
      restore: {unsettled: true},
    });
    expect(visitOn(owner, lent, 'On both phones')).toMatchObject({
      publisherId: null,
      claimantId: holder.session.userId,
    });

    await admin.session.online.confirmMembers();
    await sync(holder, owner);
    const authors = [...visitsOn(owner, lent), ...visitsOn(owner, lentSince)].filter(({topic}) => topic);
    expect(
      Object.fromEntries(authors.map(({topic, publisherId}) => [topic, publisherId === holder.session.userId])),
    ).toEqual({
      'On both phones': true,
      'Only on his': true,
      Waiting: true,
      'Under a lost loan': true,
    });
    expect(visitOn(owner, lent, 'On both phones').partnerId).toBe(owner.session.userId);
    expect(owner.rv(lent)).toMatchObject({notes: 'From the holder', crossed: null});
    expect(holder.snapshot.notSaved).toMatchObject([
      {about: {alias: 'Lent since'}, change: {fields: {topic: 'Only on his, under a lost loan'}}},
    ]);

    await lend(owner, lentSince, holder);
    expect(holder.snapshot).toMatchObject({queue: [], notSaved: []});
    expect(visitOn(holder, lentSince, 'Only on his, under a lost loan').publisherId).toBe(holder.session.userId);
  });

  story('a loan that had ended does not resume, wherever the backup caught it', async function* () {
    const [admin, owner, holder] = await group('Admin', 'Ann', 'Bob');
    const [running, accepted] = [await owner.addRv(), await owner.addRv()];
    const toId = holder.session.userId;
    await lend(owner, running, holder);
    const endsAt = addDays(new Date().toISOString(), 30);
    const [{id}] = await owner.session.online.proposeTransfers({rvIds: [accepted], toId, kind: 'temporary', endsAt});
    await holder.session.online.actOnTransfers([id], 'accept');
    yield;
    await owner.logVisit(accepted, {partnerId: toId, isIntroduction: true});
    await sync(owner, holder);
    await holder.logVisit(running, {topic: 'While he held it'});
    for (const rvId of [running, accepted]) {
      await holder.session.online.actOnTransfers([holder.snapshot.records.get(rvId).transfers[0].id], 'return');
    }
    await sync(owner);
    yield;
    await comeBack(owner, holder, admin);
    await admin.session.online.confirmMembers();
    await sync(holder, owner);
    expect(holder.snapshot.records.size).toBe(0);
    expect(visitOn(owner, running, 'While he held it')).toBeDefined();
    await expectServerHolds(owner, contentOf(owner));
  });

  story('a removed overseer sees nothing again, and the admin’s phone knows who differs', async function* () {
    const [admin, owner, removed, promoted] = await group('Admin', 'Ann', 'Olga', 'Paul');
    await admin.session.online.actOnMember(removed.session.userId, 'promote');
    const rvId = await owner.addRv({alias: 'SECRET name'});
    await sync(owner, removed);
    yield;
    await admin.session.online.actOnMember(removed.session.userId, 'remove');
    await admin.session.online.actOnMember(promoted.session.userId, 'promote');
    await admit(admin, await person('Nia'));
    await admin.write('create', 'interventionNote', admin.newId(), {rvId, text: 'Shall I come along?'});
    await sync(admin);
    yield;
    await comeBack(removed, admin);
    expect(removed.everythingStored + admin.everythingStored).not.toContain('SECRET');
    const {account, restore} = (await admin.launch()).snapshot;
    const differences = differencesFrom(restore.knew, account.members, account.me.id);
    expect(differences.map(({kind, member}) => `${member.displayName} ${kind}`)).toEqual([
      'Olga wasOut',
      'Paul wasOverseer',
      'Nia wasIn',
    ]);

    await admin.session.online.actOnMember(removed.session.userId, 'remove');
    await admin.session.online.confirmMembers();
    await sync(removed);
    expect(removed.everythingStored).not.toContain('SECRET');
    expect(admin.snapshot.records.get(rvId).interventionNotes).toMatchObject([
      {text: 'Shall I come along?', pending: false},
    ]);
  });

  story('what the user had deleted is listed, with no text kept for it, and can be deleted again', async function* () {
    const phone = await person('Ann');
    const [kept, deleted] = [await phone.addRv(), await phone.addRv({alias: 'SECRET name'})];
    const visit = await phone.logVisit(kept, {topic: 'SECRET topic'});
    await sync(phone);
    yield;
    await phone.write('delete', 'returnVisit', deleted);
    await phone.write('delete', 'visit', visit);
    await sync(phone);
    const [content, stored] = [contentOf(phone), phone.everythingStored];
    yield;
    expect(stored).not.toContain('SECRET');
    await comeBack(phone);
    const {back} = phone.snapshot.restore;
    expect(back.map(({id}) => id)).toEqual([deleted, visit]);
    await phone.session.store.write(...back.map(({entity, id}) => ({op: 'delete', entity, id, fields: {}})));
    expect(phone.snapshot.restore.back).toEqual([]);
    await sync(phone);
    await expectServerHolds(phone, content);
  });

  story('someone whom the backup did not know comes back under a new id, with everything', async function* () {
    const [admin] = await group('Admin');
    const lent = await admin.addRv();
    await sync(admin);
    yield;
    const phone = await person('Nia');
    const formerId = phone.session.userId;
    await admit(admin, phone);
    await phone.logVisit(await phone.addRv(), {topic: 'Hers', partnerId: admin.session.userId});
    await phone.write('create', 'availabilitySlot', phone.newId(), {weekday: 6, startMin: 540, endMin: 720});
    await sync(phone);
    const content = contentOf(phone);
    await lend(admin, lent, phone);
    await phone.logVisit(lent, {topic: 'As a holder'});
    await sync(phone, admin);
    yield;
    await comeBack(phone, admin);
    expect(phone.session.userId).not.toBe(formerId);
    expect(phone.snapshot.restore.knew).toMatchObject({members: [{displayName: 'Admin'}]});
    await admit(admin, phone);
    await admin.session.online.confirmMembers();
    await sync(phone, admin);
    await expectServerHolds(phone, content);
    expect(visitOn(admin, lent, 'As a holder').publisherId).toBe(phone.session.userId);
  });

  test('a move is not announced, and a pause that ends no session loses no waiting edit', async () => {
    const [admin, owner, holder] = await group('Admin', 'Ann', 'Bob');
    const lent = await owner.addRv();
    await lend(owner, lent, holder);
    later();
    await server.sql('UPDATE private.instance SET id = gen_random_uuid()');
    await server.database.unrestricted(query => followRestore(query, new Date().toISOString(), true));
    await sync(owner, holder);
    expect(owner.snapshot).toMatchObject({queue: [], restore: {unread: false, unsettled: false}});

    await server.database.unrestricted(query => replaceAdmin(query, emailOf(admin), emailOf(owner)));
    await holder.editRv(lent, {notes: 'Typed during the pause'});
    await sync(holder);
    expect(holder.snapshot).toMatchObject({queue: [{id: lent}], notSaved: []});
    await owner.session.online.confirmMembers();
    await sync(holder, owner);
    expect(owner.rv(lent).notes).toBe('Typed during the pause');
  });
});
