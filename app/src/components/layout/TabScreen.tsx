import type {ReactElement} from 'react';
import {InstallOffer} from '../install/InstallOffer';
import {SyncBanner} from '../sync/SyncBanner';
import {SyncIndicator} from '../sync/SyncIndicator';
import {Screen, type ScreenProps} from './Screen';

type Props = Pick<ScreenProps, 'title' | 'scroll' | 'children'> & {steady?: boolean};

export function TabScreen({steady, ...props}: Props): ReactElement {
  const banner = (
    <>
      <SyncBanner steady={steady} />
      <InstallOffer steady={steady} />
    </>
  );
  return <Screen {...props} inTab actions={<SyncIndicator />} banner={banner} />;
}
