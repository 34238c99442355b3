/** The real command, in a process of its own. */
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {clientFor, signInAt} from './client.ts';
import {ROOT} from './databases.ts';

type Environment = Record<string, string>;

/** Optimising PGlite's WebAssembly is a third of a start, and a test's server ends before that pays. */
export const SHORT_LIVED = '--liftoff-only';

const FROM_SOURCE = [process.execPath, SHORT_LIVED, '--import', 'tsx', 'server/src/cli.ts'];

export function launch(args: string[], env: Environment, [program, ...leading] = FROM_SOURCE) {
  const child = spawn(program, [...leading, ...args], {
    cwd: ROOT,
    env: {PATH: process.env.PATH, PORT: '0', ...(!env.DATA_DIR && {BACKUP_DIR: 'off'}), ...env},
  });
  const output = {stdout: '', stderr: ''};
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const ended = once(child, 'close').then(([status]) => ({status, ...output}));
  return {child, output, ended};
}

export const runCommand = (args: string[], env: Environment = {}, command?: string[]) =>
  launch(args, env, command).ended;

export async function startCommand(env: Environment, args: string[] = [], command?: string[]) {
  const {child, output, ended} = launch(args, env, command);

  async function printed(pattern: string, from = 0): Promise<string> {
    for (let running = true; running; await sleep(10)) {
      running = child.exitCode === null && child.signalCode === null;
      const found = new RegExp(pattern).exec(output.stdout.slice(from));
      if (found) {
        return found[1];
      }
    }
    throw new Error(`The server ended: ${(await ended).stderr}`);
  }

  const url = await printed('running at (\\S+)\\n');
  return {
    url,
    printed,
    pid: child.pid!,
    anonymous: clientFor(url),
    signIn(email: string) {
      const from = output.stdout.length;
      return signInAt(url, email, () => printed(`Sign-in code for ${email}: (\\d{6})\\n`, from));
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
