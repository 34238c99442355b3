import type {Page} from '@playwright/test';
import {
  button,
  cardOf,
  everythingStored,
  expect,
  expectAccessible,
  expectNothingCutOff,
  shown,
  SMALL_PHONE_LARGE_TEXT,
  test,
} from './support/index.ts';

async function openSafety(page: Page): Promise<void> {
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('open-safety').click();
}

async function tap(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await button(page, digit).click();
  }
}

const setHidden = (page: Page, hidden: boolean): Promise<unknown> =>
  page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {value, configurable: true});
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );

test('a device is signed out from another, stays listed, and is then erased', async ({world}) => {
  const ann = await world.person('Ann');
  await ann.addRv({alias: 'Maria'});
  const lost = await world.phoneOf(ann, {
    userAgent: 'Mozilla/5.0 (Android 15; Mobile; rv:140.0) Gecko/140.0 Firefox/140.0',
  });
  const home = await world.phoneOf(ann, SMALL_PHONE_LARGE_TEXT);
  await openSafety(home);
  const row = home.getByTestId('device').filter({hasText: 'Firefox · Android'});
  await expect(row).toContainText('Last seen');
  await expectAccessible(home);
  await expectNothingCutOff(home);
  await button(row, /^Sign out/).click();
  await home.getByTestId('confirm').click();
  await expect(row).toContainText('Signed out');
  await setHidden(lost, false);
  await expect(shown(lost, 'You were signed out')).toBeVisible();
  expect(await everythingStored(lost)).toContain('Maria');

  await button(row, /^Erase/).click();
  await expect(home.getByRole('dialog')).toContainText('Its pending changes will be lost');
  await home.getByTestId('confirm').click();
  await expect(row).toContainText('Will be erased');
  const told = lost.waitForResponse('**/auth/device/erased');
  await lost.reload();
  await told;
  expect(await everythingStored(lost)).not.toMatch(new RegExp(`Maria|${ann.email}`));
  await setHidden(home, false);
  await expect(row).toContainText('Erased');
});

test('the lock covers a form and its dialog, is asked at start, and yields to the emailed code', async ({world}) => {
  const ann = await world.person('Ann');
  await ann.addRv({alias: 'Maria'});
  const page = await world.phoneOf(ann, SMALL_PHONE_LARGE_TEXT);
  await openSafety(page);
  await page.getByTestId('set-pin').click();
  await tap(page, '22802281');
  await expect(shown(page, 'Those were not the same')).toBeVisible();
  await tap(page, '22802280');
  await expect(button(page, 'Change PIN')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByTestId('tab-visits').click();
  await page.getByTestId('add-rv').first().click();
  await page.getByTestId('notes').fill('Half a thought');
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await setHidden(page, true);
  await expect(page.getByTestId('notes')).toBeHidden();
  await page.clock.setSystemTime(Date.now() + 4 * 60_000);
  await setHidden(page, false);
  await tap(page, '1234');
  await expect(shown(page, '9 tries are left')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('notes')).toBeHidden();
  await expectAccessible(page);
  await expectNothingCutOff(page);
  await page.keyboard.type('2280');
  await button(page, 'Keep editing').click();
  await expect(page.getByTestId('notes')).toHaveValue('Half a thought');

  page.on('dialog', dialog => dialog.accept());
  await page.reload();
  await button(page, 'I forgot my PIN').click();
  expect(await page.content()).not.toMatch(/Maria|Half a thought/);
  await tap(page, await world.server.codeFor(ann.email, () => button(page, 'Send me a code').click()));
  await button(page, 'OK').click();
  await expect(page.getByTestId('notes')).toHaveValue('Half a thought');
  await button(page, 'Back').click();
  await page.getByTestId('confirm').click();
  await expect(cardOf(page, 'Maria')).toBeVisible();
});
