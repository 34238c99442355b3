// npm runs this before it packs the package, and in a temporary clone when it installs from a git URL.
import {execSync} from 'node:child_process';
import {existsSync, mkdirSync, realpathSync, unlinkSync} from 'node:fs';
import path from 'node:path';
import './ready.js';

const root = path.join(import.meta.dirname, '..');
const {npm_config_global, npm_package_name, _PACOTE_NO_PREPARE_: isNestedInstall} = process.env;

// With --global, npm links that clone into the global folder, unpacks the package through the link and then deletes
// the clone, which leaves a command that points nowhere. It needs a real folder there.
if (npm_config_global === 'true' && !isNestedInstall && path.basename(root).startsWith('git-clone')) {
  const installed = path.join(execSync('npm root --global', {encoding: 'utf8'}).trim(), npm_package_name);
  if (existsSync(installed) && realpathSync(installed) === root) {
    unlinkSync(installed);
    mkdirSync(installed);
  }
}
