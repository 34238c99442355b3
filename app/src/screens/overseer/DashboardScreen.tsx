import {useNavigation} from '@react-navigation/native';
import {dashboardOf, INTEREST_LEVELS, STATUSES} from '@rvt/rules';
import {memo, useMemo, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/display/EmptyState';
import {Text} from '../../components/display/Text';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {TabScreen} from '../../components/layout/TabScreen';
import {CountsCard} from '../../components/overseer/CountsCard';
import {LapsedCard} from '../../components/overseer/LapsedCard';
import {OncePulled} from '../../components/sync/OncePulled';
import {useToday} from '../../context/TodayContext';
import {useDeferredSnapshot} from '../../hooks/useDeferredSnapshot';
import {t} from '../../i18n';
import type {Snapshot} from '../../types';
import {nameOf} from '../../utils/people';

const HIGHEST_FIRST = [...INTEREST_LEVELS].reverse();

const Dashboard = memo(function Dashboard({account, records}: Pick<Snapshot, 'account' | 'records'>): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const {moment, total, byInterest, byStatus, byMember, lapsed, uncoveredAreas} = useMemo(() => {
    const moment = {today, now: new Date().toISOString()};
    const rvs = [...records.values()].map(record => record.rv);
    return {moment, ...dashboardOf(rvs, account.group?.areas ?? [], account.members, moment)};
  }, [records, account, today]);

  return (
    <>
      {records.size === 0 ? (
        <EmptyState icon="groups" title={t('overseer.empty.title')} message={t('overseer.empty.message')}>
          <Button title={t('group.alone.open')} onPress={() => navigation.navigate('Group')} />
        </EmptyState>
      ) : (
        <>
          <Card icon="groups" title={account.group?.name}>
            <Row
              label={t('overseer.all')}
              value={total.toLocaleString()}
              onPress={() => navigation.navigate('GroupRvs')}
            />
          </Card>
          <CountsCard
            testID="by-interest"
            icon="favorite"
            title={t('overseer.byInterest')}
            counts={HIGHEST_FIRST.map(interest => ({
              label: t('overseer.level', {interest, word: t(`common.interest.${interest}`)}),
              count: byInterest[interest],
              filter: {levels: [interest]},
            }))}
          />
          <CountsCard
            testID="by-status"
            icon="update"
            title={t('overseer.byStatus')}
            counts={STATUSES.map(status => ({
              label: t(`common.status.${status}`),
              count: byStatus[status],
              filter: {statuses: [status]},
            }))}
          />
          <LapsedCard lapsed={lapsed} moment={moment} />
          <CountsCard
            testID="by-member"
            icon="people"
            title={t('overseer.byMember')}
            counts={byMember.map(({member: {id}, count}) => ({
              label: nameOf(account, id),
              count,
              filter: {memberId: id},
            }))}
          />
        </>
      )}
      <Card testID="uncovered" icon="map" title={t('overseer.uncovered')}>
        {uncoveredAreas.length === 0 && <Text tone="secondary">{t('overseer.uncoveredNone')}</Text>}
        {uncoveredAreas.map(area => (
          <Row key={area} label={area} />
        ))}
        <Button
          kind="outline"
          icon="edit"
          title={t('overseer.areas.edit')}
          onPress={() => navigation.navigate('Areas')}
        />
      </Card>
    </>
  );
});

export function DashboardScreen(): ReactElement {
  // This tab stays mounted, and must not slow a tap on another.
  const {account, records} = useDeferredSnapshot();
  return (
    <TabScreen title={t('overseer.title')}>
      <OncePulled>
        <Dashboard account={account} records={records} />
      </OncePulled>
    </TabScreen>
  );
}
