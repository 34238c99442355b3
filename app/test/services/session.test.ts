import {HOUR, bearer, clock, startTestServer} from '../../../server/test/support';
import {parseServerUrl} from '../../src/services/http/serverUrl';
import {Phone, groupOf, newEmail, outage, portalPage, signedInPhone, timedOut, until} from './support/phone';

let server, email, phone;
beforeAll(async () => (server = await startTestServer({rateLimits: false})));
afterAll(() => server.close());
beforeEach(async () => {
  email = newEmail();
  phone = await signedInPhone(server, email);
});
afterEach(clock.reset);

async function endSessionOf(victim) {
  const other = await signedInPhone(server, victim.snapshot.account.me.email);
  await other.session.online.signOutOtherDevices();
  await victim.sync();
  await until(victim.client, ({phase}) => phase === 'signedOut');
}

describe('signing in', () => {
  test('takes the address, email and code as people type them', async () => {
    const id = await phone.addRv();
    await endSessionOf(phone);
    const typed = [` ${server.url.toUpperCase()}/ `, ` ${email.toUpperCase()} `];
    await phone.client.requestCode(...typed);
    await phone.client.verifyCode(...typed, server.codeFor(email).replace(/.../, '$& '));
    expect(phone.auth.serverUrl).toBe(server.url);
    expect(phone.rv(id)).toBeDefined();
  });

  test('names the field that is wrong, and is not fooled by a captive portal', async () => {
    const {client} = (phone = await new Phone(server).launch());
    await expect(client.requestCode('not an address', email)).rejects.toMatchObject({problem: {field: 'serverUrl'}});
    for (const inTheClear of [
      'HTTP://visits.example.org',
      'http://localhost.example.org',
      'http://a.example/.localhost',
    ]) {
      await expect(client.requestCode(inTheClear, email)).rejects.toMatchObject({
        problem: {code: 'https_required', field: 'serverUrl'},
      });
    }
    expect(phone.routes).toEqual([]);
    await client.requestCode(server.url, email);
    const wrong = server.codeFor(email) === '111111' ? '222222' : '111111';
    await expect(client.verifyCode(server.url, email, wrong)).rejects.toMatchObject({problem: {field: 'code'}});
    phone.network = async () => portalPage();
    await expect(client.requestCode(server.url, email)).rejects.toMatchObject({kind: 'unreachable'});
    await expect(client.verifyCode(server.url, email, wrong)).rejects.toMatchObject({kind: 'unreachable'});
  });

  test('lasts through a restart with no network, and keeps the tokens out of ordinary storage', async () => {
    const id = await phone.addRv();
    await phone.session.preferences.set('sort', 'interest');
    phone.connected.set(false);
    await phone.launch();
    expect(phone.rv(id).alias).toBe('Maria');
    expect(phone.status).toMatchObject({phase: 'offline', hasPulled: true});
    expect(phone.session.preferences.getState()).toEqual({sort: 'interest'});
    expect(phone.client.config.getState()).toMatchObject({sentryDsn: null});
    expect([...phone.stored.values()].join()).not.toContain(JSON.parse(phone.secret).tokens.refreshToken);
  });

  test('does not outlive an uninstall, although the keychain does', async () => {
    phone.stored.clear();
    await phone.launch();
    expect([phone.auth, phone.secret]).toEqual([{phase: 'signedOut', ended: false, serverUrl: ''}, null]);
  });
});

describe('an expired token', () => {
  test('met by five requests at once is refreshed once', async () => {
    clock.advance(2 * HOUR);
    phone.routes = [];
    await Promise.all(Array.from({length: 5}, () => phone.session.online.signOutOtherDevices()));
    expect(phone.routes.filter(route => route === 'POST /auth/refresh')).toHaveLength(1);
    expect(phone.routes).toHaveLength(11);
  });

  test.each([
    ['lost', send => send().then(timedOut)],
    ['a 503', outage],
    ['a portal’s 401', () => portalPage(401)],
  ])('signs nobody out when the reply to the refresh is %s', async (_, reply) => {
    clock.advance(2 * HOUR);
    phone.network = async (route, send) => (route === 'POST /auth/refresh' ? reply(send) : send());
    await phone.sync();
    expect(phone.status.phase).toBe('failed');
    phone.mendNetwork();
    await (await phone.launch()).sync();
    expect(phone.status.phase).toBe('idle');
  });
});

describe('a session that the server ends', () => {
  test('keeps only the user’s own RVs and three waiting changes, which sync after signing in again', async () => {
    const [overseer, member] = await groupOf(server, 2);
    const theirs = await signedInPhone(server, member.email);
    await theirs.addRv({alias: 'Somebody else’s'});
    await theirs.sync();
    phone = await signedInPhone(server, overseer.email);
    const id = await phone.addRv({alias: 'My own'});
    await phone.sync();
    await phone.editRv(id, {interest: 100});
    await phone.editRv(id, {notes: 'Bring the brochure'});
    await phone.logVisit(id);

    await endSessionOf(phone);
    expect((await phone.launch()).auth).toEqual({phase: 'signedOut', ended: true, serverUrl: server.url});
    expect(phone.everythingStored).toContain('My own');
    expect(phone.everythingStored).not.toMatch(/Somebody else|Riverside|refreshToken/);

    await (await phone.signIn(overseer.email)).sync();
    expect(phone.snapshot).toMatchObject({queue: [], notSaved: []});
    expect(phone.snapshot.records.size).toBe(2);
    expect(phone.snapshot.records.get(id)).toMatchObject({
      rv: {interest: 100, notes: 'Bring the brochure'},
      visits: [{}],
    });
  });

  test('shows and sends nothing to a second user, and still waits for the first', async () => {
    const id = await phone.addRv({alias: 'Private'});
    await endSessionOf(phone);
    const sent = [];
    phone.network = (_route, send, {data}) => (sent.push(data), send());
    await phone.signIn(newEmail());
    await phone.addRv({alias: 'Second user’s'});
    await phone.sync();
    expect([...phone.snapshot.records.values()].map(({rv}) => rv.alias)).toEqual(['Second user’s']);
    expect(sent.join()).not.toContain('Private');

    await phone.client.signOut();
    await (await phone.signIn(email)).sync();
    expect([...phone.snapshot.records.values()]).toMatchObject([{rv: {id}, pending: false}]);
  });
});

describe('signing out', () => {
  const expectWiped = () => {
    expect(phone.auth).toEqual({phase: 'signedOut', ended: false, serverUrl: server.url});
    expect([[...phone.stored.keys()].sort(), phone.secret]).toEqual([['config', 'device'], null]);
  };

  beforeEach(async () => {
    await phone.addRv();
    await phone.sync();
    await phone.addRv();
    await phone.session.preferences.set('sort', 'interest');
  });

  test('wipes the phone and ends the session on the server', async () => {
    const {accessToken} = JSON.parse(phone.secret).tokens;
    const told = new Promise(resolve => (phone.network = (_route, send) => send().finally(resolve)));
    await phone.client.signOut();
    expectWiped();
    await told;
    expect((await bearer(server.url, accessToken).get('/sync')).status).toBe(401);
  });

  test('works with no network', async () => {
    phone.connected.set(false);
    await phone.client.signOut();
    expectWiped();
  });

  test('is not undone by a reply that arrives afterwards', async () => {
    phone.network = async (_route, send) => {
      phone.mendNetwork();
      const reply = await send();
      await phone.client.signOut();
      return reply;
    };
    await phone.sync();
    expectWiped();
    // The sign-out's own request may still be listening for silence.
    expect([[...phone.timers].filter(({delay}) => delay !== 15_000), phone.reported]).toEqual([[], []]);
  });

  test.each([2, 3])('is finished at the next start after a kill at write %d', async nth => {
    phone.dieAtWrite(nth);
    await Promise.race([phone.client.signOut(), phone.killed]);
    expect(phone.everythingStored).toMatch(/Maria|refreshToken/);
    await phone.launch();
    expectWiped();
  });

  test('follows a deletion whose reply was lost, once the server says to erase', async () => {
    phone.network = (_route, send) => send().then(timedOut);
    await expect(phone.client.deleteAccount({})).rejects.toMatchObject({kind: 'unreachable'});
    phone.mendNetwork();
    await phone.sync();
    await until(phone.client, ({ended}) => ended === false);
    expectWiped();
  });

  test('spares what was written after a deletion that never reached the server', async () => {
    phone.connected.set(false);
    await expect(phone.client.deleteAccount({})).rejects.toMatchObject({kind: 'unreachable'});
    const id = await phone.addRv({alias: 'Second thoughts'});
    phone.connected.set(true);
    await endSessionOf(phone);
    await (await phone.signIn(email)).sync();
    expect(phone.rv(id)?.alias).toBe('Second thoughts');
  });

  test('follows the deletion of the account, but not a failed one', async () => {
    phone.connected.set(false);
    await expect(phone.client.deleteAccount({})).rejects.toMatchObject({kind: 'unreachable'});
    expect(phone.snapshot.records.size).toBe(2);
    phone.connected.set(true);
    await phone.client.deleteAccount({});
    expectWiped();
    expect(await server.sql('SELECT FROM users WHERE email = $1', [email])).toEqual([]);
  });
});

test.each([
  ['visits.example.org', 'https://visits.example.org'],
  ['  HTTPS://Visits.Example.org:443/ ', 'https://visits.example.org'],
  ['https//visits.example.org.', 'https://visits.example.org'],
  ['ｖｉｓｉｔｓ．ｅｘａｍｐｌｅ．ｏｒｇ', 'https://visits.example.org'],
  ['example.org:8443/Visits/?from=mail#top', 'https://example.org:8443/Visits'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['http://[::1]:80', 'http://[::1]'],
  ['', null],
  ['https://', null],
  ['two words.org', null],
  ['ann@example.org', null],
  ['ftp://example.org', null],
  ['example.org:99999', null],
])('the server address %j is %s', (typed, url) => expect(parseServerUrl(typed)).toBe(url));
