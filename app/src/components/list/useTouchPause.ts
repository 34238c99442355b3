import {useEffect, useMemo, useRef, useState} from 'react';
import type {ScrollViewProps} from 'react-native';

/** Long enough to see a slip and tap again. */
const PAUSE_MS = 1500;

export interface TouchWatcher {
  /** For the scroll view. */
  handlers: ScrollViewProps;
  /** Starts the pause, or starts it again. */
  pause: () => void;
  /** Ends the pause now, because the user has asked for another list. */
  release: () => void;
  /** How far down the window the last touch began. */
  lastY: () => number;
}

/** True while a finger is on the list or the list is moving, and for a pause afterwards. */
export function useTouchPause(): [boolean, TouchWatcher] {
  const [paused, setPaused] = useState(false);
  // A phone cancels the touch when its scroll view takes over, so a drag counts as a contact of its own.
  const contacts = useRef(new Set<'touch' | 'drag' | 'mouse'>());
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const marked = useRef(false);
  const y = useRef(0);
  useEffect(() => () => clearTimeout(timer.current), []);

  const watcher = useMemo<TouchWatcher>(() => {
    // Setting an equal state still renders the screen when a transition is waiting, as one is after each tap.
    const mark = (next: boolean): void => {
      if (next !== marked.current) {
        marked.current = next;
        setPaused(next);
      }
    };
    const pause = (): void => {
      mark(true);
      clearTimeout(timer.current);
      timer.current = setTimeout(() => mark(contacts.current.size > 0), PAUSE_MS);
    };
    const begin = (contact: 'touch' | 'drag' | 'mouse', pageY = y.current): void => {
      y.current = pageY;
      contacts.current.add(contact);
      pause();
    };
    const end = (contact: 'touch' | 'drag' | 'mouse'): void => {
      if (contacts.current.delete(contact)) {
        pause();
      }
    };
    return {
      pause,
      lastY: () => y.current,
      release: () => {
        contacts.current.clear();
        clearTimeout(timer.current);
        mark(false);
      },
      handlers: {
        onTouchStart: ({nativeEvent}) => begin('touch', nativeEvent.changedTouches[0]?.pageY),
        onTouchEnd: ({nativeEvent}) => nativeEvent.touches.length === 0 && end('touch'),
        onTouchCancel: () => end('touch'),
        onScrollBeginDrag: () => begin('drag'),
        onScrollEndDrag: () => end('drag'),
        onPointerDown: ({nativeEvent}) => nativeEvent.pointerType === 'mouse' && begin('mouse', nativeEvent.pageY),
        onPointerUp: () => end('mouse'),
        onPointerLeave: () => end('mouse'),
      },
    };
  }, []);
  return [paused, watcher];
}
