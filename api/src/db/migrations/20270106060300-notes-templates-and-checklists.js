export const up = (run) =>
  run(`
    CREATE TABLE notes (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL,
      "caseId" uuid NOT NULL,
      "taskId" uuid,
      ordinal integer NOT NULL,
      pinned boolean NOT NULL,
      -- Who put the note on shared pages; null while it is internal.
      "sharedBy" uuid,
      "createdBy" uuid NOT NULL,
      "createdAt" timestamptz NOT NULL,
      "editedAt" timestamptz,
      version integer NOT NULL,
      sealed bytea NOT NULL,
      PRIMARY KEY (id, "orgId"),
      FOREIGN KEY ("caseId", "orgId") REFERENCES cases (id, "orgId") ON DELETE CASCADE,
      FOREIGN KEY ("taskId", "orgId") REFERENCES tasks (id, "orgId") ON DELETE SET NULL ("taskId")
    );
    CREATE INDEX notes_by_case ON notes ("caseId", "orgId", pinned, ordinal);
    CREATE INDEX notes_by_task ON notes ("taskId") WHERE "taskId" IS NOT NULL;
    CALL isolate('notes');

    CREATE TABLE templates (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
      "folderCount" integer NOT NULL,
      "taskCount" integer NOT NULL,
      "itemCount" integer NOT NULL,
      "updatedAt" timestamptz NOT NULL,
      version integer NOT NULL,
      sealed bytea NOT NULL,
      PRIMARY KEY ("orgId", id)
    );
    CALL isolate('templates');

    -- A template's folders, tasks and checklist, kept apart so that listing templates does not read them.
    CREATE TABLE template_contents (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL,
      sealed bytea NOT NULL,
      PRIMARY KEY ("orgId", id),
      FOREIGN KEY ("orgId", id) REFERENCES templates ("orgId", id) ON DELETE CASCADE
    );
    CALL isolate('template_contents');

    CREATE TABLE checklists (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL,
      "caseId" uuid NOT NULL,
      shared boolean NOT NULL,
      sealed bytea NOT NULL,
      PRIMARY KEY (id, "orgId"),
      UNIQUE ("caseId", "orgId"),
      FOREIGN KEY ("caseId", "orgId") REFERENCES cases (id, "orgId") ON DELETE CASCADE
    );
    CALL isolate('checklists');

    -- A question and its answer.
    CREATE TABLE checklist_items (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL,
      "caseId" uuid NOT NULL,
      section integer NOT NULL,
      position integer NOT NULL,
      type text NOT NULL CHECK (type IN ('check', 'text', 'number', 'date', 'choice', 'photo')),
      required boolean NOT NULL,
      "photoCount" integer NOT NULL,
      "answeredBy" uuid,
      "answeredAt" timestamptz,
      version integer NOT NULL,
      sealed bytea NOT NULL,
      PRIMARY KEY (id, "orgId"),
      FOREIGN KEY ("caseId", "orgId") REFERENCES checklists ("caseId", "orgId") ON DELETE CASCADE
    );
    CREATE INDEX checklist_items_by_case ON checklist_items ("caseId", "orgId", position);
    CALL isolate('checklist_items');
  `);
