import pg from 'pg';
import type {Disk} from './disk.ts';
import {transactionsOn, type Transactions} from './transactions.ts';

/** The embedded engine and a PostgreSQL server look alike from here on. */
export interface Database extends Transactions {
  pool: pg.Pool;
  /** Known only for the embedded database. */
  disk?: Disk;
  /** Does what the engine does not do for itself after the job. */
  tidy(): Promise<void>;
  close(): Promise<void>;
}

// JIT compiling a policy's plan takes far longer than running it. The path is the one that the definer functions
// pin, so that calling them does not make PostgreSQL check its cached plans again.
const SESSION = `
  SET jit = off; SET timezone = 'UTC'; SET datestyle = 'ISO'; SET search_path = public, pg_temp;
  SET default_transaction_isolation = 'read committed'`;

const ignore = (): void => {};

export function databaseOn(config: pg.PoolConfig, firstStatements = ''): Database {
  const pool = new pg.Pool({...config, onConnect: client => client.query(firstStatements + SESSION)});
  // A lost connection fails its own query and leaves the pool. With no listener it would also end the process.
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return {...transactionsOn(pool), pool, tidy: async () => {}, close: () => pool.end()};
}
