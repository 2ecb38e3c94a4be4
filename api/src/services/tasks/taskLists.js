import { formatRefCode, NO_DUE_DATE } from '@teamcase/domain/cases';
import { cachedCases, Case } from '../../models/case.js';
import { Member } from '../../models/member.js';
import { cachedTasksOfCase, countPendingTasks, pendingTasks, Task } from '../../models/task.js';
import { cursorOf, cursorParts, readCursor, toPage } from '../common/paging.js';

const CURSOR = cursorOf(cursorParts.date, cursorParts.time, cursorParts.id);

export const getTask = (taskId) => Task.get(taskId);

export const listCaseTasks = async (caseId) => (await Promise.all([Case.get(caseId), cachedTasksOfCase(caseId)]))[1];

export const teamWorkload = ({ today }) => countPendingTasks(today);

export async function resolveAssignee(member, assignee) {
  const named = { me: member.id, none: null, any: undefined };
  return assignee in named ? named[assignee] : (await Member.get(assignee)).id;
}

/** What a task in a list says of its case. */
export function caseOfTask({ id, refNumber, title, locationText, ownerMemberId, status }) {
  return { id, refCode: formatRefCode(refNumber), title, locationText, ownerMemberId, status };
}

/** Open tasks across cases, soonest first, each with what a list needs to know of its case. */
export async function listOpenTasks(member, { assignee, urgent, undated, dueBefore, cursor, limit }) {
  const after = readCursor(cursor, CURSOR);
  const tasks = await pendingTasks({
    assigneeMemberId: await resolveAssignee(member, assignee),
    urgent,
    undated,
    dueBefore,
    after,
    limit: limit + 1,
  });
  return withTheirCases(toPage(tasks, limit, (task) => [task.dueDate ?? NO_DUE_DATE, task.createdAt, task.id]));
}

export async function withTheirCases(page) {
  const cases = await cachedCases(page.data.map((task) => task.caseId));
  const summaries = new Map(cases.map((caseRecord) => [caseRecord.id, caseOfTask(caseRecord)]));
  return { ...page, extrasOf: (task) => ({ case: summaries.get(task.caseId) }) };
}
