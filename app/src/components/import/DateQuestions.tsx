import type {ReactElement} from 'react';
import {t} from '../../i18n';
import type {DateQuestion} from '../../services/import/sheet/dateColumns';
import type {DateOrder} from '../../services/import/sheet/dates';
import type {SheetChoices} from '../../services/import/sheet/table';
import {formatDay} from '../../utils/dates';
import {Choices} from '../controls/Choices';
import {Card} from '../layout/Card';

const ORDERS = ['dayFirst', 'monthFirst'] as const;

interface Props {
  questions: DateQuestion[];
  choices: SheetChoices;
  onChange: (choices: SheetChoices) => void;
}

export function DateQuestions({questions, choices, onChange}: Props): ReactElement[] {
  // One sheet seldom mixes the orders, so an answer stands for the questions that have none yet.
  const answer = (index: number, order: DateOrder): void => {
    const presumed = Object.fromEntries(questions.map(question => [question.index, order]));
    onChange({...choices, dateOrders: {...presumed, ...choices.dateOrders, [index]: order}});
  };
  return questions.map(({index, heading, text, days}) => {
    const title = t('files.import.whichDate', {column: heading, text});
    return (
      <Card key={index} icon="help-outline" title={title}>
        <Choices<DateOrder | null>
          label={title}
          options={ORDERS.map(value => ({value, label: formatDay(days[value], '')}))}
          chosen={choices.dateOrders?.[index] ?? null}
          onPress={order => answer(index, order!)}
        />
      </Card>
    );
  });
}
