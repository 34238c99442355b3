import {localDay, partyTo, type Day} from '@rvt/rules';
import type {ReactNode} from 'react';
import {t} from '../../i18n';
import {partsOf, type Happening, type InboxItem} from '../../services/inbox/item';
import type {Account} from '../../types';
import {formatDay} from '../../utils/dates';
import {nameOf, namesIn} from '../../utils/people';
import type {IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {JoinRequest} from '../group/JoinRequest';
import {InvitationStatus} from '../transfer/InvitationStatus';
import {TransferStatus} from '../transfer/TransferStatus';
import {DeleteAsAsked} from './DeleteAsAsked';
import {LapseSummary} from './LapseSummary';

const ICONS = {group: 'groups', transfer: 'swap-horiz', loan: 'swap-horiz', deletion: 'delete', kept: 'home'} as const;

const ABOUT: Record<Happening, keyof typeof ICONS> = {
  approved: 'group',
  turned_down: 'group',
  removed: 'group',
  group_ended: 'group',
  made_overseer: 'group',
  stood_down: 'group',
  made_admin: 'group',
  handed_over: 'transfer',
  you_ended_loan: 'loan',
  other_ended_loan: 'loan',
  loan_cut_short: 'loan',
  transfer_deleted: 'deletion',
  suggestion_deleted: 'deletion',
  invitation_deleted: 'deletion',
  deleted_as_asked: 'deletion',
  not_deleted: 'kept',
};

export function contentOf(
  item: InboxItem,
  account: Account,
  today: Day,
): {icon: IconName; title: string; body: ReactNode} {
  const count = partsOf(item).length;
  switch (item.kind) {
    case 'transfer': {
      const [transfer] = item.transfers;
      const received = partyTo(transfer, account.me.id) === 'recipient';
      const name = namesIn(account, transfer)[received ? 'from' : 'to'];
      return {
        icon: 'swap-horiz',
        title: t(`inbox.transfer.${received ? 'received' : transfer.ownerApprovedAt ? 'sent' : 'suggested'}`, {name}),
        body: <TransferStatus transfers={item.transfers} on="inbox" />,
      };
    }
    case 'partner':
      return {icon: 'people', title: t('transfer.invitation.title'), body: <InvitationStatus request={item.request} />};
    case 'lapse':
      return {
        icon: 'notifications-paused',
        title: t(`inbox.lapse.${item.status}`, {count}),
        body: <LapseSummary status={item.status} only={item.record?.rv} />,
      };
    case 'note': {
      const waits = item.section === 'yourMove';
      return {
        icon: waits ? 'delete' : 'sticky-note-2',
        title: t(waits ? 'inbox.forget.title' : 'inbox.note', {name: nameOf(account, item.note.overseerId)}),
        body: (
          <>
            <Text>{item.note.text}</Text>
            {waits && <DeleteAsAsked record={item.record} askerId={item.note.overseerId} />}
          </>
        ),
      };
    }
    case 'join':
      return {
        icon: 'person-add',
        title: t('group.asks', {name: item.member.displayName}),
        body: <JoinRequest member={item.member} />,
      };
    case 'news': {
      const words = {count, group: item.news.groupName ?? '', name: nameOf(account, item.news.otherId)};
      return {
        icon: ICONS[ABOUT[item.what]],
        title: t(`inbox.about.${ABOUT[item.what]}`),
        body: (
          <>
            <Text>{t(`inbox.news.${item.what}`, words)}</Text>
            <Text variant="small" tone="secondary">
              {formatDay(localDay(new Date(item.at)), today)}
            </Text>
          </>
        ),
      };
    }
  }
}
