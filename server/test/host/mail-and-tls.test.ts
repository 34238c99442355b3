import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import {text} from 'node:stream/consumers';
import {TLSSocket} from 'node:tls';
import {openPostgres} from '../../src/database/postgres.ts';
import {clientFor, startTestServer} from '../support/index.ts';
import {startMailServer} from '../support/mailbox.ts';
import {scratchPaths} from './helpers.ts';

const scratch = scratchPaths();
const [TLS_CERT_FILE, TLS_KEY_FILE] = [scratch('cert.pem'), scratch('key.pem')];
let tls, smtp, mail, inbox;

async function listening(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

async function securely(url, body?, headers = {}) {
  const options = {ca: tls.cert, agent: false, method: body ? 'POST' : 'GET'};
  const request = https.request(url, {...options, headers: {'content-type': 'application/json', ...headers}});
  const [response] = await once(request.end(JSON.stringify(body)), 'response');
  return {status: response.statusCode, headers: response.headers, text: await text(response)};
}

const lastCode = () => inbox.at(-1).code;

async function expectSignInToWork(url, email) {
  expect((await securely(`${url}/auth/code`, {email})).status).toBe(204);
  expect(inbox.at(-1)).toMatchObject({to: [email], secure: true});
  expect(inbox.at(-1).message).toContain('From: Tracker <rv@example.org>');
  const {accessToken} = JSON.parse((await securely(`${url}/auth/verify`, {email, code: lastCode()})).text);
  const reply = await securely(`${url}/sync`, undefined, {authorization: `Bearer ${accessToken}`});
  expect(reply).toMatchObject({status: 200, headers: {'strict-transport-security': 'max-age=31536000'}});
}

beforeAll(async () => {
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1,DNS:127.1';
  execFileSync('openssl', [...request.split(' '), '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE], {stdio: 'pipe'});
  tls = {cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE)};
  smtp = await startMailServer(tls);
  inbox = smtp.inbox;
  mail = {...smtp.env, SIGN_UP: 'open'};
});
afterAll(() => smtp.close());

test('with its own certificate, the server signs people in over HTTPS and speaks nothing else', async () => {
  const server = await startTestServer({env: {...mail, TLS_CERT_FILE, TLS_KEY_FILE}});
  try {
    await expectSignInToWork(server.url, 'ann@example.org');
    await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow();
    expect(server.logs).toEqual([]);
  } finally {
    await server.close();
  }
});

describe('behind a proxy', () => {
  let server;
  beforeAll(async () => (server = await startTestServer({env: {...mail, TRUST_PROXY: '127.0.0.1'}})));
  afterAll(() => server.close());
  afterEach(() => (smtp.conduct.refuses = undefined));

  test('people sign in over the proxy’s HTTPS', async () => {
    const proxy = https.createServer(tls, (request, response) => {
      const headers = {...request.headers, 'x-forwarded-proto': 'https', 'x-forwarded-for': '192.0.2.1'};
      const onward = http.request(server.url + request.url, {method: request.method, headers}, reply =>
        reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
      );
      request.pipe(onward);
    });
    await expectSignInToWork(`https://127.0.0.1:${await listening(proxy)}`, "o'brien+rv@example.org").finally(() =>
      proxy.close(),
    );
  });

  test('a request that reached the proxy in the clear is refused', async () => {
    const reply = await clientFor(server.url, {'x-forwarded-proto': 'http'}).get('/config');
    expect(reply).toMatchObject({status: 403, body: {error: {code: 'https_required'}}});
  });

  test('when mail fails the user is told, no code is logged, and their earlier code and allowance remain', async () => {
    const email = 'ben@example.org';
    const ask = () => server.anonymous.post('/auth/code', {email});
    await ask();
    const code = lastCode();
    smtp.conduct.refuses = 'mail';
    for (let tries = 0; tries < 6; tries++) {
      expect(await ask()).toMatchObject({status: 503, body: {error: {code: 'mail_failed'}}});
      expect(server.logs.at(-1)).toMatch(/^Mail failed \(EMESSAGE at DATA: 450\)\. \D+MAIL_FROM\.$/);
    }
    expect((await server.anonymous.post('/auth/verify', {email, code})).status).toBe(200);
  });
});

describe('a database on another machine', () => {
  let listener, port, heard;
  // It agrees to TLS as PostgreSQL does, and notes whether the user's name then arrives, and how.
  beforeAll(async () => {
    listener = net.createServer(async socket => {
      const [first] = await once(socket, 'data');
      if (first.includes('tracker')) {
        heard.push('in the clear');
        return socket.end();
      }
      socket.write('S');
      const secure = new TLSSocket(socket, {isServer: true, ...tls}).on('error', () => {});
      secure.once('data', () => heard.push('over TLS') && secure.end());
    });
    port = await listening(listener);
  });
  afterAll(() => listener.close());

  // 127.1 leads to this machine, by a name that the server does not take for loopback.
  test.each([
    ['127.1', '', [], /self-signed certificate.*sslrootcert.*sslmode=disable/],
    ['127.1', `?sslrootcert=${TLS_CERT_FILE}`, ['over TLS'], /terminated/],
    ['127.1', '?sslmode=disable', ['in the clear'], /terminated/],
    ['127.0.0.1', '', ['in the clear'], /terminated/],
    ['127.1', '?sslrootcert=nowhere.pem', [], /DATABASE_URL cannot be used.*nowhere.pem/],
  ])('at %s%s is spoken to %j', async (host, options, expected, failure) => {
    heard = [];
    await expect(openPostgres(`postgres://tracker:secret@${host}:${port}/rv${options}`)).rejects.toThrow(failure);
    expect(heard).toEqual(expected);
  });
});
