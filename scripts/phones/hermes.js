import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import babel from '@babel/core';
import * as esbuild from 'esbuild';
import {APP, ROOT, run} from './workspace.js';

/** What Node and Chromium have, the types allow, and neither Hermes nor React Native provides. */
export const MISSING_ON_PHONES = [
  'Array.prototype.toSorted',
  'Atomics',
  'FinalizationRegistry',
  'SharedArrayBuffer',
  'WebAssembly',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Intl.DateTimeFormat.prototype.formatRange',
  'AbortSignal.any',
  'AbortSignal.timeout',
  'Buffer',
  'TextDecoder',
  'crypto.randomUUID',
  'crypto.subtle',
  'localStorage',
  'structuredClone',
];

/** A start runs few of the app's lines, so the rest is searched. */
export function checkSourcesSuitHermes() {
  const uses = MISSING_ON_PHONES.map(name => name.replace(/.*\.prototype/, '').replaceAll('.', '\\.'));
  const pattern = new RegExp(`(${uses.join('|')})[.(]`);
  const found = ['app/src', 'rules/src']
    .flatMap(folder => readdirSync(path.join(ROOT, folder), {recursive: true}).map(file => path.join(folder, file)))
    .filter(file => /(?<!\.web)\.tsx?$/.test(file))
    .flatMap(file => {
      const use = pattern.exec(readFileSync(path.join(ROOT, file), 'utf8'));
      return use ? `${file} uses ${use[1]}, which phones lack.` : [];
    });
  assert(found.length === 0, found.join('\n'));
}

const FOLDERS = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
};

/** Undefined, with a warning, where Hermes's makers publish no build. */
function programIn(library, name) {
  const folder = FOLDERS[`${process.platform} ${process.arch}`];
  if (!folder) {
    return console.warn(`Skipped ${name}, which is not published for this kind of machine.`);
  }
  return path.join(ROOT, 'node_modules', library, folder, name);
}

/** Unoptimised, which refuses the same programs in a fraction of the time. */
export async function compile(bundle) {
  const hermesc = programIn('hermes-compiler/hermesc', 'hermesc');
  if (hermesc) {
    await run(hermesc, '-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
  }
}

/** The last Hermes published as a program has no classes or block scope, so the preset lowers all that it can. */
export async function runOnHermes(file) {
  const hermes = programIn('hermes-engine-cli', 'hermes');
  if (!hermes) {
    return;
  }
  const {outputFiles} = await esbuild.build({
    entryPoints: [path.join(APP, 'test/hermes/index.js')],
    bundle: true,
    write: false,
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
  });
  const {code} = await babel.transformAsync(outputFiles[0].text, {
    filename: file,
    cwd: APP,
    babelrc: false,
    configFile: false,
    compact: false,
    presets: [['module:@react-native/babel-preset', {unstable_transformProfile: 'default', enableBabelRuntime: false}]],
  });
  writeFileSync(file, code);
  const printed = execFileSync(hermes, ['-w', file], {env: {TZ: 'NZST-12NZDT,M9.5.0,M4.1.0/3'}, encoding: 'utf8'});
  assert.match(printed, /^passed$/m, printed);
}
