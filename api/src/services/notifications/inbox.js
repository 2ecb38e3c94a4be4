import { NO_DUE_DATE } from '@teamcase/domain/cases';
import { addDays, wallClock } from '@teamcase/domain/dates';
import { describeNotification, INBOX_DAYS, MOST_UNREAD, reminderKey, reminderMoment } from '@teamcase/domain/notifications';
import { inAccounts, now } from '../../db/scope.js';
import { Session } from '../../models/accounts.js';
import { Case } from '../../models/case.js';
import { countUnread, deleteNotificationsOlderThan, markRead, notificationsSince } from '../../models/notification.js';
import { readPrefs, writePref } from '../../models/notificationPrefs.js';
import { Organisation } from '../../models/organisation.js';
import { pendingTasks } from '../../models/task.js';
import { announce } from '../common/changes.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';
import { announceNotifications } from './occasions.js';
import { nameCase, presentNotification, stillNews, withSubjects } from './subjects.js';

const CURSOR = cursorOf(cursorParts.time, cursorParts.id);
const DAY_MS = 24 * 3600_000;
const ALERT_DAYS = 7;
const MOST_ALERTS = 100;
// iOS keeps 64 scheduled notifications for an app, and notifee 50 on Android.
const MOST_SCHEDULED = 50;

const daysAgo = (days) => new Date(now() - days * DAY_MS);

export async function listInbox(member, { cursor, limit }) {
  const rows = await notificationsSince(member.id, daysAgo(INBOX_DAYS), { after: readCursor(cursor, CURSOR), limit: limit + 1 });
  const { data, nextCursor } = toPage(rows, limit, (row) => [row.createdAt, row.id]);
  return { data: (await withSubjects(data)).map(presentNotification), nextCursor };
}

export const getUnread = async (member) => ({ count: await countUnread(member.id, daysAgo(INBOX_DAYS), MOST_UNREAD) });

export function readNotifications(member, which) {
  markRead(member.id, which);
  announceNotifications(member.id);
  return getUnread(member);
}

/** What a device alerts its person to, newest first: what happened since it signed in, but no task that is no longer theirs to do. */
export async function listNotifications(member, sessionId) {
  const session = await inAccounts(() => Session.get(sessionId));
  const rows = await notificationsSince(member.id, new Date(Math.max(session.createdAt, daysAgo(ALERT_DAYS))), { limit: MOST_ALERTS });
  return (await stillNews(rows)).map(presentNotification);
}

/** The member's next reminders, soonest first, for a phone to schedule. Today's are included even once their time has passed. */
export async function listUpcomingReminders(member) {
  const [{ timeZone }, prefs] = await Promise.all([Organisation.get(member.orgId), readPrefs(member.id)]);
  if (!prefs.dueTomorrow) return [];
  const today = wallClock(timeZone, now()).date;
  const tasks = await pendingTasks({ assigneeMemberId: member.id, dueAfter: today, dueBefore: NO_DUE_DATE, limit: MOST_SCHEDULED });
  const cases = await Case.findEach(tasks.map(({ caseId }) => caseId));
  return tasks.map((task) => ({
    key: reminderKey({ memberId: member.id, taskId: task.id, dueDate: task.dueDate }),
    at: reminderMoment(task.dueDate, timeZone),
    caseId: task.caseId,
    taskId: task.id,
    ...describeNotification('task_due', {
      task,
      dueDate: task.dueDate,
      today: addDays(task.dueDate, -1),
      caseName: nameCase(cases.get(task.caseId)),
    }),
  }));
}

export const getPrefs = (member) => readPrefs(member.id);

export function updatePrefs(member, changes) {
  for (const [pref, isOn] of Object.entries(changes)) writePref(member.id, pref, isOn);
  announce({ type: 'notificationPrefs', id: member.id, onlyFor: member.id });
  return readPrefs(member.id);
}

export const forgetOldNotifications = () => deleteNotificationsOlderThan(INBOX_DAYS * DAY_MS);
