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
  const {rvId} = route.params;
  const {store} = useSession();
  const {record} = useLastSeenRecord(rvId);
  const form = useForm({
    initialValues: {id: newId(), text: ''},
    toInput: ({text}) => ({text}),
    schema: noteFields,
    onSubmit: async ({id, text}) => {
      await store.write({
        op: 'create',
        entity: 'interventionNote',
        id,
        fields: {rvId, text: text.trim()},
        lastSeen: record?.rv,
      });
      navigation.goBack();
    },
  });
  if (!record) {
    return <RvGone />;
  }
  return (
    <FormScreen title={t('overseer.note.title')} form={form}>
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
