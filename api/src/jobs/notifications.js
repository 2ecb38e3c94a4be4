import { wakeDevices } from '../services/notifications/devices.js';
import { forgetOldNotifications } from '../services/notifications/inbox.js';
import { INBOX_MAIL_JOB, queueInboxMails, sendInboxMail } from '../services/notifications/mail.js';
import { sendDueReminders } from '../services/notifications/reminders.js';

export default [
  { name: 'send-due-reminders', everySeconds: 30, run: sendDueReminders },
  { name: 'wake-devices', everySeconds: 5, run: wakeDevices },
  { name: 'queue-inbox-mails', everySeconds: 30, run: queueInboxMails },
  // The pause doubles from about 2 seconds, so the last try comes after some hours.
  { name: INBOX_MAIL_JOB, run: sendInboxMail, options: { retryLimit: 12, retryDelay: 2 } },
  { name: 'forget-old-notifications', everySeconds: 3600, run: forgetOldNotifications },
];
