export const up = (run) =>
  run(`
    CREATE TABLE logos (
      id uuid PRIMARY KEY,
      "orgId" uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
      sealed bytea NOT NULL,
      CHECK (id = "orgId")
    );
    CALL isolate('logos');
  `);
