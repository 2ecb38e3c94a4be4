// What a member would leave unfinished. Archived cases count by the status that restoring them would bring back.
import { currentScope, query } from '../db/scope.js';
import { Case } from './case.js';
import { Task } from './task.js';

const OWNED_CASES = `
  SELECT id FROM cases WHERE "orgId" = $1 AND "ownerMemberId" = $2 AND coalesce("statusBeforeArchive", status) <> 'closed'`;

const HELD_TASKS = `
  SELECT id, "caseId" FROM tasks WHERE "orgId" = $1 AND pending AND "assigneeMemberId" = $2
  UNION ALL
  SELECT t.id, t."caseId" FROM cases c JOIN tasks t ON t."caseId" = c.id AND t."orgId" = c."orgId"
  WHERE c."orgId" = $1 AND c.status = 'archived' AND c."openTaskCount" > 0 AND $2 = ANY(c."openAssigneeMemberIds")
    AND t."assigneeMemberId" = $2 AND t.status IN ('todo', 'in_progress')`;

const COUNT = `SELECT (SELECT count(*)::int FROM (${OWNED_CASES}) owned) AS cases, (SELECT count(*)::int FROM (${HELD_TASKS}) held) AS tasks`;

export const countOpenWork = async (memberId) => (await query(COUNT, [currentScope().orgId, memberId]))[0];

/** Locks every case that holds some of it, and reads those cases and the member's open tasks in them as they then stand. */
export async function lockOpenWork(memberId) {
  const cases = await Case.select(`id = ANY(ARRAY(${OWNED_CASES} UNION SELECT "caseId" FROM (${HELD_TASKS}) held)) ORDER BY id FOR NO KEY UPDATE`, [
    memberId,
  ]);
  const tasks = await Task.select(`"caseId" = ANY($2) AND "assigneeMemberId" = $3 AND status IN ('todo', 'in_progress')`, [
    cases.map(({ id }) => id),
    memberId,
  ]);
  return { cases, tasks };
}
