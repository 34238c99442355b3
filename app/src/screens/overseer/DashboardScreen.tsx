import {useNavigation} from '@react-navigation/native';
import {INTEREST_LEVELS, PROGRESS_STAGES, STATUSES} from '@rvt/rules';
import {memo, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/display/EmptyState';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {TabScreen} from '../../components/layout/TabScreen';
import {AreasCard} from '../../components/overseer/AreasCard';
import {ConcernsCard} from '../../components/overseer/ConcernsCard';
import {CountsCard} from '../../components/overseer/CountsCard';
import {LapsedCard} from '../../components/overseer/LapsedCard';
import {useDashboard} from '../../components/overseer/useDashboard';
import {OncePulled} from '../../components/sync/OncePulled';
import {useLanguage} from '../../context/LanguageContext';
import {useDeferredSnapshot} from '../../hooks/useDeferredSnapshot';
import {t} from '../../i18n';
import type {Snapshot} from '../../types';
import {nameOf} from '../../utils/people';

const HIGHEST_FIRST = [...INTEREST_LEVELS].reverse();

const Dashboard = memo(function Dashboard({account, records}: Pick<Snapshot, 'account' | 'records'>): ReactElement {
  useLanguage();
  const navigation = useNavigation();
  const dashboard = useDashboard({account, records});
  const {moment, total, studies, byInterest, byStatus, byStage, byMember, lapsed, areas} = dashboard;

  return (
    <>
      {records.size === 0 ? (
        <EmptyState icon="groups" title={t('overseer.empty.title')} message={t('overseer.empty.message')}>
          <Button title={t('group.alone.open')} onPress={() => navigation.navigate('Group')} />
        </EmptyState>
      ) : (
        <>
          <ConcernsCard dashboard={dashboard} />
          <Card icon="groups" title={account.group?.name}>
            <Row
              icon="search"
              label={t('overseer.all')}
              figure={total}
              onPress={() => navigation.navigate('GroupRvs')}
            />
            <Row
              testID="group-studies"
              icon="menu-book"
              label={t('overseer.pick.studies')}
              figure={studies.length}
              onPress={() => navigation.navigate('GroupRvs', {pick: 'studies'})}
            />
          </Card>
          <CountsCard
            testID="by-interest"
            icon="favorite"
            tileWidth={64}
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
            tileWidth={64}
            title={t('overseer.byStatus')}
            counts={STATUSES.map(status => ({
              label: t(`common.status.${status}`),
              count: byStatus[status],
              filter: {statuses: [status]},
            }))}
          />
          <CountsCard
            testID="by-stage"
            icon="trending-up"
            tileWidth={90}
            title={t('overseer.byStage')}
            counts={PROGRESS_STAGES.map(stage => ({
              label: t(`common.stage.${stage}`),
              count: byStage[stage],
              filter: {stages: [stage]},
            }))}
          />
          <LapsedCard lapsed={lapsed} moment={moment} />
          <CountsCard
            testID="by-member"
            icon="people"
            tileWidth={90}
            title={t('overseer.byMember')}
            counts={byMember.map(({member: {id}, count}) => ({
              label: nameOf(account, id),
              count,
              filter: {memberId: id},
            }))}
          />
        </>
      )}
      <AreasCard areas={areas} atFirst={5} />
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
