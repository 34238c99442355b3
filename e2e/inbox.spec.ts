import {goBack} from './support/forms.ts';
import {inboxItem, openInboxAt} from './support/inbox.ts';
import {
  button,
  expect,
  expectAccessible,
  expectNothingCutOff,
  shown,
  SMALL_PHONE_LARGE_TEXT,
  syncNow,
  test,
} from './support/index.ts';

test('a question comes first, and the dormant are one item that is dealt with from its list', async ({world}) => {
  const [dan, ana, ben] = await world.group('Dan', 'Ana', 'Ben');
  for (const [index, alias] of ['Rosamund', 'Thanh', 'Piet'].entries()) {
    await ana.logVisit(await ana.addRv({alias}), 50 - index);
  }
  await ben.call('POST', '/transfers', {rvId: await ben.addRv({alias: 'Olga'}), toId: ana.id, kind: 'permanent'});
  const {id} = await ana.call('POST', '/transfers', {
    rvId: await ana.addRv({alias: 'Joyce'}),
    toId: dan.id,
    kind: 'permanent',
  });
  await dan.call('POST', `/transfers/${id}/accept`);
  await dan.call('POST', `/groups/members/${ana.id}/promote`);

  const page = await world.phoneOf(ana, {...SMALL_PHONE_LARGE_TEXT, colorScheme: 'dark'});
  await expect(page.getByTestId('tab-inbox')).toHaveAccessibleName('Inbox, 4 unread');
  await page.getByTestId('tab-inbox').click();
  await expect(page.getByTestId('inbox-item')).toContainText(['Transfer from Ben', 'Dan accepted', 'made an overseer']);
  await page.getByTestId('inbox-item').last().scrollIntoViewIfNeeded();
  await expect(inboxItem(page, '3 dormant')).toBeVisible();
  await expect.poll(async () => (await ana.pull()).news.filter(({readAt}) => !readAt)).toEqual([]);
  await expect.poll(async () => (await ana.pull()).news.filter(({card}) => card)).toHaveLength(2);

  await page.context().setOffline(true);
  await page.getByTestId('open-dormant').click();
  await button(page, 'Book a visit to Rosamund').click();
  await button(page, 'Tomorrow').click();
  await page.getByTestId('not-home').nth(1).click();
  await button(page, 'Archive Piet').click();
  await expect(page.getByTestId('lapsed-row')).toHaveText([/Rosamund.*Next: tomorrow/, /Thanh/]);
  await expect(page.getByTestId('tick')).toHaveCount(2);
  await expectNothingCutOff(page);
  await expectAccessible(page);
  await goBack(page);
  await expect(inboxItem(page, '2 dormant return visits')).toContainText('New');
  await expect(page.getByTestId('tab-inbox')).toHaveAccessibleName('Inbox');
});

test('the overseer sees what needs them, and has an archived householder forgotten', async ({world}) => {
  const [dan, ana, ben] = await world.group('Dan', 'Ana', 'Ben');
  await ana.logVisit(await ana.addRv({alias: 'Rosamund', interest: 100}), 20);
  await ana.call('POST', '/transfers', {rvId: await ana.addRv({alias: 'Thanh'}), toId: ben.id, kind: 'permanent'});
  await ana.addRv({alias: 'Olga', contact: '555 0142', archived: true});
  await world.passDays(8);

  const page = await world.phoneOf(dan);
  await page.getByTestId('tab-overseer').click();
  await expect(page.getByTestId('concerns').getByRole('button')).toHaveText([/Rosamund/, /Thanh/, /Riverside/]);
  await expect(page.getByTestId('uncovered')).toBeInViewport({ratio: 1});
  await page.getByTestId('stalled').click();
  await expect(page.getByTestId('group-rv')).toHaveText([/Thanh.*waited 8 days for an answer from Ben/]);
  await goBack(page);

  await button(page, /^All return visits/).click();
  await page.getByRole('searchbox').fill('footbridge');
  await expect(page.getByTestId('group-rv')).toHaveCount(3);
  await expect(page.getByTestId('ask-to-delete')).toHaveCount(0);
  await page.getByRole('searchbox').fill('5550142');
  await expect(page.getByTestId('group-rv')).toHaveText([/Olga/]);
  await button(page, 'Ask Ana to delete this return visit').click();
  await expect(shown(page, 'Ana has been asked to delete this return visit.')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(async () => (await ana.pull()).interventionNotes).toHaveLength(1);

  const anas = await world.phoneOf(ana);
  await button(await openInboxAt(anas, 'Dan asks you to delete a return visit'), 'Delete the return visit').click();
  await anas.getByTestId('confirm').click();
  await expect(inboxItem(anas, 'Olga')).toHaveCount(0);
  await syncNow(anas);
  await expect.poll(async () => (await ana.pull()).returnVisits, {timeout: 20_000}).toHaveLength(2);
  await goBack(page);
  await openInboxAt(page, 'Ana deleted a return visit, as you asked.');

  const rvId = await ana.addRv({alias: 'Joyce'});
  await dan.write('create', 'interventionNote', crypto.randomUUID(), {rvId, text: 'Please', asksToDelete: true});
  await button(await openInboxAt(anas, 'Joyce'), 'Keep it').click();
  await expect(inboxItem(anas, 'Joyce')).toContainText('Note from Dan');
  await expect(await openInboxAt(page, 'Ana kept a return visit')).toContainText('Joyce');
});
