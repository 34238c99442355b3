import type {ReactElement} from 'react';
import {useObservable} from '../../context/ClientContext';
import {t} from '../../i18n';
import {installPrompt} from '../../services/platform/install';
import {Row} from '../layout/Row';

export function InstallRow(): ReactElement | null {
  const prompt = useObservable(installPrompt);
  return prompt && <Row testID="install" icon="install-mobile" label={t('install.row')} onPress={prompt} />;
}
