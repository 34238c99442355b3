import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {useTextScale} from '../../theme';

const HEIGHT = 22;

/** One centred line of body text in a box that its content cannot resize, so a new level lays out nothing around it. */
export function FixedLine({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={[styles.box, {height: HEIGHT * useTextScale()}]}>
      <View style={[StyleSheet.absoluteFill, styles.line]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {alignSelf: 'stretch'},
  // A browser stops its layout here only when told so, and never at a flex item.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    contain: 'size layout',
  } as ViewStyle,
});
