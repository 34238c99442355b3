// Installs and builds whatever is missing or older than its source.
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {installIfMissing, modifiedAt} from './install.js';

const root = path.join(import.meta.dirname, '..');
const FOLDERS = ['app/src', 'app/vite', 'app/web', 'rules/src', 'server/src', 'server/migrations', 'server/schema'];
const FILES = ['app/App.tsx', 'app/vite.config.mts', 'package-lock.json', 'scripts/build.js'];

installIfMissing(root);

const sources = [
  ...FILES,
  ...FOLDERS,
  ...FOLDERS.flatMap(folder =>
    readdirSync(path.join(root, folder), {recursive: true}).map(file => path.join(folder, file)),
  ),
];
const builtAt = Math.min(
  ...['server/cli.js', 'web/index.html'].map(file =>
    modifiedAt(path.resolve(root, process.env.BUILD_DIR ?? 'dist', file)),
  ),
);
if (sources.some(file => modifiedAt(path.join(root, file)) > builtAt)) {
  console.log('Building…');
  await import('./build.js');
}
