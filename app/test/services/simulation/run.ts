import {openPostgres} from '../../../../server/src/database/postgres';
import {clock, engines, startTestServer} from '../../../../server/test/support';
import {runHistory} from './history';

/** Runs every seed, whatever becomes of the others. `seen` counts each fault and outcome. */
export async function runHistories(firstSeed: number, histories: number) {
  const server = await startTestServer({engine: engines.at(-1), rateLimits: false});
  // Putting rows back makes a connection forget its plans, so the server's own are spared that.
  const own = server.databaseUrl && (await openPostgres(server.databaseUrl, 1));
  const seen: Record<string, number> = {};
  const failures: string[] = [];
  const count = (event: string, times = 1) => (seen[event] = (seen[event] ?? 0) + times);
  for (let seed = firstSeed; seed < firstSeed + histories; seed++) {
    await runHistory(server, own || server.database, seed, count).catch(error =>
      failures.push(`Seed ${seed}: ${error.stack}`),
    );
  }
  clock.reset();
  await (own && own.close());
  await server.close();
  return {seen, failures};
}
