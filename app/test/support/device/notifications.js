// The phone's notification centre, behind notifee's own mock.
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native/jest-mock.js';

export * from '@notifee/react-native/jest-mock.js';

const listeners = new Set();

export const notificationCentre = {
  /** Everything that was ever shown, in order. */
  shown: [],
  scheduled: new Map(),
  isAllowed: true,
  launchedBy: null,
  /** The time of a scheduled notification has come. */
  fire(id) {
    this.shown.push(this.scheduled.get(id).notification);
    this.scheduled.delete(id);
  },
  tap: (notification) => listeners.forEach((listener) => listener({ type: EventType.PRESS, detail: { notification } })),
  reset() {
    Object.assign(this, { shown: [], scheduled: new Map(), isAllowed: true, launchedBy: null });
  },
};

const settings = async () => ({ authorizationStatus: notificationCentre.isAllowed ? AuthorizationStatus.AUTHORIZED : AuthorizationStatus.DENIED });

export default {
  ...notifee,
  getNotificationSettings: settings,
  requestPermission: settings,
  getInitialNotification: async () => notificationCentre.launchedBy && { notification: notificationCentre.launchedBy },
  onForegroundEvent: (listener) => listeners.add(listener),
  displayNotification: async (notification) => notificationCentre.shown.push(notification),
  async createTriggerNotification(notification, trigger) {
    if (trigger.timestamp <= Date.now()) throw new Error("'trigger.timestamp' date must be in the future.");
    notificationCentre.scheduled.set(notification.id, { notification, trigger });
  },
  getTriggerNotificationIds: async () => [...notificationCentre.scheduled.keys()],
  cancelTriggerNotification: async (id) => notificationCentre.scheduled.delete(id),
  cancelAllNotifications: jest.fn(async () => notificationCentre.scheduled.clear()),
};
