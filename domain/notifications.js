import * as z from 'zod';
import { boundedList } from './boundedList.js';
import { CASE_STATUS_LABELS } from './cases.js';
import { addDays, formatPlainDate, wallClock } from './dates.js';
import { flag, moment, oneOf, PAGE_SIZE, requiredText, uuid } from './fields.js';

export const REMINDER_TIME = '09:00';

export const INBOX_DAYS = 30;
export const MAIL_AFTER_MINUTES = 10;
/** The count of what is unread stops here. */
export const MOST_UNREAD = 100;

export const NOTIFICATION_PREF_LABELS = {
  assignedToMe: 'Assigned to me',
  dueTomorrow: 'Due tomorrow',
  caseStatusChange: 'Case status change',
  caseGivenToMe: 'Case given to me',
  mentions: 'Mentions',
  notes: 'Notes',
  findings: 'Findings',
  taskCompleted: 'Task completed',
  mail: 'E-mail when I miss something',
};
export const NOTIFICATION_PREFS = Object.keys(NOTIFICATION_PREF_LABELS);

export const notificationPrefsSchema = z
  .object(Object.fromEntries(NOTIFICATION_PREFS.map((name) => [name, flag(NOTIFICATION_PREF_LABELS[name])])))
  .partial();

export const markReadSchema = z
  .object({
    ids: boundedList(
      z.array(uuid('Id'), 'Ids must be a list.'),
      ({ length }) => length > PAGE_SIZE.max && `At most ${PAGE_SIZE.max} notifications can be named at once.`
    ),
    until: moment('Until'),
  })
  .partial()
  .refine(({ ids, until }) => ids || until, { path: ['ids'], error: 'Give ids, or until.' });

/** The rows as they stand once `ids`, and all up to the moment `until`, are read. */
export function withRead(rows, { ids = [], until = '' }) {
  const isMarked = ({ id, createdAt, readAt }) => !readAt && (ids.includes(id) || createdAt <= until);
  return rows.map((row) => (isMarked(row) ? { ...row, readAt: new Date().toISOString() } : row));
}

export const deviceTokenSchema = z.object({ pushToken: requiredText('Push token', 4096), platform: oneOf('Platform', ['ios', 'android']) });

/** The due date whose reminders are owed at this moment, or null before 09:00. */
export function dueDateToRemind(timeZone, at) {
  const { date, time } = wallClock(timeZone, at);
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

function dayOf(dueDate, today) {
  if (dueDate === today) return 'today';
  return dueDate === addDays(today, 1) ? 'tomorrow' : formatPlainDate(dueDate);
}

const countOfTasks = (count) => (count > 1 ? `${count} tasks` : 'a task');
const tasksIn = ({ task, count }) => (task ? `“${task.title}”` : countOfTasks(count));
const casesIn = ({ count }) => (count > 1 ? `${count} cases` : 'a case');

/**
 * Each kind with the toggle (`pref`) that silences it. When one act gives a person several kinds in one case, they get the first here
 * that they want. `mailed` words the kinds that go out by mail, and must quote nothing that a case holds.
 */
export const NOTIFICATION_KINDS = {
  work_handed_over: {
    pref: 'assignedToMe',
    title: ({ actor }) => `${actor}’s open work is now yours`,
    body: () => 'They are no longer in the team.',
    mailed: ({ actor }) => `${actor} left the team, and their open work is now yours`,
  },
  case_assigned: {
    pref: 'caseGivenToMe',
    title: ({ actor, count, urgent }) => `${actor} gave you ${urgent ? 'an urgent case' : casesIn({ count })}`,
    mailed: ({ actor, count }) => `${actor} gave you ${casesIn({ count })}`,
  },
  task_assigned: {
    pref: 'assignedToMe',
    title: (facts) => `${facts.actor} assigned you ${tasksIn(facts)}`,
    body: ({ task, caseName }) => (task?.dueDate ? `${caseName} · due ${formatPlainDate(task.dueDate)}` : caseName),
    mailed: ({ actor, count }) => `${actor} assigned you ${countOfTasks(count)}`,
  },
  mention: { pref: 'mentions', title: ({ actor }) => `${actor} mentioned you`, mailed: ({ actor }) => `${actor} mentioned you in a note` },
  note_added: { pref: 'notes', title: ({ actor, task }) => `${actor} added a note${task ? ` to “${task.title}”` : ''}` },
  finding: {
    pref: 'findings',
    title: ({ actor, item, count }) => `${actor} recorded ${count > 1 ? `${count} findings` : 'a finding'}${item ? `: ${item.label}` : ''}`,
  },
  case_status: { pref: 'caseStatusChange', title: (facts) => `${facts.actor} changed ${casesIn(facts)} to ${CASE_STATUS_LABELS[facts.status]}` },
  task_done: { pref: 'taskCompleted', title: (facts) => `${facts.actor} completed ${tasksIn(facts)}` },
  schedule_stuck: { pref: 'caseGivenToMe', title: () => 'A schedule of yours could not create its case', body: () => 'Repeating work says why.' },
  task_due: { pref: 'dueTomorrow', title: ({ task, dueDate, today }) => `Due ${dayOf(dueDate, today)}: ${task.title}` },
};

/** `{ title, body }` of a notification. */
export function describeNotification(type, facts) {
  const { title, body } = NOTIFICATION_KINDS[type];
  return { title: title(facts), body: body?.(facts) ?? facts.caseName ?? (facts.count > 1 ? 'In several cases' : 'The rest was taken back') };
}

/** What stands for a notification while another organisation is open. */
export const describeElsewhere = (organisationName, type) => ({
  title: `${type === 'task_due' ? 'A reminder' : 'Something new'} in ${organisationName}`,
  body: 'Open it to switch organisation.',
});
