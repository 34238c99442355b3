import {useEffect, type ReactNode} from 'react';
import {beginTap, forgetTaps, isStray} from './strayTaps';

/** The events that press, focus or follow something. A browser finds each one's target anew, so each is judged. */
const ACTING = ['pointerup', 'mousedown', 'click'] as const;
/** Scrolling and typing. */
const ENDING = ['pointercancel', 'keydown', 'input'] as const;

function swallowIfStray(event: MouseEvent): void {
  // A click that a screen reader or a script makes has no finger behind it.
  const fromFinger = event.type !== 'click' || event.detail > 0;
  if (fromFinger && isStray(event.target as Element)) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}

/** Listens on the window, because a dialog stands outside the app's own element. */
export function TapGuard({children}: {children: ReactNode}): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    const options = {capture: true, signal: listening.signal};
    addEventListener(
      'pointerdown',
      ({clientX: x, clientY: y, timeStamp: at, target}) => beginTap({x, y, at, target: target as Element}),
      options,
    );
    ACTING.forEach(type => addEventListener(type, swallowIfStray, options));
    ENDING.forEach(type => addEventListener(type, forgetTaps, options));
    return () => listening.abort();
  }, []);
  return children;
}
