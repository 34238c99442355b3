import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useClient, useObservable} from '../../context/ClientContext';
import {useSignOut} from '../../hooks/useSignOut';
import {t} from '../../i18n';
import {fixedServerUrl} from '../../services';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

export function AccountCard(): ReactElement {
  const navigation = useNavigation();
  const client = useClient();
  const auth = useObservable(client);

  const signOut = useSignOut();

  return (
    <Card title={t('account.profile.account')} icon="manage-accounts">
      {fixedServerUrl === null && auth.phase === 'signedIn' && (
        <Text tone="secondary">{t('account.profile.server', {url: auth.serverUrl})}</Text>
      )}
      <Row
        testID="open-safety"
        icon="phonelink-lock"
        label={t('safety.title')}
        onPress={() => navigation.navigate('Safety')}
      />
      <Button kind="outline" icon="logout" title={t('account.signOut.action')} onPress={signOut} />
      <Button
        kind="danger"
        icon="delete-forever"
        title={t('account.deletion.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
