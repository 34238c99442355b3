import fc from 'fast-check';
import {addDays, dueState, OUTCOMES, owedVisit} from '../src/index.ts';

const TODAY = '2027-01-06';
const day = (fromToday: number) => addDays(TODAY, fromToday);
const [BEFORE, PLANNED_AT, AFTER] = ['08', '09', '10'].map(hour => `${TODAY}T${hour}:00:00.000Z`);
const visit = (outcome, visitedAt, createdAt = AFTER) => ({outcome, visitedAt, createdAt});
const record = (nextVisitAt, visits = [], rv = {}) => ({
  rv: {status: 'active', nextVisitAt, plannedAt: PLANNED_AT, updatedAt: AFTER, ...rv},
  visits,
});
const EVENING = `${TODAY}T18:00`;

test.each([
  ['no date', record(null), 'none'],
  ['tomorrow', record(day(1)), 'upcoming'],
  ['tomorrow, and met today', record(day(1), [visit('met', TODAY)]), 'upcoming'],
  ['today', record(TODAY), 'today'],
  ['earlier today', record(`${TODAY}T00:00`), 'today'],
  ['this evening, and not home this morning', record(EVENING, [visit('not_home', `${TODAY}T10:00`)]), 'today'],
  ['this evening, and met since it was booked', record(EVENING, [visit('met', TODAY)]), 'none'],
  ['this evening, booked after meeting', record(EVENING, [visit('met', TODAY, BEFORE)]), 'today'],
  ['this evening, booked on the visit’s own form', record(EVENING, [visit('met', TODAY, PLANNED_AT)]), 'today'],
  ['this evening, as 1.0.0 stored it', record(EVENING, [visit('met', TODAY)], {plannedAt: undefined}), 'today'],
  ['yesterday', record(`${day(-1)}T23:59`), 'overdue'],
  ['a year ago, and no visit since', record(day(-365), [visit('met', day(-372))]), 'overdue'],
  ['yesterday, and not home today', record(day(-1), [visit('not_home', TODAY)]), 'overdue'],
  ['yesterday, and declined today', record(day(-1), [visit('declined', TODAY)]), 'none'],
  ['yesterday, and an older visit corrected to today', record(day(-1), [visit('met', TODAY, BEFORE)]), 'none'],
  ['yesterday, but archived', record(day(-1), [], {status: 'archived'}), 'none'],
])('a next visit of %s', (_, planned, state) => {
  expect(dueState(planned, TODAY)).toBe(state);
});

test('not-homes and the order of visits never change what is owed, and one more visit never revives a plan', () => {
  const anyDay = fc.integer({min: -2, max: 2}).map(day);
  const anyVisit = fc
    .tuple(fc.constantFrom(...OUTCOMES), anyDay, fc.constantFrom(BEFORE, PLANNED_AT, AFTER))
    .map(parts => visit(...parts));
  fc.assert(
    fc.property(anyDay, fc.array(anyVisit, {maxLength: 4}), anyVisit, (planned, visits, another) => {
      const owed = owedVisit(record(planned, visits));
      const answered = visits.filter(({outcome}) => outcome !== 'not_home').reverse();
      expect(owedVisit(record(planned, answered))).toBe(owed);
      expect([null, owed]).toContain(owedVisit(record(planned, [...visits, another])));
    }),
    {seed: 1},
  );
});
