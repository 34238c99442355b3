import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT, run} from './workspace.js';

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

const COMPILERS = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};
const compiler = COMPILERS[`${process.platform} ${process.arch}`];

/** Unoptimised, which refuses the same programs in a fraction of the time. */
export async function compile(bundle) {
  if (!compiler) {
    console.warn('Skipped hermesc, which is not published for this kind of machine.');
    return;
  }
  const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', compiler);
  await run(hermesc, '-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
}
