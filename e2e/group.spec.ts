import {goBack, openGroup} from './support/forms.ts';
import {openInboxAt} from './support/inbox.ts';
import {button, cardOf, everythingStored, expect, expectAccessible, shown, syncNow, test} from './support/index.ts';

async function confirmed(page, target, warning) {
  await target.click();
  await expect(page.getByRole('dialog')).toContainText(warning);
  await page.getByTestId('confirm').click();
}

test('Acceptance 5: Privacy', async ({world}) => {
  const [dan, ana, ben] = await world.group('Dan', 'Ana', 'Ben');
  const rvId = await ana.addRv({alias: 'Rosamund'});
  await ana.logVisit(rvId, 100);
  await ben.addRv({alias: 'Piet'});
  expect((await dan.call('GET', `/rvs/${rvId}`)).alias).toBe('Rosamund');

  const page = await world.phoneOf(ben);
  await expect(page.getByTestId('rv-card')).toHaveText([/Piet/]);
  await page.getByTestId('search').fill('Rosamund');
  await expect(page.getByTestId('rv-card')).toHaveCount(0);
  await page.getByTestId('tab-inbox').click();
  await expect(page.getByTestId('inbox-item')).toHaveText([/Your request to join Riverside group was approved/]);
  await expect(page.getByTestId('tab-overseer')).toHaveCount(0);

  expect(await everythingStored(page)).toContain('Piet');
  expect(await everythingStored(page)).not.toContain('Rosamund');
  expect((await ben.request('GET', `/rvs/${rvId}`)).status).toBe(404);
});

test('someone joins with a code, waits, is approved, and is later removed', async ({world}) => {
  const [dan] = await world.group('Dan');
  const ana = await world.person('Ana');
  await ana.addRv({alias: 'Rosamund'});
  const [dans, anas] = await Promise.all([world.phoneOf(dan), world.phoneOf(ana)]);

  await openGroup(dans);
  const oldCode = await dans.getByTestId('join-code').innerText();
  await confirmed(dans, button(dans, 'New code'), 'stops working');
  await expect(dans.getByTestId('join-code')).not.toHaveText(oldCode);
  const code = await dans.getByTestId('join-code').innerText();
  await goBack(dans);

  await openGroup(anas);
  await button(anas, 'Join a group').click();
  await expect(shown(anas, 'overseers can read all your return visits')).toBeVisible();
  await anas.getByTestId('join-code-input').fill(oldCode);
  await button(anas, 'Ask to join').click();
  await expect(anas.getByTestId('joinCode-error')).toBeVisible();
  await expect(anas.getByTestId('join-code-input')).toHaveValue(oldCode);
  await expectAccessible(anas);
  await anas.getByTestId('join-code-input').fill(` ${code.toLowerCase().replace(' ', '-')} `);
  await button(anas, 'Ask to join').click();
  await button(anas, 'OK').click();
  await expect(shown(anas, 'The admin of Riverside group has your request')).toBeVisible();

  const request = await openInboxAt(dans, 'Ana asks to join');
  await expect(request).toContainText(ana.email);
  expect(await everythingStored(dans)).not.toContain('Rosamund');
  await confirmed(dans, button(request, 'Approve'), 'the overseers will see their return visits');
  await expect.poll(() => everythingStored(dans)).toContain('Rosamund');
  await syncNow(anas);
  await expect(anas.getByTestId('member')).toHaveText([/Ana \(you\)Publisher/, /DanAdmin/]);
  await expect(anas.getByTestId('join-code')).toHaveCount(0);

  await openGroup(dans);
  await button(dans, /^Ana/).click();
  await expectAccessible(dans);
  await confirmed(dans, button(dans, 'Remove from group'), 'They keep their return visits');
  await expect.poll(() => everythingStored(dans)).not.toContain('Rosamund');
  await syncNow(anas);
  await expect(shown(anas, 'You were removed from the group')).toBeVisible();
  await goBack(anas);
  await anas.getByTestId('tab-visits').click();
  await expect(cardOf(anas, 'Rosamund')).toBeVisible();
});

test('the admin appoints and stands down an overseer, then hands over and leaves', async ({world}) => {
  const [dan, ana, ben] = await world.group('Dan', 'Ana', 'Ben');
  const [dans, anas] = await Promise.all([world.phoneOf(dan), world.phoneOf(ana)]);
  await openGroup(dans);
  await button(dans, /^Ana/).click();
  await confirmed(dans, button(dans, 'Make overseer'), 'read every member’s return visits');
  await expect(button(dans, /^Ana/)).toContainText('Overseer');
  await syncNow(anas);
  await anas.getByTestId('tab-overseer').click();

  await confirmed(dans, button(dans, 'Stand down as overseer'), 'no longer see');
  await expect(button(dans, /^Ana/)).toContainText('Publisher');
  await syncNow(anas);
  await expect(anas.getByTestId('tab-overseer')).toHaveCount(0);

  await confirmed(dans, button(dans, 'Leave group'), 'Who takes over');
  await expect(shown(dans, 'Choose who takes over first')).toBeVisible();
  await dans.getByRole('radio', {name: 'Ben'}).click();
  await dans.getByTestId('confirm').click();
  await expect(shown(dans, 'You are not in a group')).toBeVisible();
  expect(await ben.pull()).toMatchObject({me: {role: 'overseer'}, group: {createdBy: ben.id}});
});

test('a request to join can be withdrawn, and a group created instead', async ({world}) => {
  const [dan] = await world.group('Dan');
  const ana = await world.person('Ana');
  await ana.call('POST', '/groups/join', {joinCode: (await dan.pull()).group.joinCode});
  const page = await world.phoneOf(ana);
  await openGroup(page);
  await button(page, 'Withdraw request').click();
  await button(page, 'Create a group').click();
  await page.getByTestId('group-name').fill(' Hillside ');
  await button(page, 'Create group').click();
  await expect(page.getByTestId('member')).toHaveText([/Admin/]);
  expect((await ana.pull()).group.name).toBe('Hillside');
  expect((await dan.pull()).members).toHaveLength(1);
});
