import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {InstallRow} from '../install/InstallRow';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

export function ToolsCard(): ReactElement {
  const {navigate} = useNavigation();
  const {alone} = useSession();
  return (
    <Card>
      {!alone && (
        <>
          <Row
            testID="open-safety"
            icon="phonelink-lock"
            label={t('safety.title')}
            onPress={() => navigate('Safety')}
          />
          <Row
            testID="open-privacy"
            icon="lock"
            label={t('account.privacy.title')}
            onPress={() => navigate('Privacy')}
          />
        </>
      )}
      <Row
        testID="open-import"
        icon="file-download"
        label={t('files.import.title')}
        onPress={() => navigate('Import')}
      />
      <Row testID="open-export" icon="file-upload" label={t('files.export.title')} onPress={() => navigate('Export')} />
      <InstallRow />
    </Card>
  );
}
