export const up = (run) =>
  run(`
    ALTER TABLE tasks ADD internal boolean NOT NULL DEFAULT false;
    ALTER TABLE folders ADD internal boolean NOT NULL DEFAULT false;
    ALTER TABLE media_items
      ADD internal boolean NOT NULL DEFAULT false,
      -- True until the renderer has had its turn with the file, whatever came of it.
      ADD preparing boolean NOT NULL DEFAULT false,
      ADD "pageCount" integer;
    CREATE INDEX media_preparing ON media_items ("uploadedAt") WHERE preparing;

    -- Videos lack their copy for clients, PDFs their page count, and a photo may have been waiting for its pictures.
    UPDATE media_items SET preparing = true
    WHERE state = 'ready' AND (kind = 'video' OR (kind = 'document') = (parts ? 'thumbnail'));

    -- These belonged to a checklist that has been removed, and nothing says that it was ever shared.
    UPDATE media_items m SET internal = true
    WHERE "checklistItemId" IS NOT NULL AND NOT EXISTS (SELECT FROM checklist_items WHERE id = m."checklistItemId");
    UPDATE tasks t SET internal = true
    WHERE "checklistItemId" IS NOT NULL AND NOT EXISTS (SELECT FROM checklist_items WHERE id = t."checklistItemId");
  `);
