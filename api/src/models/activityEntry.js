import { DataTypes } from 'sequelize';
import { now, query, write } from '../db/scope.js';
import { all, currentOrg, join, ofCase, ownRows, raw, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export const ActivityEntry = defineTable('activity_entries', {
  columns: { caseId: UUID, ordinal: INTEGER, actorMemberId: UUID, via: TEXT, type: TEXT, at: DATE },
  sealed: ['payload'],
});

/** Logs a few entries in one locked case. They are numbered within it, since several can share a time stamp. */
export function appendActivity(caseId, entries) {
  const lastOrdinal = sql`(SELECT coalesce(max(ordinal), 0) FROM activity_entries WHERE ${ofCase(caseId)})`;
  const rowOf = (entry, index) => sql`
    (${currentOrg()}, ${caseId}, ${entry.id}, ${entry.actorMemberId}, ${entry.via}, ${entry.type}, ${now()}, ${ActivityEntry.seal(entry)},
     (TABLE last) + ${raw(String(index + 1))})`;
  write(sql`
    WITH last AS ${lastOrdinal}
    INSERT INTO activity_entries ("orgId", "caseId", id, "actorMemberId", via, type, at, sealed, ordinal) VALUES ${join(entries.map(rowOf))}`);
}

/** Logs one member's `{ id, caseId, type, payload }` entries, in locked cases, with one statement. */
export function appendActivities(actorMemberId, entries, via) {
  const [caseIds, ids, types] = ['caseId', 'id', 'type'].map((name) => entries.map((entry) => entry[name]));
  write(sql`
    INSERT INTO activity_entries ("orgId", "caseId", id, "actorMemberId", via, type, at, sealed, ordinal)
    SELECT ${currentOrg()}, e."caseId", e.id, ${actorMemberId}, ${via}, e.type, ${now()}, e.sealed,
           row_number() OVER (PARTITION BY e."caseId" ORDER BY e.place)
             + (SELECT coalesce(max(ordinal), 0) FROM activity_entries a WHERE a.${ownRows()} AND a."caseId" = e."caseId")
    FROM unnest(${caseIds}::uuid[], ${ids}::uuid[], ${types}::text[], ${entries.map(ActivityEntry.seal)}::bytea[])
      WITH ORDINALITY AS e ("caseId", id, type, sealed, place)`);
}

/** Newest first, from below an ordinal. */
export const activityOfCase = (caseId, { before = 2 ** 31 - 1, limit }) =>
  ActivityEntry.where(sql`"caseId" = ${caseId} AND ordinal < ${before} ORDER BY ordinal DESC LIMIT ${limit}`);

/** Across cases, newest first, without what was imported. `after` is `[at, caseId, ordinal]`. The conditions are those of its two indexes. */
export function activityOfTeam({ actorMemberId, after, limit }) {
  const wanted = all(
    actorMemberId ? sql`"actorMemberId" = ${actorMemberId} AND via IS NULL` : sql`via IS DISTINCT FROM 'import'`,
    after && sql`(at, "caseId", ordinal) < (${join(after)})`
  );
  return ActivityEntry.where(sql`trashed IS NULL AND ${wanted} ORDER BY at DESC, "caseId" DESC, ordinal DESC LIMIT ${limit}`);
}

/** A Map from those of `ids` that `table` still shows to the value of one of its clear columns. */
export async function stillShown(table, ids, column = 'id') {
  if (ids.length === 0) return new Map();
  const rows = await query(sql`SELECT id, ${raw(column)} AS value FROM ${raw(table.name)} WHERE ${ownRows()} AND id = ANY(${ids})`);
  return new Map(rows.map(({ id, value }) => [id, value]));
}
