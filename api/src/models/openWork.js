// What a member would leave unfinished. Archived cases count by the status that restoring them would bring back.
import { OPEN_TASK_STATUSES } from '@teamcase/domain/tasks';
import { now, query } from '../db/scope.js';
import { ownRows, sql } from '../db/sql.js';
import { Task } from './task.js';

const ownedCases = (memberId) => sql`
  SELECT id FROM cases WHERE ${ownRows()} AND "ownerMemberId" = ${memberId} AND coalesce("statusBeforeArchive", status) <> 'closed'`;

const heldTasks = (memberId) => sql`
  SELECT id, "caseId" FROM tasks WHERE ${ownRows()} AND pending AND "assigneeMemberId" = ${memberId}
  UNION ALL
  SELECT t.id, t."caseId" FROM cases c JOIN tasks t ON t."caseId" = c.id AND t."orgId" = c."orgId"
  WHERE c.${ownRows()} AND c.status = 'archived' AND c."openTaskCount" > 0 AND ${memberId} = ANY(c."openAssigneeMemberIds")
    AND t."assigneeMemberId" = ${memberId} AND t.status = ANY(${OPEN_TASK_STATUSES})`;

export async function countOpenWork(memberId) {
  const count = (rows) => sql`(SELECT count(*)::int FROM (${rows}) counted)`;
  return (await query(sql`SELECT ${count(ownedCases(memberId))} AS cases, ${count(heldTasks(memberId))} AS tasks`))[0];
}

/** Resolves to the ids of the cases that hold some of it. */
export async function lockOpenWork(memberId) {
  const rows = await query(sql`
    SELECT id FROM cases WHERE ${ownRows()} AND id = ANY(ARRAY(${ownedCases(memberId)} UNION SELECT "caseId" FROM (${heldTasks(memberId)}) held))
    ORDER BY id FOR NO KEY UPDATE`);
  return rows.map(({ id }) => id);
}

/** Locks the cases concerned and gives all the work to another member, in a few statements however much there is. */
export async function moveOpenWork(fromId, toId) {
  const lockedIds = await lockOpenWork(fromId);
  const [cases, tasks] = await Promise.all([
    query(sql`
      UPDATE cases SET "ownerMemberId" = ${toId}, version = version + 1, "updatedAt" = greatest("updatedAt", ${now()})
      WHERE ${ownRows()} AND id = ANY(ARRAY(${ownedCases(fromId)})) RETURNING id`),
    query(sql`
      UPDATE tasks SET "assigneeMemberId" = ${toId}, version = version + 1, "updatedAt" = ${now()}
      WHERE ${ownRows()} AND "caseId" = ANY(${lockedIds}) AND "assigneeMemberId" = ${fromId} AND status = ANY(${OPEN_TASK_STATUSES})
      RETURNING ${Task.columnList}`),
  ]);
  return { caseIds: cases.map(({ id }) => id), tasks: tasks.map(Task.fromRow) };
}
