import {formatPin, type Pin} from '@rvt/rules';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {Row} from '../layout/Row';
import {PinMap} from './PinMap';

export function PinView({pin}: {pin: Pin}): ReactElement {
  return (
    <>
      <Row testID="pin" icon="place" label={t('device.pin.label')} value={formatPin(pin)} />
      <PinMap pin={pin} />
    </>
  );
}
