import {randomUUID} from 'node:crypto';
import {bearer, clientFor, clock, DAY, engines, HOUR, MINUTE, startTestServer} from '../support/index.ts';
import {statuses, times} from './helpers.ts';

describe.each(engines)('on %s', engine => {
  let server, email, network;
  let networks = 0;
  const fromNewNetwork = () => clientFor(server.url, {'x-forwarded-for': `10.0.${++networks >> 8}.${networks % 256}`});
  const ask = (address = email) => network.post('/auth/code', {email: address});
  const verify = (code = server.codeFor(email), address = email) =>
    network.post('/auth/verify', {email: address, code});
  const wrongCode = () => (server.codeFor(email) === '111111' ? '222222' : '111111');
  const refresh = refreshToken => network.post('/auth/refresh', {refreshToken});
  const statusWith = async token => (await bearer(server.url, token).get('/sync')).status;

  beforeAll(async () => (server = await startTestServer({engine, env: {TRUST_PROXY: 'true'}})));
  afterAll(() => server.close());
  beforeEach(() => {
    email = `${randomUUID()}@example.org`;
    network = fromNewNetwork();
  });
  afterEach(clock.reset);

  describe('a code', () => {
    test('makes an account the first time, and opens the same one however the address is typed', async () => {
      expect((await ask()).status).toBe(204);
      const first = await verify();
      expect(first.body).toMatchObject({isNew: true, user: {email, displayName: '', role: 'publisher'}});
      expect(await statusWith(first.body.accessToken)).toBe(200);

      await ask(` ${email.toUpperCase()} `);
      const spaced = server.codeFor(email).replace(/.../, '$& ');
      expect((await verify(spaced, `${email.toUpperCase()}\t`)).body).toMatchObject({
        isNew: false,
        user: first.body.user,
      });
    });

    test('works once, even when sent five times at once', async () => {
      await ask();
      expect(statuses(await Promise.all(times(5, () => verify())))).toEqual([200, 400, 400, 400, 400]);
    });

    test.each([
      [4, 200],
      [5, 400],
    ])('after %i wrong tries gives %i', async (tries, status) => {
      await ask();
      for (const reply of await Promise.all(times(tries, () => verify(wrongCode())))) {
        expect(reply).toMatchObject({status: 400, body: {error: {code: 'wrong_code', field: 'code'}}});
      }
      expect((await verify()).status).toBe(status);
    });

    test.each([
      [9.5, 200],
      [10, 400],
    ])('after %d minutes gives %i', async (minutes, status) => {
      await ask();
      clock.advance(minutes * MINUTE);
      expect((await verify()).status).toBe(status);
    });

    test('is replaced by the next one, and opens no other address', async () => {
      await ask();
      const earlier = server.codeFor(email);
      await ask();
      await ask('other@example.org');
      expect((await verify(earlier)).status).toBe(400);
      expect((await verify(undefined, 'other@example.org')).status).toBe(400);
      expect((await verify()).status).toBe(200);
    });

    test('is never the demo’s, asked for or not', async () => {
      expect((await verify('000000')).status).toBe(400);
      await ask();
      expect((await verify('000000')).status).toBe(400);
      expect(await server.sql('SELECT FROM users WHERE email = $1', [email])).toEqual([]);
    });

    test.each([
      '',
      'maria',
      'a@example.org\r\nBcc: b@example.org',
      'a@example.org, b@example.org',
      'a\0@example.org',
      'a\u2028b@example.org',
      'a\u009bb@example.org',
      7,
    ])('is not sent to %j', async address => {
      expect(await ask(address)).toMatchObject({status: 400, body: {error: {field: 'email'}}});
    });
  });

  describe('limits', () => {
    test('a mailbox gets five codes in 15 minutes for one network, and fifteen for all', async () => {
      const replies = await Promise.all(times(8, () => ask()));
      const others = await Promise.all(
        times(12, index => fromNewNetwork().post('/auth/code', {email: email.replace('@', `+${index}@`)})),
      );
      expect(statuses(others)).toEqual([...times(10, () => 204), 429, 429]);
      expect(statuses(replies)).toEqual([204, 204, 204, 204, 204, 429, 429, 429]);
      clock.advance(14 * MINUTE);
      await server.runJob();
      const refused = await ask();
      expect(refused.body.error.message).toBe('Too many codes for this email address. Try again in a minute.');
      expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
      clock.advance(MINUTE);
      expect((await ask()).status).toBe(204);
    });

    test('100 people on one network can sign in, and it is stopped at 300 codes', async () => {
      for (const address of times(100, index => `person${index}@example.org`)) {
        expect(statuses([await ask(address), await ask(address), await ask(address)])).toEqual([204, 204, 204]);
        expect((await verify(server.codeFor(address), address)).status).toBe(200);
      }
      expect((await ask()).status).toBe(429);
      const disguised = clientFor(server.url, {
        'x-forwarded-for': `198.51.100.1, 10.0.${networks >> 8}.${networks % 256}`,
      });
      expect((await disguised.post('/auth/code', {email})).status).toBe(429);
      expect((await fromNewNetwork().post('/auth/code', {email})).status).toBe(204);
    });
  });

  describe('a stranger', () => {
    const guess = from => from.post('/auth/verify', {email, code: '000000'});
    const chancesTaken = async () => (await server.sql('SELECT FROM private.sign_in_guesses')).length;
    async function pester(from, rounds = 6) {
      for (let round = 0; round < rounds; round++) {
        await Promise.all(times(6, () => guess(from)));
        await from.post('/auth/code', {email});
      }
    }
    beforeEach(() => server.sql('DELETE FROM private.sign_in_guesses'));

    test.each([
      ['the same network', () => network],
      ['another network', fromNewNetwork],
    ])('cannot spoil a code, which is then typed on %s after four slips', async (_, later) => {
      await ask();
      const code = server.codeFor(email);
      await pester(fromNewNetwork());
      network = later();
      for (let slips = 0; slips < 4; slips++) {
        expect((await guess(network)).body.error.code).toBe('wrong_code');
      }
      expect((await verify(code)).status).toBe(200);
    });

    test('cannot keep a user from getting a code, even from all over an IPv6 site and by IPv4 too', async () => {
      for (const subnet of times(4, index => `2001:db8:1:${index}00::1`)) {
        await pester(clientFor(server.url, {'x-forwarded-for': subnet}), 3);
      }
      await pester(fromNewNetwork());
      expect((await ask()).status).toBe(204);
      expect((await verify()).status).toBe(200);
    });

    test('has ten chances in 15 minutes, after which even the right code fails', async () => {
      await pester(network, 4);
      expect(await chancesTaken()).toBe(10);
      expect(await verify()).toMatchObject({status: 429, body: {error: {params: {reason: 'guesses', count: 15}}}});
      clock.advance(15 * MINUTE);
      await server.runJob();
      expect(await chancesTaken()).toBe(0);
      await ask();
      expect((await verify()).status).toBe(200);
    });

    test('has 25 chances with any number of networks at once', async () => {
      await Promise.all(times(8, () => pester(fromNewNetwork(), 3)));
      expect(await chancesTaken()).toBe(25);
      expect((await verify()).status).toBe(429);
    });

    test('who only guesses leaves the asker five tries, with any number of networks', async () => {
      await ask();
      await Promise.all(times(30, () => guess(fromNewNetwork())));
      expect(await chancesTaken()).toBe(20);
      await Promise.all(times(4, () => guess(network)));
      expect((await verify()).status).toBe(200);
    });
  });

  describe('an address', () => {
    async function accountAt(typed) {
      network = fromNewNetwork();
      await ask(typed);
      return (await verify(server.outbox.at(-1).code, typed)).body.user.id;
    }
    async function storedByFirstRelease(address, {withRecord = false} = {}) {
      const [{id}] = await server.sql('INSERT INTO users (email) VALUES ($1) RETURNING id', [address]);
      if (withRecord) {
        await server.sql(
          `INSERT INTO return_visits (id, owner_id, holder_id, alias, location_text)
           VALUES (gen_random_uuid(), $1, $1, 'Rosa', 'Green door')`,
          [id],
        );
      }
      return id;
    }

    test('opens one account however it was pasted, and is printed without what cannot be seen', async () => {
      const clean = 'josé@bücher.example';
      const id = await accountAt(clean);
      for (const typed of [
        `\u200e ${clean}\u200f`,
        clean.normalize('NFD'),
        'JO\u202eSÉ@bü\u00adcher.example',
        'ｊｏｓé＠bücher．example',
        'josé@xn--bcher-kva.example',
      ]) {
        expect([await accountAt(typed), server.outbox.at(-1).email]).toEqual([id, clean]);
      }
    });

    test('that 1.0.0 stored with a hidden mark opens from either spelling, ahead of an empty twin', async () => {
      const id = await storedByFirstRelease(`\u200e${email}`, {withRecord: true});
      expect([await accountAt(email), await accountAt(`\u200e${email}`)]).toEqual([id, id]);
      await storedByFirstRelease(email);
      expect(await accountAt(email)).toBe(id);
    });

    test('for which 1.0.0 stored two accounts with records opens each by its own spelling', async () => {
      const spellings = [`é${email}`.normalize('NFD'), `é${email}`];
      const ids = await Promise.all(spellings.map(address => storedByFirstRelease(address, {withRecord: true})));
      expect([await accountAt(spellings[0]), await accountAt(spellings[1])]).toEqual(ids);
    });
  });

  describe('a session', () => {
    const signIn = () => server.signIn(email, {expiring: true});

    test('leaves no token or address in the sign-in tables', async () => {
      const {accessToken, refreshToken} = await signIn();
      const [{stored}] = await server.sql(`
        SELECT (SELECT string_agg(s::text, '') FROM private.sessions s)
            || (SELECT string_agg(c::text, '') FROM private.sign_in_codes c) AS stored`);
      for (const secret of [accessToken, refreshToken, email]) {
        for (const spelling of [
          secret,
          ...['utf8', 'base64url'].map(form => Buffer.from(secret, form).toString('hex')),
        ]) {
          expect(stored).not.toContain(spelling);
        }
      }
    });

    test('needs a refresh after an hour, and ends after 400 days without one', async () => {
      const person = await signIn();
      clock.advance(HOUR);
      expect(await statusWith(person.accessToken)).toBe(401);
      clock.advance(399 * DAY);
      const {body: renewed} = await refresh(person.refreshToken);
      expect(await statusWith(renewed.accessToken)).toBe(200);
      clock.advance(400 * DAY);
      expect((await refresh(renewed.refreshToken)).status).toBe(401);
    });

    test('survives a lost refresh reply, and drops a refresh token once its successor is used', async () => {
      const {refreshToken} = await signIn();
      const lost = await Promise.all(times(5, () => refresh(refreshToken)));
      clock.advance(30 * DAY);
      const {body: retried} = await refresh(refreshToken);
      expect(lost.map(reply => reply.body)).toEqual(times(5, () => retried));
      expect(await statusWith(retried.accessToken)).toBe(200);

      expect((await refresh(retried.refreshToken)).status).toBe(200);
      expect(await refresh(refreshToken)).toMatchObject({status: 401, body: {error: {code: 'not_signed_in'}}});
    });

    test('takes neither token in place of the other', async () => {
      const {accessToken, refreshToken} = await signIn();
      expect([await statusWith(refreshToken), (await refresh(accessToken)).status]).toEqual([401, 401]);
      expect((await network.get('/sync')).status).toBe(401);
    });

    test.each([
      ['POST', '/auth/sign-out', [401, 200, 200]],
      ['POST', '/auth/sign-out-others', [200, 401, 200]],
      ['DELETE', '/me', [401, 401, 200]],
    ])('%s %s leaves this phone, its twin and a stranger with %j', async (method, path, expected) => {
      const phones = [await signIn(), await signIn(), await server.signIn(`stranger-${email}`)];
      expect((await phones[0].send(method, path)).status).toBe(204);
      expect(await Promise.all(phones.map(phone => statusWith(phone.accessToken)))).toEqual(expected);
      expect(await Promise.all(phones.map(async phone => (await refresh(phone.refreshToken)).status))).toEqual(
        expected,
      );
    });
  });
});
