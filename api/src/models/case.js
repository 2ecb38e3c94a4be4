import { CASE_FIELDS, CASE_STATUSES } from '@teamcase/domain/cases';
import { OPEN_TASK_STATUSES } from '@teamcase/domain/tasks';
import { DataTypes } from 'sequelize';
import { beforeCommit, now, query, queryColumn, runEarly, write } from '../db/scope.js';
import { empty, join, ofCase, ownRows, raw, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';
import { noteRevised } from './caseRevision.js';
import { searchedAs } from './searchBacklog.js';

const { ARRAY, BOOLEAN, DATE, DATEONLY, INTEGER, TEXT, UUID } = DataTypes;

export const Case = defineTable('cases', {
  onWrite: searchedAs('case'),
  fields: CASE_FIELDS,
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
    closedAt: DATE,
    findingCount: INTEGER,
    siteId: TEXT,
    scheduleId: UUID,
    occurrenceDate: DATEONLY,
  },
  defaults: {
    version: 1,
    taskCount: 0,
    openTaskCount: 0,
    assigneeMemberIds: [],
    openAssigneeMemberIds: [],
    unansweredRequiredCount: 0,
    findingCount: 0,
  },
});

const taskSummary = (caseId) => sql`
  ("taskCount", "openTaskCount", "nextDueDate", "assigneeMemberIds", "openAssigneeMemberIds") = (
    SELECT count(*), count(*) FILTER (WHERE open), min("dueDate") FILTER (WHERE open),
           coalesce(array_agg(DISTINCT "assigneeMemberId") FILTER (WHERE "assigneeMemberId" IS NOT NULL), '{}'),
           coalesce(array_agg(DISTINCT "assigneeMemberId") FILTER (WHERE "assigneeMemberId" IS NOT NULL AND open), '{}')
    FROM (SELECT "assigneeMemberId", "dueDate", status = ANY(${OPEN_TASK_STATUSES}) AS open
          FROM tasks WHERE ${ofCase(caseId)} AND status <> 'cancelled') counted)`;

function settle(caseId, { touchedAt = null, tasksChanged }) {
  write(sql`
    UPDATE cases SET "updatedAt" = greatest("updatedAt", ${touchedAt}), revision = DEFAULT
      ${tasksChanged ? sql`, ${taskSummary(caseId)}` : empty}
    WHERE ${ownRows()} AND id = ${caseId}`);
}

const owedKey = (caseId) => `case ${caseId}`;

/** What the transaction owes the case's row. It is paid in one write, however much was done in the case. */
const owedTo = (caseId) => beforeCommit(owedKey(caseId), (owed) => settle(caseId, owed));

/** Moves the case's `updatedAt` and revision, and recounts its tasks if they changed. */
export function touchCase(caseId, { tasksChanged = false } = {}) {
  const owed = owedTo(caseId);
  noteRevised(caseId);
  owed.touchedAt = now();
  owed.tasksChanged ||= tasksChanged;
}

/** Pays now what the transaction owes the case's row. */
export const settleCase = (caseId) => runEarly(owedKey(caseId));

/** Recounts the case's tasks, and leaves its `updatedAt`. */
export const recountTasks = (caseId) => (owedTo(caseId).tasksChanged = true);

/** The case as it will stand after the commit. */
export function rereadCase(caseId) {
  settleCase(caseId);
  return Case.get(caseId);
}

export const CASE_LOCK = 'NO KEY UPDATE';

/** Locks the case that a row of `table` belongs to. */
export const lockParentCase = async (table, id) =>
  (await Case.where(sql`id = (SELECT "caseId" FROM ${raw(table.name)} WHERE ${ownRows()} AND id = ${id}) FOR ${raw(CASE_LOCK)}`))[0];

/** Locks the cases of several rows. Everyone does so in the same order, so that two who want the same cases cannot deadlock. */
export const lockParentCases = (table, ids) =>
  Case.where(sql`id = ANY(ARRAY(SELECT "caseId" FROM ${raw(table.name)} WHERE ${ownRows()} AND id = ANY(${ids}))) ORDER BY id FOR ${raw(CASE_LOCK)}`);

export const cachedCases = (ids) => Case.cachedWhere(sql`id = ANY(${ids})`);

/** Those of `ids` that are no case of this organisation. OFFSET 0 keeps it to one look-up by key for each. */
export const missingCaseIds = (ids) =>
  queryColumn(sql`SELECT asked FROM unnest(${ids}::uuid[]) asked WHERE NOT EXISTS (SELECT FROM cases WHERE ${ownRows()} AND id = asked OFFSET 0)`);

/** The number of cases in each status. */
export const readTally = async () => (await query(sql`SELECT ${raw(CASE_STATUSES.join(', '))} FROM case_tallies WHERE ${ownRows()}`))[0];

/** Other creators wait from here until the commit, so a reference is never skipped or given twice. */
export async function lockNextRefNumber() {
  const [tally] = await query(sql`SELECT "lastRefNumber" FROM case_tallies WHERE ${ownRows()} FOR UPDATE`);
  return tally.lastRefNumber + 1;
}

/** Counts a case, or `count` of them, out of one status and into another. A new case has no `from`, and a deleted one no `to`. */
export function shiftTally({ refNumber }, { from, to, count = 1 }) {
  const counts = CASE_STATUSES.map((status) => sql`${raw(status)} = ${raw(status)} + ${count * ((status === to) - (status === from))}`);
  write(sql`UPDATE case_tallies SET "lastRefNumber" = greatest("lastRefNumber", ${refNumber}), ${join(counts)} WHERE ${ownRows()}`);
}
