import type {ReactElement} from 'react';
import {useAccount} from '../../context/SessionContext';
import {useUndo} from '../../context/UndoContext';
import {useWrite} from '../../hooks/useWrite';
import {t} from '../../i18n';
import {newId} from '../../services';
import type {RvRecord} from '../../types';
import {nameOf} from '../../utils/people';
import {Button} from '../controls/Button';
import {Notice} from '../display/Notice';

/** For a householder who asks to be forgotten. It is a note, so it works offline, and is withdrawn as one is. */
export function AskToDeleteButton({record: {rv, interventionNotes}}: {record: RvRecord}): ReactElement | null {
  const account = useAccount();
  const write = useWrite();
  const {offer} = useUndo();
  if (rv.ownerId === account.me.id) {
    return null;
  }
  const name = nameOf(account, rv.ownerId);
  if (interventionNotes.some(note => note.asksToDelete)) {
    return <Notice text={t('overseer.forget.asked', {name})} />;
  }
  const ask = async (): Promise<void> => {
    const note = {entity: 'interventionNote', id: newId()} as const;
    const fields = {rvId: rv.id, text: t('overseer.forget.note'), asksToDelete: true};
    if (await write({...note, op: 'create', fields})) {
      offer({message: t('transfer.sent.request', {name}), undo: () => void write({...note, op: 'delete', fields: {}})});
    }
  };
  return (
    <Button
      testID="ask-to-delete"
      kind="outline"
      icon="person-off"
      title={t('overseer.forget.ask', {name})}
      onPress={ask}
    />
  );
}
