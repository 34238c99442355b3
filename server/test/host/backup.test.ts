import {createWriteStream, existsSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {gunzipSync, gzipSync} from 'node:zlib';
import omit from 'lodash/omit';
import {generateIdentity, identityToRecipient} from 'age-encryption';
import {dump} from '../../src/backup/backup.ts';
import {backUp} from '../../src/backup/by-hand.ts';
import {tablesToCopy} from '../../src/backup/format.ts';
import {verifyBackup} from '../../src/backup/read.ts';
import {restore, restoreInto} from '../../src/backup/restore.ts';
import {saveBackup} from '../../src/backup/save.ts';
import {appliedMigrations} from '../../src/database/migrate.ts';
import {seedDemo} from '../../src/demo/index.ts';
import {engines, openTestDatabase, saveRv, startTestServer} from '../support/index.ts';
import {fixturesOf} from '../support/fixtures.ts';
import {describePostgres, scratchPaths, times} from './helpers.ts';

const scratch = scratchPaths();

/** Every row of every table, in an order that does not depend on the engine. */
async function contents(query) {
  const all = {};
  for (const {name} of await tablesToCopy(query)) {
    all[name] = (await query(`SELECT to_jsonb(t)::text AS row FROM ${name} t`)).map(({row}) => row).sort();
  }
  return omit(all, 'private.restores');
}

const load = async (database, file) => restoreInto(database, file, await verifyBackup(file), {moved: true});
const idOf = async query => (await query('SELECT id FROM private.instance'))[0].id;
const guards = query =>
  query(`SELECT (SELECT count(*) FROM pg_constraint WHERE contype = 'f' AND convalidated) AS keys,
                (SELECT count(*) FROM pg_trigger WHERE tgenabled = 'O' AND NOT tgisinternal) AS triggers`);

const without = (table: string) => (text: string) => text.replace(new RegExp(`^\\{"table":"${table}".*\n`, 'm'), '');

async function withEmpty(engine, use) {
  const database = await openTestDatabase(engine);
  await use(database).finally(database.close);
}

function edited(file, edit) {
  const copy = scratch();
  writeFileSync(copy, gzipSync(edit(gunzipSync(readFileSync(file)).toString())));
  return copy;
}

describe.each(engines)('a backup of %s', engine => {
  const file = scratch();
  let server;

  beforeAll(async () => {
    server = await startTestServer({engine});
    await seedDemo(server.database.unrestricted);
    await saveRv(await server.signIn('ann@example.org'), {
      notes: `李明 👋 "\\n'\r\n\u2028`,
      lat: 0.1 + 0.2,
      lng: -1e-7,
    });
    await server.sql(
      `INSERT INTO private.deleted_ids SELECT gen_random_uuid(), 'visits' FROM generate_series(1, 6000)`,
    );
    await dump(server.database, createWriteStream(file));
  });
  afterAll(() => server.close());

  test.each(engines)('restores whole into %s, under a new id, and only once', target =>
    withEmpty(target, async database => {
      await load(database, file);
      expect(await contents(database.lookUp)).toEqual(await contents(server.sql));
      expect(await guards(database.lookUp)).toEqual(await guards(server.sql));
      expect(await idOf(database.lookUp)).not.toBe(await idOf(server.sql));
      await expect(load(database, file)).rejects.toThrow('not empty');
    }),
  );

  test('is held to its counts and its checksum', async () => {
    await expect(verifyBackup(edited(file, without('private.deleted_ids')))).rejects.toThrow(
      /written with 6000 rows of private.deleted_ids, and holds [1-9]/,
    );
    for (const edit of [
      text => text.replace('Blue gate', 'Blue gale'),
      text => text.replace(/^\{"table.*\n/m, '$&$&'),
      text => text.replace(/\{"end".*/, '{"end":true}'),
      text => text + text,
    ]) {
      await expect(verifyBackup(edited(file, edit))).rejects.toThrow('is damaged');
    }
  });

  test('is taken after a browser has unpacked it', () =>
    withEmpty(engine, async database => {
      const unpacked = scratch();
      writeFileSync(unpacked, gunzipSync(readFileSync(file)));
      await load(database, unpacked);
      expect(await contents(database.lookUp)).toEqual(await contents(server.sql));
    }));

  test('can be encrypted, and then restores only with one of its keys', () =>
    withEmpty(engine, async database => {
      const [mine, spare, other] = await Promise.all(times(3, generateIdentity));
      const publicKeys = await Promise.all([spare, mine].map(identityToRecipient));
      const sealed = scratch();
      await saveBackup(sealed, destination => dump(server.database, destination), {publicKeys});
      await expect(verifyBackup(sealed)).rejects.toThrow('is encrypted');
      await expect(verifyBackup(sealed, [other])).rejects.toThrow('another key');
      await restoreInto(database, sealed, await verifyBackup(sealed, [mine]), {moved: true, secretKeys: [mine]});
      expect(await contents(database.lookUp)).toEqual(await contents(server.sql));

      writeFileSync(sealed, readFileSync(sealed).subarray(0, -1));
      await expect(verifyBackup(sealed, [mine])).rejects.toThrow('is damaged');
      const halfway = async destination => void destination.end(readFileSync(file).subarray(0, 900));
      await expect(saveBackup(scratch('half'), halfway, {publicKeys})).rejects.toThrow('is damaged');
      expect(existsSync(scratch('half'))).toBe(false);
    }));

  test('from 1.0.0, with a line missing, restores nothing and leaves room for a whole one', () =>
    withEmpty(engine, async database => {
      const {backup} = fixturesOf('1.0.0');
      for (const table of ['public.groups', 'public.visits']) {
        await expect(load(database, edited(backup, without(table)))).rejects.toThrow('Nothing was restored');
      }
      expect(await appliedMigrations(database.lookUp)).toEqual([]);
      await load(database, backup);
    }));

  test('is refused when it is damaged, before anything is created', async () => {
    const whole = readFileSync(file);
    const flipped = at => Buffer.from(whole).fill(whole.at(at) ^ 1, at, at + 1);
    const unfinished = readFileSync(edited(file, text => text.replace(/\{"end".*\n/, '')));
    const [dataDir, damaged] = [scratch(), scratch()];
    for (const bytes of [
      '',
      'a diary',
      gzipSync('{}'),
      whole.subarray(0, -1),
      flipped(500),
      flipped(whole.length - 6),
      unfinished,
    ]) {
      writeFileSync(damaged, bytes);
      await expect(restore({dataDir}, damaged)).rejects.toThrow('is damaged, or is not a backup');
    }
    const later = edited(file, text => text.replace('"],', '","999_later"],'));
    await expect(restore({dataDir}, later)).rejects.toThrow('later version');
    await expect(restore({dataDir}, scratch())).rejects.toThrow('cannot be read');
    expect(existsSync(dataDir)).toBe(false);
  });
});

test('a mistyped DATA_DIR gives no empty backup', async () => {
  const file = scratch();
  await expect(backUp({dataDir: scratch()}, file)).rejects.toThrow('There is no database');
  expect(existsSync(file)).toBe(false);
});

describePostgres('on PostgreSQL', () => {
  test('a backup taken during writes is private and consistent', async () => {
    const server = await startTestServer({engine: 'postgres'});
    const file = scratch();
    let writing = true;
    const writers = times(3, async writer => {
      for (let count = 0; writing; count++) {
        await saveRv(await server.signIn(`${writer}-${count}@example.org`));
      }
    });
    await saveRv(await server.signIn('first@example.org'));
    writeFileSync(file, '');
    await backUp({databaseUrl: server.databaseUrl}, file).finally(() => (writing = false));
    await Promise.all(writers).finally(server.close);

    expect(statSync(file).mode & 0o077).toBe(0);
    await withEmpty('postgres', async database => {
      await load(database, file);
      expect(await database.lookUp('SELECT FROM return_visits')).not.toEqual([]);
    });
  });
});
