import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../../theme';
import type {IconName} from './Icon';
import {LineIcon} from './LineIcon';
import {Text} from './Text';

interface Props {
  icon: IconName;
  /** What the icon stands for, to a screen reader. */
  label?: string;
  text: string | null;
}

/** One line of a record, behind its icon. An empty one is left out. */
export function Fact({icon, label, text}: Props): ReactElement | null {
  return text ? (
    <View style={styles.fact}>
      <View role={label ? 'img' : undefined} accessible={Boolean(label)} aria-label={label}>
        <LineIcon name={icon} />
      </View>
      <Text selectable>{text}</Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', gap: GAP, maxWidth: '100%'},
});
