import {isOpen, isRunningLoan} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useAccount, useSession} from '../../context/SessionContext';
import {useUndo} from '../../context/UndoContext';
import {useDelete} from '../../hooks/useDelete';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {nameOf} from '../../utils/people';
import {Button} from '../controls/Button';
import {OnlineButton} from '../controls/OnlineButton';
import {Notice} from '../display/Notice';
import {Cluster} from '../layout/Cluster';

/** The owner's answer to an overseer who asks for a return visit to be deleted. */
export function DeleteAsAsked({record, askerId}: {record: RvRecord; askerId: string | null}): ReactElement {
  const {online} = useSession();
  const account = useAccount();
  const {confirm} = useDialogs();
  const {report} = useUndo();
  const remove = useDelete();
  const {id, alias} = record.rv;
  const open = record.transfers.find(isOpen);
  const ask = async (): Promise<void> => {
    const question = {title: t('rv.detail.deleteTitle', {alias}), message: t('rv.detail.deleteMessage')};
    if (await confirm({...question, action: t('common.delete'), destructive: true})) {
      await remove('returnVisit', id, t('door.undo.deleted', {name: alias}), record);
    }
  };
  const keep = async (): Promise<void> => {
    await online.keepReturnVisit(id);
    if (account.members.some(member => member.id === askerId && member.role === 'overseer')) {
      report(t('transfer.sent.answer', {name: nameOf(account, askerId)}));
    }
  };
  return (
    <>
      {open && <Notice text={t(isRunningLoan(open) ? 'rv.detail.endLoanFirst' : 'rv.detail.cancelFirst')} />}
      <Cluster>
        {!open && <Button grow kind="danger" title={t('inbox.forget.action')} onPress={ask} />}
        <OnlineButton grow kind="outline" title={t('inbox.forget.keep')} onPress={keep} />
      </Cluster>
    </>
  );
}
