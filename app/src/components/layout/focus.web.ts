import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';

/** Focus on a field would raise the keyboard unasked. */
function focusQuietly(element: Element | null | undefined): void {
  if (element instanceof HTMLElement && !element.matches('input, textarea')) {
    element.focus({preventScroll: true});
  }
}

const isFocusLost = (): boolean =>
  document.activeElement === document.body || document.activeElement?.getClientRects().length === 0;

/** A browser drops focus when its screen is covered. This gives it to the new title, and back again on return. */
export function useScreenFocus(): RefObject<HTMLElement | null> {
  const ref = useRef<HTMLElement>(null);
  const last = useRef<Element>(null);
  useFocusEffect(
    useCallback(() => {
      const screen = ref.current;
      const title = screen?.querySelector('h1');
      title?.setAttribute('tabindex', '-1');
      for (const candidate of [last.current, title]) {
        if (isFocusLost()) {
          focusQuietly(candidate);
        }
      }
      const remember = (): void => void (last.current = document.activeElement);
      screen?.addEventListener('focusin', remember);
      return () => screen?.removeEventListener('focusin', remember);
    }, []),
  );
  return ref;
}

/** The modal's own return misses when a field in it takes focus first. */
export function useReturnFocus(): void {
  const [opener] = useState(document.activeElement);
  useEffect(() => () => void (isFocusLost() && focusQuietly(opener)), [opener]);
}

/** The modal's trap would stop on anything that has a tab index, even -1. */
export const NEVER_FOCUSED = {tabIndex: null};
