import fc from 'fast-check';
import {v4} from 'uuid';

/** The same seed gives the same throws. */
export function diceFor(seed: number) {
  const [throws] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), {seed, numRuns: 1});
  const below = (limit: number): number => throws.next().value % limit;
  return {
    below,
    oneIn: (odds: number) => below(odds) === 0,
    pick: <T>(choices: readonly T[]): T | undefined => choices[below(choices.length || 1)],
    uuid: () => v4({random: Uint8Array.from({length: 16}, () => below(256))}),
  };
}
