import type {ComponentProps, ReactElement} from 'react';
import {useHasLargeText} from '../../theme';
import {Icon} from './Icon';

/** Only repeats the words beside it, so in large text it leaves its room to them. */
export function SpareIcon(props: ComponentProps<typeof Icon>): ReactElement | null {
  return useHasLargeText() ? null : <Icon {...props} />;
}
