import {useEffect, useState, type ReactElement} from 'react';
import {useClient, useObservable} from '../../context/ClientContext';
import {usePreference} from '../../hooks/usePreference';
import {t} from '../../i18n';
import {askToNotify, hasAsked} from '../../services/device/announce';
import {reportError} from '../../services/device/crashReports';
import {pushChannel} from '../../services/device/push';
import {REMINDERS_SETTING} from '../../services/device/reminders';
import {foreground} from '../../services/platform/foreground';
import {Button} from '../controls/Button';
import {Checkbox} from '../controls/Checkbox';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';

/** A phone's settings have no switch for an app that has never asked, so this asks first. */
export function NotificationSettings(): ReactElement | null {
  const {preferences} = useClient();
  useObservable(preferences);
  const asked = hasAsked(preferences);
  const [reminds, setReminds] = usePreference(preferences, REMINDERS_SETTING, true);
  const [allowed, setAllowed] = useState<boolean>();

  useEffect(() => {
    const refresh = (): void => void pushChannel?.isAllowed().then(setAllowed, reportError);
    refresh();
    return foreground.subscribe(refresh);
  }, [asked]);

  const channel = pushChannel;
  if (!channel || allowed === undefined) {
    return null;
  }
  const state = allowed ? 'on' : asked ? 'refused' : 'off';
  return (
    <Card title={t('device.notifications.title')} icon="notifications-none">
      <Text tone="secondary">{t(`device.notifications.${state}`)}</Text>
      {state === 'on' && <Checkbox label={t('door.reminders.setting')} checked={reminds} onChange={setReminds} />}
      {state === 'off' && (
        <Button
          kind="outline"
          title={t('device.notifications.turnOn')}
          onPress={() => askToNotify(channel, preferences).catch(reportError)}
        />
      )}
      {state === 'refused' && (
        <Button kind="outline" title={t('device.notifications.openSettings')} onPress={channel.openSettings} />
      )}
    </Card>
  );
}
