/** A real Caddy with the recipe's Caddyfile: on loopback, with a certificate authority that only the test trusts. */
import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {freePort} from './cluster.ts';

const RECIPE = new URL('../../../deploy/Caddyfile', import.meta.url);
const KEPT_TO_ITSELF = `{
  admin off
  default_bind 127.0.0.1
  auto_https disable_redirects
  local_certs
  skip_install_trust
}
`;

export const hasCaddy = (): boolean => spawnSync('caddy', ['version']).status === 0;

export async function startCaddy(upstream: string) {
  const home = mkdtempSync(path.join(tmpdir(), 'rvt-caddy-'));
  const url = `https://127.0.0.1:${await freePort()}`;
  writeFileSync(path.join(home, 'Caddyfile'), KEPT_TO_ITSELF + readFileSync(RECIPE, 'utf8'));
  const child = spawn('caddy', ['run'], {
    cwd: home,
    env: {PATH: process.env.PATH, HOME: home, XDG_DATA_HOME: home, DOMAIN: url, UPSTREAM: new URL(upstream).host},
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const ended = once(child, 'close').then(() => rmSync(home, {recursive: true}));

  let log = '';
  await new Promise((resolve, reject) => {
    child.stderr.on('data', chunk => {
      log += chunk;
      if (log.includes('certificate obtained successfully') && log.includes('serving initial configuration')) {
        resolve(undefined);
      }
    });
    void ended.then(() => reject(new Error(`Caddy ended: ${log}`)));
  });
  return {
    url,
    authority: readFileSync(path.join(home, 'caddy/pki/authorities/local/root.crt')),
    stop: () => (child.kill(), ended),
  };
}
