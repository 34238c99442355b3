import {codeRequest, DEMO_SIGN_IN, verifyRequest, type PublicConfig} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/display/EmptyState';
import {Notice} from '../../components/display/Notice';
import {Text} from '../../components/display/Text';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useForm} from '../../components/form/useForm';
import {HomeScreenSteps} from '../../components/install/HomeScreenSteps';
import {Card} from '../../components/layout/Card';
import {Cluster} from '../../components/layout/Cluster';
import {useClient, useObservable} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {usePostponeUpdate} from '../../hooks/usePostponeUpdate';
import {t} from '../../i18n';
import {fixedServerUrl} from '../../services';
import {invitation} from '../../services/invitation';

interface Address {
  serverUrl: string;
  email: string;
  joinCode?: string;
}

const verbatim = {autoCapitalize: 'none', autoCorrect: false, enterKeyHint: 'go'} as const;

function DemoNotice(): ReactElement | null {
  const email = useObservable(useClient().config)?.demoEmail;
  return email ? <Notice text={t('account.signIn.demo', {email, code: DEMO_SIGN_IN.code})} /> : null;
}

function AddressStep({last, onSent}: {last?: Address; onSent: (address: Address) => void}): ReactElement {
  const client = useClient();
  const auth = useObservable(client);
  const config = useObservable(client.config);
  const signedOut = auth.phase === 'signedOut' ? auth : undefined;
  const form = useForm<Required<Address>>({
    initialValues: {
      serverUrl: fixedServerUrl ?? signedOut?.serverUrl ?? '',
      email: '',
      ...last,
      joinCode: invitation.getState(),
    },
    schema: codeRequest,
    toInput: ({email, joinCode}) => ({email, joinCode}),
    validate: ({serverUrl}) =>
      fixedServerUrl === null && !serverUrl.trim() ? {serverUrl: t('besideField.invalid.required')} : {},
    onSubmit: async ({serverUrl, email, joinCode: typed}) => {
      const joinCode = typed.trim() || undefined;
      await client.requestCode(serverUrl, email, joinCode);
      invitation.set(joinCode ?? '');
      onSent({serverUrl, email: email.trim(), joinCode});
    },
  });
  // A phone learns what the server wants only once it has been given its address.
  const mayNeedJoinCode = Boolean(config?.byInvitation || fixedServerUrl === null || form.initialValues.joinCode);
  return (
    <FormScreen
      title={t('common.appName')}
      form={form}
      submitTitle={t('account.signIn.sendCode')}
      submitTestID="send-code">
      {signedOut?.ended ? (
        <Notice tone="warning" text={t('account.signIn.ended')} />
      ) : (
        <EmptyState icon="door-front" title={t('account.signIn.welcome')} message={t('account.signIn.promise')} />
      )}
      <HomeScreenSteps />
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
        {mayNeedJoinCode && (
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
    </FormScreen>
  );
}

function whereTheCodeIs(config: PublicConfig | null, email: string, uninvited: boolean): string | undefined {
  if (config?.demoEmail) {
    return undefined;
  }
  return config?.sendsMail === false
    ? t('account.signIn.terminalHint')
    : t(`account.signIn.${uninvited ? 'uninvitedHint' : 'codeHint'}`, {email});
}

function CodeStep({serverUrl, email, joinCode, onBack}: Address & {onBack: () => void}): ReactElement {
  const client = useClient();
  const config = useObservable(client.config);
  const {showFailure} = useDialogs();
  usePostponeUpdate();
  // The server does not say whether it knows the address.
  const uninvited = Boolean(config?.byInvitation) && !joinCode;
  const [resend, setResend] = useState<'sending' | 'sent'>();
  const form = useForm({
    initialValues: {code: ''},
    schema: verifyRequest,
    toInput: ({code}) => ({email, code}),
    onSubmit: ({code}) => client.verifyCode(serverUrl, email, code),
  });
  const sendAgain = async (): Promise<void> => {
    setResend('sending');
    try {
      await client.requestCode(serverUrl, email, joinCode);
      form.resetForm();
      setResend('sent');
    } catch (error) {
      setResend(undefined);
      showFailure(error);
    }
  };
  return (
    <FormScreen
      title={t('account.signIn.codeTitle')}
      form={form}
      submitTitle={t('account.signIn.verify')}
      submitTestID="verify">
      <DemoNotice />
      <Card>
        <TextField
          {...verbatim}
          name="code"
          testID="code"
          label={t('account.signIn.code')}
          hint={whereTheCodeIs(config, email, uninvited)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={form.submitForm}
        />
        {resend === 'sent' && <Notice tone="success" text={t('account.signIn.resent')} />}
      </Card>
      {uninvited && (
        <Card>
          <Text>{t('account.signIn.uninvited')}</Text>
          <Button kind="outline" title={t('account.signIn.giveJoinCode')} onPress={onBack} />
        </Card>
      )}
      <Cluster>
        <Button
          kind="outline"
          grow
          title={t('account.signIn.resend')}
          busy={resend === 'sending'}
          onPress={sendAgain}
        />
        <Button kind="outline" grow title={t('account.signIn.changeEmail')} onPress={onBack} />
      </Cluster>
    </FormScreen>
  );
}

export function SignInScreen(): ReactElement {
  const [step, setStep] = useState<{address?: Address; sent: boolean}>({sent: false});
  const {address, sent} = step;
  return address && sent ? (
    <CodeStep {...address} onBack={() => setStep({address, sent: false})} />
  ) : (
    <AddressStep last={address} onSent={sentTo => setStep({address: sentTo, sent: true})} />
  );
}
