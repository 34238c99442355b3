import type {ReactElement, ReactNode} from 'react';
import {PullProgress} from '../sync/PullProgress';
import {SyncBanner} from '../sync/SyncBanner';
import {SyncIndicator} from '../sync/SyncIndicator';
import {Screen, type ScreenProps} from './Screen';

type Props = Pick<ScreenProps, 'title' | 'tabs' | 'scroll' | 'children'> & {
  steady?: boolean;
  action?: ReactNode;
  offer?: ReactNode;
};

export function TabScreen({steady, action, offer, ...props}: Props): ReactElement {
  const actions = (
    <>
      <SyncIndicator />
      {action}
    </>
  );
  const banner = (
    <>
      <SyncBanner steady={steady} />
      <PullProgress steady={steady} />
      {offer}
    </>
  );
  return <Screen {...props} inTab actions={actions} banner={banner} />;
}
