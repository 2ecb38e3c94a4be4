import { DataTypes } from 'sequelize';
import { now, write } from '../db/scope.js';
import { currentOrg, ofCase, ownRows, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export const ActivityEntry = defineTable('activity_entries', {
  columns: { caseId: UUID, ordinal: INTEGER, actorMemberId: UUID, type: TEXT, at: DATE },
  sealed: ['payload'],
});

/** Entries are numbered within their case, since several can share a time stamp. The case must be locked. */
export const appendActivity = (entry) =>
  write(sql`
    INSERT INTO activity_entries ("orgId", "caseId", id, "actorMemberId", type, at, sealed, ordinal)
    VALUES (${currentOrg()}, ${entry.caseId}, ${entry.id}, ${entry.actorMemberId}, ${entry.type}, ${entry.at}, ${ActivityEntry.seal(entry)},
            (SELECT coalesce(max(ordinal), 0) + 1 FROM activity_entries WHERE ${ofCase(entry.caseId)}))`);

/** Logs one member's `{ id, caseId, type, payload }` entries, in locked cases, with one statement. */
export function appendActivities(actorMemberId, entries) {
  const [caseIds, ids, types] = ['caseId', 'id', 'type'].map((name) => entries.map((entry) => entry[name]));
  write(sql`
    INSERT INTO activity_entries ("orgId", "caseId", id, "actorMemberId", type, at, sealed, ordinal)
    SELECT ${currentOrg()}, e."caseId", e.id, ${actorMemberId}, e.type, ${now()}, e.sealed,
           row_number() OVER (PARTITION BY e."caseId" ORDER BY e.place)
             + (SELECT coalesce(max(ordinal), 0) FROM activity_entries a WHERE a.${ownRows()} AND a."caseId" = e."caseId")
    FROM unnest(${caseIds}::uuid[], ${ids}::uuid[], ${types}::text[], ${entries.map(ActivityEntry.seal)}::bytea[])
      WITH ORDINALITY AS e ("caseId", id, type, sealed, place)`);
}

/** Newest first, from below an ordinal. */
export const activityOfCase = (caseId, { before = 2 ** 31 - 1, limit }) =>
  ActivityEntry.where(sql`"caseId" = ${caseId} AND ordinal < ${before} ORDER BY ordinal DESC LIMIT ${limit}`);
