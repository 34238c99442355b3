import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useClient, useObservable} from '../../context/ClientContext';
import {useSnapshot} from '../../context/SessionContext';
import {useFrozen} from '../../hooks/useFrozen';
import {usePreference} from '../../hooks/usePreference';
import {t} from '../../i18n';
import {installPrompt} from '../../services/platform/install';
import {themedStyles} from '../../theme';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';

/** Asks once, when there is a record worth keeping. While `steady` it neither comes nor goes. */
export function InstallOffer({steady}: {steady: boolean}): ReactElement | null {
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
      <View style={styles.install}>
        <Button kind="plain" icon="install-mobile" title={t('install.row')} onPress={install} />
      </View>
      <IconButton icon="close" label={t('install.notNow')} onPress={() => setAnswered(true)} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  offer: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentSoft},
  install: {flexShrink: 1},
}));
