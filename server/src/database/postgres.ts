import {OperatorError} from '../operator-error.ts';
import {databaseOn, type Database} from './database.ts';

const OLDEST_VERSION = 15;
/** A process that hangs in a transaction must not hold its locks against the others. */
const RELEASE_LOCKS = `SET idle_in_transaction_session_timeout = '1min';`;

export async function openPostgres(url: string, poolSize = 10): Promise<Database> {
  const database = databaseOn(
    {
      connectionString: url,
      max: poolSize,
      connectionTimeoutMillis: 5000,
      idleTimeoutMillis: 300_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      fallback_application_name: 'return-visit-tracker',
    },
    RELEASE_LOCKS,
  );
  try {
    const {rows} = await database.pool.query(
      `SELECT current_setting('server_version_num')::int / 10000 AS version, getdatabaseencoding() AS encoding`,
    );
    const [{version, encoding}] = rows;
    if (version < OLDEST_VERSION) {
      throw new Error(`it is PostgreSQL ${version}, and ${OLDEST_VERSION} or later is needed`);
    }
    if (encoding !== 'UTF8') {
      throw new Error(`its encoding is ${encoding}, and UTF8 is needed`);
    }
    return database;
  } catch (error) {
    await database.close();
    const {message, code} = error as NodeJS.ErrnoException;
    throw new OperatorError(`The database at DATABASE_URL cannot be used: ${message || code}.`);
  }
}
