import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {workbook} from './support/workbook.ts';
import {
  SMALL_PHONE_LARGE_TEXT,
  button,
  cardOf,
  expect,
  expectAccessible,
  expectNothingCutOff,
  shown,
  test,
} from './support/index.ts';

async function open(page: Page, screen: 'import' | 'export'): Promise<void> {
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByTestId(`open-${screen}`).click();
}

async function choose(page: Page, content: string | Uint8Array): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), page.getByTestId('import-choose').click()]);
  await chooser.setFiles({name: 'download', mimeType: 'application/octet-stream', buffer: Buffer.from(content)});
}

async function download(page: Page, testId: string): Promise<string> {
  const [file] = await Promise.all([page.waitForEvent('download'), page.getByTestId(testId).click()]);
  return readFile(await file.path(), 'utf8');
}

test.use({serviceWorkers: 'allow'});

test('pasted cells are previewed, matched by hand, imported and undone, in large text', async ({world}) => {
  const anna = await world.person('Anna');
  const page = await world.phoneOf(anna, SMALL_PHONE_LARGE_TEXT);
  await page.getByTestId('view-month').click();
  await open(page, 'import');
  const saved: string[] = [];
  page.on('download', file => saved.push(file.suggestedFilename()));
  await button(page, 'Get a blank spreadsheet').evaluate((blank: HTMLElement) => {
    blank.click();
    blank.click();
  });
  await choose(page, Buffer.from('Name\nMaría', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');

  await button(page, 'Paste cells instead').click();
  await page
    .getByTestId('import-paste')
    .fill(
      'Name\tDoor\tInterest\tLast visit\tEmail\nMaría\tBlue gate\t0.75\t03/04/2024\tm@example.org\nTom\t\tkeen\t\t\nAl\t\tsoso\nBo\t\tsoso',
    );
  await button(page, 'Preview').click();
  await expect(page.getByTestId('import-new')).toContainText('4');
  await expect(page.getByTestId('import-problems')).toContainText(/Problems \(2\).*Rows 4, 5“soso”/);
  await expect(page.getByTestId('import-problems')).toContainText('Row 3: Tom“keen” is not understood');
  await page.getByTestId('import-confirm').click();
  await expect(shown(page, 'First say which day is meant')).toBeVisible();
  await button(page, 'OK').click();
  await page.getByRole('radio', {name: /Apr/}).click();
  await page.getByLabel('Door').selectOption({label: 'Address'});
  await expect(page.getByTestId('import-kept')).not.toContainText('Door');
  await expectNothingCutOff(page);
  await expectAccessible(page);
  expect((await anna.pull()).returnVisits).toEqual([]);
  expect(saved).toEqual(['return-visits-template.csv']);

  await page.getByTestId('import-confirm').click();
  await page.getByTestId('import-to-list').click();
  await expect(cardOf(page, 'María')).toContainText('Blue gate');
  await expect
    .poll(async () => (await anna.pull()).returnVisits)
    .toContainEqual(expect.objectContaining({interest: 75, lastVisitAt: '2024-04-03', notes: 'Email: m@example.org'}));

  await page.reload();
  await open(page, 'import');
  await page.getByTestId('import-undo').click();
  await page.getByTestId('confirm').click();
  await expect(shown(page, 'The import was undone')).toBeVisible();
  await expect.poll(async () => (await anna.pull()).returnVisits).toEqual([]);
});

test('offline, a large workbook comes in, and both exports read back as already here', async ({world}) => {
  const page = await world.phoneOf(await world.person('Anna'));
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await page.context().setOffline(true);
  await page.reload();
  await open(page, 'import');
  // Past half a megabyte, the reader left to itself would unzip in a worker.
  const rows = Array.from({length: 300}, (_, at) => [`Person ${at}`, {phone: 7700900000 + at}, 'word '.repeat(390)]);
  await choose(page, workbook({Calls: [['Name', 'Phone', 'Notes'], ...rows]}));
  await button(page, 'Change how columns are matched').click();
  await expect(page.getByLabel('Phone')).toHaveValue(/./);
  await page.getByTestId('import-confirm').click();
  await expect(page.getByTestId('last-import')).toContainText('People added300');
  await page.getByTestId('back').last().click();

  await button(page, /Delete my account/).click();
  await page.getByTestId('export-first').click();
  await expect(shown(page, /holds your private notes/)).toBeVisible();
  await expectAccessible(page);
  const files = [await download(page, 'export-json'), await download(page, 'export-csv')];
  expect(files[1]).toContain("'07700 900299");

  await page.reload();
  await open(page, 'import');
  for (const file of files) {
    await choose(page, file);
    await expect(page.getByTestId('import-here')).toContainText('300');
    await expect(page.getByTestId('import-confirm')).toBeHidden();
    await button(page, 'Cancel').click();
  }
});
