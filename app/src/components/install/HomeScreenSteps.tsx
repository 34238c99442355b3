import type {ReactElement} from 'react';
import {t} from '../../i18n';
import {spacedCode} from '../../services/invitation';
import {installsByHand} from '../../services/platform/install';
import {Fact} from '../display/Fact';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

/** Shown before anything is stored, since neither a link nor what Safari holds follows the app to the Home Screen. */
export function HomeScreenSteps({joinCode}: {joinCode?: string}): ReactElement | null {
  return installsByHand ? (
    <Card testID="home-screen-steps" title={t('install.homeScreen.title')}>
      <Text>{t('install.homeScreen.why')}</Text>
      <Fact icon="ios-share" text={t('install.homeScreen.share')} />
      <Fact icon="add-box" text={t('install.homeScreen.add')} />
      <Fact icon="touch-app" text={t('install.homeScreen.open')} />
      {joinCode && <Fact icon="vpn-key" text={t('install.homeScreen.joinCode', {code: spacedCode(joinCode)})} />}
    </Card>
  ) : null;
}
