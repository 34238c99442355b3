import type {Interest} from '@rvt/rules';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {textSize, useScheme, useTextScale} from '../../theme';
import {INTEREST_COLORS} from '../../theme/interest';
import {Text} from '../display/Text';
import {FixedLine} from './FixedLine';
import {levelWords} from './levelWords';

const SIZE = 44;

/** As wide at 25% as at 100%, so that a change of level wraps no text beside it. */
export function InterestBadge({level}: {level: Interest}): ReactElement {
  const {fill, ink} = INTEREST_COLORS[useScheme()][level];
  const width = SIZE * Math.max(1, useTextScale());
  return (
    <View testID="level-badge" style={[styles.badge, {width, backgroundColor: fill}]}>
      <FixedLine>
        <Text style={[styles.percent, {color: ink}]}>{levelWords(level).percent}</Text>
      </FixedLine>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {minHeight: SIZE, borderRadius: SIZE / 2, justifyContent: 'center'},
  percent: {flexShrink: 0, fontSize: textSize(14), fontWeight: '700'},
});
