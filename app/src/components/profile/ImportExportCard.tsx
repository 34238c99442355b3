import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

export function ImportExportCard(): ReactElement {
  const {navigate} = useNavigation();
  return (
    <Card>
      <Row
        testID="open-import"
        icon="file-download"
        label={t('files.import.title')}
        onPress={() => navigate('Import')}
      />
      <Row testID="open-export" icon="file-upload" label={t('files.export.title')} onPress={() => navigate('Export')} />
    </Card>
  );
}
