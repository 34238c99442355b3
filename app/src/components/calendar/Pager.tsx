import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {IconButton} from '../controls/IconButton';

interface Props {
  unit: 'week' | 'month' | 'year';
  onStep: (step: -1 | 1) => void;
  /** Names the page that is shown. */
  children: ReactNode;
}

export function Pager({unit, onStep, children}: Props): ReactElement {
  return (
    <View style={styles.line}>
      <IconButton icon="chevron-left" label={t(`calendar.previous.${unit}`)} onPress={() => onStep(-1)} />
      <View aria-live="polite" style={styles.middle}>
        {children}
      </View>
      <IconButton icon="chevron-right" label={t(`calendar.next.${unit}`)} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  middle: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
});
