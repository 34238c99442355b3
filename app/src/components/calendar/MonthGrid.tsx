import {firstDayOf, type Day, type Month} from '@rvt/rules';
import {createContext, useContext, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {firstWeekday} from '../../services/platform/locale';
import {weekdayName, weekdaysFrom} from '../../utils/week';
import {Text} from '../display/Text';
import {useCellText} from './cellText';
import {DayCell} from './DayCell';

export interface Days {
  chosen: Day | null;
  min?: Day;
  max?: Day;
  /** Shown under the days. */
  counts?: ReadonlyMap<Day, number>;
  onChoose: (day: Day) => void;
}

/** The library hands a cell no props of ours. */
const DaysContext = createContext<Days>({chosen: null, onChoose: () => {}});

function Cell({date}: {date?: DateData}): ReactElement {
  const {chosen, min, max, counts, onChoose} = useContext(DaysContext);
  const day = date?.dateString ?? '';
  return (
    <DayCell
      day={day}
      selected={day === chosen}
      disabled={day < (min ?? day) || day > (max ?? day)}
      count={counts && (counts.get(day) ?? 0)}
      onChoose={onChoose}
    />
  );
}

/** The library's header is English only, and in a browser is a slider with no name. */
const NoHeader = (): null => null;
const theme = {calendarBackground: 'transparent', weekVerticalMargin: 0};

export function MonthGrid({month, ...days}: Days & {month: Month}): ReactElement {
  const size = useCellText();
  const week = weekdaysFrom(firstWeekday());
  return (
    <DaysContext value={days}>
      <View aria-hidden style={styles.weekdays}>
        {week.map(weekday => (
          <Text key={weekday} tone="secondary" style={[styles.weekday, size]}>
            {weekdayName(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      <Calendar
        key={month}
        current={firstDayOf(month)}
        firstDay={week[0]}
        hideExtraDays
        theme={theme}
        customHeader={NoHeader}
        dayComponent={Cell}
      />
    </DaysContext>
  );
}

const styles = StyleSheet.create({
  weekdays: {flexDirection: 'row', paddingHorizontal: 5, paddingBottom: 4},
  weekday: {flex: 1, textAlign: 'center'},
});
