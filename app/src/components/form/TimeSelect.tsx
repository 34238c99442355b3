import {clockAt, dayOf, type WallClock} from '@rvt/rules';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {formatClock} from '../../utils/week';
import {Select} from '../controls/Select';

const HALF_HOURS = Array.from({length: 33}, (_, step) => clockAt(6 * 60 + 30 * step));

interface Props {
  /** Of the date field that it belongs to. */
  name: string;
  value: WallClock;
  onChange: (value: WallClock) => void;
}

/** The time of day on a date that is already chosen. */
export function TimeSelect({name, value, onChange}: Props): ReactElement {
  const time = value.slice(11);
  const times = [...new Set([time, '', ...HALF_HOURS])].sort();
  return (
    <Select
      testID={`${name}-time`}
      label={t('common.day.time')}
      options={times.map(clock => ({value: clock, label: clock ? formatClock(clock) : t('common.day.anyTime')}))}
      value={time}
      onChange={clock => onChange(clock ? `${dayOf(value)}T${clock}` : dayOf(value))}
    />
  );
}
