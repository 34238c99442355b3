import {execFileSync, spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {freePort} from '../../server/test/support/cluster.ts';
import {SHORT_LIVED} from '../../server/test/support/command.ts';
import {placeEmptyDatabase} from '../../server/test/support/databases.ts';

const DAY_MS = 86_400_000;
const cli = path.resolve(import.meta.dirname, '../..', process.env.BUILD_DIR ?? 'dist', 'server/cli.js');
/** Playwright's runner sets this variable, so a benchmark's server is optimised as usual. */
const isInTest = process.env.TEST_WORKER_INDEX !== undefined;
const nodeOptions = [...(isInTest ? [SHORT_LIVED] : []), '--import', import.meta.resolve('./shiftClock.js')];

/** The built package in a process of its own, on the embedded database, as `npm start` runs it. */
export class BuiltServer {
  readonly dataDir = mkdtempSync(path.join(os.tmpdir(), 'rvt-e2e-'));
  output = '';
  shiftMs = 0;
  signIns = 0;
  private port = 0;
  private child?: ChildProcess;

  constructor(
    private readonly args: string[] = [],
    private readonly settings: Record<string, string> = {},
  ) {}

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  now(): Date {
    return new Date(Date.now() + this.shiftMs);
  }

  /** The date so many days from the server's today, in UTC. */
  day(fromToday = 0): string {
    return new Date(this.now().getTime() + fromToday * DAY_MS).toISOString().slice(0, 10);
  }

  async withEmptyDatabase(): Promise<this> {
    await placeEmptyDatabase(this.dataDir);
    return this;
  }

  async start(): Promise<this> {
    this.port ||= await freePort();
    const env = {
      PATH: process.env.PATH,
      PORT: `${this.port}`,
      DATA_DIR: this.dataDir,
      CLOCK_SHIFT_MS: `${this.shiftMs}`,
      ...this.settings,
    };
    const child = spawn(process.execPath, [...nodeOptions, cli, ...this.args], {
      env,
    });
    this.child = child;
    child.stdout.on('data', chunk => (this.output += chunk));
    child.stderr.on('data', chunk => (this.output += chunk));
    while (!(await fetch(`${this.url}/health`).catch(() => null))?.ok) {
      if (child.exitCode !== null || child.signalCode !== null) {
        throw new Error(`The server did not start:\n${this.output}`);
      }
      await sleep(100);
    }
    return this;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child?.kill(signal)) {
      await once(this.child, 'exit');
    }
  }

  /** Restarts on a later clock, which also runs the hourly job. */
  async passDays(days: number): Promise<void> {
    await this.stop();
    this.shiftMs += days * DAY_MS;
    await this.start();
  }

  /** Runs one of the package's other commands, such as `backup`, on this server's data. */
  run(...args: string[]): void {
    execFileSync(process.execPath, [cli, ...args], {env: {DATA_DIR: this.dataDir}});
  }

  /** Asks for a code by `request`, and reads it from the terminal. */
  async codeFor(email: string, request: () => Promise<unknown>): Promise<string> {
    const from = this.output.length;
    this.signIns++;
    await request();
    for (let tries = 0; tries < 400; tries++, await sleep(50)) {
      const code = this.output.slice(from).split(`Sign-in code for ${email}: `)[1]?.slice(0, 6);
      if (code) {
        return code;
      }
    }
    throw new Error(`No code was printed for ${email}:\n${this.output}`);
  }

  async discard(): Promise<void> {
    await this.stop('SIGKILL');
    rmSync(this.dataDir, {recursive: true, force: true});
  }
}
