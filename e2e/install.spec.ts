import {chromium, devices} from '@playwright/test';
import {chromiumPath, launchOptions} from './support/chromium.ts';
import {button, expect, expectAccessible, expectNothingCutOff, SMALL_PHONE_LARGE_TEXT, test} from './support/index.ts';

const FIRST_VISIT_BYTES = 350_000;

test.use({serviceWorkers: 'allow'});

test('Chromium can install the app', async ({world}) => {
  // A private window installs nothing.
  const profile = await chromium.launchPersistentContext('', {...launchOptions, executablePath: chromiumPath});
  const page = await profile.newPage();
  await page.goto(world.server.url);
  await page.getByTestId('email').waitFor();
  const devtools = await profile.newCDPSession(page);
  const {errors} = await devtools.send('Page.getAppManifest');
  const {installabilityErrors} = await devtools.send('Page.getInstallabilityErrors');
  await profile.close();
  expect([...errors, ...installabilityErrors]).toEqual([]);
});

test('the first screen is light, and installing is offered once there is a record to keep', async ({world}) => {
  const page = await world.newPhone();
  await page.getByTestId('email').waitFor();
  const bytes = await page.evaluate(() =>
    (performance.getEntries() as PerformanceResourceTiming[]).reduce(
      (sum, entry) => sum + (entry.encodedBodySize ?? 0),
      0,
    ),
  );
  expect(bytes).toBeGreaterThan(FIRST_VISIT_BYTES / 2);
  expect(bytes).toBeLessThan(FIRST_VISIT_BYTES);
  await expect(page.getByTestId('home-screen-steps')).toBeHidden();

  const browserOffers = () =>
    page.evaluate(() => {
      const prompt = async () => (document.title = 'Asked');
      dispatchEvent(Object.assign(new Event('beforeinstallprompt'), {prompt}));
    });
  const ana = await world.person('Ana');
  await world.signIn(page, ana.email);
  await button(page, 'Synced').waitFor();
  await browserOffers();
  await expect(page.getByTestId('install-offer')).toBeHidden();
  await ana.addRv({alias: 'Rosa'});
  await page.reload();
  await page.getByTestId('rv-card').waitFor();
  await browserOffers();
  await button(page, 'Not now').click();
  await expect(page.getByTestId('install-offer')).toBeHidden();
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('install').click();
  await expect(page).toHaveTitle('Asked');
});

test('an iPhone is told how to add the app first, and an old browser what to update', async ({world}) => {
  const page = await world.newPhone({...SMALL_PHONE_LARGE_TEXT, userAgent: devices['iPhone 13'].userAgent});
  await expect(page.getByTestId('home-screen-steps')).toContainText('Add to Home Screen');
  await expectNothingCutOff(page);
  await expectAccessible(page);

  const old = await world.newPhone({serviceWorkers: 'block'});
  old.removeAllListeners('pageerror');
  await old.route('**/assets/*.js', route =>
    route.fulfill({contentType: 'text/javascript', body: 'new syntax from the future'}),
  );
  await old.reload();
  await expect(old.locator('body')).toContainText('Update it', {useInnerText: true});
  await old.unrouteAll();
  await old.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'locks'));
  await old.reload();
  await expect(old.locator('body')).toContainText('Update it', {useInnerText: true});
});
