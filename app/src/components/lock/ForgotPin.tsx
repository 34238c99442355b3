import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {explain} from '../../services/explain';
import {Button} from '../controls/Button';
import {EmptyState} from '../display/EmptyState';
import {Notice} from '../display/Notice';
import {DigitPad} from './DigitPad';

const CODE_DIGITS = 6;

interface Props {
  /** Absent once the tries are used up. */
  onBack?: () => void;
  onCleared?: () => void;
}

/** A failure is shown in place, since no dialog opens over the lock. */
export function ForgotPin({onBack, onCleared}: Props): ReactElement {
  const {lock} = useSession();
  const {tell} = useDialogs();
  const request = useMutation({mutationFn: lock.requestCode});
  const clear = async (code: string): Promise<void> => {
    await lock.forget(code);
    (onCleared ?? (() => tell({title: t('safety.lock.cleared'), message: t('safety.lock.clearedMessage')})))();
  };

  return request.isSuccess ? (
    <DigitPad title={t('safety.lock.codeSent')} digits={CODE_DIGITS} plain onEntered={clear}>
      <Button kind="plain" title={t('common.back')} onPress={request.reset} />
    </DigitPad>
  ) : (
    <EmptyState
      icon="lock-reset"
      title={t(onBack ? 'safety.lock.forgot' : 'safety.lock.spent')}
      message={t('safety.lock.forgotMessage')}>
      {request.isError && <Notice tone="error" text={explain(request.error)} />}
      <Button title={t('account.signIn.sendCode')} busy={request.isPending} onPress={request.mutate} />
      {onBack && <Button kind="outline" title={t('common.back')} onPress={onBack} />}
    </EmptyState>
  );
}
