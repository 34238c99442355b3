import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GAP, PRESSED, TARGET} from '../../theme';
import {onSpaceKey} from '../../utils/keyboard';
import {ControlIcon} from '../display/ControlIcon';
import {Text} from '../display/Text';

interface Props {
  label: string;
  /** A grey line under the label. */
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  testID?: string;
}

export function Checkbox({label, detail, checked, onChange, testID}: Props): ReactElement {
  const toggle = (): void => onChange(!checked);
  return (
    <Pressable
      testID={testID}
      role="checkbox"
      aria-checked={checked}
      onPress={toggle}
      {...onSpaceKey(toggle)}
      style={({pressed}) => [styles.line, pressed && PRESSED]}>
      <ControlIcon name={checked ? 'check-box' : 'check-box-outline-blank'} />
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TARGET},
  words: {flexShrink: 1},
});
