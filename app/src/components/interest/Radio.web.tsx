import type {ReactElement} from 'react';
import {View} from 'react-native';
import {quickPresses} from '../controls/quickPresses';
import type {RadioProps} from './radioProps';

/**
 * Gesture Handler's web button presses only with the role "button", and a Pressable renders again on each hover, focus
 * and press.
 */
export function Radio({checked, label, groupName: _, onPress, ...props}: RadioProps): ReactElement {
  return (
    <View
      {...props}
      {...quickPresses(onPress)}
      role="radio"
      aria-label={label}
      aria-checked={checked}
      tabIndex={checked ? 0 : -1}
    />
  );
}
