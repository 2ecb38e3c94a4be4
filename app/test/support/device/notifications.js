// The phone's notification centre, behind notifee's own mock.
import { Platform } from 'react-native';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native/jest-mock.js';
import dayjs from 'dayjs';

export * from '@notifee/react-native/jest-mock.js';

const listeners = new Set();

export const notificationCentre = {
  /** Everything that was ever shown, in order. */
  shown: [],
  scheduled: new Map(),
  isAllowed: true,
  /** Android keeps answering with it for as long as the app's window lives. */
  launchedBy: null,
  /** The time of a scheduled notification has come. */
  fire(id) {
    this.shown.push(this.scheduled.get(id).notification);
    this.scheduled.delete(id);
  },
  /** Android forgets a stopped app's alarms, and notifee goes on listing them. */
  forceStop() {
    this.scheduled.forEach((entry) => (entry.firesAt = () => null));
  },
  tap: (notification) => listeners.forEach((listener) => listener({ type: EventType.PRESS, detail: { notification } })),
  reset() {
    Object.assign(this, { shown: [], scheduled: new Map(), isAllowed: true, launchedBy: null });
  },
};

/** Returns a function that tells when a trigger will fire, or null if it may not on time. */
function arm({ timestamp, alarmManager }) {
  // iOS is given the time on the phone's clock, with no zone.
  const onTheClock = dayjs(timestamp).format('YYYY-MM-DDTHH:mm:ss');
  if (Platform.OS === 'ios') return () => Date.parse(onTheClock);
  // Doze holds back WorkManager and plain alarms, and the exact ones are dropped without a permission.
  return () => (alarmManager?.type === AlarmType.SET_AND_ALLOW_WHILE_IDLE ? timestamp : null);
}

const settings = async () => ({ authorizationStatus: notificationCentre.isAllowed ? AuthorizationStatus.AUTHORIZED : AuthorizationStatus.DENIED });

export default {
  ...notifee,
  getNotificationSettings: settings,
  requestPermission: settings,
  getInitialNotification: async () => notificationCentre.launchedBy && { notification: notificationCentre.launchedBy },
  onForegroundEvent: (listener) => listeners.add(listener),
  displayNotification: async (notification) => notificationCentre.shown.push(notification),
  async createTriggerNotification(notification, trigger) {
    notificationCentre.scheduled.set(notification.id, { notification, firesAt: arm(validateTrigger(trigger)) });
  },
  getTriggerNotificationIds: async () => [...notificationCentre.scheduled.keys()],
  cancelTriggerNotification: async (id) => notificationCentre.scheduled.delete(id),
  cancelAllNotifications: jest.fn(async () => notificationCentre.scheduled.clear()),
};
