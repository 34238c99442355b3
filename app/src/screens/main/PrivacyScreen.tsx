import type {ReactElement} from 'react';
import {Text} from '../../components/display/Text';
import {Card} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {t} from '../../i18n';

const TOPICS = [
  ['visits', 'lock'],
  ['requests', 'swap-horiz'],
  ['you', 'person'],
  ['leaving', 'logout'],
  ['limits', 'info-outline'],
] as const;

export const PrivacyScreen = (): ReactElement => (
  <Screen title={t('account.privacy.title')}>
    {TOPICS.map(([topic, icon]) => (
      <Card key={topic} icon={icon} title={t(`account.privacy.${topic}.title`)}>
        <Text>{t(`account.privacy.${topic}.text`)}</Text>
      </Card>
    ))}
  </Screen>
);
