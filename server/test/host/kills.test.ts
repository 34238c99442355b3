/** KILLS=20 makes the long run, and SEED another one. */
import {randomUUID} from 'node:crypto';
import {readdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {change} from '../support/changes.ts';
import {bearer, launch, placeEmptyDatabase, rvIds, saveRv, startCommand} from '../support/index.ts';
import {filesHolding, scratchPaths, times} from './helpers.ts';

const KILLS = Number(process.env.KILLS ?? 3);
const SEED = Number(process.env.SEED ?? 1);
const scratch = scratchPaths();

test(
  `${KILLS} kills, during writes, the job and the backup, lose nothing acknowledged and leave no deleted text`,
  async () => {
    const env = {DATA_DIR: scratch(), BACKUP_DIR: scratch()};
    const tables = path.join(env.DATA_DIR, 'database/base');
    const tableFiles = () => readdirSync(tables, {recursive: true});
    await placeEmptyDatabase(env.DATA_DIR);
    let server = await startCommand(env);
    const [keeper, leaver] = [await server.signIn('ann@example.org'), await server.signIn('leaver@example.org')];
    const as = ({accessToken}) => bearer(server.url, accessToken);
    // Random text, which is not compressed out of the search's sight.
    const secret = () => ({notes: `gone-marker ${times(30, () => randomUUID()).join(' ')}`});
    const changes = times(1500, () =>
      change('create', 'returnVisit', undefined, {alias: 'A', locationText: 'B', ...secret()}),
    );
    await leaver.post('/sync', {sentAt: changes[0].updatedAt, changes});
    const kept = [await saveRv(keeper)];

    async function killDuringWrites(chance: number) {
      const ann = as(keeper);
      const keep = async () => kept.push(await saveRv(ann));
      const remove = async () => ann.delete(`/rvs/${await saveRv(ann, secret())}`);
      const writing = [keep, keep, remove].map(async write => {
        for (;;) {
          await write();
        }
      });
      await Promise.all([Promise.allSettled(writing), sleep(20 + 300 * chance).then(() => server.stop('SIGKILL'))]);
    }

    /** Waits for the first large file that the start makes: a table's rewrite, or its copy for the backup. */
    async function killDuringStart(chance: number, name: RegExp) {
      await server.stop();
      rmSync(env.BACKUP_DIR, {recursive: true, force: true});
      const before = new Set(tableFiles());
      const isLarge = file => statSync(path.join(tables, file), {throwIfNoEntry: false})?.size > 1e6 * (0.2 + chance);
      const {child, output, ended} = launch([], env);
      while (!output.stdout && !tableFiles().some(file => !before.has(file) && name.test(file) && isLarge(file))) {
        await sleep(1);
      }
      child.kill('SIGKILL');
      await ended;
    }

    const kinds = [
      chance => killDuringStart(chance, /\/\d+$/),
      killDuringWrites,
      chance => killDuringStart(chance, /\/t\d+_\d+$/),
    ];
    for (const [round, percent] of fc.sample(fc.noBias(fc.nat(100)), {seed: SEED, numRuns: KILLS}).entries()) {
      await kinds[round % kinds.length](percent / 100);
      server = await startCommand(env);
    }

    const present = await rvIds(as(keeper));
    expect(present).toEqual(expect.arrayContaining(kept));
    expect(await rvIds(as(leaver))).toHaveLength(changes.length);
    expect(filesHolding(env.DATA_DIR, 'gone-marker')).not.toEqual([]);
    // A write that was never acknowledged may be there too.
    for (const id of present.filter(each => !kept.includes(each))) {
      await as(keeper).delete(`/rvs/${id}`);
    }
    expect((await as(leaver).delete('/me')).status).toBe(204);
    await server.stop('SIGKILL');
    await (await startCommand(env)).stop();
    expect(filesHolding(env.DATA_DIR, 'gone-marker')).toEqual([]);
    expect(readdirSync(env.BACKUP_DIR)).toEqual([expect.stringMatching(/Z\.backup$/)]);
  },
  120_000 + KILLS * 60_000,
);
