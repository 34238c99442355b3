import type {ReactElement} from 'react';
import {Screen, type ScreenProps} from './Screen';
import {SyncBanner} from './SyncBanner';
import {SyncIndicator} from './SyncIndicator';

type Props = Pick<ScreenProps, 'title' | 'scroll' | 'children'> & {steady?: boolean};

export function TabScreen({steady, ...props}: Props): ReactElement {
  return <Screen {...props} inTab actions={<SyncIndicator />} banner={<SyncBanner steady={steady} />} />;
}
