export const up = (run) =>
  run(`
    -- The tasks that a row for several still stands for, so that each can be taken back by itself.
    ALTER TABLE notifications ADD "taskIds" uuid[];
    CREATE INDEX notifications_of_several_tasks ON notifications ("memberId") WHERE "taskIds" IS NOT NULL;
  `);
