import {doorState, type Day, type PlanRow, type PlanSection} from '@rvt/rules';
import {memo, type ReactElement} from 'react';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useRecord} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {GAP, PRESSED, TARGET, useTextScale} from '../../theme';
import {formatWhen} from '../../utils/dates';
import {describeNextVisit} from '../../utils/nextVisit';
import {Button} from '../controls/Button';
import {DottedLine} from '../display/DottedLine';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {InterestBadge} from '../interest/InterestBadge';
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

/** One person in the Plan. It follows the store itself, so a tap shows before the plan is worked out again. */
export const CallRow = memo(function CallRow({section, day, inOneArea, onAction, ...row}: Props): ReactElement | null {
  const record = useRecord(row.rvId);
  const today = useToday();
  const stacked = useWindowDimensions().width < WIDTH_FOR_ONE_LINE * useTextScale();
  if (!record) {
    return null;
  }
  const {rv} = record;
  const name = rv.alias;
  const act = (action: CallAction) => () => onAction(action, rv.id);
  const {answer, knockedAt, rebooked} = doorState(record, day, today);
  return (
    <View testID="plan-row">
      <View style={[styles.line, stacked && styles.stacked]}>
        <Pressable
          role="button"
          onPress={act('open')}
          style={({pressed}) => [styles.person, !stacked && styles.fill, pressed && PRESSED]}>
          <InterestBadge level={rv.interest} />
          <View style={styles.fill}>
            <Text testID="plan-alias" variant="heading">
              {name}
            </Text>
            <DottedLine parts={describeRow(row, rv, {section, day, today, inOneArea})} />
            {(rebooked || (!answer && !!rv.nextTopic)) && (
              <Text variant="small" numberOfLines={stacked ? 4 : 2}>
                {rebooked ? describeNextVisit(record, today) : rv.nextTopic}
              </Text>
            )}
          </View>
        </Pressable>
        {answer ? (
          <View testID="dealt-with" style={styles.answer}>
            <Icon name="check" tone="success" />
            <Text tone="success">{t(`plan.outcome.${answer}`)}</Text>
          </View>
        ) : (
          <View style={styles.buttons}>
            <DoorButton
              testID="not-home"
              icon="door-front"
              title={t('plan.outcome.not_home')}
              label={t('plan.notHomeAt', {name})}
              done={knockedAt?.startsWith(day)}
              onPress={act('notHome')}
            />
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
  person: {flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: TARGET},
  buttons: {flexDirection: 'row', gap: 6},
  answer: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 6},
  knocked: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0},
});
