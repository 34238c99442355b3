import {StackActions, useNavigation} from '@react-navigation/native';
import {lastConversation, namesakeFinder, type ReturnVisit} from '@rvt/rules';
import {useMemo, type ReactElement} from 'react';
import {useSession, useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {RvRecord} from '../../types';
import {formatDay} from '../../utils/dates';
import {isMine} from '../../utils/people';
import {Button} from '../controls/Button';
import {Notice} from '../display/Notice';

type Entered = Pick<ReturnVisit, 'id' | 'alias' | 'locationText' | 'lat' | 'lng'>;

const turnedAway = ({rv, visits}: RvRecord): string | undefined => {
  const last = lastConversation(visits);
  return rv.status === 'archived' && last?.outcome === 'declined' ? last.visitedAt : undefined;
};

/** Never a refusal: two Marias can live in one house. */
export function NamesakeWarning({entered}: {entered: Entered}): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const {userId} = useSession();
  const records = useSnapshot(snapshot => snapshot.records);
  const find = useMemo(
    () => namesakeFinder([...records.values()].filter(({rv}) => isMine(rv, userId))),
    [records, userId],
  );
  const found = find(entered).filter(({rv}) => rv.id !== entered.id);
  const record = found.find(turnedAway) ?? found[0];
  if (!record) {
    return null;
  }
  const {id, alias: name, locationText: place, status} = record.rv;
  const declinedAt = turnedAway(record);
  const text = declinedAt
    ? t('door.namesake.declined', {name, place, day: formatDay(declinedAt, today)})
    : t(status === 'archived' ? 'door.namesake.archived' : 'door.namesake.listed', {name, place});
  return (
    <>
      <Notice live tone="warning" text={text} />
      <Button
        kind="outline"
        title={t('door.namesake.open', {name})}
        onPress={() => navigation.dispatch(StackActions.push('RvDetail', {rvId: id}))}
      />
    </>
  );
}
