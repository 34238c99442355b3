import {useIsFocused} from '@react-navigation/native';
import {passesFilter, prepareSearch, searchRecords, type Interest} from '@rvt/rules';
import {useCallback, useDeferredValue, useEffect, useMemo, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useToday} from '../../context/TodayContext';
import {afterPaint} from '../../hooks/afterPaint';
import {useFrozen} from '../../hooks/useFrozen';
import {useInterestChange} from '../../hooks/useInterestChange';
import {useMyList} from '../../hooks/useMyList';
import {t} from '../../i18n';
import {GAP} from '../../theme';
import {Announcer} from '../display/Announcer';
import {EmptyList} from './EmptyList';
import {ListToolbar} from './ListToolbar';
import {RvList} from './RvList';
import {UndoToast} from './UndoToast';
import type {ListChoices} from './useListChoices';
import type {TouchWatcher} from './useTouchPause';

interface Props {
  choices: ListChoices;
  onChoose: (change: Partial<ListChoices>) => void;
  /** A finger is on the list, or just was. */
  frozen: boolean;
  touches: TouchWatcher;
}

export function ListView({choices, onChoose, frozen, touches}: Props): ReactElement {
  const today = useToday();
  const {sort, filter} = choices;
  const query = useDeferredValue(choices.query);
  const view = JSON.stringify([sort, filter, query]);

  const mine = useMyList();
  const found = useMemo(() => searchRecords(mine, query), [mine, query]);
  const rows = useMemo(() => found.filter(({rv}) => passesFilter(rv, filter, today)), [found, filter, today]);
  const archived = useMemo(() => found.filter(({rv}) => rv.status === 'archived').length, [found]);
  const steadyRows = useFrozen(rows, frozen, view);
  const mentionsArchived = query.trim() !== '' && steadyRows.length > 0 && !filter.statuses.includes('archived');

  const {change, announcement, setInterest, undo, forget} = useInterestChange();
  const [touchY, setTouchY] = useState(0);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) {
      forget();
    }
  }, [focused, forget]);

  const onInterest = useCallback(
    (rvId: string, level: Interest) => {
      touches.pause();
      afterPaint(() => setTouchY(touches.lastY()));
      setInterest(rvId, level);
    },
    [touches, setInterest],
  );
  const onSearchFocus = useCallback(() => prepareSearch(mine), [mine]);
  const choose = useCallback(
    (next: Partial<ListChoices>) => {
      touches.release();
      forget();
      onChoose(next);
    },
    [touches, forget, onChoose],
  );

  return (
    <>
      {(mine.length > 0 || choices.query !== '') && (
        <ListToolbar
          {...choices}
          count={steadyRows.length}
          total={found.length - archived}
          hiddenArchived={mentionsArchived ? archived : 0}
          onChange={choose}
          onSearchFocus={onSearchFocus}
        />
      )}
      {steadyRows.length > 0 ? (
        <RvList
          rows={steadyRows}
          view={view}
          query={query}
          markedId={change?.rvId}
          touches={touches}
          onInterest={onInterest}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          <EmptyList searching={query !== ''} hidden={found} onChange={choose} />
        </ScrollView>
      )}
      {change && (
        <UndoToast
          change={change}
          index={rows.findIndex(({rv}) => rv.id === change.rvId)}
          touchY={touchY}
          onUndo={() => {
            touches.pause();
            undo(change);
          }}
          onTimeout={forget}
        />
      )}
      <Announcer text={announcement || (query ? t('list.found', {count: rows.length}) : '')} />
    </>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1, padding: GAP},
});
