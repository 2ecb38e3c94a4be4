export const up = (run) =>
  run(`
    CREATE TABLE share_links (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL,
      "caseId" uuid NOT NULL,
      "tokenHash" text NOT NULL UNIQUE,
      "includeMedia" boolean NOT NULL,
      "createdBy" uuid NOT NULL,
      "createdAt" timestamptz NOT NULL,
      "expiresAt" timestamptz NOT NULL,
      "revokedAt" timestamptz,
      "viewCount" integer NOT NULL,
      PRIMARY KEY (id, "orgId"),
      FOREIGN KEY ("caseId", "orgId") REFERENCES cases (id, "orgId") ON DELETE CASCADE
    );
    CREATE INDEX share_links_by_case ON share_links ("caseId", "orgId", "createdAt", id);
    CREATE INDEX share_links_by_creator ON share_links ("createdBy", "expiresAt");
    CALL isolate('share_links');
  `);
