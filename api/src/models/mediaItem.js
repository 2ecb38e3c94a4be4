import { DataTypes } from 'sequelize';
import { currentScope, query, write } from '../db/scope.js';
import { defineTable } from '../db/table.js';

const { BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const MediaItem = defineTable('media_items', {
  columns: {
    caseId: UUID,
    folderId: UUID,
    taskId: UUID,
    checklistItemId: UUID,
    kind: TEXT,
    state: TEXT,
    sizeBytes: INTEGER,
    receivedBytes: INTEGER,
    storageKey: TEXT,
    parts: JSONB,
    width: INTEGER,
    height: INTEGER,
    capturedAt: DATE,
    captureTimeKnown: BOOLEAN,
    uploadedBy: UUID,
    uploadedAt: DATE,
  },
  sealed: ['fileName', 'mimeType', 'caption'],
});

const READY_IN_CASE = `"caseId" = $2 AND state = 'ready'`;

/** A case's finished uploads, newest capture first. `folderId` may be 'none'; `after` is `[capturedAt, id]`. */
export function readyMedia(caseId, { kind, folderId, taskId, checklistItemId, after, limit = null } = {}) {
  const values = [caseId];
  const bind = (value) => `$${values.push(value) + 1}`;
  const conditions = [
    READY_IN_CASE,
    kind && `kind = ${bind(kind)}`,
    folderId && (folderId === 'none' ? '"folderId" IS NULL' : `"folderId" = ${bind(folderId)}`),
    taskId && `"taskId" = ${bind(taskId)}`,
    checklistItemId && `"checklistItemId" = ${bind(checklistItemId)}`,
    after && `("capturedAt", id) < (${after.map(bind).join(', ')})`,
  ];
  return MediaItem.select(`${conditions.filter(Boolean).join(' AND ')} ORDER BY "capturedAt" DESC, id DESC LIMIT ${bind(limit)}`, values);
}

export const readyMediaAmong = (caseId, ids) => MediaItem.select(`${READY_IN_CASE} AND id = ANY($3)`, [caseId, ids]);

export const setFolder = (ids, folderId) =>
  write('UPDATE media_items SET "folderId" = $3 WHERE "orgId" = $1 AND id = ANY($2)', [currentScope().orgId, ids, folderId]);

/** Gives a case's card its first photo, or failing that the first document that has a thumbnail. */
export const chooseCover = (caseId) =>
  write(
    `UPDATE cases SET "coverMediaId" = (
       SELECT id FROM media_items WHERE "orgId" = $1 AND "caseId" = $2 AND parts ? 'thumbnail' ORDER BY kind <> 'image', "uploadedAt", id LIMIT 1)
     WHERE "orgId" = $1 AND id = $2`,
    [currentScope().orgId, caseId]
  );

export async function storageKeysOfCase(caseId) {
  const rows = await query('SELECT "storageKey" FROM media_items WHERE "orgId" = $1 AND "caseId" = $2', [currentScope().orgId, caseId]);
  return rows.map(({ storageKey }) => storageKey);
}

/** `{ id, orgId }` of unfinished uploads in every organisation, so it needs the system's scope. */
export const uploadsIdleSince = (time) =>
  query(`SELECT id, "orgId" FROM media_items WHERE state <> 'ready' AND "uploadedAt" < $1 LIMIT 1000`, [time]);
