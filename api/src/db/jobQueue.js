import { setImmediate as nextTurn } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import { logFault } from '../support/log.js';
import { isEmbedded, withConnection } from './connection.js';
import { afterCommit, asSystem, currentScope, query } from './scope.js';
import { sql } from './sql.js';

let boss;
const workersByQueue = new Map();

// pg-boss stops without waiting for a fetch that is under way, or for the job that it brings. Closing waits for these itself.
const underWay = new Set();
const tracked =
  (work) =>
  (...values) => {
    const result = work(...values).finally(() => underWay.delete(result));
    underWay.add(result);
    return result;
  };

const executeSql = tracked((text, values) =>
  withConnection(async (connection) => {
    try {
      return await connection.query(text, values);
    } catch (error) {
      // Some of pg-boss's scripts open a transaction, which must not stay open on a shared connection.
      await connection.query('ROLLBACK').catch(() => {});
      throw error;
    }
  })
);

export async function openJobQueue() {
  workersByQueue.clear();
  boss = new PgBoss({ db: { executeSql }, schedule: false, maintenanceIntervalSeconds: 30, archiveCompletedAfterSeconds: 3600, deleteAfterDays: 1 });
  boss.on('error', (error) => logFault('job upkeep', error));
  await boss.start();
  // Only one server can hold the embedded database, so a job that is marked as running was cut short by a crash.
  if (isEmbedded()) await executeSql(`UPDATE pgboss.job SET state = 'retry' WHERE state = 'active'`);
}

export async function closeJobQueue() {
  await boss.stop({ timeout: 10_000 });
  while (underWay.size > 0) await Promise.allSettled(underWay).then(nextTurn);
}

const wake = (name) => workersByQueue.get(name)?.forEach((id) => boss.notifyWorker(id));

/** Adds a job that commits or rolls back with the current scope. `data` is stored in the clear, so it holds only ids. */
export async function enqueue(name, data, options) {
  const { transaction } = currentScope();
  const id = await boss.send(name, data, { ...options, db: { executeSql: (text, values) => transaction.query({ text, values }) } });
  if (!id && !options?.singletonKey) throw new Error(`There is no job named ${name}`);
  afterCommit(() => wake(name));
}

/**
 * `enqueue` for work of which one organisation (`data.orgId`) may bring any amount. The queue runs in rounds, each of a lower priority
 * than the last. A job joins the present round, or the one after its organisation's last job, so organisations take turns.
 */
export async function enqueueInTurn(name, data) {
  const [{ priority }] = await asSystem(() =>
    query(sql`
      SELECT coalesce(min(priority) FILTER (WHERE data->>'orgId' = ${data.orgId}) - 1, max(priority), 0) AS priority
      FROM pgboss.job WHERE name = ${name} AND state IN ('created', 'active')`)
  );
  await enqueue(name, data, { priority });
}

/** Creates a job's queue. `options` are pg-boss's. */
export async function declareQueue({ name, options }) {
  await boss.createQueue(name, { name, retryLimit: 10, retryDelay: 5, retryBackoff: true, expireInSeconds: 120, ...options });
}

export async function startWorkers({ name, run, concurrency = 1 }) {
  async function handle([job]) {
    // Left alone, a worker sleeps between jobs even when more are waiting.
    wake(name);
    try {
      await run(job.data);
    } catch (error) {
      // What it was about has been deleted, perhaps with its whole organisation.
      if (error.code === 'not_found') return;
      logFault(`job ${name}`, error);
      // pg-boss stores what is thrown, and the real error may quote someone's text.
      throw new Error('Failed; see the log');
    }
  }
  workersByQueue.set(
    name,
    await Promise.all(Array.from({ length: concurrency }, () => boss.work(name, { pollingIntervalSeconds: 2 }, tracked(handle))))
  );
}
