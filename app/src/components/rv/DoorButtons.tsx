import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useToday} from '../../context/TodayContext';
import {useKnocked} from '../../hooks/useKnocked';
import {useNotHome} from '../../hooks/useNotHome';
import {t} from '../../i18n';
import {Button} from '../controls/Button';
import {Cluster} from '../layout/Cluster';

export function DoorButtons({rvId}: {rvId: string}): ReactElement {
  const {navigate} = useNavigation();
  const notHome = useNotHome();
  const knocked = useKnocked(rvId, useToday());
  return (
    <Cluster>
      <Button
        grow
        testID="not-home"
        kind={knocked ? 'done' : 'outline'}
        icon={knocked ? undefined : 'door-front'}
        title={t('rv.outcome.not_home')}
        onPress={() => notHome(rvId)}
      />
      <Button
        grow
        testID="log-visit"
        icon="edit-calendar"
        title={t('rv.log.title')}
        onPress={() => navigate('LogVisit', {rvId})}
      />
    </Cluster>
  );
}
