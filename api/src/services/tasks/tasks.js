import { randomUUID } from 'node:crypto';
import { diff } from '@teamcase/domain/activity';
import { isArchived } from '@teamcase/domain/cases';
import { invalidField, Refusal } from '@teamcase/domain/errors';
import { authorise } from '@teamcase/domain/permissions';
import { initialValues } from '@teamcase/domain/recordFields';
import { completionTime, isOpenTask, MAX_TASKS_PER_CASE, TASK_FIELDS, taskErrors } from '@teamcase/domain/tasks';
import { now } from '../../db/scope.js';
import { lockParentCases, touchCase } from '../../models/case.js';
import { isAnythingSignedAround } from '../../models/signature.js';
import { renumberTasks, Task, taskExtent, taskPositions } from '../../models/task.js';
import { entriesOfEdit, recordActivities } from '../cases/activity.js';
import { linkableItemId } from '../checklists/answers.js';
import { requireUnsignedTask, settleTask } from '../checklists/signatureLocks.js';
import { findRepeat, lockCase, lockCaseOf, requireVersion } from '../cases/caseAccess.js';
import { announce } from '../common/changes.js';
import { authoriseMark } from '../handover/internalMarks.js';
import { isActiveMember, notInTeam, requireActiveMember } from '../team/members.js';
import { notifyOfTask } from '../notifications/occasions.js';

const NEW_TASK = initialValues(TASK_FIELDS);
const ACTIVITY = { ownTypes: { assigneeMemberId: 'task_assigned', status: 'task_status_changed' }, restType: 'task_updated' };
const SUMMARISED_FIELDS = ['status', 'dueDate', 'assigneeMemberId'];

const derivedFields = (task, caseRecord) => ({
  completedAt: completionTime(task, now()),
  pending: isOpenTask(task) && !isArchived(caseRecord),
  updatedAt: now(),
});
export const announceTask = ({ id, caseId }) => announce({ type: 'task', id, caseId });
export const aboutTask = (task) => ({ taskId: task.id, subject: task.title });

const entriesOf = (task, changes) => entriesOfEdit(changes, ACTIVITY, aboutTask(task));

function appendTasks(member, caseRecord, { count, lastPosition }, fieldsOfEach) {
  if (count + fieldsOfEach.length > MAX_TASKS_PER_CASE) throw taskErrors.tooManyTasks();

  touchCase(caseRecord.id, { tasksChanged: true });
  return fieldsOfEach.map(({ id = randomUUID(), ...fields }, index) => {
    const placed = { id, caseId: caseRecord.id, position: lastPosition + index + 1, createdBy: member.id, createdAt: now() };
    const values = Object.assign({}, NEW_TASK, fields, placed);
    const task = Task.insert(Object.assign(values, derivedFields(values, caseRecord)));
    const assignment = entriesOf(task, diff(NEW_TASK, { assigneeMemberId: task.assigneeMemberId }));
    recordActivities(member, task.caseId, [{ type: 'task_created', payload: aboutTask(task) }, ...assignment]);
    announceTask(task);
    notifyOfTask(member, task);
    return task;
  });
}

/** Adds tasks at the end of a locked case. The caller has checked permission, and that the assignees are in the team. */
export const addTasks = async (member, caseRecord, fieldsOfEach) => appendTasks(member, caseRecord, await taskExtent(caseRecord.id), fieldsOfEach);

export async function createTask(member, caseId, fields) {
  // Asked together, so that they share one round trip.
  const [caseRecord, earlier, extent, hasValidAssignee] = await Promise.all([
    lockCase(caseId),
    findRepeat(Task, fields.id, caseId),
    taskExtent(caseId),
    !fields.assigneeMemberId || isActiveMember(fields.assigneeMemberId),
  ]);
  if (earlier) return earlier;
  authorise(member, 'editCase', caseRecord);
  if (!hasValidAssignee) throw notInTeam('assigneeMemberId');
  if (fields.checklistItemId && !(await linkableItemId(member, caseRecord, fields.checklistItemId))) {
    throw invalidField('checklistItemId', 'This case has no such checklist item.');
  }
  return appendTasks(member, caseRecord, extent, [fields])[0];
}

/** Stores an edit to a task of a locked case, with all that follows from it. The caller has checked permission and version. */
export async function changeTask(member, caseRecord, before, values, { mayBeSigned = true } = {}) {
  const changes = diff(before, values);
  const concernsSignatures = mayBeSigned && (changes.title || changes.status);
  if (concernsSignatures) await requireUnsignedTask(before);
  if (changes.assigneeMemberId) await requireActiveMember('assigneeMemberId', values.assigneeMemberId);
  const wanted = { ...before, ...values };
  // A finished task keeps the name of someone who has left. Once reopened, it must not wait on them.
  if (isOpenTask(wanted) && !isOpenTask(before) && wanted.assigneeMemberId && !(await isActiveMember(wanted.assigneeMemberId))) {
    return changeTask(member, caseRecord, before, { ...values, assigneeMemberId: null });
  }

  const after = Task.update(before, { version: before.version + 1, ...values, ...derivedFields(wanted, caseRecord) });
  touchCase(after.caseId, { tasksChanged: SUMMARISED_FIELDS.some((field) => changes[field]) });
  recordActivities(member, after.caseId, entriesOf(after, changes));
  announceTask(after);
  notifyOfTask(member, after, before);
  if (concernsSignatures) await settleTask(after);
  return after;
}

export async function updateTask(member, taskId, { version, ...values }) {
  const [[caseRecord, task], mayBeSigned] = await Promise.all([lockCaseOf(Task, taskId), isAnythingSignedAround(taskId)]);
  authorise(member, 'editTask', caseRecord, task);
  requireVersion(task, version);
  authoriseMark(member, caseRecord, task, values);
  return changeTask(member, caseRecord, task, values, { mayBeSigned });
}

/** Each task is changed or refused by itself. A refusal comes before any write, so it leaves nothing behind. */
export async function updateTasks(member, { tasks, changes }) {
  const ids = tasks.map(({ id }) => id);
  await lockParentCases(Task, ids);
  await requireActiveMember('assigneeMemberId', changes.assigneeMemberId);
  const result = { updated: [], refused: [] };
  for (const { id, version, changes: ownChanges } of tasks) {
    try {
      result.updated.push(await updateTask(member, id, { ...changes, ...ownChanges, version }));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      result.refused.push({ id, code: error.code, message: error.message });
    }
  }
  return result;
}

export async function moveTask(member, taskId, { afterTaskId }) {
  const [caseRecord, task] = await lockCaseOf(Task, taskId);
  authorise(member, 'editCase', caseRecord);
  const others = (await taskPositions(task.caseId)).filter(({ id }) => id !== taskId);
  const place = others.findIndex(({ id }) => id === afterTaskId) + 1;
  if (afterTaskId && place === 0) throw invalidField('afterTaskId', 'The task to follow must be another task of the same case.');

  const lower = others[place - 1]?.position ?? (others[0]?.position ?? 0) - 2;
  const upper = others[place]?.position ?? lower + 2;
  const position = (lower + upper) / 2;
  // Halving runs out of digits after some fifty moves into one gap.
  if (lower < position && position < upper) Task.update(task, { position });
  else renumberTasks(others.map(({ id }) => id).toSpliced(place, 0, taskId));
  announceTask(task);
  return Task.get(taskId);
}
