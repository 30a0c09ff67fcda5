import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const EVENT = 'app.notifee.notification-event';
const DISPLAYED = 1;
const INEXACT_TYPES = [0, 1];
/** Android drops what an app posts beyond its limit, and notifee still reports a delivery. */
const MOST_DISPLAYED = Platform.OS === 'android' ? 24 : Infinity;

export const EVENTS = { dismissed: 0, press: 1, delivered: 3, triggerCreated: 7 };

/** The phone beneath notifee's real JavaScript, with the native side's awkward ways. */
export const phone = {
  reset() {
    const isAndroid = Platform.OS === 'android';
    Object.assign(phone, {
      authorization: isAndroid ? 0 : -1,
      grants: true,
      exactAlarms: 1,
      isInForeground: true,
      launchedBy: null,
      stored: new Map(),
      channels: new Map(),
      displayed: [],
    });
    library.default.emitter.removeAllListeners(EVENT);
  },
  async send(type, notification) {
    const event = { type, detail: { notification } };
    if (phone.isInForeground) DeviceEventEmitter.emit(EVENT, event);
    else if (Platform.OS === 'android') await headlessTasks.get(EVENT)()(event);
    else if (type !== EVENTS.delivered) DeviceEventEmitter.emit(`${EVENT}-background`, event);
  },
  async ringAlarms() {
    for (const [id, { notification, trigger, isArmed }] of phone.stored) {
      if (!isArmed || trigger.timestamp > Date.now()) continue;
      phone.stored.delete(id);
      if (phone.displayed.length < MOST_DISPLAYED) phone.displayed.push(notification);
      await phone.send(EVENTS.delivered, notification);
    }
  },
};

const settings = async () => ({
  authorizationStatus: phone.authorization,
  android: { alarm: phone.exactAlarms },
});
const cancelTriggers = async ids => ids.forEach(id => phone.stored.delete(id));
const cancelDisplayed = async ids => {
  phone.displayed = phone.displayed.filter(({ id }) => ![ids].flat().includes(id));
};

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  requestPermission() {
    phone.authorization = Number(phone.grants);
    return settings();
  },
  setNotificationCategories: async () => {},
  // A channel keeps the sound that it was first made with.
  createChannels: async channels =>
    channels.forEach(made => phone.channels.set(made.id, phone.channels.get(made.id) ?? made)),
  getChannels: async () => [...phone.channels.values()],
  async createTriggerNotification(notification, trigger) {
    // An exact alarm without the permission is stored and listed, but never set.
    const isArmed = !!phone.exactAlarms || INEXACT_TYPES.includes(trigger.alarmManager.type);
    phone.stored.set(notification.id, { notification, trigger, isArmed });
    await phone.send(EVENTS.triggerCreated, notification);
  },
  getTriggerNotificationIds: async () => [...phone.stored.keys()],
  // Cancelling everything resolves before it is done.
  cancelTriggerNotifications: async () => void setTimeout(() => phone.stored.clear(), 50),
  cancelTriggerNotificationsWithIds: cancelTriggers,
  getDisplayedNotifications: async () => phone.displayed.map(({ id }) => ({ id })),
  cancelDisplayedNotification: cancelDisplayed,
  cancelAllNotificationsWithIds: (ids, type) =>
    (type === DISPLAYED ? cancelDisplayed : cancelTriggers)(ids),
  getInitialNotification: async () => phone.launchedBy && { notification: phone.launchedBy },
  openAlarmPermissionSettings: jest.fn(async () => {}),
  openNotificationSettings: jest.fn(async () => {}),
};

const registrations = jest.spyOn(AppRegistry, 'registerHeadlessTask');

export const library = jest.requireActual('@notifee/react-native');

const headlessTasks = new Map(registrations.mock.calls);
