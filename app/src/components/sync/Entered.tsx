import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {Text} from '../display/Text';

/** A change's values, each after its field's name. */
export function Entered({values}: {values: [label: string, value: string][]}): ReactElement[] {
  return values.map(([label, value]) => (
    <Text key={label} selectable>
      <Text tone="secondary">{t('notSaved.label', {label})}</Text>
      {value}
    </Text>
  ));
}
