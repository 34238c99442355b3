import {isIPv6, type AddressInfo} from 'node:net';
import {Cron} from 'croner';
import {forgetOldSignIns} from './auth/limits.ts';
import {forgetIdleSessions} from './auth/sessions.ts';
import type {Database} from './database/database.ts';
import {assertPoliciesBind} from './database/policy-check.ts';
import {buildApp, type AppParts} from './http/app.ts';
import {runHourlyJob} from './jobs/hourly.ts';
import {describeError} from './log.ts';
import {OperatorError} from './operator-error.ts';

const GRACE_MS = 5000;

export interface RunningServer {
  url: string;
  /** Lets requests and the job finish. The database stays open. */
  stop(): Promise<void>;
}

export async function runUpkeep(database: Database, {serving = true} = {}): Promise<void> {
  await runHourlyJob(database.unrestricted, {serving});
  await forgetOldSignIns(database.lookUp);
  await forgetIdleSessions(database.lookUp);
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
export async function startServer(parts: AppParts): Promise<RunningServer> {
  const {database, settings, log} = parts;
  const {host, port} = settings;
  await assertPoliciesBind(database.lookUp);
  await runUpkeep(database, {serving: false});

  const app = await buildApp(parts);
  await app.ready();
  await app.listen({host, port}).catch(error => Promise.reject(explainListenFailure(error, port)));

  let upkeep = Promise.resolve();
  // Hourly, since midnight differs by time zone.
  const schedule = new Cron('0 * * * *', {protect: true, timezone: 'UTC'}, () => {
    upkeep = runUpkeep(database).catch(error => log(`The hourly job failed: ${describeError(error)}`));
    return upkeep;
  });

  const address = `${isIPv6(host) ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
  return {
    url: `${settings.tls ? 'https' : 'http'}://${address}`,
    async stop() {
      schedule.stop();
      const impatience = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
      await Promise.all([app.close(), upkeep]);
      clearTimeout(impatience);
    },
  };
}
