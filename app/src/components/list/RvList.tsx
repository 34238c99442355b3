import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import type {Interest} from '@rvt/rules';
import {memo, useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, type ListRenderItem, type NativeScrollEvent, type ViewStyle} from 'react-native';
import {useLanguage} from '../../context/LanguageContext';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import type {RvRecord} from '../../types';
import {GlidingRow, RowContext} from './GlidingRow';
import {RowLayout} from './RowLayout';
import {RvCard} from './RvCard';
import {useGlide} from './useGlide';
import type {TouchWatcher} from './useTouchPause';

interface Props {
  rows: readonly RvRecord[];
  /** Changes with the sort, the filter and the search. */
  view: string;
  query: string;
  markedId?: string;
  touches: TouchWatcher;
  onInterest: (rvId: string, level: Interest) => void;
}

const idOf = ({rv}: RvRecord): string => rv.id;

/** A FlatList, because a list that recycles its cells hands the keyboard and screen readers their cards out of order. */
export const RvList = memo(function RvList({rows, view, query, markedId, touches, onInterest}: Props): ReactElement {
  useLanguage();
  const list = useRef<FlatList<RvRecord>>(null);
  const [layout] = useState(() => new RowLayout());
  const animate = !useReducedMotion();
  const {shown, shifts} = useGlide(rows, view, useIsFocused() && animate, layout);

  useScrollToTop(list);
  useLayoutEffect(() => list.current?.scrollToOffset({offset: 0, animated: false}), [view]);

  const renderItem = useCallback<ListRenderItem<RvRecord>>(
    ({item}) => <RvCard record={item} query={query} onInterest={onInterest} />,
    [query, onInterest],
  );
  const frameOf = useCallback((_: unknown, index: number) => layout.frame(shown, index), [layout, shown]);
  const onScroll = useCallback(
    ({nativeEvent}: {nativeEvent: NativeScrollEvent}) => {
      layout.viewed({top: nativeEvent.contentOffset.y});
      touches.pause();
    },
    [layout, touches],
  );
  const rowState = useMemo(() => ({layout, shifts, markedId}), [layout, shifts, markedId]);

  return (
    <RowContext value={rowState}>
      <FlatList
        {...touches.handlers}
        ref={list}
        testID="rv-list"
        data={shown}
        keyExtractor={idOf}
        renderItem={renderItem}
        CellRendererComponent={GlidingRow}
        getItemLayout={frameOf}
        onScroll={onScroll}
        onLayout={({nativeEvent}) => layout.viewed({height: nativeEvent.layout.height})}
        scrollEventThrottle={16}
        initialNumToRender={6}
        windowSize={3}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </RowContext>
  );
});

const styles = StyleSheet.create({
  // A browser would otherwise scroll after whichever card it had picked as its anchor.
  list: {overflowAnchor: 'none'} as ViewStyle,
});
