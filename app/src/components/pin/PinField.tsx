import {formatPin, type Pin} from '@rvt/rules';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {locate, type Fix} from '../../services/device/location';
import {TARGET} from '../../theme';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {Icon} from '../display/Icon';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';
import {CoordinatesDialog} from './CoordinatesDialog';
import {PinMap} from './PinMap';

interface Props {
  label: string;
  value: Pin | null;
  onChange: (pin: Pin | null) => void;
}

/** Beyond this, a pin may be on another street. */
const ROUGH_METRES = 100;

function warningFor(fix: Fix): string | null {
  if ('problem' in fix) {
    return t(`device.pin.${fix.problem}`);
  }
  return fix.withinMetres > ROUGH_METRES ? t('device.pin.rough', {metres: Math.round(fix.withinMetres)}) : null;
}

export function PinField({label, value, onChange}: Props): ReactElement {
  const [activity, setActivity] = useState<'locating' | 'typing' | null>(null);
  const [warning, setWarning] = useState<string | null>(null);

  const place = (pin: Pin | null): void => {
    setActivity(null);
    setWarning(null);
    onChange(pin);
  };

  const located = useEffectEvent((fix: Fix) => {
    setActivity(null);
    setWarning(warningFor(fix));
    if ('pin' in fix) {
      onChange(fix.pin);
    }
  });
  useEffect(() => {
    // A fix can take half a minute, and must not replace a pin that the user has set meanwhile.
    let wanted = true;
    if (activity === 'locating') {
      void locate().then(fix => wanted && located(fix));
    }
    return () => {
      wanted = false;
    };
  }, [activity]);

  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text variant="strong">{label}</Text>
      <View style={styles.pin}>
        <Icon name="place" tone={value ? 'accent' : 'secondary'} />
        <Text testID="pin" aria-live="polite" tone={value ? 'text' : 'secondary'} style={styles.coordinates}>
          {value ? formatPin(value) : t('device.pin.none')}
        </Text>
        {value && <IconButton icon="close" label={t('device.pin.remove')} onPress={() => place(null)} />}
      </View>
      <View aria-live="polite">{warning !== null && <Notice tone="warning" text={warning} />}</View>
      <Cluster>
        <Button
          grow
          kind="outline"
          icon="my-location"
          title={t('device.pin.locate')}
          busy={activity === 'locating'}
          onPress={() => setActivity('locating')}
        />
        <Button
          grow
          kind="outline"
          icon="keyboard"
          title={t('device.pin.type')}
          onPress={() => setActivity('typing')}
        />
      </Cluster>
      <PinMap pin={value} onPick={place} />
      {activity === 'typing' && <CoordinatesDialog onSet={place} onCancel={() => setActivity(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6, paddingBottom: 4},
  pin: {flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TARGET},
  coordinates: {flex: 1},
});
