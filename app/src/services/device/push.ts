import notifee, {AuthorizationStatus, EventType, type Event, type NotificationSettings} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {reportError} from './crashReports';
import type {LocalPushChannel} from './pushTypes';

const CHANNEL_ID = 'inbox';

let listener: (() => void) | null = null;
/** A tap can start the app, long before there is a screen to open. */
let tapWaiting = false;

function tapped(): void {
  tapWaiting = listener === null;
  listener?.();
}

async function onEvent({type}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    tapped();
  }
}

/** Called once, before any component, because Android delivers a tap to an app that has no screen yet. */
export function listenForTaps(): void {
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}

const allows = ({authorizationStatus}: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const pushChannel: LocalPushChannel | null = {
  register: async () => (allows(await notifee.requestPermission()) ? 'local' : null),

  onMessage(callback) {
    listener = callback;
    if (tapWaiting) {
      tapped();
    }
    notifee.getInitialNotification().then(initial => initial && tapped(), reportError);
    return () => {
      listener = null;
    };
  },

  isAllowed: async () => allows(await notifee.getNotificationSettings()),

  async raise(notice, category) {
    await notifee.createChannel({id: CHANNEL_ID, name: category});
    await notifee.displayNotification({
      ...notice,
      android: {channelId: CHANNEL_ID, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
    });
  },

  async withdrawAllBut(ids) {
    const shown = await notifee.getDisplayedNotifications();
    const stale = shown.flatMap(({id}) => (id && !ids.includes(id) ? id : []));
    await notifee.cancelDisplayedNotifications(stale);
  },

  openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
};
