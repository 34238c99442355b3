import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {Button} from '../controls/Button';
import {EmptyState} from '../display/EmptyState';
import {StrandedDraft} from '../form/StrandedDraft';
import {Screen} from '../layout/Screen';
import {SyncIndicator} from '../sync/SyncIndicator';

/** Takes the place of a screen whose RV was deleted, or left this user's sight. */
export function RvGone({handedTo}: {handedTo?: string | null}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={t('rv.title')} actions={<SyncIndicator />}>
      <StrandedDraft />
      <EmptyState
        icon={handedTo ? 'check-circle-outline' : 'visibility-off'}
        title={handedTo ? t('rv.gone.handedTitle', {name: handedTo}) : t('rv.gone.title')}
        message={t(handedTo ? 'rv.gone.handedMessage' : 'rv.gone.message')}>
        <Button
          title={t('rv.gone.toList')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Visits', params: {view: 'list'}}, {pop: true})}
        />
      </EmptyState>
    </Screen>
  );
}
