import { DataTypes } from 'sequelize';
import { currentScope, query, write } from '../db/scope.js';
import { defineTable } from '../db/table.js';

const { BOOLEAN, DATE, INTEGER, UUID } = DataTypes;

export const Note = defineTable('notes', {
  columns: {
    caseId: UUID,
    taskId: UUID,
    ordinal: INTEGER,
    pinned: BOOLEAN,
    sharedBy: UUID,
    createdBy: UUID,
    createdAt: DATE,
    editedAt: DATE,
    version: INTEGER,
  },
  sealed: ['body'],
});

const OF_CASE = '"orgId" = $1 AND "caseId" = $2';
const BEFORE_ALL = [true, 2 ** 31 - 1];

/** The pinned note, then the others from the newest. `after` is `[pinned, ordinal]`. */
export const notesOfCase = (caseId, { taskId = null, after = BEFORE_ALL, limit = null } = {}) =>
  Note.select(`"caseId" = $2 AND (pinned, ordinal) < ($3, $4) AND ($5::uuid IS NULL OR "taskId" = $5) ORDER BY pinned DESC, ordinal DESC LIMIT $6`, [
    caseId,
    ...after,
    taskId,
    limit,
  ]);

/** How many notes a case has, and the ordinal of the last. */
export async function noteExtent(caseId) {
  const sql = `SELECT count(*)::int AS count, coalesce(max(ordinal), 0) AS "lastOrdinal" FROM notes WHERE ${OF_CASE}`;
  return (await query(sql, [currentScope().orgId, caseId]))[0];
}

export const unpinNotes = (caseId) => write(`UPDATE notes SET pinned = false WHERE ${OF_CASE} AND pinned`, [currentScope().orgId, caseId]);
