import {goBack, openRv} from './support/forms.ts';
import {inboxItem, openInboxAt} from './support/inbox.ts';
import {
  button,
  expect,
  expectAccessible,
  expectNothingCutOff,
  shown,
  SMALL_PHONE_LARGE_TEXT,
  test,
} from './support/index.ts';

async function openFromDashboard(page, alias) {
  await page.getByTestId('tab-overseer').click();
  await button(page, /^All return visits/).click();
  await openRv(page, alias);
}

test('Acceptance 11: Overseer suggestion', async ({world}) => {
  const [dan, ana, ben] = await world.group('Dan', 'Ana', 'Ben');
  const rvId = await ana.addRv({alias: 'Rosamund'});
  const [dans, anas, bens] = await Promise.all([dan, ana, ben].map(person => world.phoneOf(person)));
  await openFromDashboard(dans, 'Rosamund');
  await button(dans, 'Suggest transfer').click();
  await expect(dans.getByRole('radiogroup', {name: 'To whom?'})).toHaveText('BenYou');
  await dans.getByRole('radio', {name: 'Ben'}).click();
  await dans.getByRole('radio', {name: 'Permanent'}).click();
  await dans.getByLabel('Reason').fill('You have a lot on');
  await button(dans, 'Send').click();
  await expect(dans.getByTestId('transfer')).toContainText('Waiting for Ana');

  const suggestion = await openInboxAt(anas, 'Dan suggests that Ben');
  await expect(suggestion).toContainText('You have a lot on');
  expect((await ben.pull()).transfers).toEqual([]);
  expect(await ana.call('GET', `/rvs/${rvId}`)).toMatchObject({ownerId: ana.id, holderId: ana.id});

  await button(suggestion, 'Approve').click();
  await expect(inboxItem(anas, 'Waiting for Ben')).toBeVisible();
  const proposal = await openInboxAt(bens, 'Transfer from Ana');
  await expect(button(proposal, 'Accept')).toBeVisible();
  await expect(proposal).not.toContainText('You have a lot on');
});

test('offline, each count opens its list, and a note reaches the owner later', async ({world}) => {
  const [dan, ana, ben] = await world.group('Dan', 'Ana', 'Ben');
  await ana.addRv({alias: 'Rosamund', interest: 100});
  await ana.logVisit(await ana.addRv({alias: 'Thanh'}), 40);
  await ben.logVisit(await ben.addRv({alias: 'Piet'}), 95);
  await ben.addRv({alias: 'Olga', archived: true});
  const page = await world.phoneOf(dan);
  await page.context().setOffline(true);
  await page.getByTestId('tab-overseer').click();
  await expect(page.getByTestId('lapsed').getByRole('button')).toHaveText([/PietBenInactive/, /ThanhAnaDormant/]);
  await expectAccessible(page);

  for (const [count, aliases] of [
    ['100% Very high 1', ['Rosamund']],
    ['50% Medium 2', ['Piet', 'Thanh']],
    ['Archived 1', ['Olga']],
    ['Ana 2', ['Rosamund', 'Thanh']],
    ['You 0', []],
  ]) {
    await button(page, count).click();
    await expect(shown(page, new RegExp(`^${aliases.length} return visits?$`))).toBeVisible();
    await expect(page.getByTestId('rv-alias')).toHaveText(aliases);
    await goBack(page);
  }

  await button(page.getByTestId('lapsed'), /^Thanh/).click();
  await button(page, 'Add intervention note').click();
  await page.getByTestId('note-text').fill('Shall we go together?');
  await page.getByTestId('save').click();
  await page.context().setOffline(false);
  await expect.poll(async () => (await ana.pull()).interventionNotes).toHaveLength(1);
  await expect(await openInboxAt(await world.phoneOf(ana), 'Note from Dan')).toContainText('Shall we go together?');

  await button(page, 'Edit note').click();
  await page.getByTestId('note-text').fill('Shall we go on Friday?');
  await page.getByTestId('save').click();
  await expect
    .poll(async () => (await ana.pull()).interventionNotes)
    .toMatchObject([{text: 'Shall we go on Friday?', crossed: null}]);

  await button(page, 'Delete note').click();
  await page.getByTestId('confirm').click();
  await expect.poll(async () => (await ana.pull()).interventionNotes).toEqual([]);
});

test('the overseer keeps the list of areas and sees which have no active return visit', async ({world}) => {
  const [dan] = await world.group('Dan');
  await dan.addRv({alias: 'Rosamund', area: 'sao joao'});
  const page = await world.phoneOf(dan);
  await page.getByTestId('tab-overseer').click();
  await button(page, 'Edit the list of areas').click();
  const add = async area => {
    await page.getByLabel('New area').fill(area);
    await button(page, 'Add area').click();
  };
  await add('São João');
  await expect(page.getByLabel('New area')).toHaveValue('');
  await add(' SAO JOAO');
  await expect(page.getByTestId('areas-error')).toHaveText('That area is already listed, as São João.');

  await dan.call('PUT', '/groups/areas', {areas: ['São João', 'Added elsewhere', 'Docks']});
  await add('Mill Lane');
  await expect(page.getByTestId('area')).toHaveText([/Added elsewhere/, /Docks/, /Mill Lane/, /São João/]);
  await button(page, 'Remove Docks').click();
  await expect(page.getByTestId('area')).toHaveCount(3);
  await expect(page.getByRole('main')).toContainText(/New area.*Add area.*Listed areas/);
  await expectAccessible(page);
  await goBack(page);
  await expect(page.getByTestId('uncovered')).toContainText('Added elsewhere, Mill Lane, Riverside');
});

test('long names fit a small dark phone with large text', async ({world}) => {
  const [dan, ana] = await world.group('Dan', 'Maria-Magdalena Wolfeschlegelsteinhausenbergerdorff');
  const rvId = await ana.addRv({alias: 'Grandmotherwiththeverybluegardengate'});
  await ana.logVisit(rvId, 95);
  await ana.call('POST', '/transfers', {rvId, toId: dan.id, kind: 'temporary', endsAt: world.server.day(9)});
  const page = await world.phoneOf(dan, {...SMALL_PHONE_LARGE_TEXT, colorScheme: 'dark'});
  for (const [target, landmark] of [
    [page.getByTestId('tab-inbox'), 'Waiting for you'],
    [page.getByTestId('tab-overseer'), 'By interest'],
    [page.getByTestId('tab-profile'), dan.email],
    [page.getByTestId('open-group'), 'Join code'],
  ]) {
    await target.click();
    await shown(page, landmark).waitFor();
    await expectNothingCutOff(page);
    await expectAccessible(page);
  }
});
