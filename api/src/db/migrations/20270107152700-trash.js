export const up = (run) =>
  run(`
    -- The one definition of "visible". A row in the trash was deleted 'itself' or 'with its case', and no request can read or change it.
    CREATE PROCEDURE hide_trash(target regclass) LANGUAGE plpgsql AS $$ BEGIN
      EXECUTE format('ALTER TABLE %s ADD trashed text', target);
      EXECUTE format('CREATE POLICY outside_trash ON %s AS RESTRICTIVE USING (trashed IS NULL)', target);
    END $$;

    -- A table with a "caseId" calls this in place of isolate. Its rows then go to the trash, come back and are purged with their case.
    -- It needs an index that starts with "caseId".
    CREATE PROCEDURE belong_to_case(target regclass) LANGUAGE plpgsql AS $$ BEGIN
      EXECUTE format('ALTER TABLE %s ADD FOREIGN KEY ("caseId", "orgId") REFERENCES cases (id, "orgId") ON DELETE CASCADE', target);
      CALL isolate(target);
      CALL hide_trash(target);
    END $$;

    -- Moves all that these cases hold into the trash, or out of it. What was deleted by itself stays where it is.
    CREATE FUNCTION mark_case_contents(organisation uuid, case_ids uuid[], was text, becomes text) RETURNS void LANGUAGE plpgsql AS $$
      DECLARE target regclass;
      BEGIN
        FOR target IN SELECT polrelid FROM pg_policy WHERE polname = 'outside_trash' AND polrelid <> 'cases'::regclass LOOP
          EXECUTE format('UPDATE %s SET trashed = $4 WHERE "caseId" = ANY($2) AND "orgId" = $1 AND trashed IS NOT DISTINCT FROM $3', target)
            USING organisation, case_ids, was, becomes;
        END LOOP;
      END $$;

    DO $$ DECLARE target regclass; BEGIN
      FOR target IN SELECT DISTINCT conrelid FROM pg_constraint WHERE confrelid IN ('cases'::regclass, 'checklists'::regclass) LOOP
        CALL hide_trash(target);
      END LOOP;
    END $$;
    CALL hide_trash('cases');

    -- Notifications are written without their case's lock, so they cannot be marked with it. OFFSET 0 keeps each check to one look-up.
    CREATE POLICY subject_visible ON notifications AS RESTRICTIVE
      USING (("caseId" IS NULL OR EXISTS (SELECT FROM cases c WHERE c.id = "caseId" AND c."orgId" = notifications."orgId" OFFSET 0))
         AND ("taskId" IS NULL OR EXISTS (SELECT FROM tasks t WHERE t.id = "taskId" AND t."orgId" = notifications."orgId" OFFSET 0)))
      WITH CHECK (true);

    CREATE TABLE trash_entries (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL,
      "caseId" uuid NOT NULL,
      type text NOT NULL,
      "recordId" uuid NOT NULL,
      -- For a task, the ids of the notes and files that were attached to it, by table.
      attached jsonb NOT NULL,
      "deletedBy" uuid NOT NULL,
      "deletedAt" timestamptz NOT NULL,
      sealed bytea NOT NULL,
      PRIMARY KEY (id, "orgId"),
      UNIQUE ("recordId", "orgId", type)
    );
    CREATE INDEX trash_by_case ON trash_entries ("caseId", "orgId");
    CREATE INDEX trash_in_order ON trash_entries ("orgId", "deletedAt", id);
    CREATE INDEX trash_by_age ON trash_entries ("deletedAt");
    CALL belong_to_case('trash_entries');

    -- Until then the planner would assume that nearly every row is in the trash. Empty tables are left alone: once it knows them to be
    -- empty, it finds every index equally good, and prepared statements keep that choice while the table grows.
    DO $$ DECLARE target regclass; BEGIN
      FOR target IN SELECT polrelid FROM pg_policy JOIN pg_class ON pg_class.oid = polrelid WHERE polname = 'outside_trash' AND reltuples > 0 LOOP
        EXECUTE format('ANALYZE %s (trashed)', target);
      END LOOP;
    END $$;
  `);
