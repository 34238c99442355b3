import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {Touchable} from 'react-native-gesture-handler';
import {PRESSED} from '../../theme';
import {isIgnoringTap} from '../taps/TapGuard';
import type {RadioProps} from './radioProps';

/** The press is recognised and dimmed on the UI thread, and a scroll that starts on it cancels it. */
export function Radio({checked, label, groupName, onPress, ...props}: RadioProps): ReactElement {
  return (
    <Touchable
      {...props}
      onPress={() => isIgnoringTap() || onPress()}
      accessible
      accessibilityRole="radio"
      accessibilityLabel={label}
      // VoiceOver reads no group's name, and this native button passes it `selected` but not `checked`.
      accessibilityHint={groupName}
      accessibilityState={{checked, selected: Platform.OS === 'ios' && checked}}
      activeOpacity={PRESSED.opacity}
    />
  );
}
