import {userFields} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useAccount, useSession} from '../../context/SessionContext';
import {useSignOut} from '../../hooks/useSignOut';
import {t} from '../../i18n';
import {spokenLanguage} from '../../utils/words';
import {Button} from '../controls/Button';
import {Notice} from '../display/Notice';
import {FormScreen} from '../form/FormScreen';
import {useForm} from '../form/useForm';
import {Card} from '../layout/Card';
import {NameField} from './NameField';

/** All the setup that an invited newcomer needs: a name, and with it the request to join. */
export function InvitedForm({joinCode, onDone}: {joinCode: string; onDone: () => void}): ReactElement {
  const {store, online} = useSession();
  const {id, displayName} = useAccount().me;
  const {tell} = useDialogs();
  const signOut = useSignOut({unlessEmpty: true});
  const form = useForm({
    initialValues: {displayName},
    schema: userFields,
    toInput: values => ({displayName: values.displayName.trim()}),
    onSubmit: async values => {
      const fields = {displayName: values.displayName.trim(), languages: [spokenLanguage()]};
      await store.write({op: 'update', entity: 'user', id, fields});
      await online.joinGroup(joinCode);
      onDone();
      // An empty list says so itself.
      if (store.getState().records.size > 0) {
        tell({title: t('group.form.askedTitle'), message: t('group.form.askedMessage')});
      }
    },
  });
  return (
    <FormScreen
      title={t('account.details.setupTitle')}
      form={form}
      submitTitle={t('group.form.joinSubmit')}
      onBack={signOut}
      online>
      <Card>
        <NameField onSubmitEditing={form.submitForm} />
        <Notice text={t('group.form.joinNotice')} />
      </Card>
      {form.status !== undefined && displayName !== '' && (
        <Button kind="outline" title={t('account.setup.alone')} onPress={onDone} />
      )}
      <Button kind="plain" icon="logout" title={t('account.signOut.action')} onPress={signOut} />
    </FormScreen>
  );
}
