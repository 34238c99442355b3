import type {Locator, Page} from '@playwright/test';
import {addPeople, centreOf, level} from './support/cards.ts';
import {button, cardOf, expect, syncNow, test} from './support/index.ts';

/** Taps that carry their own times, so that a slow machine cannot stretch the gap between two. */
async function fingerWithClock(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  const tap = async (point: {x: number; y: number}, gapMs: number) => {
    timestamp += gapMs / 1000;
    await devtools.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [point], timestamp});
    await devtools.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: [], timestamp: timestamp + 0.05});
    await page.evaluate(() => new Promise(done => requestAnimationFrame(() => setTimeout(done))));
  };
  return {
    tap,
    once: async (target: Locator) => tap(await centreOf(target), 2000),
    /** The second tap falls, a little aside, once `meanwhile` has come true. */
    async twice(target: Locator, meanwhile: () => Promise<unknown>, gapMs = 300) {
      const {x, y} = await centreOf(target);
      await tap({x, y}, 2000);
      await meanwhile();
      await tap({x: x + 4, y: y - 3}, gapMs);
    },
  };
}

test('a second tap does nothing to what the first one brought, and every other tap counts', async ({world}) => {
  const ana = await world.person('Ana');
  await addPeople(ana, world.server, 6);
  const page = await world.phoneOf(ana, {clumsy: true});
  const finger = await fingerWithClock(page);
  const dialog = page.getByRole('dialog');
  const levels = async () => (await ana.pull()).returnVisits.map(rv => rv.interest).sort((a, b) => a - b);

  // Under the choices of the sort lie the cards' levels and names.
  for (const sort of ['nextVisit', 'interest', 'priority']) {
    await finger.twice(page.getByTestId('sort'), () => dialog.waitFor());
    await finger.twice(page.getByTestId(`sort-${sort}`), () => dialog.waitFor({state: 'detached'}));
    await expect(page.getByRole('radio', {checked: true, name: /^50%/})).toHaveCount(6);
    await expect(page.getByTestId('rv-list')).toBeVisible();
  }

  // Two quick taps on either side of the line between two levels.
  const high = (await level(page, 'Person 01', 75).boundingBox())!;
  const y = high.y + high.height / 2;
  await finger.tap({x: high.x + high.width - 8, y}, 2000);
  await expect(level(page, 'Person 01', 75)).toBeChecked();
  await finger.tap({x: high.x + high.width + 14, y}, 200);
  await expect(level(page, 'Person 01', 100)).toBeChecked();
  await expect.poll(levels).toEqual([50, 50, 50, 50, 50, 100]);

  await finger.twice(cardOf(page, 'Person 01').getByTestId('rv-alias'), () => page.getByTestId('facts').waitFor());
  await expect(page.getByTestId('interest-card').getByRole('radio', {checked: true})).toHaveAccessibleName(/^100%/);

  // Each screen's Back button stands where the last one's did.
  const back = page.getByTestId('back').filter({visible: true});
  const formClosed = () => page.getByTestId('save').waitFor({state: 'detached'});
  await finger.once(page.getByTestId('log-visit'));
  await page.getByTestId('save').waitFor();
  await finger.twice(back, formClosed);
  await expect(page.getByTestId('facts')).toBeVisible();
  await finger.once(page.getByTestId('log-visit'));
  await page.getByTestId('save').waitFor();
  await finger.twice(back, formClosed, 600);
  await expect(page.getByTestId('rv-list')).toBeVisible();
});

test('a second tap does not reach the row that takes the place of the first', async ({world}) => {
  const [dan] = await world.group('Dan');
  await dan.call('PUT', '/groups/areas', {areas: ['Docks', 'Hill', 'Mill Lane']});
  const page = await world.phoneOf(dan, {clumsy: true});
  const finger = await fingerWithClock(page);
  await page.getByTestId('tab-overseer').click();
  await button(page, /Edit.*areas/).click();
  const areas = page.getByTestId('area');

  await finger.twice(areas.first().getByRole('button'), () => expect(areas).toHaveCount(2));
  await finger.once(areas.last().getByRole('button'));
  await expect(areas).toHaveText([/Hill/]);
});

test('a second tap answers no other card, archives no new record and confirms no delete', async ({world}) => {
  const [ana, ben] = await world.group('Ana', 'Ben');
  for (const alias of ['Rosa', 'Thanh']) {
    await ana.call('POST', '/partner-requests', {rvId: await ana.addRv({alias}), toId: ben.id, message: alias});
  }
  const page = await world.phoneOf(ben, {clumsy: true, viewport: {width: 430, height: 932}});
  const finger = await fingerWithClock(page);

  await finger.once(page.getByTestId('add-rv').first());
  await page.getByTestId('alias').fill('Zebulon');
  await page.getByTestId('location-text').fill('Last house before the ford');
  await finger.twice(page.getByTestId('save'), () => page.getByTestId('facts').waitFor());
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(async () => (await ben.pull()).returnVisits).toMatchObject([{status: 'active', interest: 50}]);

  await finger.once(page.getByTestId('log-visit'));
  await finger.once(page.getByTestId('save'));
  await page.getByTestId('save').waitFor({state: 'detached'});
  await page.getByTestId('visit').click();
  await finger.twice(button(page, 'Delete this visit'), () => page.getByTestId('confirm').waitFor());
  await expect(page.getByTestId('confirm')).toBeVisible();
  await finger.once(button(page, 'Cancel'));
  await expect(page.getByTestId('visit')).toHaveCount(1);

  await finger.once(page.getByTestId('back').filter({visible: true}));
  await finger.once(page.getByTestId('tab-inbox'));
  const accept = button(page, 'Accept');
  await finger.twice(accept.first(), () => expect(accept).toHaveCount(1));
  await syncNow(page);
  expect((await ben.pull()).partnerRequests.filter(({state}) => state === 'accepted')).toHaveLength(1);
});
