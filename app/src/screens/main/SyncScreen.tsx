import type {ReactElement} from 'react';
import {OnlineButton} from '../../components/controls/OnlineButton';
import {ShowMore} from '../../components/controls/ShowMore';
import {StaleDeletes} from '../../components/crossing/StaleDeletes';
import type {SoftTone} from '../../components/display/Badge';
import {Notice} from '../../components/display/Notice';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import {DeletedButBackCard} from '../../components/restore/DeletedButBackCard';
import {RestoreCard} from '../../components/restore/RestoreCard';
import {NotSavedCard} from '../../components/sync/NotSavedCard';
import {useSession, useSnapshot, useSyncStatus} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {isPaused} from '../../services/restore/pause';
import type {Snapshot, SyncStatus} from '../../types';
import {formatInstant} from '../../utils/dates';
import {aliasIn, changesMade, nameChange} from '../../utils/describeChange';

function summarise(
  {phase, behind, hasPulled, receiving, storageFull, noRoom}: SyncStatus,
  {queue, notSaved, account, restore}: Snapshot,
): [string, SoftTone] {
  if (storageFull) {
    return [t('sync.storageFull.state'), 'warning'];
  }
  if (phase === 'failed' && noRoom) {
    return [t(`room.${noRoom}.state`), 'warning'];
  }
  if (phase === 'offline' || phase === 'failed') {
    return [t(behind ? `sync.behind.${behind}.state` : `sync.state.${phase}`), 'warning'];
  }
  if (notSaved.length > 0) {
    return [t('sync.state.incomplete'), 'warning'];
  }
  if (isPaused(account)) {
    return [t('restore.state'), 'warning'];
  }
  return queue.length > 0 || !hasPulled || receiving || restore.unsettled
    ? [t('sync.state.syncing'), 'accent']
    : [t('sync.state.synced'), 'success'];
}

export function SyncScreen(): ReactElement {
  const {sync} = useSession();
  const status = useSyncStatus();
  const snapshot = useSnapshot(whole => whole);
  const today = useToday();
  const [words, tone] = summarise(status, snapshot);
  const waiting = changesMade(snapshot);
  return (
    <Screen title={t('sync.title')}>
      <RestoreCard />
      <DeletedButBackCard />
      <Card>
        <Notice tone={tone} text={words} />
        <Row
          label={t('sync.lastWorked')}
          value={status.lastSyncedAt ? formatInstant(status.lastSyncedAt, today) : t('sync.never')}
        />
        <OnlineButton
          testID="sync-now"
          kind={isPaused(snapshot.account) ? 'outline' : 'primary'}
          icon="sync"
          title={t('sync.now')}
          onPress={() => sync.now()}
        />
      </Card>
      <StaleDeletes />
      <NotSavedCard />
      {waiting.length > 0 && (
        <Card testID="waiting" icon="schedule" title={t('sync.waiting')}>
          <ShowMore items={waiting}>
            {change => (
              <Row key={change.changeId} label={nameChange(change)} value={aliasIn(change, snapshot.records)} />
            )}
          </ShowMore>
        </Card>
      )}
    </Screen>
  );
}
