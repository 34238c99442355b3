import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {directed, isolate} from '../../i18n';
import {GAP, useHasLargeText} from '../../theme';
import {Text, type Tone} from './Text';

export interface Part {
  text: string;
  /** Sets it in bold, in this colour. */
  stress?: Tone;
}

/** Short facts with dots between. A line breaks between two facts sooner than inside one. */
export function DottedLine({parts}: {parts: readonly Part[]}): ReactElement {
  // In large text most facts have a line to themselves, and a dot would only wrap it.
  const large = useHasLargeText();
  return (
    <View style={[styles.line, large && styles.spaced]}>
      {parts.map(({text, stress}, index) => (
        <Text key={index} variant="small" tone={stress ?? 'secondary'} style={[styles.part, stress && styles.stressed]}>
          {!large && index < parts.length - 1 ? directed(`${isolate(text)}\u00a0· `) : text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap'},
  spaced: {columnGap: 2 * GAP},
  part: {maxWidth: '100%'},
  stressed: {fontWeight: '600'},
});
