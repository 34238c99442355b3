import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {databaseOwnedBy} from '../support/fixtures.ts';
import {
  bearer,
  clock,
  DAY,
  queryAt,
  runCommand,
  rvIds,
  saveRv,
  startCluster,
  startCommand,
  startTestServer,
} from '../support/index.ts';
import {describePostgres, scratchPaths, statuses, times} from './helpers.ts';

const scratch = scratchPaths();

// It has a cluster of its own, to crash and to fill with roles.
describePostgres('two processes on a PostgreSQL database whose owner is not a superuser', () => {
  let cluster, env, servers, ann;

  const settingsFor = async (owner: string) => ({DATABASE_URL: await databaseOwnedBy(owner, cluster.url)});

  beforeAll(async () => {
    cluster = await startCluster();
    await queryAt(cluster.url, 'CREATE ROLE keeper LOGIN CREATEROLE; CREATE ROLE plain LOGIN');
    env = await settingsFor('keeper');
    servers = await Promise.all(times(2, () => startCommand(env)));
    ann = await servers[0].signIn('ann@example.org');
  });
  afterAll(async () => {
    await Promise.all((servers ?? []).map(server => server.stop()));
    cluster.stop();
  });
  afterEach(clock.reset);

  test('share records and sessions, and keep others out', async () => {
    const id = await saveRv(ann);
    expect(await rvIds(bearer(servers[1].url, ann.accessToken))).toContain(id);
    const ben = await servers[1].signIn('ben@example.org');
    expect((await ben.get(`/rvs/${id}`)).status).toBe(404);
    await bearer(servers[0].url, ben.accessToken).post('/auth/sign-out');
    expect((await ben.get('/sync')).status).toBe(401);
  });

  test('count codes and tries together', async () => {
    const email = 'cat@example.org';
    const onBoth = (path, body) => Promise.all(times(12, index => servers[index % 2].anonymous.post(path, body)));
    expect(statuses(await onBoth('/auth/code', {email}))).toEqual([...times(5, () => 204), ...times(7, () => 429)]);
    const guesses = await onBoth('/auth/verify', {email, code: '000000'});
    expect(guesses.filter(({body}) => body.error.code === 'wrong_code')).toHaveLength(5);
  });

  test('answer 503 while the database is down, and recover by themselves', async () => {
    const id = await saveRv(ann);
    const underWay = Promise.all(times(40, () => ann.get('/sync')));
    await ann.get('/health');
    cluster.crash();
    expect(statuses(await underWay).filter(status => status !== 200 && status !== 503)).toEqual([]);
    const refresh = () => ann.post('/auth/refresh', {refreshToken: ann.refreshToken});
    expect(statuses([await ann.get('/sync'), await ann.get('/health'), await refresh()])).toEqual([503, 503, 503]);
    expect((await runCommand([], env)).stderr).toMatch(
      /^The database at DATABASE_URL cannot be used: .*ECONNREFUSED.*\n$/,
    );

    cluster.resume();
    for (const {url} of servers) {
      expect(await rvIds(bearer(url, ann.accessToken))).toContain(id);
    }
  });

  test('leave a third no room on the same port', async () => {
    const third = await runCommand([], {...env, PORT: new URL(servers[0].url).port});
    expect(third).toMatchObject({status: 1, stderr: expect.stringMatching(/^Port \d+ is already in use.*\n$/)});
  });

  test('can be backed up, and restored by an owner who may not create roles once it is granted rv_member', async () => {
    const [file, target] = [scratch(), await settingsFor('plain')];
    expect(await runCommand(['backup', file], env)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining(`Return visits: ${(await rvIds(ann)).length}.`),
    });
    expect(await runCommand([], target)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^.*GRANT rv_member.*\n$/),
    });
    await queryAt(cluster.url, 'GRANT rv_member TO plain');
    expect(await runCommand(['restore', '--move', file], target)).toMatchObject({status: 0, stderr: ''});
    const DATA_DIR = scratch();
    mkdirSync(path.join(DATA_DIR, 'database'), {recursive: true});
    const copy = await startCommand({...target, DATA_DIR});
    expect(await rvIds(bearer(copy.url, ann.accessToken)).finally(copy.stop)).toEqual(await rvIds(ann));
    expect((await copy.stop()).stdout).toContain(`${DATA_DIR}/database is not in use`);
  });

  test('raise one alert when both run the job at once', async () => {
    const id = await saveRv(ann);
    clock.advance(31 * DAY);
    const later = await Promise.all(times(2, () => startTestServer({databaseUrl: env.DATABASE_URL})));
    await Promise.all(later.map(server => server.close()));
    const alerts = await queryAt(env.DATABASE_URL, 'SELECT kind::text FROM alerts WHERE rv_id = $1', [id]);
    expect(alerts).toEqual([{kind: 'dormant'}]);
  });

  test.each([
    ['ALTER TABLE visits DISABLE ROW LEVEL SECURITY', 'policies would not bind'],
    [`INSERT INTO migrations.applied (name, run_on) VALUES ('999_later', 'infinity')`, 'later version'],
  ])('are joined by no other after %s', async (statement, cause) => {
    await queryAt(env.DATABASE_URL, statement);
    await expect(startTestServer({databaseUrl: env.DATABASE_URL})).rejects.toThrow(cause);
  });
});
