import { pageQuerySchema } from '@teamcase/domain/fields';
import { deviceTokenSchema, markReadSchema, notificationPrefsSchema } from '@teamcase/domain/notifications';
import { Notification, Unread } from '../http/replySchemas.js';
import { route } from '../http/route.js';
import { registerDevice, unregisterDevice } from '../services/notifications/devices.js';
import {
  getPrefs,
  getUnread,
  listInbox,
  listNotifications,
  listUpcomingReminders,
  readNotifications,
  updatePrefs,
} from '../services/notifications/inbox.js';

export default [
  route(
    'GET /inbox',
    { summary: 'My notifications of the last 30 days, newest first', query: pageQuerySchema, paged: true, reply: Notification },
    ({ member, query }) => listInbox(member, query)
  ),
  route('GET /inbox/unread', { summary: 'How many of my notifications are unread', reply: Unread }, ({ member }) => getUnread(member)),
  route('POST /inbox/read', { summary: 'Mark notifications as read, on all my devices', body: markReadSchema, reply: Unread }, ({ member, body }) =>
    readNotifications(member, body)
  ),
  route('GET /notifications', { summary: 'My newest notifications since this session began' }, ({ member, caller }) =>
    listNotifications(member, caller.sessionId)
  ),
  route('GET /notifications/upcoming', { summary: 'My next reminders, for a phone to schedule' }, ({ member }) => listUpcomingReminders(member)),
  route('GET /notifications/prefs', { summary: 'My notification toggles' }, ({ member }) => getPrefs(member)),
  route('PATCH /notifications/prefs', { summary: 'Switch my notification toggles', body: notificationPrefsSchema }, ({ member, body }) =>
    updatePrefs(member, body)
  ),
  route('PUT /device-token', { summary: "Record this device's push token", body: deviceTokenSchema }, ({ member, caller, body }) =>
    registerDevice(member, caller.sessionId, body)
  ),
  route('DELETE /device-token', { summary: "Forget this device's push token" }, ({ member, caller }) => unregisterDevice(member, caller.sessionId)),
];
