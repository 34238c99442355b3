import {rmSync} from 'node:fs';
import path from 'node:path';
import type {Page} from '@playwright/test';
import {fromRecordMenu} from './support/forms.ts';
import {button, cardOf, expect, expectAccessible, expectNothingCutOff, shown, syncNow, test} from './support/index.ts';
import {SMALL_PHONE_LARGE_TEXT} from './support/index.ts';

test('after a restore, phones send what the server lacks, and the admin confirms the members', async ({world}) => {
  const {server} = world;
  const [ada, ann, olga] = await world.group('Ada', 'Ann', 'Olga');
  await ada.call('POST', `/groups/members/${olga.id}/promote`);
  await ann.addRv({alias: 'Before'});
  await ann.addRv({alias: 'Regretted'});
  const [annPhone, adaPhone] = [await world.phoneOf(ann), await world.phoneOf(ada, SMALL_PHONE_LARGE_TEXT)];
  const backup = path.join(server.dataDir, 'older.backup');
  server.run('backup', backup);

  await ada.call('POST', `/groups/members/${olga.id}/remove`);
  await ann.logVisit(await ann.addRv({alias: 'After'}), 0, {topic: 'Psalm 37'});
  await cardOf(annPhone, 'Regretted').getByText('Regretted').click();
  await fromRecordMenu(annPhone, 'Delete');
  await annPhone.getByTestId('confirm').click();
  await expect(annPhone.getByTestId('toast')).toContainText('Regretted is deleted');
  await annPhone.reload();
  await expect.poll(async () => (await ann.pull()).returnVisits.length, {timeout: 20_000}).toBe(2);
  await Promise.all([syncNow(annPhone), syncNow(adaPhone)]);
  await expect(cardOf(adaPhone, 'Regretted')).toHaveCount(0);

  await server.stop();
  rmSync(path.join(server.dataDir, 'database'), {recursive: true});
  await server.withEmptyDatabase();
  server.run('restore', backup);
  await server.start();
  const comeBack = async (page: Page, email: string): Promise<void> => {
    await page.reload();
    await world.signIn(page, email);
    await shown(page, 'The server was restored').waitFor();
    await expect(page.getByTestId('sync-indicator').first()).toHaveAccessibleName('Restored');
    await shown(page, 'The server was restored').click();
  };

  await comeBack(annPhone, ann.email);
  await expect(annPhone.getByTestId('sent-again')).toHaveText(['After']);
  await expect(annPhone.getByTestId('deleted-but-back')).toContainText('Regretted');
  await expect(shown(annPhone, 'Until Ada confirms')).toBeVisible();
  await expectAccessible(annPhone);
  await button(annPhone, 'Delete it again').click();
  await Promise.all([ann.signIn(), olga.signIn()]);
  await expect
    .poll(async () => (await ann.pull()).returnVisits.map(rv => rv.alias).sort())
    .toEqual(['After', 'Before']);
  expect((await ann.pull()).visits).toMatchObject([{topic: 'Psalm 37', publisherId: ann.id}]);
  expect((await olga.pull()).returnVisits).toEqual([]);

  await comeBack(adaPhone, ada.email);
  await button(adaPhone, 'Confirm the members').click();
  const difference = adaPhone.getByTestId('difference');
  await expect(difference).toContainText(['OlgaWas not in the group']);
  await expectNothingCutOff(adaPhone);
  await expectAccessible(adaPhone);
  await button(difference, 'Remove from group').click();
  await adaPhone.getByTestId('confirm').click();
  await expect(shown(adaPhone, 'They are as this phone last knew them.')).toBeVisible();
  await adaPhone.getByTestId('confirm-group').click();
  await adaPhone.getByTestId('confirm').click();
  await expect(adaPhone.getByTestId('confirm-members')).toHaveCount(0);

  await ada.signIn();
  expect([(await ada.pull()).returnVisits.length, (await olga.pull()).returnVisits.length]).toEqual([2, 0]);
  await syncNow(annPhone);
  await button(annPhone, 'OK').click();
  await expect(shown(annPhone, 'Everything on this phone is saved')).toBeVisible();
  await expect(annPhone.getByTestId('restored')).toHaveCount(0);
});
