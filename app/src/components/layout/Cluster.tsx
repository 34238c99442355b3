import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

/** Lays things side by side, and wraps them when large text leaves no room. */
export function Cluster({style, ...props}: ViewProps): ReactElement {
  return <View {...props} style={[styles.cluster, style]} />;
}

const styles = StyleSheet.create({
  cluster: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
});
