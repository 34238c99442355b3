import {
  daysWaiting,
  MAX_WAITING_POINTS,
  NO_FILTER,
  passesFilter,
  plannedVisit,
  priorityOf,
  waitingSince,
} from '@rvt/rules';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useToday} from '../../context/TodayContext';
import {useListSort, useMyList} from '../../hooks/useMyList';
import {t} from '../../i18n';
import {formatAgo, formatWhen} from '../../utils/dates';
import {ordinal} from '../../utils/ordinal';
import {Text} from '../display/Text';

/** Says in plain words where an RV stands on the user's list, and why. */
export function PlaceOnList({rvId}: {rvId: string}): ReactElement | null {
  const today = useToday();
  const [sort] = useListSort();
  const listed = useMyList().filter(({rv}) => passesFilter(rv, NO_FILTER, today));
  const index = listed.findIndex(({rv}) => rv.id === rvId);
  const record = listed[index];
  if (!record) {
    return null;
  }

  const {rv} = record;
  const planned = plannedVisit(record);
  const priority = priorityOf(rv, today);
  const ago = formatAgo(waitingSince(rv), today);
  const facts = {
    place: ordinal(index + 1),
    level: rv.interest,
    ago,
    next: planned ? formatWhen(planned, today) : '',
    priority,
    points: priority - rv.interest,
  };
  const date = (sort === 'nextVisit' ? planned : rv.lastVisitAt) ? 'dated' : 'undated';
  return (
    <View testID="place-on-list">
      <Text variant="small">{t(sort === 'name' ? 'list.why.name' : `list.why.${sort}.${date}`, facts)}</Text>
      {sort === 'priority' && (
        <Text variant="small" tone="secondary">
          {t(daysWaiting(rv, today) > MAX_WAITING_POINTS ? 'list.why.sumCapped' : 'list.why.sum', facts)}
        </Text>
      )}
    </View>
  );
}
