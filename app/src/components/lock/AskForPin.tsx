import {useState, type ReactElement, type ReactNode} from 'react';
import {useObservable} from '../../context/ClientContext';
import {useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {PIN_DIGITS} from '../../services/lock/lock';
import {Button} from '../controls/Button';
import {DigitPad} from './DigitPad';
import {ForgotPin} from './ForgotPin';

interface Props {
  /** The PIN was right, or has been cleared. */
  onPassed?: () => void;
  children?: ReactNode;
}

export function AskForPin({onPassed, children}: Props): ReactElement {
  const {lock} = useSession();
  const {triesLeft} = useObservable(lock);
  const [forgot, setForgot] = useState(false);
  const check = async (pin: string): Promise<string | void> =>
    (await lock.tryPin(pin)) ? onPassed?.() : t('safety.lock.wrong', {count: lock.getState().triesLeft});

  return forgot || triesLeft === 0 ? (
    <ForgotPin onBack={triesLeft > 0 ? () => setForgot(false) : undefined} onCleared={onPassed} />
  ) : (
    <DigitPad title={t('safety.lock.enter')} digits={PIN_DIGITS} onEntered={check}>
      {children}
      <Button kind="plain" title={t('safety.lock.forgot')} onPress={() => setForgot(true)} />
    </DigitPad>
  );
}
