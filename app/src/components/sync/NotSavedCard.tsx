import type {ReactElement} from 'react';
import {useSnapshot} from '../../context/SessionContext';
import {t} from '../../i18n';
import {deletesToAskAbout} from '../../utils/notSaved';
import {ShowMore} from '../controls/ShowMore';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {NotSavedRow} from './NotSavedRow';

export function NotSavedCard(): ReactElement | null {
  const snapshot = useSnapshot(whole => whole);
  const asked = deletesToAskAbout(snapshot);
  const rows = snapshot.notSaved.filter(refused => !asked.includes(refused));
  return rows.length > 0 ? (
    <Card testID="not-saved" icon="error-outline" title={t('notSaved.title')}>
      <Text tone="secondary">{t('notSaved.hint')}</Text>
      <ShowMore items={rows}>{refused => <NotSavedRow key={refused.change.changeId} refused={refused} />}</ShowMore>
    </Card>
  ) : null;
}
