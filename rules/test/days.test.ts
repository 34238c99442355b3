import {execFileSync} from 'node:child_process';
import fc from 'fast-check';
import {addDays, daysBetween, isDay, isWallClock} from '../src/index.ts';

test.each([
  ['2027-01-05T23:59', '2027-01-06T00:01', 1],
  ['2027-01-06T00:00', '2027-01-06T23:59', 0],
  ['2028-02-28', '2028-03-01', 2],
  ['2027-02-28', '2027-03-01', 1],
  ['2027-03-27', '2027-03-29', 2],
  ['2027-01-01', '2026-12-31', -1],
])('from %s to %s is %i calendar days', (from, to, days) => {
  expect(daysBetween(from, to)).toBe(days);
});

test('adding days and counting them undo each other', () => {
  const offsets = fc.integer({min: -20_000, max: 20_000});
  fc.assert(
    fc.property(offsets, offsets, (start, days) => {
      const from = addDays('2027-01-06', start);
      return isDay(addDays(from, days)) && daysBetween(from, addDays(from, days)) === days;
    }),
    {seed: 1},
  );
});

test.each([
  ['Pacific/Auckland', '2027-02-01'],
  ['America/Los_Angeles', '2027-01-31'],
])('in %s the day is the local one, and a change of the clocks costs no day', (TZ, today) => {
  const script = `import {daysBetween, localDay} from '${new URL('../src/index.ts', import.meta.url)}';
    console.log(localDay(new Date('2027-01-31T12:00Z')), daysBetween('2027-03-01', '2027-04-30T00:30'))`;
  const args = ['--import', 'tsx', '--input-type=module', '--eval', script];
  expect(execFileSync(process.execPath, args, {env: {TZ}, encoding: 'utf8'})).toBe(`${today} 60\n`);
});

test.each(['2028-02-29', '2027-01-06T00:00', '2027-01-06T23:59'])('%s is a wall-clock value', text => {
  expect(isWallClock(text)).toBe(true);
});

test.each(['', '2027-02-29', '2027-13-01', '2027-1-6', '0027-01-06', '2027-01-06T24:00', '2027-01-06T10:00Z'])(
  '%j is not a wall-clock value',
  text => {
    expect(isWallClock(text)).toBe(false);
  },
);
