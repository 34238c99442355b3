import {groupRequest, joinRequest} from '@rvt/rules';
import type {ReactElement} from 'react';
import {Notice} from '../../components/display/Notice';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useForm} from '../../components/form/useForm';
import {Card} from '../../components/layout/Card';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {joinCodeIn} from '../../services/invitation';

export function GroupFormScreen({navigation, route}: ScreenOf<'GroupForm'>): ReactElement {
  const {mode, joinCode: invitedWith = ''} = route.params;
  const {online} = useSession();
  const {tell} = useDialogs();
  const joining = mode === 'join';
  const form = useForm({
    initialValues: {joinCode: invitedWith, name: ''},
    schema: joining ? joinRequest : groupRequest,
    toInput: ({joinCode, name}) => (joining ? {joinCode: joinCodeIn(joinCode)} : {name: name.trim()}),
    onSubmit: async ({joinCode, name}) => {
      await (joining ? online.joinGroup(joinCodeIn(joinCode)) : online.createGroup(name.trim()));
      navigation.goBack();
      if (joining) {
        tell({title: t('group.form.askedTitle'), message: t('group.form.askedMessage')});
      }
    },
  });
  return (
    <FormScreen title={t(`group.${mode}`)} form={form} submitTitle={t(`group.form.${mode}Submit`)} online>
      <Card>
        {joining ? (
          <TextField
            testID="join-code-input"
            name="joinCode"
            label={t('group.form.code')}
            hint={t('group.form.codeHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={form.submitForm}
          />
        ) : (
          <TextField testID="group-name" name="name" label={t('group.form.name')} onSubmitEditing={form.submitForm} />
        )}
        <Notice text={t(`group.form.${mode}Notice`)} />
      </Card>
    </FormScreen>
  );
}
