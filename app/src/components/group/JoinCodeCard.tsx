import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useDialogs} from '../../context/DialogContext';
import {useSession} from '../../context/SessionContext';
import {t} from '../../i18n';
import {textSize} from '../../theme';
import {OnlineButton} from '../controls/OnlineButton';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

export function JoinCodeCard({code}: {code: string}): ReactElement {
  const {online} = useSession();
  const {confirm} = useDialogs();
  const renew = async (): Promise<void> => {
    const question = {title: t('group.code.renewTitle'), message: t('group.code.renewMessage')};
    if (await confirm({...question, action: t('group.code.renew')})) {
      await online.renewJoinCode();
    }
  };
  return (
    <Card icon="vpn-key" title={t('group.code.title')}>
      <Text testID="join-code" selectable variant="title" style={styles.code}>
        {`${code.slice(0, 4)} ${code.slice(4)}`}
      </Text>
      <Text tone="secondary">{t('group.code.hint')}</Text>
      <OnlineButton kind="outline" icon="autorenew" title={t('group.code.renew')} onPress={renew} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {fontSize: textSize(28), letterSpacing: 3, textAlign: 'center'},
});
