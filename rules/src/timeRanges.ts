/** The weekly grid's view of time ranges. The API allows any range, so an edit leaves alone what no cell shows. */
import type {TimeRange} from './model.ts';

export const DAY_BLOCKS = [
  {name: 'morning', startMin: 8 * 60, endMin: 12 * 60},
  {name: 'afternoon', startMin: 12 * 60, endMin: 17 * 60},
  {name: 'evening', startMin: 17 * 60, endMin: 21 * 60},
] as const;

export const WEEK_BLOCKS: TimeRange[] = [0, 1, 2, 3, 4, 5, 6].flatMap(weekday =>
  DAY_BLOCKS.map(({startMin, endMin}) => ({weekday, startMin, endMin})),
);

export const isSameRange = (a: TimeRange, b: TimeRange): boolean =>
  a.weekday === b.weekday && a.startMin === b.startMin && a.endMin === b.endMin;

const without = (ranges: readonly TimeRange[], cut: TimeRange): TimeRange[] =>
  ranges.flatMap(({weekday, startMin, endMin}) =>
    weekday === cut.weekday
      ? [
          {weekday, startMin, endMin: Math.min(endMin, cut.startMin)},
          {weekday, startMin: Math.max(startMin, cut.endMin), endMin},
        ].filter(part => part.startMin < part.endMin)
      : [{weekday, startMin, endMin}],
  );

export const covers = (ranges: readonly TimeRange[], block: TimeRange): boolean =>
  ranges.reduce(without, [block]).length === 0;

export const blocksCovered = (ranges: readonly TimeRange[]): TimeRange[] =>
  WEEK_BLOCKS.filter(block => covers(ranges, block));

/** What is left of the ranges once every fully covered block is taken out. */
export const outsideBlocks = (ranges: readonly TimeRange[]): TimeRange[] =>
  blocksCovered(ranges).reduce(without, [...ranges]);

/** Ticking a block adds a range of its own, so that unticking it brings back a shorter range that lay under it. */
export function toggleBlock(ranges: readonly TimeRange[], block: TimeRange): TimeRange[] {
  if (!covers(ranges, block)) {
    return [...ranges, block];
  }
  const others = ranges.filter(range => !isSameRange(range, block));
  return covers(others, block) ? without(others, block) : others;
}
