import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {PRESSED} from '../../theme';
import type {RadioProps} from './radioProps';

/** Gesture Handler's web button presses only with the role "button". A browser's own click already ignores a scroll. */
export function Radio({checked, label, groupName: _, style, ...props}: RadioProps): ReactElement {
  return (
    <Pressable
      {...props}
      role="radio"
      aria-label={label}
      aria-checked={checked}
      tabIndex={checked ? 0 : -1}
      style={({pressed}) => [style, pressed && PRESSED]}
    />
  );
}
