import {noteFields} from '@rvt/rules';
import type {ReactElement} from 'react';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useForm} from '../../components/form/useForm';
import {Card} from '../../components/layout/Card';
import {RvGone} from '../../components/rv/RvGone';
import {useSession} from '../../context/SessionContext';
import {useLastSeenRecord} from '../../hooks/useLastSeenRecord';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {newId} from '../../services';

export function NoteFormScreen({navigation, route}: ScreenOf<'NoteForm'>): ReactElement {
  const {rvId, noteId} = route.params;
  const {store} = useSession();
  const {record} = useLastSeenRecord(rvId);
  const stored = record?.interventionNotes.find(note => note.id === noteId);
  const form = useForm({
    initialValues: {id: noteId ?? newId(), text: stored?.text ?? '', seenText: stored?.text},
    toInput: ({text}) => ({text}),
    schema: noteFields,
    onSubmit: async ({id, text, seenText}) => {
      const note = {entity: 'interventionNote', id, lastSeen: record?.rv} as const;
      const fields = {text: text.trim()};
      await store.write(
        noteId
          ? {...note, op: 'update', fields, before: {text: seenText}}
          : {...note, op: 'create', fields: {...fields, rvId}},
      );
      navigation.goBack();
    },
  });
  if (!record) {
    return <RvGone />;
  }
  return (
    <FormScreen title={t(noteId ? 'overseer.note.correct' : 'overseer.note.title')} form={form}>
      <Card>
        <TextField
          testID="note-text"
          name="text"
          label={t('overseer.note.text', {alias: record.rv.alias})}
          hint={t('overseer.note.hint')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
