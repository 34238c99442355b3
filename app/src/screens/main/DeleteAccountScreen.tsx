import {isOpen} from '@rvt/rules';
import {useEffect, useState, type ReactElement} from 'react';
import {OnlineButton} from '../../components/controls/OnlineButton';
import {EmptyState} from '../../components/display/EmptyState';
import {Fact} from '../../components/display/Fact';
import {Notice} from '../../components/display/Notice';
import {Spinner} from '../../components/display/Spinner';
import {ExportFirstButton} from '../../components/export/ExportFirstButton';
import {SuccessorChoice} from '../../components/group/SuccessorChoice';
import {Card} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {TransferSeveralButton} from '../../components/transfer/TransferSeveralButton';
import {useClient} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {useAccount, useSession, useSnapshot, useSyncStatus} from '../../context/SessionContext';
import {t} from '../../i18n';
import type {Account} from '../../types';
import {ownedIn} from '../../utils/owned';
import {isAdmin, needsSuccessor} from '../../utils/people';
import {formatList} from '../../utils/words';

const endsGroup = (account: Account): boolean => isAdmin(account) && !needsSuccessor(account);

function Deletion(): ReactElement {
  const client = useClient();
  const {store, sync} = useSession();
  const {confirm, tell} = useDialogs();
  const account = useAccount();
  const owned = useSnapshot(snapshot => ownedIn(snapshot).length);
  const [successorId, setSuccessorId] = useState<string | null>(null);

  const deleteAccount = async (): Promise<void> => {
    // The questions must rest on what the server holds now.
    await sync.now();
    const latest = store.getState().account;
    const mustHandOver = needsSuccessor(latest);
    if (mustHandOver && successorId === null) {
      return tell({title: t('account.deletion.chooseSuccessor')});
    }
    const midTransfer = ownedIn(store.getState()).filter(({transfers}) => transfers.some(isOpen));
    const cancelTransfers = midTransfer.length > 0;
    const question = cancelTransfers ? 'midTransfer' : 'confirm';
    const sure = await confirm({
      title: t(`account.deletion.${question}.title`),
      message: [
        t(`account.deletion.${question}.message`, {aliases: formatList(midTransfer.map(({rv}) => rv.alias))}),
        ...(endsGroup(latest) ? [t('account.deletion.groupEnds')] : []),
      ].join('\n\n'),
      action: t(`account.deletion.${question}.action`),
      cancel: t('account.deletion.keep'),
      destructive: true,
    });
    if (sure) {
      await client.deleteAccount({cancelTransfers, successorId: (mustHandOver && successorId) || undefined});
    }
  };

  return (
    <>
      <Card title={t('account.deletion.goes')}>
        <Fact icon="person" text={t('account.deletion.profile')} />
        {owned > 0 && <Fact icon="home" text={t('account.deletion.owned', {count: owned})} />}
        {endsGroup(account) && <Fact icon="groups" text={t('account.deletion.groupEnds')} />}
        {owned > 0 && !endsGroup(account) && <Notice text={t('account.deletion.handOver')} />}
        <TransferSeveralButton ownerId={account.me.id} />
        <ExportFirstButton />
      </Card>
      <Card title={t('account.deletion.stays')}>
        <Fact icon="swap-horiz" text={t('account.deletion.held')} />
        <Fact icon="history" text={t('account.deletion.logged')} />
      </Card>
      {needsSuccessor(account) && (
        <Card>
          <SuccessorChoice value={successorId} onChange={setSuccessorId} />
        </Card>
      )}
      <OnlineButton
        testID="delete-account"
        kind="danger"
        icon="delete-forever"
        title={t('account.deletion.action')}
        onPress={deleteAccount}
      />
    </>
  );
}

/** Until the phone has heard from the server, it cannot say what would be deleted. */
export function DeleteAccountScreen(): ReactElement {
  const {sync} = useSession();
  const {hasPulled, phase} = useSyncStatus();
  useEffect(() => void sync.now(), [sync]);
  return (
    <Screen title={t('account.deletion.title')}>
      {hasPulled ? (
        <Deletion />
      ) : phase === 'offline' || phase === 'failed' ? (
        <EmptyState icon="cloud-off" title={t('account.deletion.unknown')} message={t('common.failure.unreachable')}>
          <OnlineButton title={t('common.tryAgain')} onPress={sync.now} />
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
