import { formatRefCode, NO_DUE_DATE } from '@teamcase/domain/cases';
import { wallClock } from '@teamcase/domain/dates';
import { describeNotification, reminderKey, reminderMoment } from '@teamcase/domain/notifications';
import { inAccounts, now } from '../../db/scope.js';
import { Session } from '../../models/accounts.js';
import { Case } from '../../models/case.js';
import { Member } from '../../models/member.js';
import { deleteNotificationsOlderThan, notificationsSince } from '../../models/notification.js';
import { readPrefs, writePref } from '../../models/notificationPrefs.js';
import { Organisation } from '../../models/organisation.js';
import { pendingTasks, Task } from '../../models/task.js';
import { announceNotifications } from './occasions.js';

const KEPT_MS = 7 * 24 * 3600_000;
const MOST_LISTED = 100;
// iOS keeps 64 scheduled notifications for an app, and notifee 50 on Android.
const MOST_SCHEDULED = 50;

const idsIn = (records, field) => records.map((record) => record[field]);

const nameCase = ({ refNumber, title }) => `${formatRefCode(refNumber)} ${title}`;

function stillHolds({ memberId, caseId, taskId, dueDate }, { caseRecord, task, today }) {
  if (caseId && !caseRecord) return false;
  if (taskId && !(task?.pending && task.assigneeMemberId === memberId)) return false;
  return !dueDate || (task.dueDate === dueDate && dueDate >= today);
}

/** Newest first. A device gets what happened since it signed in, but not news of a task that is no longer this person's to do. */
export async function listNotifications(member, sessionId) {
  const session = await inAccounts(() => Session.get(sessionId));
  const since = new Date(Math.max(session.createdAt, now() - KEPT_MS));
  const rows = await notificationsSince(member.id, since, MOST_LISTED);
  const [{ timeZone }, cases, tasks, actors] = await Promise.all([
    Organisation.get(member.orgId),
    Case.findEach(idsIn(rows, 'caseId')),
    Task.findEach(idsIn(rows, 'taskId')),
    Member.findEach(idsIn(rows, 'actorMemberId')),
  ]);
  const today = wallClock(timeZone, now()).date;

  return rows.flatMap((row) => {
    const { id, type, caseId, taskId, status, createdAt } = row;
    const [caseRecord, task] = [cases.get(caseId), tasks.get(taskId)];
    if (!stillHolds(row, { caseRecord, task, today })) return [];
    const facts = { actor: actors.get(row.actorMemberId)?.displayName, caseName: caseRecord && nameCase(caseRecord), task, status, today };
    return { id, key: type === 'task_due' ? reminderKey(row) : id, type, caseId, taskId, createdAt, ...describeNotification(type, facts) };
  });
}

/** The member's next reminders, soonest first, for a phone to schedule. Today's are included even once their time has passed. */
export async function listUpcomingReminders(member) {
  const [{ timeZone }, prefs] = await Promise.all([Organisation.get(member.orgId), readPrefs(member.id)]);
  if (!prefs.dueTomorrow) return [];
  const today = wallClock(timeZone, now()).date;
  const tasks = await pendingTasks({ assigneeMemberId: member.id, dueAfter: today, dueBefore: NO_DUE_DATE, limit: MOST_SCHEDULED });
  const cases = await Case.findEach(idsIn(tasks, 'caseId'));
  return tasks.map((task) => ({
    key: reminderKey({ memberId: member.id, taskId: task.id, dueDate: task.dueDate }),
    at: reminderMoment(task.dueDate, timeZone),
    caseId: task.caseId,
    taskId: task.id,
    ...describeNotification('task_due', { task, caseName: nameCase(cases.get(task.caseId)) }),
  }));
}

export const getPrefs = (member) => readPrefs(member.id);

export function updatePrefs(member, changes) {
  for (const [pref, isOn] of Object.entries(changes)) writePref(member.id, pref, isOn);
  announceNotifications(member.id);
  return readPrefs(member.id);
}

export const forgetOldNotifications = () => deleteNotificationsOlderThan(KEPT_MS);
