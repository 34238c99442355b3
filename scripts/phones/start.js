// Starts a release bundle with no phone under it: node start.js BUNDLE
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import {MISSING_ON_PHONES} from './hermes.js';
import {APP} from './workspace.js';

const ON_SIGN_IN_SCREEN = 'Server address';
const PATIENCE_MS = 60_000;

const bundle = process.argv[2];
const source = readFileSync(bundle, 'utf8');
const {name} = JSON.parse(readFileSync(path.join(APP, 'app.json'), 'utf8'));
const shown = [];

function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Metro evaluates a module at its first use, so one that throws on import would otherwise wait for its screen. */
function loadEveryModule() {
  const ids = [...source.matchAll(/^\},(\d+),[[{]/gm)].map(([, id]) => Number(id));
  assert(ids.length > 0, 'No module was found in the bundle.');
  phone.ErrorUtils.setGlobalHandler(error => fail(error.stack));
  ids.forEach(id => phone.__r(id));
  process.exit(0);
}

function show(text) {
  shown.push(text);
  if (text === ON_SIGN_IN_SCREEN) {
    setTimeout(loadEveryModule, 100);
  }
}

// A new context has the language alone. Hermes adds these three to it.
const phone = vm.createContext({TextEncoder, atob, btoa, host: {setTimeout, clearTimeout, queueMicrotask, fail, show}});
for (const missing of MISSING_ON_PHONES) {
  vm.runInContext(`delete globalThis.${missing.replaceAll('.', '?.')}`, phone);
}
vm.runInContext(readFileSync(path.join(import.meta.dirname, 'bare-phone.js'), 'utf8'), phone);
vm.runInContext(source, phone, {filename: bundle});

assert(phone.RN$AppRegistry.getAppKeys().includes(name), `The bundle did not register ${name}.`);
phone.RN$AppRegistry.runApplication(name, {rootTag: 1, initialProps: {}, fabric: true});
setTimeout(() => fail(`The sign-in screen never appeared. The app showed: ${shown.join(' | ')}`), PATIENCE_MS);
