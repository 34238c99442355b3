import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../theme';

export function ProgressBar({label, done, total}: {label: string; done: number; total: number}): ReactElement {
  const styles = useStyles();
  const percent = total === 0 ? 0 : Math.round((100 * done) / total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {height: 10, borderRadius: 5, overflow: 'hidden', backgroundColor: colors.border},
  bar: {height: '100%', backgroundColor: colors.primary},
}));
