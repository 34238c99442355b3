import type {Page} from '@playwright/test';
import {startSentryStandIn} from './support/sentryStandIn.ts';
import {
  button,
  cardOf,
  expect,
  expectAccessible,
  expectNothingCutOff,
  shown,
  SMALL_PHONE_LARGE_TEXT,
  test,
} from './support/index.ts';
import {BuiltServer} from './support/server.ts';
import {World} from './support/world.ts';

const AT_THE_DOOR = {latitude: 51.5075, longitude: -0.1275, accuracy: 8};

const pinOn = (page: Page) => page.getByTestId('pin').filter({visible: true});
const savedPins = async person => (await person.pull()).returnVisits.map(({lat, lng}) => ({lat, lng}));

async function startForm(page: Page) {
  await page.getByTestId('add-rv').click();
  await page.getByTestId('alias').fill('Zebulon');
  await page.getByTestId('more').click();
}

test('a house with no address is saved from the phone’s location, and its pin can be removed', async ({world}) => {
  const ana = await world.person('Ana');
  const page = await world.phoneOf(ana, {permissions: ['geolocation'], geolocation: {...AT_THE_DOOR, accuracy: 2000}});
  await startForm(page);
  await button(page, 'Use my location').click();
  await expect(shown(page, 'within about 2000 metres')).toBeVisible();

  await page.context().setGeolocation(AT_THE_DOOR);
  await button(page, 'Use my location').click();
  await expect(shown(page, 'within about')).toBeHidden();
  await page.getByTestId('save').click();
  await expect.poll(() => savedPins(ana)).toEqual([{lat: 51.5075, lng: -0.1275}]);
  await expect(pinOn(page)).toContainText('51.50750, -0.12750');

  await page.getByTestId('edit').click();
  await page.getByTestId('location-text').fill('Last house before the ford');
  await button(page, 'Remove pin').click();
  await page.getByTestId('save').click();
  await expect.poll(() => savedPins(ana)).toEqual([{lat: null, lng: null}]);
});

test('with location refused, typed coordinates give the pin and are never dropped unasked', async ({world}) => {
  const ana = await world.person('Ana');
  const page = await world.phoneOf(ana, {...SMALL_PHONE_LARGE_TEXT, permissions: []});
  await startForm(page);
  await button(page, 'Use my location').click();
  await expect(shown(page, 'is not allowed to use your location')).toBeVisible();
  await expectNothingCutOff(page);
  await expectAccessible(page);

  await button(page, 'Type coordinates').click();
  await page.getByTestId('coordinates').fill('51,5,3');
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('coordinates-error')).toContainText('not clear where the latitude ends');
  await expect(page.getByTestId('coordinates')).toHaveValue('51,5,3');
  await expectNothingCutOff(page);
  await expectAccessible(page);

  await page.getByTestId('coordinates').fill('51°30′27″ N  0°7′39″ W');
  await page.mouse.click(3, 3);
  await expect(pinOn(page)).toHaveText('51.50750, -0.12750');
  await page.getByTestId('save').click();
  await expect.poll(() => savedPins(ana)).toEqual([{lat: 51.5075, lng: -0.1275}]);
});

test('with default settings the app contacts nothing but its server', async ({world}) => {
  const [dan] = await world.group('Dan');
  await dan.addRv({alias: 'Zebulon', lat: 51.5075, lng: -0.1275});
  const page = await world.newPhone({serviceWorkers: 'allow'});
  const requested: string[] = [];
  page.context().on('request', request => requested.push(request.url()));
  // A request that the page's own policy blocks is never made, and counts as much.
  page.on('console', message => /Content Security Policy/.test(message.text()) && requested.push(message.text()));
  await page.reload();

  await world.signIn(page, dan.email);
  for (const tab of ['inbox', 'overseer', 'profile', 'visits']) {
    await page.getByTestId(`tab-${tab}`).click();
  }
  await cardOf(page, 'Zebulon').getByTestId('rv-alias').click();
  await expect(pinOn(page)).toBeVisible();
  await expect(button(page, 'Show map')).toBeHidden();

  expect(requested).toContain(`${world.server.url}/config`);
  expect(requested.filter(url => !url.startsWith(`${world.server.url}/`) && !url.startsWith('data:'))).toEqual([]);
});

test('with a DSN, an unhandled error and a failed sync are reported without a householder’s text', async ({
  browser,
}) => {
  const sentry = await startSentryStandIn();
  const server = await new BuiltServer([], {SENTRY_DSN: sentry.dsn}).withEmptyDatabase();
  const world = new World(await server.start(), browser);
  try {
    const ana = await world.person('Ana');
    await ana.addRv({alias: 'Zebulon'});
    const page = await world.phoneOf(ana);
    const types = () => sentry.items().map(report => report.exception.values[0].type);

    await page.route('**/sync*', route => route.fulfill({status: 500, body: 'Zebulon'}));
    await cardOf(page, 'Zebulon').getByTestId('interest-100').click();
    await expect.poll(types).toContain('Failure');
    await page.evaluate(() => void Promise.reject(new RangeError('Zebulon\nFlat 3/Zebulon Road')));
    await expect.poll(types).toContain('RangeError');

    expect(sentry.items()[0].exception.values[0].stacktrace.frames).not.toEqual([]);
    expect(sentry.everything()).not.toContain('Zebulon');
    expect(sentry.everything()).not.toContain(ana.email);
  } finally {
    await world.close();
    await world.server.discard();
    sentry.close();
  }
});
