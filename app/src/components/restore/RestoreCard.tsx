import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSession, useSnapshot} from '../../context/SessionContext';
import {useToday} from '../../context/TodayContext';
import {t} from '../../i18n';
import {isPaused} from '../../services/restore/pause';
import {formatInstant} from '../../utils/dates';
import {isAdmin} from '../../utils/people';
import {Button} from '../controls/Button';
import {ShowMore} from '../controls/ShowMore';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {GroupNews} from './GroupNews';
import {PauseNotice} from './PauseNotice';

export function RestoreCard(): ReactElement | null {
  const {store} = useSession();
  const {showFailure} = useDialogs();
  const navigation = useNavigation();
  const today = useToday();
  const {account, records, restore, queue} = useSnapshot(whole => whole);
  const paused = isPaused(account);
  if (!restore.unread && !paused) {
    return null;
  }
  const sent = restore.sentAgain.flatMap(id => records.get(id)?.rv ?? []);
  return (
    <Card testID="restored" icon="restore" title={t('restore.title')}>
      <Text>{t('restore.backup')}</Text>
      {restore.backupAt && <Row label={t('restore.backupAt')} value={formatInstant(restore.backupAt, today)} />}
      <GroupNews />
      {paused &&
        (isAdmin(account) ? (
          <Button title={t('restore.confirm.title')} onPress={() => navigation.navigate('Group')} />
        ) : (
          <PauseNotice />
        ))}
      {paused && (restore.unsettled || queue.length > 0) && <Text>{t('restore.waiting')}</Text>}
      {account.group && <Text tone="secondary">{t('restore.redo')}</Text>}
      {sent.length > 0 && <Text tone="secondary">{t('restore.sentAgain')}</Text>}
      <ShowMore items={sent}>{({id, alias}) => <Row key={id} testID="sent-again" label={alias} />}</ShowMore>
      {restore.unread && (
        <Button kind="outline" title={t('restore.done')} onPress={() => store.dismissRestore().catch(showFailure)} />
      )}
    </Card>
  );
}
