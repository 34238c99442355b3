import type {Page} from '@playwright/test';
import {fromRecordMenu, goBack, openRv, save} from './support/forms.ts';
import {button, cardOf, expect, expectAccessible, expectNothingCutOff, shown, syncNow, test} from './support/index.ts';
import {SMALL_PHONE_LARGE_TEXT} from './support/index.ts';

const inFront = (page: Page, testId: string) => page.getByTestId(testId).filter({visible: true});

async function reconnect(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await syncNow(page);
}

test('text that crosses is kept until it is merged, and a delete that crosses is asked again', async ({world}) => {
  const [dan, ann] = await world.group('Dan', 'Ann');
  const id = await ann.addRv({alias: 'Rosa', notes: 'Has a dog'});
  const [page, small] = [
    await world.phoneOf(ann),
    await world.phoneOf(ann, {...SMALL_PHONE_LARGE_TEXT, colorScheme: 'dark'}),
  ];

  // One form stays open while the other phone's line is pulled.
  for (const [phone, line] of [
    [page, 'Works nights'],
    [small, 'Speaks Polish'],
  ] as const) {
    await openRv(phone, 'Rosa');
    await phone.getByTestId('edit').click();
    await phone.getByTestId('notes').fill(`Has a dog\n${line}`);
  }
  await save(small);
  await expect.poll(async () => (await ann.pull()).returnVisits[0]!.notes).toContain('Polish');
  await syncNow(page);
  await save(page);
  await expect(page.getByTestId('crossing')).toContainText(/Works nights.*Speaks Polish/s);
  await expectAccessible(page);
  await syncNow(small);
  await expect(small.getByTestId('let-go')).toBeVisible();
  await expectNothingCutOff(small);
  await goBack(small);
  await expect(cardOf(small, 'Rosa')).toContainText('Two versions');

  const overseer = await world.phoneOf(dan);
  await overseer.getByTestId('tab-overseer').click();
  await button(overseer, 'Ann 1').click();
  await openRv(overseer, 'Rosa');
  await expect(overseer.getByTestId('crossing')).toContainText('Speaks Polish');
  await expect(overseer.getByTestId('crossing').getByRole('button')).toHaveCount(0);

  await page.context().setOffline(true);
  await page.getByTestId('merge').click();
  await expect(page.getByTestId('merged')).toHaveValue('Has a dog\nWorks nights\nSpeaks Polish');
  await expectAccessible(page);
  await save(page);
  await expect(page.getByTestId('crossed')).toBeHidden();
  await reconnect(page);
  expect((await ann.pull()).returnVisits).toMatchObject([
    {notes: 'Has a dog\nWorks nights\nSpeaks Polish', crossed: null},
  ]);

  await page.context().setOffline(true);
  await fromRecordMenu(page, 'Delete');
  await page.getByTestId('confirm').click();
  await ann.logVisit(id, 0, {topic: 'Why we suffer'});
  await reconnect(page);
  await shown(page, 'Something you deleted has changed').click({timeout: 20_000});
  await expect(inFront(page, 'stale-delete')).toContainText('Why we suffer');
  await expectAccessible(page);

  await small.context().setOffline(true);
  await openRv(small, 'Rosa');
  await small.getByTestId('log-visit').click();
  await small.getByTestId('topic').fill('The resurrection');
  await save(small);
  await inFront(page, 'delete-anyway').click();
  await expect.poll(async () => (await ann.pull()).returnVisits).toEqual([]);

  await reconnect(small);
  await button(small, 'Go to my list').click();
  await inFront(small, 'sync-indicator').click();
  await expect(small.getByTestId('not-saved-row')).toContainText(/Rosa.*The resurrection/s);
  await expectNothingCutOff(small);
  await small.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await inFront(small, 'copy').click();
  expect(await small.evaluate(() => navigator.clipboard.readText())).toMatch(/^Rosa\n.*The resurrection/s);
  await small.getByTestId('save-as-new').click();
  await small.getByTestId('confirm').click();
  await expect(inFront(small, 'visit')).toContainText('The resurrection');
  await expect.poll(async () => (await ann.pull()).visits).toMatchObject([{topic: 'The resurrection'}]);
});

test('the other version is kept or let go, on a record and on the profile', async ({world}) => {
  const ann = await world.person('Ann');
  const id = await ann.addRv({alias: 'Rosa', notes: 'Has a dog', contact: 'Ring twice'});
  const updatedAt = new Date(world.server.now().getTime() - 3_600_000).toISOString();
  await ann.push([
    {op: 'update', entity: 'returnVisit', id, fields: {notes: 'Has a cat', contact: 'Knock'}, updatedAt},
    {op: 'update', entity: 'user', id: ann.id, fields: {displayName: 'Annie'}, updatedAt},
  ]);
  const page = await world.phoneOf(ann);
  async function settle(text: string, how: string): Promise<void> {
    const row = inFront(page, 'crossing').filter({hasText: text});
    await row.getByTestId(how).click();
    await page.getByTestId('confirm').click();
    await expect(row).toBeHidden();
  }

  await openRv(page, 'Rosa');
  await settle('Has a cat', 'keep');
  await settle('Knock', 'let-go');
  await goBack(page);
  await page.getByTestId('tab-profile').click();
  await expect(inFront(page, 'crossed')).toContainText(/Two versions.*Ann.*Annie/s);
  await expectAccessible(page);
  await settle('Annie', 'keep');
  await expect
    .poll(() => ann.pull())
    .toMatchObject({
      me: {displayName: 'Annie', crossed: null},
      returnVisits: [{notes: 'Has a cat', contact: 'Ring twice', crossed: null}],
    });
});
