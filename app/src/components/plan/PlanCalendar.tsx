import {addDays, addMonths, monthOf, weekOf, type Day, type Month} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {t} from '../../i18n';
import {firstWeekday} from '../../services/platform/locale';
import {PRESSED, RADIUS, TARGET, themedStyles} from '../../theme';
import {formatMonth} from '../../utils/dates';
import {useCellText} from '../calendar/cellText';
import {DayCell} from '../calendar/DayCell';
import {MonthGrid} from '../calendar/MonthGrid';
import {Pager} from '../calendar/Pager';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';

interface Props {
  day: Day;
  counts: ReadonlyMap<Day, number>;
  onChoose: (day: Day) => void;
}

/** A week, which opens to its month. Choosing a day closes it again, to bring that day's rows into view. */
export function PlanCalendar({day, counts, onChoose}: Props): ReactElement {
  const styles = useStyles();
  const size = useCellText();
  const [opened, setOpened] = useState<Month | null>(null);
  const month = formatMonth(opened ?? monthOf(day));
  const choose = (chosen: Day): void => {
    setOpened(null);
    onChoose(chosen);
  };
  return (
    <View testID="plan-calendar" style={styles.card}>
      <Pager
        unit={opened ? 'month' : 'week'}
        onStep={step => (opened ? setOpened(addMonths(opened, step)) : onChoose(addDays(day, 7 * step)))}>
        <Pressable
          testID="toggle-month"
          role="button"
          aria-label={t(opened ? 'plan.showWeek' : 'plan.showMonth', {month})}
          aria-expanded={opened !== null}
          onPress={() => setOpened(opened ? null : monthOf(day))}
          style={({pressed}) => [styles.title, pressed && PRESSED]}>
          <Text variant="strong" tone="accent" style={[styles.month, size]}>
            {month}
          </Text>
          <Icon name={opened ? 'arrow-drop-up' : 'arrow-drop-down'} />
        </Pressable>
      </Pager>
      {opened ? (
        <MonthGrid month={opened} chosen={day} counts={counts} onChoose={choose} />
      ) : (
        <View style={styles.week}>
          {weekOf(day, firstWeekday()).map(each => (
            <View key={each} style={styles.column}>
              <DayCell day={each} selected={each === day} count={counts.get(each) ?? 0} withWeekday onChoose={choose} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {paddingBottom: 6, borderRadius: RADIUS, backgroundColor: colors.card},
  title: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, minHeight: TARGET},
  month: {textAlign: 'center'},
  week: {flexDirection: 'row', paddingHorizontal: 5},
  column: {flex: 1},
}));
