import type {ReactElement} from 'react';
import {Screen, type ScreenProps} from './Screen';
import {SyncBanner} from './SyncBanner';
import {SyncIndicator} from './SyncIndicator';

export function TabScreen(props: Pick<ScreenProps, 'title' | 'scroll' | 'children'>): ReactElement {
  return <Screen {...props} inTab actions={<SyncIndicator />} banner={<SyncBanner />} />;
}
