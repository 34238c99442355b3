import {
  addDays,
  calendarEvent,
  MOST_REMINDERS,
  namesakeFinder,
  remindersFor,
  suggestBestTime,
  weeksAfter,
} from '../src/index.ts';

const WEDNESDAY = '2027-01-06';

test.each([
  ['the appointment’s time, on its day', '2027-01-06T10:41', 1, '2027-01-06T10:30', '2027-01-13T10:30'],
  ['the visit’s time, when the appointment was missed', '2027-01-06T10:41', 1, '2027-01-02T18:00', '2027-01-13T10:45'],
  ['the visit’s time, when the appointment has none', '2027-01-06T10:07', 2, WEDNESDAY, '2027-01-20T10:00'],
  ['no time, where there was none', WEDNESDAY, 1, null, '2027-01-13'],
  ['never the day after', '2027-01-06T23:58', 1, null, '2027-01-13T23:45'],
  ['never in the past', '2026-12-19T09:00', 1, null, '2027-01-09T09:00'],
])('the same time next week is %s', (_, visitedAt, weeks, appointment, expected) => {
  expect(weeksAfter(visitedAt, weeks, appointment, WEDNESDAY)).toBe(expected);
});

test('a best time is offered after two meetings in one part of the week, unless it is known or as often missed', () => {
  const call = (outcome, weeksAgo, time = 'T10:15') => ({outcome, visitedAt: addDays(WEDNESDAY, -7 * weeksAgo) + time});
  const block = {weekday: 3, startMin: 480, endMin: 720};
  const twice = [call('met', 1), call('met', 2, 'T11:59'), call('not_home', 3), call('not_home', 3, 'T12:00')];
  expect(suggestBestTime(twice, [])).toEqual({block, met: 2});
  expect(suggestBestTime(twice, [block])).toBeNull();
  expect(suggestBestTime([...twice, call('not_home', 4)], [])).toBeNull();
  expect(suggestBestTime([call('met', 1), call('met', 1, 'T11:00'), call('met', 2, '')], [])).toBeNull();
});

test.each([
  [true, 'maria', '12, mill ln.'],
  [true, 'María G', 'Mill Lane'],
  [true, 'Maria', 'Near the bridge', 51.5001],
  [false, 'Maria', 'Near the bridge', 51.501],
  [false, 'Maria', '14 Mill Lane'],
  [false, 'Maria', 'Quarry Lane'],
  [false, 'Marian', '12 Mill Lane'],
  [false, 'Maria', ''],
  [false, '', '12 Mill Lane'],
])('María of 12 Mill Lane is a namesake (%s) of "%s" at "%s"', (same, alias, locationText, lat = null) => {
  const find = namesakeFinder([{rv: {alias: 'María', locationText: '12 Mill Lane', lat: 51.5, lng: 0}}]);
  expect(find({alias, locationText, lat, lng: lat && 0})).toHaveLength(Number(same));
});

test('a timed call is announced an hour before, each booked day in its morning, and a missed one not at all', () => {
  const whens = ['2027-01-05T10:00', '2027-01-06T09:00', '2027-01-06T18:00', '2027-01-08', '2027-01-09T00:30'];
  const reminders = remindersFor(
    whens.map(when => ({rvId: 'a', when})),
    '2027-01-06T12:00',
  );
  expect(reminders.map(({at, count}) => [at, count])).toEqual([
    ['2027-01-06T07:30', 2],
    ['2027-01-06T17:00', undefined],
    ['2027-01-08T07:30', 1],
    ['2027-01-08T23:30', undefined],
    ['2027-01-09T07:30', 1],
  ]);
});

test('of more reminders than a phone holds, the nearest are kept', () => {
  const calls = Array.from({length: 100}, (_, days) => ({rvId: 'a', when: `${addDays(WEDNESDAY, days)}T10:00`}));
  const reminders = remindersFor(calls.reverse(), `${WEDNESDAY}T06:00`);
  expect(reminders).toHaveLength(MOST_REMINDERS);
  expect(reminders.at(-1).at).toBe(`${addDays(WEDNESDAY, MOST_REMINDERS / 2 - 1)}T09:00`);
});

test('a calendar event keeps the door’s clock, and fills the day when there is no time', () => {
  const lines = when => calendarEvent({rvId: 'a', when}, 'Call, again', '2027-01-06T12:00:00.000Z').split('\r\n');
  expect(lines('2027-01-31T23:45')).toEqual(
    expect.arrayContaining(['DTSTART:20270131T234500', 'DTEND:20270201T001500', 'SUMMARY:Call\\, again']),
  );
  expect(lines('2027-01-31')).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20270131', 'DTEND;VALUE=DATE:20270201', 'DTSTAMP:20270106T120000Z']),
  );
});
