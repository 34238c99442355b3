import type {Clock} from '../../types/platform';

export const AWAY_MINUTES = 3;
/** What a correction from the network, or a short doze, can put between the two clocks. */
const DRIFT_MS = 30_000;

/**
 * Starts timing an absence, and returns the question whether it has been too long. The wall clock can be set back, and
 * the steady one stops while a phone sleeps, so an absence is short only if both say so and agree.
 */
export function timeAbsence(clock: Clock): () => boolean {
  const [wallBefore, steadyBefore] = [clock.now().getTime(), clock.steady()];
  return () => {
    const [wall, steady] = [clock.now().getTime() - wallBefore, clock.steady() - steadyBefore];
    return Math.max(wall, steady) >= AWAY_MINUTES * 60_000 || Math.abs(wall - steady) > DRIFT_MS;
  };
}
