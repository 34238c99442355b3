import {matchesFilter, sortRecords, type GroupFilter} from '@rvt/rules';
import {useMemo, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/display/EmptyState';
import {Text} from '../../components/display/Text';
import {Screen} from '../../components/layout/Screen';
import {RvCard} from '../../components/list/RvCard';
import {TransferSeveralButton} from '../../components/transfer/TransferSeveralButton';
import {useAccount, useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {GAP} from '../../theme';
import type {Account} from '../../types';
import {isMine, nameOf} from '../../utils/people';

const titleOf = ({levels = [], statuses = [], memberId}: GroupFilter, account: Account): string =>
  [
    ...levels.map(interest => t('overseer.list.interest', {interest})),
    ...statuses.map(status => t(`common.status.${status}`)),
    ...(memberId ? [nameOf(account, memberId)] : []),
  ].join(', ') || t('overseer.all');

export function GroupRvsScreen({route: {params: filter}}: ScreenOf<'GroupRvs'>): ReactElement {
  const account = useAccount();
  const records = useSnapshot(snapshot => snapshot.records);
  const today = useToday();
  const listed = useMemo(() => {
    const moment = {today, now: new Date().toISOString()};
    const matching = [...records.values()].filter(({rv}) => matchesFilter(rv, filter ?? {}, moment));
    return sortRecords(matching, 'priority', today);
  }, [records, filter, today]);
  return (
    <Screen title={titleOf(filter ?? {}, account)} scroll={false}>
      <FlatList
        data={listed}
        initialNumToRender={6}
        windowSize={5}
        keyExtractor={({rv}) => rv.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.head}>
            <Text tone="secondary" style={styles.count}>
              {t('overseer.list.count', {count: listed.length})}
            </Text>
            {filter?.memberId && <TransferSeveralButton ownerId={filter.memberId} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="search-off" title={t('overseer.list.empty')} message={t('overseer.list.emptyMessage')} />
        }
        renderItem={({item}) => (
          <View testID="group-rv" style={styles.card}>
            <RvCard
              record={item}
              ownerName={nameOf(account, isMine(item.rv, account.me.id) ? account.me.id : item.rv.ownerId)}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {padding: GAP},
  head: {gap: GAP, paddingBottom: GAP},
  count: {paddingHorizontal: 4},
  card: {paddingBottom: GAP},
});
