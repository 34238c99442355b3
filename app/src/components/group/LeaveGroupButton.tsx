import {stepOf} from '@rvt/rules';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useAccount, useSession, useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {explain} from '../../services/explain';
import {isAdmin, needsSuccessor, otherMembers} from '../../utils/people';
import {isTransferable, myTransfers} from '../../utils/transfers';
import {OnlineButton} from '../controls/OnlineButton';
import {Dialog} from '../dialog/Dialog';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {TransferSeveralButton} from '../transfer/TransferSeveralButton';
import {SuccessorChoice} from './SuccessorChoice';

/** What would be left undone: RVs that nobody has been asked to take, and transfers that wait for an introduction. */
function BeforeLeaving({onClose}: {onClose: () => void}): ReactElement {
  const {userId} = useSession();
  const today = useToday();
  const snapshot = useSnapshot(whole => whole);
  const count = [...snapshot.records.values()].filter(record => isTransferable(record, userId, today)).length;
  const unfinished = myTransfers(snapshot).filter(transfer =>
    ['proposed', 'accepted'].includes(stepOf(transfer, today)),
  ).length;
  return (
    <>
      {count > 0 && <Text variant="strong">{t('group.leave.transferFirst', {count})}</Text>}
      <TransferSeveralButton kind="primary" ownerId={userId} onOpen={onClose} />
      {unfinished > 0 && <Notice tone="warning" text={t('group.leave.unfinished', {count: unfinished})} />}
    </>
  );
}

/** A failure shows inside the dialog, since iOS cannot raise a second one over it. */
function LeaveDialog({onClose}: {onClose: () => void}): ReactElement {
  const {online} = useSession();
  const account = useAccount();
  const handsOver = needsSuccessor(account);
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const leaving = useMutation({mutationFn: () => online.leaveGroup(successorId ?? undefined)});
  const unnamed = handsOver && successorId === null;
  return (
    <Dialog title={t('group.leave.title')} onClose={onClose}>
      {otherMembers(account).length > 0 && <BeforeLeaving onClose={onClose} />}
      <Text>{t(isAdmin(account) && !handsOver ? 'group.leave.last' : 'group.leave.message')}</Text>
      {handsOver && <SuccessorChoice value={successorId} onChange={setSuccessorId} />}
      {tried && unnamed && <Notice tone="error" text={t('group.successor.required')} />}
      {leaving.isError && <Notice tone="error" text={explain(leaving.error)} />}
      <OnlineButton
        testID="confirm"
        kind="danger"
        title={t(handsOver ? 'group.leave.handOver' : 'group.leave.button')}
        busy={leaving.isPending}
        onPress={() => (unnamed ? setTried(true) : leaving.mutate())}
      />
    </Dialog>
  );
}

export function LeaveGroupButton(): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <OnlineButton kind="danger" title={t('group.leave.button')} onPress={() => setAsking(true)} />
      {asking && <LeaveDialog onClose={() => setAsking(false)} />}
    </>
  );
}
