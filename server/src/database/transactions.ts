import type pg from 'pg';

/** A call with `values` is prepared. One without may hold several statements, and gives the rows of the last. */
export type Query = <Row>(text: string, values?: unknown[]) => Promise<Row[]>;
/** `work` may run again after a deadlock, so it must change nothing outside the database. */
export type Transaction = <T>(work: (query: Query) => Promise<T>) => Promise<T>;

export interface Transactions {
  /** Bypasses the policies. For the job and backups, whose statements may take any time. */
  unrestricted: Transaction;
  /** Bypasses the policies, within a request's time limit. */
  forSignIn: Transaction;
  /** Bound by the policies, as that user. */
  asMember(userId: string): Transaction;
  /** One unrestricted statement in one round trip, with no `app.now`. */
  lookUp: Query;
}

/** The database cannot be reached or cannot work just now. The same request may succeed later. */
export class DatabaseUnavailable extends Error {
  override name = 'DatabaseUnavailable';
}

const REQUEST_TIMEOUT_MS = 20_000;
const ATTEMPTS = 5;
const MOST_PREPARED = 500;
const CONFLICT = /^(40001|40P01)$/;
/** Connection faults, exhausted resources, shutdowns and timeouts, I/O errors, and a primary that became a standby. */
const OUTAGE = /^(08|53|57|58|25006)/;

const sqlState = (error: unknown): string => {
  const {severity, code} = Object(error) as Partial<pg.DatabaseError>;
  return (severity && code) || '';
};

const statementNames = new Map<string, string>();

function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

async function send(
  client: pg.PoolClient,
  timeout: number | undefined,
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const statement = {text, values, name: values && statementName(text), query_timeout: timeout};
  try {
    const result: pg.QueryResult | pg.QueryResult[] = await client.query(statement);
    return Array.isArray(result) ? result.at(-1) : result;
  } catch (error) {
    const state = sqlState(error);
    throw state && !OUTAGE.test(state) ? error : new DatabaseUnavailable('A query got no answer.', {cause: error});
  }
}

export function transactionsOn(pool: pg.Pool): Transactions {
  async function withClient<T>(use: (client: pg.PoolClient) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new DatabaseUnavailable('No connection to the database.', {cause});
    });
    let broken = false;
    try {
      return await use(client);
    } catch (error) {
      broken = error instanceof DatabaseUnavailable;
      throw error;
    } finally {
      client.release(broken);
    }
  }

  function attempt<T>(
    opening: (client: pg.PoolClient) => string,
    timeout: number | undefined,
    work: (query: Query) => Promise<T>,
  ): Promise<T> {
    return withClient(async client => {
      let open = true;
      const query: Query = async (text, values) => {
        // By now the connection would be unrestricted, or another user's.
        if (!open) {
          throw new Error('A query outlived its transaction.');
        }
        return (await send(client, timeout, text, values)).rows;
      };
      try {
        await query(`BEGIN; SET LOCAL app.now = '${new Date().toISOString()}'; ${opening(client)}`);
        const result = await work(query).finally(() => (open = false));
        if ((await send(client, timeout, 'COMMIT')).command !== 'COMMIT') {
          throw new Error('A transaction went on after one of its statements had failed.');
        }
        return result;
      } catch (error) {
        if (!(error instanceof DatabaseUnavailable)) {
          await send(client, timeout, 'ROLLBACK');
        }
        throw error;
      }
    });
  }

  const transaction =
    (opening: (client: pg.PoolClient) => string, timeout?: number): Transaction =>
    async work => {
      for (let left = ATTEMPTS - 1; ; left--) {
        try {
          return await attempt(opening, timeout, work);
        } catch (error) {
          if (!CONFLICT.test(sqlState(error))) {
            throw error;
          }
          if (left === 0) {
            throw new DatabaseUnavailable('A transaction kept colliding with others.', {cause: error});
          }
        }
      }
    };

  return {
    unrestricted: transaction(() => ''),
    forSignIn: transaction(() => '', REQUEST_TIMEOUT_MS),
    asMember: userId =>
      transaction(
        client => `SET LOCAL app.user_id = ${client.escapeLiteral(userId)}; SET LOCAL ROLE rv_member`,
        REQUEST_TIMEOUT_MS,
      ),
    lookUp: (text, values) => withClient(async client => (await send(client, REQUEST_TIMEOUT_MS, text, values)).rows),
  };
}
