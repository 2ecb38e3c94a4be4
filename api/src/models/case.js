import { CASE_STATUSES } from '@teamcase/domain/cases';
import { DataTypes } from 'sequelize';
import { beforeCommit, currentScope, now, query, queryColumn, runEarly, write } from '../db/scope.js';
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

const TASK_SUMMARY = `
  ("taskCount", "openTaskCount", "nextDueDate", "assigneeMemberIds", "openAssigneeMemberIds") = (
    SELECT count(*), count(*) FILTER (WHERE status <> 'done'), min("dueDate") FILTER (WHERE status <> 'done'),
           coalesce(array_agg(DISTINCT "assigneeMemberId") FILTER (WHERE "assigneeMemberId" IS NOT NULL), '{}'),
           coalesce(array_agg(DISTINCT "assigneeMemberId") FILTER (WHERE "assigneeMemberId" IS NOT NULL AND status <> 'done'), '{}')
    FROM tasks WHERE "orgId" = $1 AND "caseId" = $2 AND status <> 'cancelled')`;
const TOUCH = `UPDATE cases SET "updatedAt" = greatest("updatedAt", $3), "termBits" = "termBits" | term_bits($4)`;
const THE_CASE = 'WHERE "orgId" = $1 AND id = $2';
const TOUCH_AND_SUMMARISE = `${TOUCH}, ${TASK_SUMMARY} ${THE_CASE}`;
const TOUCH_IF_NEEDED = `${TOUCH} ${THE_CASE} AND ("updatedAt" < $3 OR $4::bigint[] <> '{}')`;

const owedKey = (caseId) => `case ${caseId}`;

/** What the transaction owes the case's row. It is paid in one write, however much was done in the case. */
const owedTo = (caseId) =>
  beforeCommit(owedKey(caseId), ({ touchedAt = null, tasksChanged, terms = [] }) =>
    write(tasksChanged ? TOUCH_AND_SUMMARISE : TOUCH_IF_NEEDED, [currentScope().orgId, caseId, touchedAt, `{${terms.flat()}}`])
  );

/** Moves the case's `updatedAt`, and recounts its tasks if they changed. */
export function touchCase(caseId, { tasksChanged = false } = {}) {
  const owed = owedTo(caseId);
  owed.touchedAt = now();
  owed.tasksChanged ||= tasksChanged;
}

/** Adds hashed search terms to the case's Bloom filter. */
export function markTerms(caseId, terms) {
  if (terms.length > 0) (owedTo(caseId).terms ??= []).push(terms);
}

/** The case as it will stand after the commit. */
export function rereadCase(caseId) {
  runEarly(owedKey(caseId));
  return Case.get(caseId);
}

/** Those of `ids` that are no case of this organisation. OFFSET 0 keeps it to one look-up by key for each. */
export const missingCaseIds = (ids) =>
  queryColumn('SELECT asked FROM unnest($2::uuid[]) asked WHERE NOT EXISTS (SELECT FROM cases WHERE "orgId" = $1 AND id = asked OFFSET 0)', [
    currentScope().orgId,
    ids,
  ]);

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
