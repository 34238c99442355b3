import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {PRESSED, TARGET} from '../../theme';
import {ControlIcon} from '../display/ControlIcon';
import type {IconName} from '../display/Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  testID?: string;
}

export function IconButton({icon, label, ...props}: Props): ReactElement {
  return (
    <Pressable {...props} role="button" aria-label={label} style={({pressed}) => [styles.button, pressed && PRESSED]}>
      <ControlIcon name={icon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center'},
});
