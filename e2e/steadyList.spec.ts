/** Nothing moves or covers the list under a finger, and afterwards the user can tell where a card went. */
import type {Page} from '@playwright/test';
import {addPeople, centreOf, expectListed, fingerOn, level, listed} from './support/cards.ts';
import {button, cardOf, expect, shown, syncNow, test} from './support/index.ts';
import {pass, stopTime, takeClock} from './support/time.ts';

const LONGER_THAN_THE_PAUSE_MS = 2500;

const scrollTop = (page: Page) => page.getByTestId('rv-list').evaluate(list => list.scrollTop);

/** Notes a card's place in each frame, and gives the different places that it has had. */
async function follow(page: Page, alias: string): Promise<() => Promise<number[]>> {
  const trail = await cardOf(page, alias).evaluateHandle(card => {
    const tops = new Set<number>();
    const look = () => {
      if (card.isConnected) {
        tops.add(Math.round(card.getBoundingClientRect().top));
        requestAnimationFrame(look);
      }
    };
    look();
    return tops;
  });
  return () => trail.evaluate(tops => [...tops]);
}

test('a second tap within a second lands on the same person, and by three seconds the list has re-sorted', async ({
  world,
}) => {
  const anna = await world.person('Anna');
  await addPeople(anna, world.server, 3);
  const page = await world.phoneOf(anna);
  await takeClock(page);
  await stopTime(page);
  const [high, veryHigh] = [
    await centreOf(level(page, 'Person 03', 75)),
    await centreOf(level(page, 'Person 03', 100)),
  ];

  await page.touchscreen.tap(high.x, high.y);
  await expect(level(page, 'Person 03', 75)).toBeChecked();
  await pass(page, 1000);
  await page.touchscreen.tap(veryHigh.x, veryHigh.y);
  await expect(level(page, 'Person 03', 100)).toBeChecked();
  await pass(page, 1000);
  expect(await centreOf(level(page, 'Person 03', 100))).toEqual(veryHigh);

  await pass(page, 800);
  expect((await centreOf(level(page, 'Person 03', 100))).y).toBeLessThan(veryHigh.y - 100);
  // Whoever slides under the finger takes no tap on the way.
  await page.touchscreen.tap(veryHigh.x, veryHigh.y);
  await pass(page, 1200);
  await expectListed(page, ['Person 03', 'Person 01', 'Person 02']);
  await expect(level(page, 'Person 02', 50)).toBeChecked();
});

test('the second half of a double tap on Undo reaches no card', async ({world}) => {
  const anna = await world.person('Anna');
  await addPeople(anna, world.server, 8);
  const page = await world.phoneOf(anna, {viewport: {width: 360, height: 800}});
  await takeClock(page);
  await stopTime(page);
  await level(page, 'Person 01', 75).tap();
  await expect(level(page, 'Person 01', 75)).toBeChecked();
  await pass(page, 2000);
  const undo = await centreOf(button(page, 'Undo'));

  await page.touchscreen.tap(undo.x, undo.y);
  await expect(level(page, 'Person 01', 50)).toBeChecked();
  await pass(page, 300);
  await expect(page.getByTestId('toast')).toContainText('Person 01 is back at 50%');
  await page.touchscreen.tap(undo.x, undo.y);
  await page.clock.resume();

  await expect(page.getByTestId('toast')).toBeHidden();
  await expect(level(page, 'Person 01', 50)).toBeChecked();
  await syncNow(page);
  expect((await anna.pull()).returnVisits.filter(({interest}) => interest !== 50)).toEqual([]);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`with motion set to ${reducedMotion}, the card ${reducedMotion === 'reduce' ? 'jumps' : 'glides'}`, async ({
    world,
  }) => {
    const anna = await world.person('Anna');
    await addPeople(anna, world.server, 3);
    const page = await world.phoneOf(anna);
    await page.emulateMedia({reducedMotion});
    await takeClock(page);
    await stopTime(page);
    const first = (await cardOf(page, 'Person 01').boundingBox())!.y;
    const places = await follow(page, 'Person 03');

    await level(page, 'Person 03', 100).tap();
    await expect(level(page, 'Person 03', 100)).toBeChecked();
    await pass(page, LONGER_THAN_THE_PAUSE_MS);
    await expectListed(page, ['Person 03', 'Person 01', 'Person 02']);

    const trail = await places();
    expect(trail.at(-1)).toBe(Math.round(first));
    expect(trail).toEqual(trail.toSorted((a, b) => b - a));
    expect(trail.length > 2).toBe(reducedMotion !== 'reduce');
  });
}

test('neither a sync, a banner nor a pending mark moves the list under a resting finger', async ({world}) => {
  const anna = await world.person('Anna');
  const [first, , third] = await addPeople(anna, world.server, 3);
  const page = await world.phoneOf(anna);
  await takeClock(page);
  const places = await follow(page, 'Person 02');
  const finger = await fingerOn(page);
  await page.route('**/sync*', route => (route.request().method() === 'POST' ? route.abort() : route.continue()));
  const {x, y} = await centreOf(cardOf(page, 'Person 02'));
  await finger.down({x, y});
  // A short way sideways, so that lifting it is no tap.
  await finger.move({x: x + 40, y});

  await anna.write('update', 'returnVisit', third, {interest: 100});
  await anna.write('update', 'returnVisit', first, {locationText: 'A long way up the hill. '.repeat(6).trim()});
  await syncNow(page);
  await expect(level(page, 'Person 03', 100)).toBeChecked();
  await level(page, 'Person 01', 75).press('Space');
  await expect(cardOf(page, 'Person 01')).toContainText('pending');
  await pass(page, LONGER_THAN_THE_PAUSE_MS);
  expect(await places()).toHaveLength(1);

  await finger.up();
  await expectListed(page, ['Person 03', 'Person 01', 'Person 02']);
  await expect(shown(page, 'Sync failed, retrying')).toBeVisible();
});

test('a slow press is a tap, but a scroll that starts on a level is not, nor is the touch that stops it', async ({
  world,
}) => {
  const anna = await world.person('Anna');
  await addPeople(anna, world.server, 12);
  const page = await world.phoneOf(anna);
  await takeClock(page);
  await stopTime(page);
  const finger = await fingerOn(page);
  const {x, y} = await centreOf(level(page, 'Person 03', 100));

  await finger.down({x, y});
  for (let by = 10; by <= 150; by += 10) {
    await finger.move({x, y: y - by});
  }
  await finger.up();

  await expect.poll(() => scrollTop(page)).toBeGreaterThan(100);
  // What a browser sends for a touch during a fling: the pointer's events, and no click.
  await level(page, 'Person 04', 100).evaluate(radio => {
    radio.closest('[data-testid=rv-list]')!.dispatchEvent(new Event('scroll'));
    for (const type of ['pointerdown', 'pointerup']) {
      radio.dispatchEvent(new PointerEvent(type, {pointerType: 'touch', bubbles: true}));
    }
  });
  await expect(page.getByRole('radio', {name: '100%', checked: true})).toHaveCount(0);
  await expect(button(page, 'Synced')).toBeVisible();

  await level(page, 'Person 05', 75).hover();
  await pass(page, 500);
  await finger.down(await centreOf(level(page, 'Person 05', 75)));
  // The browser times a long press by its own clock. A slow machine only makes it longer.
  await page.waitForTimeout(1000);
  await finger.up();
  await expect(level(page, 'Person 05', 75)).toBeChecked();
});

test('a card that no longer matches the filter stays for the pause, and Undo brings it back', async ({world}) => {
  const anna = await world.person('Anna');
  await addPeople(anna, world.server, 2);
  const page = await world.phoneOf(anna);
  await takeClock(page);
  await page.getByTestId('filter').tap();
  await page.getByRole('checkbox', {name: '50%'}).tap();
  await page.getByTestId('show-filtered').tap();
  await expect(page.getByTestId('show-filtered')).toBeHidden();
  await stopTime(page);
  const {x, y} = await centreOf(level(page, 'Person 01', 25));

  await page.mouse.click(x, y);
  await page.mouse.down();
  await expect(level(page, 'Person 01', 25)).toBeChecked();
  await pass(page, 100);
  await expect(page.getByTestId('toast')).toContainText('Hidden by your filter');
  await pass(page, LONGER_THAN_THE_PAUSE_MS);
  expect(await listed(page)).toEqual(['Person 01', 'Person 02']);
  await page.mouse.up();
  await pass(page, LONGER_THAN_THE_PAUSE_MS);
  await expectListed(page, ['Person 02']);

  await button(page, 'Undo').tap();
  await page.clock.resume();
  await expectListed(page, ['Person 01', 'Person 02']);
});

test('the toast keeps clear of the finger, and names the place of a card that glides out of view', async ({world}) => {
  const anna = await world.person('Anna');
  await addPeople(anna, world.server, 60);
  const page = await world.phoneOf(anna);
  await takeClock(page);
  await stopTime(page);
  const toast = page.getByTestId('toast');

  await level(page, 'Person 06', 25).evaluate(radio => radio.scrollIntoView({block: 'end'}));
  await page.getByTestId('rv-list').evaluate(list => list.scrollBy(0, 30));
  await pass(page, 500);
  const {x, y} = await centreOf(level(page, 'Person 06', 25));
  const [places, way] = [await follow(page, 'Person 05'), await follow(page, 'Person 06')];
  await page.touchscreen.tap(x, y);
  await expect(level(page, 'Person 06', 25)).toBeChecked();
  await pass(page, 100);
  await expect(toast).toContainText('60th on the list');
  expect((await centreOf(toast)).y).toBeLessThan((await page.getByTestId('rv-list').boundingBox())!.y);

  await pass(page, LONGER_THAN_THE_PAUSE_MS);
  await expect(cardOf(page, 'Person 06')).toHaveCount(0);
  expect(await places()).toHaveLength(1);
  expect(Math.max(...(await way()))).toBeGreaterThan(y);
  expect(await page.getByTestId('rv-card').count()).toBeLessThan(25);
});

test('the list keeps its place behind a detail screen and another tab', async ({world}) => {
  const anna = await world.person('Anna');
  await addPeople(anna, world.server, 60);
  const page = await world.phoneOf(anna);
  await takeClock(page);
  await expect(async () => {
    await page.getByTestId('rv-list').evaluate(list => list.scrollBy(0, 600));
    await expect(cardOf(page, 'Person 30')).toHaveCount(1, {timeout: 200});
  }).toPass({intervals: [0]});
  await cardOf(page, 'Person 30').evaluate(card => card.scrollIntoView({block: 'center'}));
  await pass(page, 500);
  await cardOf(page, 'Person 30').tap({trial: true});
  const place = await centreOf(cardOf(page, 'Person 30'));

  await cardOf(page, 'Person 30').tap();
  await expect(page.getByTestId('interest-card')).toContainText('30th on your list');
  await page.getByTestId('back').tap();
  await expect.poll(() => centreOf(cardOf(page, 'Person 30'))).toEqual(place);

  await page.getByTestId('tab-inbox').tap();
  await page.getByTestId('tab-visits').tap();
  await expect.poll(() => centreOf(cardOf(page, 'Person 30'))).toEqual(place);

  await page.getByTestId('tab-visits').tap();
  await expect(cardOf(page, 'Person 01')).toBeInViewport();
});
