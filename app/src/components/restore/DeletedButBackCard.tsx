import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSession, useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import type {Deletion} from '../../types/restore';
import {formatDay} from '../../utils/dates';
import {Button} from '../controls/Button';
import {ShowMore} from '../controls/ShowMore';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

export function DeletedButBackCard(): ReactElement | null {
  const {store} = useSession();
  const {showFailure} = useDialogs();
  const today = useToday();
  const back = useSnapshot(({restore}) => restore.back);
  const records = useSnapshot(snapshot => snapshot.records);
  if (back.length === 0) {
    return null;
  }
  const rowOf = ({id, rvId}: Deletion): ReactElement => {
    const {rv, visits} = records.get(rvId)!;
    const visit = visits.find(row => row.id === id);
    const detail = visit && t('restore.back.visit', {day: formatDay(visit.visitedAt, today)});
    return <Row key={id} label={rv.alias} value={detail} />;
  };
  const deleteAll = (): Promise<void> =>
    store.write(...back.map(({entity, id}) => ({op: 'delete' as const, entity, id, fields: {}})));
  const count = back.length;
  return (
    <Card testID="deleted-but-back" icon="delete" title={t('restore.back.title')}>
      <Text>{t('restore.back.message')}</Text>
      <ShowMore items={back}>{rowOf}</ShowMore>
      <Button kind="danger" title={t('restore.back.delete', {count})} onPress={() => deleteAll().catch(showFailure)} />
      <Button
        kind="outline"
        title={t('restore.back.keep', {count})}
        onPress={() => store.keepUndeleted().catch(showFailure)}
      />
    </Card>
  );
}
