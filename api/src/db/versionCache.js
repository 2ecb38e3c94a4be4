// Memory for what was unsealed from a row, under a key that holds the row's version (`xmin`), so that nothing has to be invalidated.
import { LRUCache } from 'lru-cache';
import { currentScope } from './scope.js';

export function createVersionCache(megabytes) {
  const cache = new LRUCache({ maxSize: megabytes * 2 ** 20, ttl: 5 * 60_000, ttlResolution: 1000 });
  // Otherwise the text of a deleted record could stay in memory for as long as the server is quiet.
  setInterval(() => cache.purgeStale(), 60_000).unref();
  return cache;
}

// After a failover or a crash, the database can give the number of a lost transaction to another. Either ends every connection, so what
// was remembered before a connection was opened is of no use to it.
const knownConnections = new WeakSet();
let era = 0;

/** What each key of the present scope must begin with. */
export function keyPrefix() {
  const { orgId, transaction } = currentScope();
  // Otherwise a row could change after its version was read, or change twice and keep its version.
  if (!transaction.readOnly) throw new Error('Cached records need a read-only transaction');
  if (!knownConnections.has(transaction.connection)) {
    knownConnections.add(transaction.connection);
    era += 1;
  }
  return `${era} ${orgId} `;
}
