import { CASE_STATUSES } from '@teamcase/domain/cases';
import { DataTypes } from 'sequelize';
import { beforeCommit, currentScope, now, query, write } from '../db/scope.js';
import { defineTable } from '../db/table.js';

const { ARRAY, BOOLEAN, DATE, DATEONLY, INTEGER, TEXT, UUID } = DataTypes;

export const Case = defineTable('cases', {
  columns: {
    refNumber: INTEGER,
    status: TEXT,
    statusBeforeArchive: TEXT,
    urgent: BOOLEAN,
    ownerMemberId: UUID,
    createdBy: UUID,
    createdAt: DATE,
    updatedAt: DATE,
    version: INTEGER,
    taskCount: INTEGER,
    openTaskCount: INTEGER,
    nextDueDate: DATEONLY,
    assigneeMemberIds: ARRAY(UUID),
    openAssigneeMemberIds: ARRAY(UUID),
    coverMediaId: UUID,
    unansweredRequiredCount: INTEGER,
  },
  sealed: ['title', 'description', 'locationText', 'externalRef'],
});

const TOUCH = 'UPDATE cases SET "updatedAt" = $3 WHERE "orgId" = $1 AND id = $2 AND "updatedAt" < $3';

const SUMMARISE_TASKS = `
  UPDATE cases SET "updatedAt" = greatest("updatedAt", $3),
    ("taskCount", "openTaskCount", "nextDueDate", "assigneeMemberIds", "openAssigneeMemberIds") = (
      SELECT count(*), count(*) FILTER (WHERE status <> 'done'), min("dueDate") FILTER (WHERE status <> 'done'),
             coalesce(array_agg(DISTINCT "assigneeMemberId") FILTER (WHERE "assigneeMemberId" IS NOT NULL), '{}'),
             coalesce(array_agg(DISTINCT "assigneeMemberId") FILTER (WHERE "assigneeMemberId" IS NOT NULL AND status <> 'done'), '{}')
      FROM tasks WHERE "orgId" = $1 AND "caseId" = $2 AND status <> 'cancelled')
  WHERE "orgId" = $1 AND id = $2`;

const touchKey = (caseId) => `touch ${caseId}`;

/** Moves the case's `updatedAt`, and recounts its tasks if they changed: once, however much the transaction did to the case. */
export function touchCase(caseId, { tasksChanged = false } = {}) {
  const { orgId, transaction } = currentScope();
  const key = touchKey(caseId);
  if (!tasksChanged && transaction.beforeCommit.has(key)) return;
  beforeCommit(key, () => write(tasksChanged ? SUMMARISE_TASKS : TOUCH, [orgId, caseId, now()]));
}

/** The case as it will stand after the commit, with what `touchCase` still owes it. */
export function rereadCase(caseId) {
  const { beforeCommit: owed } = currentScope().transaction;
  owed.get(touchKey(caseId))?.();
  owed.delete(touchKey(caseId));
  return Case.get(caseId);
}

/** The number of cases in each status. */
export const readTally = async () =>
  (await query(`SELECT ${CASE_STATUSES.join(', ')} FROM case_tallies WHERE "orgId" = $1`, [currentScope().orgId]))[0];

/** Other creators wait from here until the commit, so a reference is never skipped or given twice. */
export async function lockNextRefNumber() {
  const [tally] = await query('SELECT "lastRefNumber" FROM case_tallies WHERE "orgId" = $1 FOR UPDATE', [currentScope().orgId]);
  return tally.lastRefNumber + 1;
}

const SHIFT_TALLY = `
  UPDATE case_tallies SET "lastRefNumber" = greatest("lastRefNumber", $2),
    ${CASE_STATUSES.map((status) => `${status} = ${status} - ($3 = '${status}')::int + ($4 = '${status}')::int`).join(', ')}
  WHERE "orgId" = $1`;

/** Counts a case out of one status and into another. A new case has no `from`, and a deleted one no `to`. */
export const shiftTally = ({ orgId, refNumber }, { from = '', to = '' }) => write(SHIFT_TALLY, [orgId, refNumber, from, to]);
