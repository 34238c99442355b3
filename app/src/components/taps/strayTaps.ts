/** A second tap at the same spot, so soon, was aimed at what stood there before. */
import {DOUBLE_TAP_MS} from '../../utils/doubleTap';

/** How far a shaky finger lands from its last tap. */
const SAME_SPOT = 32;

/** What a browser's elements and React Native's have in common. */
export type Tapped = Pick<Element, 'contains' | 'getBoundingClientRect' | 'parentElement' | 'textContent'>;

export interface Tap {
  x: number;
  y: number;
  at: number;
  target: Tapped;
}

/** Letters only, since a tick or a count can change without making it another control. */
const wordsOf = (element: Tapped): string => (element.textContent ?? '').replace(/\P{L}/gu, '');

let last: (Tap & {words: string}) | undefined;
/** The tap that the one under way may be repeating. */
let repeated: typeof last;

/**
 * Whether the tap under way is a repeat that has landed on something new. Neighbours never overlap, so a part of the
 * screen that leaves out the first target and yet covers its spot has come there since.
 */
export function isStray(target: Tapped): boolean {
  if (!repeated) {
    return false;
  }
  let apart: Tapped | undefined;
  for (
    let part: Tapped | null = target;
    part && !part.contains(repeated.target as Element);
    part = part.parentElement
  ) {
    apart = part.getBoundingClientRect().height > 0 ? part : apart;
  }
  const {x, y} = repeated;
  const box = apart?.getBoundingClientRect();
  const covers = box !== undefined && box.left < x && x < box.right && box.top < y && y < box.bottom;
  return covers || wordsOf(repeated.target) !== repeated.words;
}

/** Returns whether to ignore it. An ignored tap is not remembered, so steady tapping gets through. */
export function beginTap(tap: Tap): boolean {
  const repeats = last && tap.at - last.at < DOUBLE_TAP_MS && Math.hypot(tap.x - last.x, tap.y - last.y) < SAME_SPOT;
  repeated = repeats ? last : undefined;
  const stray = isStray(tap.target);
  if (!stray) {
    last = {...tap, words: wordsOf(tap.target)};
  }
  return stray;
}

/** Whatever the user does next is no repeat. */
export function forgetTaps(): void {
  last = repeated = undefined;
}
