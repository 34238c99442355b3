import {blocksCovered, covers, DAY_BLOCKS, toggleBlock, type TimeRange} from '@rvt/rules';
import {useField} from 'formik';
import type {ReactElement} from 'react';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {t} from '../../i18n';
import {firstWeekday} from '../../services/platform/locale';
import {MAX_WIDTH, PRESSED, TARGET, themedStyles, useTextScale} from '../../theme';
import {onSpaceKey} from '../../utils/keyboard';
import {describeOddTimes, formatHours, weekdayHeading, weekdayName, weekdaysFrom} from '../../utils/week';
import {formatList} from '../../utils/words';
import {Button} from '../controls/Button';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {Field, type FieldProps} from './Field';

/** At the usual text size. Where the column headings do not fit, each day lists its blocks in words. */
const GRID_WIDTH = 290;
const DAY_WIDTH = 42;

interface CellProps {
  label: string;
  /** Stands in for the column heading when there is none. */
  words?: string;
  checked: boolean;
  onPress: () => void;
}

function Cell({label, words, checked, onPress}: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      {...onSpaceKey(onPress)}
      style={({pressed}) => [
        styles.cell,
        words === undefined && styles.column,
        checked && styles.checked,
        pressed && PRESSED,
      ]}>
      {checked && <Icon name="check" tone="onPrimary" />}
      {words !== undefined && <Text tone={checked ? 'onPrimary' : 'text'}>{words}</Text>}
    </Pressable>
  );
}

/** The weekly grid, for an RV's best times and for a publisher's availability. */
export function WeekField(field: FieldProps): ReactElement {
  const styles = useStyles();
  const [{value: ranges}, , {setValue}] = useField<TimeRange[]>(field.name);
  const scale = useTextScale();
  const asGrid = Math.min(useWindowDimensions().width, MAX_WIDTH) >= GRID_WIDTH * scale;
  const dayColumn = {width: DAY_WIDTH * scale};
  const oddTimes = describeOddTimes(ranges);
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.stack}>
        {asGrid && (
          <View style={styles.line}>
            <View style={dayColumn} />
            {DAY_BLOCKS.map(block => (
              <View key={block.name} style={styles.column}>
                <Text variant="small" style={styles.heading}>
                  {t(`rv.week.block.${block.name}`)}
                </Text>
                <Text variant="small" tone="secondary" style={styles.heading}>
                  {formatHours(block)}
                </Text>
              </View>
            ))}
          </View>
        )}
        {weekdaysFrom(firstWeekday()).map(weekday => (
          <View key={weekday} style={asGrid ? styles.line : styles.stack}>
            <Text variant={asGrid ? 'body' : 'strong'} style={asGrid && dayColumn}>
              {asGrid ? weekdayHeading(weekday) : weekdayName(weekday, 'long')}
            </Text>
            {DAY_BLOCKS.map(({name, startMin, endMin}) => {
              const block = {weekday, startMin, endMin};
              const words = t(`rv.week.block.${name}`);
              return (
                <Cell
                  key={name}
                  label={t('rv.week.cell', {weekday: weekdayName(weekday, 'long'), block: words})}
                  words={asGrid ? undefined : words}
                  checked={covers(ranges, block)}
                  onPress={() => void setValue(toggleBlock(ranges, block))}
                />
              );
            })}
          </View>
        ))}
      </View>
      {oddTimes.length > 0 && (
        <>
          <Text tone="secondary">{t('rv.week.also', {times: formatList(oddTimes)})}</Text>
          <Button kind="outline" title={t('rv.week.removeOdd')} onPress={() => void setValue(blocksCovered(ranges))} />
        </>
      )}
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  stack: {gap: 6},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  column: {flex: 1},
  heading: {textAlign: 'center'},
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TARGET,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.outline,
  },
  checked: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
