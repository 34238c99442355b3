import {addDays, type Day} from '@rvt/rules';
import type {ReactElement, ReactNode} from 'react';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {Button} from '../controls/Button';
import {Dialog} from '../dialog/Dialog';
import {Cluster} from '../layout/Cluster';
import {MonthCalendar} from './MonthCalendar';

const QUICK_CHOICES = [
  ['today', 0],
  ['yesterday', -1],
  ['tomorrow', 1],
  ['inAWeek', 7],
  ['inTwoWeeks', 14],
] as const;

export const quickDays = (today: Day, min?: Day, max?: Day): {title: string; date: Day}[] =>
  QUICK_CHOICES.map(([name, days]) => ({title: t(`rv.pickDay.${name}`), date: addDays(today, days)})).filter(
    ({date}) => date >= (min ?? date) && date <= (max ?? date),
  );

interface Props {
  title: string;
  chosen: Day | null;
  min?: Day;
  max?: Day;
  onChoose: (day: Day) => void;
  /** Offers "No date". */
  onClear?: () => void;
  /** Called after a choice too. */
  onClose: () => void;
  /** Above the days. */
  children?: ReactNode;
}

export function DayDialog({title, chosen, min, max, onChoose, onClear, onClose, children}: Props): ReactElement {
  const choose = (day: Day): void => {
    onClose();
    onChoose(day);
  };
  const clear = (): void => {
    onClose();
    onClear?.();
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <Cluster>
          {onClear && <Button kind="outline" grow title={t('common.day.none')} onPress={clear} />}
          <Button kind="outline" grow title={t(children ? 'common.close' : 'common.cancel')} onPress={onClose} />
        </Cluster>
      }>
      {children}
      <Cluster>
        {quickDays(useToday(), min, max).map(quick => (
          <Button key={quick.date} kind="outline" grow title={quick.title} onPress={() => choose(quick.date)} />
        ))}
      </Cluster>
      <MonthCalendar chosen={chosen} min={min} max={max} onChoose={choose} />
    </Dialog>
  );
}
