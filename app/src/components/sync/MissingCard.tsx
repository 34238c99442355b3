import type {ReactElement} from 'react';
import {useDialogs} from '../../context/DialogContext';
import {useSession, useSnapshot} from '../../context/SessionContext';
import {t} from '../../i18n';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

/** Offers a restored server the records that it lacks. */
export function MissingCard(): ReactElement | null {
  const {store} = useSession();
  const {confirm, showFailure} = useDialogs();
  const count = useSnapshot(snapshot => snapshot.missingOnServer);
  if (count === 0) {
    return null;
  }
  const discard = async (): Promise<void> => {
    const sure = await confirm({
      title: t('sync.missing.discardTitle'),
      message: t('sync.missing.discardMessage'),
      action: t('sync.missing.discard'),
      destructive: true,
    });
    if (sure) {
      await store.discardMissing().catch(showFailure);
    }
  };
  return (
    <Card icon="restore" title={t('sync.missing.title')}>
      <Text>{t('sync.missing.message', {count})}</Text>
      <Button title={t('sync.missing.resend')} onPress={() => store.resendMissing().catch(showFailure)} />
      <Button kind="danger" title={t('sync.missing.discard')} onPress={discard} />
    </Card>
  );
}
