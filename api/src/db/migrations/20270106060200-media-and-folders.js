export const up = (run) =>
  run(`
    CREATE TABLE folders (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL,
      "caseId" uuid NOT NULL,
      position integer NOT NULL,
      "createdAt" timestamptz NOT NULL,
      sealed bytea NOT NULL,
      PRIMARY KEY (id, "orgId"),
      FOREIGN KEY ("caseId", "orgId") REFERENCES cases (id, "orgId") ON DELETE CASCADE
    );
    CREATE INDEX folders_by_case ON folders ("caseId", "orgId", position);
    CALL isolate('folders');

    CREATE TABLE media_items (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL,
      "caseId" uuid NOT NULL,
      "folderId" uuid,
      "taskId" uuid,
      "checklistItemId" uuid,
      kind text NOT NULL CHECK (kind IN ('image', 'video', 'document', 'other')),
      state text NOT NULL CHECK (state IN ('queued', 'uploading', 'ready', 'failed')),
      "sizeBytes" integer NOT NULL,
      "receivedBytes" integer NOT NULL,
      -- The item's folder in the file store, and the objects in it for each variant: { original: [{ name, size }], ... }.
      "storageKey" text NOT NULL,
      parts jsonb NOT NULL,
      width integer,
      height integer,
      "capturedAt" timestamptz NOT NULL,
      -- False while "capturedAt" is only the time at which the upload began.
      "captureTimeKnown" boolean NOT NULL,
      "uploadedBy" uuid NOT NULL,
      -- When the latest byte arrived.
      "uploadedAt" timestamptz NOT NULL,
      sealed bytea NOT NULL,
      PRIMARY KEY (id, "orgId"),
      FOREIGN KEY ("caseId", "orgId") REFERENCES cases (id, "orgId") ON DELETE CASCADE,
      FOREIGN KEY ("folderId", "orgId") REFERENCES folders (id, "orgId") ON DELETE SET NULL ("folderId"),
      FOREIGN KEY ("taskId", "orgId") REFERENCES tasks (id, "orgId") ON DELETE SET NULL ("taskId")
    );
    CREATE INDEX media_by_case ON media_items ("caseId", "orgId", "capturedAt", id);
    CREATE INDEX media_by_folder ON media_items ("folderId") WHERE "folderId" IS NOT NULL;
    CREATE INDEX media_by_task ON media_items ("taskId") WHERE "taskId" IS NOT NULL;
    CREATE INDEX media_unfinished ON media_items ("uploadedAt") WHERE state <> 'ready';
    CALL isolate('media_items');
  `);
