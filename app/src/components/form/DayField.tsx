import {dayOf, onDay, type Day, type WallClock} from '@rvt/rules';
import {useField} from 'formik';
import {useState, type ReactElement} from 'react';
import {Keyboard, Pressable} from 'react-native';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {GAP, PRESSED, RADIUS, TARGET, themedStyles} from '../../theme';
import {formatDay} from '../../utils/dates';
import {dotted} from '../../utils/words';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {DayDialog, quickDays} from './DayDialog';
import {Field, type FieldProps} from './Field';
import {TimeSelect} from './TimeSelect';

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
  const quickName = quickDays(today, min, max).find(({date}) => date === day)?.title;
  const words = day === null ? t('rv.pickDay.choose') : dotted(quickName, formatDay(day, today));

  return (
    <Field {...field}>
      <Pressable
        testID={field.name}
        role="button"
        aria-label={t('common.labelled', {label: field.label, value: words})}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
        style={({pressed}) => [styles.box, pressed && PRESSED]}>
        <Icon name="event" />
        <Text tone={day === null ? 'secondary' : 'text'}>{words}</Text>
      </Pressable>
      {withTime && value !== null && <TimeSelect name={field.name} value={value} onChange={setValue} />}
      {choosing && (
        <DayDialog
          title={field.label}
          chosen={day}
          min={min}
          max={max}
          onChoose={date => setValue(onDay(date, value))}
          onClear={field.optional ? () => setValue(null) : undefined}
          onClose={() => setChoosing(false)}
        />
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
