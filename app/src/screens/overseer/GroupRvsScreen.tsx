import {matchesFilter, searchRecords, sortRecords, STATUSES, type GroupFilter} from '@rvt/rules';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/display/EmptyState';
import {Text} from '../../components/display/Text';
import {Screen} from '../../components/layout/Screen';
import {SearchBox} from '../../components/list/SearchBox';
import {GroupRow} from '../../components/overseer/GroupRow';
import {TransferSeveralButton} from '../../components/transfer/TransferSeveralButton';
import {useAccount, useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {GAP} from '../../theme';
import type {Account} from '../../types';
import {nameOf} from '../../utils/people';
import {formatList} from '../../utils/words';

const titleOf = (
  {levels = [], statuses = [], stages = [], memberId, area, pick}: GroupFilter,
  account: Account,
): string =>
  formatList(
    [
      ...levels.map(interest => t('overseer.list.interest', {interest})),
      ...statuses.map(status => t(`common.status.${status}`)),
      ...stages.map(stage => t(`common.stage.${stage}`)),
      memberId && nameOf(account, memberId),
      area,
      pick && t(`overseer.pick.${pick}`),
    ].filter((part): part is string => Boolean(part)),
  ) || t('overseer.all');

export function GroupRvsScreen({route: {params: filter}}: ScreenOf<'GroupRvs'>): ReactElement {
  const account = useAccount();
  const records = useSnapshot(snapshot => snapshot.records);
  const today = useToday();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const searching = query.trim() !== '';
  const sorted = useMemo(() => {
    const moment = {today, now: new Date().toISOString()};
    // Someone who asks to be forgotten may have been archived long ago.
    const wanted = {...(searching && {statuses: STATUSES}), ...filter};
    const matching = [...records.values()].filter(record => matchesFilter(record, wanted, moment));
    return sortRecords(matching, 'priority', today);
  }, [records, filter, today, searching]);
  const listed = useMemo(() => searchRecords(sorted, query), [sorted, query]);
  return (
    <Screen title={titleOf(filter ?? {}, account)} scroll={false}>
      <View style={styles.search}>
        <SearchBox query={typed} onChange={setTyped} />
      </View>
      <FlatList
        data={listed}
        initialNumToRender={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({rv}) => rv.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.head}>
            {filter?.pick && !searching && <Text style={styles.words}>{t(`overseer.meaning.${filter.pick}`)}</Text>}
            <Text tone="secondary" style={styles.words}>
              {t('overseer.list.count', {count: listed.length})}
            </Text>
            {filter?.memberId && <TransferSeveralButton ownerId={filter.memberId} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title={t('overseer.list.empty')}
            message={t(searching ? 'overseer.list.noMatch' : 'overseer.list.emptyMessage')}
          />
        }
        renderItem={({item}) => (
          <GroupRow
            record={item}
            query={query}
            memberId={filter?.memberId}
            singledOut={searching && listed.length === 1}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {flexDirection: 'row', paddingHorizontal: GAP, paddingTop: GAP},
  list: {padding: GAP},
  head: {gap: GAP, paddingBottom: GAP},
  words: {paddingHorizontal: 4},
});
