import {goBack, openGroup, openRv} from './support/forms.ts';
import {openInboxAt} from './support/inbox.ts';
import {button, everythingStored, expect, expectAccessible, shown, syncNow, test} from './support/index.ts';

async function openPlan(page) {
  await page.getByTestId('tab-visits').click();
  await page.getByTestId('view-plan').click();
}

test('someone who is leaving hands ten return visits to one of two namesakes', async ({world}) => {
  const [dan, ana] = await world.group('Dan', 'Ana', 'Ben');
  const ben = await world.person('Ben');
  await ben.call('POST', '/groups/join', {joinCode: (await dan.pull()).group.joinCode});
  await dan.call('POST', `/groups/members/${ben.id}/approve`);
  await Promise.all(Array.from({length: 10}, (_, n) => ana.addRv({alias: `Rosamund ${n}`})));
  const [anas, bens] = await Promise.all([world.phoneOf(ana), world.phoneOf(ben)]);

  await openGroup(anas);
  await button(anas, 'Leave group').click();
  await expect(anas.getByRole('dialog')).toContainText('You have 10 return visits');
  await button(anas.getByRole('dialog'), 'Transfer return visits').click();
  await anas.getByRole('radio', {name: 'Ben (2)'}).click();
  await anas.getByRole('radio', {name: 'Permanent'}).click();
  await anas.getByTestId('choose-all').click();
  await expectAccessible(anas);
  await button(anas, 'Send (10)').click();
  await expect(shown(anas, 'Waiting for Ben (2)')).toBeVisible();

  await button(await openInboxAt(bens, 'of 10 return visits'), 'Accept all').click();
  await expect(shown(bens, 'Waiting for Ana')).toBeVisible();
  await openPlan(bens);
  await expect(bens.getByTestId('plan-awaited')).toContainText('Ana is to introduce you to 10 householders');
  expect(await everythingStored(bens)).not.toContain('Rosamund');

  await syncNow(anas);
  await openPlan(anas);
  for (const n of [0, 1]) {
    await button(anas.getByTestId('plan-introductions'), `Log introduction to Rosamund ${n}`).click();
    await anas.getByTestId('save').click();
  }
  await expect(shown(anas, '2 return visits transferred to Ben (2)')).toBeVisible();
  await expectAccessible(anas);
  await syncNow(bens);
  await expect(bens.getByTestId('plan-awaited')).toContainText('8 householders');
  expect((await ben.pull()).returnVisits).toHaveLength(2);

  await anas.getByTestId('tab-inbox').click();
  await button(anas, 'Log introduction to Rosamund 2').click();
  await anas.getByTestId('save').click();
  await expect(shown(anas, 'Permanent transfer of 7 return visits')).toBeVisible();

  await openGroup(anas);
  await button(anas, 'Leave group').click();
  await expect(anas.getByRole('dialog')).toContainText('7 transfers are not finished');
  await openGroup(bens);
  await expect(shown(bens, 'the group sees you as Ben (2)')).toBeVisible();
});

test('an accepted invitation is in both plans, is asked again when moved, and can be withdrawn', async ({world}) => {
  const [ana, ben] = await world.group('Ana', 'Ben');
  const rvId = await ana.addRv({alias: 'Rosamund'});
  const {id} = await ana.call('POST', '/partner-requests', {rvId, toId: ben.id, proposedAt: world.server.day(0)});
  await ben.call('POST', `/partner-requests/${id}/accept`);
  const [anas, bens] = await Promise.all([world.phoneOf(ana), world.phoneOf(ben)]);
  await Promise.all([openPlan(anas), openPlan(bens)]);
  await expect(bens.getByTestId('plan-invitation')).toContainText('Go with Ana');

  await button(anas, 'Ben comes to Rosamund').click();
  await button(anas, 'Change time').click();
  await anas.getByTestId('proposedAt').click();
  await button(anas, 'Tomorrow').click();
  await button(anas, 'Send').click();
  await expect(anas.getByTestId('invitation')).toContainText('waiting for their answer');
  await syncNow(bens);
  await expect(bens.getByTestId('plan-invitation')).toHaveCount(0);
  await openInboxAt(bens, 'tomorrow (moved from today)');

  await button(anas.getByTestId('invitation'), 'Withdraw').click();
  await anas.getByTestId('confirm').click();
  await expect(anas.getByTestId('invitation')).toHaveCount(0);
  await syncNow(bens);
  await expect(shown(bens, 'Ana withdrew the invitation')).toBeVisible();

  await ana.call('POST', '/partner-requests', {rvId, toId: ben.id});
  await button(await openInboxAt(bens, 'asks you to come along'), 'Accept').click();
  await button(bens, 'I cannot come').click();
  await bens.getByTestId('confirm').click();
  await expect(shown(bens, 'You declined to go with Ana')).toBeVisible();
});

test('an open record says that it was handed over, and who has it back after a loan ends offline', async ({world}) => {
  const [dan, ana] = await world.group('Dan', 'Ana');
  const accepted = async (alias, terms) => {
    const rvId = await ana.addRv({alias});
    const {id} = await ana.call('POST', '/transfers', {rvId, toId: dan.id, ...terms});
    await dan.call('POST', `/transfers/${id}/accept`);
    return () => ana.logVisit(rvId, 0, {isIntroduction: true, partnerId: dan.id});
  };
  const give = await accepted('Rosamund', {kind: 'permanent'});
  const lend = await accepted('Piet', {kind: 'temporary', endsAt: world.server.day(1)});
  await lend();
  const [anas, dans] = await Promise.all([world.phoneOf(ana), world.phoneOf(dan)]);
  await Promise.all([openRv(anas, 'Rosamund'), openRv(dans, 'Piet')]);
  await give();
  await syncNow(anas);
  await expect(shown(anas, 'Transferred to Dan')).toBeVisible();

  const rvId = await ana.addRv({alias: 'Olga'});
  const {id} = await ana.call('POST', '/transfers', {rvId, toId: dan.id, kind: 'permanent'});
  await button(anas, 'Go to my list').click();
  await syncNow(anas);
  await openRv(anas, 'Olga');
  await ana.call('POST', `/transfers/${id}/cancel`);
  await ana.call('DELETE', `/rvs/${rvId}`);
  await syncNow(anas);
  await expect(shown(anas, 'is no longer here')).toBeVisible();

  await dans.context().setOffline(true);
  await dans.clock.setSystemTime(new Date(`${world.server.day(3)}T12:00Z`));
  await dans.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(dans, 'Ana looks after it')).toBeVisible();
});

test('an admin’s stale screens, areas and last steps say what is true', async ({world}) => {
  const [dan] = await world.group('Dan');
  const [ana, cy] = await Promise.all([world.person('Ana'), world.person('Cy')]);
  const {joinCode} = await dan.call('PUT', '/groups/areas', {areas: ['Docks']});
  for (const person of [ana, cy]) {
    await person.call('POST', '/groups/join', {joinCode});
    await person.addRv({alias: 'Rosamund'});
  }
  const [page, cys] = await Promise.all([world.phoneOf(dan), world.phoneOf(cy)]);
  const decline = name => button(page.getByTestId('join-request').filter({hasText: `${name} asks`}), 'Decline').click();

  await openGroup(page);
  await decline('Ana');
  await dan.call('POST', `/groups/members/${ana.id}/approve`);
  await page.getByTestId('confirm').click();
  await expect(page.getByRole('dialog')).toContainText('already been approved');
  await button(page, 'OK').click();
  await decline('Cy');
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('join-request')).toHaveCount(0);
  await syncNow(cys);
  await openGroup(cys);
  await expect(shown(cys, 'Your request was not accepted')).toBeVisible();

  await button(page, /^Ana/).click();
  await button(page, 'Remove from group').click();
  await expect(page.getByRole('dialog')).toContainText('1 return visit leaves the group’s care');
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('member')).toHaveCount(1);
  await goBack(page);

  await page.getByTestId('tab-overseer').click();
  await button(page, 'Edit the list of areas').click();
  await page.getByLabel('New area').fill('Mill La');
  await dan.call('PATCH', '/groups/areas', {add: ['Hillside']});
  await button(page, 'Remove Docks').click();
  await expect(page.getByTestId('area').filter({visible: true})).toHaveText([/Hillside/]);
  await expect(page.getByLabel('New area')).toHaveValue('Mill La');

  const fresh = await world.newPhone();
  await fresh.route('**/sync*', route => route.abort());
  await world.signIn(fresh, dan.email);
  await fresh.getByTestId('tab-profile').click();
  await button(fresh, 'Delete my account and data').click();
  await expect(shown(fresh, 'does not know yet what would be deleted')).toBeVisible();
  await fresh.unrouteAll();
  await button(fresh, 'Try again').click();
  await expect(shown(fresh, 'Your group ends')).toBeVisible();
});
