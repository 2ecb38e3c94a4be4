import { seeingTrash, write } from '../db/scope.js';
import { ofCase, raw, sql } from '../db/sql.js';

/**
 * Keeps from clients all that is in a place which is about to go, also what waits in the trash. `place` is a column, such as 'folderId',
 * and `ids` are its values.
 */
export function markContents(caseId, place, ids) {
  const within = sql`${ofCase(caseId)} AND ${raw(`"${place}"`)} = ANY(${ids})`;
  const writeAll = (statement) => seeingTrash(() => write(statement));
  writeAll(sql`UPDATE media_items SET internal = true WHERE ${within}`);
  if (place === 'taskId') writeAll(sql`UPDATE notes SET "sharedBy" = NULL WHERE ${within}`);
  if (place === 'checklistItemId') writeAll(sql`UPDATE tasks SET internal = true, version = version + 1 WHERE ${within} AND NOT internal`);
}
