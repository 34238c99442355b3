import {addMonths, monthOf, type Month} from '@rvt/rules';
import {useState, type ReactElement} from 'react';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {formatMonth} from '../../utils/dates';
import {Pager} from '../calendar/Pager';
import {Button} from '../controls/Button';
import {Choices} from '../controls/Choices';
import {Pill} from '../controls/Pill';
import {Dialog} from '../dialog/Dialog';
import {Text} from '../display/Text';

interface Props {
  month: Month;
  onChoose: (month: Month) => void;
}

export function MonthPill({month, onChoose}: Props): ReactElement {
  const latest = monthOf(useToday());
  /** The January of the year that the open dialog shows. */
  const [january, setJanuary] = useState<Month>();
  const close = (): void => setJanuary(undefined);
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
        <Dialog title={t('month.choose')} onClose={close}>
          <Pager
            unit="year"
            onStep={step => addMonths(january, 12 * step) <= latest && setJanuary(addMonths(january, 12 * step))}>
            <Text variant="heading">{formatMonth(january, 'year')}</Text>
          </Pager>
          <Choices
            tiles
            label={t('month.choose')}
            options={Array.from({length: 12}, (_, index) => addMonths(january, index))
              .filter(value => value <= latest)
              .map(value => ({value, label: formatMonth(value, 'long')}))}
            chosen={month}
            onPress={chosen => {
              onChoose(chosen);
              close();
            }}
          />
          <Button kind="outline" title={t('common.close')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
