import fc from 'fast-check';
import {blocksCovered, covers, DAY_BLOCKS, outsideBlocks, toggleBlock} from '../src/index.ts';

const weekday = fc.integer({min: 0, max: 1});
const halfHour = fc.integer({min: 0, max: 48}).map(step => step * 30);
const anyRange = fc
  .tuple(weekday, halfHour, halfHour)
  .filter(([, a, b]) => a !== b)
  .map(([weekday, a, b]) => ({weekday, startMin: Math.min(a, b), endMin: Math.max(a, b)}));
const block = fc
  .tuple(weekday, fc.constantFrom(...DAY_BLOCKS))
  .map(([weekday, {startMin, endMin}]) => ({weekday, startMin, endMin}));
const ranges = fc.array(fc.oneof(anyRange, block), {maxLength: 6});
const holds = (...args) => fc.assert(fc.property(...args), {seed: 1, numRuns: 300});

/** The plain meaning of a list of ranges: which half hours of the week it holds. */
const halfHoursIn = list =>
  Array.from({length: 7 * 48}, (_, index) => index).filter(index =>
    list.some(
      range => range.weekday * 1440 + range.startMin <= index * 30 && index * 30 < range.weekday * 1440 + range.endMin,
    ),
  );

test('a block is covered when each of its half hours is', () => {
  holds(ranges, block, (list, cell) => {
    expect(covers(list, cell)).toBe(halfHoursIn([cell]).every(index => halfHoursIn(list).includes(index)));
  });
});

test('a tap flips its cell, and changes no time outside it', () => {
  holds(ranges, block, (list, cell) => {
    const outside = times => halfHoursIn(times).filter(index => !halfHoursIn([cell]).includes(index));
    const after = toggleBlock(list, cell);
    expect(covers(after, cell)).toBe(!covers(list, cell));
    expect(outside(after)).toEqual(outside(list));
    expect(after.filter(range => range.startMin >= range.endMin)).toEqual([]);
  });
});

test('ticking a cell and unticking it brings back the ranges that no cell shows', () => {
  holds(ranges, block, (list, cell) => {
    fc.pre(!covers(list, cell));
    expect(toggleBlock(toggleBlock(list, cell), cell)).toEqual(list);
  });
});

test('the ticked cells and the times listed beside them are together the whole', () => {
  holds(ranges, list => {
    expect(halfHoursIn([...blocksCovered(list), ...outsideBlocks(list)])).toEqual(halfHoursIn(list));
  });
});
