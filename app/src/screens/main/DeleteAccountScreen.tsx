import {isOpen} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {OnlineButton} from '../../components/controls/OnlineButton';
import {Fact} from '../../components/display/Fact';
import {Notice} from '../../components/display/Notice';
import {ExportFirstButton} from '../../components/export/ExportFirstButton';
import {SuccessorChoice} from '../../components/group/SuccessorChoice';
import {Card} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {useClient} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {useAccount, useSession, useSnapshot} from '../../context/SessionContext';
import {t} from '../../i18n';
import {ownedIn} from '../../utils/owned';
import {needsSuccessor} from '../../utils/people';

export function DeleteAccountScreen(): ReactElement {
  const client = useClient();
  const {store, sync} = useSession();
  const {confirm, tell} = useDialogs();
  const mustHandOver = needsSuccessor(useAccount());
  const owned = useSnapshot(snapshot => ownedIn(snapshot).length);
  const [successorId, setSuccessorId] = useState<string | null>(null);

  const deleteAccount = async (): Promise<void> => {
    if (mustHandOver && successorId === null) {
      return tell({title: t('account.deletion.chooseSuccessor')});
    }
    // The question about transfers must rest on what the server holds now.
    await sync.now();
    const midTransfer = ownedIn(store.getState()).filter(({transfers}) => transfers.some(isOpen));
    const cancelTransfers = midTransfer.length > 0;
    const question = cancelTransfers ? 'midTransfer' : 'confirm';
    const sure = await confirm({
      title: t(`account.deletion.${question}.title`),
      message: t(`account.deletion.${question}.message`, {aliases: midTransfer.map(({rv}) => rv.alias).join(', ')}),
      action: t(`account.deletion.${question}.action`),
      cancel: t('account.deletion.keep'),
      destructive: true,
    });
    if (sure) {
      await client.deleteAccount({cancelTransfers, successorId: (mustHandOver && successorId) || undefined});
    }
  };

  return (
    <Screen title={t('account.deletion.title')}>
      <Card title={t('account.deletion.goes')}>
        <Fact icon="person" text={t('account.deletion.profile')} />
        {owned > 0 && <Fact icon="home" text={t('account.deletion.owned', {count: owned})} />}
        {owned > 0 && <Notice text={t('account.deletion.handOver')} />}
        <ExportFirstButton />
      </Card>
      <Card title={t('account.deletion.stays')}>
        <Fact icon="swap-horiz" text={t('account.deletion.held')} />
        <Fact icon="history" text={t('account.deletion.logged')} />
      </Card>
      {mustHandOver && (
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
    </Screen>
  );
}
