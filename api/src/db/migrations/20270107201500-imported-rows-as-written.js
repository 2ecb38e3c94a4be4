export const up = (run) =>
  run(`
    -- A keyed hash of the row with its dates as they were written, which no choice of a date order changes.
    ALTER TABLE imported_cases ADD "writtenKey" text;
    CREATE INDEX imported_cases_as_written ON imported_cases ("writtenKey") WHERE "writtenKey" IS NOT NULL;
  `);
