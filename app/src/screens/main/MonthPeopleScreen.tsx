import {sortRecords} from '@rvt/rules';
import sumBy from 'lodash/sumBy';
import {useMemo, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {ShowMore} from '../../components/controls/ShowMore';
import {Text} from '../../components/display/Text';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import {useTallies} from '../../components/month/useTallies';
import {useDialogs} from '../../context/DialogContext';
import {useAccount, useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useUndo} from '../../context/UndoContext';
import {t} from '../../i18n';
import type {ScreenOf} from '../../navigation/types';
import {stopCounting} from '../../services/keptShares';
import {formatMonth} from '../../utils/dates';
import {isMine, isOverseer} from '../../utils/people';
import {formatNumber, spokenLanguage} from '../../utils/words';

/** The people behind one of a month's figures. */
export function MonthPeopleScreen({navigation, route}: ScreenOf<'MonthPeople'>): ReactElement {
  const {month, figure} = route.params;
  const account = useAccount();
  const today = useToday();
  const {confirm, showFailure} = useDialogs();
  const {preferences} = useSession();
  const {withdraw} = useUndo();
  const [figures] = useTallies(useMemo(() => [month], [month]));
  const {total = 0, kept = [], people = []} = figures?.[figure] ?? {};
  // A loan can end while the phone is offline and still has the record.
  const inSight = people.filter(({record}) => isOverseer(account) || isMine(record.rv, account.me.id));
  const named = sortRecords(
    inSight.map(({record, count}) => ({...record, count})),
    'name',
    today,
    spokenLanguage(),
  );
  const gone = total - sumBy(named, 'count');

  const drop = async (): Promise<void> => {
    const question = {title: t('month.drop.title'), message: t('month.drop.message'), action: t('month.drop.action')};
    if (await confirm({...question, destructive: true})) {
      // A deletion waits for as long as its Undo is offered, and the server must hear of it first.
      withdraw();
      await stopCounting(preferences, {keys: kept, month, figure}).catch(showFailure);
    }
  };
  return (
    <Screen title={t(`month.figure.${figure}`)}>
      <Card testID="month-people" title={t('month.total', {month: formatMonth(month), total: formatNumber(total)})}>
        <Text variant="small" tone="secondary">
          {t(`month.meaning.${figure}`)}
        </Text>
        <ShowMore items={named}>
          {({rv, count}) => (
            <Row
              key={rv.id}
              label={rv.alias}
              value={figure === 'notHome' ? t('month.times', {count}) : (rv.area ?? undefined)}
              onPress={() => navigation.navigate('RvDetail', {rvId: rv.id})}
            />
          )}
        </ShowMore>
        {gone > 0 && <Row testID="month-gone" label={t('month.gone')} figure={gone} />}
        {kept.length > 0 && <Button kind="plain" title={t('month.drop.action')} onPress={drop} />}
      </Card>
    </Screen>
  );
}
