import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTextScale} from '../../theme';
import {Text, type Tone} from './Text';

export interface Part {
  text: string;
  /** Sets it in bold, in this colour. */
  stress?: Tone;
}

const DOT = '·';
const DOT_WIDTH = 12;

/**
 * Short facts with dots between. A line breaks between two facts sooner than inside one.
 * Each dot hangs in the gap before its fact, so one that would start a line is clipped.
 */
export function DottedLine({parts}: {parts: readonly Part[]}): ReactElement {
  const width = DOT_WIDTH * useTextScale();
  return (
    <View style={[styles.line, {columnGap: width}]}>
      {parts.map(({text, stress}, index) => (
        <View key={index} style={styles.part}>
          {index > 0 && (
            <View aria-hidden style={[styles.dot, {width, start: -width}]}>
              <Text variant="small" tone="secondary">
                {DOT}
              </Text>
            </View>
          )}
          <Text variant="small" tone={stress ?? 'secondary'} style={stress && styles.stressed}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden'},
  part: {maxWidth: '100%'},
  dot: {position: 'absolute', alignItems: 'center'},
  stressed: {fontWeight: '600'},
});
