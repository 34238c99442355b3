import {dayOf, onDay, weekdayOf, weeksAfter, type WallClock} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {formatTime, formatWhen} from '../../utils/dates';
import {weekdayName} from '../../utils/week';
import {Choices, type Option} from '../controls/Choices';
import {DayDialog} from '../form/DayDialog';
import {Field} from '../form/Field';
import {TimeSelect} from '../form/TimeSelect';

const NAME = 'nextVisitAt';
const PICK = 'pick';

interface Props {
  value: WallClock | null;
  onChange: (value: WallClock | null) => void;
  /** The call that "next week" counts from. */
  from: WallClock;
  /** The appointment that already stands. */
  booked: WallClock | null;
  /** False once that appointment has been kept, and cannot stand any longer. */
  keepable?: boolean;
}

/** One tap for the same time next week or in two weeks, with any other day behind a calendar. */
export function NextVisitField({value, onChange, from, booked, keepable = true}: Props): ReactElement {
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const label = t('rv.field.nextVisitAt');
  const kept = keepable ? booked : null;
  const nextWeek = weeksAfter(from, 1, booked, today);
  const words = {weekday: weekdayName(weekdayOf(nextWeek), 'short'), time: formatTime(nextWeek)};

  const offers: Option<string>[] = [
    ...(kept === null ? [] : [{value: kept, label: t('door.next.keep', {when: formatWhen(kept, today)})}]),
    ...[
      {value: nextWeek, label: t(nextWeek === dayOf(nextWeek) ? 'door.next.nextWeek' : 'door.next.nextWeekAt', words)},
      {value: weeksAfter(from, 2, booked, today), label: t('door.next.twoWeeks')},
    ].filter(offer => offer.value !== kept),
  ];
  const picked = value !== null && !offers.some(offer => offer.value === value);
  const press = (choice: string | null): void => {
    Keyboard.dismiss();
    return choice === PICK ? setPicking(true) : onChange(choice);
  };

  return (
    <Field name={NAME} label={label}>
      <Choices
        tiles
        label={label}
        options={[
          ...offers,
          {value: PICK, label: picked ? formatWhen(value, today) : t('door.next.pick'), testID: NAME},
          {value: null, label: t('common.day.none')},
        ]}
        chosen={picked ? PICK : value}
        onPress={press}
      />
      {value !== null && <TimeSelect name={NAME} value={value} onChange={onChange} />}
      {picking && (
        <DayDialog
          title={label}
          chosen={value && dayOf(value)}
          min={today}
          onChoose={day => onChange(onDay(day, value))}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
