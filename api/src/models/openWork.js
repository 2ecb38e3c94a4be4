// What a member would leave unfinished. Archived cases count by the status that restoring them would bring back.
import { currentScope, now, query, write } from '../db/scope.js';
import { ActivityEntry } from './activityEntry.js';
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

const LOCK_CASES = `
  SELECT id FROM cases WHERE "orgId" = $1 AND id = ANY(ARRAY(${OWNED_CASES} UNION SELECT "caseId" FROM (${HELD_TASKS}) held))
  ORDER BY id FOR NO KEY UPDATE`;

/** Resolves to the ids of the cases that hold some of it. */
export const lockOpenWork = async (memberId) => (await query(LOCK_CASES, [currentScope().orgId, memberId])).map(({ id }) => id);

const MOVE_TASKS = `
  UPDATE tasks SET "assigneeMemberId" = $3, version = version + 1, "updatedAt" = $5
  WHERE "orgId" = $1 AND "caseId" = ANY($4) AND "assigneeMemberId" = $2 AND status IN ('todo', 'in_progress')
  RETURNING ${Task.columnList}`;

const MOVE_CASES = `
  UPDATE cases SET "ownerMemberId" = $3, version = version + 1, "updatedAt" = greatest("updatedAt", $4)
  WHERE "orgId" = $1 AND id = ANY(ARRAY(${OWNED_CASES})) RETURNING id`;

/** Locks the cases concerned and gives all the work to another member, in a few statements however much there is. */
export async function moveOpenWork(fromId, toId) {
  const { orgId } = currentScope();
  const lockedIds = await lockOpenWork(fromId);
  const [cases, tasks] = await Promise.all([
    query(MOVE_CASES, [orgId, fromId, toId, now()]),
    query(MOVE_TASKS, [orgId, fromId, toId, lockedIds, now()]),
  ]);
  return { caseIds: cases.map(({ id }) => id), tasks: tasks.map(Task.fromRow) };
}

const APPEND_ACTIVITY = `
  INSERT INTO activity_entries ("orgId", "caseId", id, "actorMemberId", type, at, sealed, ordinal)
  SELECT $1, e."caseId", e.id, $2, e.type, $3, e.sealed,
         row_number() OVER (PARTITION BY e."caseId" ORDER BY e.place)
           + (SELECT coalesce(max(ordinal), 0) FROM activity_entries a WHERE a."orgId" = $1 AND a."caseId" = e."caseId")
  FROM unnest($4::uuid[], $5::uuid[], $6::text[], $7::bytea[]) WITH ORDINALITY AS e ("caseId", id, type, sealed, place)`;

/** Logs one member's `{ id, caseId, type, payload }` entries, in locked cases, with one statement. */
export function appendActivities(actorMemberId, entries) {
  const columns = ['caseId', 'id', 'type'].map((name) => entries.map((entry) => entry[name]));
  write(APPEND_ACTIVITY, [currentScope().orgId, actorMemberId, now(), ...columns, entries.map(ActivityEntry.seal)]);
}
