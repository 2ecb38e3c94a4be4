// After any change, every open device asks for its lists again, and fetching and unsealing their rows is most of that work. So a list
// asks the database only which rows it holds, in which versions, and the versions that this process has seen come from memory.
import { shareRecord } from '../http/replyJson.js';
import { createVersionCache, keyPrefix } from './versionCache.js';

/** A row's id, followed by the number of the transaction that last wrote to it. */
export const ROW_VERSION = 'concat(id, xmin)';

const idOfVersion = (version) => version.slice(0, 36);

// A record is held as an object and as JSON, with and without a reply's extras, at up to two bytes a letter.
const bytesOf = (row) => 3000 + 6 * row.sealed.length;

const records = createVersionCache(32);

/** The frozen records of these row versions, in their order. Without `keep`, those that had to be fetched are not remembered. */
export async function recall(table, versions, { keep = true } = {}) {
  const prefix = `${keyPrefix()}${table.name} `;
  const known = versions.map((version) => records.get(prefix + version));
  const missing = versions.filter((_, index) => !known[index]).map(idOfVersion);
  if (missing.length === 0) return known;

  const rows = await table.rowsOf(missing);
  return versions.map((version, index) => {
    if (known[index]) return known[index];
    const row = rows.get(idOfVersion(version));
    const record = shareRecord(table.fromRow(row));
    if (keep) records.set(prefix + version, record, { size: bytesOf(row) });
    return record;
  });
}
