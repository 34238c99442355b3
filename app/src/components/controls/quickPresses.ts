/** For the browser's twins of controls that must answer within a frame. */
import type {PointerEvent, TouchEvent} from 'react';

/** A fling scrolls in every frame, so this long without a scroll means that nothing was moving. */
const STILL_AFTER_MS = 300;

let lastScrollAt = -Infinity;
let touchBeganStill = false;
addEventListener('scroll', ({timeStamp}) => (lastScrollAt = timeStamp), {capture: true, passive: true});

/**
 * Props for a View, which `page.css` shades while it is pressed. The click comes a frame after the finger lifts, and
 * never after a slow press. A scroll cancels the pointer, but only the click can tell a tap from the touch that stops
 * a fling.
 */
export const quickPresses = (onPress: () => void): object => ({
  dataSet: {quick: ''},
  onPointerDown: ({pointerType, timeStamp}: PointerEvent) =>
    (touchBeganStill = pointerType === 'touch' && timeStamp - lastScrollAt > STILL_AFTER_MS),
  onPointerUp: () => touchBeganStill && onPress(),
  // That touch has been dealt with, so the mouse events that would imitate it need not hold up the frame.
  onTouchEnd: (event: TouchEvent) => touchBeganStill && event.cancelable && event.preventDefault(),
  onClick: onPress,
});
