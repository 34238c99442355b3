import {fromRecordMenu, goBack, openRv, save} from './support/forms.ts';
import {
  button,
  cardOf,
  expect,
  expectAccessible,
  expectNothingCutOff,
  shown,
  SMALL_PHONE_LARGE_TEXT,
  syncNow,
  test,
} from './support/index.ts';
import type {Person} from './support/person.ts';

const onServer = (person: Person) => expect.poll(async () => (await person.pull()).returnVisits);

test('Acceptance 2: Add an RV', async ({world}) => {
  const ann = await world.person('Ann');
  const page = await world.phoneOf(ann);
  await page.getByTestId('add-rv').first().click();
  await page.getByTestId('alias').fill('Rosa');
  await page.getByTestId('location-text').fill('Green door by the footbridge');
  await save(page);
  await expect(page.getByTestId('facts')).toContainText('Green door by the footbridge');
  await goBack(page);

  await expect(cardOf(page, 'Rosa').getByTestId('level-badge')).toHaveText('50%');
  await onServer(ann).toMatchObject([{alias: 'Rosa', interest: 50, lastVisitAt: null}]);
});

test('every field of the form reaches the server and the detail screen', async ({world}) => {
  const [dan] = await world.group('Dan');
  await dan.call('PUT', '/groups/areas', {areas: ['Mill Lane', 'Old Town']});
  const page = await world.phoneOf(dan, {
    geolocation: {latitude: 51.5, longitude: -0.12},
    permissions: ['geolocation'],
  });
  await page.getByTestId('add-rv').first().click();
  await page.getByTestId('alias').fill('李明 🙂');
  await page.getByRole('radio', {name: /^75%/}).click();
  await page.getByTestId('notes').fill('<b>{{count}}</b> $t(common.save)');
  await page.getByTestId('more').click();
  await page.getByTestId('nextVisitAt').click();
  await button(page, 'Tomorrow').click();
  await page.getByTestId('nextVisitAt-time').selectOption('10:30');
  await page.getByTestId('area').fill('old');
  await page.getByRole('radio', {name: 'Old Town'}).click();
  // A house with no address: the pin fills in the location.
  await button(page, 'Use my location').click();
  await expect(page.getByTestId('location-text')).toHaveValue('Near 51.50000, -0.12000');
  await page.getByTestId('contact').fill('+44 (0)20 7946-0000');
  await page.getByTestId('language').selectOption({label: 'Chinese'});
  await page.getByRole('radio', {name: 'Interested'}).click();
  await page.getByRole('checkbox', {name: 'Sunday Evening'}).click();
  await expectAccessible(page);
  await save(page);

  await expect(page.getByTestId('next-time')).toContainText('tomorrow, 10:30');
  await expect(page.getByTestId('long-facts')).toContainText('<b>{{count}}</b> $t(common.save)');
  for (const text of ['Old Town', 'Evenings: Sun', 'Interested (2 of 5)', 'Chinese']) {
    await expect(page.getByTestId('facts')).toContainText(text);
  }
  await expect(button(page, 'Call +44 (0)20 7946-0000')).toBeVisible();
  await expectAccessible(page);
  await onServer(dan).toMatchObject([
    {
      alias: '李明 🙂',
      interest: 75,
      nextVisitAt: `${world.server.day(1)}T10:30`,
      area: 'Old Town',
      lat: 51.5,
      lng: -0.12,
      language: 'zh',
      progressStage: 'interested',
      bestTimes: [{weekday: 0, startMin: 1020, endMin: 1260}],
    },
  ]);
});

test('bad input is named beside its field, and leaving asks first', async ({world}) => {
  const page = await world.phoneOf(await world.person('Ann'));
  await page.getByTestId('add-rv').first().click();
  await page.getByTestId('alias').fill('R'.repeat(41));
  await page.getByTestId('location-text').fill('   ');
  await page.getByTestId('notes').fill('Half a thought');
  await page.getByTestId('save').click();
  await expect(page.getByTestId('alias-error')).toContainText('up to 40 characters');
  await expect(page.getByTestId('locationText-error')).toHaveText('Please fill this in.');
  await expect(page.getByTestId('alias')).toBeFocused();

  for (const leave of [() => goBack(page), () => page.goBack()]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(page.getByTestId('notes')).toHaveValue('Half a thought');
  }
  const asked = page.waitForEvent('dialog');
  await page.close({runBeforeUnload: true});
  await (await asked).dismiss();

  await goBack(page);
  await button(page, 'Discard').click();
  await expect(shown(page, 'No return visits yet')).toBeVisible();
});

test('a double tap on Save makes one record, and two Marias make two', async ({world}) => {
  const ann = await world.person('Ann');
  const page = await world.phoneOf(ann);
  for (const where of ['Blue gate', 'Red gate']) {
    await page.getByTestId('add-rv').first().click();
    await page.getByTestId('alias').fill('Maria');
    await page.getByTestId('location-text').fill(where);
    await page.getByTestId('save').evaluate((tapped: HTMLElement) => [tapped.click(), tapped.click()]);
    await page.getByTestId('facts').waitFor();
    await goBack(page);
  }
  await button(page, 'Synced').waitFor();
  await expect(cardOf(page, 'Maria')).toHaveCount(2);
  await onServer(ann).toHaveLength(2);
});

test('an open form keeps its text through a pull, and sends only what was changed', async ({world}) => {
  const ann = await world.person('Ann');
  const odd = {weekday: 2, startMin: 1140, endMin: 1230};
  const id = await ann.addRv({alias: 'Rosa', bestTimes: [odd]});
  const page = await world.phoneOf(ann);
  await openRv(page, 'Rosa');
  await page.getByTestId('edit').click();
  await page.getByTestId('notes').fill('Asked about');
  await expect(shown(page, 'Also: Tue 19:00–20:30')).toBeVisible();
  await page.getByRole('checkbox', {name: 'Monday Morning'}).click();

  await ann.write('update', 'returnVisit', id, {interest: 100, alias: 'Rosa M'});
  await syncNow(page);
  await expect(page.getByTestId('notes')).toHaveValue('Asked about');
  await save(page);
  await onServer(ann).toMatchObject([
    {alias: 'Rosa M', interest: 100, notes: 'Asked about', bestTimes: [odd, {weekday: 1, startMin: 480, endMin: 720}]},
  ]);
});

test('text typed for a return visit that has gone is kept under Not saved', async ({world}) => {
  const ann = await world.person('Ann');
  const id = await ann.addRv({alias: 'Rosa'});
  const page = await world.phoneOf(ann);
  await openRv(page, 'Rosa');
  await page.getByTestId('log-visit').click();
  await page.getByTestId('topic').fill('Why we grow old');
  await ann.call('DELETE', `/rvs/${id}`);
  await syncNow(page);
  await expect(shown(page, 'no longer yours to change')).toBeVisible();
  await expect(page.getByTestId('topic')).toHaveValue('Why we grow old');

  await save(page);
  await expect(shown(page, 'This return visit is no longer here')).toBeVisible();
  await button(page, 'Go to my list').click();
  await button(page, '1 not saved').click();
  await expect(page.getByTestId('not-saved')).toContainText(/Rosa.*What you talked about: Why we grow old/);
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await page.getByTestId('confirm').click();
  await expect(shown(page, 'Everything on this phone is saved')).toBeVisible();
});

test('archiving and deleting wait for an open transfer, and deleting asks first', async ({world}) => {
  const [dan, ann] = await world.group('Dan', 'Ann');
  const rvId = await ann.addRv({alias: 'Rosa'});
  const transfer = await ann.call('POST', '/transfers', {rvId, toId: dan.id, kind: 'permanent'});
  const page = await world.phoneOf(ann);
  await openRv(page, 'Rosa');
  await page.getByTestId('record-menu').click();
  await expect(page.getByRole('dialog')).toContainText('Cancel the transfer first');
  await expect(button(page, /^(Archive|Delete)$/)).toHaveCount(0);
  await button(page, 'OK').click();

  await ann.call('POST', `/transfers/${transfer.id}/cancel`);
  await syncNow(page);
  await button(page, 'Transfer').waitFor();
  await fromRecordMenu(page, 'Archive');
  await onServer(ann).toMatchObject([{status: 'archived'}]);
  await fromRecordMenu(page, 'Unarchive');
  await onServer(ann).toMatchObject([{status: 'active'}]);

  await fromRecordMenu(page, 'Delete');
  await button(page, 'Cancel').click();
  await expect(page.getByTestId('facts')).toBeVisible();
  await fromRecordMenu(page, 'Delete');
  await page.getByTestId('confirm').click();
  await expect(shown(page, 'No return visits yet')).toBeVisible();

  // Undo brings the record back, and closing the app while Undo is on offer lets the deletion through.
  await syncNow(page);
  await page.getByTestId('undo').click();
  await openRv(page, 'Rosa');
  await onServer(ann).toMatchObject([{id: rvId}]);
  await fromRecordMenu(page, 'Delete');
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('toast')).toContainText('Rosa is deleted');
  await page.reload();
  await onServer(ann).toEqual([]);
});

test('"Who can see this" follows the group, and a holder may edit but not delete', async ({world}) => {
  const [dan, ann, bea, cal] = await world.group('Dan', 'Ann', 'Bea', 'Cal');
  const rvId = await ann.addRv({alias: 'Rosa'});
  const page = await world.phoneOf(ann);
  await openRv(page, 'Rosa');
  const viewers = page.getByTestId('viewer');
  await expect(viewers).toHaveText(['YouOwner', 'DanGroup overseer']);

  await ann.lend(rvId, bea, 9);
  await dan.call('POST', `/groups/members/${cal.id}/promote`);
  await dan.call('POST', '/groups/leave', {successorId: cal.id});
  await syncNow(page);
  await expect(viewers).toHaveText(['YouOwner', 'BeaHas it on loan', 'CalGroup overseer']);

  const holder = await world.phoneOf(bea);
  await openRv(holder, 'Rosa');
  await expect(holder.getByTestId('edit')).toBeVisible();
  await expect(holder.getByTestId('visit')).toContainText('By Ann, with you');
  await expect(holder.getByRole('button', {name: /^(More actions|Transfer|Met.*)$/})).toHaveCount(0);

  await cal.call('POST', `/groups/members/${ann.id}/remove`);
  await Promise.all([syncNow(page), syncNow(holder)]);
  await expect(viewers).toHaveText(['YouOwner']);
  await expect(shown(holder, 'This return visit is no longer here')).toBeVisible();
});

test('at 320 dp with text at 200%, long text wraps and every action can be reached', async ({world}) => {
  const [, ann] = await world.group('Dan', 'Ann');
  const alias = 'W'.repeat(40);
  const rvId = await ann.addRv({alias, locationText: 'x'.repeat(200), contact: '0'.repeat(60), area: 'a'.repeat(60)});
  await ann.logVisit(rvId, 3, {topic: 't'.repeat(200)});
  const page = await world.phoneOf(ann, {...SMALL_PHONE_LARGE_TEXT, colorScheme: 'dark'});
  const look = async () => {
    await expectNothingCutOff(page);
    await expectAccessible(page);
  };
  await openRv(page, alias);
  await look();
  await page.getByTestId('edit').click();
  await page.getByRole('checkbox', {name: 'Sunday Evening'}).click();
  await look();
  await expect(page.getByTestId('save')).toBeInViewport({ratio: 1});
  await save(page);

  await page.getByTestId('log-visit').click();
  await page.getByTestId('more').click();
  await page.getByTestId('nextVisitAt').click();
  await look();
  await button(page, 'In 2 weeks').click();
  await save(page);
  await expect(page.getByTestId('visit')).toHaveCount(2);
  await fromRecordMenu(page, 'Archive');
  await onServer(ann).toMatchObject([{status: 'archived', nextVisitAt: world.server.day(14)}]);
});
