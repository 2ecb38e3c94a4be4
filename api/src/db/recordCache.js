// After any change, every open device asks for its lists again, and fetching and unsealing their rows is most of that work. So a list
// asks the database only which rows it holds, in which versions, and the versions that this process has seen come from memory.
import { LRUCache } from 'lru-cache';
import { shareRecord } from '../http/replyJson.js';
import { currentScope } from './scope.js';

/** A row's id, followed by the number of the transaction that last wrote to it. */
export const ROW_VERSION = 'concat(id, xmin)';

const idOfVersion = (version) => version.slice(0, 36);

// A record is held as an object and as JSON, with and without a reply's extras, at up to two bytes a letter.
const bytesOf = (row) => 3000 + 6 * row.sealed.length;

const records = new LRUCache({ maxSize: 32 * 2 ** 20, ttl: 5 * 60_000, ttlResolution: 1000 });
// Otherwise the text of a deleted record could stay in memory for as long as the server is quiet.
setInterval(() => records.purgeStale(), 60_000).unref();

// After a failover or a crash, the database can give the number of a lost transaction to another. Either ends every connection, so what
// was remembered before a connection was opened is of no use to it.
const knownConnections = new WeakSet();
let era = 0;

function currentEra(connection) {
  if (!knownConnections.has(connection)) {
    knownConnections.add(connection);
    records.clear();
    era += 1;
  }
  return era;
}

/** The frozen records of these row versions, in their order. Without `keep`, those that had to be fetched are not remembered. */
export async function recall(table, versions, { keep = true } = {}) {
  const { orgId, transaction } = currentScope();
  // Otherwise a row could change between the two reads, or change twice and keep its version.
  if (!transaction.readOnly) throw new Error('Cached records need a read-only transaction');

  const prefix = `${currentEra(transaction.connection)} ${table.name} ${orgId} `;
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
