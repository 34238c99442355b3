import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Text} from '../../components/display/Text';
import {ExportFirstButton} from '../../components/export/ExportFirstButton';
import {Card} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {useClient} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {t} from '../../i18n';

/** Wipes a phone that has no account. */
export function EraseScreen(): ReactElement {
  const client = useClient();
  const {confirm, showFailure} = useDialogs();
  const erase = async (): Promise<void> => {
    const question = {title: t('wayIn.alone.eraseQuestion'), message: t('wayIn.alone.eraseMessage')};
    if (await confirm({...question, action: t('wayIn.alone.eraseAction'), destructive: true})) {
      await client.signOut().catch(showFailure);
    }
  };
  return (
    <Screen title={t('wayIn.alone.eraseTitle')}>
      <Card>
        <Text>{t('wayIn.alone.eraseMessage')}</Text>
        <ExportFirstButton />
        <Button testID="erase" kind="danger" icon="delete-forever" title={t('wayIn.alone.erase')} onPress={erase} />
      </Card>
    </Screen>
  );
}
