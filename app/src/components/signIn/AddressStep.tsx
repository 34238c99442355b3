import {codeRequest} from '@rvt/rules';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useClient, useObservable, useServerUrl} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {useInvitation, type Address} from '../../hooks/wayIn';
import {t} from '../../i18n';
import {fixedServerUrl} from '../../services';
import {serverUrlFrom} from '../../services/http/serverUrl';
import {hostOf, invitationIn, joinCodeIn, type Invitation} from '../../services/invitation';
import {useHasLargeText} from '../../theme';
import {Button} from '../controls/Button';
import {EmptyState} from '../display/EmptyState';
import {Notice} from '../display/Notice';
import {FormScreen} from '../form/FormScreen';
import {TextField} from '../form/TextField';
import {useForm} from '../form/useForm';
import {HomeScreenSteps} from '../install/HomeScreenSteps';
import {Card} from '../layout/Card';
import {LanguageCard} from '../profile/LanguageCard';
import {DemoNotice} from './DemoNotice';
import {verbatim} from './verbatim';

export function AddressStep({last, onSent}: {last?: Address; onSent: (address: Address) => void}): ReactElement {
  const client = useClient();
  const auth = useObservable(client);
  const config = useObservable(client.config);
  const {showFailure} = useDialogs();
  const [invitation, setInvitation] = useInvitation();
  // In large text the welcome would push the ways in off the screen.
  const large = useHasLargeText();
  const signedOut = auth.phase === 'signedOut' ? auth : undefined;
  const lastServerUrl = useServerUrl();
  const form = useForm<Required<Address>>({
    initialValues: {
      serverUrl: fixedServerUrl ?? invitation?.serverUrl ?? last?.serverUrl ?? lastServerUrl,
      email: last?.email ?? '',
      joinCode: invitation?.joinCode ?? '',
    },
    schema: codeRequest,
    toInput: ({email, joinCode}) => ({email, joinCode: joinCodeIn(joinCode)}),
    validate: ({serverUrl}) => (serverUrl.trim() ? {} : {serverUrl: t('besideField.invalid.required')}),
    onSubmit: async values => {
      const serverUrl = serverUrlFrom(values.serverUrl);
      const joinCode = joinCodeIn(values.joinCode) || undefined;
      await client.requestCode(serverUrl, values.email, joinCode);
      setInvitation(joinCode ? {serverUrl, joinCode, offered: true} : undefined);
      onSent({serverUrl, email: values.email.trim(), joinCode});
    },
  });

  // A link that is opened or pasted only fills the form in. Its server hears nothing until the user goes on.
  const fillIn = useEffectEvent(({serverUrl, joinCode}: Invitation) =>
    form.setValues(values => ({...values, serverUrl: fixedServerUrl ?? serverUrl, joinCode}), false),
  );
  useEffect(() => void (invitation && fillIn(invitation)), [invitation]);
  useEffect(() => {
    const pasted =
      invitationIn(form.values.serverUrl) ?? (fixedServerUrl === null && invitationIn(form.values.joinCode));
    if (pasted) {
      setInvitation(pasted);
    }
  }, [form.values.serverUrl, form.values.joinCode, setInvitation]);

  const startAlone = (): void => {
    setInvitation(invitation && {...invitation, offered: true});
    client.startAlone().catch(showFailure);
  };

  const [refused, setRefused] = useState(false);
  if (form.errors.joinCode && !refused) {
    setRefused(true);
  }
  const invited = invitation !== undefined && !refused && invitation.serverUrl === form.values.serverUrl;
  // A phone learns what the server wants only once it has been given its address.
  const asksJoinCode = !invited && Boolean(config?.byInvitation || fixedServerUrl === null || invitation);
  return (
    <FormScreen
      title={t(signedOut ? 'common.appName' : 'wayIn.alone.signIn')}
      form={form}
      submitTitle={t('account.signIn.sendCode')}
      submitTestID="send-code">
      {signedOut?.ended && <Notice tone="warning" text={t('account.signIn.ended')} />}
      {signedOut?.ended === false && !invitation && !large && (
        <EmptyState icon="door-front" title={t('account.signIn.welcome')} message={t('account.signIn.promise')} />
      )}
      {invited && <Notice tone="success" text={t('wayIn.invited', {host: hostOf(invitation.serverUrl)})} />}
      {signedOut && <HomeScreenSteps joinCode={invitation?.joinCode} />}
      <DemoNotice />
      <Card>
        {fixedServerUrl === null && (
          <TextField
            {...verbatim}
            name="serverUrl"
            testID="server"
            label={t('account.signIn.server')}
            hint={t('account.signIn.serverHint')}
            inputMode="url"
            enterKeyHint="done"
          />
        )}
        <TextField
          {...verbatim}
          name="email"
          testID="email"
          label={t('account.signIn.email')}
          hint={t('account.signIn.emailHint')}
          inputMode="email"
          autoComplete="email"
          onSubmitEditing={form.submitForm}
        />
        {asksJoinCode && (
          <TextField
            {...verbatim}
            name="joinCode"
            testID="sign-in-join-code"
            label={t('account.signIn.joinCode')}
            hint={t('account.signIn.joinCodeHint')}
            autoCapitalize="characters"
            onSubmitEditing={form.submitForm}
          />
        )}
      </Card>
      {signedOut && <Button testID="start-alone" kind="plain" title={t('wayIn.alone.start')} onPress={startAlone} />}
      {signedOut && <LanguageCard />}
    </FormScreen>
  );
}
