import {type Device} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {formatInstant} from '../../utils/dates';
import {OnlineButton} from '../controls/OnlineButton';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';
import {Row} from '../layout/Row';

export function DeviceRow({device, onChanged}: {device: Device; onChanged: () => Promise<unknown>}): ReactElement {
  const {devices} = useSession();
  const {confirm} = useDialogs();
  const when = formatInstant(device.lastSeenAt, useToday());
  const {id, current, state} = device;
  const name = device.name || t('safety.devices.unnamed');

  async function ask(to: 'signOut' | 'erase', action: string): Promise<void> {
    const [title, message] = [t(`safety.devices.${to}Title`, {name}), t(`safety.devices.${to}Message`)];
    if (await confirm({title, message, action, destructive: to === 'erase'})) {
      await devices[to](id).finally(onChanged);
    }
  }

  return (
    <Row testID="device" label={name}>
      <Text variant="small" tone="secondary">
        {current ? t('safety.devices.current') : t('safety.devices.lastSeen', {when})}
      </Text>
      {state !== 'signedIn' && (
        <Text variant="small" tone={state === 'erased' ? 'success' : 'warning'}>
          {t(`safety.devices.state.${state}`)}
        </Text>
      )}
      {!current && (state === 'signedIn' || state === 'signedOut') && (
        <Cluster>
          {state === 'signedIn' && (
            <OnlineButton
              kind="outline"
              grow
              title={t('account.signOut.action')}
              label={t('safety.devices.signOutLabel', {name})}
              onPress={() => ask('signOut', t('account.signOut.action'))}
            />
          )}
          <OnlineButton
            kind="danger"
            grow
            title={t('safety.devices.erase')}
            label={t('safety.devices.eraseLabel', {name})}
            onPress={() => ask('erase', t('safety.devices.erase'))}
          />
        </Cluster>
      )}
    </Row>
  );
}
