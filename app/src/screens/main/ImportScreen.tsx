import {useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Notice} from '../../components/display/Notice';
import {ColumnsCard} from '../../components/import/ColumnsCard';
import {DateQuestions} from '../../components/import/DateQuestions';
import {LastImportCard} from '../../components/import/LastImportCard';
import {PreviewCards} from '../../components/import/PreviewCards';
import {ProgressCard} from '../../components/import/ProgressCard';
import {SourceCard} from '../../components/import/SourceCard';
import {Screen} from '../../components/layout/Screen';
import {OncePulled} from '../../components/sync/OncePulled';
import {useObservable} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {useImportPreview} from '../../hooks/useImportPreview';
import {usePostponeUpdate} from '../../hooks/usePostponeUpdate';
import {t} from '../../i18n';
import {newId} from '../../services';
import {runImport} from '../../services/import/run';

export function ImportScreen(): ReactElement {
  const session = useSession();
  const {tell} = useDialogs();
  const {last, progress} = useObservable(session.importLog);
  const file = useImportPreview();
  const [justFinished, setJustFinished] = useState(false);
  const {preview, reading, failure, choices} = file;
  const title = t('files.import.title');
  usePostponeUpdate(true);

  if (progress) {
    return (
      <Screen key="progress" title={title}>
        <ProgressCard {...progress} />
      </Screen>
    );
  }

  if (!preview) {
    const lastImport = last && <LastImportCard run={last} justFinished={justFinished} />;
    return (
      <Screen key="start" title={title}>
        {justFinished && lastImport}
        <OncePulled>
          <SourceCard file={file} quiet={justFinished && last !== null} />
        </OncePulled>
        {!justFinished && lastImport}
      </Screen>
    );
  }

  const {layout, counts} = preview;
  const confirm = async (): Promise<void> => {
    if (layout?.questions.some(({answer}) => !answer)) {
      return tell({title: t('files.import.answerFirst')});
    }
    await runImport(session, preview.people, new Date().toISOString(), newId);
    setJustFinished(true);
    file.close();
  };
  const footer = (
    <>
      {failure !== undefined && <Notice tone="error" text={failure} />}
      {counts.new + counts.visits > 0 && (
        <Button
          testID="import-confirm"
          icon="file-download"
          title={t('files.import.confirm')}
          busy={reading}
          onPress={() => confirm().catch(file.fail)}
        />
      )}
    </>
  );
  const columns = layout && <ColumnsCard layout={layout} choices={choices} onChange={file.choose} />;
  return (
    <Screen key="preview" title={title} footer={footer}>
      {layout && <DateQuestions questions={layout.questions} choices={choices} onChange={file.choose} />}
      <PreviewCards preview={preview}>{columns}</PreviewCards>
      <Button kind="outline" title={t('common.cancel')} onPress={file.close} />
    </Screen>
  );
}
