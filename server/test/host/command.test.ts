import {chownSync, mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {jest} from '@jest/globals';
import {generateIdentity, identityToRecipient} from 'age-encryption';
import {openDatabase} from '../../src/database/open.ts';
import {bearer, runCommand, rvIds, saveRv, startCommand} from '../support/index.ts';
import {startMailServer} from '../support/mailbox.ts';
import {scratchPaths} from './helpers.ts';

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
  [['backup'], {}, 'Usage: return-visit-tracker backup FILE'],
  [[], {PORT: 'eighty'}, 'PORT must be'],
  [[], {BACKUP_PUBLIC_KEY: 'age1mistyped'}, 'BACKUP_PUBLIC_KEY must be'],
  [[], {DATA_DIR: 'package.json'}, 'DATA_DIR cannot be used'],
])('%j with %j stops with one line', async (args, env, cause) => {
  expect(await runCommand(args, env)).toEqual(oneLine(cause));
});

test('root is kept out of another user’s database', async () => {
  const dataDir = scratch();
  mkdirSync(path.join(dataDir, 'database'), {recursive: true});
  chownSync(path.join(dataDir, 'database'), process.getuid() || 1000, -1);
  const asRoot = jest.spyOn(process, 'getuid').mockReturnValue(0);
  await expect(openDatabase({dataDir}).finally(() => asRoot.mockRestore())).rejects.toThrow('Run this as that user');
  expect(readdirSync(dataDir)).toEqual(['database']);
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

  test('has taken a backup unasked', () => {
    expect(readdirSync(path.join(env.DATA_DIR, 'backups'))).toEqual([expect.stringMatching(/^\d{4}-.+Z\.backup$/)]);
  });

  test('is backed up while it runs, into an encrypted file that restores elsewhere', async () => {
    const id = await saveRv(ann());
    const [file, elsewhere] = [scratch(), {DATA_DIR: scratch()}];
    const [secretKey, keyFile] = [await generateIdentity(), scratch()];
    writeFileSync(keyFile, `# created by age-keygen\n${secretKey}\n`);
    const encrypting = {...env, BACKUP_PUBLIC_KEY: await identityToRecipient(secretKey)};
    expect(await runCommand(['backup', file], encrypting)).toMatchObject({status: 0, stderr: ''});
    expect(await runCommand(['restore', file], elsewhere)).toEqual(oneLine('is encrypted'));
    expect(await runCommand(['restore', '--identity', keyFile, file], env)).toEqual(
      oneLine('Another server is already using'),
    );
    expect(await runCommand(['restore', '--move', file, '--identity', keyFile], elsewhere)).toMatchObject({
      status: 0,
      stderr: '',
    });

    const copy = await startCommand(elsewhere);
    expect(await rvIds(bearer(copy.url, token)).finally(copy.stop)).toContain(id);

    writeFileSync(file, 'a diary');
    expect(await runCommand(['backup', file], env)).toEqual(oneLine('exists and is not a backup'));
  });

  test('stops cleanly on SIGTERM, comes back with its records and sessions, and tries its mail at once', async () => {
    const id = await saveRv(ann());
    expect(await server.stop('SIGTERM')).toMatchObject({status: 0, stderr: ''});
    const mail = await startMailServer();
    mail.conduct.refuses = 'login';
    server = await startCommand({...env, ...mail.env});
    expect(await server.printed('(Mail failed.*)').finally(mail.close)).toContain('the password in SMTP_URL');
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
});
