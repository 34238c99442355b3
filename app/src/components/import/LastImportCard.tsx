import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {undoImport} from '../../services/import/undo';
import type {ImportRun} from '../../types/imports';
import {formatInstant} from '../../utils/dates';
import {Button} from '../controls/Button';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

export function LastImportCard({run, justFinished}: {run: ImportRun; justFinished: boolean}): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const today = useToday();
  const {confirm, tell, showFailure} = useDialogs();

  const undo = async (): Promise<void> => {
    // Weeks later these are the user's list, and the file may be gone.
    const question = {
      title: t('files.import.undo'),
      message: t('files.import.undoMessage'),
      action: t('files.import.undo'),
    };
    if (!justFinished && !(await confirm({...question, destructive: true}))) {
      return;
    }
    const count = await undoImport(session);
    if (count !== undefined) {
      tell({title: t('files.import.undone'), message: count > 0 ? t('files.import.spared', {count}) : undefined});
    }
  };

  return (
    <Card
      testID="last-import"
      icon={justFinished ? 'check-circle-outline' : 'history'}
      title={t(justFinished ? 'files.import.done' : 'files.import.last')}>
      {!justFinished && <Text tone="secondary">{formatInstant(run.at, today)}</Text>}
      {run.finished ? (
        <>
          <Row label={t('files.import.people')} figure={run.people} />
          <Row label={t('files.import.visitsAdded')} figure={run.visits} />
        </>
      ) : (
        <Notice tone="warning" text={t('files.import.unfinished')} />
      )}
      {justFinished && (
        <Button
          testID="import-to-list"
          title={t('files.import.toList')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Visits', params: {view: 'list'}}, {pop: true})}
        />
      )}
      <Button
        testID="import-undo"
        kind="danger"
        icon="undo"
        title={t('files.import.undo')}
        onPress={() => undo().catch(showFailure)}
      />
    </Card>
  );
}
