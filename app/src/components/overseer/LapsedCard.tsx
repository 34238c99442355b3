import {useNavigation} from '@react-navigation/native';
import {daysBetween, holderAt, quietSince, statusOn, type Moment, type ReturnVisit} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useAccount} from '../../context/SessionContext';
import {t} from '../../i18n';
import {nameOf} from '../../utils/people';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {Row} from '../layout/Row';
import {StatusBadge} from '../rv/StatusBadge';

const SHOWN = 3;

export function LapsedCard({lapsed, moment}: {lapsed: ReturnVisit[]; moment: Moment}): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <Card testID="lapsed" icon="notifications-paused" title={t('overseer.lapsed')}>
      {lapsed.length === 0 && <Text tone="secondary">{t('overseer.lapsedNone')}</Text>}
      {lapsed.slice(0, SHOWN).map(rv => (
        <Row
          key={rv.id}
          label={rv.alias}
          value={nameOf(account, holderAt(rv, moment.now))}
          onPress={() => navigation.navigate('RvDetail', {rvId: rv.id})}>
          <Cluster>
            <StatusBadge status={statusOn(rv, moment.today)} />
            <Text variant="small" tone="secondary">
              {t('overseer.lapsedLine', {count: daysBetween(quietSince(rv), moment.today)})}
            </Text>
          </Cluster>
        </Row>
      ))}
      {lapsed.length > SHOWN && (
        <Button
          kind="outline"
          title={t('overseer.lapsedAll', {count: lapsed.length})}
          onPress={() => navigation.navigate('GroupRvs', {statuses: ['dormant', 'inactive']})}
        />
      )}
    </Card>
  );
}
