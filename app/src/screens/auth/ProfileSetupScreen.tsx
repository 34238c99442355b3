import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/display/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {InvitedForm} from '../../components/profile/InvitedForm';
import {ProfileForm} from '../../components/profile/ProfileForm';
import {useServerUrl} from '../../context/ClientContext';
import {useAccount} from '../../context/SessionContext';
import {useInvitation} from '../../hooks/wayIn';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {hasGroup} from '../../utils/people';

export function ProfileSetupScreen({navigation}: ScreenOf<'ProfileSetup'>): ReactElement | null {
  const account = useAccount();
  const serverUrl = useServerUrl();
  const [invitation, setInvitation] = useInvitation();
  const [mayJoin] = useState(!hasGroup(account));
  const [step, setStep] = useState<'details' | 'group' | 'over'>('details');
  const isOver = step === 'over' || (step === 'group' && hasGroup(account));
  // The form that joins or creates a group stands over this screen, so that Back returns to the question.
  const isInFront = useIsFocused();
  useEffect(() => {
    if (isOver && isInFront) {
      navigation.replace('Tabs');
    }
  }, [isOver, isInFront, navigation]);

  if (isOver) {
    return null;
  }
  if (mayJoin && invitation?.serverUrl === serverUrl) {
    const finish = (): void => {
      setStep('over');
      setInvitation(undefined);
    };
    return <InvitedForm joinCode={invitation.joinCode} onDone={finish} />;
  }
  if (step === 'details') {
    return <ProfileForm first onSaved={() => setStep('group')} />;
  }
  const openGroupForm = (mode: 'create' | 'join'): void => navigation.navigate('GroupForm', {mode});
  return (
    <Screen title={t('account.setup.title')} onBack={isInFront ? () => setStep('details') : undefined}>
      <EmptyState icon="groups" title={t('account.setup.question')} message={t('account.setup.why')}>
        <Button title={t('account.setup.join')} onPress={() => openGroupForm('join')} />
        <Button kind="outline" title={t('account.setup.create')} onPress={() => openGroupForm('create')} />
        <Button kind="plain" title={t('account.setup.alone')} onPress={() => setStep('over')} />
      </EmptyState>
    </Screen>
  );
}
