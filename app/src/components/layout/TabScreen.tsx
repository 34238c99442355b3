import type {ReactElement, ReactNode} from 'react';
import {InstallOffer} from '../install/InstallOffer';
import {AloneLine} from '../sync/AloneIndicator';
import {PullProgress} from '../sync/PullProgress';
import {SyncBanner} from '../sync/SyncBanner';
import {SyncIndicator} from '../sync/SyncIndicator';
import {Screen, type ScreenProps} from './Screen';

type Props = Pick<ScreenProps, 'title' | 'tabs' | 'scroll' | 'children'> & {steady?: boolean; action?: ReactNode};

export function TabScreen({steady, action, ...props}: Props): ReactElement {
  const actions = (
    <>
      <SyncIndicator />
      {action}
    </>
  );
  const banner = (
    <>
      <AloneLine />
      <SyncBanner steady={steady} />
      <PullProgress steady={steady} />
      <InstallOffer steady={steady} />
    </>
  );
  return <Screen {...props} inTab actions={actions} banner={banner} />;
}
