import {addPeople, cardsRenderedBy, expectListed, level} from './support/cards.ts';
import {button, cardOf, expect, shown, syncNow, test} from './support/index.ts';

test('Acceptance 3: Change interest', async ({world}) => {
  const anna = await world.person('Anna');
  await anna.logVisit(await anna.addRv({alias: 'Rosa', interest: 50}), 12);
  await anna.logVisit(await anna.addRv({alias: 'Thanh', interest: 75}), 12);
  const page = await world.phoneOf(anna);
  await expectListed(page, ['Thanh', 'Rosa']);

  await level(page, 'Rosa', 100).tap();

  await expect(cardOf(page, 'Rosa').getByTestId('level-badge')).toHaveText('100%');
  await expect(page.getByTestId('toast')).toContainText('Rosa is now 100%1st on the list');
  await expectListed(page, ['Rosa', 'Thanh']);
  await expect(cardOf(page, 'Rosa')).toBeInViewport({ratio: 1});
  await expect
    .poll(async () => (await anna.pull()).returnVisits.find(({alias}) => alias === 'Rosa')?.interest)
    .toBe(100);
});

test('a tap needs no network, renders one card, can be undone, and outlives the app', async ({world}) => {
  const anna = await world.person('Anna');
  await addPeople(anna, world.server, 3);
  const page = await world.phoneOf(anna);
  await page.route('**/sync*', route => route.abort());
  const indicator = page.getByTestId('sync-indicator');

  await level(page, 'Person 02', 50).tap();
  await expect(page.getByTestId('toast')).toBeHidden();
  await expect(indicator).toHaveAccessibleName('Synced');

  const rendered = await cardsRenderedBy(page, async () => {
    await level(page, 'Person 02', 100).tap();
    await expectListed(page, ['Person 02', 'Person 01', 'Person 03']);
  });
  expect(rendered).toEqual(['Person 02']);
  await expect(cardOf(page, 'Person 02')).toContainText('pending');

  await level(page, 'Person 01', 25).tap();
  await button(page, 'Undo').tap();
  await expect(level(page, 'Person 01', 50)).toBeChecked();
  await expect(page.getByTestId('toast')).toBeHidden();

  await level(page, 'Person 03', 75).tap();
  await page.reload();
  await expectListed(page, ['Person 02', 'Person 03', 'Person 01']);
  await expect(indicator).toHaveAccessibleName('4 pending');
});

test('the levels are a radio group that names the person, works by keyboard and announces a change', async ({
  world,
}) => {
  const anna = await world.person('Anna');
  await anna.addRv({alias: 'Rosa'});
  await anna.addRv({alias: 'Thanh', interest: 75});
  const page = await world.phoneOf(anna);
  const group = page.getByRole('radiogroup', {name: 'Interest of Rosa'});
  const chosen = group.getByRole('radio', {checked: true});

  await cardOf(page, 'Rosa').getByRole('button').focus();
  for (const [key, name] of [
    ['Tab', '50%, Medium'],
    ['ArrowRight', '75%, High'],
    ['ArrowDown', '100%, Very high'],
    ['ArrowRight', '25%, Low'],
    ['ArrowLeft', '100%, Very high'],
  ]) {
    await page.keyboard.press(key);
    await expect(chosen).toHaveAccessibleName(name);
    await expect(chosen).toBeFocused();
  }
  await expect(page.getByRole('status')).toHaveText('Rosa is now 100%');
  await expectListed(page, ['Rosa', 'Thanh']);
  await expect(chosen).toBeFocused();

  await level(page, 'Rosa', 25).press('Space');
  await expect(chosen).toHaveAccessibleName('25%, Low');
  await level(page, 'Rosa', 75).press('Enter');
  await expect(chosen).toHaveAccessibleName('75%, High');
});

test('the detail screen changes the level in one tap, and says why the RV stands where it does', async ({world}) => {
  const anna = await world.person('Anna');
  await anna.logVisit(await anna.addRv({alias: 'Rosa'}), 12);
  await anna.logVisit(await anna.addRv({alias: 'Piet', interest: 25}), 80);
  const page = await world.phoneOf(anna);
  await cardOf(page, 'Rosa').tap();
  const card = page.getByTestId('interest-card');
  await expect(card).toContainText('2nd on your list: 50% interest, last visit 12 days ago.');
  await expect(card).toContainText('Priority 62: 50 for interest + 12 for days waited.');

  const place = await card.getByRole('radiogroup').boundingBox();
  await card.getByTestId('interest-100').tap();
  await expect(card).toContainText('1st on your list: 100% interest');
  expect(await card.getByRole('radiogroup').boundingBox()).toEqual(place);
  await button(card, 'Undo').tap();
  await expect(card).toContainText('2nd on your list: 50% interest');

  await card.getByTestId('interest-75').tap();
  await page.getByTestId('back').tap();
  await expectListed(page, ['Rosa', 'Piet']);
  await cardOf(page, 'Piet').tap();
  await expect(card).toContainText('Priority 85: 25 for interest + 60, the most that waiting adds.');
});

test('an overseer reads a member’s level, cannot set it, and does not have the RV on their own list', async ({
  world,
}) => {
  const [daniel, anna] = await world.group('Daniel', 'Anna');
  await anna.addRv({alias: 'Rosa', interest: 75});
  const page = await world.phoneOf(daniel);
  await expect(shown(page, 'No return visits yet')).toBeVisible();

  await page.getByTestId('tab-overseer').tap();
  await page.getByRole('button', {name: /^Anna/}).tap();
  await expect(cardOf(page, 'Rosa')).toContainText('75%');
  await expect(page.getByRole('radio')).toHaveCount(0);
  await cardOf(page, 'Rosa').tap();
  await expect(page.getByTestId('interest-card')).toContainText('75%High');
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('two phones offline end on the later tap, and keep a change to another field', async ({world}) => {
  const anna = await world.person('Anna');
  await anna.addRv({alias: 'Rosa'});
  const [earlier, later] = [await world.phoneOf(anna), await world.phoneOf(anna)];
  await Promise.all([earlier, later].map(page => page.context().setOffline(true)));

  await level(earlier, 'Rosa', 100).tap();
  await cardOf(earlier, 'Rosa').tap();
  await button(earlier, 'Edit').tap();
  await earlier.getByTestId('notes').fill('Works nights');
  await level(later, 'Rosa', 25).tap();
  await earlier.getByTestId('save').tap();
  await expect(earlier.getByTestId('save')).toBeHidden();
  await earlier.getByTestId('back').tap();

  // The earlier tap is the last to arrive.
  for (const page of [later, earlier]) {
    await page.context().setOffline(false);
    await expect(button(page, 'Synced')).toBeVisible();
  }
  await syncNow(later);
  expect((await anna.pull()).returnVisits).toMatchObject([{interest: 25, notes: 'Works nights'}]);
  await expect(level(earlier, 'Rosa', 25)).toBeChecked();
  await expect(level(later, 'Rosa', 25)).toBeChecked();
});

test('Undo is withdrawn once another phone has set the level', async ({world}) => {
  const anna = await world.person('Anna');
  const rosa = await anna.addRv({alias: 'Rosa'});
  const page = await world.phoneOf(anna);
  await cardOf(page, 'Rosa').tap();
  const card = page.getByTestId('interest-card');
  await card.getByTestId('interest-100').tap();
  await expect.poll(async () => (await anna.pull()).returnVisits[0].interest).toBe(100);
  await expect(button(card, 'Undo')).toBeVisible();

  await anna.write('update', 'returnVisit', rosa, {interest: 25});
  await syncNow(page);
  await expect(card.getByTestId('interest-25')).toBeChecked();
  await expect(button(card, 'Undo')).toBeHidden();
});

test('a stylus sets a level', async ({world}) => {
  const anna = await world.person('Anna');
  await anna.addRv({alias: 'Rosa'});
  const page = await world.phoneOf(anna);
  // On a touchscreen a stylus sends touch events too, which Chromium's emulated pen does not.
  await page.evaluate(() => void Object.defineProperty(PointerEvent.prototype, 'pointerType', {get: () => 'pen'}));

  await level(page, 'Rosa', 100).tap();

  await expect(level(page, 'Rosa', 100)).toBeChecked();
});

for (const textScale of [1, 2, 2.625, 3.5]) {
  test(`at 320 wide with text at ${textScale * 100}%, a ticked 100% stays inside its button`, async ({world}) => {
    const anna = await world.person('Anna');
    await anna.addRv({alias: 'Rosa', interest: 100});
    const page = await world.phoneOf(anna, {viewport: {width: 320, height: 640}, textScale});

    const inside = await level(page, 'Rosa', 100).evaluate(radio => {
      const box = radio.getBoundingClientRect();
      return [...radio.querySelectorAll('[dir=auto]')]
        .map(text => text.getBoundingClientRect())
        .map(
          ({left, right, top, bottom}) =>
            left >= box.left && right <= box.right && top >= box.top && bottom <= box.bottom,
        );
    });
    expect(inside).toEqual([true, true]);
  });
}
