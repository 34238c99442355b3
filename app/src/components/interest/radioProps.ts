import type {ReactNode, Ref} from 'react';
import type {StyleProp, View, ViewStyle} from 'react-native';

export interface RadioProps {
  checked: boolean;
  label: string;
  groupName: string;
  onPress: () => void;
  ref: Ref<View>;
  testID: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
