import {verifyRequest, type PublicConfig} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {useClient, useObservable} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {usePostponeUpdate} from '../../hooks/usePostponeUpdate';
import type {Address} from '../../hooks/wayIn';
import {t} from '../../i18n';
import {Button} from '../controls/Button';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {FormScreen} from '../form/FormScreen';
import {TextField} from '../form/TextField';
import {useForm} from '../form/useForm';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {DemoNotice} from './DemoNotice';
import {useAskToJoin} from './useAskToJoin';
import {verbatim} from './verbatim';

interface Props {
  address: Address;
  onResent: (address: Address) => void;
  onBack: () => void;
  /** The user would rather keep their records on this phone. */
  onDeclined: () => void;
}

function whereTheCodeIs(config: PublicConfig | null, email: string, uninvited: boolean): string | undefined {
  if (config?.demoEmail) {
    return undefined;
  }
  return config?.sendsMail === false
    ? t('account.signIn.terminalHint')
    : t(`account.signIn.${uninvited ? 'uninvitedHint' : 'codeHint'}`, {email});
}

export function CodeStep({address, onResent, onBack, onDeclined}: Props): ReactElement {
  const {serverUrl, email, joinCode} = address;
  const askToJoin = useAskToJoin(joinCode !== undefined);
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
    onSubmit: ({code}) =>
      client.verifyCode(serverUrl, email, code, async joining => (await askToJoin(joining)) || (onDeclined(), false)),
  });
  const sendAgain = async (): Promise<void> => {
    setResend('sending');
    try {
      await client.requestCode(serverUrl, email, joinCode);
      onResent(address);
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
      onBack={onBack}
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
