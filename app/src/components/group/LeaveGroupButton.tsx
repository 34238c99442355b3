import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useAccount, useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {explain} from '../../services/explain';
import {isAdmin, needsSuccessor} from '../../utils/people';
import {Button} from '../controls/Button';
import {OnlineButton} from '../controls/OnlineButton';
import {Dialog} from '../dialog/Dialog';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {SuccessorChoice} from './SuccessorChoice';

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
      <Button kind="outline" title={t('common.cancel')} onPress={onClose} />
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
