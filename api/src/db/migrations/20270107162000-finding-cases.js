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

    -- None starts with "orgId", or a plan that is made while the table is small could use it for look-ups by id.
    CREATE INDEX cases_by_site ON cases ("siteId", "orgId", "createdAt", "refNumber") WHERE "siteId" IS NOT NULL;
    CREATE INDEX cases_by_day_created ON cases (status, "orgId", "createdAt");
    CREATE INDEX cases_by_day_closed ON cases (status, "orgId", "closedAt") WHERE "closedAt" IS NOT NULL;
    CREATE INDEX cases_urgent ON cases (status, "orgId") WHERE urgent;
    CREATE INDEX cases_with_findings ON cases (status, "orgId") WHERE "findingCount" > 0;
  `);
