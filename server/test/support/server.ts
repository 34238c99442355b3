/* eslint-disable @typescript-eslint/no-explicit-any -- tests look into rows freely */
import type {Database} from '../../src/database/database.ts';
import {migrate} from '../../src/database/migrate.ts';
import {openPostgres} from '../../src/database/postgres.ts';
import {runUpkeep, startServer} from '../../src/server.ts';
import {readSettings} from '../../src/settings.ts';
import {clientFor, signInAt} from './client.ts';
import {openTestDatabase, type Engine} from './databases.ts';

export interface TestServerOptions {
  engine?: Engine;
  /** Serves this existing PostgreSQL database instead, and leaves it in place. */
  databaseUrl?: string;
  /** Serves this open database instead, and closes it in the end. */
  database?: Database & {url?: string};
  poolSize?: number;
  /** False lifts every rate limit. */
  rateLimits?: boolean;
  /** Settings, as the environment would give them. */
  env?: Record<string, string>;
  webDir?: string;
  /** Otherwise the job runs only at the start and at `runJob`, and never in the middle of a test. */
  hourly?: boolean;
}

/** The real server in this process, on a free port and a fresh database. */
export async function startTestServer(options: TestServerOptions = {}) {
  const {engine = 'embedded', databaseUrl, poolSize, rateLimits, env, webDir, hourly = false} = options;
  const settings = readSettings({PORT: '0', ...env});
  const outbox: {email: string; code: string}[] = [];
  const logs: string[] = [];
  const log = (line: string) => void logs.push(line);
  const sendCode = settings.mail ? undefined : async (email: string, code: string) => void outbox.push({email, code});

  const database = databaseUrl
    ? {...(await openPostgres(databaseUrl, poolSize)), url: databaseUrl}
    : (options.database ?? (await openTestDatabase(engine, poolSize)));
  const {url, stop} = await migrate(database)
    .then(() => startServer({settings, database, sendCode, log, webDir, rateLimits, hourly}))
    .catch(async error => {
      await database.close();
      throw error;
    });

  /** Unrestricted, in a transaction of its own. */
  const sql = <Row = any>(text: string, values?: unknown[]) => database.unrestricted(query => query<Row>(text, values));
  const codeFor = (email: string) => outbox.findLast(mail => mail.email === email.trim().toLowerCase())!.code;

  return {
    url,
    database,
    databaseUrl: database.url,
    outbox,
    logs,
    codeFor,
    anonymous: clientFor(url),
    sql,
    /** As rv_member, in a transaction of its own. An empty id is nobody. */
    sqlAs: <Row = any>(userId: string, text: string, values?: unknown[]) =>
      database.asMember(userId)(query => query<Row>(text, values)),
    /** The person stays signed in however far the clock is moved, unless `expiring`. */
    async signIn(email: string, {expiring = false} = {}) {
      const person = await signInAt(url, email, () => codeFor(email));
      if (!expiring) {
        await sql(
          `UPDATE private.sessions SET access_expires_at = 'infinity', expires_at = 'infinity' WHERE user_id = $1`,
          [person.id],
        );
      }
      return person;
    },
    runJob: () => runUpkeep(database),
    close: () => stop().then(database.close),
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
