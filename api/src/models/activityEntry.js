import { DataTypes } from 'sequelize';
import { currentScope, write } from '../db/scope.js';
import { defineTable } from '../db/table.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export const ActivityEntry = defineTable('activity_entries', {
  columns: { caseId: UUID, ordinal: INTEGER, actorMemberId: UUID, type: TEXT, at: DATE },
  sealed: ['payload'],
});

const APPEND = `
  INSERT INTO activity_entries ("orgId", "caseId", id, "actorMemberId", type, at, sealed, ordinal)
  VALUES ($1, $2, $3, $4, $5, $6, $7, (SELECT coalesce(max(ordinal), 0) + 1 FROM activity_entries WHERE "orgId" = $1 AND "caseId" = $2))`;

/** Entries are numbered within their case, since several can share a time stamp. The case must be locked. */
export const appendActivity = (entry) =>
  write(APPEND, [currentScope().orgId, entry.caseId, entry.id, entry.actorMemberId, entry.type, entry.at, ActivityEntry.seal(entry)]);
