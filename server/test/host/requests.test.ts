import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {runInNewContext} from 'node:vm';
import {exampleRequests, fixturesOf, releases} from '../support/fixtures.ts';
import {clientFor, rvIds, bearer, startCommand} from '../support/index.ts';

const REQUEST =
  /^(?<title>.+)\n(?:< \{%(?<before>.+)%\}\n)?(?<method>[A-Z]+) (?<url>\S+)\n(?<headers>(?:.+\n)*)(?<body>[^>]*)(?:> \{%(?<after>[^%]+))?/;

const requestsIn = (file: string) =>
  file
    .split(/^### /m)
    .slice(1)
    .map(text => REQUEST.exec(text).groups);

let demo, description;
beforeAll(async () => {
  demo = await startCommand({}, ['demo']);
  description = (await demo.anonymous.get('/openapi.json')).body;
});
afterAll(() => demo.stop());

test('the demo signs anyone in with 000000, and only its sample user has records', async () => {
  const {demoEmail} = (await demo.anonymous.get('/config')).body;
  const verify = (email, code) => demo.anonymous.post('/auth/verify', {email, code});
  expect((await verify(demoEmail, '123456')).status).toBe(400);
  const [sample, other] = [await verify(demoEmail, '000000'), await verify('new@example.net', '000000')];
  expect([sample.body.isNew, other.body.isNew]).toEqual([false, true]);
  expect(await rvIds(bearer(demo.url, sample.body.accessToken))).not.toEqual([]);
  expect(await rvIds(bearer(demo.url, other.body.accessToken))).toEqual([]);
});

test.each([
  ['today’s', exampleRequests()],
  ...releases().map(version => [`${version}’s`, readFileSync(fixturesOf(version).requests, 'utf8')]),
])('every request in %s http/ works against the demo', async (_, file) => {
  const requests = requestsIn(file.replaceAll('@example.net', `@${randomUUID()}.example.net`));
  expect(requests.length).toBeGreaterThan(40);
  const variables = new Map([['baseUrl', demo.url]]);
  const dynamic = {$uuid: randomUUID, $isoTimestamp: () => new Date().toISOString()};
  const fill = text => text.replace(/\{\{(.+?)\}\}/g, (_, name) => dynamic[name]?.() ?? variables.get(name));

  for (const {title, before = '', method, url, headers, body, after = ''} of requests) {
    runInNewContext(before, {client: {global: variables}});
    const fields = [...fill(headers).matchAll(/(.+): (.+)/g)].map(([, name, value]) => [name.toLowerCase(), value]);
    const response = await clientFor('', Object.fromEntries(fields)).send(
      method,
      fill(url),
      fill(body).trim() || undefined,
    );
    expect({title, error: (response.body?.results?.[0] ?? response.body)?.error}).toEqual({title});
    runInNewContext(after, {client: {global: variables}, response});
  }
});

test('every described route has a summary, and a request in http/', () => {
  const shown = requestsIn(exampleRequests()).map(
    ({method, url}) => `${method} ${url.replace(/^\{\{baseUrl\}\}|\?.*/g, '')}`,
  );
  for (const [route, operations] of Object.entries(description.paths)) {
    for (const [method, {summary}] of Object.entries(operations)) {
      expect(summary).toBeTruthy();
      expect(shown).toContainEqual(
        expect.stringMatching(`^${method.toUpperCase()} ${route.replace(/\{\w+\}/g, '[^/]+')}$`),
      );
    }
  }
});

test('the description carries the routes’ own rules', () => {
  const {schema} = description.paths['/transfers'].post.requestBody.content['application/json'];
  expect(schema).toMatchObject({
    required: ['rvId', 'toId', 'kind'],
    properties: {kind: {enum: ['temporary', 'permanent']}},
  });
  expect(description.paths['/sync'].get.parameters).toMatchObject([{in: 'query', name: 'since'}, {name: 'room'}]);
});
