export const up = (run) =>
  run(`
    CREATE UNIQUE INDEX invites_one_pending ON invites ("orgId", "emailHash") WHERE status = 'pending';

    -- One row for each invitation mail of the last day, to count them.
    CREATE TABLE invite_mails (
      id uuid PRIMARY KEY,
      "orgId" uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
      "senderUserId" uuid NOT NULL,
      "emailHash" text NOT NULL,
      "createdAt" timestamptz NOT NULL
    );
    CREATE INDEX ON invite_mails ("senderUserId", "createdAt");
    CALL isolate('invite_mails');

    -- A row for each toggle that someone has switched off.
    CREATE TABLE muted_notifications (
      "orgId" uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
      "memberId" uuid NOT NULL,
      pref text NOT NULL,
      PRIMARY KEY ("memberId", pref)
    );
    CALL isolate('muted_notifications');

    -- Ids only. The words are put together when a device asks, and what has been deleted by then is left out.
    CREATE TABLE notifications (
      id uuid PRIMARY KEY,
      "orgId" uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
      "memberId" uuid NOT NULL,
      type text NOT NULL,
      "actorMemberId" uuid,
      "caseId" uuid,
      "taskId" uuid,
      "dueDate" date,
      status text,
      "awaitsPush" boolean NOT NULL,
      "createdAt" timestamptz NOT NULL
    );
    CREATE INDEX notifications_by_member ON notifications ("memberId", "createdAt");
    CREATE INDEX notifications_by_age ON notifications ("createdAt");
    CREATE INDEX notifications_to_push ON notifications ("orgId") WHERE "awaitsPush";
    -- This is what sends each reminder once, whichever processes look for it and whatever their clocks say.
    CREATE UNIQUE INDEX notifications_one_reminder ON notifications ("taskId", "memberId", "dueDate") WHERE type = 'task_due';
    CALL isolate('notifications');

    -- A token ends with its session, so a phone that was signed out from elsewhere gets nothing more.
    CREATE TABLE device_tokens (
      id uuid PRIMARY KEY,
      "orgId" uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
      "memberId" uuid NOT NULL,
      "sessionId" uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      platform text NOT NULL CHECK (platform IN ('ios', 'android')),
      sealed bytea NOT NULL,
      UNIQUE ("sessionId", "memberId")
    );
    CREATE INDEX ON device_tokens ("memberId");
    CALL isolate('device_tokens');
  `);
