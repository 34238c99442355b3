import {dayOf, minutesOf, onDay, type Day} from '@rvt/rules';
import {useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {useHasLargeText} from '../../theme';
import {formatWhen} from '../../utils/dates';
import {Pill} from '../controls/Pill';
import {DayDialog} from '../form/DayDialog';
import {TimeSelect} from '../form/TimeSelect';
import type {VisitValues} from './visitValues';

/** A new visit is taken to be now. That time says nothing about another day, so it does not go along. */
export function VisitedAtButton({isNew}: {isNew: boolean}): ReactElement {
  const today = useToday();
  const {values, initialValues, setFieldValue} = useFormikContext<VisitValues>();
  const [choosing, setChoosing] = useState(false);
  const large = useHasLargeText();
  const isNow = isNew && values.visitedAt === initialValues.visitedAt;
  const when = isNow ? t('door.log.now') : formatWhen(values.visitedAt, today);
  const set = (visitedAt: string): void => void setFieldValue('visitedAt', visitedAt);
  const choose = (day: Day): void => {
    const chosenTime = isNow ? null : values.visitedAt;
    const backToNow = isNew && day === dayOf(initialValues.visitedAt) && minutesOf(chosenTime ?? day) === null;
    set(backToNow ? initialValues.visitedAt : onDay(day, chosenTime));
  };
  const label = t('door.log.day', {when});
  return (
    <>
      <Pill
        testID="visitedAt"
        icon="event"
        // Away from the header, a bare "Now" reads as an order.
        title={large ? label : when}
        label={label}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      {choosing && (
        <DayDialog
          title={t('rv.field.visitedAt')}
          chosen={dayOf(values.visitedAt)}
          max={today}
          onChoose={choose}
          onClose={() => setChoosing(false)}>
          <TimeSelect name="visitedAt" value={values.visitedAt} onChange={set} />
        </DayDialog>
      )}
    </>
  );
}
