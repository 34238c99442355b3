import {startTransition} from 'react';

/**
 * Renders a state change after the coming frame, and interruptibly. A transition alone can start before that frame on
 * a slow phone, and a sort cannot be interrupted.
 */
export const afterPaint = (update: () => void): void => void requestAnimationFrame(() => startTransition(update));
