import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {tapsDuring} from './support/cards.ts';
import {fromRecordMenu, goBack, openRv, save} from './support/forms.ts';
import {button, expect, expectAccessible, shown, syncNow, test} from './support/index.ts';

const choice = (page: Page, name: string | RegExp) => page.getByRole('radio', {name});

test('at the door: what was said is in view, Not home is one tap, and next week is three', async ({world}) => {
  const {server} = world;
  const ann = await world.person('Ann');
  const rvId = await ann.addRv({
    alias: 'Rosa',
    contact: 'Flat 12-14, ring 5550142/5550177',
    nextVisitAt: `${server.day()}T23:45`,
    nextTopic: 'Why we grow old',
  });
  await ann.logVisit(rvId, 0, {visitedAt: `${server.day(-14)}T10:10`});
  await ann.logVisit(rvId, 0, {
    visitedAt: `${server.day(-7)}T11:20`,
    topic: 'Psalm 37',
    notes: 'Worried about her son',
  });
  const page = await world.phoneOf(ann, {permissions: ['clipboard-read', 'clipboard-write']});
  await openRv(page, 'Rosa');
  const [lastTime, nextTime, visits] = ['last-time', 'next-time', 'visit'].map(id => page.getByTestId(id));
  await expect(lastTime).toContainText('Psalm 37Worried about her son');
  await expect(nextTime).toContainText(/today, 23:45Why we grow old/);
  for (const part of [lastTime, nextTime, page.getByTestId('log-visit'), choice(page, /^100%/)]) {
    await expect(part).toBeInViewport({ratio: 1});
  }
  await expect(page.getByTestId('call')).toHaveText([/5550142/, /5550177/]);
  await page.getByTestId('copy').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Green door by the footbridge');
  await expectAccessible(page);

  const notHome = await tapsDuring(page, async () => {
    await page.getByTestId('not-home').click();
    await expect(visits.first()).toContainText(/Not home.*\d:\d\d/);
  });
  expect(notHome).toBe(1);
  await expect(nextTime).toContainText('today, 23:45');
  await page.getByTestId('undo').click();
  await expect(visits).toHaveCount(2);

  await button(page, 'Save as a best time').click();
  await expect(page.getByTestId('facts')).toContainText('Mornings');

  const metAndBooked = await tapsDuring(page, async () => {
    await page.getByTestId('log-visit').click();
    await expect(page.getByTestId('topic')).toHaveValue('Why we grow old');
    await choice(page, /^Next \w+, 23:45/).click();
    await save(page);
  });
  expect(metAndBooked).toBe(3);
  await expect(lastTime).toContainText('todayWhy we grow old');
  await expect
    .poll(async () => (await ann.pull()).returnVisits)
    .toMatchObject([{nextVisitAt: `${server.day(7)}T23:45`, nextTopic: null}]);

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const event = await readFile(await (await download).path(), 'utf8');
  expect(event).toContain(`DTSTART:${server.day(7).replaceAll('-', '')}T234500`);
  expect(event + (await download).suggestedFilename()).not.toMatch(/Rosa|Green door|555/);
});

test('a plan outlives a mistaken visit, and one made after a visit stands on every phone', async ({world}) => {
  const ann = await world.person('Ann');
  await ann.addRv({alias: 'Rosa', nextVisitAt: world.server.day(-3)});
  const page = await world.phoneOf(ann);
  await openRv(page, 'Rosa');
  const nextTime = page.getByTestId('next-time');
  await page.getByTestId('log-visit').click();
  await page.getByTestId('is-study').click();
  await page.getByRole('checkbox', {name: 'Move their progress'}).click();
  await save(page);
  await expect(nextTime).toHaveText('No next visit');
  await expect(page.getByTestId('facts')).toContainText('Bible study (5 of 5)');

  await page.getByTestId('visit').click();
  await button(page, 'Delete this visit').click();
  await page.getByTestId('confirm').click();
  await expect(nextTime).toContainText('Overdue since');
  await syncNow(page);
  await page.getByTestId('undo').click();
  await expect(nextTime).toHaveText('No next visit');

  await fromRecordMenu(page, 'Archive');
  await page.getByTestId('log-visit').click();
  await expect(page.getByTestId('is-study')).toBeChecked();
  await page.getByTestId('nextVisitAt').click();
  await button(page, 'Today').click();
  await save(page);
  await button(page.getByRole('dialog'), 'Unarchive').click();
  await expect
    .poll(() => ann.pull())
    .toMatchObject({returnVisits: [{status: 'active'}], visits: [{isStudy: true}, {isStudy: true}]});

  const second = await world.phoneOf(ann);
  await openRv(second, 'Rosa');
  for (const phone of [page, second]) {
    await expect(phone.getByTestId('next-time')).toHaveText('Next time · today');
  }
  await second.getByTestId('log-visit').click();
  await save(second);
  await expect(second.getByTestId('next-time')).toHaveText('No next visit');
});

test('a new return visit takes its first conversation, and warns of someone who declined', async ({world}) => {
  const ann = await world.person('Ann');
  const old = await ann.addRv({alias: 'María', locationText: '12 Mill Lane'});
  await ann.logVisit(old, 40, {outcome: 'declined'});
  await ann.write('update', 'returnVisit', old, {archived: true});
  const page = await world.phoneOf(ann);
  await page.getByTestId('add-rv').first().click();
  await page.getByTestId('alias').fill('maria');
  await page.getByTestId('location-text').fill('12, Mill Ln');
  await expect(shown(page, /María, 12 Mill Lane, declined on .* and was archived/)).toBeVisible();
  await button(page, 'Open María').click();
  await expect(page.getByTestId('last-time')).toContainText('Declined');
  await goBack(page);

  await page.getByTestId('topic').fill('Psalm 37');
  await choice(page, 'In 2 weeks').click();
  await page.getByTestId('next-topic').fill('Job 14');
  await choice(page, 'No date').click();
  await page.getByTestId('next-topic').clear();
  await expect(page.getByTestId('next-topic')).toBeFocused();
  await choice(page, 'In 2 weeks').click();
  await page.getByTestId('next-topic').fill('Why we grow old');
  await save(page);
  await expect(page.getByTestId('last-time')).toContainText('todayPsalm 37');
  await expect
    .poll(async () => (await ann.pull()).returnVisits.find(({alias}) => alias === 'maria'))
    .toMatchObject({
      lastMetAt: expect.stringContaining(world.server.day()),
      nextVisitAt: expect.stringContaining(world.server.day(14)),
      nextTopic: 'Why we grow old',
    });
});
