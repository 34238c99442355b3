import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../components/controls/Button';
import {EmptyState} from '../components/display/EmptyState';
import {Spinner} from '../components/display/Spinner';
import {useClient, useObservable} from '../context/ClientContext';
import {useDialogs} from '../context/DialogContext';
import {useDeviceServices} from '../hooks/useDeviceServices';
import {t} from '../i18n';
import {GAP, themedStyles} from '../theme';
import {Container} from './Container';
import {SignedOutStack} from './SignedOutStack';
import {useSignedIn} from './useSignedIn';

export function AppNavigator(): ReactElement {
  const styles = useStyles();
  const client = useClient();
  const auth = useObservable(client);
  const part = useSignedIn(auth.phase === 'signedIn');
  useEffect(() => void client.open(), [client]);
  useDeviceServices();
  // A question can name a householder, so it must not outlast the session.
  const {withdraw} = useDialogs();
  useEffect(() => withdraw, [auth.phase, withdraw]);

  if (auth.phase === 'signedIn' && part) {
    return <part.SignedIn key={auth.session.userId} session={auth.session} />;
  }
  if (auth.phase === 'signedOut') {
    return (
      <Container>
        <SignedOutStack />
      </Container>
    );
  }
  return (
    <View role="main" style={styles.waiting}>
      {auth.phase === 'unreadable' ? (
        <EmptyState icon="error-outline" title={t('common.unreadable.title')} message={t('common.unreadable.message')}>
          <Button title={t('common.tryAgain')} onPress={client.open} />
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  waiting: {flex: 1, justifyContent: 'center', padding: GAP, backgroundColor: colors.ground},
}));
