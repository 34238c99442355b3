import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {PGlite} from '@electric-sql/pglite';
import type {Page} from '@playwright/test';
import {goBack, openRv, save} from './support/forms.ts';
import {
  button,
  expect,
  expectAccessible,
  expectNothingCutOff,
  shown,
  SMALL_PHONE_LARGE_TEXT,
  test,
} from './support/index.ts';
import type {BuiltServer} from './support/server.ts';

/** For each text, the tables that hold it in any column. It reads the server's own files, past every policy. */
async function tablesHolding(server: BuiltServer, texts: string[]): Promise<string[][]> {
  await server.stop();
  const database = await PGlite.create(path.join(server.dataDir, 'database'));
  const {rows: tables} = await database.query<{name: string}>(
    'SELECT relid::regclass::text AS name FROM pg_stat_user_tables',
  );
  const contents = new Map<string, string>();
  for (const {name} of tables) {
    contents.set(name, JSON.stringify((await database.query(`SELECT whole::text FROM ${name} whole`)).rows));
  }
  await database.close();
  await server.start();
  return texts.map(text => [...contents].filter(([, rows]) => rows.includes(text)).map(([name]) => name));
}

async function openDeletion(page: Page): Promise<void> {
  await page.getByTestId('tab-profile').click();
  await button(page, 'Delete my account and data').click();
}

test('Acceptance 12: Account deletion', async ({world}) => {
  const [dan, ann] = await world.group('Dan', 'Annunziata');
  const aliases = ['Rosalind', 'Okafor-Obi', 'Thanh Huong'];
  for (const alias of aliases) {
    const rvId = await ann.addRv({alias});
    await ann.logVisit(rvId, 1, {topic: `About ${alias}`});
    await dan.write('create', 'interventionNote', randomUUID(), {rvId, text: `Note on ${alias}`});
  }
  await ann.write('create', 'availabilitySlot', randomUUID(), {weekday: 1, startMin: 480, endMin: 720});
  // Traces on someone else's record: a finished loan, a visit and a partner request.
  const rvId = await dan.addRv({alias: 'Piet'});
  const loanId = await dan.lend(rvId, ann, 5);
  await ann.logVisit(rvId, 0, {topic: 'While on loan'});
  await ann.call('POST', `/transfers/${loanId}/return`);
  await dan.call('POST', '/partner-requests', {rvId, toId: ann.id});

  const page = await world.phoneOf(ann);
  await openDeletion(page);
  await expect(shown(page, 'Your 3 return visits')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('delete-account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByTestId('email')).toBeVisible();
  expect((await ann.request('GET', '/sync')).status).toBe(401);

  const traces = [ann.id, ann.email, ann.name, ...aliases];
  const [danById, danByEmail, ...left] = await tablesHolding(world.server, [dan.id, dan.email, ...traces]);
  expect(danById).toEqual(expect.arrayContaining(['users', 'return_visits', 'visits', 'transfers']));
  expect(danByEmail).toContain('users');
  expect(left).toEqual(traces.map(() => []));

  const dansPhone = await world.phoneOf(dan);
  await openRv(dansPhone, 'Piet');
  await expect(dansPhone.getByTestId('visit').filter({hasText: 'While on loan'})).toContainText('By Former member');
});

test('an admin in the middle of a transfer is asked about both before deletion', async ({world}) => {
  const [dan, ann] = await world.group('Dan', 'Ann', 'Bea', 'Cal', 'Eve', 'Fay', 'Gus', 'Hal');
  const rvId = await dan.addRv({alias: 'Rosa'});
  const page = await world.phoneOf(dan);
  await openDeletion(page);
  await dan.call('POST', '/transfers', {rvId, toId: ann.id, kind: 'permanent'});
  await page.getByTestId('delete-account').click();
  await expect(page.getByRole('dialog')).toContainText('Choose someone to look after the group');
  await button(page, 'OK').click();
  await page.getByRole('combobox', {name: 'Who takes over'}).selectOption({label: 'Ann'});

  await page.getByTestId('delete-account').click();
  await expect(page.getByRole('dialog')).toContainText('would be deleted too: Rosa');
  await button(page, 'Keep my account').click();
  expect((await dan.pull()).transfers).toMatchObject([{state: 'proposed'}]);

  await page.getByTestId('delete-account').click();
  await button(page, 'Cancel transfers and delete').click();
  await expect(page.getByTestId('email')).toBeVisible();
  expect(await ann.pull()).toMatchObject({group: {createdBy: ann.id}, me: {role: 'overseer'}, transfers: []});
});

test('details, availability and dark mode can be changed at 320 dp with text at 200%', async ({world}) => {
  const ann = await world.person('Ann');
  const early = {weekday: 6, startMin: 420, endMin: 480};
  await ann.write('create', 'availabilitySlot', randomUUID(), {...early, endMin: 720});
  const page = await world.phoneOf(ann, SMALL_PHONE_LARGE_TEXT);
  const look = async () => {
    await expectNothingCutOff(page);
    await expectAccessible(page);
  };
  await page.getByTestId('tab-profile').click();
  await button(page, 'Edit my details').click();
  await page.getByTestId('display-name').fill('Ann Smith');
  await page.getByTestId('add-language').selectOption({label: 'British Sign Language'});
  await page.getByRole('checkbox', {name: 'English'}).click();
  await look();
  await save(page);

  await page.getByTestId('open-availability').click();
  await page.getByRole('checkbox', {name: 'Saturday Morning', checked: true}).click();
  await page.getByRole('checkbox', {name: 'Thursday Evening'}).press('Space');
  await look();
  await save(page);
  await expect(page.getByTestId('open-availability')).toContainText('Evenings: Thu');
  await expect.poll(async () => (await ann.pull()).availabilitySlots).toHaveLength(2);
  const {me, availabilitySlots} = await ann.pull();
  expect(me).toMatchObject({displayName: 'Ann Smith', languages: ['bfi'], homeArea: 'Riverside'});
  expect(availabilitySlots.sort((a, b) => a.weekday - b.weekday)).toMatchObject([
    {weekday: 4, startMin: 1020, endMin: 1260},
    early,
  ]);

  await page.getByTestId('open-availability').click();
  await button(page, 'Remove these extra times').click();
  await save(page);
  await expect.poll(async () => (await ann.pull()).availabilitySlots).toMatchObject([{weekday: 4}]);

  await page.getByRole('radio', {name: 'Dark'}).click();
  await page.getByTestId('open-privacy').click();
  await look();
  await page.reload();
  await page.getByTestId('tab-profile').click();
  await expect(page.getByRole('banner')).toHaveCSS('background-color', 'rgb(30, 30, 30)');
  await look();
});

test('signing out warns of changes that wait, which the Sync screen lists', async ({world}) => {
  const ann = await world.person('Ann');
  await ann.addRv({alias: 'Rosa'});
  const page = await world.phoneOf(ann);
  await page.context().setOffline(true);
  await page.getByTestId('interest-100').click();
  await page.getByTestId('tab-profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change is pending');
  await button(page, 'Cancel').click();

  await button(page, '1 pending').click();
  await expect(page.getByTestId('waiting')).toContainText('Change to a return visitRosa');
  await expect(page.getByTestId('sync-now')).toContainText('needs a connection');
  await expectAccessible(page);
  await page.context().setOffline(false);
  await expect(shown(page, 'Everything on this phone is saved')).toBeVisible();
  await goBack(page);

  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('come back when you sign in again');
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('email')).toBeVisible();
  expect((await ann.pull()).returnVisits).toMatchObject([{interest: 100}]);
});

test('"Sign out my other devices" ends the other sessions, and an open form waits for its user', async ({world}) => {
  const ann = await world.person('Ann');
  const [kept, lost] = [await world.phoneOf(ann), await world.phoneOf(ann)];
  await lost.getByTestId('add-rv').first().click();
  await lost.getByTestId('notes').fill('Half a thought');
  await goBack(lost);
  await button(lost, 'Keep editing').waitFor();
  await kept.getByTestId('tab-profile').click();
  await kept.getByTestId('open-safety').click();
  await button(kept, 'Sign out my other devices').click();
  await kept.getByTestId('confirm').click();
  await expect(kept.getByRole('dialog')).toContainText('Your other devices are signed out');

  await lost.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(lost, 'You were signed out')).toBeVisible();
  await expect(lost.getByRole('dialog')).toHaveCount(0);
  await world.signIn(lost, ann.email);
  await expect(lost.getByTestId('notes')).toHaveValue('Half a thought');
  await kept.reload();
  await expect(button(kept, 'Synced')).toBeVisible();
});
