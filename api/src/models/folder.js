import { DataTypes } from 'sequelize';
import { query } from '../db/scope.js';
import { ofCase, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';

const { BOOLEAN, DATE, INTEGER, UUID } = DataTypes;

export const Folder = defineTable('folders', {
  columns: { caseId: UUID, position: INTEGER, internal: BOOLEAN, createdAt: DATE },
  sealed: ['name'],
  defaults: { internal: false },
});

export const foldersOfCase = (caseId) => Folder.where(sql`"caseId" = ${caseId} ORDER BY position`);

/** The number of finished uploads in each of a case's folders, by the folder's id. */
export async function countByFolder(caseId) {
  const rows = await query(sql`SELECT "folderId", count(*)::int FROM media_items WHERE ${ofCase(caseId)} AND state = 'ready' GROUP BY "folderId"`);
  return new Map(rows.map(({ folderId, count }) => [folderId, count]));
}
