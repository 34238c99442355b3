import {calendarEvent, dayOf, dueState, lastConversation, owedVisit, type WallClock} from '@rvt/rules';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDialogs} from '../../context/DialogContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {shareFile} from '../../services/files/shareFile';
import {TARGET} from '../../theme';
import type {RvRecord} from '../../types';
import {formatWhen} from '../../utils/dates';
import {IconButton} from '../controls/IconButton';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

/** Longer notes would push the buttons out of view. The history has them whole. */
const NOTES_LINES = 5;

function AddToCalendar({rvId, when}: {rvId: string; when: WallClock}): ReactElement {
  const {showFailure} = useDialogs();
  const share = (): void => {
    const text = calendarEvent({rvId, when}, t('door.calendar.event'), new Date().toISOString());
    shareFile({name: `visit-${dayOf(when)}.ics`, mimeType: 'text/calendar', text}).catch(showFailure);
  };
  return <IconButton testID="add-to-calendar" icon="event" label={t('door.calendar.add')} onPress={share} />;
}

function LastTime({record}: {record: RvRecord}): ReactElement {
  const today = useToday();
  const last = lastConversation(record.visits);
  return (
    <View testID="last-time" style={styles.lines}>
      <Text variant="small" tone="secondary">
        {last ? t('door.record.lastTime', {when: formatWhen(dayOf(last.visitedAt), today)}) : t('door.record.notMet')}
      </Text>
      {last && (last.outcome === 'declined' || !(last.topic || last.notes)) && (
        <Text>{t(`rv.outcome.${last.outcome}`)}</Text>
      )}
      {last?.topic ? <Text selectable>{last.topic}</Text> : null}
      {last?.notes ? <Text numberOfLines={NOTES_LINES}>{last.notes}</Text> : null}
    </View>
  );
}

/** What a publisher wants to know while walking up to the door. */
export function LastAndNext({record, tends}: {record: RvRecord; tends: boolean}): ReactElement {
  const {rv} = record;
  const today = useToday();
  const owed = owedVisit(record);
  const due = dueState(record, today);
  const next = owed !== null && due === 'none' ? 'whileArchived' : (`next.${due}` as const);
  return (
    <Card>
      <LastTime record={record} />
      <View style={styles.next}>
        <View testID="next-time" style={[styles.lines, styles.grow]}>
          <Text variant="small" tone={due === 'overdue' ? 'warning' : 'secondary'}>
            {t(`door.record.${next}`, {when: owed ? formatWhen(owed, today) : ''})}
          </Text>
          {rv.nextTopic ? <Text variant="strong">{rv.nextTopic}</Text> : null}
        </View>
        {tends && owed !== null && (due === 'today' || due === 'upcoming') && (
          <View style={styles.overhang}>
            <AddToCalendar rvId={rv.id} when={owed} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: {gap: 2},
  grow: {flex: 1},
  next: {flexDirection: 'row', alignItems: 'center'},
  overhang: {marginVertical: -TARGET / 4, marginEnd: -TARGET / 4},
});
