import fs from 'node:fs';
import path from 'node:path';
import {jest} from '@jest/globals';
import {lockFolder} from '../../src/database/folder-lock.ts';
import {migrate} from '../../src/database/migrate.ts';
import {openDatabase} from '../../src/database/open.ts';
import {startServer, runUpkeep} from '../../src/server.ts';
import {readSettings} from '../../src/settings.ts';
import {saveRv, signInAt} from '../support/index.ts';
import {scratchPaths, times} from './helpers.ts';

const scratch = scratchPaths();

describe('the database on disk', () => {
  const dataDir = scratch();
  let database, server, code;
  const signIn = email => signInAt(server.url, email, () => code);
  const filesHolding = text =>
    fs
      .readdirSync(dataDir, {recursive: true})
      .filter(name => fs.statSync(path.join(dataDir, name)).isFile())
      .filter(name => fs.readFileSync(path.join(dataDir, name)).includes(text));

  beforeAll(async () => {
    database = await openDatabase({dataDir});
    await migrate(database);
    const sendCode = async (_, sent) => void (code = sent);
    server = await startServer({settings: readSettings({PORT: '0'}), database, sendCode, log: console.log});
  });
  afterAll(() => server.stop().then(database.close));

  test('is closed to other users of the machine', () => {
    expect(fs.statSync(dataDir).mode & 0o077).toBe(0);
  });

  test('flushes every write before it is acknowledged', async () => {
    const ann = await signIn('ann@example.org');
    const fsync = jest.spyOn(fs, 'fsyncSync');
    for (let write = 0; write < 20; write++) {
      fsync.mockClear();
      await saveRv(ann);
      expect(fsync).toHaveBeenCalled();
    }
    fsync.mockRestore();
  });

  test('holds deleted text in no file once the job has run', async () => {
    const [ben, leaver] = [await signIn('ben@example.org'), await signIn('leaver-marker@example.org')];
    await saveRv(ben, {alias: 'kept-marker'});
    const ids = await Promise.all(times(3, () => saveRv(ben, {alias: 'gone-marker', notes: 'gone-marker'})));
    await saveRv(leaver, {locationText: 'leaver-marker'});
    await runUpkeep(database);
    expect(filesHolding('gone-marker')).not.toEqual([]);

    await Promise.all([...ids.map(id => ben.delete(`/rvs/${id}`)), leaver.delete('/me')]);
    await runUpkeep(database);
    expect([filesHolding('gone-marker'), filesHolding('leaver-marker')]).toEqual([[], []]);
    expect(filesHolding('kept-marker')).not.toEqual([]);
  });
});

test.each(['short', 'long'.repeat(50)])('a folder named %s has one holder at a time', async name => {
  const attempts = await Promise.allSettled(times(4, () => lockFolder(scratch(name))));
  const held = attempts.filter(attempt => attempt.status === 'fulfilled');
  expect(held).toHaveLength(1);
  await held[0].value.release();
  await (await lockFolder(scratch(name))).release();
  expect(fs.readdirSync(scratch(name))).toEqual([]);
});
