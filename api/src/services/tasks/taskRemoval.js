import { authorise } from '@teamcase/domain/permissions';
import { isOpenTask, MAX_TASKS_PER_CASE, taskErrors } from '@teamcase/domain/tasks';
import { touchCase } from '../../models/case.js';
import { markContents } from '../../models/internalMarks.js';
import { renumberTasks, Task, taskPositions } from '../../models/task.js';
import { attachAgain, detachFromTask } from '../../models/trash.js';
import { recordActivity } from '../cases/activity.js';
import { lockCaseOf } from '../cases/caseAccess.js';
import { requireUnsignedTask, settleTask } from '../checklists/signatureLocks.js';
import { announce } from '../common/changes.js';
import { isInternal } from '../handover/internalMarks.js';
import { isActiveMember } from '../team/members.js';
import { moveToTrash } from '../trash/moveToTrash.js';
import { aboutTask, announceTask, changeTask } from './tasks.js';

function logRemoval(member, task, type) {
  touchCase(task.caseId, { tasksChanged: true });
  recordActivity(member, task.caseId, type, aboutTask(task));
  announceTask(task);
  for (const attachment of ['media', 'note']) announce({ type: attachment, id: task.id, caseId: task.caseId });
}

/** What was attached to the task stays in its case. */
export async function deleteTask(member, taskId) {
  const [caseRecord, task] = await lockCaseOf(Task, taskId);
  authorise(member, 'deleteTask', caseRecord, task);
  await requireUnsignedTask(task);
  if (await isInternal(task)) markContents(task.caseId, 'taskId', [taskId]);
  Task.update(task, { pending: false });
  moveToTrash(member, 'task', [{ record: task, name: task.title, attached: await detachFromTask(taskId) }]);
  logRemoval(member, task, 'task_deleted');
  return task;
}

/** Unassigns those of a locked case's tasks that would otherwise wait on someone who has left. */
export async function freeFromLeavers(member, caseRecord, tasks) {
  for (const task of tasks.filter(isOpenTask)) {
    if (task.assigneeMemberId && !(await isActiveMember(task.assigneeMemberId)))
      await changeTask(member, caseRecord, task, { assigneeMemberId: null });
  }
}

export async function reviveTask(member, caseRecord, found, { attached }) {
  const placed = await taskPositions(found.caseId);
  if (placed.length > MAX_TASKS_PER_CASE) throw taskErrors.tooManyTasks();
  // Another task may have taken its place.
  const others = placed.filter(({ id }) => id !== found.id);
  const place = others.findIndex(({ position }) => position === found.position);
  if (place >= 0) renumberTasks(others.toSpliced(place, 0, found).map(({ id }) => id));

  const task = Task.update(found, { pending: isOpenTask(found) });
  attachAgain(task, attached);
  logRemoval(member, task, 'task_restored');
  await freeFromLeavers(member, caseRecord, [task]);
  await settleTask(task);
}
