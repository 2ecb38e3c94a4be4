export const up = (run) =>
  run(`
    ALTER TABLE notifications
      ADD "noteId" uuid,
      ADD "checklistItemId" uuid,
      -- How many things one act concerned. With several, the row holds only the ids that they share.
      ADD count integer NOT NULL DEFAULT 1,
      ADD "readAt" timestamptz,
      ADD "awaitsMail" boolean NOT NULL DEFAULT false;
    -- Devices have shown these already.
    UPDATE notifications SET "readAt" = "createdAt";

    CREATE INDEX notifications_unread ON notifications ("memberId", "createdAt") WHERE "readAt" IS NULL;
    CREATE INDEX notifications_by_case ON notifications ("caseId", type);
    CREATE INDEX notifications_to_mail ON notifications ("createdAt") WHERE "awaitsMail";

    CREATE POLICY note_visible ON notifications AS RESTRICTIVE
      USING ("noteId" IS NULL OR EXISTS (SELECT FROM notes n WHERE n.id = "noteId" AND n."orgId" = notifications."orgId" OFFSET 0))
      WITH CHECK (true);

    ALTER TABLE notes ADD "editedBy" uuid;

    -- Set when the actor was not at the keyboard: 'import' or 'schedule'.
    ALTER TABLE activity_entries ADD via text;
    -- Both are partial, so that no other statement can mistake them for a way to a case's entries.
    CREATE INDEX activity_in_feed ON activity_entries ("orgId", at, "caseId", ordinal)
      WHERE trashed IS NULL AND via IS DISTINCT FROM 'import';
    CREATE INDEX activity_of_member ON activity_entries ("actorMemberId", at, "caseId", ordinal) WHERE trashed IS NULL AND via IS NULL;
  `);
