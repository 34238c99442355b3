import pg from 'pg';
import {OperatorError} from '../operator-error.ts';
import {isLoopback} from '../settings.ts';
import {databaseOn, type Database} from './database.ts';

const OLDEST_VERSION = 15;
/** A process that hangs in a transaction must not hold its locks against the others. */
const RELEASE_LOCKS = `SET idle_in_transaction_session_timeout = '1min';`;

const TLS_FAILURE = /SSL|certificate/;
const TLS_ADVICE =
  ' Add sslrootcert=FILE to DATABASE_URL for a private certificate, or sslmode=disable on a network that you trust.';

function unusable(error: unknown): OperatorError {
  const {message, code} = error as NodeJS.ErrnoException;
  const advice = TLS_FAILURE.test(message) ? TLS_ADVICE : '';
  return new OperatorError(`The database at DATABASE_URL cannot be used: ${message || code}.${advice}`);
}

/** Only a default: the driver prefers what the URL says. The client is never connected, and only reads the URL. */
function needsTls(url: string): boolean {
  try {
    const {host} = new pg.Client(url);
    return !host.startsWith('/') && !isLoopback(host);
  } catch (error) {
    throw unusable(error);
  }
}

export async function openPostgres(url: string, poolSize = 10): Promise<Database> {
  const database = databaseOn(
    {
      connectionString: url,
      ssl: needsTls(url) || undefined,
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
    throw unusable(error);
  }
}
