export const up = (run) =>
  run(`
    CREATE TABLE imports (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
      state text NOT NULL CHECK (state IN ('draft', 'running', 'done', 'undoing', 'undone')),
      -- Which of its parts count. Two requests to run it each store a lot of their own, and one of them wins.
      lot uuid,
      "rowCount" integer NOT NULL,
      "createdCount" integer NOT NULL,
      "repeatedCount" integer NOT NULL,
      "leftOutCount" integer NOT NULL,
      "undoneCount" integer NOT NULL,
      "createdBy" uuid NOT NULL,
      "undoneBy" uuid,
      "createdAt" timestamptz NOT NULL,
      sealed bytea NOT NULL,
      PRIMARY KEY (id, "orgId")
    );
    CREATE INDEX imports_in_order ON imports ("orgId", "createdAt");
    CREATE INDEX imports_under_way ON imports (state, "orgId") WHERE state IN ('running', 'undoing');
    CALL isolate('imports');

    -- The uploaded file until it is run, then the cases that are still to make, and the rows that were left out.
    CREATE TABLE import_parts (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL,
      "importId" uuid NOT NULL,
      lot uuid NOT NULL,
      kind text NOT NULL CHECK (kind IN ('file', 'cases', 'left_out')),
      position integer NOT NULL,
      sealed bytea NOT NULL,
      PRIMARY KEY (id, "orgId"),
      FOREIGN KEY ("importId", "orgId") REFERENCES imports (id, "orgId") ON DELETE CASCADE
    );
    CREATE INDEX import_parts_in_order ON import_parts ("importId", lot, kind, position);
    CALL isolate('import_parts');

    -- Which row a case came from. It follows the case into the trash, so a row can be imported again once its case is deleted.
    CREATE TABLE imported_cases (
      "caseId" uuid NOT NULL,
      "orgId" uuid NOT NULL,
      "importId" uuid NOT NULL,
      -- A keyed hash of the row.
      "rowKey" text NOT NULL,
      PRIMARY KEY ("caseId", "orgId")
    );
    CALL belong_to_case('imported_cases');
    CREATE INDEX imported_cases_by_row ON imported_cases ("rowKey");
    CREATE INDEX imported_cases_by_import ON imported_cases ("importId") WHERE trashed IS NULL;
  `);
