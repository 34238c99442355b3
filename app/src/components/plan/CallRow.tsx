import {doorState, type Day, type PlanRow, type PlanSection} from '@rvt/rules';
import {memo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {useDeferredSnapshot} from '../../hooks/useDeferredSnapshot';
import {useKnocked} from '../../hooks/useKnocked';
import {t} from '../../i18n';
import {GAP, useTextScale} from '../../theme';
import {formatWhen} from '../../utils/dates';
import type {RvRecord} from '../../types';
import {describeNextVisit} from '../../utils/nextVisit';
import {Button} from '../controls/Button';
import {DottedLine} from '../display/DottedLine';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {PersonButton} from '../rv/PersonButton';
import {describeRow} from './describeRow';
import {DoorButton} from './DoorButton';

export type CallAction = 'open' | 'notHome' | 'met' | 'anotherDay';

interface Props extends PlanRow {
  section: PlanSection;
  day: Day;
  inOneArea: boolean;
  onAction: (action: CallAction, rvId: string) => void;
}

/** The badge, a name and both buttons need this much, at the usual text size. */
const WIDTH_FOR_ONE_LINE = 340;

/** Follows the store itself, so that a tap renders this button and not the row around it. */
function NotHomeButton({record, day, onPress}: {record: RvRecord; day: Day; onPress: () => void}): ReactElement {
  const {id, alias} = record.rv;
  const done = useKnocked(id, day);
  return (
    <DoorButton
      testID="not-home"
      icon="door-front"
      title={t('plan.outcome.not_home')}
      label={t('plan.notHomeAt', {name: alias})}
      done={done}
      onPress={onPress}
    />
  );
}

/** One person in the Plan. Only the tick on Not home is drawn within the tap's own frame. */
export function CallRow(props: Props): ReactElement | null {
  const record = useDeferredSnapshot().records.get(props.rvId);
  return record ? <Call {...props} record={record} /> : null;
}

const Call = memo(function Call({
  record,
  section,
  day,
  inOneArea,
  onAction,
  ...row
}: Props & {record: RvRecord}): ReactElement {
  useLanguage();
  const today = useToday();
  const stacked = useWindowDimensions().width < WIDTH_FOR_ONE_LINE * useTextScale();
  const {rv} = record;
  const name = rv.alias;
  const act = (action: CallAction) => () => onAction(action, rv.id);
  const {answer, knockedAt, rebooked} = doorState(record, day, today);
  return (
    <View testID="plan-row">
      <View style={[styles.line, stacked && styles.stacked]}>
        <View style={!stacked && styles.fill}>
          <PersonButton rv={rv} onPress={act('open')}>
            <DottedLine parts={describeRow(row, rv, {section, day, today, inOneArea})} />
            {(rebooked || (!answer && !!rv.nextTopic)) && (
              <Text variant="small" numberOfLines={stacked ? 4 : 2}>
                {rebooked ? describeNextVisit(record, today) : rv.nextTopic}
              </Text>
            )}
          </PersonButton>
        </View>
        {answer ? (
          <View testID="dealt-with" style={styles.answer}>
            <Icon name="check" tone="success" />
            <Text tone="success">{t(`plan.outcome.${answer}`)}</Text>
          </View>
        ) : (
          <View style={styles.buttons}>
            <NotHomeButton record={record} day={day} onPress={act('notHome')} />
            <DoorButton
              testID="met"
              icon="forum"
              title={t('plan.outcome.met')}
              label={t('plan.metWith', {name})}
              onPress={act('met')}
            />
          </View>
        )}
      </View>
      {knockedAt && (
        <View testID="knocked" style={[styles.line, styles.knocked]}>
          <Text variant="small" tone="secondary">
            {t('plan.knocked', {when: formatWhen(knockedAt, today)})}
          </Text>
          <Button
            testID="another-day"
            kind="plain"
            title={t('plan.anotherDay')}
            label={t('plan.anotherDayFor', {name})}
            onPress={act('anotherDay')}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  stacked: {flexDirection: 'column', alignItems: 'stretch', paddingTop: GAP},
  fill: {flex: 1},
  buttons: {flexDirection: 'row', gap: 6},
  answer: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 6},
  knocked: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0},
});
