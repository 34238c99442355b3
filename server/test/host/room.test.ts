import fs from 'node:fs';
import {jest} from '@jest/globals';
import {LIMITS} from '@rvt/rules';
import {backUp} from '../../src/backup/by-hand.ts';
import {verifyBackup} from '../../src/backup/read.ts';
import {openDatabase} from '../../src/database/open.ts';
import {storedBytes} from '../../src/room/allowance.ts';
import {change} from '../support/changes.ts';
import {placeEmptyDatabase, rvIds, saveRv, startTestServer} from '../support/index.ts';
import {onEachEngine} from '../support/world.ts';
import {scratchPaths, times} from './helpers.ts';

const scratch = scratchPaths();
const push = (person, ...changes) => person.post('/sync', {sentAt: new Date().toISOString(), changes});
const newRv = (fields = {}) => change('create', 'returnVisit', undefined, {alias: 'A', locationText: 'B', ...fields});
const noRoom = (reason: string) => ({status: 507, body: {error: {code: 'no_room', params: {reason}}}});

onEachEngine(world => {
  const realLimit = LIMITS.bytesPerUser;
  beforeAll(() => void (LIMITS.bytesPerUser = 2 ** 20));
  afterAll(() => void (LIMITS.bytesPerUser = realLimit));
  const notes = '語'.repeat(2000);

  test('an account stops at its limit, however many requests come at once, and deleting makes room', async () => {
    const {ann, bob} = await world.group();
    const batches = times(20, () => times(15, () => newRv({notes})));
    const replies = await Promise.all(batches.map(batch => push(ann, ...batch)));
    const refused = batches.filter((_, place) => replies[place].status !== 200);
    expect(replies.find(reply => reply.status !== 200)).toMatchObject(noRoom('account'));
    expect((await storedBytes(world.sql, ann.id)) / LIMITS.bytesPerUser).toBeCloseTo(1, 0.7);
    expect(await rvIds(ann)).toHaveLength(15 * (20 - refused.length));
    await saveRv(bob);

    const deletions = (await rvIds(ann)).slice(0, 30).map(id => change('delete', 'returnVisit', id));
    expect((await push(ann, ...deletions)).status).toBe(200);
    expect((await push(ann, ...refused[0])).body.results).toMatchObject(Array(15).fill({status: 200}));
  });

  test("what an overseer writes under an RV uses the overseer's room, and none of its owner's", async () => {
    const {admin, ann, bob} = await world.group();
    const rvId = await ann.addRv();
    const before = await storedBytes(world.sql, ann.id);
    await admin.propose(rvId, bob, undefined, {reason: 'Nearer'});
    const note = () => change('create', 'interventionNote', undefined, {rvId, text: notes});
    const replies = await Promise.all(times(10, () => push(admin, ...times(20, note))));
    expect(replies.map(reply => reply.status)).toContain(507);
    expect(await storedBytes(world.sql, ann.id)).toBe(before);
  });
});

describe('on a disk that runs low', () => {
  const dataDir = scratch();
  let server, ann;
  const leaveFree = (megabytes: number) =>
    jest.spyOn(fs, 'statfsSync').mockReturnValue({bavail: megabytes, bsize: 2 ** 20});
  const start = async () => (server = await startTestServer({database: await openDatabase({dataDir})}));

  beforeAll(() => placeEmptyDatabase(dataDir));
  beforeAll(async () => (ann = await (await start()).signIn('ann@example.org')));
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => server.close());

  test('additions are refused whole, all else goes on, and the same changes are taken later', async () => {
    const [first, second] = [await saveRv(ann), await saveRv(ann)];
    const waiting = newRv();
    expect(fs.readdirSync(dataDir)).toContain('spare-room');
    leaveFree(10);
    expect(await push(ann, waiting)).toMatchObject(noRoom('disk'));
    expect(await ann.post('/groups', {name: 'Riverside'})).toMatchObject(noRoom('disk'));
    expect(server.logs).toEqual([expect.stringContaining('nearly full')]);
    expect(fs.readdirSync(dataDir)).not.toContain('spare-room');

    expect(await rvIds(ann)).toHaveLength(2);
    expect((await push(ann, change('delete', 'returnVisit', first))).body.results[0].status).toBe(200);
    expect((await ann.delete(`/rvs/${second}`)).status).toBe(204);
    const bob = await server.signIn('bob@example.org');
    expect((await server.anonymous.post('/auth/refresh', {refreshToken: bob.refreshToken})).status).toBe(200);
    expect((await (await server.signIn('bob@example.org')).delete('/me')).status).toBe(204);

    leaveFree(500);
    expect((await push(ann, waiting)).body.results[0].status).toBe(200);
  });

  test('a read writes nothing, not even when its device was last seen', async () => {
    const lastSeen = () => server.sql('SELECT last_seen_at AS at FROM private.sessions WHERE user_id = $1', [ann.id]);
    await server.sql(`UPDATE private.sessions SET last_seen_at = 'epoch'`);
    leaveFree(10);
    await rvIds(ann);
    expect(await lastSeen()).toEqual([{at: new Date(0)}]);
    leaveFree(500);
    await rvIds(ann);
    expect(await lastSeen()).not.toEqual([{at: new Date(0)}]);
  });

  test('the server is backed up elsewhere and starts, or says what it needs', async () => {
    await server.close();
    leaveFree(0);
    await expect(openDatabase({dataDir})).rejects.toThrow('is full. Free 50 MB');
    leaveFree(5);
    await backUp({dataDir}, scratch('elsewhere'));
    expect((await verifyBackup(scratch('elsewhere'))).counts['public.return_visits']).toBe(1);
    await start();
    expect(server.logs).toEqual([expect.stringContaining('Free 50 MB')]);
    expect(await rvIds(await server.signIn('ann@example.org'))).toHaveLength(1);
  });
});
