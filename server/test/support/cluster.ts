/** A throwaway PostgreSQL cluster on loopback. It imports only Node's own modules. */
import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {chownSync, existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import net from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';

const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, if they are installed. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map(version => path.join(DEBIAN, version, 'bin')) : [];
  const folders = [...(process.env.PATH ?? '').split(path.delimiter), ...debian.sort().reverse()];
  return folders.find(folder => ['initdb', 'pg_ctl'].every(name => existsSync(path.join(folder, name))));
}

export async function freePort(): Promise<number> {
  const probe = net.createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const {port} = probe.address() as net.AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): {uid?: number; gid?: number} {
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? {uid: id('-u'), gid: id('-g')} : {};
}

export async function startCluster(settings: Record<string, string | number> = {}) {
  const programs = findPostgres();
  if (!programs) {
    throw new Error('PostgreSQL is not installed.');
  }
  const folder = mkdtempSync(path.join(tmpdir(), 'rvt-postgres-'));
  const user = unprivileged();
  if (user.uid) {
    chownSync(folder, user.uid, user.gid!);
  }
  const run = (program: string, ...args: string[]) =>
    void execFileSync(path.join(programs, program), ['-D', 'data', ...args], {...user, cwd: folder, stdio: 'pipe'});

  const port = await freePort();
  const all = {port, listen_addresses: '127.0.0.1', unix_socket_directories: '', fsync: 'off', ...settings};
  const options = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`);
  const resume = () => run('pg_ctl', 'start', '-l', 'log', '-o', options.join(' '));
  /** Stops at once, as a power cut would. */
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');

  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  resume();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash,
    resume,
    stop() {
      if (existsSync(path.join(folder, 'data', 'postmaster.pid'))) {
        crash();
      }
      rmSync(folder, {recursive: true, force: true});
    },
  };
}
