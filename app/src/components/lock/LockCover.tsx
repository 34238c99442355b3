import {useEffect, type ReactElement} from 'react';
import {BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useObservable} from '../../context/ClientContext';
import {CoveredContext} from '../../context/CoveredContext';
import {useSession} from '../../context/SessionContext';
import {useBackButton} from '../../hooks/useBackButton';
import {usePostponeUpdate} from '../../hooks/usePostponeUpdate';
import {t} from '../../i18n';
import {GAP, MAX_WIDTH, themedStyles} from '../../theme';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {AskForPin} from './AskForPin';
import {biometricPrompt} from './biometricPrompt';

export function LockCover(): ReactElement {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const {lock} = useSession();
  const {biometrics} = useObservable(lock);
  useBackButton(Platform.OS === 'android' ? BackHandler.exitApp : undefined);
  // The user may be away reading the code that clears their PIN.
  usePostponeUpdate();
  useEffect(() => {
    Keyboard.dismiss();
    void lock.tryBiometrics(biometricPrompt());
  }, [lock]);

  return (
    <View
      testID="lock"
      role="main"
      style={[StyleSheet.absoluteFill, styles.cover, {paddingTop: top, paddingBottom: bottom}]}>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        <Text variant="heading" tone="accent" role="heading" aria-level={1} style={styles.name}>
          {t('common.appName')}
        </Text>
        <CoveredContext value={false}>
          <AskForPin>
            {biometrics && (
              <Button
                kind="outline"
                icon="fingerprint"
                title={t('safety.lock.useBiometrics')}
                onPress={() => lock.tryBiometrics(biometricPrompt())}
              />
            )}
          </AskForPin>
        </CoveredContext>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  cover: {backgroundColor: colors.ground},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: GAP,
    padding: GAP,
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
  },
  name: {textAlign: 'center'},
}));
