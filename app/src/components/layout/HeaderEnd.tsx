import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Lines a header's pill up with the cards' edge. An icon brings its own margin. */
export const HeaderEnd = ({children}: {children: ReactNode}): ReactElement => (
  <View style={styles.end}>{children}</View>
);

const styles = StyleSheet.create({end: {marginEnd: 6}});
