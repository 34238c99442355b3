import {useNavigation} from '@react-navigation/native';
import {isOpen, lastVisitOn, plannedVisit, type ReturnVisit} from '@rvt/rules';
import {memo, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useLanguage} from '../../context/LanguageContext';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useArchive} from '../../hooks/useArchive';
import {useNotHome} from '../../hooks/useNotHome';
import {t} from '../../i18n';
import {GAP, PRESSED, TARGET} from '../../theme';
import type {RvRecord} from '../../types';
import {describeNextVisit} from '../../utils/nextVisit';
import {isMine} from '../../utils/people';
import {Text} from '../display/Text';
import {InterestBadge} from '../interest/InterestBadge';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {DoorButton} from '../plan/DoorButton';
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
  const {rv, visits, transfers} = record;
  const name = rv.alias;
  return (
    <Card testID="lapsed-row">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('RvDetail', {rvId: rv.id})}
        style={({pressed}) => [styles.person, pressed && PRESSED]}>
        <InterestBadge level={rv.interest} />
        <View style={styles.words}>
          <Text variant="heading">{name}</Text>
          <Text variant="small" tone="secondary">
            {describeLapse(rv, account, today)}
          </Text>
          <Text variant="small" tone="secondary">
            {describeNextVisit(record, today)}
          </Text>
        </View>
      </Pressable>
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
            done={lastVisitOn(visits, today)?.outcome === 'not_home'}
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

const styles = StyleSheet.create({
  person: {flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TARGET},
  words: {flex: 1},
});
