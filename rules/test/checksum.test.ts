import fc from 'fast-check';
import {checksumOf, REVISION_RANGE} from '../src/index.ts';

const revision = fc.noBias(fc.integer({min: 0, max: REVISION_RANGE - 1}));

test('the checksum loses no digit, in any order', () => {
  fc.assert(
    fc.property(fc.array(revision, {maxLength: 200, size: 'max'}), revisions => {
      const exact = Number(revisions.reduce((sum, one) => sum + BigInt(one), 0n) % BigInt(REVISION_RANGE));
      expect([checksumOf(revisions), checksumOf(revisions.toReversed())]).toEqual([exact, exact]);
    }),
    {seed: 1},
  );
});

test('a change to any one revision changes the checksum', () => {
  fc.assert(
    fc.property(fc.array(revision), revision, (others, one) => {
      expect(checksumOf([...others, one])).not.toBe(checksumOf([...others, (one + 1) % REVISION_RANGE]));
    }),
    {seed: 2},
  );
});
