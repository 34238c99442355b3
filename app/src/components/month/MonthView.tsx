import {useIsFocused, useNavigation} from '@react-navigation/native';
import {addMonths, FIGURES, monthOf, type Month} from '@rvt/rules';
import {memo, useMemo, useState, type ReactElement} from 'react';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {useShareSync} from '../../hooks/useShareSync';
import {t} from '../../i18n';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {Row} from '../layout/Row';
import {MonthPill} from './MonthPill';
import {StageBars} from './StageBars';
import {StudiesChart} from './StudiesChart';
import {useTallies} from './useTallies';

const MONTHS_SHOWN = 6;

/** The chart turns back half a year at a time, so that choosing a bar never moves the bars. */
function firstShown(month: Month, latest: Month): Month {
  const first = addMonths(latest, 1 - MONTHS_SHOWN);
  return month >= first ? first : firstShown(month, addMonths(first, -1));
}

export const MonthView = memo(function MonthView(): ReactElement {
  useLanguage();
  const navigation = useNavigation();
  useShareSync(useIsFocused());
  const latest = monthOf(useToday());
  const [picked, setPicked] = useState(latest);
  // A change of zone can take the date back into the month before.
  const month = picked > latest ? latest : picked;
  const first = firstShown(month, latest);
  const months = useMemo(() => Array.from({length: MONTHS_SHOWN}, (_, index) => addMonths(first, index)), [first]);
  const tallies = useTallies(months);
  const figures = tallies[months.indexOf(month)];
  return (
    <>
      <Cluster>
        <MonthPill month={month} onChoose={setPicked} />
      </Cluster>
      <Card>
        {FIGURES.map(figure => (
          <Row
            key={figure}
            testID={`month-${figure}`}
            label={t(`month.figure.${figure}`)}
            figure={figures?.[figure].total}
            onPress={() => navigation.navigate('MonthPeople', {month, figure})}
          />
        ))}
      </Card>
      <StudiesChart
        bars={months.map((each, index) => ({month: each, count: tallies[index]?.studies.total ?? 0}))}
        chosen={month}
        onChoose={setPicked}
      />
      <StageBars />
    </>
  );
});
