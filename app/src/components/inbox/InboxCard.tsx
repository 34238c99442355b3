import {useNavigation} from '@react-navigation/native';
import {daysBetween, holderAt, partyTo, quietSince} from '@rvt/rules';
import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {InboxItem} from '../../services/inbox/items';
import {nameOf} from '../../utils/people';
import {Badge} from '../display/Badge';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {JoinRequest} from '../group/JoinRequest';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {InvitationStatus} from '../transfer/InvitationStatus';
import {TransferStatus} from '../transfer/TransferStatus';

function useContent(item: InboxItem): {icon: IconName; title: string; body: ReactNode} {
  const account = useAccount();
  const today = useToday();
  switch (item.kind) {
    case 'transfer': {
      const [transfer] = item.transfers;
      const received = partyTo(transfer, account.me.id) === 'recipient';
      const name = received
        ? nameOf(account, transfer.fromId, transfer.fromName)
        : nameOf(account, transfer.toId, transfer.toName);
      return {
        icon: 'swap-horiz',
        title: t(`inbox.transfer.${received ? 'received' : transfer.ownerApprovedAt ? 'sent' : 'suggested'}`, {name}),
        body: <TransferStatus transfers={item.transfers} forward="primary" />,
      };
    }
    case 'partner':
      return {icon: 'people', title: t('transfer.invitation.title'), body: <InvitationStatus request={item.request} />};
    case 'lapse': {
      const {rv} = item.record;
      const holderId = holderAt(rv, new Date().toISOString());
      const words = {count: daysBetween(quietSince(rv), today), name: nameOf(account, holderId)};
      const whose = holderId === account.me.id ? 'mine' : 'theirs';
      return {
        icon: 'notifications-paused',
        title: t(`inbox.lapse.${item.status}`),
        body: <Text>{t(`inbox.lapse.${whose}`, words)}</Text>,
      };
    }
    case 'note':
      return {
        icon: 'sticky-note-2',
        title: t('inbox.note', {name: nameOf(account, item.note.overseerId)}),
        body: <Text>{item.note.text}</Text>,
      };
    case 'join':
      return {
        icon: 'person-add',
        title: t('group.asks', {name: item.member.displayName}),
        body: <JoinRequest member={item.member} />,
      };
  }
}

export const InboxCard = memo(function InboxCard({item, isNew}: {item: InboxItem; isNew: boolean}): ReactElement {
  const navigation = useNavigation();
  const {icon, title, body} = useContent(item);
  const rv = item.record?.rv;
  return (
    <Card testID="inbox-item">
      <View style={styles.head}>
        <Icon name={icon} />
        <View style={styles.words}>
          <Text variant="heading" role="heading" aria-level={3}>
            {title}
          </Text>
          {isNew && <Badge tone="success" text={t('inbox.new')} />}
        </View>
      </View>
      {rv && <Row icon="home" label={rv.alias} onPress={() => navigation.navigate('RvDetail', {rvId: rv.id})} />}
      {body}
    </Card>
  );
});

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center', gap: 6},
  words: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 4},
});
