import {expect, expectNothingCutOff, SMALL_PHONE_LARGE_TEXT, test} from './support/index.ts';

const ARABIC = /[\u0600-\u06ff]/;

test.use({serviceWorkers: 'allow'});

test('the language follows the phone, is changed without losing typed text, and is there offline', async ({world}) => {
  const page = await world.newPhone({...SMALL_PHONE_LARGE_TEXT, locale: 'ar-EG'});
  const picker = page.getByTestId('app-language');
  await expect(page.getByTestId('send-code')).toHaveText(ARABIC);
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expectNothingCutOff(page);
  const loaded: PerformanceResourceTiming[] = await page.evaluate(() =>
    performance.getEntries().map(each => each.toJSON()),
  );
  expect(loaded.flatMap(({name}) => /assets\/(?:language-)?(\w\w)-/.exec(name)?.[1] ?? [])).toEqual(['ar']);
  // Arabic has the largest catalogue.
  expect(loaded.reduce((sum, {encodedBodySize = 0}) => sum + encodedBodySize, 0)).toBeLessThan(350_000);

  await page.getByTestId('email').fill('ana@example.org');
  await picker.selectOption('en');
  await expect(page.getByTestId('send-code')).toHaveText('Send me a code');
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  await expect(page.getByTestId('email')).toHaveValue('ana@example.org');
  await page.reload();
  await expect(picker).toHaveValue('en');
  const second = await page.context().newPage();
  await second.goto(world.server.url);
  await expect(second.getByRole('main')).toContainText('already open in another tab');
  await second.close();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await picker.selectOption('ar');
  await page.getByTestId('start-alone').click();
  await page.getByTestId('tab-profile').waitFor();
  await page.reload();
  await expect(page.getByTestId('tab-profile')).toHaveText(ARABIC);
});
