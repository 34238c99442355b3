import {useNavigation} from '@react-navigation/native';
import {isOpen, isRunningLoan} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useWrite} from '../../hooks/useWrite';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {Button} from '../controls/Button';
import {Cluster} from '../layout/Cluster';

/** Archive, restore and delete. During an open transfer they say what to do first. */
export function OwnerActions({record: {rv, transfers}}: {record: RvRecord}): ReactElement {
  const navigation = useNavigation();
  const {confirm, tell} = useDialogs();
  const write = useWrite();
  const archived = rv.status === 'archived';
  const open = transfers.find(isOpen);
  const refuse =
    open &&
    ((): void =>
      tell({
        title: t('rv.detail.transferOpenTitle'),
        message: t(isRunningLoan(open) ? 'rv.detail.endLoanFirst' : 'rv.detail.cancelFirst'),
      }));

  const toggleArchived = (): void =>
    void write({op: 'update', entity: 'returnVisit', id: rv.id, fields: {archived: !archived}});
  const remove = async (): Promise<void> => {
    const sure = await confirm({
      title: t('rv.detail.deleteTitle', {alias: rv.alias}),
      message: t('rv.detail.deleteMessage'),
      action: t('common.delete'),
      destructive: true,
    });
    if (sure) {
      navigation.goBack();
      await write({op: 'delete', entity: 'returnVisit', id: rv.id, fields: {}});
    }
  };
  return (
    <Cluster>
      <Button
        grow
        kind="outline"
        icon={archived ? 'unarchive' : 'archive'}
        title={t(archived ? 'rv.detail.restore' : 'rv.detail.archive')}
        onPress={refuse ?? toggleArchived}
      />
      <Button grow kind="danger" icon="delete" title={t('common.delete')} onPress={refuse ?? remove} />
    </Cluster>
  );
}
