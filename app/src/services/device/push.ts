import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import type {Event, Notification, NotificationSettings} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {reportError} from './crashReports';
import {REMINDER_PREFIX, type LocalPushChannel, type Notice} from './pushTypes';

/** Notifee refuses a time that has passed by the moment it looks. */
const SOONEST_MS = 2_000;

let listener: ((noticeId: string) => void) | null = null;
/** A tap can start the app, long before there is a screen to open. */
let tapWaiting: Notification | null = null;

function tapped(notification: Notification): void {
  tapWaiting = listener ? null : notification;
  listener?.(notification.id ?? '');
}

async function onEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    tapped(detail.notification ?? {});
  }
}

/** Called once, before any component, because Android delivers a tap to an app that has no screen yet. */
export function listenForTaps(): void {
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}

const allows = ({authorizationStatus}: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const inChannel = (channelId: string, {id, title, body}: Notice): Notification => ({
  id,
  title,
  body,
  android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
});

const isReminder = (id: string): boolean => id.startsWith(REMINDER_PREFIX);

const shownIds = async (): Promise<string[]> => (await notifee.getDisplayedNotifications()).flatMap(({id}) => id ?? []);

export const pushChannel: LocalPushChannel | null = {
  register: async () => (allows(await notifee.requestPermission()) ? 'local' : null),

  onMessage(callback) {
    listener = callback;
    if (tapWaiting) {
      tapped(tapWaiting);
    }
    notifee.getInitialNotification().then(initial => initial && tapped(initial.notification), reportError);
    return () => {
      listener = null;
    };
  },

  isAllowed: async () => allows(await notifee.getNotificationSettings()),

  async raise(notice, category) {
    const channelId = await notifee.createChannel({id: 'inbox', name: category});
    await notifee.displayNotification(inChannel(channelId, notice));
  },

  async withdrawAllBut(ids) {
    await notifee.cancelDisplayedNotifications((await shownIds()).filter(id => !isReminder(id) && !ids.includes(id)));
  },

  async setReminders(reminders, category) {
    const wanted = new Set(reminders.map(({id}) => id));
    const isStale = (id: string): boolean => isReminder(id) && !wanted.has(id);
    await notifee.cancelDisplayedNotifications((await shownIds()).filter(isStale));
    await notifee.cancelTriggerNotifications((await notifee.getTriggerNotificationIds()).filter(isStale));
    const channelId = await notifee.createChannel({
      id: 'reminders',
      name: category,
      importance: AndroidImportance.HIGH,
    });
    // An exact alarm would need a permission that the user has to find in Android's settings.
    const alarmManager = {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE};
    for (const reminder of reminders) {
      if (reminder.at > Date.now() + SOONEST_MS) {
        const trigger = {type: TriggerType.TIMESTAMP, timestamp: reminder.at, alarmManager} as const;
        await notifee.createTriggerNotification(inChannel(channelId, reminder), trigger);
      }
    }
  },

  openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
};
