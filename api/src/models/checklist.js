import { DataTypes } from 'sequelize';
import { currentScope, query, write } from '../db/scope.js';
import { defineTable } from '../db/table.js';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export const Checklist = defineTable('checklists', { columns: { caseId: UUID, shared: BOOLEAN }, sealed: ['name', 'sectionTitles'] });

export const ChecklistItem = defineTable('checklist_items', {
  columns: {
    caseId: UUID,
    section: INTEGER,
    position: INTEGER,
    type: TEXT,
    required: BOOLEAN,
    photoCount: INTEGER,
    answeredBy: UUID,
    answeredAt: DATE,
    version: INTEGER,
  },
  sealed: ['label', 'unit', 'min', 'max', 'options', 'value'],
});

export const checklistOfCase = async (caseId) => (await Checklist.select('"caseId" = $2', [caseId]))[0];

export const itemsOfCase = (caseId) => ChecklistItem.select('"caseId" = $2 ORDER BY position', [caseId]);

export const itemsAmong = (caseId, ids) => ChecklistItem.select('"caseId" = $2 AND id = ANY($3)', [caseId, ids]);

/** `{ uploadedBy, uploadedAt }` of an item's finished photos, latest first. */
export const photosOfItem = ({ id, caseId }) =>
  query(
    `SELECT "uploadedBy", "uploadedAt" FROM media_items
     WHERE "orgId" = $1 AND "caseId" = $2 AND "checklistItemId" = $3 AND state = 'ready' AND kind = 'image' ORDER BY "uploadedAt" DESC`,
    [currentScope().orgId, caseId, id]
  );

const RECOUNT = `
  UPDATE cases SET "unansweredRequiredCount" = (
    SELECT count(*) FROM checklist_items WHERE "orgId" = $1 AND "caseId" = $2 AND required AND "answeredAt" IS NULL)
  WHERE "orgId" = $1 AND id = $2`;

export const recountUnanswered = (caseId) => write(RECOUNT, [currentScope().orgId, caseId]);
