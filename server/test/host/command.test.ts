import {writeFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {bearer, runCommand, rvIds, saveRv, startCommand} from '../support/index.ts';
import {scratchPaths, times} from './helpers.ts';

const scratch = scratchPaths();
const oneLine = (cause: string) => ({status: 1, stdout: '', stderr: expect.stringMatching(`^.*${cause}.*\n$`)});

test('--help and --version work whatever the settings', async () => {
  const [help, version] = await Promise.all(['--help', '--version'].map(flag => runCommand([flag], {PORT: 'x'})));
  expect(help).toMatchObject({status: 0, stdout: expect.stringContaining('backup FILE')});
  expect(version).toMatchObject({status: 0, stdout: expect.stringMatching(/^\d+\.\d+\.\d+\n$/)});
});

test.each([
  [['serv'], {}, 'Unknown command "serv"'],
  [['--port=80'], {}, 'Unknown option "port"'],
  [['backup'], {}, 'Name one file'],
  [[], {PORT: 'eighty'}, 'PORT must be'],
  [[], {DATA_DIR: 'package.json'}, 'DATA_DIR cannot be used'],
])('%j with %j stops with one line', async (args, env, cause) => {
  expect(await runCommand(args, env)).toEqual(oneLine(cause));
});

describe('a server on the embedded database', () => {
  const env = {DATA_DIR: scratch()};
  let server, token;
  const ann = () => bearer(server.url, token);

  beforeAll(async () => {
    server = await startCommand(env);
    token = (await server.signIn('ann@example.org')).accessToken;
  });
  afterAll(() => server.stop());

  test('keeps a second one out of its folder, even while it is too busy to answer', async () => {
    process.kill(server.pid, 'SIGSTOP');
    const second = await runCommand([], env).finally(() => process.kill(server.pid, 'SIGCONT'));
    expect(second).toEqual(oneLine('Another server is already using'));
    expect((await server.anonymous.get('/health')).status).toBe(200);
  });

  test('is backed up while it runs, into a file that restores elsewhere', async () => {
    const id = await saveRv(ann());
    const [file, elsewhere] = [scratch(), {DATA_DIR: scratch()}];
    expect(await runCommand(['backup', file], env)).toMatchObject({status: 0, stderr: ''});
    expect(await runCommand(['restore', file], env)).toEqual(oneLine('Another server is already using'));
    expect(await runCommand(['restore', file], elsewhere)).toMatchObject({status: 0, stderr: ''});

    const copy = await startCommand(elsewhere);
    expect(await rvIds(bearer(copy.url, token)).finally(copy.stop)).toContain(id);

    writeFileSync(file, 'a diary');
    expect(await runCommand(['backup', file], env)).toEqual(oneLine('exists and is not a backup'));
  });

  test('stops cleanly on SIGTERM, and comes back with its records and sessions', async () => {
    const id = await saveRv(ann());
    expect(await server.stop('SIGTERM')).toMatchObject({status: 0, stderr: ''});
    server = await startCommand(env);
    expect(await rvIds(ann())).toContain(id);
  });

  test('stops with a cause when the disk is full, and acknowledges nothing that it could not write', async () => {
    await server.stop();
    server = await startCommand({...env, NODE_OPTIONS: '--import ./server/test/host/fill-disk.js'});
    const id = await saveRv(ann());
    process.kill(server.pid, 'SIGUSR2');
    await server.printed('(The disk is full)');
    await expect(saveRv(ann())).rejects.toThrow();
    expect(await server.stop()).toMatchObject({status: 1, stderr: expect.stringContaining('has room')});
    server = await startCommand(env);
    expect(await rvIds(ann())).toContain(id);
  });

  test('loses nothing acknowledged when it is killed during writes, 20 times', async () => {
    const acknowledged = [];
    for (let round = 0; round < 20; round++) {
      const writer = ann();
      acknowledged.push(await saveRv(writer));
      const writing = Promise.allSettled(
        times(4, async () => {
          for (;;) {
            acknowledged.push(await saveRv(writer));
          }
        }),
      );
      await sleep(20 + 7 * round);
      await server.stop('SIGKILL');
      await writing;
      server = await startCommand(env);
    }
    expect(acknowledged.length).toBeGreaterThan(40);
    expect(await rvIds(ann())).toEqual(expect.arrayContaining(acknowledged));
  }, 400_000);
});
