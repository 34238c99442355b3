import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useClient, useObservable} from '../../context/ClientContext';
import {useSnapshot} from '../../context/SessionContext';
import {useFrozen} from '../../hooks/useFrozen';
import {usePreference} from '../../hooks/usePreference';
import {t} from '../../i18n';
import {installPrompt} from '../../services/platform/install';
import {GAP, themedStyles} from '../../theme';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';

/** Asks once, when there is a record worth keeping. While `steady` it neither comes nor goes. */
export function InstallOffer({steady = false}: {steady?: boolean}): ReactElement | null {
  const styles = useStyles();
  const prompt = useObservable(installPrompt);
  const hasRecords = useSnapshot(snapshot => snapshot.records.size > 0);
  const [answered, setAnswered] = usePreference(useClient().preferences, 'installOffered', false);
  if (!useFrozen(prompt !== null && hasRecords && !answered, steady)) {
    return null;
  }
  const install = (): void => {
    setAnswered(true);
    prompt?.();
  };
  return (
    <View testID="install-offer" style={styles.offer}>
      <Text>{t('install.offer')}</Text>
      <Cluster>
        <Button kind="outline" icon="install-mobile" title={t('install.install')} onPress={install} />
        <Button kind="plain" title={t('install.notNow')} onPress={() => setAnswered(true)} />
      </Cluster>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  offer: {alignItems: 'center', gap: 6, padding: GAP, backgroundColor: colors.accentSoft},
}));
