import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useSnapshot} from '../../context/SessionContext';
import {t} from '../../i18n';
import {ownedIn} from '../../utils/owned';
import {Button} from '../controls/Button';

/** Stands before whatever would remove the user's records for good. */
export function ExportFirstButton(): ReactElement | null {
  const navigation = useNavigation();
  const ownsAny = useSnapshot(snapshot => ownedIn(snapshot).length > 0);
  return ownsAny ? (
    <Button
      testID="export-first"
      icon="file-upload"
      title={t('files.export.first')}
      onPress={() => navigation.navigate('Export')}
    />
  ) : null;
}
