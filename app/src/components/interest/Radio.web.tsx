import type {PointerEvent, ReactElement, TouchEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RadioProps} from './radioProps';

/** A fling scrolls in every frame, so this long without a scroll means that nothing was moving. */
const STILL_AFTER_MS = 300;

let lastScrollAt = -Infinity;
let touchBeganStill = false;
addEventListener('scroll', ({timeStamp}) => (lastScrollAt = timeStamp), {capture: true, passive: true});

/**
 * Gesture Handler's web button presses only with the role "button", and a Pressable renders again on each hover, focus
 * and press. `page.css` shades this one while it is pressed.
 */
export function Radio({checked, label, groupName: _, onPress, style, ...props}: RadioProps): ReactElement {
  // The click comes a frame after the finger lifts, and never after a slow press. A scroll cancels the pointer, but
  // only the click can tell a tap from the touch that stops a fling.
  const presses: object = {
    onPointerDown: ({pointerType, timeStamp}: PointerEvent) =>
      (touchBeganStill = pointerType === 'touch' && timeStamp - lastScrollAt > STILL_AFTER_MS),
    onPointerUp: () => touchBeganStill && onPress(),
    // That touch has been dealt with, so the mouse events that would imitate it need not hold up the frame.
    onTouchEnd: (event: TouchEvent) => touchBeganStill && event.cancelable && event.preventDefault(),
    onClick: onPress,
  };
  return (
    <View
      {...props}
      {...presses}
      role="radio"
      aria-label={label}
      aria-checked={checked}
      tabIndex={checked ? 0 : -1}
      style={[style, styles.radio]}
    />
  );
}

const styles = StyleSheet.create({
  radio: {cursor: 'pointer'},
});
