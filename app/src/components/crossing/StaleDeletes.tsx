import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useRecord, useSession, useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {useWrite} from '../../hooks/useWrite';
import {t} from '../../i18n';
import type {RefusedChange} from '../../types';
import {enteredIn, nameChange} from '../../utils/describeChange';
import {deletesToAskAbout, newsFor} from '../../utils/notSaved';
import {Button} from '../controls/Button';
import {ShowMore} from '../controls/ShowMore';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {Entered} from '../sync/Entered';

function Question({refused: {change, rvId}}: {refused: RefusedChange}): ReactElement | null {
  const {store} = useSession();
  const {showFailure} = useDialogs();
  const write = useWrite();
  const today = useToday();
  const record = useRecord(rvId ?? undefined);
  if (!record) {
    return null;
  }
  const entity = change.entity as 'returnVisit' | 'visit' | 'interventionNote';
  const news = newsFor(change, record);
  const keep = (): Promise<void> => store.dismissRefused(change.changeId).catch(showFailure);
  const remove = async (): Promise<void> => {
    if (await write({op: 'delete', entity, id: change.id, fields: {}})) {
      await keep();
    }
  };
  return (
    <Card testID="stale-delete" icon="help-outline" title={t('crossing.staleDelete.title')}>
      <Text>{t(`crossing.staleDelete.${entity}`, {alias: record.rv.alias})}</Text>
      {news.length === 0 && <Row label={t('crossing.staleDelete.unspecified')} />}
      <ShowMore items={news}>
        {part => (
          <Row key={JSON.stringify(part)} label={nameChange(part)}>
            <Entered values={enteredIn(part, today)} />
          </Row>
        )}
      </ShowMore>
      <Button testID="keep-record" kind="outline" title={t('crossing.staleDelete.keep')} onPress={keep} />
      <Button testID="delete-anyway" kind="danger" title={t('crossing.staleDelete.delete')} onPress={remove} />
    </Card>
  );
}

/** Asks again about each delete that the server found stale: of one RV and what is under it, or of all. */
export function StaleDeletes({rvId}: {rvId?: string}): ReactElement[] {
  const notSaved = useSnapshot(snapshot => snapshot.notSaved);
  const records = useSnapshot(snapshot => snapshot.records);
  return deletesToAskAbout({notSaved, records})
    .filter(refused => rvId === undefined || refused.rvId === rvId)
    .map(refused => <Question key={refused.change.changeId} refused={refused} />);
}
