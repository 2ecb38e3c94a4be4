// Each index of the case list holds all that the list filters and sorts by. Passing over a case then takes no read of its row, which is
// ten times quicker.
const LISTED = 'id orgId status refNumber updatedAt createdAt closedAt dueOrder ownerMemberId findingCount openTaskCount urgent trashed'.split(' ');

function listIndex(name, keys, where = 'true') {
  const others = LISTED.map((column) => `"${column}"`).filter((column) => !keys.includes(column));
  return `DROP INDEX IF EXISTS ${name}; CREATE INDEX ${name} ON cases (${keys}) INCLUDE (${others}) WHERE ${where};`;
}

export const up = (run) =>
  run(`
    ${listIndex('cases_by_updated', '"orgId", "status", "updatedAt", "refNumber"')}
    ${listIndex('cases_by_due', '"orgId", "status", "dueOrder", "refNumber"')}
    ${listIndex('cases_by_created', '"orgId", "status", "refNumber"')}

    -- With "orgId" first, a plan that is made while the table is small could use these for look-ups by id.
    ${listIndex('cases_by_owner', '"ownerMemberId", "status"')}
    ${listIndex('cases_by_reference', '"refNumber", "orgId"')}
    ${listIndex('cases_by_day_created', '"status", "orgId", "createdAt" DESC')}
    ${listIndex('cases_by_day_closed', '"status", "orgId", "closedAt" DESC', '"closedAt" IS NOT NULL')}
    ${listIndex('cases_urgent', '"status", "orgId"', 'urgent')}
    ${listIndex('cases_with_findings', '"status", "orgId"', '"findingCount" > 0')}

    DROP INDEX tasks_by_assignee;
    CREATE INDEX tasks_by_assignee ON tasks ("orgId", "assigneeMemberId", "dueOrder", "createdAt", id) INCLUDE ("caseId", urgent, trashed)
      WHERE pending;

    -- An index answers alone only for the pages of a table that have been vacuumed since they last changed.
    ALTER TABLE cases SET (autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.02);
    ALTER TABLE tasks SET (autovacuum_vacuum_scale_factor = 0.02, autovacuum_vacuum_insert_scale_factor = 0.02);

    -- A statement is planned once for all organisations. This makes the plan suit the largest of them, and not the average one.
    ALTER TABLE cases ALTER "orgId" SET (n_distinct = 1);
    ALTER TABLE tasks ALTER "orgId" SET (n_distinct = 1);
    DO $$ BEGIN IF pg_relation_size('cases') > 0 THEN ANALYZE cases, tasks; END IF; END $$;
  `);
