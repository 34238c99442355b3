import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import {save} from './support/forms.ts';
import {button, cardOf, everythingStored, expect, shown, test} from './support/index.ts';

const read = (file: string) => readFileSync(new URL(file, import.meta.url), 'utf8');
const TYPES = {js: 'text/javascript', css: 'text/css'};

/** Release 1.0.0's own page and service worker. In place of its bundle is the one thing that matters here, its lock. */
const FIRST_RELEASE = {
  '/': read('fixtures/web-1.0.0/index.html'),
  '/index.html': read('fixtures/web-1.0.0/index.html'),
  '/sw.js': read('fixtures/web-1.0.0/sw.js'),
  '/registerSW.js': read('fixtures/web-1.0.0/registerSW.js'),
  '/assets/index-BeQ-Xhe-.js': `navigator.locks.request('return-visits', () => new Promise(() => {}));`,
  '/assets/style-Cwh2iIO4.css': read('fixtures/web-1.0.0/style.css'),
  '/assets/MaterialIcons-7oKWXygK.ttf': '',
};

/** Runs in the page. */
async function store(databases: Record<string, object>) {
  for (const [name, values] of Object.entries(databases)) {
    const opening = indexedDB.open(name, 1);
    opening.onupgradeneeded = () => {
      const entries = opening.result.createObjectStore('entries');
      Object.entries(values).forEach(([key, value]) => entries.put(JSON.stringify(value), key));
    };
    await new Promise(resolve => (opening.onsuccess = resolve));
  }
  await navigator.serviceWorker.ready;
}

test.use({serviceWorkers: 'allow'});

test('a browser moves by itself from 1.0.0, then to a later version once its form is closed', async ({world, page}) => {
  const dan = await world.person('Dan');
  let files: Record<string, string> = FIRST_RELEASE;
  const site = http.createServer((request, reply) => {
    const {method, headers, url = '/'} = request;
    const path = url.split('?')[0];
    if (path in files) {
      reply.writeHead(200, {'content-type': TYPES[path.split('.')[1]] ?? 'text/html'}).end(files[path]);
    } else {
      const forward = answer => answer.pipe(reply.writeHead(answer.statusCode, answer.headers));
      request.pipe(http.request(world.server.url + url, {method, headers}, forward));
    }
  });
  await once(site.listen(0, '127.0.0.1').unref(), 'listening');
  const origin = `http://127.0.0.1:${(site.address() as AddressInfo).port}`;

  const written = read('../app/test/services/fixtures/browser-1.0.0.json');
  const formerId = /"me":\{"id":"(.+?)"/.exec(written)![1];
  const {storage, keychain} = JSON.parse(
    written.replaceAll('https://visits.example.org', origin).replaceAll(formerId, dan.id),
  );
  keychain.tokens.accessToken = dan['token'];
  await page.clock.install();
  await page.goto(origin);
  await page.evaluate(store, {'return-visits': storage, 'return-visits-session': {session: keychain}});

  files = {};
  await page.reload({waitUntil: 'commit'});
  await expect(cardOf(page, 'Rosa Muñoz').getByTestId('interest-100')).toBeChecked();
  await expect(button(page, '1 not saved')).toBeVisible();
  await expect(shown(page, 'Thanh')).toBeVisible();
  // Piet was waiting in the queue. This server has never had the others, so they are sent as after a restore.
  const texts = async () => {
    const {returnVisits, visits} = await dan.pull();
    return [...returnVisits.map(rv => rv.alias), ...visits.map(visit => visit.topic)].sort();
  };
  await expect.poll(texts).toEqual(['Family', 'Hope', 'Piet', 'Rosa Muñoz', 'Thanh']);
  expect(await everythingStored(page)).not.toContain('dan@example.org ');

  let loads = 0;
  page.on('load', () => loads++);
  const isWaiting = () => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
  await page.getByTestId('add-rv').first().click();
  await page.getByTestId('alias').fill('Half typed');
  files = {'/sw.js': `${await (await fetch(`${world.server.url}/sw.js`)).text()}\n// A later version`};
  await page.clock.fastForward('01:00');
  await expect.poll(isWaiting).toBe(true);
  await page.clock.runFor(11_000);
  await page.getByTestId('location-text').fill('Blue gate');
  await save(page);
  expect([loads, await isWaiting()]).toEqual([0, true]);

  await page.clock.fastForward(11_000);
  await expect.poll(() => loads).toBe(1);
  await expect(cardOf(page, 'Half typed')).toBeVisible();
  expect(await isWaiting()).toBe(false);
});
