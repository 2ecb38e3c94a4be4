import { queryColumn } from '../db/scope.js';
import { sql } from '../db/sql.js';

/** A Set of those sessions that have not ended, and whose person is a member of the organisation. It needs the system's scope. */
export const standingSessions = async (orgId, sessionIds) =>
  new Set(
    await queryColumn(sql`
      SELECT s.id FROM sessions s JOIN members m ON m."userId" = s."userId"
      WHERE s.id = ANY(${`{${sessionIds}}`}) AND m."orgId" = ${orgId} AND m.active`)
  );
