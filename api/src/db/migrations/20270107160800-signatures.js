export const up = (run) =>
  run(`
    CREATE TABLE signatures (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL,
      "caseId" uuid NOT NULL,
      state text NOT NULL CHECK (state IN ('valid', 'unmatched', 'voided')),
      -- False for a signature of completed tasks.
      "forChecklist" boolean NOT NULL,
      "collectedBy" uuid NOT NULL,
      "signedAt" timestamptz NOT NULL,
      "receivedAt" timestamptz NOT NULL,
      "voidedBy" uuid,
      "voidedAt" timestamptz,
      sealed bytea NOT NULL,
      PRIMARY KEY (id, "orgId")
    );
    CREATE INDEX signatures_by_case ON signatures ("caseId", "orgId");
    CALL belong_to_case('signatures');
  `);
