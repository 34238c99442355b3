import {useNavigation} from '@react-navigation/native';
import {invitationStep, type Partner} from '@rvt/rules';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {GAP, themedStyles} from '../../theme';
import type {RvRecord} from '../../types';
import {formatWhen} from '../../utils/dates';
import {nameOf} from '../../utils/people';
import {OnlineButton} from '../controls/OnlineButton';
import {Badge} from '../display/Badge';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';

const percent = (share: number): string => t('transfer.partner.percent', {percent: Math.round(100 * share)});

export function PartnerCard({partner, record}: {partner: Partner; record: RvRecord}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const {userId, displayName, score, parts, availabilityKnown} = partner;
  const account = useAccount();
  const asked = record.partnerRequests.find(
    request => request.toId === userId && ['pending', 'accepted'].includes(invitationStep(request, today)),
  );
  const partWords = {
    distance: percent(parts.distance),
    overlap: availabilityKnown ? percent(parts.overlap) : t('transfer.partner.unknown'),
    language: t(parts.language ? 'transfer.partner.yes' : 'transfer.partner.no'),
  };
  return (
    <Card testID="partner">
      <Cluster style={styles.ends}>
        <Text variant="heading" role="heading" aria-level={2}>
          {nameOf(account, userId, displayName)}
        </Text>
        <Badge tone="accent" text={t('transfer.partner.match', {percent: percent(score)})} />
      </Cluster>
      {!availabilityKnown && <Badge tone="warning" text={t('transfer.partner.availabilityUnknown')} />}
      <View style={styles.parts}>
        {(['distance', 'overlap', 'language'] as const).map(part => (
          <Cluster key={part} style={styles.ends}>
            <Text>{t(`transfer.partner.${part}`)}</Text>
            <Text tone="secondary">{partWords[part]}</Text>
          </Cluster>
        ))}
      </View>
      {asked?.state === 'pending' && <Badge tone="accent" text={t('transfer.partner.invited.pending')} />}
      {asked?.state === 'accepted' && asked.proposedAt !== null && (
        <Badge
          tone="success"
          text={t('transfer.partner.invited.accepted', {when: formatWhen(asked.proposedAt, today)})}
        />
      )}
      <OnlineButton
        kind="outline"
        icon="send"
        title={t(asked?.state === 'pending' ? 'transfer.partner.inviteAgain' : 'transfer.partner.invite')}
        onPress={() => navigation.navigate('PartnerInvite', {rvId: record.rv.id, toId: userId})}
      />
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  ends: {justifyContent: 'space-between', rowGap: 2},
  parts: {gap: 6, padding: GAP, borderRadius: 8, backgroundColor: colors.row},
}));
