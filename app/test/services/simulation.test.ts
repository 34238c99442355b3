/** `HISTORIES=5000` runs more of them, and `FIRST_SEED=n HISTORIES=1` replays one. */
import {clock, engines, startTestServer} from '../../../server/test/support';
import {runHistory} from './simulation/history';

const histories = Number(process.env.HISTORIES ?? 200);
const firstSeed = Number(process.env.FIRST_SEED ?? 1);

let server;
beforeAll(async () => (server = await startTestServer({engine: engines.at(-1), rateLimits: false})));
afterAll(async () => {
  clock.reset();
  await server.close();
});

test(
  `in ${histories} histories of faults, every phone ends equal to the server and no change or text is lost`,
  async () => {
    const seen = {};
    for (let seed = firstSeed; seed < firstSeed + histories; seed++) {
      await runHistory(server, seed, (event, times = 1) => (seen[event] = (seen[event] ?? 0) + times)).catch(error => {
        throw new Error(`Seed ${seed}: ${error.message}`, {cause: error});
      });
    }
    if (histories >= 100) {
      expect(Object.keys(seen).filter(event => seen[event] >= 10)).toEqual(
        expect.arrayContaining([
          'app killed',
          'applied',
          'beaten',
          'captive portal',
          'change of sight',
          'clock jump',
          'disk full',
          'doubled request',
          'dropped request',
          'late commit',
          'late request',
          'late visit',
          'loan ended',
          'lost reply',
          'notSaved',
          'restore',
          'server error',
          'session ended',
          'slow request',
          'stale delete',
          'text in its field',
          'text kept beside its field',
          'text removed knowingly',
          'text under Not saved',
          'tokens expired',
          'weak link',
          'POST /sync/page',
          'POST /sync/repair',
          'work before a request arrives',
          'work during a request',
        ]),
      );
    }
  },
  60_000 + 3_000 * histories,
);
