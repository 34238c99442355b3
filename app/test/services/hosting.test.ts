/** The hosting recipe from its settings to the first invitation: the app's client, a real Caddy and real mail. */
import {once} from 'node:events';
import https from 'node:https';
import {text} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import axios from 'axios';
import {SMTPServer} from 'smtp-server';
import {startTestServer} from '../../../server/test/support';
import {hasCaddy, startCaddy} from '../../../server/test/support/caddy';
import {Phone} from './support/phone';

(hasCaddy() ? describe : describe.skip)('behind Caddy', () => {
  const codes = new Map();
  let smtp, server, caddy, httpsAgent, http;

  beforeAll(async () => {
    smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, {envelope}, done) {
        codes.set(envelope.rcptTo[0].address, /code is (\d{6})/.exec(await text(stream))[1]);
        done();
      },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    server = await startTestServer({
      env: {
        SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
        MAIL_FROM: 'visits@example.org',
        SIGN_UP: 'host@example.org',
        TRUST_PROXY: 'true',
      },
    });
    caddy = await startCaddy(server.url);
    httpsAgent = new https.Agent({ca: caddy.authority});
    http = axios.create({baseURL: caddy.url, httpsAgent, proxy: false});
    // Caddy says that it has a certificate a moment before it serves with it.
    while ((await http.get('/health').catch(error => error)).code === 'EPROTO') {
      await sleep(20);
    }
  });
  afterAll(async () => {
    await caddy?.stop();
    await server.close();
    await new Promise(done => smtp.close(done));
  });

  async function codeFor(email) {
    while (!codes.has(email)) {
      await sleep(10);
    }
    return codes.get(email);
  }

  async function phoneOf(email, askForCode) {
    const phone = new Phone(caddy);
    phone.network = (_route, send, request) => (Object.assign(request, {httpsAgent}), send());
    await phone.launch();
    await askForCode(phone.client);
    await phone.client.verifyCode(caddy.url, email, await codeFor(email));
    await phone.sync();
    return phone;
  }

  test('the host signs in and invites a publisher, whose records then reach the host', async () => {
    expect((await http.get('/health')).headers['strict-transport-security']).toMatch(/^max-age=/);
    await expect(fetch(`${caddy.url}/health`)).rejects.toMatchObject({
      cause: {code: expect.stringMatching(/^UNABLE_TO/)},
    });

    const host = await phoneOf('host@example.org', client => client.requestCode(caddy.url, 'host@example.org'));
    const {joinCode} = await host.session.online.createGroup('Riverside');

    const ann = await phoneOf('ann@example.org', () => http.post('/auth/code', {email: 'ann@example.org', joinCode}));
    await ann.session.online.joinGroup(joinCode);
    await host.session.online.actOnMember(ann.session.userId, 'approve');

    // More than the one megabyte that some proxies allow by default.
    const notes = '訪'.repeat(2000);
    const ids = await Promise.all(Array.from({length: 200}, () => ann.addRv({notes, interest: 75})));
    await ann.sync();
    await host.sync();

    expect(ann.snapshot.queue).toEqual([]);
    expect(ids.map(id => host.rv(id))).toMatchObject(ids.map(() => ({notes, interest: 75})));
    expect([...ann.reported, ...host.reported]).toEqual([]);
  });
});
