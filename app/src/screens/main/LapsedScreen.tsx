import {quietSince, type ReturnVisit} from '@rvt/rules';
import orderBy from 'lodash/orderBy';
import {useMemo, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {EmptyState} from '../../components/display/EmptyState';
import {LapsedRow} from '../../components/inbox/LapsedRow';
import {Screen} from '../../components/layout/Screen';
import {BookDayDialog} from '../../components/plan/BookDayDialog';
import {useAccount, useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {toldLapse} from '../../services/inbox/lapses';
import {GAP} from '../../theme';
import {isMine} from '../../utils/people';

/** The people behind the Inbox's dormant or inactive item. */
export function LapsedScreen({route}: ScreenOf<'Lapsed'>): ReactElement {
  const {status} = route.params;
  const account = useAccount();
  const records = useSnapshot(snapshot => snapshot.records);
  const today = useToday();
  const [planning, setPlanning] = useState<ReturnVisit>();
  // Not by priority, which Not home changes: no row may move because it was tapped.
  const listed = useMemo(
    () =>
      orderBy(
        [...records.values()].filter(({rv}) => toldLapse(rv, account, today) === status),
        [({rv}) => isMine(rv, account.me.id), ({rv}) => rv.interest, ({rv}) => quietSince(rv), ({rv}) => rv.id],
        ['desc', 'desc'],
      ),
    [records, account, today, status],
  );
  return (
    <Screen title={t(`common.status.${status}`)} scroll={false}>
      <FlatList
        data={listed}
        initialNumToRender={6}
        windowSize={5}
        keyExtractor={({rv}) => rv.id}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="check-circle-outline"
            title={t('inbox.lapse.nobody')}
            message={t('inbox.lapse.nobodyMessage')}
          />
        }
        renderItem={({item}) => <LapsedRow record={item} onPlan={setPlanning} />}
      />
      {planning && (
        <BookDayDialog
          rvId={planning.id}
          title={t('inbox.lapse.planFor', {name: planning.alias})}
          min={today}
          onClose={() => setPlanning(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({list: {gap: GAP, padding: GAP}});
