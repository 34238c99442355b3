import type {Page} from '@playwright/test';
import {goBack, openRv, pickPastDay, save} from './support/forms.ts';
import {button, cardOf, expect, expectAccessible, shown, test} from './support/index.ts';

async function correctLatest(page: Page): Promise<void> {
  await page.getByTestId('visit').first().click();
  await button(page, 'Edit this visit').click();
}

test('a visit shows the last topic, settles the visit that was due, and carries its changes', async ({world}) => {
  const [dan, ann] = await world.group('Dan', 'Ann');
  const rvId = await ann.addRv({alias: 'Rosa', nextVisitAt: world.server.day()});
  await ann.logVisit(rvId, 12, {topic: 'Psalm 37'});
  await ann.logVisit(rvId, 5, {outcome: 'not_home'});
  const page = await world.phoneOf(ann);
  await openRv(page, 'Rosa');
  await page.getByTestId('log-visit').click();
  await expect(shown(page, 'Last time (12 days ago): Psalm 37')).toBeVisible();
  await page.getByTestId('topic').fill('Revelation 21');
  await page.getByRole('radio', {name: /^100%/}).click();
  await page.getByTestId('more').click();
  await page.getByRole('radio', {name: 'Study offered'}).click();
  await page.getByTestId('partnerId').selectOption({label: 'Dan'});
  await expectAccessible(page);
  await page.getByTestId('save').evaluate((tapped: HTMLElement) => [tapped.click(), tapped.click()]);

  await expect(page.getByTestId('visit')).toContainText([/Met · Revelation 21.*With Dan/, 'Not home', 'Psalm 37']);
  await expect(page.getByTestId('next-time')).toHaveText('No next visit');
  await expect(page.getByTestId('pending')).toHaveCount(0);
  const {returnVisits, visits} = await ann.pull();
  const today = world.server.day();
  expect(returnVisits).toMatchObject([
    {
      interest: 100,
      progressStage: 'study_offered',
      lastVisitAt: expect.stringContaining(`${today}T`),
      nextVisitAt: today,
    },
  ]);
  expect(visits.filter(visit => visit.visitedAt.startsWith(today))).toMatchObject([{partnerId: dan.id}]);
});

test('a date logged in Auckland and corrected three times reads the same in Los Angeles', async ({world}) => {
  const ann = await world.person('Ann');
  await ann.addRv({alias: 'Rosa'});
  const day = `${world.server.day(-40).slice(0, 8)}01`;
  const auckland = await world.phoneOf(ann, {timezoneId: 'Pacific/Auckland'});
  await openRv(auckland, 'Rosa');
  await auckland.getByTestId('log-visit').click();
  await pickPastDay(auckland, 'visitedAt', day);
  await save(auckland);
  for (const topic of ['One', 'Two', 'Three']) {
    await correctLatest(auckland);
    await auckland.getByTestId('topic').fill(topic);
    await save(auckland);
  }
  await expect.poll(async () => (await ann.pull()).visits).toMatchObject([{visitedAt: day, topic: 'Three'}]);

  const losAngeles = await world.phoneOf(ann, {timezoneId: 'America/Los_Angeles'});
  await openRv(losAngeles, 'Rosa');
  await expect(losAngeles.getByTestId('visit')).toContainText(/Three(\w+,? )?1 /);
});

test('back-dating leaves the last visit alone, and deleting a visit moves it back', async ({world}) => {
  const ann = await world.person('Ann');
  const rvId = await ann.addRv({alias: 'Rosa'});
  await ann.logVisit(rvId, 2);
  const page = await world.phoneOf(ann);
  await page.context().setOffline(true);
  await openRv(page, 'Rosa');
  await page.getByTestId('log-visit').click();
  await pickPastDay(page, 'visitedAt', world.server.day(-200));
  await save(page);
  await expect(page.getByTestId('interest-card')).toContainText('last visit 2 days ago');
  await expect(page.getByTestId('visit').last()).toContainText('pending');

  await page.getByTestId('visit').first().click();
  await button(page, 'Delete this visit').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('interest-card')).toContainText('last visit 200 days ago');
  await expect(page.getByTestId('facts')).toContainText('Inactive');
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await ann.pull()).returnVisits)
    .toMatchObject([{lastVisitAt: world.server.day(-200), status: 'inactive'}]);
});

test('after a declined visit the app offers to archive', async ({world}) => {
  const ann = await world.person('Ann');
  await ann.addRv({alias: 'Rosa'});
  const page = await world.phoneOf(ann);
  await openRv(page, 'Rosa');
  for (const answer of ['Keep on my list', 'Archive']) {
    await expect(page.getByTestId('facts')).not.toContainText('Archived');
    await page.getByTestId('log-visit').click();
    await page.getByTestId('outcome').selectOption('declined');
    await save(page);
    await button(page.getByRole('dialog'), answer).click();
  }
  await expect(page.getByTestId('facts')).toContainText('Archived');
  await goBack(page);
  await expect(cardOf(page, 'Rosa')).toHaveCount(0);
});

test('an introduction says what it lacks, and its changes arrive before the handover', async ({world}) => {
  const [, ann, bea] = await world.group('Dan', 'Ann', 'Bea');
  const rvId = await ann.addRv({alias: 'Rosa'});
  const transfer = await ann.call('POST', '/transfers', {rvId, toId: bea.id, kind: 'permanent'});
  await bea.call('POST', `/transfers/${transfer.id}/accept`);
  const page = await world.phoneOf(ann);
  await openRv(page, 'Rosa');
  await page.context().setOffline(true);
  await button(page, 'Log visit').click();
  await expect(shown(page, 'To transfer to Bea, go back')).toBeVisible();
  await goBack(page);
  await button(page, 'Log introduction').click();
  await page.getByTestId('outcome').selectOption('not_home');
  await expect(shown(page, 'counts only if you met the householder')).toBeVisible();
  await save(page);

  await button(page, 'Log introduction').click();
  await page.getByTestId('visitedAt').click();
  await button(page, 'Yesterday').click();
  await expect(shown(page, 'on or after the day that the transfer was accepted')).toBeVisible();
  await page.getByTestId('visitedAt').click();
  await button(page, 'Today').click();
  await page.getByRole('radio', {name: /^100%/}).click();
  await save(page);
  await page.context().setOffline(false);

  await expect(shown(page, 'Transferred to Bea')).toBeVisible();
  const {returnVisits, visits} = await bea.pull();
  expect(returnVisits).toMatchObject([{ownerId: bea.id, interest: 100}]);
  expect(visits.map(visit => visit.isIntroduction).sort()).toEqual([false, true]);
});
