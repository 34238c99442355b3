import {rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {openGroup} from './support/forms.ts';
import {expect, expectAccessible, expectNothingCutOff, test} from './support/index.ts';

test('the admin is warned of failing backups', async ({world}) => {
  const [ann] = await world.group('Ann');
  const backups = path.join(world.server.dataDir, 'backups');
  rmSync(backups, {recursive: true});
  writeFileSync(backups, 'in the way');
  await world.passDays(1);

  const page = await world.phoneOf(ann);
  await openGroup(page);
  await expect(page.getByTestId('backups-failing')).toContainText('daily backup is failing');
  await expectAccessible(page);
  await expectNothingCutOff(page);
});
