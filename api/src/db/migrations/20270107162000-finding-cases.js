export const up = (run) =>
  run(`
    ALTER TABLE cases
      ADD "closedAt" timestamptz,
      ADD "findingCount" integer NOT NULL DEFAULT 0,
      -- A keyed hash of the location.
      ADD "siteId" text,
      -- The three come from sealed values, so a job works them out for the cases that are already stored.
      ADD "factsPending" boolean NOT NULL DEFAULT true;
    ALTER TABLE cases ALTER "factsPending" SET DEFAULT false;
    CREATE INDEX cases_with_facts_pending ON cases ("orgId", "refNumber") WHERE "factsPending";

    -- It does not start with "orgId", or a plan that is made while the table is small could use it for look-ups by id.
    CREATE INDEX cases_by_site ON cases ("siteId", "orgId", "createdAt", "refNumber") WHERE "siteId" IS NOT NULL;
  `);
