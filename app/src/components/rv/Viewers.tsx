import type {ReturnVisit} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useAccount, useSyncStatus} from '../../context/SessionContext';
import {useViewers} from '../../hooks/useStanding';
import {t} from '../../i18n';
import {nameOf} from '../../utils/people';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

export function Viewers({rv}: {rv: ReturnVisit}): ReactElement {
  const account = useAccount();
  const {phase} = useSyncStatus();
  return (
    <Card testID="viewers" icon="lock" title={t('rv.viewers.title')}>
      {useViewers(rv).map(({userId, standing}) => (
        <Row key={userId} testID="viewer" label={nameOf(account, userId)} value={t(`rv.viewers.${standing}`)} />
      ))}
      {(phase === 'offline' || phase === 'failed') && (
        <Text variant="small" tone="secondary">
          {t('rv.viewers.asOfSync')}
        </Text>
      )}
    </Card>
  );
}
