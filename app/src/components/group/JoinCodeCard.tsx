import type {ReactElement} from 'react';
import {Share, StyleSheet} from 'react-native';
import {useServerUrl} from '../../context/ClientContext';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {t, tPlain} from '../../i18n';
import {linkOf, spacedCode} from '../../services/invitation';
import {textSize} from '../../theme';
import {Button} from '../controls/Button';
import {OnlineButton} from '../controls/OnlineButton';
import {useCopy} from '../controls/useCopy';
import {Announcer} from '../display/Announcer';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {Cluster} from '../layout/Cluster';
import {QrCode} from './QrCode';

export function JoinCodeCard({code}: {code: string}): ReactElement {
  const {online} = useSession();
  const {confirm} = useDialogs();
  const link = linkOf({serverUrl: useServerUrl(), joinCode: code});
  const [copied, copy] = useCopy(link);
  // Many browsers on a computer cannot share. Closing the sheet also rejects, and asks for nothing.
  const share = (): Promise<unknown> =>
    Share.share({message: tPlain('wayIn.card.message', {link})}).catch(
      (error: Error) => error.name === 'AbortError' || copy(),
    );
  const renew = async (): Promise<void> => {
    const question = {title: t('group.code.renewTitle'), message: t('group.code.renewMessage')};
    if (await confirm({...question, action: t('group.code.renew')})) {
      await online.renewJoinCode();
    }
  };
  return (
    <Card icon="person-add" title={t('wayIn.card.title')}>
      <Text tone="secondary">{t('wayIn.card.hint')}</Text>
      <QrCode text={link} label={t('wayIn.card.qr')} />
      <Cluster>
        <Button
          testID="share-invitation"
          kind="outline"
          grow
          icon="share"
          title={t('wayIn.card.share')}
          onPress={share}
        />
        <Button
          testID="copy-invitation"
          kind="outline"
          grow
          icon={copied ? 'check' : 'content-copy'}
          title={t(copied ? 'wayIn.card.copied' : 'wayIn.card.copy')}
          onPress={copy}
        />
      </Cluster>
      {copied && <Announcer text={t('wayIn.card.copied')} />}
      <Text tone="secondary" style={styles.label}>
        {t('group.code.title')}
      </Text>
      <Text testID="join-code" selectable variant="title" style={styles.code}>
        {spacedCode(code)}
      </Text>
      <OnlineButton kind="outline" icon="autorenew" title={t('group.code.renew')} onPress={renew} />
    </Card>
  );
}

const styles = StyleSheet.create({
  label: {textAlign: 'center'},
  code: {fontSize: textSize(28), letterSpacing: 3, textAlign: 'center'},
});
