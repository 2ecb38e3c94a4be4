import { DataTypes } from 'sequelize';
import { currentScope, query, queryColumn, write } from '../db/scope.js';
import { defineTable } from '../db/table.js';

const { BOOLEAN, DATE, DATEONLY, DOUBLE, INTEGER, TEXT, UUID } = DataTypes;

export const Task = defineTable('tasks', {
  columns: {
    caseId: UUID,
    assigneeMemberId: UUID,
    dueDate: DATEONLY,
    status: TEXT,
    urgent: BOOLEAN,
    position: DOUBLE,
    checklistItemId: UUID,
    pending: BOOLEAN,
    completedAt: DATE,
    createdBy: UUID,
    createdAt: DATE,
    updatedAt: DATE,
    version: INTEGER,
  },
  sealed: ['title', 'notes'],
});

const OF_CASE = '"orgId" = $1 AND "caseId" = $2';

const IN_ORDER = '"caseId" = $2 ORDER BY position';

export const tasksOfCase = (caseId) => Task.select(IN_ORDER, [caseId]);
export const listTasksOfCase = (caseId) => Task.list(IN_ORDER, [caseId]);

/** How many tasks a case has, and the position of the last. */
export async function taskExtent(caseId) {
  const sql = `SELECT count(*)::int AS count, coalesce(max(position), 0) AS "lastPosition" FROM tasks WHERE ${OF_CASE}`;
  return (await query(sql, [currentScope().orgId, caseId]))[0];
}

/** `{ id, position }` of a case's tasks, in order. */
export const taskPositions = (caseId) => query(`SELECT id, position FROM tasks WHERE ${OF_CASE} ORDER BY position`, [currentScope().orgId, caseId]);

/** Numbers these tasks 1, 2, 3… */
export const renumberTasks = (ids) =>
  write('UPDATE tasks SET position = array_position($2::uuid[], id) WHERE "orgId" = $1 AND id = ANY($2)', [currentScope().orgId, ids]);

/** Takes a case's open tasks out of My Tasks and the reminders, or puts them back. */
export const setTasksPending = (caseId, pending) =>
  write(`UPDATE tasks SET pending = $3 WHERE ${OF_CASE} AND status IN ('todo', 'in_progress')`, [currentScope().orgId, caseId, pending]);

// `assigneeMemberId` is an id, null for unassigned, or undefined for all; `after` is `[dueOrder, createdAt, id]`.
function pendingInOrder({ assigneeMemberId, urgent, dueBefore, after, limit }) {
  const values = [];
  const bind = (value) => `$${values.push(value) + 1}`;
  const conditions = [
    'pending',
    assigneeMemberId === null && '"assigneeMemberId" IS NULL',
    assigneeMemberId && `"assigneeMemberId" = ${bind(assigneeMemberId)}`,
    urgent && 'urgent',
    dueBefore && `"dueOrder" < ${bind(dueBefore)}`,
    after && `("dueOrder", "createdAt", id) > (${after.map(bind).join(', ')})`,
  ];
  // The planner does not take IS NULL as fixing a column of the index, so the order has to name it.
  const order = `${assigneeMemberId === null ? '"assigneeMemberId", ' : ''}"dueOrder", "createdAt", id`;
  return [`${conditions.filter(Boolean).join(' AND ')} ORDER BY ${order} LIMIT ${bind(limit)}`, values];
}

/** Open tasks by due date. */
export const pendingTasks = (filter) => Task.list(...pendingInOrder(filter));

export function pendingTaskIds(filter) {
  const [condition, values] = pendingInOrder(filter);
  return queryColumn(`SELECT id FROM tasks WHERE "orgId" = $1 AND ${condition}`, [currentScope().orgId, ...values]);
}

export const countPendingTasks = (today) =>
  query(
    `SELECT "assigneeMemberId", count(*)::int AS open, count(*) FILTER (WHERE "dueOrder" < $2)::int AS overdue,
            count(*) FILTER (WHERE urgent)::int AS urgent
     FROM tasks WHERE "orgId" = $1 AND pending GROUP BY "assigneeMemberId"`,
    [currentScope().orgId, today]
  );
