import {dueState, holderAt, matchIn, statusOn, type ReturnVisit} from '@rvt/rules';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {textSize} from '../../theme';
import type {Account, RvRecord} from '../../types';
import {formatAgo} from '../../utils/dates';
import {describeNextVisit} from '../../utils/nextVisit';
import {nameOf} from '../../utils/people';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';
import {StatusBadge} from '../rv/StatusBadge';

interface Props {
  record: RvRecord;
  ownerName?: string;
  query: string;
  /** Kept free at the end of the last line. */
  cornerWidth: number;
}

const DUE_TONES = {none: 'secondary', upcoming: 'secondary', today: 'accent', overdue: 'warning'} as const;

function describeLoan(rv: ReturnVisit, account: Account): string | null {
  if (holderAt(rv, new Date().toISOString()) === rv.ownerId) {
    return null;
  }
  const heldByMe = rv.holderId === account.me.id;
  const name = nameOf(account, heldByMe ? rv.ownerId : rv.holderId);
  return t(heldByMe ? 'list.card.heldFor' : 'list.card.lentTo', {name});
}

/** Why a search found this record, when the card would not otherwise show it. */
function describeMatch(record: RvRecord, query: string): string | null {
  const {field, excerpt = ''} = matchIn(record, query) ?? {};
  const onCard = field === 'alias' || field === 'area' || (field === 'locationText' && !record.rv.area);
  return !field || onCard ? null : t(`list.card.match.${field}`, {excerpt});
}

/** The words on a card. */
export const RvSummary = memo(function RvSummary({record, ownerName, query, cornerWidth}: Props): ReactElement {
  const {rv} = record;
  const today = useToday();
  const loan = useSnapshot(({account}) => describeLoan(rv, account));
  const match = describeMatch(record, query);
  const due = dueState(record, today);
  const lastVisit = rv.lastVisitAt ? formatAgo(rv.lastVisitAt, today) : t('list.card.noVisit');
  return (
    <View style={styles.lines}>
      <Cluster style={styles.nameLine}>
        <Text testID="rv-alias" style={styles.name}>
          {rv.alias}
        </Text>
        <StatusBadge status={statusOn(rv, today)} />
      </Cluster>
      <Text variant="small" tone="secondary">
        {t('list.card.summary', {where: rv.area || rv.locationText, when: lastVisit})}
      </Text>
      {(ownerName || loan) && <Text variant="small">{[ownerName, loan].filter(Boolean).join(' · ')}</Text>}
      {match && (
        <Text variant="small" numberOfLines={3} style={styles.match}>
          {match}
        </Text>
      )}
      <Text
        variant="small"
        tone={DUE_TONES[due]}
        style={[{marginRight: cornerWidth}, DUE_TONES[due] !== 'secondary' && styles.urgent]}>
        {describeNextVisit(record, today)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  lines: {flexGrow: 1, flexShrink: 1, gap: 3},
  nameLine: {justifyContent: 'space-between', rowGap: 2},
  name: {fontSize: textSize(18), fontWeight: '700', maxWidth: '100%'},
  match: {fontStyle: 'italic'},
  urgent: {fontWeight: '600'},
});
