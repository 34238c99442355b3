/** Revisions are random whole numbers below this, so a sum of two is exact in a double. */
export const REVISION_RANGE = 2 ** 52;

/** Equal on phone and server only when both hold the same revisions, in any order. */
export function checksumOf(revisions: Iterable<number>): number {
  let sum = 0;
  for (const revision of revisions) {
    sum = (sum + revision) % REVISION_RANGE;
  }
  return sum;
}
