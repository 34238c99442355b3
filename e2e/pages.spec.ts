import {randomUUID} from 'node:crypto';
import {
  button,
  cardOf,
  expect,
  expectAccessible,
  expectNothingCutOff,
  SMALL_PHONE_LARGE_TEXT,
  test,
} from './support/index.ts';

test('a long list shows its top and its progress through a cut, and is synced only when whole', async ({world}) => {
  const ana = await world.person('Ana');
  await ana.push(
    Array.from({length: 1001}, (_, nth) => ({
      op: 'create',
      entity: 'returnVisit',
      id: randomUUID(),
      fields: {alias: `Person ${nth}`, locationText: 'Blue gate', interest: nth === 700 ? 100 : 25},
    })),
  );
  const page = await world.newPhone(SMALL_PHONE_LARGE_TEXT);
  await page.route('**/sync/page', route => route.abort());
  await world.signIn(page, ana.email);
  await expect(cardOf(page, 'Person 700')).toBeVisible();
  await expect(page.getByTestId('pull-progress')).toContainText('50 of 1001');
  await expect(button(page, 'Synced')).toBeHidden();
  await expectNothingCutOff(page);
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Synced').waitFor();
  await expect(page.getByTestId('pull-progress')).toBeHidden();
});
