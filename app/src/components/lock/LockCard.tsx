import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useObservable} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {AWAY_MINUTES} from '../../services/lock/away';
import {Button} from '../controls/Button';
import {Checkbox} from '../controls/Checkbox';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {biometricPrompt} from './biometricPrompt';

export function LockCard(): ReactElement {
  const {navigate} = useNavigation();
  const {showFailure} = useDialogs();
  const {lock} = useSession();
  const {phase, biometrics} = useObservable(lock);
  const {data: hasBiometrics} = useQuery({queryKey: ['biometrics'], queryFn: lock.hasBiometrics, gcTime: 0});
  const choose = (): void => navigate('Pin', {to: 'choose'});
  return (
    <Card title={t('safety.lock.title')} icon={phase === 'off' ? 'lock-open' : 'lock'}>
      <Text tone="secondary">{t('safety.lock.about', {count: AWAY_MINUTES})}</Text>
      {phase === 'off' ? (
        <Button testID="set-pin" title={t('safety.lock.turnOn')} onPress={choose} />
      ) : (
        <>
          {(hasBiometrics || biometrics) && (
            <Checkbox
              label={t('safety.lock.biometrics')}
              checked={biometrics}
              onChange={allowed => lock.allowBiometrics(allowed, biometricPrompt()).catch(showFailure)}
            />
          )}
          <Cluster>
            <Button kind="outline" grow title={t('safety.lock.change')} onPress={choose} />
            <Button
              kind="outline"
              grow
              title={t('safety.lock.turnOff')}
              onPress={() => navigate('Pin', {to: 'turnOff'})}
            />
          </Cluster>
        </>
      )}
    </Card>
  );
}
