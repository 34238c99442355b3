import {isIPv6, type AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {Cron} from 'croner';
import {forgetErasedDevices} from './auth/devices.ts';
import {forgetOldSignIns} from './auth/limits.ts';
import {keepBackups, type BackupPlan} from './backup/daily.ts';
import type {Database} from './database/database.ts';
import {assertPoliciesBind} from './database/policy-check.ts';
import {buildApp, type AppParts} from './http/app.ts';
import {runHourlyJob} from './jobs/hourly.ts';
import {describeError} from './log.ts';
import {OperatorError} from './operator-error.ts';

const GRACE_MS = 5000;
/** A longer backup goes on while the server answers. */
const BACKUP_WAIT_MS = 5000;

interface ServerParts extends AppParts {
  backups?: BackupPlan;
  /** Tests turn it off, and run the job when they mean to. */
  hourly?: boolean;
}

export interface RunningServer {
  url: string;
  /** Lets requests and the job finish. The database stays open. */
  stop(): Promise<void>;
}

export async function runUpkeep(database: Database, {serving = true} = {}): Promise<void> {
  if (database.disk?.canSpare(0) === false) {
    throw new OperatorError('The disk of DATA_DIR is full, so the server only reads. Free 50 MB on it.');
  }
  await runHourlyJob(database.unrestricted, {serving});
  await forgetOldSignIns(database.lookUp);
  await forgetErasedDevices(database.lookUp);
  await database.tidy();
}

function explainListenFailure({code, message}: NodeJS.ErrnoException, port: number): OperatorError {
  const causes: Record<string, string> = {
    EADDRINUSE: `Port ${port} is already in use. Set PORT to another.`,
    EACCES: `This user may not listen on port ${port}. Set PORT to 1024 or higher.`,
  };
  return new OperatorError(causes[code ?? ''] ?? `HOST is not an address of this machine: ${message}.`);
}

/** Serves a migrated database. It listens only once the job has caught up. */
export async function startServer(parts: ServerParts): Promise<RunningServer> {
  const {database, settings, backups, log, hourly = true} = parts;
  const {host, port} = settings;
  /** A disk that is too full for the job is no reason not to serve. */
  const upkeep = (serving: boolean): Promise<void> =>
    runUpkeep(database, {serving}).catch(error =>
      error instanceof OperatorError ? log(error.message) : Promise.reject(error),
    );
  const stopping = new AbortController();
  const backUp = (): Promise<void> => keepBackups(database, backups, log, stopping.signal);

  await assertPoliciesBind(database.lookUp);
  await upkeep(false);
  const app = await buildApp(parts);
  await app.ready();

  let work = backUp();
  await Promise.race([work, sleep(BACKUP_WAIT_MS, undefined, {ref: false})]);
  await app.listen({host, port}).catch(async error => {
    stopping.abort();
    await work;
    throw explainListenFailure(error, port);
  });

  // Hourly, since midnight differs by time zone.
  const schedule = new Cron('0 * * * *', {paused: !hourly, protect: true, timezone: 'UTC'}, () => {
    work = work
      .then(() => upkeep(true))
      .catch(error => log(`The hourly job failed: ${describeError(error)}`))
      .then(backUp);
    return work;
  });

  const address = `${isIPv6(host) ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
  return {
    url: `${settings.tls ? 'https' : 'http'}://${address}`,
    async stop() {
      schedule.stop();
      stopping.abort();
      const impatience = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
      await Promise.all([app.close(), work]);
      clearTimeout(impatience);
    },
  };
}
