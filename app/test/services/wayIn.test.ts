/** Starting without an account, invitations and drafts, with the real client against the real server. */
import {localDay, monthOf, owedVisit, talliesOf} from '@rvt/rules';
import {DAY, MINUTE, clock, startTestServer} from '../../../server/test/support';
import {invitationIn} from '../../src/services/invitation';
import {wasSaved} from '../../src/utils/drafts';
import {Phone, groupOf, newEmail, signedInPhone} from './support/phone';

/** So that no test meets a midnight. */
const NOON = '2031-03-10T12:00:00';

let server;
beforeAll(async () => (server = await startTestServer({rateLimits: false})));
afterAll(() => server.close());
beforeEach(() => clock.set(NOON));
afterEach(clock.reset);

const today = () => localDay(new Date());
const yes = async () => true;

async function alonePhone() {
  const phone = await new Phone(server).launch();
  phone.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  await phone.client.startAlone();
  return phone;
}

async function signIn(phone, email, mayJoin = yes) {
  await phone.client.requestCode(server.url, email);
  await phone.client.verifyCode(server.url, email, server.codeFor(email), mayJoin);
}

/** Plans that are owed and settled on their own day, an archived RV and a deleted one, 40 days old. */
async function usedPhone() {
  const phone = await alonePhone();
  const [owed, settled, archived, deleted] = await Promise.all(
    ['Owed', 'Settled', 'Archived', 'Deleted'].map(alias => phone.addRv({alias, notes: `About ${alias}`})),
  );
  clock.advance(MINUTE);
  for (const rvId of [owed, settled, deleted]) {
    await phone.session.store.write(
      {op: 'create', entity: 'visit', id: phone.newId(), fields: {rvId, visitedAt: today(), outcome: 'met'}},
      {op: 'update', entity: 'returnVisit', id: rvId, fields: {nextVisitAt: `${today()}T23:59`}},
    );
  }
  clock.advance(MINUTE);
  await phone.logVisit(settled, {visitedAt: today(), isStudy: true, topic: 'Hope'});
  await phone.editRv(archived, {archived: true, interest: 100});
  await phone.sync();
  await phone.write('delete', 'returnVisit', deleted);
  const month = monthOf(today());
  clock.advance(40 * DAY);
  return {phone, month};
}

function asTheUserSees({snapshot, session}, month) {
  const records = [...snapshot.records.values()].sort((a, b) => a.rv.alias.localeCompare(b.rv.alias));
  const [figures] = talliesOf(records, session.preferences.getState().keptShares, session.userId, [month]);
  return {
    figures: Object.entries(figures).map(([name, {total}]) => [name, total]),
    records: records.map(({rv, visits}) => ({
      rv: [rv.id, rv.alias, rv.notes, rv.interest, rv.createdOn, rv.lastMetAt, rv.status === 'archived'],
      owed: owedVisit({rv, visits}),
      visits: visits.map(({id, visitedAt, topic, isStudy}) => [id, visitedAt, topic, isStudy]),
    })),
  };
}

test('with no account nothing waits, nothing is asked of a server, and a restart keeps everything', async () => {
  const {phone, month} = await usedPhone();
  await phone.sync();
  const before = asTheUserSees(phone, month);
  expect(before.records.map(({owed}) => owed !== null)).toEqual([false, true, false]);
  expect(phone.snapshot.queue).toEqual([]);
  expect(phone.status).toMatchObject({phase: 'idle', hasPulled: true});
  await phone.launch();
  await phone.sync();
  expect(asTheUserSees(phone, month)).toEqual(before);
  expect(phone.routes).toEqual([]);

  await phone.client.signOut();
  expect(phone.everythingStored).not.toContain('About');
});

test('the question names the overseers, and No keeps everything and sends nothing', async () => {
  const [admin, member] = await groupOf(server, 2);
  const overseer = await signedInPhone(server, admin.email);
  await overseer.write('update', 'user', admin.id, {displayName: 'Olga'});
  await overseer.sync();
  const phone = await alonePhone();
  const id = await phone.addRv();
  const asked = [];
  await signIn(phone, member.email, async joining => (asked.push(joining), false));

  expect(asked).toEqual([{email: member.email, overseers: ['Olga'], pending: false}]);
  await phone.sync();
  expect(phone.session.alone).toBe(true);
  expect(phone.rv(id)).toBeDefined();
  expect(phone.secret).toBeNull();
  expect((await member.get('/sync')).body.returnVisits).toEqual([]);
});

test('a kill at any write of the join loses nothing and doubles nothing', async () => {
  for (let nth = 1, killed = true; killed; nth++) {
    const {phone, month} = await usedPhone();
    const before = asTheUserSees(phone, month);
    const email = newEmail();
    phone.dieAtWrite(nth);
    const joining = signIn(phone, email).then(() => phone.sync());
    killed = await Promise.race([phone.killed.then(() => true), joining.then(() => false)]);
    phone.mendDisk();
    await phone.launch();
    expect(phone.snapshot.records.size).toBe(3);
    if (phone.session.alone) {
      await signIn(phone, email);
    }
    await phone.sync();

    expect(phone.snapshot).toMatchObject({queue: [], notSaved: []});
    expect(phone.session.alone).toBe(false);
    expect(asTheUserSees(phone, month)).toEqual(before);
    await phone.client.signOut();
    expect(phone.everythingStored).not.toContain('About');
    clock.set(NOON);
  }
}, 120_000);

test('records join those of an existing account', async () => {
  const {phone, month} = await usedPhone();
  const before = asTheUserSees(phone, month);
  const email = newEmail();
  const other = await signedInPhone(server, email);
  await other.addRv({alias: 'Zoe'});
  await other.sync();
  await signIn(phone, email);
  await phone.sync();
  await other.sync();
  expect(other.snapshot.records.size).toBe(4);
  expect(asTheUserSees({snapshot: other.snapshot, session: phone.session}, month).records.slice(0, 3)).toEqual(
    before.records,
  );
});

test('an account that waits on the phone keeps its own settings and figures, and gains the rest', async () => {
  const email = newEmail();
  const phone = await signedInPhone(server, email);
  async function use(settings) {
    const id = await phone.addRv();
    await phone.sync();
    await phone.write('delete', 'returnVisit', id);
    await phone.sync();
    for (const [name, value] of Object.entries(settings)) {
      await phone.session.preferences.set(name, value);
    }
  }
  await use({listSort: 'name'});
  await (await server.signIn(email)).post('/auth/sign-out-others');
  await phone.sync();
  await phone.launch();
  await phone.client.startAlone();
  await use({listSort: 'interest', listFilter: {levels: [100]}});

  await signIn(phone, email);
  await phone.sync();
  expect(phone.session.preferences.getState()).toMatchObject({listSort: 'name', listFilter: {levels: [100]}});
  expect(asTheUserSees(phone, monthOf(today())).figures).toContainEqual(['added', 2]);
});

test('a disk that fills up during the join leaves the phone as it was', async () => {
  const {phone, month} = await usedPhone();
  await phone.sync();
  const before = asTheUserSees(phone, month);
  phone.disk = (kind, perform, keys) => {
    if (kind === 'write' && keys.some(key => key.includes(' change/'))) {
      throw new Error('full');
    }
    return perform();
  };
  await expect(signIn(phone, newEmail())).rejects.toMatchObject({kind: 'storage'});
  expect(phone.session.alone).toBe(true);
  expect(asTheUserSees(phone, month)).toEqual(before);
});

test('a draft outlives a kill, is known to be saved once its record is there, and goes with the account', async () => {
  const phone = await signedInPhone(server);
  const [rvId, visitId] = [phone.newId(), phone.newId()];
  const draft = (name, id, params?) => ({name, params, began: {id}, entered: {id, notes: 'Half'}, typedAt: name});
  phone.session.drafts.keep(draft('RvForm', rvId));
  phone.session.drafts.keep(draft('RvForm', rvId, {rvId}));
  phone.session.drafts.keep(draft('LogVisit', visitId, {rvId, outcome: undefined}));
  const saved = () => phone.session.drafts.all().map(each => wasSaved(each, phone.snapshot));
  await phone.addRv();
  await phone.launch();
  expect(saved()).toEqual([false, false, false]);

  await phone.write('create', 'returnVisit', rvId, {alias: 'Rosa', locationText: 'Quay'});
  await phone.write('create', 'visit', visitId, {rvId, visitedAt: today(), outcome: 'met'});
  await phone.launch();
  expect(saved()).toEqual([true, true, false]);
  await phone.client.signOut();
  expect(phone.everythingStored).not.toContain('Half');
});

test.each([
  'https://Visits.example.org/#join=g2q5stbj',
  'returnvisits://visits.example.org/#join=G2Q5STBJ',
  'Join our group in Return Visits: https://visits.example.org/#join=G2Q5STBJ.',
  ' visits.example.org#join=G2Q5STBJ\n',
])('an invitation is read from %j', text => {
  expect(invitationIn(text)).toEqual({serverUrl: 'https://visits.example.org', joinCode: 'G2Q5STBJ'});
});

test.each([
  '#join=G2Q5STBJ',
  'https://visits.example.org/#join=',
  'https://visits.example.org@evil.example/#join=G2Q5STBJ',
])('no invitation is read from %j', text => expect(invitationIn(text)).toBeNull());
