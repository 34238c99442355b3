import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {installsByHand} from '../../services/platform/install';
import {Button} from '../controls/Button';
import {Notice} from '../display/Notice';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

export function AloneCard(): ReactElement {
  const {navigate} = useNavigation();
  return (
    <Card icon="smartphone" title={t('wayIn.alone.title')}>
      <Text>{t('wayIn.alone.risk')}</Text>
      {installsByHand && <Notice tone="warning" text={t('wayIn.alone.safari')} />}
      <Button testID="open-sign-in" icon="login" title={t('wayIn.alone.signIn')} onPress={() => navigate('SignIn')} />
    </Card>
  );
}
