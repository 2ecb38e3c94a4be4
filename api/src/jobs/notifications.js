import { wakeDevices } from '../services/notifications/devices.js';
import { forgetOldNotifications } from '../services/notifications/inbox.js';
import { sendDueReminders } from '../services/notifications/reminders.js';

export default [
  { name: 'send-due-reminders', everySeconds: 30, run: sendDueReminders },
  { name: 'wake-devices', everySeconds: 5, run: wakeDevices },
  { name: 'forget-old-notifications', everySeconds: 3600, run: forgetOldNotifications },
];
