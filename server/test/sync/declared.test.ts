/** Holds the database to the entities' declarations, so a field that is declared later is tested with no new test. */
import {createWriteStream, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ENTITIES, ENTITY_NAMES, withDefaults, writableFields} from '@rvt/rules';
import {dump} from '../../src/backup/backup.ts';
import {verifyBackup} from '../../src/backup/read.ts';
import {restoreInto} from '../../src/backup/restore.ts';
import {SCHEMA_DIR} from '../../src/package-files.ts';
import {GENERATED_SQL} from '../../src/sync/generate.ts';
import {scratchPaths} from '../host/helpers.ts';
import {openTestDatabase} from '../support/index.ts';
import {sampleFields} from '../support/samples.ts';
import {goToDay, onEachEngine, outcome} from '../support/world.ts';

const scratch = scratchPaths();
const CREATED = ENTITY_NAMES.filter(entity => ENTITIES[entity].ops.includes('create'));

const rowIn = (pull, entity: string, id: string) =>
  entity === 'user' ? pull.me : pull[`${entity}s`].find(row => row.id === id);

/** What the server makes of two flags: one is read back as a status, and the other needs a transfer. */
const asRead = ({archived, isIntroduction, ...fields}) => ({
  ...fields,
  ...(archived !== undefined && {status: archived ? 'archived' : expect.not.stringMatching('archived')}),
  ...(isIntroduction !== undefined && {isIntroduction: false}),
});

test('server/schema/generated/ is as `npm run generate` would write it', () => {
  const folder = path.join(SCHEMA_DIR, 'generated');
  const files = readdirSync(folder).map(name => [name, readFileSync(path.join(folder, name), 'utf8')]);
  expect(Object.fromEntries(files)).toEqual(GENERATED_SQL);
});

onEachEngine(world => {
  let admin, ids;
  beforeAll(async () => {
    goToDay(-40);
    const group = await world.group();
    admin = group.admin;
    await admin.addRv();
    goToDay(0);
    await world.runJob();
    const rvId = await admin.addRv();
    ids = {rvId: [rvId, rvId], claimantId: [null, null], partnerId: [group.ann.id, group.bob.id]};
  });

  async function existing(entity: string): Promise<string> {
    if (!CREATED.includes(entity)) {
      return entity === 'user' ? admin.id : (await admin.pull())[`${entity}s`][0].id;
    }
    const fields = sampleFields(entity, 'create', 0, ids);
    const created = await admin.write('create', entity, undefined, fields);
    expect(created).toMatchObject({status: 200, row: asRead(fields)});
    return created.row.id;
  }

  test.each(ENTITY_NAMES)('every field of %s survives a create, updates and a pull', async entity => {
    const id = await existing(entity);
    for (const which of [1, 0] as const) {
      const fields = sampleFields(entity, 'update', which, ids);
      expect(outcome(await admin.write('update', entity, id, fields))).toBe('200');
      expect(rowIn(await admin.pull(), entity, id)).toMatchObject(asRead(fields));
    }
    const before = rowIn(await admin.pull(), entity, id);
    const {row} = await admin.write('update', entity, id, {});
    expect({...row, revision: 0, updatedAt: 0}).toEqual({...before, revision: 0, updatedAt: 0});

    const nullable = writableFields(entity, 'update').filter(({initial}) => initial === null);
    const cleared = Object.fromEntries(nullable.map(({name}) => [name, null]));
    expect((await admin.write('update', entity, id, cleared)).row).toMatchObject(cleared);
  });

  test.each(CREATED)('what a new %s leaves out is the same on the phone and on the server', async entity => {
    const samples = sampleFields(entity, 'create', 0, ids);
    const needed = writableFields(entity, 'create').filter(({initial}) => initial === undefined);
    const fields = Object.fromEntries(needed.map(({name}) => [name, samples[name]]));
    const {row} = await admin.write('create', entity, undefined, fields);
    expect(row).toMatchObject(withDefaults(entity, {...fields, ...('groupId' in row && {groupId: row.groupId})}));
  });

  test('every field survives a backup and a restore', async () => {
    for (const entity of ENTITY_NAMES) {
      await admin.write('update', entity, await existing(entity), sampleFields(entity, 'update', 0, ids));
    }
    const file = scratch();
    await dump(world.server().database, createWriteStream(file));
    const restored = await openTestDatabase(world.server().databaseUrl ? 'postgres' : 'embedded');
    const pullFrom = async database => {
      const [{pull}] = await database.asMember(admin.id)(query =>
        query('SELECT app.pull(NULL, 1000000)::json AS pull'),
      );
      return ENTITY_NAMES.map(entity => new Set(entity === 'user' ? [pull.me] : pull[`${entity}s`]));
    };
    try {
      await restoreInto(restored, file, await verifyBackup(file), {moved: true});
      expect(await pullFrom(restored)).toEqual(await pullFrom(world.server().database));
    } finally {
      await restored.close();
    }
  });
});
