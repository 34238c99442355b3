import type {Filter} from '@rvt/rules';
import xor from 'lodash/xor';
import {Fragment, type ReactElement} from 'react';
import {t} from '../../i18n';
import {Button} from '../controls/Button';
import {Choices} from '../controls/Choices';
import {Dialog} from '../dialog/Dialog';
import {Text} from '../display/Text';
import {filterOptions} from './filterOptions';

interface Props {
  filter: Filter;
  /** How many RVs it lets through. */
  count: number;
  onChange: (filter: Filter) => void;
  onClose: () => void;
}

/** Each choice applies at once. */
export function FilterDialog({filter, count, onChange, onClose}: Props): ReactElement {
  return (
    <Dialog
      title={t('list.filter.title')}
      onClose={onClose}
      footer={<Button testID="show-filtered" title={t('list.filter.show', {count})} onPress={onClose} />}>
      {filterOptions().map(([part, options]) => (
        <Fragment key={part}>
          <Text variant="strong">{t(`list.filter.${part}`)}</Text>
          <Choices
            label={t(`list.filter.${part}`)}
            options={options}
            chosen={filter[part]}
            onPress={value => onChange({...filter, [part]: xor(filter[part], [value])})}
          />
        </Fragment>
      ))}
    </Dialog>
  );
}
