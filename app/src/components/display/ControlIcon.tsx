import type {ComponentProps, ReactElement} from 'react';
import {useTextScale} from '../../theme';
import {Icon} from './Icon';

/** The largest still fits a 48 dp target. */
const MOST_GROWTH = 1.4;

/** An icon that stands without words or shows a control's state, and so grows with large text. */
export function ControlIcon({size = 26, ...props}: ComponentProps<typeof Icon>): ReactElement {
  return <Icon {...props} size={size * Math.min(useTextScale(), MOST_GROWTH)} />;
}
