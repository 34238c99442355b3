import {goBack, openRv, save} from './support/forms.ts';
import {button, cardOf, everythingStored, expect, expectAccessible, shown, syncNow, test} from './support/index.ts';

const WITHIN_30_S = {timeout: 30_000};

test.use({serviceWorkers: 'allow'});

test('Acceptance 4: Offline save', async ({world}) => {
  const [dan, ann] = await world.group('Dan', 'Ann');
  const [page, dashboard] = [await world.phoneOf(ann), await world.phoneOf(dan)];
  await dashboard.getByTestId('tab-overseer').click();

  await page.context().setOffline(true);
  await page.getByTestId('add-rv').first().click();
  await page.getByTestId('alias').fill('Rosa');
  await page.getByTestId('location-text').fill('Green door');
  await save(page);
  await page.getByTestId('log-visit').click();
  await page.getByTestId('topic').fill('Why we suffer');
  await save(page);
  await expect(page.getByTestId('visit')).toContainText('pending');
  await goBack(page);
  await expect(cardOf(page, 'Rosa')).toContainText('pending');
  await expect(button(page, '2 pending')).toBeVisible();

  // Nobody touches either phone from here: one hears the network return, and the other polls.
  await page.context().setOffline(false);
  await expect(button(dashboard, 'Ann 1')).toBeVisible(WITHIN_30_S);
  await expect(cardOf(page, 'Rosa')).not.toContainText('pending');
  await button(dashboard, 'Ann 1').click();
  await openRv(dashboard, 'Rosa');
  await expect(dashboard.getByTestId('visit')).toContainText('Why we suffer');
});

test('with no network and no server the app opens at the list, with the tap that was waiting', async ({world}) => {
  const ann = await world.person('Ann');
  await ann.addRv({alias: 'Rosa'});
  const page = await world.phoneOf(ann);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  await page.context().setOffline(true);
  await cardOf(page, 'Rosa').getByTestId('interest-100').click();
  await expect.poll(() => everythingStored(page)).toContain('change/');

  await world.server.stop();
  await page.reload().finally(() => world.server.start());
  await expect(cardOf(page, 'Rosa').getByTestId('interest-100')).toBeChecked();
  await expect(button(page, '1 pending')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await ann.pull()).returnVisits, WITHIN_30_S).toMatchObject([{interest: 100}]);
});

test('a second tab says that the app is open, and takes over when the first closes', async ({world}) => {
  const ann = await world.person('Ann');
  await ann.addRv({alias: 'Rosa'});
  const first = await world.phoneOf(ann);
  const second = await first.context().newPage();
  await second.goto(world.server.url);
  await expect(shown(second, 'The app is already open in another tab')).toBeVisible();
  await expectAccessible(second);
  await first.close();
  await expect(cardOf(second, 'Rosa')).toBeVisible();
});

test('behind a captive portal the banner shows, and goes by itself once the way is clear', async ({world}) => {
  const ann = await world.person('Ann');
  await ann.addRv({alias: 'Rosa'});
  const page = await world.phoneOf(ann);
  await page.route('**/sync*', route => route.fulfill({contentType: 'text/html', body: '<h1>Free Wi-Fi</h1>'}));
  await cardOf(page, 'Rosa').getByTestId('interest-75').click();
  await expect(shown(page, 'Sync failed, retrying')).toBeVisible();
  await expect(cardOf(page, 'Rosa')).toContainText('pending');

  await page.unrouteAll();
  await expect(shown(page, 'Sync failed, retrying')).toBeHidden(WITHIN_30_S);
  expect((await ann.pull()).returnVisits).toMatchObject([{interest: 75}]);
});

test('the browser’s storage loses an RV when sight ends, and everything on signing out', async ({world}) => {
  const [dan, ann] = await world.group('Dan', 'Ann');
  await ann.addRv({alias: 'Rosamund'});
  await dan.addRv({alias: 'Thaddeus'});
  const page = await world.phoneOf(dan);
  await expect.poll(() => everythingStored(page)).toContain('Rosamund');

  await ann.call('POST', '/groups/leave', {});
  await syncNow(page);
  await expect.poll(() => everythingStored(page)).not.toContain('Rosamund');

  await page.getByTestId('tab-profile').click();
  await button(page, 'Sign out').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('email')).toBeVisible();
  expect(await everythingStored(page)).not.toMatch(new RegExp(`Thaddeus|refreshToken|${dan.email}`));
});

test('when the browser’s storage is full, the form keeps its text and says why', async ({world}) => {
  const page = await world.phoneOf(await world.person('Ann'));
  await page.getByTestId('add-rv').first().click();
  await page.getByTestId('alias').fill('Rosa');
  await page.getByTestId('location-text').fill('Green door');
  const put = await page.evaluateHandle(() => {
    const working = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return working;
  });
  await page.getByTestId('save').click();
  await expect(shown(page, 'Its storage may be full')).toBeVisible();
  await expect(page.getByTestId('alias')).toHaveValue('Rosa');

  await page.evaluate(working => void (IDBObjectStore.prototype.put = working), put);
  await save(page);
  await goBack(page);
  await expect(cardOf(page, 'Rosa')).toHaveCount(1);

  await button(page, 'Synced').waitFor();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await syncNow(page);
  await shown(page, 'storage is full. Free some space.').click();
  await expect(shown(page, 'storage is full, so it cannot sync')).toBeVisible();
});
