import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {directed, isolate} from '../../i18n';
import {Text, type Tone} from './Text';

export interface Part {
  text: string;
  /** Sets it in bold, in this colour. */
  stress?: Tone;
}

/** Short facts with dots between. A line breaks between two facts sooner than inside one. */
export function DottedLine({parts}: {parts: readonly Part[]}): ReactElement {
  return (
    <View style={styles.line}>
      {parts.map(({text, stress}, index) => (
        <Text key={index} variant="small" tone={stress ?? 'secondary'} style={[styles.part, stress && styles.stressed]}>
          {index < parts.length - 1 ? directed(`${isolate(text)}\u00a0· `) : text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap'},
  part: {maxWidth: '100%'},
  stressed: {fontWeight: '600'},
});
