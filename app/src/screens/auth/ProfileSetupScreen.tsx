import {useEffect, useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/display/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {ProfileForm} from '../../components/profile/ProfileForm';
import {useAccount} from '../../context/SessionContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';

export function ProfileSetupScreen({navigation}: ScreenOf<'ProfileSetup'>): ReactElement | null {
  const {me} = useAccount();
  const [step, setStep] = useState<'details' | 'group' | 'over'>(me.displayName === '' ? 'details' : 'over');
  // A browser's history can still hold this screen after setup.
  useEffect(() => {
    if (step === 'over') {
      navigation.replace('Tabs');
    }
  }, [step, navigation]);

  if (step !== 'group') {
    return step === 'details' ? <ProfileForm first onSaved={() => setStep('group')} /> : null;
  }
  const openGroupForm = (mode: 'create' | 'join'): void => {
    navigation.replace('Tabs');
    navigation.navigate('GroupForm', {mode});
  };
  return (
    <Screen title={t('account.setup.title')}>
      <EmptyState icon="groups" title={t('account.setup.question')} message={t('account.setup.why')}>
        <Button title={t('account.setup.join')} onPress={() => openGroupForm('join')} />
        <Button kind="outline" title={t('account.setup.create')} onPress={() => openGroupForm('create')} />
        <Button kind="plain" title={t('account.setup.alone')} onPress={() => setStep('over')} />
      </EmptyState>
    </Screen>
  );
}
