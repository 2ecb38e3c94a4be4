import { DataTypes } from 'sequelize';
import { currentScope, query } from '../db/scope.js';
import { defineTable } from '../db/table.js';

const { DATE, INTEGER, UUID } = DataTypes;

export const Folder = defineTable('folders', { columns: { caseId: UUID, position: INTEGER, createdAt: DATE }, sealed: ['name'] });

export const foldersOfCase = (caseId) => Folder.select('"caseId" = $2 ORDER BY position', [caseId]);

/** The number of finished uploads in each of a case's folders, by the folder's id. */
export async function countByFolder(caseId) {
  const sql = `SELECT "folderId", count(*)::int FROM media_items WHERE "orgId" = $1 AND "caseId" = $2 AND state = 'ready' GROUP BY "folderId"`;
  return new Map((await query(sql, [currentScope().orgId, caseId])).map(({ folderId, count }) => [folderId, count]));
}
