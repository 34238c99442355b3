import type {ReactElement} from 'react';
import {DevicesCard} from '../../components/devices/DevicesCard';
import {Screen} from '../../components/layout/Screen';
import {LockCard} from '../../components/lock/LockCard';
import {t} from '../../i18n';

export const SafetyScreen = (): ReactElement => (
  <Screen title={t('safety.title')}>
    <LockCard />
    <DevicesCard />
  </Screen>
);
