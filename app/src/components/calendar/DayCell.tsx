import {weekdayOf, type Day} from '@rvt/rules';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {PRESSED, TARGET, themedStyles, useHasLargeText} from '../../theme';
import {formatFullDay} from '../../utils/dates';
import {weekdayHeading, weekdayName} from '../../utils/week';
import {formatNumber} from '../../utils/words';
import {Text} from '../display/Text';
import {useCellText} from './cellText';

interface Props {
  day: Day;
  selected: boolean;
  disabled?: boolean;
  /** The calls booked for it. A line is kept for the figure even at 0. */
  count?: number;
  withWeekday?: boolean;
  onChoose: (day: Day) => void;
}

export function DayCell({day, selected, disabled, count, withWeekday, onChoose}: Props): ReactElement {
  const styles = useStyles();
  const [size, smallSize] = [useCellText(), useCellText(13)];
  const large = useHasLargeText();
  const isToday = useToday() === day;
  const date = formatFullDay(day);
  return (
    <Pressable
      testID={`day-${day}`}
      role="button"
      aria-label={count ? t('plan.dayWithCalls', {date, count}) : date}
      aria-pressed={selected}
      accessibilityState={{selected}}
      disabled={disabled}
      onPress={() => onChoose(day)}
      style={({pressed}) => [
        styles.day,
        isToday && styles.today,
        selected && styles.selected,
        disabled && styles.disabled,
        pressed && PRESSED,
      ]}>
      {withWeekday && (
        <Text tone={selected ? 'onPrimary' : 'secondary'} style={smallSize}>
          {large ? weekdayName(weekdayOf(day), 'narrow') : weekdayHeading(weekdayOf(day))}
        </Text>
      )}
      <Text variant={selected || isToday ? 'strong' : 'body'} tone={selected ? 'onPrimary' : 'text'} style={size}>
        {formatNumber(Number(day.slice(8)))}
      </Text>
      {count !== undefined && (
        <Text variant="strong" tone={selected ? 'onPrimary' : 'accent'} style={smallSize}>
          {count > 0 ? formatNumber(count) : '\u00a0'}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: 'transparent',
  },
  today: {borderColor: colors.accent},
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  disabled: {opacity: 0.35},
}));
