import {useNavigation} from '@react-navigation/native';
import {NO_FILTER} from '@rvt/rules';
import type {ReactElement} from 'react';
import {useSession, useSnapshot, useSyncStatus} from '../../context/SessionContext';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {isMine} from '../../utils/people';
import {Button} from '../controls/Button';
import {EmptyState} from '../display/EmptyState';
import {Notice} from '../display/Notice';
import {Spinner} from '../display/Spinner';
import {ONLY_ARCHIVED} from './filterOptions';
import type {ListChoices} from './useListChoices';

interface Props {
  searching: boolean;
  /** What the search finds before any filter. None of it is listed. */
  hidden: readonly RvRecord[];
  onChange: (change: Partial<ListChoices>) => void;
}

/** Says why nothing is listed, and offers the way on. */
export function EmptyList({searching, hidden, onChange}: Props): ReactElement {
  const navigation = useNavigation();
  const {sync, userId} = useSession();
  // Asked of the store itself, since the list hears of new records a moment later.
  const hasAny = useSnapshot(({records}) => [...records.values()].some(({rv}) => isMine(rv, userId)));
  const {hasPulled, phase} = useSyncStatus();
  const hasAsked = useSnapshot(({account}) => account.me.membership === 'pending');
  const showAll = (): void => onChange({query: '', filter: NO_FILTER});

  if (hidden.some(({rv}) => rv.status !== 'archived')) {
    return (
      <EmptyState icon="filter-alt" title={t('list.empty.filtered')}>
        <Button title={t('list.empty.showAll')} onPress={showAll} />
      </EmptyState>
    );
  }
  if (hidden.length > 0) {
    return (
      <EmptyState icon="archive" title={t('list.empty.archived', {count: hidden.length})}>
        <Button title={t('list.empty.showArchived')} onPress={() => onChange({filter: ONLY_ARCHIVED})} />
      </EmptyState>
    );
  }
  if (hasAny && searching) {
    return (
      <EmptyState icon="search-off" title={t('list.empty.noMatch')} message={t('list.empty.noMatchMessage')}>
        <Button title={t('list.empty.showAll')} onPress={showAll} />
      </EmptyState>
    );
  }
  if (hasAny) {
    return <Spinner />;
  }
  if (hasPulled) {
    return (
      <EmptyState icon="door-front" title={t('list.empty.title')} message={t('list.empty.message')}>
        <Button icon="add" title={t('list.empty.add')} onPress={() => navigation.navigate('RvForm')} />
        {hasAsked && <Notice tone="success" text={t('wayIn.asked')} />}
      </EmptyState>
    );
  }
  return phase === 'offline' || phase === 'failed' ? (
    <EmptyState icon="cloud-off" title={t('list.empty.notLoaded')} message={t('list.empty.notLoadedMessage')}>
      <Button title={t('common.tryAgain')} onPress={sync.now} />
    </EmptyState>
  ) : (
    <Spinner />
  );
}
