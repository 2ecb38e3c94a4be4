// Backups under load, and those that involve a PostgreSQL server and an S3 store. `npm run test:cluster` runs this.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { config, loadConfig } from '../../src/config.js';
import { closeDatabase, openDatabase } from '../../src/db/connection.js';
import { closeJobQueue, openJobQueue } from '../../src/db/jobQueue.js';
import { migrate, migrationNames } from '../../src/db/migrate.js';
import { startSeaweed } from '../s3/seaweed.js';
import { eventually } from '../support/eventually.js';
import { createTeam, readAll } from '../support/people.js';
import { runSql, startPostgres } from '../support/postgresServer.js';
import { startRelay } from '../support/relay.js';
import { startServerProcess } from '../support/serverProcess.js';
import { download, upload } from '../support/uploads.js';
import { createLedger } from './faults/ledger.js';
import { fillOrganisation, newKey, newPath, readEverything, s3Settings, teamcase } from './support.js';

const [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);
after(() => Promise.all([postgres.stop(), seaweed.stop()]));

const MASTER_KEY = newKey();
const embedded = () => ({ MASTER_KEY, DATA_DIR: newPath() });
const onPostgres = async () => ({ ...embedded(), DATABASE_URL: await postgres.createDatabase() });

async function run(command, folder, settings) {
  const { status, output } = await teamcase([command, folder], settings);
  assert.equal(status, 0, output);
}

async function start(t, settings) {
  const server = await startServerProcess(settings);
  t.after(() => server.stop());
  return server;
}

const bigger = { ...(await onPostgres()), ...s3Settings(seaweed.s3) };

test('backup and restore move an embedded installation to PostgreSQL and S3', async (t) => {
  const [small, folder] = [embedded(), newPath()];
  const server = await start(t, small);
  const { owner } = await fillOrganisation(server);
  const before = await readEverything(owner);
  await server.stop();

  await run('backup', folder, small);
  await run('restore', folder, bigger);
  await start(t, { ...bigger, PORT: server.port });
  assert.deepEqual(await readEverything(owner), before);
});

test('a backup of a running server holds one moment, with the files that were deleted after it', async (t) => {
  const server = await start(t, bigger);
  const { owner } = await createTeam(server);
  const doomed = await owner.post('/cases', { title: 'Deleted during the backup' });
  const item = await upload(owner, doomed.id, 'log.txt', Buffer.from('Evidence'));

  // The backup's own way to the store is held up, so that the deletion falls between its rows and its files.
  const store = await startRelay(new URL(bigger.S3_ENDPOINT).port);
  t.after(store.close);
  const release = store.hold();
  const folder = newPath();
  const backingUp = run('backup', folder, { ...bigger, S3_ENDPOINT: store.url });
  await eventually(store.connections, 'the backup to reach the files');
  await owner.delete(`/cases/${doomed.id}`);
  await owner.delete('/trash');
  await owner.post('/cases', { title: 'Made during the backup' });
  const removals = `SELECT FROM pgboss.job WHERE name = 'remove-files' AND state = 'completed'`;
  await eventually(async () => (await runSql(bigger.DATABASE_URL, removals)).length, 'the removal job');
  release();
  await backingUp;
  await server.stop();

  const copy = embedded();
  await run('restore', folder, copy);
  await start(t, { ...copy, PORT: server.port });
  assert.deepEqual(
    (await readAll(owner, '/cases')).map(({ title }) => title),
    [doomed.title]
  );
  assert.equal(String((await download(owner, item)).body), 'Evidence');
});

test('a backup of the embedded database, taken amid writes and uploads, holds one moment', async (t) => {
  const [busy, copy, folder] = [{ ...embedded(), RATE_LIMIT_PER_MINUTE: 1e8 }, embedded(), newPath()];
  const ledger = createLedger((await createTeam(await start(t, busy))).owner);
  assert.deepEqual(await ledger.work(1), []);
  const { check } = await ledger.workDuring(() => run('backup', folder, busy));
  await run('restore', folder, copy);
  await check(await start(t, { ...copy, RATE_LIMIT_PER_MINUTE: 1e8 }));
});

test('a backup finds a table that it was never told about, and a restore does not drop it in silence', async (t) => {
  const [source, target, folder] = [await onPostgres(), await onPostgres(), newPath()];
  await (await start(t, source)).stop();
  await runSql(source.DATABASE_URL, 'CREATE TABLE meters AS SELECT 9007199254740993 AS reading');
  await run('backup', folder, source);
  assert.equal(String(gunzipSync(readFileSync(path.join(folder, 'lists/table-meters.jsonl.gz')))), '{"reading": 9007199254740993}\n');

  assert.match((await teamcase(['restore', folder], target)).output, /tables are not those .*: meters/);
  assert.deepEqual(await runSql(target.DATABASE_URL, `SELECT FROM pg_tables WHERE schemaname = 'public'`), []);
});

test('a backup from before later migrations is restored through them', async () => {
  const [old, target, folder] = [await onPostgres(), await onPostgres(), newPath()];
  Object.assign(config, loadConfig(old));
  await openDatabase();
  await migrate(migrationNames().slice(0, 1));
  await openJobQueue();
  await closeJobQueue().finally(closeDatabase);
  await runSql(old.DATABASE_URL, `INSERT INTO users VALUES (gen_random_uuid(), 'hash', now(), '\\x01')`);

  await run('backup', folder, old);
  await run('restore', folder, target);
  const counts = 'SELECT (SELECT count(*)::int FROM migrations) AS migrations, (SELECT count(*)::int FROM users) AS users';
  assert.deepEqual(await runSql(target.DATABASE_URL, counts), [{ migrations: migrationNames().length, users: 1 }]);
});
