import {stalledTransfer} from '@rvt/rules';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {GAP} from '../../theme';
import type {RvRecord} from '../../types';
import {isMine, nameOf} from '../../utils/people';
import {Notice} from '../display/Notice';
import {RvCard} from '../list/RvCard';
import {AskToDeleteButton} from './AskToDeleteButton';

interface Props {
  record: RvRecord;
  query: string;
  /** The search has found this one and no other, so a request to delete it cannot hit a namesake. */
  singledOut: boolean;
  /** The member whom the screen's title names already. */
  memberId?: string;
}

export function GroupRow({record, query, singledOut, memberId}: Props): ReactElement {
  const account = useAccount();
  const stall = stalledTransfer(record, useToday());
  const {id} = account.me;
  const keeperId = isMine(record.rv, id) ? id : record.rv.ownerId;
  return (
    <View testID="group-rv" style={styles.row}>
      <RvCard record={record} query={query} ownerName={keeperId === memberId ? undefined : nameOf(account, keeperId)} />
      {stall && (
        <Notice
          text={t(`overseer.stall.${stall.moverId === id ? 'you' : stall.awaited}`, {
            count: stall.days,
            name: nameOf(account, stall.moverId),
          })}
        />
      )}
      {singledOut && <AskToDeleteButton record={record} />}
    </View>
  );
}

const styles = StyleSheet.create({row: {gap: 4, paddingBottom: GAP}});
