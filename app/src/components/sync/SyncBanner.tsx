import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {useSnapshot, useSyncStatus} from '../../context/SessionContext';
import {useFrozen} from '../../hooks/useFrozen';
import {t} from '../../i18n';
import {GAP, PRESSED, TARGET, themedStyles} from '../../theme';
import {deletesToAskAbout} from '../../utils/notSaved';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';

/** While `steady` it neither comes nor goes, since that would move what lies under a finger. */
export function SyncBanner({steady = false}: {steady?: boolean}): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const {phase, behind} = useSyncStatus();
  const failure = behind ? (`sync.behind.${behind}.banner` as const) : 'sync.retrying';
  const serverLacks = useSnapshot(snapshot => snapshot.missingOnServer > 0);
  const question = useSnapshot(snapshot =>
    deletesToAskAbout(snapshot).length > 0 ? 'crossing.staleDelete.banner' : null,
  );
  const warning = useFrozen(phase === 'failed' ? failure : serverLacks ? 'sync.serverLacks' : question, steady);
  if (!warning) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigation.navigate('Sync')}
      style={({pressed}) => [styles.banner, pressed && PRESSED]}>
      <Icon name="sync-problem" tone="warning" />
      <Text tone="warning" style={styles.words}>
        {t(warning)}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: TARGET,
    paddingHorizontal: GAP,
    backgroundColor: colors.warningSoft,
  },
  words: {flexShrink: 1, paddingVertical: 4},
}));
