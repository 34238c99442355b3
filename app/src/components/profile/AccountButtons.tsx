import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useSignOut} from '../../hooks/useSignOut';
import {t} from '../../i18n';
import {Button} from '../controls/Button';

export function AccountButtons(): ReactElement {
  const {navigate} = useNavigation();
  const signOut = useSignOut();
  return (
    <>
      <Button kind="outline" icon="logout" title={t('account.signOut.action')} onPress={signOut} />
      <Button
        kind="danger"
        icon="delete-forever"
        title={t('account.deletion.action')}
        onPress={() => navigate('DeleteAccount')}
      />
    </>
  );
}
