import {useNavigation} from '@react-navigation/native';
import {localDay} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useDelete} from '../../hooks/useDelete';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {formatWhen} from '../../utils/dates';
import {isOverseer, nameOf} from '../../utils/people';
import {Button} from '../controls/Button';
import {ShowMore} from '../controls/ShowMore';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {Row} from '../layout/Row';
import {PendingMark} from '../sync/PendingMark';

/** Intervention notes, which everyone who sees the RV reads. */
export function RvNotes({record}: {record: RvRecord}): ReactElement | null {
  const {navigate} = useNavigation();
  const account = useAccount();
  const today = useToday();
  const {confirm} = useDialogs();
  const deleteRow = useDelete();
  if (record.interventionNotes.length === 0) {
    return null;
  }
  const remove = async (id: string): Promise<void> => {
    if (await confirm({title: t('rv.notes.deleteTitle'), action: t('common.delete'), destructive: true})) {
      await deleteRow('interventionNote', id, t('door.undo.noteDeleted'));
    }
  };
  return (
    <Card testID="intervention-notes" icon="sticky-note-2" title={t('rv.notes.title')}>
      <ShowMore items={record.interventionNotes}>
        {({id, overseerId, text, createdAt, pending}) => (
          <Row key={id} label={nameOf(account, overseerId)} value={formatWhen(localDay(new Date(createdAt)), today)}>
            <Text selectable>{text}</Text>
            {pending && <PendingMark />}
            {overseerId === account.me.id && isOverseer(account) && (
              <Cluster>
                <Button
                  kind="plain"
                  title={t('overseer.note.correct')}
                  onPress={() => navigate('NoteForm', {rvId: record.rv.id, noteId: id})}
                />
                <Button kind="plain" title={t('rv.notes.delete')} onPress={() => remove(id)} />
              </Cluster>
            )}
          </Row>
        )}
      </ShowMore>
    </Card>
  );
}
