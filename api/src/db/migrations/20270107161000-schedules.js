export const up = (run) =>
  run(`
    -- A schedule holds its own copy of what it repeats, so it outlives the case that it came from.
    CREATE TABLE schedules (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
      "ownerMemberId" uuid NOT NULL,
      every integer NOT NULL,
      unit text NOT NULL CHECK (unit IN ('day', 'week', 'month')),
      "firstDate" date NOT NULL,
      "untilDate" date,
      "leadDays" integer NOT NULL,
      state text NOT NULL CHECK (state IN ('active', 'paused', 'ended')),
      -- The first date that has no case yet, the day on which it gets one, and the last date that has one.
      "nextDate" date,
      "makeOn" date GENERATED ALWAYS AS ("nextDate" - "leadDays") STORED,
      "lastDate" date,
      -- The dates that were last passed over, because more were missed than are made up for.
      "skippedFrom" date,
      "skippedTo" date,
      "createdBy" uuid NOT NULL,
      "createdAt" timestamptz NOT NULL,
      version integer NOT NULL,
      sealed bytea NOT NULL,
      PRIMARY KEY (id, "orgId")
    );
    CREATE INDEX schedules_in_order ON schedules ("orgId", "nextDate");
    CREATE INDEX schedules_to_make ON schedules ("makeOn") WHERE state = 'active';
    CREATE INDEX schedules_that_skipped ON schedules ("skippedTo") WHERE "skippedTo" IS NOT NULL;
    CALL isolate('schedules');

    -- The case that a schedule was made from has no "occurrenceDate".
    ALTER TABLE cases ADD "scheduleId" uuid, ADD "occurrenceDate" date;
    CREATE UNIQUE INDEX cases_by_schedule ON cases ("scheduleId", "occurrenceDate", "orgId") WHERE "scheduleId" IS NOT NULL;
  `);
