import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSession, useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {wordProblem} from '../../services/explain';
import {aliasIn, enteredIn, nameChange} from '../../utils/describeChange';
import {Button} from '../controls/Button';
import {ShowMore} from '../controls/ShowMore';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

export function NotSavedCard(): ReactElement | null {
  const {store} = useSession();
  const {confirm, showFailure} = useDialogs();
  const today = useToday();
  const notSaved = useSnapshot(snapshot => snapshot.notSaved);
  const records = useSnapshot(snapshot => snapshot.records);
  if (notSaved.length === 0) {
    return null;
  }
  const dismiss = async (changeId: string): Promise<void> => {
    const sure = await confirm({
      title: t('sync.notSaved.dismissTitle'),
      message: t('sync.notSaved.dismissMessage'),
      action: t('sync.notSaved.dismiss'),
      destructive: true,
    });
    if (sure) {
      await store.dismissRefused(changeId).catch(showFailure);
    }
  };
  return (
    <Card testID="not-saved" icon="error-outline" title={t('sync.notSaved.title')}>
      <Text tone="secondary">{t('sync.notSaved.hint')}</Text>
      <ShowMore items={notSaved}>
        {({change, problem}) => (
          <Row key={change.changeId} label={nameChange(change)} value={aliasIn(change, records)}>
            <Text tone="error">{wordProblem(problem)}</Text>
            {enteredIn(change, today).map(([label, value]) => (
              <Text key={label} selectable>
                <Text tone="secondary">{label}: </Text>
                {value}
              </Text>
            ))}
            <Button kind="outline" title={t('sync.notSaved.dismiss')} onPress={() => dismiss(change.changeId)} />
          </Row>
        )}
      </ShowMore>
    </Card>
  );
}
