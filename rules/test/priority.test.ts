import fc from 'fast-check';
import {addDays, INTEREST_LEVELS, NO_FILTER, passesFilter, priorityOf, sortRecords, SORTS} from '../src/index.ts';

const TODAY = '2027-01-06';
const day = (fromToday: number) => addDays(TODAY, fromToday);
const record = (id: string, fields = {}, visits = []) => ({
  rv: {
    id,
    alias: 'Rosa',
    interest: 50,
    status: 'active',
    createdOn: TODAY,
    lastVisitAt: null,
    nextVisitAt: null,
    ...fields,
  },
  visits,
});
const order = (records, sort = 'priority', today = TODAY) => sortRecords(records, sort, today).map(({rv}) => rv.id);

// Few distinct values, so that ties are common.
const facts = fc.record({
  interest: fc.constantFrom(...INTEREST_LEVELS),
  createdAgo: fc.constantFrom(0, 25, 60, 400),
  visitedAgo: fc.option(fc.oneof(fc.constantFrom(0, 10, 25, 35, 50, 60, 61), fc.nat(200))),
  nextIn: fc.option(fc.integer({min: 0, max: 3}), {freq: 2}),
});
const lists = fc
  .array(facts, {maxLength: 40})
  .map(all => all.map((one, index) => ({...one, id: `${(index * 37) % 41}`.padStart(2, '0')})));
const recordOf = ({id, interest, createdAgo, visitedAgo, nextIn}) =>
  record(id, {
    interest,
    createdOn: day(-createdAgo),
    lastVisitAt: visitedAgo === null ? null : day(-visitedAgo),
    nextVisitAt: nextIn === null ? null : day(nextIn),
  });

/** Each order restated on plain numbers of days: the lower list of figures comes first. */
const waited = one => one.visitedAgo ?? one.createdAgo;
const byPriority = one => [-(one.interest + Math.min(waited(one), 60)), one.nextIn ?? 999, -one.interest, +one.id];
const FIGURES = {
  priority: byPriority,
  interest: one => [-one.interest, -waited(one), ...byPriority(one)],
  nextVisit: one => [one.nextIn ?? 999, ...byPriority(one)],
  // Everyone here is called Rosa.
  name: byPriority,
};

describe.each(SORTS)('the order by %s', sort => {
  test('agrees with its plain restatement', () => {
    const compare = (a, b) =>
      FIGURES[sort](a)
        .map((figure, i) => figure - FIGURES[sort](b)[i])
        .find(Boolean) ?? 0;
    fc.assert(
      fc.property(lists, all => {
        expect(order(all.map(recordOf), sort)).toEqual(all.toSorted(compare).map(({id}) => id));
      }),
      {seed: 1, numRuns: 300},
    );
  });

  test('is the same for any shuffle, and leaves its input alone', () => {
    const shuffles = lists.chain(all => fc.tuple(fc.constant(all), fc.shuffledSubarray(all, {minLength: all.length})));
    fc.assert(
      fc.property(shuffles, ([all, shuffled]) => {
        expect(order(Object.freeze(shuffled.map(recordOf)), sort)).toEqual(order(all.map(recordOf), sort));
      }),
      {seed: 2},
    );
  });

  test('never moves an RV down when its interest rises', () => {
    fc.assert(
      fc.property(lists, facts, (others, one) => {
        const places = INTEREST_LEVELS.map(interest =>
          order([...others, {...one, id: '99', interest}].map(recordOf), sort).indexOf('99'),
        );
        expect(places).toEqual(places.toSorted((a, b) => b - a));
      }),
      {seed: 3},
    );
  });
});

test.each([
  ['a visit 12 days ago, late in the day', {lastVisitAt: `${day(-12)}T23:59`}, 62],
  ['60 days', {lastVisitAt: day(-60)}, 110],
  ['61 days', {lastVisitAt: day(-61)}, 110],
  ['no visit, added 9 days ago', {createdOn: day(-9)}, 59],
  ['a visit dated tomorrow', {lastVisitAt: day(1)}, 50],
])('priority at 50%% with %s', (_, fields, priority) => {
  expect(priorityOf(record('a', fields).rv, TODAY)).toBe(priority);
});

test('a long wait outranks a higher interest by priority, but not by interest', () => {
  const records = [record('keen', {interest: 75}), record('waiting', {lastVisitAt: day(-26)})];
  expect(order(records)).toEqual(['waiting', 'keen']);
  expect(order(records, 'interest')).toEqual(['keen', 'waiting']);
});

test('by next visit, overdue comes first, and a date that a later visit settled counts as none', () => {
  const records = [
    record('settled', {nextVisitAt: day(-9), lastVisitAt: day(-2)}, [{visitedAt: day(-2), outcome: 'met'}]),
    record('evening', {nextVisitAt: `${TODAY}T18:00`}),
    record('morning', {nextVisitAt: `${TODAY}T09:30`}),
    record('overdue', {nextVisitAt: day(-1)}),
  ];
  expect(order(records, 'nextVisit')).toEqual(['overdue', 'morning', 'evening', 'settled']);
});

describe('a filter', () => {
  const records = [
    record('active', {lastMetAt: TODAY, interest: 100, progressStage: 'bible_study'}),
    // The server has not yet marked these two.
    record('dormant', {lastMetAt: day(-30), interest: 100, progressStage: 'initial'}),
    record('inactive', {lastMetAt: day(-90), progressStage: 'initial'}),
    record('archived', {status: 'archived', interest: 100, progressStage: 'initial'}),
  ];
  test.each([
    [{}, ['active', 'dormant', 'inactive']],
    [{statuses: ['dormant', 'archived']}, ['dormant', 'archived']],
    [{levels: [100]}, ['active', 'dormant']],
    [{levels: [100], stages: ['initial']}, ['dormant']],
  ])('of %j passes %j', (choices, ids) => {
    const passed = records.filter(({rv}) => passesFilter(rv, {...NO_FILTER, ...choices}, TODAY));
    expect(passed.map(({rv}) => rv.id)).toEqual(ids);
  });
});

test('names follow the alphabet of the language, whatever their case, with numbers by value', () => {
  const records = ['Zoe', 'Åke', 'flat 10', 'Émile', 'Flat 9', 'adam'].map(alias => record(alias, {alias}));
  const inOrder = language => sortRecords(records, 'name', TODAY, language).map(({rv}) => rv.alias);
  expect(inOrder('en')).toEqual(['adam', 'Åke', 'Émile', 'Flat 9', 'flat 10', 'Zoe']);
  expect(inOrder('sv')).toEqual(['adam', 'Émile', 'Flat 9', 'flat 10', 'Zoe', 'Åke']);
});
