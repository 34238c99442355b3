import {once} from 'node:events';
import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {brotliCompressSync} from 'node:zlib';
import {bearer, clientFor, clock, MINUTE, saveRv, startTestServer} from '../support/index.ts';
import {scratchPaths, statuses, times} from './helpers.ts';

const webDir = scratchPaths()();
const SENTRY_DSN = 'https://key@sentry.example.org/7';
let server, ann;
const annWith = headers => clientFor(server.url, {authorization: `Bearer ${ann.accessToken}`, ...headers});

beforeAll(async () => {
  mkdirSync(path.join(webDir, 'assets'), {recursive: true});
  writeFileSync(path.join(webDir, 'index.html'), '<title>App</title>');
  writeFileSync(path.join(webDir, 'assets/app-1a2b.js'), 'plain');
  writeFileSync(path.join(webDir, 'assets/app-1a2b.js.br'), brotliCompressSync('from the build'));
  server = await startTestServer({webDir, env: {SENTRY_DSN, MAPBOX_TOKEN: 'pk.abc'}});
  ann = await server.signIn('ann@example.org');
});
afterAll(() => server.close());
afterEach(clock.reset);

describe('bad input', () => {
  test.each([
    ['broken JSON', '{"name": "SECRET', 400, 'malformed'],
    ['a prototype key', '{"__proto__": {"name": "SECRET"}}', 400, 'malformed'],
    ['Latin-1', Buffer.from('{"name": "SECRETé"}', 'latin1'), 400, 'malformed'],
    ['null', 'null', 400, 'invalid'],
    ['a list', '["SECRET"]', 400, 'invalid'],
    ['no body', undefined, 400, 'invalid'],
    ['a NUL', {name: 'SECRET\0'}, 400, 'invalid'],
    ['deep nesting', '['.repeat(100_000), 400, 'too_deep'],
    ['a flood of lists', `[${'[],'.repeat(300_000)}[]]`, 400, 'too_many_items'],
    ['a flood of keys', `{${times(800_000, key => `"${key}":0`)}}`, 400, 'too_many_items'],
    ['a flood of names', `[${times(6000, key => `{"${key}":0}`)}]`, 400, 'too_many_items'],
    ['a flood of values', `[${'0,'.repeat(400_000)}0]`, 400, 'too_many_items'],
    ['over 10 MB', {name: 'x'.repeat(10 * 2 ** 20)}, 413, 'too_large'],
  ])('%s is refused without being quoted', async (_, body, status, code) => {
    const reply = await ann.post('/groups', body);
    expect(reply).toMatchObject({status, body: {error: {code, message: expect.any(String)}}});
    expect(reply.text + server.logs.join()).not.toContain('SECRET');
  });

  test('a client that sends all of an oversized body before it reads still gets the 413', async () => {
    const body = Buffer.alloc(30 * 2 ** 20, ' ');
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    const headers = [
      'POST /sync HTTP/1.1',
      'Host: localhost',
      'Connection: close',
      `Authorization: Bearer ${ann.accessToken}`,
      'Content-Type: application/json',
      `Content-Length: ${body.length}`,
    ];
    socket.write(`${headers.join('\r\n')}\r\n\r\n`);
    await once(socket.end(body), 'finish');
    expect(await text(socket)).toMatch(/^HTTP\/1.1 413 .*too_large/s);
  });

  test('brackets and quotes inside text are only text', async () => {
    const notes = `\\"${'[{'.repeat(100)}\\`;
    expect((await ann.get(`/rvs/${await saveRv(ann, {notes})}`)).body.notes).toBe(notes);
  });

  test.each([
    ['/rvs/%E0%A4%A', 400],
    [`/rvs/${'a'.repeat(500)}`, 400],
    ['/sync?since=yesterday', 400],
    ['/nowhere', 404],
    ['/assets/..%2f..%2fpackage.json', 404],
  ])('GET %s gives %i in the usual form', async (url, status) => {
    expect(await ann.get(url)).toMatchObject({status, body: {error: {code: expect.any(String)}}});
  });

  test('a body of another type is refused, and an empty one of any type is not', async () => {
    expect((await annWith({'content-type': 'text/plain'}).post('/groups', '{"name": "A"}')).status).toBe(415);
    for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
      expect((await annWith({'content-type': type}).post('/auth/sign-out-others')).status).toBe(204);
    }
  });
});

test.each([
  [
    `PERFORM app.refuse(409, 'limit_reached.visits', 'name', '{"limit": 5000}')`,
    409,
    {
      code: 'limit_reached',
      message: 'A return visit can hold up to 5,000 visits. Delete an old one first.',
      field: 'name',
      params: {reason: 'visits', limit: 5000},
    },
  ],
  [`PERFORM NEW.name::int`, 400, {code: 'invalid'}],
  [`RAISE '%', NEW.name USING DETAIL = NEW::text`, 500, {code: 'server_error'}],
  [`RAISE '%', NEW.name USING ERRCODE = 'disk_full'`, 507, {code: 'no_room'}],
])('when SQL does %s, the reply is %i and no row text escapes', async (statement, status, error) => {
  await server.sql(`
    CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN ${statement}; END $$;
    CREATE TRIGGER fail BEFORE INSERT ON groups FOR EACH ROW EXECUTE FUNCTION fail()`);
  const logged = server.logs.length;
  const reply = await ann.post('/groups', {name: 'Group\n    at SECRET'});
  await server.sql('DROP FUNCTION fail CASCADE');
  expect(reply).toMatchObject({status, body: {error}});
  expect(server.logs.length - logged).toBe(status >= 500 ? 1 : 0);
  expect(reply.text + server.logs.join()).not.toContain('SECRET');
});

test('the public settings are served before sign-in', async () => {
  const {body} = await server.anonymous.get('/config');
  expect(body).toEqual({
    demoEmail: null,
    sendsMail: false,
    byInvitation: false,
    sentryDsn: SENTRY_DSN,
    mapboxToken: 'pk.abc',
  });
});

test('the page is revalidated, may reach only this server and Sentry, and works over plain HTTP', async () => {
  const {text, headers} = await server.anonymous.get('/');
  expect(text).toBe('<title>App</title>');
  expect(headers.get('cache-control')).toBe('no-cache');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-security-policy')).toContain("connect-src 'self' https://sentry.example.org;");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(headers.has('strict-transport-security')).toBe(false);
});

test('assets are kept for good, and sent as the build compressed them', async () => {
  const fetchAs = encoding => annWith({'accept-encoding': encoding}).get('/assets/app-1a2b.js');
  expect((await fetchAs('identity')).text).toBe('plain');
  const {text, headers} = await fetchAs('br');
  expect(text).toBe('from the build');
  expect(headers.get('cache-control')).toContain('immutable');
});

test('records are compressed and never cached', async () => {
  await saveRv(ann, {notes: 'long '.repeat(400)});
  const {headers} = await annWith({'accept-encoding': 'gzip'}).get('/sync');
  expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual(['gzip', 'no-store']);
});

test('forwarded requests without TRUST_PROXY get one line in the log', async () => {
  const forwarded = clientFor(server.url, {'x-forwarded-for': '192.0.2.1'});
  await Promise.all(times(3, () => forwarded.get('/config')));
  expect(server.logs.filter(line => line.includes('TRUST_PROXY'))).toHaveLength(1);
});

test('a flood of any kind stops its sender for a minute, and not others at the same address', async () => {
  clock.advance(MINUTE);
  const frozen = Date.now();
  const forged = bearer(server.url, 'forged');
  const kinds = [
    () => server.anonymous.get('/config'),
    () => forged.get('/sync'),
    () => server.anonymous.post('/nowhere', '{broken'),
    () => server.anonymous.get('/nowhere'),
    () => server.anonymous.get('/rvs/%E0%A4%A'),
  ];
  const seen = new Set();
  let firstAnswered;
  for (let round = 0; round < 120; round++) {
    clock.set(frozen);
    statuses(await Promise.all(times(50, index => kinds[index % 5]()))).forEach(status => seen.add(status));
    firstAnswered ??= Date.now();
  }
  expect([...seen]).toEqual([200, 400, 401, 404]);
  for (const send of kinds) {
    expect(await send()).toMatchObject({status: 429, body: {error: {code: 'rate_limited'}}});
  }
  expect((await ann.get('/sync')).status).toBe(200);
  // The minute began when the first request arrived, which may be well after `frozen`.
  clock.set(firstAnswered + MINUTE);
  expect((await server.anonymous.get('/config')).status).toBe(200);
});
