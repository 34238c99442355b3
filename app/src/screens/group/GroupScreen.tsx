import type {Group} from '@rvt/rules';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {OnlineButton} from '../../components/controls/OnlineButton';
import {EmptyState} from '../../components/display/EmptyState';
import {Text} from '../../components/display/Text';
import {BackupWarning} from '../../components/group/BackupWarning';
import {JoinCodeCard} from '../../components/group/JoinCodeCard';
import {JoinRequest} from '../../components/group/JoinRequest';
import {LeaveGroupButton} from '../../components/group/LeaveGroupButton';
import {MemberList} from '../../components/group/MemberList';
import {Card} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {TransferSeveralButton} from '../../components/transfer/TransferSeveralButton';
import {ConfirmMembersCard} from '../../components/restore/ConfirmMembersCard';
import {PauseNotice} from '../../components/restore/PauseNotice';
import {useAccount, useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {isAdmin, askingToJoin} from '../../utils/people';

function ActiveGroup({group}: {group: Group}): ReactElement {
  const account = useAccount();
  return (
    <>
      {group.paused && (isAdmin(account) ? <ConfirmMembersCard /> : <PauseNotice />)}
      <BackupWarning />
      <Card icon="groups" title={group.name}>
        <Text tone="secondary">{t(`group.sight.${account.me.role}`)}</Text>
        <TransferSeveralButton ownerId={account.me.id} />
      </Card>
      {askingToJoin(account).map(member => (
        <Card
          key={member.id}
          testID="join-request"
          icon="person-add"
          title={t('group.asks', {name: member.displayName})}>
          <JoinRequest member={member} />
        </Card>
      ))}
      {group.joinCode !== null && <JoinCodeCard code={group.joinCode} />}
      {(!group.paused || isAdmin(account)) && <MemberList />}
      <LeaveGroupButton />
    </>
  );
}

export function GroupScreen({navigation}: ScreenOf<'Group'>): ReactElement {
  const {online} = useSession();
  const {me, group} = useAccount();
  const outside = me.turnedDown ? 'turnedDown' : me.membership === 'removed' ? 'removed' : 'none';
  return (
    <Screen title={t('group.title')}>
      {me.membership === 'active' && group ? (
        <ActiveGroup group={group} />
      ) : me.membership === 'pending' && group ? (
        <EmptyState
          icon="hourglass-empty"
          title={t('group.pending.title')}
          message={t('group.pending.message', {name: group.name})}>
          <OnlineButton kind="outline" title={t('group.pending.withdraw')} onPress={() => online.leaveGroup()} />
        </EmptyState>
      ) : (
        <EmptyState icon="groups" title={t(`group.${outside}.title`)} message={t(`group.${outside}.message`)}>
          <Button title={t('group.join')} onPress={() => navigation.navigate('GroupForm', {mode: 'join'})} />
          <Button
            kind="outline"
            title={t('group.create')}
            onPress={() => navigation.navigate('GroupForm', {mode: 'create'})}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
