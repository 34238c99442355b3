import {rmSync} from 'node:fs';
import path from 'node:path';
import {button, expect, expectAccessible, shown, syncNow, test} from './support/index.ts';

test('after a restore from an older backup, the phone offers what the server lacks', async ({world}) => {
  const {server} = world;
  const ann = await world.person('Ann');
  await ann.addRv({alias: 'Before'});
  const page = await world.phoneOf(ann);
  const backup = path.join(server.dataDir, 'older.backup');
  server.run('backup', backup);
  await ann.logVisit(await ann.addRv({alias: 'After'}), 0, {topic: 'Psalm 37'});
  await syncNow(page);
  await expect(page.getByTestId('rv-card')).toHaveCount(2);

  await server.stop();
  rmSync(path.join(server.dataDir, 'database'), {recursive: true});
  server.run('restore', backup);
  await server.start();
  await page.reload();
  await shown(page, 'The server is missing some of your records').click();
  await expect(shown(page, 'lacks 2 of your records')).toBeVisible();
  await expectAccessible(page);
  expect((await ann.pull()).returnVisits).toMatchObject([{alias: 'Before'}]);

  await button(page, 'Send them again').click();
  await expect(shown(page, 'Everything on this phone is saved')).toBeVisible();
  const {returnVisits, visits} = await ann.pull();
  expect(returnVisits.map(rv => rv.alias).sort()).toEqual(['After', 'Before']);
  expect(visits).toMatchObject([{topic: 'Psalm 37'}]);
});
