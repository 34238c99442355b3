import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {GAP, PRESSED, TARGET} from '../../theme';
import {onSpaceKey} from '../../utils/keyboard';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  testID?: string;
}

export function Checkbox({label, checked, onChange, testID}: Props): ReactElement {
  const toggle = (): void => onChange(!checked);
  return (
    <Pressable
      testID={testID}
      role="checkbox"
      aria-checked={checked}
      onPress={toggle}
      {...onSpaceKey(toggle)}
      style={({pressed}) => [styles.line, pressed && PRESSED]}>
      <Icon name={checked ? 'check-box' : 'check-box-outline-blank'} size={26} />
      <Text>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TARGET},
});
