import { DataTypes } from 'sequelize';
import { query, write } from '../db/scope.js';
import { ofCase, ownRows, sql } from '../db/sql.js';
import { defineTable } from '../db/table.js';
import { shiftFindings } from './caseFacts.js';
import { updateSearch } from './searchBacklog.js';

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export const Checklist = defineTable('checklists', { columns: { caseId: UUID, shared: BOOLEAN }, sealed: ['name', 'sectionTitles'] });

export const ChecklistItem = defineTable('checklist_items', {
  onWrite(before, after) {
    updateSearch('checklist', before, after);
    shiftFindings(before, after);
  },
  columns: {
    caseId: UUID,
    section: INTEGER,
    position: INTEGER,
    type: TEXT,
    required: BOOLEAN,
    photoCount: INTEGER,
    answeredBy: UUID,
    answeredAt: DATE,
    writtenAt: DATE,
    version: INTEGER,
  },
  sealed: ['label', 'unit', 'min', 'max', 'options', 'value', 'remark'],
  defaults: { remark: '', photoCount: 0, version: 1 },
});

export const checklistOfCase = async (caseId) => (await Checklist.where(sql`"caseId" = ${caseId}`))[0];

export const itemsOfCase = (caseId) => ChecklistItem.where(sql`"caseId" = ${caseId} ORDER BY position`);

export const itemsAmong = (caseId, ids) => ChecklistItem.where(sql`"caseId" = ${caseId} AND id = ANY(${ids})`);

/** `{ uploadedBy, uploadedAt }` of an item's finished photos, latest first. */
export const photosOfItem = ({ id, caseId }) =>
  query(sql`
    SELECT "uploadedBy", "uploadedAt" FROM media_items
    WHERE ${ofCase(caseId)} AND "checklistItemId" = ${id} AND state = 'ready' AND kind = 'image' ORDER BY "uploadedAt" DESC`);

export const recountUnanswered = (caseId) =>
  write(sql`
    UPDATE cases SET "unansweredRequiredCount" = (SELECT count(*) FROM checklist_items WHERE ${ofCase(caseId)} AND required AND "answeredAt" IS NULL)
    WHERE ${ownRows()} AND id = ${caseId}`);
