import {dueState, holderAt, matchesIn, statusOn, type Match, type ReturnVisit} from '@rvt/rules';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../context/LanguageContext';
import {useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {Account, RvRecord} from '../../types';
import {hasCrossings} from '../../utils/crossings';
import {formatAgo} from '../../utils/dates';
import {describeNextVisit} from '../../utils/nextVisit';
import {nameOf} from '../../utils/people';
import {dotted} from '../../utils/words';
import {DottedLine} from '../display/DottedLine';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';
import {StatusBadge} from '../rv/StatusBadge';

interface Props {
  record: RvRecord;
  ownerName?: string;
  query: string;
  /** Kept free at the end of the first line. */
  cornerWidth: number;
}

const DUE_TONES = {upcoming: undefined, today: 'accent', overdue: 'warning'} as const;
const MOST_MATCHES = 2;

function describeLoan(rv: ReturnVisit, account: Account): string | null {
  if (holderAt(rv, new Date().toISOString()) === rv.ownerId) {
    return null;
  }
  const heldByMe = rv.holderId === account.me.id;
  const name = nameOf(account, heldByMe ? rv.ownerId : rv.holderId);
  return t(heldByMe ? 'list.card.heldFor' : 'list.card.lentTo', {name});
}

/** Why a search found this record, when the card would not otherwise show it. */
function describeMatches(record: RvRecord, query: string): string[] {
  const onCard: Match['field'][] = ['alias', record.rv.area ? 'area' : 'locationText'];
  return matchesIn(record, query, onCard)
    .flatMap(({field, excerpt}) =>
      field === 'alias' || field === 'area' ? [] : t(`list.card.match.${field}`, {excerpt}),
    )
    .slice(0, MOST_MATCHES);
}

/** The words on a card. */
export const RvSummary = memo(function RvSummary({record, ownerName, query, cornerWidth}: Props): ReactElement {
  useLanguage();
  const {rv} = record;
  const today = useToday();
  const loan = useSnapshot(({account}) => describeLoan(rv, account));
  const due = dueState(record, today);
  const lastVisit = rv.lastVisitAt ? formatAgo(rv.lastVisitAt, today) : t('list.card.noVisit');
  return (
    <View style={styles.lines}>
      <Cluster style={[styles.nameLine, {marginEnd: cornerWidth}]}>
        <Text testID="rv-alias" variant="heading" style={styles.name}>
          {rv.alias}
        </Text>
        <StatusBadge status={statusOn(rv, today)} />
      </Cluster>
      <DottedLine
        parts={[
          {text: rv.area || rv.locationText},
          {text: lastVisit},
          ...(due === 'none' ? [] : [{text: describeNextVisit(record, today), stress: DUE_TONES[due]}]),
        ]}
      />
      {hasCrossings(record) && (
        <Text variant="small" tone="warning">
          {t('crossing.onCard')}
        </Text>
      )}
      {(ownerName || loan) && <Text variant="small">{dotted(ownerName, loan)}</Text>}
      {describeMatches(record, query).map(match => (
        <Text key={match} variant="small" numberOfLines={3} style={styles.match}>
          {match}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  lines: {flexGrow: 1, flexShrink: 1},
  nameLine: {rowGap: 2},
  name: {maxWidth: '100%'},
  match: {fontStyle: 'italic'},
});
