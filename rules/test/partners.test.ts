import fc from 'fast-check';
import {bestPartnersFirst, rankPartners} from '../src/index.ts';

const fit = (userId, fields = {}) => ({
  userId,
  displayName: userId,
  distanceKm: null,
  overlap: null,
  sharesLanguage: false,
  availabilityKnown: true,
  ...fields,
});

test.each([
  [{distanceKm: 0, overlap: 1, sharesLanguage: true}, 1],
  [{distanceKm: 7.5, overlap: 0}, 0.2],
  [{distanceKm: 15, overlap: 0.25}, 0.1],
  [{distanceKm: 400, overlap: 0, sharesLanguage: true}, 0.2],
  [{distanceKm: null, overlap: 0}, 0.2],
  [{distanceKm: 15, overlap: null}, 0.2],
])('scores %j as %d', (fields, score) => {
  expect(rankPartners([fit('x', fields)])[0].score).toBeCloseTo(score);
});

test('lists a member with no availability last, however near they live', () => {
  const ranked = rankPartners([
    fit('neighbour', {distanceKm: 0, sharesLanguage: true, availabilityKnown: false}),
    fit('far', {distanceKm: 14, overlap: 0}),
    fit('near', {distanceKm: 1, overlap: 1}),
  ]);
  expect(ranked.map(partner => partner.userId)).toEqual(['near', 'far', 'neighbour']);
});

test('breaks a tie by name, as the user’s language orders names', () => {
  const ranked = rankPartners([fit('Åsa'), fit('Zack'), fit('Örjan', {overlap: 1})]);
  expect(bestPartnersFirst(ranked, new Intl.Collator('sv').compare).map(({userId}) => userId)).toEqual([
    'Örjan',
    'Zack',
    'Åsa',
  ]);
});

test('gives one order for any shuffle, and discloses no distance', () => {
  const fits = fc.uniqueArray(
    fc.record({
      userId: fc.uuid(),
      displayName: fc.constantFrom('Ana', 'Ben'),
      distanceKm: fc.constantFrom(null, 0, 7.5, 30),
      overlap: fc.constantFrom(null, 0, 0.5, 1),
      sharesLanguage: fc.boolean(),
      availabilityKnown: fc.boolean(),
    }),
    {selector: ({userId}) => userId, minLength: 1},
  );
  fc.assert(
    fc.property(fits, list => {
      const ranked = rankPartners(list);
      expect(rankPartners([...list].reverse())).toEqual(ranked);
      expect(ranked[0]).not.toHaveProperty('distanceKm');
    }),
    {seed: 1},
  );
});
