import {useNavigation} from '@react-navigation/native';
import type {ParseKeys} from 'i18next';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {useSnapshot, useSyncStatus} from '../../context/SessionContext';
import {useFrozen} from '../../hooks/useFrozen';
import {t} from '../../i18n';
import {isPaused} from '../../services/restore/pause';
import {GAP, PRESSED, TARGET, themedStyles} from '../../theme';
import {deletesToAskAbout} from '../../utils/notSaved';
import type {Snapshot, SyncStatus} from '../../types';
import {isAdmin} from '../../utils/people';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';

function restoreBanner({account, restore}: Snapshot): 'restore.banner.news' | 'restore.banner.confirm' | null {
  if (isPaused(account) && isAdmin(account)) {
    return 'restore.banner.confirm';
  }
  return restore.unread || restore.back.length > 0 ? 'restore.banner.news' : null;
}

function failureBanner({behind, noRoom, storageFull}: SyncStatus): ParseKeys {
  if (behind) {
    return `sync.behind.${behind}.banner`;
  }
  if (noRoom) {
    return `room.${noRoom}.banner`;
  }
  return storageFull ? 'sync.storageFull.banner' : 'sync.retrying';
}

/** While `steady` it neither comes nor goes, since that would move what lies under a finger. */
export function SyncBanner({steady = false}: {steady?: boolean}): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useSyncStatus();
  const question = useSnapshot(snapshot =>
    deletesToAskAbout(snapshot).length > 0 ? 'crossing.staleDelete.banner' : null,
  );
  const restored = useSnapshot(restoreBanner);
  const warning = useFrozen(status.phase === 'failed' ? failureBanner(status) : (question ?? restored), steady);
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
