import {codeRequest, DEMO_SIGN_IN, verifyRequest, type PublicConfig} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/display/EmptyState';
import {Notice} from '../../components/display/Notice';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {useForm} from '../../components/form/useForm';
import {Card} from '../../components/layout/Card';
import {Cluster} from '../../components/layout/Cluster';
import {useClient, useObservable} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {usePostponeUpdate} from '../../hooks/usePostponeUpdate';
import {t} from '../../i18n';
import {fixedServerUrl} from '../../services';

interface Address {
  serverUrl: string;
  email: string;
}

const verbatim = {autoCapitalize: 'none', autoCorrect: false, enterKeyHint: 'go'} as const;

function DemoNotice(): ReactElement | null {
  const email = useObservable(useClient().config)?.demoEmail;
  return email ? <Notice text={t('account.signIn.demo', {email, code: DEMO_SIGN_IN.code})} /> : null;
}

function AddressStep({last, onSent}: {last?: Address; onSent: (address: Address) => void}): ReactElement {
  const client = useClient();
  const auth = useObservable(client);
  const signedOut = auth.phase === 'signedOut' ? auth : undefined;
  const form = useForm<Address>({
    initialValues: last ?? {serverUrl: fixedServerUrl ?? signedOut?.serverUrl ?? '', email: ''},
    schema: codeRequest,
    toInput: ({email}) => ({email}),
    validate: ({serverUrl}) =>
      fixedServerUrl === null && !serverUrl.trim() ? {serverUrl: t('common.form.required')} : {},
    onSubmit: async ({serverUrl, email}) => {
      await client.requestCode(serverUrl, email);
      onSent({serverUrl, email: email.trim()});
    },
  });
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
      </Card>
    </FormScreen>
  );
}

function whereTheCodeIs(config: PublicConfig | null, email: string): string | undefined {
  if (config?.demoEmail) {
    return undefined;
  }
  return config?.sendsMail === false ? t('account.signIn.terminalHint') : t('account.signIn.codeHint', {email});
}

function CodeStep({serverUrl, email, onBack}: Address & {onBack: () => void}): ReactElement {
  const client = useClient();
  const config = useObservable(client.config);
  const {showFailure} = useDialogs();
  usePostponeUpdate();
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
      await client.requestCode(serverUrl, email);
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
          hint={whereTheCodeIs(config, email)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={form.submitForm}
        />
        {resend === 'sent' && <Notice tone="success" text={t('account.signIn.resent')} />}
      </Card>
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
