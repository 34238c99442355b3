import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {Button} from '../controls/Button';
import {EmptyState} from '../display/EmptyState';
import {Screen} from '../layout/Screen';

/** Stands in for a screen that needs a fellow member, when the user has none. */
export function NobodyToAsk({title}: {title: string}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState icon="group-add" title={t('group.alone.title')} message={t('group.alone.message')}>
        <Button title={t('group.alone.open')} onPress={() => navigation.navigate('Group')} />
      </EmptyState>
    </Screen>
  );
}
