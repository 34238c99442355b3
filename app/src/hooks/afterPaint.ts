import {startTransition} from 'react';

const waiting: (() => void)[] = [];

const flush = (): void => startTransition(() => waiting.splice(0).forEach(update => update()));

/**
 * Renders a state change after the coming frame, interruptibly, and in one go with the others that wait for it.
 * A transition alone can start before that frame on a slow phone, and a sort cannot be interrupted.
 * A phone's animation frame is only a timer, but the tap's own render has gone to the UI thread by then.
 */
export function afterPaint(update: () => void): void {
  if (waiting.push(update) === 1) {
    requestAnimationFrame(() => setTimeout(flush));
  }
}
