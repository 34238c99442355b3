import {useNavigation} from '@react-navigation/native';
import type {Partner} from '@rvt/rules';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {Badge} from '../Badge';
import {Card} from '../Card';
import {Cluster} from '../Cluster';
import {OnlineButton} from '../OnlineButton';
import {Row} from '../Row';

const percent = (share: number): {percent: number} => ({percent: Math.round(100 * share)});

export function PartnerCard({partner, record}: {partner: Partner; record: RvRecord}): ReactElement {
  const navigation = useNavigation();
  const {userId, displayName, score, parts, availabilityKnown} = partner;
  const invited = record.partnerRequests.some(({toId, state}) => toId === userId && state === 'pending');
  return (
    <Card testID="partner" title={displayName}>
      <Cluster>
        <Badge tone="accent" text={t('transfer.partner.match', percent(score))} />
        {!availabilityKnown && <Badge tone="warning" text={t('transfer.partner.availabilityUnknown')} />}
        {invited && <Badge tone="success" text={t('transfer.partner.invited')} />}
      </Cluster>
      <Row label={t('transfer.partner.distance')} value={t('transfer.partner.percent', percent(parts.distance))} />
      <Row
        label={t('transfer.partner.overlap')}
        value={
          availabilityKnown ? t('transfer.partner.percent', percent(parts.overlap)) : t('transfer.partner.unknown')
        }
      />
      <Row
        label={t('transfer.partner.language')}
        value={t(parts.language ? 'transfer.partner.yes' : 'transfer.partner.no')}
      />
      {!invited && (
        <OnlineButton
          kind="outline"
          icon="send"
          title={t('transfer.partner.invite')}
          onPress={() => navigation.navigate('PartnerInvite', {rvId: record.rv.id, toId: userId})}
        />
      )}
    </Card>
  );
}
