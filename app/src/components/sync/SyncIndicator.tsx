import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {useSession, useSnapshot, useSyncStatus} from '../../context/SessionContext';
import {useDeferredSnapshot} from '../../hooks/useDeferredSnapshot';
import {t} from '../../i18n';
import {isPaused} from '../../services/restore/pause';
import {PRESSED, TARGET, useHasLargeText} from '../../theme';
import type {Snapshot, SyncStatus} from '../../types';
import {changesMade} from '../../utils/describeChange';
import {Icon, type IconName} from '../display/Icon';
import {Text, type Tone} from '../display/Text';
import {AloneIndicator} from './AloneIndicator';

function summarise(
  {phase, behind, hasPulled, receiving}: SyncStatus,
  pending: number,
  notSaved: number,
  {account, restore}: Snapshot,
): [IconName, string, Tone] {
  if (behind) {
    return ['sync-problem', t(`sync.behind.${behind}.header`), 'warning'];
  }
  if (notSaved > 0) {
    return ['error-outline', t('sync.notSavedCount', {count: notSaved}), 'error'];
  }
  if (pending > 0) {
    return [phase === 'offline' ? 'cloud-off' : 'cloud-upload', t('sync.pendingCount', {count: pending}), 'secondary'];
  }
  if (phase === 'offline' || phase === 'failed') {
    return ['cloud-off', t(`sync.${phase}`), 'secondary'];
  }
  if (isPaused(account)) {
    return ['restore', t('restore.header'), 'warning'];
  }
  return hasPulled && !receiving && !restore.unsettled
    ? ['cloud-done', t('sync.synced'), 'secondary']
    : ['cloud-download', t('sync.syncing'), 'secondary'];
}

export const SyncIndicator = (): ReactElement => (useSession().alone ? <AloneIndicator /> : <SyncState />);

function SyncState(): ReactElement {
  const navigation = useNavigation();
  // A new count can wait until the tap that caused it is painted. "Synced" must go at once.
  const snapshot = useDeferredSnapshot();
  const anyPending = useSnapshot(latest => changesMade(latest).length > 0);
  const pending = Math.max(changesMade(snapshot).length, Number(anyPending));
  const notSaved = snapshot.notSaved.length;
  const [icon, words, tone] = summarise(useSyncStatus(), pending, notSaved, snapshot);
  // Beside a large title the words would wrap it, and the list would jump as they change.
  const hasRoom = !useHasLargeText();
  const count = notSaved || pending;
  return (
    <Pressable
      testID="sync-indicator"
      role="button"
      aria-label={words}
      onPress={() => navigation.navigate('Sync')}
      style={({pressed}) => [styles.indicator, !hasRoom && styles.stacked, pressed && PRESSED]}>
      <Icon name={icon} tone={tone} size={hasRoom || count > 0 ? undefined : 36} />
      <Text variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={2}>
        {hasRoom ? words : count || ''}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    minWidth: TARGET,
    minHeight: TARGET,
    paddingEnd: 10,
  },
  stacked: {flexDirection: 'column', justifyContent: 'center', gap: 0, paddingEnd: 0},
});
