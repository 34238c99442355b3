/** What follows a restore, by the API and the host's commands. The privacy tests hold the pause itself to the rule. */
import {randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {deleteAccount, describeGroups, replaceAdmin} from '../../src/backup/accounts.ts';
import {dump} from '../../src/backup/backup.ts';
import {verifyBackup} from '../../src/backup/read.ts';
import {restoreInto} from '../../src/backup/restore.ts';
import {
  bearer,
  createPostgresDatabase,
  engines,
  openTestDatabase,
  runCommand,
  startTestServer,
  type TestServer,
} from '../support/index.ts';
import {fixturesOf} from '../support/fixtures.ts';
import {day, goToDay, handOver, onEachEngine, outcome, withPhone} from '../support/world.ts';
import {scratchPaths} from './helpers.ts';

const scratch = scratchPaths();

onEachEngine(world => {
  const file = scratch();
  let server: TestServer;
  let groups;

  async function cast() {
    const group = await world.group();
    const {admin, ann, bob} = group;
    const olga = await group.join('Olga');
    await admin.onMember(olga, 'promote');
    const [lent, promised] = [await ann.addRv(), await ann.addRv()];
    await handOver(ann, lent, bob, 30);
    await bob.step((await ann.propose(promised, bob)).body, 'accept');
    return {...group, olga, lent, promised};
  }

  const again = async ({email}) => withPhone(await server.signIn(email));
  const seenBy = async person => (await person.pull()).returnVisits.map(({id}) => id).sort();
  const asHost = work => server.database.unrestricted(work);

  beforeAll(async () => {
    goToDay(0);
    groups = [await cast(), await cast(), await cast(), await cast()];
    await dump(world.server().database, createWriteStream(file));
    const database = await openTestDatabase(world.server().databaseUrl ? 'postgres' : 'embedded');
    await restoreInto(database, file, await verifyBackup(file));
    server = await startTestServer({database, rateLimits: false, env: {SIGN_UP: 'stranger@example.org'}});
  });
  afterAll(() => server.close());

  test('no session and no join code survives', async () => {
    const {ann, joinCode} = groups[0];
    expect((await bearer(server.url, ann.accessToken).get('/sync')).status).toBe(401);
    expect((await server.anonymous.post('/auth/refresh', {refreshToken: ann.refreshToken})).status).toBe(401);
    const stranger = await again({email: 'stranger@example.org'});
    expect(outcome(await stranger.post('/groups/join', {joinCode}))).toBe('404 unknown_join_code joinCode');
    expect((await stranger.get('/restores')).body.restores).toMatchObject([{moved: false}]);
  });

  test('owners keep working, and everyone else has sight again once the admin confirms', async () => {
    const {lent, promised} = groups[0];
    const [admin, ann, bob, olga] = await Promise.all(
      ['admin', 'ann', 'bob', 'olga'].map(name => again(groups[0][name])),
    );
    expect(outcome(await ann.editMe({timeZone: 'Asia/Tokyo'}))).toBe('200');
    expect((await ann.logVisit(lent, 0, {partnerId: randomUUID()})).row).toMatchObject({partnerId: null});
    expect((await ann.logVisit(promised, 0, {partnerId: bob.id, isIntroduction: true})).row).toMatchObject({
      partnerId: bob.id,
      isIntroduction: true,
    });
    expect(outcome(await ann.propose(await ann.addRv(), bob))).toBe('409 paused');
    expect(outcome(await olga.post('/groups/confirm'))).toBe('403 forbidden');
    for (const person of [admin, bob, olga]) {
      expect(await person.pull()).toMatchObject({group: {paused: true}, returnVisits: [], transfers: []});
    }

    await admin.onMember(olga, 'remove');
    expect(outcome(await admin.post('/groups/confirm'))).toBe('204');
    expect([await seenBy(bob), await seenBy(olga)]).toEqual([[lent, promised].sort(), []]);
    expect(await seenBy(admin)).toHaveLength(3);
    expect([(await bob.rv(lent)).holderId, (await bob.rv(promised)).ownerId]).toEqual([bob.id, bob.id]);
  });

  test('the host replaces an admin who has already confirmed, even with someone whom the backup did not know', async () => {
    const [admin, olga] = [await again(groups[1].admin), await again(groups[1].olga)];
    await admin.post('/groups/confirm');
    await expect(asHost(query => replaceAdmin(query, olga.email, 'new@example.org'))).rejects.toThrow(
      "no group's admin",
    );
    await expect(asHost(query => replaceAdmin(query, admin.email, 'new'))).rejects.toThrow('not an email address');
    await expect(asHost(query => replaceAdmin(query, admin.email, groups[0].admin.email))).rejects.toThrow(
      'another group',
    );

    expect(await asHost(query => replaceAdmin(query, admin.email, ' New@example.org'))).toBe(true);
    expect(await asHost(describeGroups)).toContain('Riverside: admin  <new@example.org>, yet to confirm the members');
    expect([await seenBy(admin), await seenBy(olga)]).toEqual([[], []]);
    expect(outcome(await admin.post('/groups/confirm'))).toBe('403 forbidden');
    const successor = await again({email: 'new@example.org'});
    await successor.post('/groups/confirm');
    expect([await seenBy(admin), await seenBy(successor)]).toEqual([[], await seenBy(await again(groups[1].ann))]);
  });

  test('the host deletes an account, but not that of an admin with members', async () => {
    const {admin, ann} = groups[2];
    await expect(asHost(query => deleteAccount(query, admin.email))).rejects.toThrow('replace-admin');
    await asHost(query => deleteAccount(query, ann.email));
    expect(await server.sql('SELECT FROM return_visits WHERE owner_id = $1', [ann.id])).toEqual([]);
    await expect(asHost(query => deleteAccount(query, ann.email))).rejects.toThrow('No account');
  });

  test('only the owner puts back another’s visit, and only its author takes the credit', async () => {
    const {lent} = groups[3];
    const [admin, ann, bob] = await Promise.all(['admin', 'ann', 'bob'].map(name => again(groups[3][name])));
    await admin.post('/groups/confirm');
    const putBack = (by, claimantId) =>
      by.write(
        'create',
        'visit',
        undefined,
        {rvId: lent, visitedAt: day(-1), outcome: 'met', claimantId},
        {updatedAt: `${day(-1)}T12:00:00Z`},
      );
    const claim = async (by, {id}) => (await by.post('/visits/claim', {ids: [id]})).body.claimed.length;
    expect(outcome(await putBack(bob, ann.id))).toBe('403 forbidden');
    expect(outcome(await putBack(admin, ann.id))).toBe('403 forbidden');

    const {row: bobs} = await putBack(ann, bob.id);
    expect(bobs).toMatchObject({publisherId: null, claimantId: bob.id});
    expect(outcome(await ann.write('update', 'visit', bobs.id, {topic: 'Mine'}))).toBe('403 forbidden');
    expect([await claim(admin, bobs), await claim(ann, bobs), await claim(bob, bobs), await claim(bob, bobs)]).toEqual([
      0, 0, 1, 1,
    ]);
    expect((await ann.pull()).visits).toContainEqual(expect.objectContaining({id: bobs.id, publisherId: bob.id}));

    const {row: unknown} = await putBack(ann, randomUUID());
    await server.sql(`UPDATE users SET created_at = '2020-01-01' WHERE id = $1`, [admin.id]);
    const [email, {joinCode}] = [`${randomUUID()}@example.org`, (await admin.pull()).group];
    const askForCode = async joinCode => outcome(await server.anonymous.post('/auth/code', {email, joinCode}));
    expect([await askForCode(undefined), await askForCode(groups[3].joinCode)]).toEqual([
      '204',
      '404 unknown_join_code joinCode',
    ]);
    expect(server.outbox).not.toContainEqual(expect.objectContaining({email}));
    await askForCode(joinCode);
    await server.anonymous.post('/auth/verify', {email, code: server.codeFor(email)});
    const newcomer = await again({email});
    await newcomer.post('/groups/join', {joinCode});
    expect([await claim(admin, unknown), await claim(newcomer, unknown)]).toEqual([0, 0]);
    await admin.onMember(newcomer, 'approve');
    expect([await claim(newcomer, unknown), await claim(bob, unknown)]).toEqual([1, 0]);

    await putBack(ann, bob.id);
    await bob.delete('/me');
    expect(await server.sql('SELECT FROM visits v WHERE v::text ~ $1', [bob.id])).toEqual([]);
  });
});

test('the commands print each admin, and only --move pauses nothing', async () => {
  const file = fixturesOf('1.0.0').backup;
  const target = engines.includes('postgres') ? await createPostgresDatabase() : undefined;
  const env = target ? {DATABASE_URL: target.url} : {DATA_DIR: scratch()};
  try {
    const {stdout} = await runCommand(['restore', '--move', file], env);
    const [, email] = /: admin .* <(.+)>\n/.exec(stdout)!;
    expect(await runCommand(['replace-admin', email, 'new@example.org'], env)).toMatchObject({status: 0, stderr: ''});
    expect((await runCommand(['groups'], env)).stdout).toContain('<new@example.org>, yet to confirm');
  } finally {
    await target?.drop();
  }
});
