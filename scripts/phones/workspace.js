import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

export const ROOT = path.join(import.meta.dirname, '../..');
export const APP = path.join(ROOT, 'app');

/** Resolves with what the program printed. A failure's message holds its errors. */
export async function run(program, ...args) {
  const {stdout} = await promisify(execFile)(program, args, {cwd: APP, maxBuffer: 2 ** 26});
  return stdout;
}

export const reactNative = (...args) =>
  run(process.execPath, path.join(ROOT, 'node_modules/react-native/cli.js'), ...args);
