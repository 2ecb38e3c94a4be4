import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { config, isInside, SetupError } from '../config.js';
import { whileBackingUp } from '../db/backupLock.js';
import { isEmbedded, withOwnConnection } from '../db/connection.js';
import { fileStore } from '../services/media/files.js';
import { findMissingFiles, saveFiles } from './files.js';
import { tableList, writeList, writeManifest } from './format.js';
import { readBetweenRequests, readInOneTransaction } from './snapshot.js';
import { findDataTables, readSequences } from './tables.js';

// A job that is running may not finish, so it counts as waiting. Every job is safe to run twice.
const WAITING_JOBS = `
  SELECT name, data, priority, singleton_key AS "singletonKey", start_after AS "startAfter"
  FROM pgboss.job WHERE state < 'completed' ORDER BY created_on`;

const INSTALLATION = 'SELECT "keyFingerprint", array(SELECT name FROM migrations ORDER BY name) AS migrations FROM installation';

async function saveDatabase(connection, folder, progress) {
  const [installation] = (await connection.query(INSTALLATION)).rows;
  const tables = (await findDataTables(connection)).map((table) => ({ ...table, list: tableList(table.name) }));

  async function* counted(batches) {
    for await (const batch of batches) {
      progress('Saving rows', batch.length);
      yield batch;
    }
  }
  const lists = {};
  const moment = await (isEmbedded() ? readBetweenRequests : readInOneTransaction)(connection, {
    tables,
    queries: [{ list: 'jobs', select: WAITING_JOBS }],
    save: async (list, batches) => (lists[list] = await writeList(folder, list, counted(batches))),
    scratch: path.join(folder, 'scratch'),
    progress,
  });

  const [afterwards] = (await connection.query(INSTALLATION)).rows;
  if (afterwards.migrations.length !== installation.migrations.length) throw new SetupError('The server was upgraded meanwhile. Run this again.');
  return {
    createdAt: moment.toISOString(),
    ...installation,
    // Sequences stand outside transactions and only grow, so a later value is a safe one.
    sequences: await readSequences(connection),
    tables: Object.fromEntries(tables.map(({ name, list }) => [name, lists[list]])),
    jobs: lists.jobs,
  };
}

async function save(folder, progress, earlier) {
  if (existsSync(folder) && (await fs.readdir(folder)).length > 0) throw new SetupError(`${folder} is not empty. Name a new folder for each backup.`);
  if (isInside(config.dataDir, folder)) throw new SetupError('A backup must be outside DATA_DIR.');

  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  const contents = await withOwnConnection((connection) =>
    whileBackingUp(connection, async () => ({
      ...(await saveDatabase(connection, folder, progress)),
      files: await writeList(folder, 'files', saveFiles(fileStore(), folder, progress, earlier)),
    }))
  );
  const missing = await findMissingFiles(folder, contents.tables);
  return { manifest: await writeManifest(folder, { ...contents, missingFiles: missing.count }), missing };
}

// Two at once would share the embedded database's session, and so its cursors.
const oneAtATime = pLimit(1);

/**
 * Writes a backup of the open installation into `folder`, which must be new or empty. Files that the backup in `earlier` holds are
 * shared with it. Resolves its `manifest`, and the files that are `missing`.
 */
export const backUp = (folder, progress, earlier) => oneAtATime(save, folder, progress, earlier);
