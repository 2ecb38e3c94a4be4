import { query } from '../db/scope.js';
import { raw, sql } from '../db/sql.js';

/**
 * Which rows name which objects in the file store. Backups, restores and the start check the store against this, so a table that names
 * files belongs here. Each function turns a row, as plain JSON, into `{ key, size, of }` for each object: `size` is before sealing, and
 * `of` tells the operator whose it is. A row may come from the backup of an earlier release, without the newer columns.
 */
export const FILES_BY_TABLE = {
  media_items: ({ id, caseId, storageKey, parts }) =>
    Object.values(parts)
      .flat()
      .map(({ name, size }) => ({ key: `${storageKey}/${name}`, size, of: `file ${id} of case ${caseId}` })),
};

/** One object from each of some rows, picked at random across organisations, so it needs the system's scope. */
export async function sampleStoredFiles() {
  const files = [];
  for (const [table, filesOf] of Object.entries(FILES_BY_TABLE)) {
    const rows = await query(sql`SELECT to_jsonb(t) AS row FROM (SELECT * FROM ${raw(table)} ORDER BY random() LIMIT 200) t`);
    files.push(...rows.flatMap(({ row }) => filesOf(row).slice(0, 1)));
  }
  return files;
}
