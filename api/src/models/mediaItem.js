import { MEDIA_FIELDS } from '@teamcase/domain/media';
import { DataTypes } from 'sequelize';
import { query, queryColumn, write } from '../db/scope.js';
import { all, join, ofCase, ownRows, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';
import { searchedAs } from './searchBacklog.js';

const { BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const MediaItem = defineTable('media_items', {
  onWrite: searchedAs('media'),
  fields: MEDIA_FIELDS,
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
    internal: BOOLEAN,
    preparing: BOOLEAN,
    pageCount: INTEGER,
    width: INTEGER,
    height: INTEGER,
    capturedAt: DATE,
    captureTimeKnown: BOOLEAN,
    uploadedBy: UUID,
    uploadedAt: DATE,
  },
  sealed: ['mimeType'],
  defaults: { state: 'queued', preparing: false },
});

const readyInCase = (caseId) => sql`"caseId" = ${caseId} AND state = 'ready'`;

/** A case's finished uploads, newest capture first. `folderId` may be 'none'; `after` is `[capturedAt, id]`. */
export function readyMedia(caseId, { kind, folderId, taskId, checklistItemId, after, limit = null } = {}) {
  const wanted = all(
    readyInCase(caseId),
    kind && sql`kind = ${kind}`,
    folderId && (folderId === 'none' ? sql`"folderId" IS NULL` : sql`"folderId" = ${folderId}`),
    taskId && sql`"taskId" = ${taskId}`,
    checklistItemId && sql`"checklistItemId" = ${checklistItemId}`,
    after && sql`("capturedAt", id) < (${join(after)})`
  );
  return MediaItem.where(sql`${wanted} ORDER BY "capturedAt" DESC, id DESC LIMIT ${limit}`);
}

export const readyMediaAmong = (caseId, ids) => MediaItem.where(sql`${readyInCase(caseId)} AND id = ANY(${ids})`);

/** Those of these ids whose files wait for a renderer. */
export const stillPreparing = (ids) => queryColumn(sql`SELECT id FROM media_items WHERE ${ownRows()} AND id = ANY(${ids}) AND preparing`);

/** Gives a case's card its first photo, or failing that the first document that has a thumbnail. */
export const chooseCover = (caseId) =>
  write(sql`UPDATE cases SET "coverMediaId" = (
       SELECT id FROM media_items WHERE ${ofCase(caseId)} AND parts ? 'thumbnail' ORDER BY kind <> 'image', "uploadedAt", id LIMIT 1)
     WHERE ${ownRows()} AND id = ${caseId}`);

/** `{ id, orgId }` of unfinished uploads in every organisation, so it needs the system's scope. */
export const uploadsIdleSince = (time) =>
  query(sql`SELECT id, "orgId" FROM media_items WHERE state <> 'ready' AND trashed IS NULL AND "uploadedAt" < ${time} LIMIT 1000`);

/** `{ id, orgId }` of the newest files that wait to be prepared with no job on record, in every organisation. */
export const filesLeftUnprepared = (limit) =>
  query(sql`
    SELECT id, "orgId" FROM (SELECT * FROM media_items WHERE preparing AND trashed IS NULL ORDER BY "uploadedAt" DESC LIMIT ${limit}) waiting
    WHERE NOT EXISTS (SELECT FROM pgboss.job WHERE data->>'mediaId' = waiting.id::text AND state <> 'completed')`);
