// What `createCase` does for one case, in a few statements for a whole batch. Nobody is notified.
import { randomUUID } from 'node:crypto';
import { CASE_STATUSES, isArchived } from '@teamcase/domain/cases';
import { firstTaskOf, isOpenTask } from '@teamcase/domain/tasks';
import { now } from '../../db/scope.js';
import { appendActivities } from '../../models/activityEntry.js';
import { Case, recountTasks, shiftTally } from '../../models/case.js';
import { siteIdOf } from '../../models/caseFacts.js';
import { noteRevised } from '../../models/caseRevision.js';
import { updateSearchOfCases } from '../../models/searchBacklog.js';
import { Task } from '../../models/task.js';
import { announce } from '../common/changes.js';
import { aboutTask, announceTask } from '../tasks/tasks.js';

function caseOf({ rowKey: _rowKey, writtenKey: _writtenKey, dueDate: _dueDate, ...row }, createdBy, refNumber) {
  const createdAt = row.createdAt ?? now();
  const statusBeforeArchive = isArchived(row) ? (row.closedAt ? 'closed' : 'open') : null;
  // Old work stays below the team's present work in the list.
  const times = { createdAt, updatedAt: row.closedAt ?? createdAt };
  return { ...row, ...times, id: randomUUID(), refNumber, createdBy, statusBeforeArchive, siteId: siteIdOf(row.locationText) };
}

function taskOf(caseRecord, dueDate) {
  const { id: caseId, createdBy, createdAt, updatedAt, closedAt, statusBeforeArchive, status } = caseRecord;
  const task = firstTaskOf({ ...caseRecord, status: statusBeforeArchive ?? status }, dueDate);
  const pending = isOpenTask(task) && !isArchived(caseRecord);
  return { ...task, id: randomUUID(), caseId, position: 1, pending, completedAt: closedAt, createdBy, createdAt, updatedAt };
}

/** Returns the ids of the cases. The caller holds `lockNextRefNumber`, and has checked the values and the owners. */
export function addCases(memberId, firstRefNumber, rows) {
  const cases = Case.insertMany(rows.map((row, index) => caseOf(row, memberId, firstRefNumber + index)));
  const tasks = Task.insertMany(rows.flatMap(({ dueDate }, index) => (dueDate ? taskOf(cases[index], dueDate) : [])));
  const entries = [
    ...cases.map(({ id, title }) => ({ id: randomUUID(), caseId: id, type: 'case_created', payload: { subject: title } })),
    ...tasks.map((task) => ({ id: randomUUID(), caseId: task.caseId, type: 'task_created', payload: aboutTask(task) })),
  ];
  appendActivities(memberId, entries, 'import');
  updateSearchOfCases(cases.map(({ refNumber }) => refNumber));
  for (const to of CASE_STATUSES) shiftTally(cases.at(-1), { to, count: cases.filter(({ status }) => status === to).length });

  for (const { id } of cases) {
    noteRevised(id);
    announce({ type: 'case', id, caseId: id });
  }
  for (const task of tasks) {
    recountTasks(task.caseId);
    announceTask(task);
  }
  return cases.map(({ id }) => id);
}
