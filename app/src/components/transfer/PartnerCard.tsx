import {useNavigation} from '@react-navigation/native';
import type {Partner} from '@rvt/rules';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {GAP, themedStyles} from '../../theme';
import type {RvRecord} from '../../types';
import {nameOf} from '../../utils/people';
import {standingInvitations} from '../../utils/transfers';
import {OnlineButton} from '../controls/OnlineButton';
import {Badge} from '../display/Badge';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {InvitationStatus} from './InvitationStatus';

const percent = (share: number): string => t('transfer.partner.percent', {percent: Math.round(100 * share)});

export function PartnerCard({partner, record}: {partner: Partner; record: RvRecord}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const {userId, displayName, score, parts, availabilityKnown} = partner;
  const account = useAccount();
  const asked = standingInvitations(record, account.me.id, today).find(({toId}) => toId === userId);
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
      {asked ? (
        <InvitationStatus request={asked} />
      ) : (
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

const useStyles = themedStyles(colors => ({
  ends: {justifyContent: 'space-between', rowGap: 2},
  parts: {gap: 6, padding: GAP, borderRadius: 8, backgroundColor: colors.row},
}));
