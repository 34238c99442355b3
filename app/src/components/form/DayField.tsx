import {addDays, dayOf, type Day, type WallClock} from '@rvt/rules';
import {useField} from 'formik';
import {useState, type ReactElement} from 'react';
import {Keyboard, Pressable} from 'react-native';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {GAP, PRESSED, RADIUS, TARGET, themedStyles} from '../../theme';
import {formatDay} from '../../utils/dates';
import {clockAt, formatClock} from '../../utils/week';
import {Button} from '../controls/Button';
import {Select} from '../controls/Select';
import {Dialog} from '../dialog/Dialog';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {Cluster} from '../layout/Cluster';
import {Field, type FieldProps} from './Field';
import {MonthCalendar} from './MonthCalendar';

const QUICK_CHOICES = [
  ['today', 0],
  ['yesterday', -1],
  ['tomorrow', 1],
  ['inAWeek', 7],
  ['inTwoWeeks', 14],
] as const;

const HALF_HOURS = Array.from({length: 33}, (_, step) => clockAt(6 * 60 + 30 * step));

interface Props extends FieldProps {
  min?: Day;
  max?: Day;
  /** Offers a time of day once there is a date. */
  withTime?: boolean;
}

/** A date from a calendar, so that none is ever misspelt. An optional one can be cleared. */
export function DayField({min, max, withTime, ...field}: Props): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [{value}, , {setValue}] = useField<WallClock | null>(field.name);
  const [choosing, setChoosing] = useState(false);
  const day = value === null ? null : dayOf(value);
  const time = value?.slice(11) ?? '';

  const set = (newDay: Day | null, newTime: string): void => {
    setChoosing(false);
    void setValue(newDay !== null && newTime !== '' ? `${newDay}T${newTime}` : newDay);
  };
  const quickChoices = QUICK_CHOICES.map(([name, days]) => ({
    title: t(`rv.pickDay.${name}`),
    date: addDays(today, days),
  })).filter(({date}) => date >= (min ?? date) && date <= (max ?? date));
  const quickName = quickChoices.find(({date}) => date === day)?.title;
  const words = day === null ? t('rv.pickDay.choose') : [quickName, formatDay(day, today)].filter(Boolean).join(' · ');
  const times = [...new Set([time, '', ...HALF_HOURS])].sort();

  return (
    <Field {...field}>
      <Pressable
        testID={field.name}
        role="button"
        aria-label={`${field.label}: ${words}`}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
        style={({pressed}) => [styles.box, pressed && PRESSED]}>
        <Icon name="event" />
        <Text tone={day === null ? 'secondary' : 'text'}>{words}</Text>
      </Pressable>
      {withTime && day !== null && (
        <Select
          testID={`${field.name}-time`}
          label={t('common.day.time')}
          options={times.map(clock => ({value: clock, label: clock ? formatClock(clock) : t('common.day.anyTime')}))}
          value={time}
          onChange={clock => set(day, clock)}
        />
      )}
      {choosing && (
        <Dialog title={field.label} onClose={() => setChoosing(false)}>
          <Cluster>
            {quickChoices.map(({title, date}) => (
              <Button key={date} kind="outline" grow title={title} onPress={() => set(date, time)} />
            ))}
          </Cluster>
          <MonthCalendar chosen={day} min={min} max={max} onChoose={date => set(date, time)} />
          <Cluster>
            {field.optional && (
              <Button kind="outline" grow title={t('common.day.none')} onPress={() => set(null, '')} />
            )}
            <Button kind="outline" grow title={t('common.cancel')} onPress={() => setChoosing(false)} />
          </Cluster>
        </Dialog>
      )}
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TARGET,
    padding: GAP,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
  },
}));
