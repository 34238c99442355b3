import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Choices} from '../../components/controls/Choices';
import {CrossedCard} from '../../components/crossing/CrossedCard';
import {Fact} from '../../components/display/Fact';
import {Text} from '../../components/display/Text';
import {Card} from '../../components/layout/Card';
import {Row} from '../../components/layout/Row';
import {TabScreen} from '../../components/layout/TabScreen';
import {AccountButtons} from '../../components/profile/AccountButtons';
import {AloneCard} from '../../components/profile/AloneCard';
import {ToolsCard} from '../../components/profile/ToolsCard';
import {LanguageCard} from '../../components/profile/LanguageCard';
import {NotificationSettings} from '../../components/profile/NotificationSettings';
import {useServerUrl} from '../../context/ClientContext';
import {useAccount, useSession} from '../../context/SessionContext';
import {useAppearance} from '../../context/ThemeContext';
import {t} from '../../i18n';
import {fixedServerUrl} from '../../services';
import type {Account} from '../../types';
import {crossingsOn} from '../../utils/crossings';
import {languageName} from '../../utils/languages';
import {describeTimes} from '../../utils/week';
import {formatList} from '../../utils/words';

const APPEARANCES = ['system', 'light', 'dark'] as const;

const groupWords = ({me, group}: Account): string =>
  me.membership === 'pending' ? t('account.profile.waiting') : (group?.name ?? t('account.profile.noGroup'));

function MemberCards(): ReactElement {
  const {navigate} = useNavigation();
  const account = useAccount();
  const serverUrl = useServerUrl();
  const {me} = account;
  const times = describeTimes(account.availabilitySlots);
  return (
    <>
      <Card title={me.displayName}>
        <Fact icon="mail-outline" label={t('account.signIn.email')} text={me.email} />
        {fixedServerUrl === null && <Fact icon="dns" label={t('account.signIn.server')} text={serverUrl} />}
        <Fact icon="home" label={t('account.field.homeArea')} text={me.homeArea} />
        <Fact icon="translate" label={t('account.field.languages')} text={formatList(me.languages.map(languageName))} />
        <Button kind="outline" icon="edit" title={t('account.profile.edit')} onPress={() => navigate('ProfileForm')} />
      </Card>
      <CrossedCard crossings={crossingsOn('user', me)} />
      <Card>
        <Row
          testID="open-group"
          icon="groups"
          label={t('account.profile.group')}
          value={groupWords(account)}
          onPress={() => navigate('Group')}
        />
        <Row
          testID="open-availability"
          icon="date-range"
          label={t('account.profile.availability')}
          value={times.length === 0 ? t('account.profile.notSet') : undefined}
          onPress={() => navigate('Availability')}>
          {times.length > 0 && (
            <Text variant="small" tone="secondary">
              {times.join('\n')}
            </Text>
          )}
        </Row>
      </Card>
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const {navigate} = useNavigation();
  const {alone} = useSession();
  const [appearance, setAppearance] = useAppearance();
  return (
    <TabScreen title={t('account.profile.title')}>
      {alone ? <AloneCard /> : <MemberCards />}
      <ToolsCard />
      <Card title={t('account.profile.appearance')} icon="dark-mode">
        <Choices
          label={t('account.profile.appearance')}
          options={APPEARANCES.map(value => ({value, label: t(`account.profile.scheme.${value}`)}))}
          chosen={appearance}
          onPress={setAppearance}
        />
      </Card>
      <LanguageCard />
      <NotificationSettings />
      {alone ? (
        <Button
          testID="open-erase"
          kind="danger"
          icon="delete-forever"
          title={t('wayIn.alone.eraseTitle')}
          onPress={() => navigate('Erase')}
        />
      ) : (
        <AccountButtons />
      )}
    </TabScreen>
  );
}
