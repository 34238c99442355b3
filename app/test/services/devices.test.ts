/** Signing out and erasing a device from another, and the lock: the real client against the real server. */
import {randomUUID} from 'node:crypto';
import {followRestore} from '../../../server/src/backup/restore';
import {DAY, HOUR, MINUTE, bearer, clock, engines, startTestServer} from '../../../server/test/support';
import {answer, newEmail, outage, portalPage, signedInPhone, until} from './support/phone';

const signedOut = async phone => {
  await phone.sync();
  await until(phone.client, ({phase}) => phase === 'signedOut');
};
const nextReplyTo = (phone, wanted) =>
  new Promise(resolve => (phone.network = (route, send) => send().finally(() => route === wanted && resolve(route))));

async function expectErased(phone) {
  await until(phone.client, ({ended}) => ended === false);
  expect([[...phone.stored.keys()].sort(), phone.secret]).toEqual([['config', 'device'], null]);
}

afterEach(clock.reset);

describe.each(engines)('on the %s database', engine => {
  let server, email, home, lost, lostId;
  const devices = () => home.session.devices;
  const stateOfLost = async () => (await devices().list()).find(({id}) => id === lostId)?.state;
  const keyOf = phone => [...phone.stored.keys()].find(key => key.endsWith(' deviceKey'));
  const orderFor = deviceKey => server.anonymous.post('/auth/device', {deviceKey});
  const restore = () => server.database.unrestricted(query => followRestore(query, new Date().toISOString(), false));

  beforeAll(async () => (server = await startTestServer({engine, rateLimits: false})));
  afterAll(() => server.close());
  beforeEach(async () => {
    email = newEmail();
    lost = await signedInPhone(server, email);
    [{id: lostId}] = await lost.session.devices.list();
    await lost.addRv({alias: 'Synced'});
    await lost.sync();
    home = await signedInPhone(server, email);
    lost.session.drafts.keep({name: 'RvForm', typedAt: 1});
    await lost.session.lock.choosePin('2580');
  });

  describe('the list', () => {
    test('names each device, and says when it was last seen', async () => {
      clock.advance(20 * MINUTE);
      const seenAt = Date.now();
      await lost.sync();
      clock.advance(20 * MINUTE);
      const [current, other] = await devices().list();
      expect([current.current, other]).toMatchObject([true, {name: 'Pixel 8', current: false, state: 'signedIn'}]);
      expect(Math.abs(Date.parse(other.lastSeenAt) - seenAt)).toBeLessThan(5 * MINUTE);
    });

    test.each([
      [{'user-agent': 'Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0'}, 'Firefox · Windows'],
      [{'device-name': `%E2%80%AE%00%zz${'é'.repeat(99)}`.replaceAll('é', '%C3%A9')}, `%zz${'é'.repeat(57)}`],
      [{}, ''],
    ])('takes a name from %j', async (headers, name) => {
      await server.anonymous.post('/auth/code', {email});
      const reply = await fetch(`${server.url}/auth/verify`, {
        method: 'POST',
        headers: {'content-type': 'application/json', ...headers},
        body: JSON.stringify({email, code: server.codeFor(email)}),
      });
      const {body} = await bearer(server.url, (await reply.json()).accessToken).get('/me/devices');
      expect(body.devices[0]).toMatchObject({name, current: true});
    });

    test('is its user’s alone, and a key tells nothing but the order', async () => {
      const stranger = await server.signIn(newEmail());
      const [hidden, missing] = [lostId, randomUUID()].map(id => stranger.delete(`/me/devices/${id}?erase=true`));
      expect([(await hidden).status, (await hidden).text]).toEqual([404, (await missing).text]);
      expect((await stranger.get('/me/devices')).body.devices).toHaveLength(1);
      expect((await stranger.delete(`/me/devices/${lostId}?erase=yes`)).status).toBe(400);

      const key = JSON.parse(lost.stored.get(keyOf(lost)));
      await server.anonymous.post('/auth/device/erased', {deviceKey: key});
      expect(await stateOfLost()).toBe('signedIn');
      await devices().signOut(lostId);
      expect((await orderFor(key)).text).toBe((await orderFor(randomUUID())).text);
      expect((await bearer(server.url, key).get('/sync')).status).toBe(401);
    });

    test('holds a phone once though it signs in again, and drops it when it signs itself out', async () => {
      await devices().signOut(lostId);
      await signedOut(lost);
      await lost.signIn(email);
      expect(await devices().list()).toMatchObject([{state: 'signedIn'}, {state: 'signedIn'}]);
      const told = nextReplyTo(lost, 'POST /auth/sign-out');
      await lost.client.signOut();
      await told;
      expect(await devices().list()).toHaveLength(1);
    });
  });

  describe('erasing', () => {
    test('wipes a signed-in phone at its next contact, and its unsent work is never taken', async () => {
      await lost.addRv({alias: 'Unsent'});
      await devices().erase(lostId);
      await devices().signOut(lostId);
      expect(await stateOfLost()).toBe('erasing');
      const told = nextReplyTo(lost, 'POST /auth/device/erased');
      await lost.sync();
      await expectErased(lost);
      await told;
      await home.sync();
      expect([await stateOfLost(), home.snapshot.records.size]).toEqual(['erased', 1]);

      clock.advance(91 * DAY);
      await server.runJob();
      expect(await server.sql('SELECT FROM private.sessions WHERE id = $1', [lostId])).toEqual([]);
    });

    const signInAgain = async () => (home = await signedInPhone(server, email));
    test.each([
      ['Sign out', () => devices().signOut(lostId)],
      ['signing out all others', () => home.session.online.signOutOtherDevices()],
      ['expiry', async () => (clock.advance(401 * DAY), await server.runJob(), signInAgain())],
      ['a restore', () => restore().then(signInAgain)],
    ])('is not implied by %s, and can follow it', async (_, endSession) => {
      await lost.addRv({alias: 'Unsent'});
      await endSession();
      await signedOut(lost);
      await lost.client.heedErasures();
      expect([await stateOfLost(), lost.auth.ended]).toEqual(['signedOut', true]);
      expect(lost.everythingStored).toMatch(/Synced[^]*Unsent|Unsent[^]*Synced/);

      await devices().erase(lostId);
      lost.connected.set(false);
      await lost.launch();
      await lost.client.heedErasures();
      lost.connected.set(true);
      await expectErased(lost);
    });

    test('still stands after a restore of a backup that holds the order', async () => {
      await devices().erase(lostId);
      await restore();
      await lost.sync();
      await expectErased(lost);
    });

    test('happens on nothing but the server’s word', async () => {
      await devices().erase(lostId);
      const others = [
        portalPage(),
        portalPage(401),
        outage(),
        answer(200, {order: true}),
        answer(410, {order: 'erase'}),
      ];
      lost.network = async (route, send) => (route === 'POST /auth/device' ? others[0] : send());
      await signedOut(lost);
      while (others.length > 1) {
        await lost.client.heedErasures();
        others.shift();
      }
      await lost.client.heedErasures();
      await expect(lost.signIn(email)).rejects.toMatchObject({kind: 'unreachable'});
      expect(lost.everythingStored).toContain('Synced');

      lost.mendNetwork();
      [...lost.timers].find(({delay}) => delay === MINUTE).action();
      await expectErased(lost);
    });

    test('comes before a new sign-in, which then starts clean and is not erased', async () => {
      await lost.addRv({alias: 'Unsent'});
      await devices().signOut(lostId);
      await signedOut(lost);
      await lost.client.heedErasures();
      await devices().erase(lostId);
      await (await lost.signIn(email)).sync();
      expect(lost.everythingStored).not.toContain('Unsent');
      await home.session.online.signOutOtherDevices();
      await signedOut(lost);
      await lost.client.heedErasures();
      expect(lost.auth.ended).toBe(true);
    });

    test('takes a hidden account from a shared phone, and leaves the other user’s', async () => {
      await devices().signOut(lostId);
      await signedOut(lost);
      await (await lost.signIn(newEmail())).addRv({alias: 'Second user’s'});
      await devices().erase(lostId);
      await lost.client.heedErasures();
      expect(lost.everythingStored).not.toMatch(new RegExp(`Synced"|${email}`));
      expect((await lost.launch()).snapshot.records.size).toBe(1);
    });

    test.each([1, 2, 3, 4, 5, 6])('is finished after a kill at write %d', async nth => {
      await devices().erase(lostId);
      lost.dieAtWrite(nth);
      void lost.sync();
      await Promise.race([lost.killed, until(lost.client, ({ended}) => ended === false)]);
      lost.mendDisk();
      void (await lost.launch()).session?.sync.now();
      await expectErased(lost);
    });

    test('reaches a phone that signed in under 1.0.0, and so has shown no key', async () => {
      await server.sql(`UPDATE private.sessions SET key_hash = NULL, name = '' WHERE id = $1`, [lostId]);
      lost.stored.delete(keyOf(lost));
      await devices().erase(lostId);
      await (await lost.launch()).sync();
      await expectErased(lost);
    });
  });

  test('deleting the account erases its other devices, signed in or not, and keeps nothing of the user', async () => {
    const third = await signedInPhone(server, email);
    const {accessToken, refreshToken} = JSON.parse(third.secret).tokens;
    await devices().signOut(lostId);
    await signedOut(lost);
    const rows = (await devices().list()).map(({id}) => id);
    await home.client.deleteAccount({});

    const left = await server.sql('SELECT user_id, name, last_seen_at FROM private.sessions WHERE id = ANY ($1)', [
      rows,
    ]);
    expect(left).toEqual(Array(3).fill({user_id: null, name: '', last_seen_at: null}));
    expect((await bearer(server.url, accessToken).get('/sync')).status).toBe(401);
    expect((await server.anonymous.post('/auth/refresh', {refreshToken})).status).toBe(401);
    clock.advance(500 * DAY);
    await server.runJob();
    await Promise.all([third.sync(), lost.launch()]);
    await Promise.all([home, third, lost].map(expectErased));
  });

  describe('the lock', () => {
    const lock = () => lost.session.lock;
    const phase = () => lock().getState().phase;

    test('is asked at start, and stores only a salted hash', async () => {
      await home.session.lock.choosePin('2580');
      const [one, other] = [home, lost].map(({stored}) =>
        JSON.parse([...stored].find(([key]) => / lock$/.test(key))[1]),
      );
      expect(one.hash).not.toBe(other.hash);
      expect(Object.values(one)).not.toContain('2580');
      await lost.launch();
      expect([phase(), await lock().tryPin('0852'), phase()]).toEqual(['locked', false, 'locked']);
      expect([await lock().tryPin('2580'), phase()]).toEqual([true, 'open']);
      expect((await lost.launch()).session.lock.getState().triesLeft).toBe(10);
    });

    test.each([
      ['two minutes', 2 * MINUTE, 0, 0, 'open'],
      ['three minutes', 3 * MINUTE, 0, 0, 'locked'],
      ['an hour asleep', HOUR, HOUR, 0, 'locked'],
      ['an hour, with the clock set back as much', HOUR, 0, -HOUR, 'locked'],
      ['an hour asleep, with the clock set back to soon after', HOUR, HOUR, -58 * MINUTE, 'locked'],
      ['an hour asleep, with the clock set back a day', HOUR, HOUR, -DAY, 'locked'],
    ])('after %s away', (_, away, slept, clockError, expected) => {
      lost.foreground.set(false);
      expect(phase()).toBe('away');
      clock.advance(away);
      Object.assign(lost, {slept, clockError});
      lost.foreground.set(true);
      expect(phase()).toBe(expected);
    });

    test('gives ten tries, whatever the restarts and with none free on a full disk', async () => {
      await lost.launch();
      lost.disk = (kind, perform) => (kind === 'write' ? Promise.reject(new Error('full')) : perform());
      await expect(lock().tryPin('2580')).rejects.toMatchObject({kind: 'storage'});
      lost.mendDisk();
      await Promise.all(['0000', '1111', '2222', '3333', '4444'].map(lock().tryPin));
      await lost.launch();
      await Promise.all(['5555', '6666', '7777', '8888', '9999', '2580'].map(lock().tryPin));
      await lost.launch();
      expect([await lock().tryPin('2580'), lock().getState()]).toMatchObject([false, {phase: 'locked', triesLeft: 0}]);
    });

    test('forgets its PIN for the account’s own code only, and loses nothing', async () => {
      await lost.addRv({alias: 'Unsent'});
      await lost.launch();
      const thief = newEmail();
      await server.anonymous.post('/auth/code', {email: thief});
      await lock().requestCode();
      await expect(lock().forget(server.codeFor(thief))).rejects.toMatchObject({problem: {field: 'code'}});
      expect(phase()).toBe('locked');

      await lock().forget(server.codeFor(email));
      expect([phase(), lost.snapshot.queue.length, lost.session.drafts.all().length]).toEqual(['off', 1, 1]);
      expect(await devices().list()).toHaveLength(2);
      expect((await lost.launch()).session.lock.getState().phase).toBe('off');
    });

    test('outlasts an ended session, and is not shown to the next user', async () => {
      await devices().signOut(lostId);
      await signedOut(lost);
      expect((await lost.signIn(newEmail())).session.lock.getState().phase).toBe('off');
      await lost.client.signOut();
      expect((await lost.signIn(email)).session.lock.getState().phase).toBe('open');
      expect((await lost.launch()).session.lock.getState().phase).toBe('locked');
    });
  });
});
