import {copyFileSync, mkdirSync, readdirSync, rmSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {keepBackups} from '../../src/backup/daily.ts';
import {verifyBackup} from '../../src/backup/read.ts';
import {openPostgres} from '../../src/database/postgres.ts';
import {clock, DAY, HOUR} from '../support/index.ts';
import {onEachEngine} from '../support/world.ts';
import {scratchPaths, times} from './helpers.ts';

const scratch = scratchPaths();

onEachEngine(world => {
  let folder, logs;
  const hourly = (database = world.server().database, to = folder) =>
    keepBackups(database, {folder: to, publicKeys: []}, line => logs.push(line), new AbortController().signal);
  const days = () => readdirSync(folder).map(name => name.slice(0, 10));
  const madeOn = (day: string) => world.sql('UPDATE migrations.applied SET run_on = $1', [day]);

  beforeEach(async () => {
    [folder, logs] = [scratch(), []];
    await world.sql('UPDATE private.backups SET taken_at = NULL, failing_from = NULL');
    await madeOn('2019-01-01');
    clock.set('2030-03-01T09:00Z');
  });
  afterEach(clock.reset);

  test('a server that is up briefly, a little earlier each day, keeps a private backup of each of the last 7 days', async () => {
    await (await world.group()).ann.addRv();
    for (let day = 0; day < 10; day++) {
      await hourly();
      await hourly();
      clock.advance(DAY - HOUR / 2);
    }
    expect(days()).toEqual(times(8, day => `2030-03-${String(day + 3).padStart(2, '0')}`));
    const newest = path.join(folder, readdirSync(folder).at(-1));
    expect([statSync(folder).mode & 0o777, statSync(newest).mode & 0o777]).toEqual([0o700, 0o600]);
    expect((await verifyBackup(newest)).counts['public.return_visits']).toBeGreaterThan(0);
    expect(logs).toEqual([]);
  });

  test("only the server's own files are removed", async () => {
    await hourly();
    const [old] = readdirSync(folder);
    const others = ['2020-01-01T00-00-00.000Z.backup', 'before-upgrade.backup'];
    writeFileSync(path.join(folder, others[0]), 'a diary');
    copyFileSync(path.join(folder, old), path.join(folder, others[1]));
    writeFileSync(path.join(folder, `${old}.${crypto.randomUUID()}.part`), 'left by a kill');
    clock.advance(30 * DAY);
    await hourly();
    expect(readdirSync(folder)).toEqual([others[0], expect.stringMatching(/^2030-03-31/), others[1]]);
  });

  test('a database that starts afresh leaves the backups of a lost one, and a restored one takes them over', async () => {
    await hourly();
    await madeOn('2030-03-10');
    for (const day of ['2030-03-10', '2030-03-20']) {
      clock.set(`${day}T09:00Z`);
      await hourly();
    }
    expect(days()).toEqual(['2030-03-01', '2030-03-20']);
    await world.sql('INSERT INTO private.restores (taken_at, moved) VALUES (now(), false)');
    await hourly();
    expect(days()).toEqual(['2030-03-20']);
  });

  test('while backups fail the last one stays, and only the admin learns of it', async () => {
    const {admin, ann} = await world.group();
    await admin.onMember(ann, 'promote');
    const failing = () => Promise.all([admin, ann].map(async person => (await person.get('/backups')).body.failing));
    await hourly();
    expect(await failing()).toEqual([false, false]);

    clock.advance(30 * DAY);
    const {database} = world.server();
    await hourly({...database, unrestricted: () => Promise.reject(new Error('Broken'))});
    expect(days()).toEqual(['2030-03-01']);
    expect(await failing()).toEqual([true, false]);

    const blocked = scratch();
    writeFileSync(blocked, '');
    await hourly(database, blocked);
    expect(logs).toEqual([expect.stringContaining('Broken'), expect.stringContaining('EEXIST')]);
    rmSync(blocked);
    mkdirSync(blocked);
    await hourly(database, blocked);
    expect(await failing()).toEqual([false, false]);
  });

  test('several processes take one between them', async () => {
    const {databaseUrl} = world.server();
    const others = databaseUrl ? await Promise.all(times(3, () => openPostgres(databaseUrl))) : [];
    await Promise.all([hourly(), ...others.map(other => hourly(other).finally(other.close))]);
    expect([days(), logs]).toEqual([['2030-03-01'], []]);
  });
});
