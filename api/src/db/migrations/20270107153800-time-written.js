export const up = (run) =>
  run(`
    -- When work that waited on a device was written. Null for what arrived as it was written.
    ALTER TABLE notes ADD "writtenAt" timestamptz;
    ALTER TABLE checklist_items ADD "writtenAt" timestamptz;
  `);
