import type {ReactElement} from 'react';
import {t} from '../../i18n';
import type {ImportProgress} from '../../types/imports';
import {ProgressBar} from '../display/ProgressBar';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

export function ProgressCard({work, done, total}: ImportProgress): ReactElement {
  const title = t(`files.import.${work}`);
  return (
    <Card testID="import-progress" title={title}>
      <ProgressBar label={title} done={done} total={total} />
      {total > 0 && <Text tone="secondary">{t('files.import.progress', {done, total})}</Text>}
    </Card>
  );
}
