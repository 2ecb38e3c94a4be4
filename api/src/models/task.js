import { NO_DUE_DATE } from '@teamcase/domain/cases';
import { OPEN_TASK_STATUSES, TASK_FIELDS } from '@teamcase/domain/tasks';
import { DataTypes } from 'sequelize';
import { query, write } from '../db/scope.js';
import { all, empty, join, ofCase, ownRows, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';
import { searchedAs } from './searchBacklog.js';

const { BOOLEAN, DATE, DATEONLY, DOUBLE, INTEGER, TEXT, UUID } = DataTypes;

export const Task = defineTable('tasks', {
  onWrite: searchedAs('task'),
  fields: TASK_FIELDS,
  columns: {
    caseId: UUID,
    assigneeMemberId: UUID,
    dueDate: DATEONLY,
    status: TEXT,
    urgent: BOOLEAN,
    internal: BOOLEAN,
    position: DOUBLE,
    checklistItemId: UUID,
    pending: BOOLEAN,
    completedAt: DATE,
    createdBy: UUID,
    createdAt: DATE,
    updatedAt: DATE,
    version: INTEGER,
  },
  defaults: { version: 1 },
});

const inOrder = (caseId) => sql`"caseId" = ${caseId} ORDER BY position`;

export const tasksOfCase = (caseId) => Task.where(inOrder(caseId));
export const cachedTasksOfCase = (caseId) => Task.cachedWhere(inOrder(caseId));

/** How many tasks a case has, and the position of the last. */
export const taskExtent = async (caseId) =>
  (await query(sql`SELECT count(*)::int AS count, coalesce(max(position), 0) AS "lastPosition" FROM tasks WHERE ${ofCase(caseId)}`))[0];

/** `{ id, position }` of a case's tasks, in order. */
export const taskPositions = (caseId) => query(sql`SELECT id, position FROM tasks WHERE ${ofCase(caseId)} ORDER BY position`);

/** Numbers these tasks 1, 2, 3… */
export const renumberTasks = (ids) =>
  write(sql`UPDATE tasks SET position = array_position(${ids}::uuid[], id) WHERE ${ownRows()} AND id = ANY(${ids})`);

/** Takes a case's open tasks out of My Tasks and the reminders, or puts them back. */
export const setTasksPending = (caseId, pending) =>
  write(sql`UPDATE tasks SET pending = ${pending} WHERE ${ofCase(caseId)} AND status = ANY(${OPEN_TASK_STATUSES})`);

/** For `all`. `assigneeMemberId` is an id, null for unassigned, or undefined for everyone. */
export const taskConditions = ({ assigneeMemberId, urgent, undated, dueAfter, dueBefore }) => [
  assigneeMemberId === null && sql`"assigneeMemberId" IS NULL`,
  assigneeMemberId && sql`"assigneeMemberId" = ${assigneeMemberId}`,
  urgent && sql`urgent`,
  undated && sql`"dueOrder" = ${NO_DUE_DATE}`,
  dueAfter && sql`"dueOrder" > ${dueAfter}`,
  dueBefore && sql`"dueOrder" < ${dueBefore}`,
];

// `after` is `[dueOrder, createdAt, id]`.
function pendingInOrder({ after, limit = null, ...filter }) {
  const wanted = all(sql`pending`, ...taskConditions(filter), after && sql`("dueOrder", "createdAt", id) > (${join(after)})`);
  // The planner does not take IS NULL as fixing a column of the index, so the order has to name it.
  return sql`${wanted} ORDER BY ${filter.assigneeMemberId === null ? sql`"assigneeMemberId",` : empty} "dueOrder", "createdAt", id LIMIT ${limit}`;
}

/** Open tasks by due date. */
export const pendingTasks = (filter) => Task.cachedWhere(pendingInOrder(filter));

export const countPendingTasks = (today) =>
  query(sql`
    SELECT "assigneeMemberId", count(*)::int AS open, count(*) FILTER (WHERE "dueOrder" < ${today})::int AS overdue,
           count(*) FILTER (WHERE urgent)::int AS urgent, count(*) FILTER (WHERE "dueOrder" = ${NO_DUE_DATE})::int AS undated
    FROM tasks WHERE ${ownRows()} AND pending GROUP BY "assigneeMemberId"`);
