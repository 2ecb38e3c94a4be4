// A backup copies files after it has read the rows that point to them, so no file may be removed while one runs.
import { query } from './scope.js';
import { raw, sql } from './sql.js';

const LOCK = `hashtextextended('backup', 0)`;

/** Whoever removes files asks this after the rows' deletion has committed, and comes back later if it is true. */
export async function isBackupRunning() {
  const [{ running }] = await query(
    sql`SELECT EXISTS (
       SELECT FROM pg_locks WHERE locktype = 'advisory' AND granted AND (classid::bigint << 32 | objid::bigint) = ${raw(LOCK)}
         AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
     ) AS running`
  );
  return running;
}

/** Runs `work` under the lock. If the connection was lost meanwhile, so was the lock, and this rejects. */
export async function whileBackingUp(connection, work) {
  await connection.query(`SELECT pg_advisory_lock_shared(${LOCK})`);
  const unlock = async () => (await connection.query(`SELECT pg_advisory_unlock_shared(${LOCK}) AS held`)).rows[0].held;
  const result = await work().catch(async (error) => {
    await unlock().catch(() => {});
    throw error;
  });
  if (!(await unlock())) throw new Error('The connection to the database was lost during the backup.');
  return result;
}
