// Checks all of the phone apps that can be checked without the phones' SDKs.
import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {checkSourcesSuitHermes, compile, runOnHermes} from './phones/hermes.js';
import {checkAutolinking, checkCodegen, checkDeclarations, checkNamedPaths} from './phones/projects.js';
import {reactNative, run} from './phones/workspace.js';

const out = await mkdtemp(path.join(os.tmpdir(), 'check-phones-'));

/** With the options that Gradle and Xcode give it. */
async function checkBundle(platform) {
  const bundle = path.join(out, `${platform}.js`);
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'max-workers': Math.ceil(os.availableParallelism() / 2),
  };
  await reactNative('bundle', ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, `${value}`]));
  await Promise.all([
    compile(bundle),
    run(process.execPath, path.join(import.meta.dirname, 'phones/start.js'), bundle),
  ]);
}

const checks = {
  'The Android release bundle builds, compiles and starts': () => checkBundle('android'),
  'The iOS release bundle builds, compiles and starts': () => checkBundle('ios'),
  'The sources use nothing that Hermes lacks': checkSourcesSuitHermes,
  'The rules and the store work on a Hermes engine': () => runOnHermes(path.join(out, 'engine.js')),
  'Autolinking and codegen cover every native library': async () =>
    checkCodegen(await checkAutolinking(), path.join(out, 'codegen')),
  'Every path that the native projects name exists': checkNamedPaths,
  'The native projects declare their scene, languages, link and background work': checkDeclarations,
};

await Promise.all(
  Object.entries(checks).map(async ([claim, check]) => {
    try {
      await check();
      console.log(`ok      ${claim}`);
    } catch (error) {
      console.error(`FAILED  ${claim}\n${error.message}`);
      process.exitCode = 1;
    }
  }),
);
await rm(out, {recursive: true});
