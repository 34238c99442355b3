import type {Locator, Page} from '@playwright/test';
import {addMonths, keptKeyOf, monthOf, weekdayOf} from '@rvt/rules';
import {tapsDuring} from './support/cards.ts';
import {
  button,
  everythingStored,
  expect,
  expectAccessible,
  expectNothingCutOff,
  shown,
  SMALL_PHONE_LARGE_TEXT,
  syncNow,
  test,
} from './support/index.ts';
import type {World} from './support/world.ts';

const HERE = {latitude: 52.123456, longitude: 0.1};

async function annaWithADay(world: World) {
  const anna = await world.person('Anna');
  const day = (fromToday: number) => world.server.day(fromToday);
  const bestTimes = [{weekday: weekdayOf(day(0)), startMin: 480, endMin: 720}];
  const near = (north: number) => ({lat: 52.123 + north, lng: 0.1});
  const rosa = await anna.addRv({alias: 'Rosa', area: 'Riverside', nextVisitAt: `${day(0)}T10:30`, nextTopic: 'Hope'});
  await anna.addRv({alias: 'Abena', area: 'riverside', nextVisitAt: `${day(0)}T09:30`});
  await anna.addRv({alias: 'Mr Okafor', area: 'Mill Lane', nextVisitAt: day(-4)});
  await anna.addRv({alias: 'Yusuf', interest: 100, bestTimes, ...near(0.1)});
  await anna.addRv({alias: 'Maximiliana Wolfeschlegelsteinhausenberg', bestTimes, ...near(0.004)});
  await anna.addRv({alias: 'Thanh', bestTimes, nextVisitAt: day(2)});
  await anna.logVisit(rosa, 7, {isStudy: true});
  return anna;
}

const rowOf = (page: Page, alias: string): Locator => page.getByTestId('plan-row').filter({hasText: alias});
const expectRows = (page: Page, ...names: string[]) => expect(page.getByTestId('plan-alias')).toContainText(names);
const WHOLE_DAY = ['Abena', 'Rosa', 'Mr Okafor', 'Yusuf', 'Maximiliana'];

test('a morning offline: Not home is one tap, Met and next week three, and no row moves', async ({world}) => {
  const anna = await annaWithADay(world);
  const day = (fromToday: number) => world.server.day(fromToday);
  const page = await world.phoneOf(anna, {geolocation: HERE, permissions: ['geolocation']});
  const sent: string[] = [];
  page.on('request', request => sent.push(request.url() + request.postData()));
  await page.context().setOffline(true);
  await page.getByTestId('view-plan').tap();
  await expectRows(page, ...WHOLE_DAY);
  await expect(rowOf(page, 'Rosa')).toContainText('10:30·RiversideHope');
  await expect(page.getByTestId(`day-${day(0)}`)).toHaveAccessibleName(/2 visits booked/);

  const yusuf = rowOf(page, 'Yusuf');
  expect(await tapsDuring(page, () => yusuf.getByTestId('not-home').tap())).toBe(1);
  await expect(yusuf).toContainText(/Not home today, \d+:\d\d/);
  await page.getByTestId('undo').tap();
  await expect(yusuf.getByTestId('knocked')).toBeHidden();

  const abena = rowOf(page, 'Abena');
  await abena.getByTestId('not-home').dblclick();
  await abena.getByTestId('another-day').tap();
  await button(page, 'Tomorrow').tap();
  await expect(abena).toContainText('Next: tomorrow');

  const taps = await tapsDuring(page, async () => {
    await rowOf(page, 'Rosa').getByTestId('met').tap();
    await page.getByRole('radio', {name: /^Next \w+, 10:30/}).tap();
    await page.getByTestId('save').tap();
    await expect(rowOf(page, 'Rosa').getByTestId('dealt-with')).toHaveText(/Met/);
  });
  expect(taps).toBe(3);
  await expectRows(page, ...WHOLE_DAY);

  await page.getByTestId('nearest-first').tap();
  await expectRows(page, 'Maximiliana', 'Yusuf');
  await expect(rowOf(page, 'Maximiliana')).toContainText('390 m');
  await page.getByTestId('plan-area').tap();
  await page.getByRole('radio', {name: /^riverside$/i}).tap();
  await expect(page.getByTestId('plan-alias')).toHaveText(['Abena', 'Rosa']);

  await page.context().setOffline(false);
  await button(page, 'Synced').waitFor();
  const {visits, returnVisits} = await anna.pull();
  expect(visits.map(({outcome}) => outcome).sort()).toEqual(['met', 'met', 'not_home']);
  expect(returnVisits.find(({alias}) => alias === 'Rosa')?.nextVisitAt).toBe(`${day(7)}T10:30`);
  expect(sent.join() + (await everythingStored(page))).not.toContain(`${HERE.latitude}`);

  await page.reload();
  await page.getByTestId('view-plan').tap();
  await expect(page.getByTestId('plan-booked').getByTestId('plan-alias')).toHaveText(['Abena', 'Rosa']);
  await button(page, 'Next week').tap();
  await expect(page.getByTestId('plan-booked').getByTestId('plan-alias')).toHaveText(['Rosa']);
  await expect(rowOf(page, 'Rosa').getByTestId('met')).toBeVisible();

  // Left open overnight, it shows the new day.
  await page.clock.setSystemTime(new Date(`${day(1)}T12:00Z`));
  await syncNow(page);
  await expect(page.getByTestId('plan-booked').getByTestId('plan-alias')).toHaveText(['Abena']);
});

test("a month's studies are one tap away, and outlast a hand-over and a deletion", async ({world}) => {
  const [, anna, ben] = await world.group('Daniel', 'Anna', 'Ben');
  const lastMonth = addMonths(monthOf(world.server.day(0)), -1);
  const [thanh, abena, colin] = await Promise.all(['Thanh', 'Abena', 'Colin'].map(alias => anna.addRv({alias})));
  for (const rvId of [thanh, thanh, thanh, abena]) {
    await anna.logVisit(rvId, 0, {isStudy: true});
  }
  for (const rvId of [thanh, abena, colin]) {
    await anna.logVisit(rvId, 0, {isStudy: true, visitedAt: `${lastMonth}-15`});
  }
  const page = await world.phoneOf(anna);
  const studies = page.getByTestId('month-studies');
  expect(await tapsDuring(page, () => page.getByTestId('view-month').tap())).toBe(1);
  await expect(studies).toHaveAccessibleName('Bible studies 2');
  await expect(studies).toBeInViewport();

  const transfer = await anna.call('POST', '/transfers', {rvId: thanh, toId: ben.id, kind: 'permanent'});
  await ben.call('POST', `/transfers/${transfer.id}/accept`);
  await anna.logVisit(thanh, 0, {isIntroduction: true, partnerId: ben.id});
  await anna.call('DELETE', `/rvs/${abena}`);
  await syncNow(page);
  await expect.poll(() => everythingStored(page)).not.toMatch(new RegExp(`Thanh|Abena|${abena}`));

  await page.reload();
  await page.getByTestId('view-month').tap();
  await expect(studies).toHaveAccessibleName('Bible studies 2');
  await page.getByTestId('studies-chart').getByRole('button').nth(4).tap();
  await expect(studies).toHaveAccessibleName('Bible studies 3');
  await studies.tap();
  await expect(page.getByTestId('month-people')).toContainText(/Colin.*Since transferred or deleted2/);
  await button(page, 'Stop counting these').tap();
  await page.getByTestId('confirm').tap();
  await page.getByTestId('back').tap();
  await expect(studies).toHaveAccessibleName('Bible studies 1');

  // A duplicate is deleted and taken out of the count at once, while its Undo is still offered.
  await studies.tap();
  await button(page, 'Colin').tap();
  await page.getByTestId('record-menu').tap();
  await button(page, /^Delete/).tap();
  await button(page, /^Delete/).tap();
  await button(page, 'Stop counting these').tap();
  await page.getByTestId('confirm').tap();
  await expect
    .poll(async () => (await anna.call('GET', '/me/shares')).shares[keptKeyOf(colin)]?.[lastMonth].studies)
    .toBe(0);
});

for (const [look, options, firstDay] of [
  ['in dark, in Britain', {colorScheme: 'dark'}, 1],
  ['320 wide with text at 200%, in Egypt', {...SMALL_PHONE_LARGE_TEXT, locale: 'en-EG'}, 6],
] as const) {
  test(`${look}, the week starts on the right day, and Plan and Month are accessible and whole`, async ({world}) => {
    const page = await world.phoneOf(await annaWithADay(world), options);
    const expectSound = async () => {
      await expectAccessible(page);
      await expectNothingCutOff(page);
    };
    const days = page.getByTestId(/^day-/);
    const weekdayAt = async (cell: Locator) => weekdayOf((await cell.getAttribute('data-testid'))!.slice(4));

    await page.getByTestId('view-plan').tap();
    expect(await weekdayAt(days.first())).toBe(firstDay);
    await rowOf(page, 'Maximiliana').getByTestId('not-home').tap();
    await page.getByTestId('nearest-first').dispatchEvent('click');
    await expect(shown(page, 'This app is not allowed to use your location')).toBeVisible();
    await expectSound();

    await page.getByTestId('toggle-month').dispatchEvent('click');
    await expect(days.nth(27)).toBeVisible();
    const lefts = await days.evaluateAll(cells => cells.map(cell => Math.round(cell.getBoundingClientRect().left)));
    expect(await weekdayAt(days.nth(lefts.indexOf(Math.min(...lefts))))).toBe(firstDay);
    await expectNothingCutOff(page);

    await page.getByTestId('view-month').tap();
    await expectSound();
    await page.getByTestId('month-added').dispatchEvent('click');
    await expect(page.getByTestId('month-people')).toContainText('Maximiliana');
    await expectNothingCutOff(page);
  });
}
