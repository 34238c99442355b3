import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useSession, useSnapshot, useSyncStatus} from '../../context/SessionContext';
import {useDeferredSnapshot} from '../../hooks/useDeferredSnapshot';
import {t} from '../../i18n';
import {isPaused} from '../../services/restore/pause';
import type {Snapshot, SyncStatus} from '../../types';
import {changesMade} from '../../utils/describeChange';
import type {IconName} from '../display/Icon';
import type {Tone} from '../display/Text';
import {HeaderStatus} from './HeaderStatus';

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

export const SyncIndicator = (): ReactElement => (useSession().alone ? <AloneState /> : <SyncState />);

function SyncState(): ReactElement {
  const navigation = useNavigation();
  // A new count can wait until the tap that caused it is painted. "Synced" must go at once.
  const snapshot = useDeferredSnapshot();
  const anyPending = useSnapshot(latest => changesMade(latest).length > 0);
  const pending = Math.max(changesMade(snapshot).length, Number(anyPending));
  const notSaved = snapshot.notSaved.length;
  const [icon, words, tone] = summarise(useSyncStatus(), pending, notSaved, snapshot);
  return <HeaderStatus icon={icon} words={words} tone={tone} onPress={() => navigation.navigate('Sync')} />;
}

/** Leads to Profile, which says what that risks. */
function AloneState(): ReactElement {
  const navigation = useNavigation();
  const openProfile = (): void => navigation.navigate('Tabs', {screen: 'Profile'}, {pop: true});
  return <HeaderStatus icon="smartphone" words={t('wayIn.alone.header')} tone="secondary" onPress={openProfile} />;
}
