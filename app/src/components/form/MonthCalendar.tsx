import {addMonths, monthOf} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useToday} from '../../context/TodayContext';
import {formatMonth} from '../../utils/dates';
import {useCellText} from '../calendar/cellText';
import {MonthGrid, type Days} from '../calendar/MonthGrid';
import {Pager} from '../calendar/Pager';
import {Text} from '../display/Text';

/** Picks a day, in a dialog. */
export function MonthCalendar(days: Days): ReactElement {
  const size = useCellText();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(days.chosen ?? days.min ?? today));
  return (
    <View style={styles.calendar}>
      <Pager unit="month" onStep={step => setMonth(addMonths(month, step))}>
        <Text variant="strong" style={[styles.title, size]}>
          {formatMonth(month)}
        </Text>
      </Pager>
      <MonthGrid month={month} {...days} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes back the dialog's padding, for wider days.
  calendar: {marginHorizontal: -16},
  title: {textAlign: 'center'},
});
