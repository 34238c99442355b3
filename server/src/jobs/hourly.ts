import {setTimeout as sleep} from 'node:timers/promises';
import type {Transaction} from '../database/transactions.ts';

/** A batch holds up the writers of its groups, and on the embedded database everyone, so it is kept short. */
const RETURN_VISITS_PER_BATCH = 25;
const FORGOTTEN_PER_BATCH = 2000;

async function untilDone(unrestricted: Transaction, batch: string, size: number, serving: boolean): Promise<void> {
  for (;;) {
    const start = performance.now();
    const [result] = await unrestricted(query => query<{found: boolean}>(`SELECT ${batch}($1) AS found`, [size]));
    if (!result?.found) {
      return;
    }
    if (serving) {
      // Requests get as much time as the job took. With only a turn between batches, their queue would grow.
      await sleep(performance.now() - start);
    }
  }
}

/** Ends loans, marks lapsed RVs and raises their alerts. Any number of processes may run it at any time. */
export async function runHourlyJob(unrestricted: Transaction, {serving = true} = {}): Promise<void> {
  await untilDone(unrestricted, 'private.review_next', RETURN_VISITS_PER_BATCH, serving);
  await untilDone(unrestricted, 'private.forget_old_receipts', FORGOTTEN_PER_BATCH, serving);
  await untilDone(unrestricted, 'private.forget_old_news', FORGOTTEN_PER_BATCH, serving);
}
