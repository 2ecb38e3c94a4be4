import * as z from 'zod';
import { CASE_STATUS_LABELS } from './cases.js';
import { addDays, formatPlainDate, wallClock } from './dates.js';
import { flag, oneOf, requiredText } from './fields.js';

export const REMINDER_TIME = '09:00';

export const NOTIFICATION_PREF_LABELS = { assignedToMe: 'Assigned to me', dueTomorrow: 'Due tomorrow', caseStatusChange: 'Case status change' };
export const NOTIFICATION_PREFS = Object.keys(NOTIFICATION_PREF_LABELS);

export const notificationPrefsSchema = z
  .object(Object.fromEntries(NOTIFICATION_PREFS.map((name) => [name, flag(NOTIFICATION_PREF_LABELS[name])])))
  .partial();

export const deviceTokenSchema = z.object({ pushToken: requiredText('Push token', 4096), platform: oneOf('Platform', ['ios', 'android']) });

/** The due date whose reminders are owed at this moment, or null before 09:00. */
export function dueDateToRemind(timeZone, moment) {
  const { date, time } = wallClock(timeZone, moment);
  return time >= REMINDER_TIME ? addDays(date, 1) : null;
}

const asIfUtc = ({ date, time }) => Date.parse(`${date}T${time}:00Z`);

/** The moment at which the clocks of a time zone show 09:00 on the day before `dueDate`. */
export function reminderMoment(dueDate, timeZone) {
  const wanted = asIfUtc({ date: addDays(dueDate, -1), time: REMINDER_TIME });
  const correct = (guess) => guess + wanted - asIfUtc(wallClock(timeZone, guess));
  // Twice, because the first guess may lie on the other side of a change to or from summer time.
  return new Date(correct(correct(wanted)));
}

/** The same for the server's reminder and the one that a phone schedules, so that a device can show just one of them. */
export const reminderKey = ({ memberId, taskId, dueDate }) => `due/${memberId}/${taskId}/${dueDate}`;

const WORDING = {
  task_assigned: ({ actor, task, caseName }) => ({
    title: `${actor} assigned you “${task.title}”`,
    body: task.dueDate ? `${caseName} · due ${formatPlainDate(task.dueDate)}` : caseName,
  }),
  task_due: ({ task, caseName, today }) => ({ title: `Due ${task.dueDate === today ? 'today' : 'tomorrow'}: ${task.title}`, body: caseName }),
  case_status: ({ actor, caseName, status }) => ({ title: `${actor} changed a case to ${CASE_STATUS_LABELS[status]}`, body: caseName }),
  work_handed_over: ({ actor }) => ({ title: `${actor}’s open work is now yours`, body: 'They are no longer in the team.' }),
};

/** `{ title, body }` of a notification. */
export const describeNotification = (type, facts) => WORDING[type](facts);
