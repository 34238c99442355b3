import {useState, type ReactElement} from 'react';
import {Screen} from '../../components/layout/Screen';
import {AskForPin} from '../../components/lock/AskForPin';
import {DigitPad} from '../../components/lock/DigitPad';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {usePostponeUpdate} from '../../hooks/usePostponeUpdate';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {PIN_DIGITS} from '../../services/lock/lock';

/** A PIN that is set is asked for before it is changed or turned off. */
export function PinScreen({navigation, route}: ScreenOf<'Pin'>): ReactElement {
  const {lock} = useSession();
  const {showFailure} = useDialogs();
  const [mayChoose, setMayChoose] = useState(lock.getState().phase === 'off' && route.params.to === 'choose');
  const [first, setFirst] = useState<string>();
  usePostponeUpdate();

  const passed = (): void =>
    route.params.to === 'choose' ? setMayChoose(true) : void lock.turnOff().then(navigation.goBack, showFailure);

  async function choose(pin: string): Promise<string | void> {
    if (pin === first) {
      await lock.choosePin(pin);
      return navigation.goBack();
    }
    setFirst(first === undefined ? pin : undefined);
    return first === undefined ? undefined : t('safety.lock.differed');
  }

  return (
    <Screen title={t('safety.lock.title')}>
      {mayChoose ? (
        <DigitPad
          title={t(first ? 'safety.lock.repeat' : 'safety.lock.choose')}
          digits={PIN_DIGITS}
          onEntered={choose}
        />
      ) : (
        <AskForPin onPassed={passed} />
      )}
    </Screen>
  );
}
