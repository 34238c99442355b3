// Installs the last commit outside the checkout, from `npm pack` and from a git URL, and records an RV through each.
// It takes minutes. Run it with `npm run check:package`.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {rvIds, saveRv, startCommand} from '../server/test/support/index.ts';

const scratch = mkdtempSync(path.join(tmpdir(), 'rvt-package-'));
const clone = path.join(scratch, 'clone');
const env = {...process.env, BUILD_DIR: undefined};
const run = (cwd, program, ...args) => execFileSync(program, args, {cwd, env, stdio: ['ignore', 'ignore', 'inherit']});

async function check(name, source) {
  const home = mkdtempSync(path.join(scratch, 'home-'));
  run(home, 'npm', 'install', '--global', '--prefix', home, '--no-audit', '--loglevel=error', source);
  const packages = readdirSync(path.join(home, 'lib/node_modules/return-visit-tracker/node_modules'));
  assert.deepEqual(
    packages.filter(folder => /^@?react/.test(folder)),
    [],
  );

  const command = [path.join(home, 'bin/return-visit-tracker')];
  const server = await startCommand({DATA_DIR: path.join(home, 'data')}, [], command);
  try {
    const script = /<script[^>]* src="(.+?)"/.exec((await server.anonymous.get('/')).text)[1];
    const {status, headers} = await fetch(new URL(script, server.url), {method: 'HEAD'});
    assert.equal(status, 200);
    assert.match(headers.get('content-type'), /javascript/);
    const ann = await server.signIn('ann@example.org');
    const id = await saveRv(ann);
    assert.deepEqual(await rvIds(ann), [id]);
  } finally {
    await server.stop();
  }
  console.log(`Installed from ${name}: it serves the app and records an RV.`);
}

try {
  run(scratch, 'git', 'clone', '--quiet', path.join(import.meta.dirname, '..'), clone);
  run(clone, 'npm', 'pack', '--loglevel=error', '--pack-destination', scratch);
  await check(
    'npm pack',
    path.join(
      scratch,
      readdirSync(scratch).find(file => file.endsWith('.tgz')),
    ),
  );
  await check('a git URL', `git+${pathToFileURL(clone)}`);
} finally {
  rmSync(scratch, {recursive: true, force: true});
}
