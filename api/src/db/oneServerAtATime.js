import { isEmbedded, withOwnConnection } from './connection.js';

/**
 * Makes servers that start together take turns at `work`, which may use any number of transactions. pg-boss needs this: it creates its
 * schema before it takes a lock of its own. The lock has a connection to itself, so that a pool of one is still free for the work.
 */
export async function oneServerAtATime(work) {
  if (isEmbedded()) return work();
  return withOwnConnection(async (connection) => {
    await connection.query(`SELECT pg_advisory_lock(hashtextextended('start', 0))`);
    return work();
  });
}
