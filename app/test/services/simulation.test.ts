/** `HISTORIES=5000` runs more of them, and `FIRST_SEED=n HISTORIES=1` replays one. */
import {runHistories} from './simulation/run';

const histories = Number(process.env.HISTORIES ?? 100);
const firstSeed = Number(process.env.FIRST_SEED ?? 1);

test(
  `in ${histories} histories of faults, every phone ends equal to the server and no change or text is lost`,
  async () => {
    const {seen, failures} = await runHistories(firstSeed, histories);
    expect(failures).toEqual([]);
    if (histories >= 100) {
      expect(Object.keys(seen).filter(event => seen[event] >= 3)).toEqual(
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
