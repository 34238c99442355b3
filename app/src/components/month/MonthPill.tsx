import {addMonths, monthOf, type Month} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {formatMonth} from '../../utils/dates';
import {Pager} from '../calendar/Pager';
import {Pill} from '../controls/Pill';
import {ChoiceDialog} from '../dialog/ChoiceDialog';
import {Text} from '../display/Text';

interface Props {
  month: Month;
  onChoose: (month: Month) => void;
}

export function MonthPill({month, onChoose}: Props): ReactElement {
  const latest = monthOf(useToday());
  /** The January of the year that the open dialog shows. */
  const [january, setJanuary] = useState<Month>();
  return (
    <>
      <Pill
        testID="choose-month"
        icon="calendar-today"
        title={formatMonth(month)}
        label={t('month.chooseLabel', {month: formatMonth(month)})}
        onPress={() => setJanuary(`${month.slice(0, 4)}-01`)}
      />
      {january && (
        <ChoiceDialog
          tiles
          title={t('month.choose')}
          options={Array.from({length: 12}, (_, index) => addMonths(january, index))
            .filter(value => value <= latest)
            .map(value => ({value, label: formatMonth(value, 'long')}))}
          chosen={month}
          onChoose={onChoose}
          onClose={() => setJanuary(undefined)}>
          <Pager
            unit="year"
            onStep={step => addMonths(january, 12 * step) <= latest && setJanuary(addMonths(january, 12 * step))}>
            <Text variant="heading">{formatMonth(january, 'year')}</Text>
          </Pager>
        </ChoiceDialog>
      )}
    </>
  );
}
