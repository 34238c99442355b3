import {openRv} from './support/forms.ts';
import {inboxItem, openInboxAt} from './support/inbox.ts';
import {
  button,
  cardOf,
  expect,
  expectAccessible,
  shown,
  SMALL_PHONE_LARGE_TEXT,
  syncNow,
  test,
} from './support/index.ts';

async function scene(world) {
  const [, ana, ben] = await world.group('Dan', 'Ana', 'Ben');
  const rvId = await ana.addRv({alias: 'Rosamund'});
  const propose = async (terms = {}) =>
    (await ana.call('POST', '/transfers', {rvId, toId: ben.id, kind: 'permanent', ...terms})).id;
  return {ana, ben, rvId, propose, lend: days => ana.lend(rvId, ben, days)};
}

const choose = (page, name) => page.getByRole('radio', {name}).click();

test('Acceptance 8: Introduction required', async ({world}) => {
  const {ana, ben, rvId} = await scene(world);
  const [anas, bens] = await Promise.all([world.phoneOf(ana), world.phoneOf(ben)]);
  await openRv(anas, 'Rosamund');
  await button(anas, 'Transfer').click();
  await choose(anas, 'Ben');
  await choose(anas, 'Permanent');
  await expect(shown(anas, 'you no longer see this return visit')).toBeVisible();
  await anas.getByLabel('Reason').fill('I am moving away');
  await expectAccessible(anas);
  await button(anas, 'Send').click();
  await expect(anas.getByTestId('transfer')).toContainText('Waiting for Ben');

  const proposal = await openInboxAt(bens, 'Transfer from Ana');
  await expect(proposal).toContainText('I am moving away');
  await expectAccessible(bens);
  await button(proposal, 'Accept').click();
  await expect(proposal).toContainText('Waiting for Ana');

  await ana.logVisit(rvId, 0, {partnerId: ben.id});
  await syncNow(bens);
  await bens.getByTestId('tab-visits').click();
  await expect(shown(bens, 'No return visits yet')).toBeVisible();
  await expect(bens.locator('body')).not.toContainText('Rosamund');

  await syncNow(anas);
  await expect(anas.getByTestId('transfer')).toContainText('Waiting for you');
  await button(anas, 'Log introduction').click();
  await anas.getByTestId('save').click();
  await expect.poll(async () => (await ben.pull()).transfers[0].state).toBe('completed');
  await syncNow(bens);
  await expect(cardOf(bens, 'Rosamund')).toBeVisible();
  await expect(anas.getByTestId('rv-card')).toHaveCount(0);
  expect(await ben.call('GET', `/rvs/${rvId}`)).toMatchObject({ownerId: ben.id, holderId: ben.id});
});

test('Acceptance 9: Temporary transfer return', async ({world}) => {
  const {ana, ben, rvId, lend} = await scene(world);
  await lend(1);
  await world.passDays(1);
  const [anas, bens] = await Promise.all([world.phoneOf(ana), world.phoneOf(ben)]);
  await expect(cardOf(bens, 'Rosamund')).toBeVisible();
  await expect(await openInboxAt(anas, 'Transfer to Ben')).toContainText('Ending soon');

  await world.passDays(1);
  const {transfers, returnVisits} = await ana.pull();
  expect([transfers[0].state, returnVisits[0].holderId]).toEqual(['returned', ana.id]);
  await Promise.all([syncNow(anas), syncNow(bens)]);
  await expect(inboxItem(anas, 'Transfer to Ben')).toContainText('The loan to Ben ended');
  await expect(bens.getByTestId('rv-card')).toHaveCount(0);
  await expect(await openInboxAt(bens, 'Transfer from Ana')).toContainText('The loan from Ana ended');
  expect((await ben.request('GET', `/rvs/${rvId}`)).status).toBe(404);
});

test('a transfer that cannot be sent says why and keeps what was typed', async ({world}) => {
  const {ana, propose} = await scene(world);
  const page = await world.phoneOf(ana, SMALL_PHONE_LARGE_TEXT);
  await openRv(page, 'Rosamund');
  await button(page, 'Transfer').click();
  await page.getByLabel('Reason').fill('Away for a week');
  await button(page, 'Send').click();
  await expect(page.getByTestId('toId-error')).toHaveText('Choose who is to take it on.');
  await expect(page.getByTestId('toId-error')).toBeInViewport();
  await expect(page.getByTestId('endsAt-error')).toContainText('from tomorrow up to 365 days');

  await choose(page, 'Ben');
  await page.getByTestId('endsAt').click();
  await button(page, 'In a week').click();
  await page.context().setOffline(true);
  await button(page, 'Send (needs a connection)').click();
  await expect(shown(page, 'You seem to be offline')).toBeVisible();

  const other = await propose();
  await page.context().setOffline(false);
  await button(page, 'Send').click();
  await expect(shown(page, /has an open transfer/)).toBeVisible();
  await expect(page.getByLabel('Reason')).toHaveValue('Away for a week');

  await ana.call('POST', `/transfers/${other}/cancel`);
  await page.route('**/transfers{,/batch}', route => route.fetch().then(() => route.abort()), {times: 1});
  await button(page, 'Send').click();
  await expect(shown(page, 'You seem to be offline')).toBeVisible();
  await button(page, 'Send').click();
  await expect(page.getByTestId('toast')).toHaveText('Request sent to Ben.');
  await expect(page.getByTestId('transfer')).toContainText('Away for a week');
  const {transfers} = await ana.pull();
  expect(transfers.find(({state}) => state === 'proposed').endsAt).toBe(world.server.day(7));
});

test('each person learns of the other’s refusal, cancellation or early return', async ({world}) => {
  const {ana, ben, propose, lend} = await scene(world);
  await propose();
  const [anas, bens] = await Promise.all([world.phoneOf(ana), world.phoneOf(ben)]);
  await expect(anas.getByTestId('tab-inbox')).toHaveAccessibleName('Inbox');
  await button(await openInboxAt(bens, 'asks you to take on'), 'Decline').click();
  await expect(inboxItem(bens, 'You declined')).toBeVisible();
  await syncNow(anas);
  await expect(anas.getByTestId('tab-inbox')).toHaveAccessibleName('Inbox, 1 unread');
  await expect(await openInboxAt(anas, 'Ben declined')).toContainText('New');
  await expect(anas.getByTestId('tab-inbox')).toHaveAccessibleName('Inbox');

  await propose();
  const stale = await openInboxAt(bens, 'asks you to take on');
  await button(await openInboxAt(anas, 'Waiting for Ben'), 'Cancel transfer').click();
  await anas.getByTestId('confirm').click();
  await expect(inboxItem(anas, 'was cancelled')).toBeVisible();
  await button(stale, 'Accept').click();
  await button(bens.getByRole('dialog'), 'OK').click();
  await expect(inboxItem(bens, 'was cancelled')).toBeVisible();
  await expect(stale).toHaveCount(0);

  await propose();
  await bens.route('**/accept', route => route.fetch().then(() => route.abort()), {times: 1});
  await button(await openInboxAt(bens, 'asks you to take on'), 'Accept').click();
  await expect(bens.getByRole('dialog')).toContainText('No answer from the server');
  await button(bens.getByRole('dialog'), 'OK').click();
  await button(inboxItem(bens, 'You accepted'), 'Decline').click();
  await bens.getByTestId('confirm').click();
  await expect(bens.getByTestId('toast')).toHaveText('Answer sent to Ana.');

  await lend(30);
  await button(await openInboxAt(bens, 'looking after this for Ana'), 'End loan now').click();
  await bens.getByTestId('confirm').click();
  await expect(inboxItem(bens, 'You ended a loan early')).not.toContainText('Rosamund');
  await openInboxAt(anas, 'Ben ended a loan early');
});

test('an introduction logged offline completes the loan on reconnecting', async ({world}) => {
  const {ana, ben, propose} = await scene(world);
  await ben.call('POST', `/transfers/${await propose({kind: 'temporary', endsAt: world.server.day(30)})}/accept`);
  const page = await world.phoneOf(ana);
  await page.context().setOffline(true);
  await openRv(page, 'Rosamund');
  await button(page, 'Log introduction').click();
  await page.getByTestId('save').click();
  await expect(page.getByTestId('transfer')).toContainText('completes when this phone next syncs');
  await page.context().setOffline(false);
  await expect(page.getByTestId('transfer')).toContainText('Ben is looking after this');
});
