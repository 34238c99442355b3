import fs from 'node:fs';
import {jest} from '@jest/globals';
import {lockFolder} from '../../src/database/folder-lock.ts';
import {openDatabase} from '../../src/database/open.ts';
import {saveRv, startTestServer} from '../support/index.ts';
import {filesHolding, scratchPaths, times} from './helpers.ts';

const scratch = scratchPaths();

describe('the database on disk', () => {
  const dataDir = scratch();
  let server;
  const holding = text => filesHolding(dataDir, text);

  beforeAll(async () => (server = await startTestServer({database: await openDatabase({dataDir})})));
  afterAll(() => server.close());

  test('is closed to other users of the machine', () => {
    expect(fs.statSync(dataDir).mode & 0o077).toBe(0);
  });

  test('flushes every write before it is acknowledged', async () => {
    const ann = await server.signIn('ann@example.org');
    const fsync = jest.spyOn(fs, 'fsyncSync');
    for (let write = 0; write < 20; write++) {
      fsync.mockClear();
      await saveRv(ann);
      expect(fsync).toHaveBeenCalled();
    }
    fsync.mockRestore();
  });

  test('holds deleted text in no file once the job has run', async () => {
    const [ben, leaver] = [await server.signIn('ben@example.org'), await server.signIn('leaver-marker@example.org')];
    await saveRv(ben, {alias: 'kept-marker'});
    const ids = await Promise.all(times(3, () => saveRv(ben, {alias: 'gone-marker', notes: 'gone-marker'})));
    await saveRv(leaver, {locationText: 'leaver-marker'});
    await server.runJob();
    expect(holding('gone-marker')).not.toEqual([]);

    await Promise.all([...ids.map(id => ben.delete(`/rvs/${id}`)), leaver.delete('/me')]);
    await server.runJob();
    expect([holding('gone-marker'), holding('leaver-marker')]).toEqual([[], []]);
    expect(holding('kept-marker')).not.toEqual([]);

    await server.sql('DELETE FROM return_visits');
    await server.runJob();
    expect(holding('kept-marker')).toEqual([]);
  });
});

test.each([5, 200])('a folder with a name of %i letters has one holder at a time', async length => {
  const name = 'x'.repeat(length);
  const attempts = await Promise.allSettled(times(4, () => lockFolder(scratch(name))));
  const held = attempts.filter(attempt => attempt.status === 'fulfilled');
  expect(held).toHaveLength(1);
  await held[0].value.release();
  await (await lockFolder(scratch(name))).release();
  expect(fs.readdirSync(scratch(name))).toEqual([]);
});
