import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {QuickButtonProps} from './QuickButton';
import {quickPresses} from './quickPresses';

export function QuickButton({onPress, ...props}: QuickButtonProps): ReactElement {
  return <View {...props} {...quickPresses(onPress)} role="button" />;
}
