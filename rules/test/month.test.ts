import fc from 'fast-check';
import {dropKept, keepShares, OUTCOMES, talliesOf} from '../src/index.ts';

const ME = 'me';
const MONTHS = ['2026-11', '2026-12', '2027-01'];
const visit = (visitedAt: string, fields = {}) => ({
  publisherId: ME,
  outcome: 'met',
  isStudy: false,
  visitedAt,
  ...fields,
});
const study = (visitedAt: string, fields = {}) => visit(visitedAt, {isStudy: true, ...fields});
const record = (id: string, visits = [], fields = {}, transfers = []) => ({
  rv: {id, ownerId: ME, createdOn: '2020-01-01', ...fields},
  visits,
  transfers,
});
const totals = (records, kept = {}, months = MONTHS, userId = ME) =>
  talliesOf(records, kept, userId, months).map(figures =>
    Object.fromEntries(Object.entries(figures).map(([figure, {total}]) => [figure, total])),
  );

const days = fc.constantFrom('2026-10-31', '2026-11-01', '2026-11-30', '2026-12-31', '2027-01-01', '2027-02-01');
const someone = fc.constantFrom(ME, ME, 'other', null);
const visits = fc.record({
  visitedAt: fc.tuple(days, fc.constantFrom('', 'T00:00', 'T23:59')).map(parts => parts.join('')),
  publisherId: someone,
  outcome: fc.constantFrom(...OUTCOMES),
  isStudy: fc.boolean(),
});
const lists = fc
  .array(fc.tuple(fc.array(visits, {maxLength: 8}), fc.record({createdOn: days, ownerId: someone})), {maxLength: 10})
  .map(all => all.map(([made, fields], index) => record(`${index}`, made, fields)));

test('three studies with one person and one with another are two', () => {
  const records = [
    record('Thanh', [study('2027-01-20'), study('2027-01-13'), study('2027-01-06')]),
    record('Abena', [study('2027-01-31T23:59')]),
    record('with the holder', [study('2027-01-06', {publisherId: 'other'})]),
    record('last month', [study('2026-12-31T23:59')]),
  ];
  const [{studies}] = talliesOf(records, {}, ME, ['2027-01']);
  expect(studies.total).toBe(2);
  expect(studies.people.map(({record: {rv}}) => rv.id)).toEqual(['Thanh', 'Abena']);
});

test('each figure agrees with its plain restatement', () => {
  fc.assert(
    fc.property(lists, records => {
      const plain = MONTHS.map(month => {
        const mine = one => one.visits.filter(made => made.publisherId === ME && made.visitedAt.startsWith(month));
        const met = one => mine(one).filter(made => made.outcome === 'met');
        return {
          studies: records.filter(one => met(one).some(made => made.isStudy)).length,
          met: records.filter(one => met(one).length > 0).length,
          added: records.filter(({rv}) => rv.ownerId === ME && rv.createdOn.startsWith(month)).length,
          notHome: records.flatMap(mine).filter(made => made.outcome === 'not_home').length,
        };
      });
      expect(totals(records)).toEqual(plain);
    }),
    {seed: 1, numRuns: 300},
  );
});

test('no figure changes however RVs leave and come back', () => {
  fc.assert(
    fc.property(lists, fc.array(fc.nat()), (records, moves) => {
      const here = new Set(records);
      let kept = {};
      for (const moved of moves.map(move => records[move % records.length]).filter(Boolean)) {
        if (here.delete(moved)) {
          kept = keepShares(kept, [moved], ME);
        } else {
          here.add(moved);
        }
        expect(totals(here, kept)).toEqual(totals(records));
      }
    }),
    {seed: 2, numRuns: 200},
  );
});

test('a new return visit stays with whoever added it, through any hand-overs', () => {
  const handed = (fromId: string, state = 'completed', kind = 'permanent') => ({fromId, state, kind});
  const transfers = [handed('third', 'completed', 'temporary'), handed('second'), handed(ME), handed(ME, 'declined')];
  const rosa = record('Rosa', [], {ownerId: 'third', createdOn: '2027-01-02'}, transfers);
  expect([ME, 'second', 'third'].map(who => totals([rosa], {}, ['2027-01'], who)[0].added)).toEqual([1, 0, 0]);
});

test('what is kept is months and counts, is replaced when the RV leaves again, and can be dropped', () => {
  const id = '5f0c2a52-7d0e-4c55-9d53-0123456789ab';
  const rosa = record(id, [study('2027-01-06T10:30', {topic: 'Psalm 37'})], {alias: 'Rosa', ownerId: 'other'});
  const kept = keepShares({}, [rosa, record('never mine', [], {ownerId: 'other'})], ME);
  expect(kept).toEqual({'0123456789ab': {'2027-01': {studies: 1, met: 1}}});
  expect(totals([], keepShares(kept, [{...rosa, visits: []}], ME))[2].studies).toBe(0);
  expect(totals([], dropKept(kept, {keys: ['0123456789ab'], month: '2027-01', figure: 'studies'}))[2]).toMatchObject({
    studies: 0,
    met: 1,
  });
});
