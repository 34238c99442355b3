import type {ReactElement} from 'react';
import {Pressable, type ViewProps} from 'react-native';
import {PRESSED} from '../../theme';

export type QuickButtonProps = ViewProps & {onPress: () => void};

/** A bare button that acts as the finger lifts. */
export function QuickButton({style, ...props}: QuickButtonProps): ReactElement {
  return <Pressable {...props} role="button" style={({pressed}) => [style, pressed && PRESSED]} />;
}
