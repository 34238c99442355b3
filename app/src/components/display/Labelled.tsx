import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, type Tone} from './Text';

/** What someone entered, under a small label. */
export function Labelled({label, text, tone = 'secondary'}: {label: string; text: string; tone?: Tone}): ReactElement {
  return (
    <View style={styles.labelled}>
      <Text variant="small" tone={tone}>
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  labelled: {marginVertical: 2},
});
