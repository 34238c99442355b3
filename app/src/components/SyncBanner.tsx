import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {useSnapshot, useSyncStatus} from '../context/SessionContext';
import {t} from '../i18n';
import {GAP, PRESSED, TARGET, themedStyles} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function SyncBanner(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const failed = useSyncStatus().phase === 'failed';
  const serverLacks = useSnapshot(snapshot => snapshot.missingOnServer > 0);
  if (!failed && !serverLacks) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigation.navigate('Sync')}
      style={({pressed}) => [styles.banner, pressed && PRESSED]}>
      <Icon name="sync-problem" tone="warning" />
      <Text tone="warning">{t(failed ? 'sync.retrying' : 'sync.serverLacks')}</Text>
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
}));
