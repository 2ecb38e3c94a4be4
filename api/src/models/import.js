import { DataTypes } from 'sequelize';
import { asSystem, query, write } from '../db/scope.js';
import { currentOrg, ownRows, raw, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';
import { Case, CASE_LOCK } from './case.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;
const COUNTS = ['rowCount', 'createdCount', 'repeatedCount', 'leftOutCount', 'undoneCount'];
const eachCount = (value) => Object.fromEntries(COUNTS.map((name) => [name, value]));
const UNDER_WAY = raw(`state IN ('running', 'undoing')`);

export const Import = defineTable('imports', {
  columns: { state: TEXT, lot: UUID, ...eachCount(INTEGER), createdBy: UUID, undoneBy: UUID, createdAt: DATE },
  sealed: ['fileName', 'columns', 'mapping', 'sheet', 'otherSheets'],
  defaults: eachCount(0),
});

export const ImportPart = defineTable('import_parts', {
  columns: { importId: UUID, lot: UUID, kind: TEXT, position: INTEGER },
  sealed: ['content'],
});

/** These two look at every organisation, so they need the system's scope. */
export const organisationsImporting = async () =>
  (await query(sql`SELECT DISTINCT "orgId" FROM imports WHERE ${UNDER_WAY}`)).map(({ orgId }) => orgId);

export function forgetOldImportData({ draftsBefore, leftOutBefore }) {
  write(sql`DELETE FROM imports WHERE state = 'draft' AND "createdAt" < ${draftsBefore}`);
  write(sql`
    WITH old AS (UPDATE imports SET lot = NULL WHERE state = 'done' AND lot IS NOT NULL AND "createdAt" < ${leftOutBefore} RETURNING id, "orgId")
    DELETE FROM import_parts WHERE ("importId", "orgId") IN (SELECT id, "orgId" FROM old)`);
}

/** Locks the organisation's oldest import that has work left. */
export const lockNextImport = async () => (await Import.where(sql`${UNDER_WAY} ORDER BY "createdAt" LIMIT 1 FOR NO KEY UPDATE`))[0];

const linksBy = (key, rows) =>
  sql`SELECT "importId", ${raw(`"${key}"`)} AS key FROM imported_cases WHERE ${ownRows()} AND ${raw(`"${key}"`)} = ANY(${rows.flatMap((row) => row[key] ?? [])}::text[])`;

/** `{ importId, key }` for each `rowKey` and `writtenKey` of `rows` whose case is there. */
export const findKnownKeys = (rows) => query(sql`${linksBy('rowKey', rows)} UNION ALL ${linksBy('writtenKey', rows)}`);

export const linkImportedCases = (importId, caseIds, rows) =>
  write(sql`
    INSERT INTO imported_cases ("orgId", "importId", "caseId", "rowKey", "writtenKey")
    SELECT ${currentOrg()}, ${importId}, unnest(${caseIds}::uuid[]),
           unnest(${rows.map(({ rowKey }) => rowKey)}::text[]), unnest(${rows.map(({ writtenKey }) => writtenKey)}::text[])`);

/** `{ cases, more }`: some of those that are not yet in the trash. A colleague may delete one of them before it is locked. */
export async function lockImportedCases(importId, most) {
  const rows = await query(
    sql`SELECT "caseId" FROM imported_cases WHERE ${ownRows()} AND "importId" = ${importId} AND trashed IS NULL LIMIT ${most}`
  );
  const cases = await Case.where(sql`id = ANY(${rows.map(({ caseId }) => caseId)}) ORDER BY id FOR ${raw(CASE_LOCK)}`);
  return { cases, more: rows.length === most };
}

const FILLED_TABLES = ['cases', 'tasks', 'activity_entries', 'imported_cases'];

/**
 * Until a table has been analysed with some rows in it, its look-ups by id are planned on an index of the whole organisation, and an
 * import into a new installation would slow down with each batch. Larger tables are left to the regular upkeep.
 */
export const analyseYoungTables = () =>
  asSystem(async () => {
    const young = await query(sql`
      SELECT relname FROM pg_class WHERE oid = ANY(${FILLED_TABLES}::regclass[]) AND reltuples < 500
        AND pg_relation_size(oid) / current_setting('block_size')::int > relpages * 2 + 1`);
    for (const { relname } of young) await query(sql`ANALYZE (SKIP_LOCKED) ${raw(relname)}`);
  });
