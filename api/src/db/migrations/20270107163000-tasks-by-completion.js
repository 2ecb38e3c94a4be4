export const up = (run) =>
  run(`
    -- It starts with the status for the reason that the indexes of the case filters do. The overview is counted from it alone.
    CREATE INDEX tasks_by_completion ON tasks (status, "orgId", "completedAt", id) INCLUDE ("assigneeMemberId", "dueDate", trashed)
      WHERE "completedAt" IS NOT NULL;
  `);
