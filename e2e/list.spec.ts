import type {Page} from '@playwright/test';
import {expectListed, level} from './support/cards.ts';
import {
  button,
  cardOf,
  expect,
  expectAccessible,
  expectLargeTargets,
  expectNothingCutOff,
  shown,
  SMALL_PHONE_LARGE_TEXT,
  syncNow,
  test,
} from './support/index.ts';
import type {World} from './support/world.ts';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenberg';

/** Priorities: Okafor 109, Rosa 102, Muñoz 85, 李明 50. Piet is archived. */
async function annaWithFive(world: World) {
  const anna = await world.person('Anna');
  const day = (fromToday: number) => world.server.day(fromToday);
  const rosa = await anna.addRv({alias: 'Rosa', interest: 100, area: 'Riverside', nextVisitAt: day(1)});
  const okafor = await anna.addRv({alias: 'Mr Okafor', interest: 75, area: 'Mill Lane', locationText: 'The blue gate'});
  const munoz = await anna.addRv({alias: 'Muñoz', interest: 25, nextVisitAt: day(-1), progressStage: 'bible_study'});
  await anna.addRv({alias: '李明', nextVisitAt: day(0), notes: 'Knock twice at the Blue Gate after six'});
  const piet = await anna.addRv({alias: 'Piet', nextVisitAt: day(-3)});
  await anna.logVisit(rosa, 2, {topic: 'Psalm 37'});
  await anna.logVisit(okafor, 34);
  await anna.logVisit(munoz, 95);
  await anna.write('update', 'returnVisit', piet, {archived: true});
  return anna;
}

async function sortBy(page: Page, name: string) {
  await page.getByTestId('sort').tap();
  await page.getByRole('radio', {name: new RegExp(`^${name}`)}).tap();
}

async function filterBy(page: Page, ...names: string[]) {
  await page.getByTestId('filter').tap();
  for (const name of names) {
    await page.getByRole('checkbox', {name, exact: true}).tap();
  }
  await page.getByTestId('show-filtered').tap();
}

test('a card tells the area, the wait, the status and whether the next visit is due', async ({world}) => {
  const page = await world.phoneOf(await annaWithFive(world));

  await expect(cardOf(page, 'Rosa')).toContainText('100%RosaRiverside·2 days ago·Next: tomorrow');
  await expect(cardOf(page, 'Mr Okafor')).toContainText('75%Mr OkaforDormantMill Lane·34 days ago25%');
  await expect(cardOf(page, 'Muñoz')).toContainText(/Inactive.*95 days ago·Overdue since yesterday/);
  await expect(cardOf(page, '李明')).toContainText('Green door by the footbridge·no visit yet·Due today');
  await filterBy(page, 'Archived');
  await expect(cardOf(page, 'Piet')).toContainText(/Archived.*no visit yet25%/);
});

test('sorts and filters are remembered, and a filter is plain to see and clears in one tap', async ({world}) => {
  const page = await world.phoneOf(await annaWithFive(world));
  await expectListed(page, ['Mr Okafor', 'Rosa', 'Muñoz', '李明']);
  await sortBy(page, 'Interest');
  await expectListed(page, ['Rosa', 'Mr Okafor', '李明', 'Muñoz']);
  await sortBy(page, 'Name');
  await expectListed(page, ['Mr Okafor', 'Muñoz', 'Rosa', '李明']);
  await sortBy(page, 'Next visit');
  await expectListed(page, ['Muñoz', '李明', 'Rosa', 'Mr Okafor']);
  await filterBy(page, 'Dormant', 'Inactive');

  await page.reload();
  await expectListed(page, ['Muñoz', 'Mr Okafor']);
  await expect(page.getByTestId('filter-bar')).toContainText('Showing 2 of 4Dormant, Inactive');
  await filterBy(page, 'Bible study');
  await expectListed(page, ['Muñoz']);
  await filterBy(page, '100%');
  await expect(shown(page, 'Nothing matches your filter')).toBeVisible();

  await button(page, 'Clear the filter').tap();
  await expectListed(page, ['Muñoz', '李明', 'Rosa', 'Mr Okafor']);
  await expect(page.getByTestId('filter-bar')).toBeHidden();

  await filterBy(page, 'Dormant');
  await page.getByTestId('search').fill('rosa');
  await button(page, 'Show all').tap();
  await expect(page.getByTestId('rv-card')).toHaveCount(4);

  await filterBy(page, 'Dormant');
  await page.getByTestId('search').fill('okafor');
  await page.getByTestId('add-rv').tap();
  await page.getByTestId('alias').fill('Yusuf');
  await page.getByTestId('location-text').fill('White van');
  await page.getByTestId('save').tap();
  await page.getByTestId('interest-card').waitFor();
  await page.getByTestId('back').filter({visible: true}).tap();
  await expect(page.getByTestId('rv-card')).toHaveCount(5);
  await expect(cardOf(page, 'Yusuf')).toBeVisible();
  await expect(page.getByTestId('rv-card').last()).toBeInViewport({ratio: 1});
});

test('search finds people by whatever the user remembers, and shows why', async ({world}) => {
  const page = await world.phoneOf(await annaWithFive(world));
  const search = page.getByTestId('search');
  for (const [query, names] of [
    [' MUNOZ ', ['Muñoz']],
    ['李', ['李明']],
    ['mill lane', ['Mr Okafor']],
    ['psalm rosa', ['Rosa']],
    ['blue gate', ['Mr Okafor', '李明']],
  ] as [string, string[]][]) {
    await search.fill(query);
    await expectListed(page, names);
  }
  await expect(cardOf(page, 'Mr Okafor')).toContainText('Address: The blue gate');
  await expect(cardOf(page, '李明')).toContainText('Notes: …twice at the Blue Gate after six');
  await expect(page.getByRole('status')).toHaveText('2 return visits found');

  await search.fill('.*');
  await expect(shown(page, 'Nothing found')).toBeVisible();
  await button(page, 'Clear the search').tap();
  await expect(page.getByTestId('rv-card')).toHaveCount(4);

  await search.fill('footbridge');
  await expect(page.getByTestId('archived-bar')).toContainText('1 more is archived');
  await search.fill('piet');
  await button(page, 'Show archived').tap();
  await expectListed(page, ['Piet']);
});

test('offline, the order and the badges follow midnight and a return from the background', async ({world}) => {
  const anna = await world.person('Anna');
  const {server} = world;
  await anna.logVisit(await anna.addRv({alias: 'Rosa', nextVisitAt: server.day(0)}), 29);
  // Her priority has stopped at 85, which Thanh's passes at midnight.
  await anna.logVisit(await anna.addRv({alias: 'Olga', interest: 25, nextVisitAt: server.day(9)}), 70);
  await anna.logVisit(await anna.addRv({alias: 'Thanh', interest: 75}), 10);
  const page = await world.phoneOf(anna);
  await page.context().setOffline(true);

  await page.clock.setFixedTime(`${server.day(0)}T23:59Z`);
  await expectListed(page, ['Olga', 'Thanh', 'Rosa']);
  await expect(cardOf(page, 'Rosa')).toContainText(/RosaGreen.*29 days ago·Due today/);

  await page.clock.setFixedTime(`${server.day(1)}T00:00Z`);
  await expectListed(page, ['Thanh', 'Olga', 'Rosa']);
  await expect(cardOf(page, 'Rosa')).toContainText(/Dormant.*30 days ago·Overdue since yesterday/);

  await page.clock.setFixedTime(`${server.day(61)}T08:00Z`);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expectListed(page, ['Thanh', 'Rosa', 'Olga']);
  await expect(cardOf(page, 'Rosa')).toContainText(/Inactive.*Overdue since/);
});

test('a date reads the same in Auckland and Los Angeles', async ({world}) => {
  const anna = await world.person('Anna');
  await anna.addRv({alias: 'Rosa', nextVisitAt: '2099-02-01T00:30'});
  for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
    const page = await world.phoneOf(anna, {timezoneId});
    await expect(cardOf(page, 'Rosa')).toContainText('Next: 1 Feb 2099, 0:30');
  }
});

test('the last visit and the status follow back-dated, deleted and new visits', async ({world}) => {
  const anna = await world.person('Anna');
  const rosa = await anna.addRv({alias: 'Rosa', nextVisitAt: world.server.day(-1)});
  const recent = await anna.logVisit(rosa, 3);
  await anna.logVisit(rosa, 200);
  const page = await world.phoneOf(anna);
  await expect(cardOf(page, 'Rosa')).toContainText(/RosaGreen.*·3 days ago·Overdue/);

  await anna.write('delete', 'visit', recent);
  await syncNow(page);
  await expect(cardOf(page, 'Rosa')).toContainText(/Inactive.*200 days ago·Overdue/);

  await anna.logVisit(rosa, 0);
  await syncNow(page);
  await expect(cardOf(page, 'Rosa')).toContainText(/RosaGreen.*·today25%/);
});

test('a lent RV is on both lists and says who has it, until the loan ends', async ({world}) => {
  const [, anna, ben] = await world.group('Daniel', 'Anna', 'Ben');
  const rvId = await anna.addRv({alias: 'Rosa'});
  await anna.lend(rvId, ben, 2);
  const [owner, holder] = [await world.phoneOf(anna), await world.phoneOf(ben)];
  await expect(cardOf(owner, 'Rosa')).toContainText('On loan to Ben');
  await expect(cardOf(holder, 'Rosa')).toContainText('On loan from Anna');
  await level(holder, 'Rosa', 100).tap();
  await expect.poll(async () => (await anna.pull()).returnVisits[0].interest).toBe(100);

  for (const page of [owner, holder]) {
    await page.context().setOffline(true);
    await page.clock.setFixedTime(`${world.server.day(3)}T00:00Z`);
  }
  await expect(shown(holder, 'No return visits yet')).toBeVisible();
  await expect(cardOf(owner, 'Rosa')).not.toContainText('On loan to');
});

test('a list that has not arrived is not called empty', async ({world}) => {
  const anna = await world.person('Anna');
  await anna.addRv({alias: 'Rosa'});
  const page = await world.newPhone();
  await page.route('**/sync*', route => route.abort());
  await world.signIn(page, anna.email);

  await expect(shown(page, 'Your return visits have not arrived yet')).toBeVisible();
  await expect(shown(page, 'No return visits yet')).toBeHidden();
  await page.unrouteAll();
  await expectListed(page, ['Rosa']);
});

for (const [look, options] of [
  ['in dark', {colorScheme: 'dark'}],
  ['320 wide with text at 200%', SMALL_PHONE_LARGE_TEXT],
] as const) {
  test(`${look}, the list is accessible, nothing is cut off and every target is 48 dp`, async ({world}) => {
    const anna = await annaWithFive(world);
    await anna.logVisit(await anna.addRv({alias: LONG_NAME, interest: 100, nextVisitAt: world.server.day(-9)}), 45);
    const page = await world.phoneOf(anna, options);
    const expectSound = async () => {
      await expectAccessible(page);
      await expectNothingCutOff(page);
      await expectLargeTargets(page);
    };

    await filterBy(page, 'Active', 'Dormant', 'Inactive');
    await page.context().setOffline(true);
    const frame = await page.getByTestId('rv-list').boundingBox();
    await level(page, LONG_NAME, 75).tap();
    await expect(button(page, 'Undo')).toBeInViewport({ratio: 1});
    expect(await page.getByTestId('rv-list').boundingBox()).toEqual(frame);
    await expectSound();

    await cardOf(page, LONG_NAME).getByTestId('rv-alias').dispatchEvent('click');
    await page.getByTestId('interest-card').getByTestId('interest-100').tap();
    await expectSound();
    await page.getByTestId('back').tap();

    for (const dialog of ['sort', 'filter']) {
      await page.getByTestId(dialog).tap();
      await expectSound();
      await page.keyboard.press('Escape');
    }
    await page.getByTestId('search').fill('nobody');
    await expect(shown(page, 'Nothing found')).toBeVisible();
    await expectSound();
    await page.getByTestId('add-rv').tap();
    await expect(page.getByTestId('alias')).toBeVisible();
  });
}
