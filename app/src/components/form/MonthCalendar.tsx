import {addDays, type Day} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {PRESSED, TARGET, textSize, themedStyles, useTextScale} from '../../theme';
import {wallClockFormat} from '../../utils/dates';
import {WEEK, weekdayName} from '../../utils/week';
import {IconButton} from '../controls/IconButton';
import {Text} from '../display/Text';

const monthName = wallClockFormat({month: 'long', year: 'numeric'});
const fullDate = wallClockFormat({weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'});
const theme = {calendarBackground: 'transparent', weekVerticalMargin: 0};

/** Seven columns still fit across 320 dp at this scale. */
const LARGEST_SCALE = 1.6;

function useCellText(): {fontSize: number} {
  return {fontSize: textSize(16 * Math.min(1, LARGEST_SCALE / useTextScale()))};
}

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: {selected?: boolean};
  onPress?: (date?: DateData) => void;
}

function DayCell({date, state, marking, onPress}: DayProps): ReactElement {
  const styles = useStyles();
  const size = useCellText();
  const isToday = useToday() === date?.dateString;
  const selected = marking?.selected === true;
  const disabled = state === 'disabled';
  return (
    <Pressable
      testID={`day-${date?.dateString}`}
      role="button"
      aria-label={date && fullDate(date.dateString)}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      style={({pressed}) => [
        styles.day,
        isToday && styles.today,
        selected && styles.selected,
        disabled && styles.disabled,
        pressed && PRESSED,
      ]}>
      <Text variant={selected || isToday ? 'strong' : 'body'} tone={selected ? 'onPrimary' : 'text'} style={size}>
        {date?.day}
      </Text>
    </Pressable>
  );
}

/** The library's header is English only, and in a browser is a slider with no name. */
const NoHeader = (): null => null;

interface Props {
  chosen: Day | null;
  min?: Day;
  max?: Day;
  onChoose: (day: Day) => void;
}

export function MonthCalendar({chosen, min, max, onChoose}: Props): ReactElement {
  const styles = useStyles();
  const size = useCellText();
  const today = useToday();
  const firstOf = (day: Day): Day => `${day.slice(0, 8)}01`;
  const [month, setMonth] = useState(firstOf(chosen ?? min ?? today));
  return (
    <View style={styles.calendar}>
      <View style={styles.line}>
        <IconButton
          icon="chevron-left"
          label={t('common.day.previousMonth')}
          onPress={() => setMonth(firstOf(addDays(month, -1)))}
        />
        <Text variant="strong" aria-live="polite" style={[styles.centred, size]}>
          {monthName(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.day.nextMonth')}
          onPress={() => setMonth(firstOf(addDays(month, 31)))}
        />
      </View>
      <View aria-hidden style={[styles.line, styles.weekdays]}>
        {WEEK.map(weekday => (
          <Text key={weekday} tone="secondary" style={[styles.centred, size]}>
            {weekdayName(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      <Calendar
        key={month}
        current={month}
        firstDay={WEEK[0]}
        minDate={min}
        maxDate={max}
        hideExtraDays
        theme={theme}
        customHeader={NoHeader}
        dayComponent={DayCell}
        markedDates={chosen === null ? undefined : {[chosen]: {selected: true}}}
        onDayPress={({dateString}) => onChoose(dateString)}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  // Takes back the dialog's padding, for wider days.
  calendar: {marginHorizontal: -16},
  line: {flexDirection: 'row', alignItems: 'center'},
  weekdays: {paddingHorizontal: 5, paddingBottom: 4},
  centred: {flex: 1, textAlign: 'center'},
  day: {alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', minHeight: TARGET, borderRadius: 8},
  today: {borderWidth: 1, borderColor: colors.accent},
  selected: {backgroundColor: colors.primary},
  disabled: {opacity: 0.35},
}));
