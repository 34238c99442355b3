import {isOpen, isRunningLoan} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useDelete} from '../../hooks/useDelete';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {Button} from '../controls/Button';
import {Notice} from '../display/Notice';

export function DeleteAsAsked({record}: {record: RvRecord}): ReactElement {
  const {confirm} = useDialogs();
  const remove = useDelete();
  const {id, alias} = record.rv;
  const open = record.transfers.find(isOpen);
  if (open) {
    return <Notice text={t(isRunningLoan(open) ? 'rv.detail.endLoanFirst' : 'rv.detail.cancelFirst')} />;
  }
  const ask = async (): Promise<void> => {
    const question = {title: t('rv.detail.deleteTitle', {alias}), message: t('rv.detail.deleteMessage')};
    if (await confirm({...question, action: t('common.delete'), destructive: true})) {
      await remove('returnVisit', id, t('door.undo.deleted', {name: alias}), record);
    }
  };
  return <Button kind="danger" icon="delete" title={t('inbox.forget.action')} onPress={ask} />;
}
