import { config, SetupError } from '../config.js';
import { loadMasterKey } from '../crypto/masterKey.js';
import { closeDatabase, openDatabase, withConnection } from '../db/connection.js';
import { closeJobQueue, enqueue, openJobQueue } from '../db/jobQueue.js';
import { migrate, migrationNames } from '../db/migrate.js';
import { asSystem, currentScope, takeTurn } from '../db/scope.js';
import { closeFiles, fileStore } from '../services/media/files.js';
import { refuseUnwritableDataDir } from '../startup/checks.js';
import { declareQueues } from '../startup/jobRunner.js';
import { loadFolder } from '../support/loadFolder.js';
import { eachSavedFile, findMissingFiles, refuseOtherFiles } from './files.js';
import { damaged, readList, readManifest, tableList, valuesOf, verifyList } from './format.js';
import { findDataTables, findTables, insertRows, refill, writeSequences } from './tables.js';

async function verify(folder, manifest, progress) {
  if (manifest.migrations.some((name) => !migrationNames().includes(name))) {
    throw new SetupError('This backup was made by a newer version of Team Case. Install that version.');
  }
  loadMasterKey(manifest.keyFingerprint);
  for (const [table, list] of Object.entries(manifest.tables)) await verifyList(folder, tableList(table), list);
  for (const name of ['jobs', 'files']) await verifyList(folder, name, manifest[name]);
  await eachSavedFile(folder, () => progress('Checking files', 1));
}

async function refuseUsedDatabase(connection) {
  if ((await findTables(connection)).length === 0) return;
  throw new SetupError('The database is already in use. Restore into a new DATA_DIR or an empty database at DATABASE_URL. Nothing was changed.');
}

async function loadTables(connection, folder, manifest, progress) {
  const tables = await findDataTables(connection);
  const [made, saved] = [tables.map(({ name }) => name), Object.keys(manifest.tables)];
  const unmatched = [...made, ...saved].filter((name) => made.includes(name) !== saved.includes(name));
  if (unmatched.length > 0) throw new SetupError(`The backup's tables are not those that its version of Team Case makes: ${unmatched.join(', ')}.`);

  await refill(connection, tables, async () => {
    for (const table of tables) {
      let count = 0;
      for await (const lines of readList(folder, tableList(table.name))) {
        count += await insertRows(connection, table, lines);
        progress('Restoring rows', lines.length);
      }
      if (count !== manifest.tables[table.name].count) throw damaged(`the table ${table.name}`);
    }
  });
  await writeSequences(connection, manifest.sequences);
}

async function loadJobs(folder) {
  const jobs = await loadFolder('jobs');
  for await (const { name, data, priority, singletonKey, startAfter } of valuesOf(folder, 'jobs')) {
    // The queue drops a job that has been due for long, so one from an old backup is due from now.
    const options = { priority, singletonKey, startAfter: new Date(Math.max(Date.parse(startAfter), Date.now())) };
    if (jobs.some((job) => job.name === name)) await enqueue(name, data, options);
  }
}

// One transaction, so that an interrupted restore leaves the database empty. The rows go into the tables of the version that made the
// backup, and the newer migrations then run over them.
const loadDatabase = (folder, manifest, progress) =>
  asSystem(async () => {
    takeTurn('set-up');
    const { connection } = currentScope().transaction;
    await refuseUsedDatabase(connection);
    await migrate(manifest.migrations);
    await loadTables(connection, folder, manifest, progress);
    await loadJobs(folder);
    await migrate();
  });

async function fill(folder, manifest, progress) {
  await withConnection(refuseUsedDatabase);
  await refuseOtherFiles(fileStore(), folder);
  await eachSavedFile(folder, async (key, bytes) => {
    await fileStore().put(key, bytes);
    progress('Restoring files', 1);
  });

  await openJobQueue();
  try {
    await declareQueues();
    await loadDatabase(folder, manifest, progress);
  } finally {
    await closeJobQueue();
  }
}

/** Checks the whole backup in `folder` and fills an empty installation from it. Resolves its `manifest`, and the files that are `missing`. */
export async function restore(folder, progress) {
  const manifest = await readManifest(folder);
  await verify(folder, manifest, progress);
  const missing = await findMissingFiles(folder, manifest.tables);

  refuseUnwritableDataDir(config);
  await openDatabase();
  await fill(folder, manifest, progress).finally(closeFiles).finally(closeDatabase);
  return { manifest, missing };
}
