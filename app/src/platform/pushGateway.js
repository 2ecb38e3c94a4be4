// The PushGateway: `register`, `onMessage` and `unregister`, plus what it takes to post notifications locally. No vendor is used, so it
// has no token and registers nothing remotely. See docs/notifications.md.
import notifee, { AlarmType, AndroidImportance, AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { ignore } from '../utils/ignore';

const CHANNEL = { id: 'work', name: 'Tasks and cases', importance: AndroidImportance.HIGH };

let handleMessage = null;
// A tap can start the app, and then arrives before anything listens.
let waitingMessage = null;

function onTap(notification) {
  const message = { ...notification.data, opened: true };
  if (handleMessage) handleMessage(message);
  else waitingMessage = message;
}

const onEvent = async ({ type, detail }) => type === EventType.PRESS && onTap(detail.notification);
// notifee needs this one as soon as the bundle loads, even when Android starts it without a screen.
notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent(onEvent);

// Android reads titles and bodies as HTML.
const asText = (text) => (Platform.OS === 'android' ? text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`) : text);

const toNotifee = ({ key, title, body, target }) => ({
  id: key,
  title: asText(title),
  body: asText(body),
  data: target,
  android: { channelId: CHANNEL.id, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  ios: { sound: 'default' },
});

const toTrigger = ({ at }) => ({
  type: TriggerType.TIMESTAMP,
  timestamp: Date.parse(at),
  // Android's Doze holds back notifee's default for hours, and the exact kinds need a permission.
  alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
});

const toPermission = ({ authorizationStatus: status }) => (status >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied');

export const pushGateway = {
  /** A vendor's address for this device. */
  getToken: async () => null,

  async register() {
    await notifee.createChannel(CHANNEL);
    await notifee.requestPermission();
  },

  /** `handler` gets the notification's `target` with `opened`, which means a tap. Returns a function that stops it. */
  onMessage(handler) {
    handleMessage = handler;
    if (waitingMessage) handler(waitingMessage);
    waitingMessage = null;
    // iOS reports the tap that started the app as an event. Android must be asked, and only once: it would keep answering.
    if (Platform.OS === 'android') notifee.getInitialNotification().then((initial) => initial && onTap(initial.notification), ignore);
    return () => (handleMessage = null);
  },

  /** Removes all that is shown or scheduled. */
  unregister: () => notifee.cancelAllNotifications(),

  /** 'granted', 'denied' (`askPermission` may change that) or 'blocked' (it cannot). */
  getPermission: async () => toPermission(await notifee.getNotificationSettings()),

  async askPermission() {
    if (toPermission(await notifee.requestPermission()) !== 'granted') await Linking.openSettings();
  },

  post: (notification) => notifee.displayNotification(toNotifee(notification)),

  canSchedule: true,
  /** The keys of what is scheduled and has not been shown yet. */
  getScheduled: () => notifee.getTriggerNotificationIds(),
  /** Replaces what was scheduled under the same key. `at` must lie in the future. */
  schedule: (reminder) => notifee.createTriggerNotification(toNotifee(reminder), toTrigger(reminder)),
  cancel: (key) => notifee.cancelTriggerNotification(key),
};
