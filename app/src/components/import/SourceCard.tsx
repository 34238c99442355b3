import {Input} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ImportPreview} from '../../hooks/useImportPreview';
import {t} from '../../i18n';
import {templateFile} from '../../services/export/csv';
import {shareFile} from '../../services/files/shareFile';
import {Button} from '../controls/Button';
import {Fact} from '../display/Fact';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

/** `quiet` leaves the screen's one filled button to another card. */
export function SourceCard({file, quiet}: {file: ImportPreview; quiet: boolean}): ReactElement {
  const [pasted, setPasted] = useState<string>();
  return (
    <>
      <Card>
        <Text>{t('files.import.intro')}</Text>
        <Fact icon="table-chart" text={t('files.import.sheets')} />
        <Fact icon="smartphone" text={t('files.import.witnessWork')} />
        <Fact icon="restore" text={t('files.import.own')} />
        {file.failure !== undefined && <Notice tone="error" text={file.failure} />}
        <Button
          testID="import-choose"
          kind={quiet || pasted !== undefined ? 'outline' : 'primary'}
          icon="folder-open"
          title={t(file.reading ? 'files.import.reading' : 'files.import.choose')}
          busy={file.reading}
          onPress={file.openFile}
        />
      </Card>
      <Card>
        {pasted === undefined ? (
          <Button kind="outline" icon="content-paste" title={t('files.import.paste')} onPress={() => setPasted('')} />
        ) : (
          <>
            <Text variant="strong">{t('files.import.pasteLabel')}</Text>
            <Input
              testID="import-paste"
              aria-label={t('files.import.pasteLabel')}
              multiline
              autoFocus
              autoCorrect={false}
              autoComplete="off"
              value={pasted}
              onChangeText={setPasted}
              inputStyle={styles.cells}
            />
            <Button title={t('files.import.preview')} busy={file.reading} onPress={() => file.openText(pasted)} />
          </>
        )}
        <Button
          kind="outline"
          icon="grid-on"
          title={t('files.import.template')}
          onPress={() => shareFile(templateFile()).catch(file.fail)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cells: {height: 140, verticalAlign: 'top'},
});
