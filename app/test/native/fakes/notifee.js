const {AuthorizationStatus, EventType} = require('@notifee/react-native/dist/types/Notification');
const {AndroidImportance} = require('@notifee/react-native/dist/types/NotificationAndroid');
const {AlarmType, TriggerType} = require('@notifee/react-native/dist/types/Trigger');
const validateTrigger = require('@notifee/react-native/dist/validators/validateTrigger').default;
const validate = require('@notifee/react-native/dist/validators/validateNotification').default;

/** The phone's side of notifications, for a test to set and to read. */
const phone = {
  reset() {
    // Android reports "denied" before the question has been asked, too.
    Object.assign(phone, {allowed: false, willAllow: true, timesAsked: 0, raised: [], tray: [], launchedBy: null});
    phone.triggers = new Map();
  },
  tap: () => phone.onEvent({type: EventType.PRESS, detail: {notification: phone.tray.pop()}}),
};
phone.reset();

const settings = async () => ({
  authorizationStatus: phone.allowed ? AuthorizationStatus.AUTHORIZED : AuthorizationStatus.DENIED,
});

const notifee = {
  getNotificationSettings: settings,
  requestPermission() {
    phone.timesAsked += 1;
    phone.allowed ||= phone.willAllow;
    return settings();
  },
  createChannel: async ({id}) => id,
  async displayNotification(notification) {
    validate(notification);
    phone.raised.push(notification);
    phone.tray.push(notification);
  },
  async createTriggerNotification(notification, trigger) {
    validate(notification);
    phone.triggers.set(notification.id, {...notification, at: validateTrigger(trigger).timestamp});
  },
  getTriggerNotificationIds: async () => [...phone.triggers.keys()],
  cancelTriggerNotifications: async ids => ids.forEach(id => phone.triggers.delete(id)),
  getDisplayedNotifications: async () => phone.tray,
  async cancelDisplayedNotifications(ids) {
    phone.tray = phone.tray.filter(({id}) => !ids.includes(id));
  },
  async getInitialNotification() {
    const notification = phone.launchedBy;
    phone.launchedBy = null;
    return notification && {notification};
  },
  onForegroundEvent() {},
  onBackgroundEvent(handler) {
    phone.onEvent = handler;
  },
  openNotificationSettings: jest.fn(),
};

module.exports = {
  __esModule: true,
  default: notifee,
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  phone,
};
