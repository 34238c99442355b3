import {goBack} from './support/forms.ts';
import {inboxItem, openInboxAt} from './support/inbox.ts';
import {button, cardOf, expect, expectAccessible, shown, test} from './support/index.ts';

const alertKinds = async person => (await person.pull()).alerts.map(alert => alert.kind);

test('Acceptance 6: Dormancy', async ({world}) => {
  const [dan, ana] = await world.group('Dan', 'Ana');
  const rvId = await ana.addRv({alias: 'Rosamund'});
  await ana.logVisit(rvId, 0);
  await world.passDays(31);
  expect((await ana.call('GET', `/rvs/${rvId}`)).status).toBe('dormant');
  expect([await alertKinds(ana), await alertKinds(dan)]).toEqual([['dormant'], []]);

  const page = await world.phoneOf(ana);
  await expect(cardOf(page, 'Rosamund')).toContainText('Dormant');
  await expect(page.getByTestId('tab-inbox')).toHaveAccessibleName('Inbox, 1 unread');
  await page.context().setOffline(true);
  await page.getByTestId('tab-inbox').click();
  const alert = inboxItem(page, 'Dormant return visit');
  await expect(alert).toContainText('Not met for 31 days');
  await expect(page.getByTestId('tab-inbox')).toHaveAccessibleName('Inbox');
  await expect(button(page, 'Offline')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await ana.pull()).alerts[0].readAt).not.toBeNull();

  await button(alert, 'Rosamund').click();
  await button(page, 'Log visit').click();
  await page.getByTestId('save').click();
  await expect.poll(async () => (await ana.call('GET', `/rvs/${rvId}`)).status).toBe('active');
  await goBack(page);
  await expect(shown(page, 'Nothing in your Inbox')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('tab-visits').click();
  await expect(cardOf(page, 'Rosamund')).not.toContainText('Dormant');
});

test('Acceptance 7: Inactive alert', async ({world}) => {
  const [dan, ana, ben] = await world.group('Dan', 'Ana', 'Ben');
  const rvId = await ana.addRv({alias: 'Rosamund'});
  await ana.logVisit(rvId, 0);
  await world.passDays(91);
  expect((await ana.call('GET', `/rvs/${rvId}`)).status).toBe('inactive');
  expect(await Promise.all([dan, ana, ben].map(alertKinds))).toEqual([['inactive'], ['inactive'], []]);

  const page = await world.phoneOf(dan);
  const alert = await openInboxAt(page, 'Inactive return visit');
  await expect(alert).toContainText('Not met for 91 days. Ana is looking after it.');
  await button(alert, 'Rosamund').click();
  await expect(button(page, 'Suggest transfer')).toBeVisible();
});

test('a phone that stays offline raises the alert on the thirtieth day, and remembers that it was read', async ({
  world,
}) => {
  const ana = await world.person('Ana');
  await ana.logVisit(await ana.addRv({alias: 'Rosamund'}), 29);
  const page = await world.phoneOf(ana);
  const tab = page.getByTestId('tab-inbox');
  await expect(tab).toHaveAccessibleName('Inbox');

  await page.context().setOffline(true);
  await page.clock.setSystemTime(`${world.server.day(1)}T12:00:00Z`);
  await expect(tab).toHaveAccessibleName('Inbox, 1 unread');
  await tab.click();
  await expect(inboxItem(page, 'Not met for 30 days')).toContainText('New');

  await page.context().setOffline(false);
  await page.reload();
  await expect(cardOf(page, 'Rosamund')).toContainText('Dormant');
  await tab.click();
  await expect(inboxItem(page, 'Not met for 30 days')).not.toContainText('New');
});
