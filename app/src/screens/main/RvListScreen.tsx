import {useIsFocused} from '@react-navigation/native';
import {passesFilter, prepareSearch, searchRecords, type Interest} from '@rvt/rules';
import {useCallback, useDeferredValue, useEffect, useMemo, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Announcer} from '../../components/display/Announcer';
import {TabScreen} from '../../components/layout/TabScreen';
import {ADD_BUTTON_SPACE, AddButton} from '../../components/list/AddButton';
import {EmptyList} from '../../components/list/EmptyList';
import {ListToolbar, type ListView} from '../../components/list/ListToolbar';
import {RvList} from '../../components/list/RvList';
import {UndoToast} from '../../components/list/UndoToast';
import {useTouchPause} from '../../components/list/useTouchPause';
import {useToday} from '../../context/TodayContext';
import {afterPaint} from '../../hooks/afterPaint';
import {useFrozen} from '../../hooks/useFrozen';
import {useInterestChange} from '../../hooks/useInterestChange';
import {useListFilter, useListSort, useMyList} from '../../hooks/useMyList';
import {t} from '../../i18n';
import {GAP} from '../../theme';

export function RvListScreen(): ReactElement {
  const today = useToday();
  const [sort, setSort] = useListSort();
  const [filter, setFilter] = useListFilter();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const view = JSON.stringify([sort, filter, query]);

  const mine = useMyList();
  const found = useMemo(() => searchRecords(mine, query), [mine, query]);
  const rows = useMemo(() => found.filter(({rv}) => passesFilter(rv, filter, today)), [found, filter, today]);

  const focused = useIsFocused();
  const [touched, touches] = useTouchPause();
  const frozen = touched && focused;
  const steadyRows = useFrozen(rows, frozen, view);
  const {change, announcement, setInterest, undo, forget} = useInterestChange();
  const [touchY, setTouchY] = useState(0);

  useEffect(() => {
    if (!focused) {
      touches.release();
      forget();
    }
  }, [focused, touches, forget]);

  const onInterest = useCallback(
    (rvId: string, level: Interest) => {
      touches.pause();
      afterPaint(() => setTouchY(touches.lastY()));
      setInterest(rvId, level);
    },
    [touches, setInterest],
  );
  const onSearchFocus = useCallback(() => prepareSearch(mine), [mine]);
  const changeView = useCallback(
    (next: Partial<ListView>) => {
      touches.release();
      forget();
      setTyped(current => next.query ?? current);
      if (next.sort) {
        setSort(next.sort);
      }
      if (next.filter) {
        setFilter(next.filter);
      }
    },
    [touches, forget, setSort, setFilter],
  );

  return (
    <TabScreen title={t('list.title')} scroll={false} steady={frozen}>
      <ListToolbar
        query={typed}
        sort={sort}
        filter={filter}
        count={steadyRows.length}
        total={mine.length}
        onChange={changeView}
        onSearchFocus={onSearchFocus}
      />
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
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.aboveAddButton}
          contentContainerStyle={styles.empty}>
          <EmptyList searching={query !== ''} hidden={found} onChange={changeView} />
        </ScrollView>
      )}
      <AddButton />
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
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  aboveAddButton: {marginBottom: ADD_BUTTON_SPACE},
  empty: {flexGrow: 1, paddingHorizontal: GAP},
});
