import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import {useTextScale} from '../../theme';
import {Icon} from './Icon';

const HALF_LINE = 9;

/** Stays level with the first line of the text beside it, however large that is. */
export function LineIcon(props: ComponentProps<typeof Icon>): ReactElement {
  return (
    <View style={{marginTop: HALF_LINE * (useTextScale() - 1)}}>
      <Icon {...props} />
    </View>
  );
}
