import {partyTo, type Transfer, type TransferAction} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useAccount, useSession} from '../../context/SessionContext';
import {useUndo} from '../../context/UndoContext';
import {t} from '../../i18n';
import {namesIn} from '../../utils/people';
import type {ButtonProps} from '../controls/Button';
import {OnlineButton} from '../controls/OnlineButton';

interface Props extends Pick<ButtonProps, 'kind'> {
  /** They stand at the same step. */
  transfers: readonly Transfer[];
  action: TransferAction;
}

export function TransferStepButton({transfers, action, kind}: Props): ReactElement {
  const {online} = useSession();
  const {confirm} = useDialogs();
  const {report} = useUndo();
  const account = useAccount();
  const transfer = transfers[0]!;
  const count = transfers.length;
  const party = partyTo(transfer, account.me.id);
  const words = {count, ...namesIn(account, transfer)};
  const word = action === 'cancel' && party === 'suggester' ? 'withdraw' : action;
  const title = t(`transfer.action.${word}`, {count});

  /** Asked before undoing what was agreed, or turning down several at once. */
  const agreed = async (): Promise<boolean> =>
    word === 'cancel' || word === 'return' || (word === 'decline' && (count > 1 || transfer.state !== 'proposed'))
      ? confirm({
          title: t(`transfer.confirm.${word}.title`, words),
          message: t(`transfer.confirm.${word}.message`, words),
          action: title,
          cancel: t('transfer.confirm.keep', {count}),
          destructive: true,
        })
      : true;

  const act = async (): Promise<void> => {
    const ids = transfers.map(({id}) => id);
    await online.actOnTransfers(ids, action);
    // An answered card moves down the Inbox, often off the screen.
    if (action === 'approve') {
      report(t('transfer.sent.request', {name: words.to}));
    } else if (action === 'accept' || action === 'decline') {
      report(t('transfer.sent.answer', {name: party === 'sender' ? words.by : words.from}));
    }
  };
  return <OnlineButton grow kind={kind} title={title} onPress={async () => (await agreed()) && act()} />;
}
