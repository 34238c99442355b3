import fc from 'fast-check';
import {
  addDays,
  addMonths,
  bookedCounts,
  doorState,
  INTEREST_LEVELS,
  kmBetween,
  lastDatesOf,
  OUTCOMES,
  placeOf,
  plannedVisit,
  planOf,
  weekdayOf,
  weekOf,
} from '../src/index.ts';

/** A Wednesday. */
const today = '2027-01-06';
const day = (fromToday: number) => addDays(today, fromToday);
const PLANNED_AT = '2026-01-01T00:00:00.000Z';
const visit = (visitedAt: string, outcome = 'met') => ({visitedAt, outcome, createdAt: '2027-01-06T12:00:00.000Z'});
const homeOn = (...weekdays: number[]) => weekdays.map(weekday => ({weekday, startMin: 480, endMin: 720}));

const record = (id: string, fields = {}, visits = []) => ({
  rv: {
    ...{id, alias: id, interest: 50, status: 'active', createdOn: day(-10), nextVisitAt: null, bestTimes: []},
    ...{lat: null, lng: null, plannedAt: PLANNED_AT, updatedAt: PLANNED_AT},
    ...fields,
    ...lastDatesOf(visits),
  },
  visits: visits.toSorted((a, b) => b.visitedAt.localeCompare(a.visitedAt)),
});
const visited = (one, made, fields = {}) => record(one.rv.id, {...one.rv, ...fields}, [made, ...one.visits]);

const names = (records, options = {}) =>
  Object.fromEntries(
    Object.entries(planOf(records, {day: today, today, ...options}))
      .filter(([, rows]) => rows.length > 0)
      .map(([section, rows]) => [section, rows.map(({rvId}) => rvId)]),
  );

const lists = fc
  .array(
    fc.record({
      interest: fc.constantFrom(...INTEREST_LEVELS),
      status: fc.constantFrom('active', 'active', 'dormant', 'archived'),
      nextVisitAt: fc.option(
        fc
          .tuple(fc.integer({min: -3, max: 3}), fc.constantFrom('', 'T09:30', 'T18:00'))
          .map(([days, time]) => day(days) + time),
        {freq: 2},
      ),
      bestTimes: fc.uniqueArray(fc.nat(6), {maxLength: 2}).map(weekdays => homeOn(...weekdays)),
      lat: fc.option(fc.integer({min: -89, max: 89}), {freq: 3}),
      lng: fc.integer({min: -180, max: 180}),
      visits: fc.array(
        fc.tuple(fc.integer({min: -40, max: -1}), fc.constantFrom(...OUTCOMES)).map(([at, how]) => visit(day(at), how)),
        {maxLength: 3},
      ),
    }),
    {minLength: 1, maxLength: 12},
  )
  .map(all => all.map(({visits, ...fields}, index) => record(`${index}`, fields, visits)));
const days = fc.integer({min: -3, max: 3}).map(day);

test('a day holds its bookings by time, then the overdue, then those usually home, by priority', () => {
  const records = [
    record('any time', {nextVisitAt: today, interest: 100}),
    record('evening', {nextVisitAt: `${today}T18:00`}),
    record('midnight', {nextVisitAt: `${today}T00:00`}),
    record('missed', {nextVisitAt: `${day(-1)}T18:00`}, [visit(day(-1), 'not_home')]),
    record('kept', {nextVisitAt: day(-2)}, [visit(day(-2))]),
    record('home', {bestTimes: homeOn(3)}),
    record('keen', {bestTimes: homeOn(3), interest: 75}),
    record('booked for Friday', {bestTimes: homeOn(3), nextVisitAt: day(2)}),
    record('said no', {bestTimes: homeOn(3)}, [visit(day(-2), 'not_home'), visit(day(-9), 'declined')]),
    record('archived', {nextVisitAt: today, bestTimes: homeOn(3), status: 'archived'}),
  ];
  expect(names(records)).toEqual({
    booked: ['midnight', 'evening', 'any time'],
    overdue: ['missed'],
    usuallyHome: ['keen', 'home'],
  });
  expect(names(records, {day: day(2)})).toEqual({booked: ['booked for Friday'], overdue: ['missed']});
  expect(names(records, {day: day(-2)})).toEqual({visited: ['kept', 'said no']});
});

test('an empty day offers the top of the priority list', () => {
  const records = [25, 100, 50, 75, 25, 50].map((interest, index) => record(`${interest}-${index}`, {interest}));
  expect(names([...records, record('booked', {interest: 100, nextVisitAt: day(1)})])).toEqual({
    suggested: ['100-1', '75-3', '50-2', '50-5', '25-0'],
  });
});

test('nobody is listed twice, no owed call is missed, and any shuffle gives one plan', () => {
  const shuffles = lists.chain(all => fc.tuple(fc.constant(all), fc.shuffledSubarray(all, {minLength: all.length})));
  fc.assert(
    fc.property(shuffles, days, ([records, shuffled], chosen) => {
      const plan = names(records, {day: chosen});
      const listed = Object.values(plan).flat();
      const owed = records.filter(one => {
        const planned = plannedVisit(one);
        return planned && (planned.startsWith(chosen) || (planned < today && chosen >= today));
      });
      expect(new Set(listed).size).toBe(listed.length);
      expect([...(plan.booked ?? []), ...(plan.overdue ?? [])].sort()).toEqual(owed.map(({rv}) => rv.id).sort());
      expect(names(shuffled, {day: chosen})).toEqual(plan);
    }),
    {seed: 1, numRuns: 300},
  );
});

test('dealing with a row moves no row, and the figure under each day is the length of its Booked', () => {
  const changes = fc.record(
    {nextVisitAt: fc.option(days), interest: fc.constantFrom(...INTEREST_LEVELS), status: fc.constant('archived')},
    {requiredKeys: []},
  );
  const doors = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...OUTCOMES), changes), {maxLength: 4});
  fc.assert(
    fc.property(lists, doors, (morning, knocks) => {
      const plan = names(morning);
      const listed = Object.values(plan).flat();
      const places = Object.fromEntries(morning.map(({rv}) => [rv.id, placeOf(rv)]));
      const records = knocks.reduce(
        (all, [pick, outcome, fields]) =>
          all.map(one =>
            one.rv.id === listed[pick % listed.length] ? visited(one, visit(`${today}T10:00`, outcome), fields) : one,
          ),
        morning,
      );
      expect(names(records, {places})).toEqual(plan);
      const counts = bookedCounts(records, {today, places});
      for (const each of weekOf(today, 0)) {
        expect(counts.get(each)).toBe(names(records, {day: each, places}).booked?.length);
      }
    }),
    {seed: 2, numRuns: 300},
  );
});

test('nearest first only reorders each section, with those who have no pin last', () => {
  fc.assert(
    fc.property(lists, days, (records, chosen) => {
      const plain = planOf(records, {day: chosen, today});
      const near = planOf(records, {day: chosen, today, from: {lat: 52, lng: 179}});
      for (const [section, rows] of Object.entries(near)) {
        const distances = rows.map(({km}) => km ?? Number.MAX_VALUE);
        expect(distances).toEqual(distances.toSorted((a, b) => a - b));
        expect(rows.map(({rvId}) => rvId).sort()).toEqual(plain[section].map(({rvId}) => rvId).sort());
      }
    }),
    {seed: 3},
  );
  expect(kmBetween({lat: 51.5074, lng: -0.1278}, {lat: 48.8566, lng: 2.3522})).toBeCloseTo(343.6, 0);
  expect(kmBetween({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5})).toBeCloseTo(111.2, 0);
});

test('a row is ticked by an answer, and stays open after not home or for a second call that day', () => {
  const rosa = record('Rosa', {nextVisitAt: today});
  const knocked = visited(rosa, visit(`${today}T10:00`, 'not_home'));
  const state = (one, chosen = today) => doorState(one, chosen, today);
  expect(state(rosa)).toEqual({rebooked: false});
  expect(state(knocked)).toEqual({knockedAt: `${today}T10:00`, rebooked: false});
  expect(state(visited(knocked, visit(today)))).toEqual({answer: 'met', rebooked: false});

  const nextWeek = visited(rosa, visit(today), {nextVisitAt: day(7)});
  expect([state(nextWeek), state(nextWeek, day(7))]).toEqual([{answer: 'met', rebooked: true}, {rebooked: false}]);
  const evening = {nextVisitAt: `${today}T18:00`, plannedAt: '2027-01-06T12:01:00.000Z'};
  expect(state(visited(rosa, visit(today), evening))).toEqual({rebooked: true});
});

test('a week starts on the day asked for, and months step over the turn of a year', () => {
  fc.assert(
    fc.property(fc.integer({min: -800, max: 800}).map(day), fc.nat(6), (any, first) => {
      const week = weekOf(any, first);
      expect(week).toContain(any);
      expect(week.map(weekdayOf)).toEqual(week.map((_, index) => (first + index) % 7));
    }),
    {seed: 4},
  );
  expect([weekdayOf(`${today}T23:59`), addMonths('2027-01', -2), addMonths('2026-12', 14)]).toEqual([
    3,
    '2026-11',
    '2028-02',
  ]);
});
