import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useClient, useObservable} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {useSignOut} from '../../hooks/useSignOut';
import {t} from '../../i18n';
import {fixedServerUrl} from '../../services';
import {Button} from '../controls/Button';
import {OnlineButton} from '../controls/OnlineButton';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

export function AccountCard(): ReactElement {
  const navigation = useNavigation();
  const client = useClient();
  const auth = useObservable(client);
  const {online} = useSession();
  const {confirm, tell} = useDialogs();

  const signOut = useSignOut();
  const signOutOthers = async (): Promise<void> => {
    const sure = await confirm({
      title: t('account.signOut.othersTitle'),
      message: t('account.signOut.othersMessage'),
      action: t('account.signOut.othersAction'),
    });
    if (sure) {
      await online.signOutOtherDevices();
      tell({title: t('account.signOut.othersDone')});
    }
  };

  return (
    <Card title={t('account.profile.account')} icon="manage-accounts">
      {fixedServerUrl === null && auth.phase === 'signedIn' && (
        <Text tone="secondary">{t('account.profile.server', {url: auth.serverUrl})}</Text>
      )}
      <Button kind="outline" icon="logout" title={t('account.signOut.action')} onPress={signOut} />
      <OnlineButton kind="outline" icon="phonelink-erase" title={t('account.signOut.others')} onPress={signOutOthers} />
      <Button
        kind="danger"
        icon="delete-forever"
        title={t('account.deletion.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
