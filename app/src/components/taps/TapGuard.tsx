import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {beginTap, type Tapped} from './strayTaps';

let ignoring = false;

/** For a control that Gesture Handler presses, which the responder system cannot take a touch from. */
export const isIgnoringTap = (): boolean => ignoring;

const takesTouch = ({target, nativeEvent: {pageX, pageY, timestamp}}: GestureResponderEvent): boolean =>
  (ignoring = beginTap({x: pageX, y: pageY, at: timestamp, target: target as unknown as Tapped}));

/** Takes a stray second tap for itself, before any control in a screen or dialog is asked. */
export function TapGuard({children}: {children: ReactNode}): ReactElement {
  return (
    <View
      style={styles.fill}
      onStartShouldSetResponderCapture={takesTouch}
      onResponderRelease={() => (ignoring = false)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
