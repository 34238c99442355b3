import {DarkTheme, DefaultTheme, NavigationContainer, type LinkingOptions} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {Platform, View} from 'react-native';
import {Button} from '../components/controls/Button';
import {EmptyState} from '../components/display/EmptyState';
import {Spinner} from '../components/display/Spinner';
import {useClient, useObservable} from '../context/ClientContext';
import {useDialogs} from '../context/DialogContext';
import {InboxProvider} from '../context/InboxContext';
import {SessionProvider} from '../context/SessionContext';
import {useDeviceServices} from '../hooks/useDeviceServices';
import {t} from '../i18n';
import {GAP, themedStyles, useColors, useScheme} from '../theme';
import {SignedInStack, SignedOutStack} from './stacks';
import type {StackParams} from './types';

/** A browser's Back button walks the screens, while its address and history say nothing of them. */
const linking: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};
const documentTitle = {formatter: () => t('common.appName')};

export function AppNavigator(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const client = useClient();
  const auth = useObservable(client);
  useEffect(() => void client.open(), [client]);
  useDeviceServices();
  // A question can name a householder, so it must not outlast the session.
  const {withdraw} = useDialogs();
  useEffect(() => withdraw, [auth.phase, withdraw]);

  const container = {linking, documentTitle, theme: {...base, colors: {...base.colors, background: colors.ground}}};
  switch (auth.phase) {
    case 'signedIn':
      return (
        <SessionProvider key={auth.session.userId} session={auth.session}>
          <NavigationContainer {...container}>
            <InboxProvider>
              <SignedInStack />
            </InboxProvider>
          </NavigationContainer>
        </SessionProvider>
      );
    case 'signedOut':
      return (
        <NavigationContainer {...container}>
          <SignedOutStack />
        </NavigationContainer>
      );
    default:
      return (
        <View role="main" style={styles.waiting}>
          {auth.phase === 'opening' ? (
            <Spinner />
          ) : (
            <EmptyState
              icon="error-outline"
              title={t('common.unreadable.title')}
              message={t('common.unreadable.message')}>
              <Button title={t('common.tryAgain')} onPress={client.open} />
            </EmptyState>
          )}
        </View>
      );
  }
}

const useStyles = themedStyles(colors => ({
  waiting: {flex: 1, justifyContent: 'center', padding: GAP, backgroundColor: colors.ground},
}));
