import {useNavigation} from '@react-navigation/native';
import {isOpen, plannedVisit, type ReturnVisit} from '@rvt/rules';
import {memo, type ReactElement} from 'react';
import {useLanguage} from '../../context/LanguageContext';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useArchive} from '../../hooks/useArchive';
import {useKnocked} from '../../hooks/useKnocked';
import {useNotHome} from '../../hooks/useNotHome';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {describeNextVisit} from '../../utils/nextVisit';
import {isMine} from '../../utils/people';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {DoorButton} from '../plan/DoorButton';
import {PersonButton} from '../rv/PersonButton';
import {describeLapse} from './describeLapse';

interface Props {
  record: RvRecord;
  onPlan: (rv: ReturnVisit) => void;
}

/** An overseer only opens another's record, so it has no buttons. */
export const LapsedRow = memo(function LapsedRow({record, onPlan}: Props): ReactElement {
  useLanguage();
  const navigation = useNavigation();
  const account = useAccount();
  const today = useToday();
  const notHome = useNotHome();
  const {archive} = useArchive();
  const {rv, transfers} = record;
  const knocked = useKnocked(rv.id, today);
  const name = rv.alias;
  return (
    <Card testID="lapsed-row">
      <PersonButton rv={rv} onPress={() => navigation.navigate('RvDetail', {rvId: rv.id})}>
        <Text variant="small" tone="secondary">
          {describeLapse(rv, account, today)}
        </Text>
        <Text variant="small" tone="secondary">
          {describeNextVisit(record, today)}
        </Text>
      </PersonButton>
      {isMine(rv, account.me.id) && (
        <Cluster>
          <DoorButton
            testID="plan-visit"
            icon="event"
            title={t('inbox.lapse.plan')}
            label={t('inbox.lapse.planFor', {name})}
            done={(plannedVisit(record) ?? '') >= today}
            onPress={() => onPlan(rv)}
          />
          <DoorButton
            testID="not-home"
            icon="door-front"
            title={t('plan.outcome.not_home')}
            label={t('plan.notHomeAt', {name})}
            done={knocked}
            onPress={() => notHome(rv.id)}
          />
          {rv.ownerId === account.me.id && !transfers.some(isOpen) && (
            <DoorButton
              testID="archive"
              icon="archive"
              title={t('rv.detail.archive')}
              label={t('inbox.lapse.archiveName', {name})}
              onPress={() => archive(rv)}
            />
          )}
        </Cluster>
      )}
    </Card>
  );
});
