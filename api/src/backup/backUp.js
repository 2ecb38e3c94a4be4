import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { config, SetupError } from '../config.js';
import { whileBackingUp } from '../db/backupLock.js';
import { isEmbedded, withConnection } from '../db/connection.js';
import { saveFiles } from './files.js';
import { tableList, writeList, writeManifest } from './format.js';
import { withInstallation } from './installation.js';
import { findDataTables, holdTables, readSequences, rowsOf, selectAll } from './tables.js';

// A job that is running may not finish, so it counts as waiting. Every job is safe to run twice.
const WAITING_JOBS = `
  SELECT name, data, priority, singleton_key AS "singletonKey", start_after AS "startAfter"
  FROM pgboss.job WHERE state < 'completed' ORDER BY created_on`;

const noData = () => new SetupError(`There is no Team Case data ${isEmbedded() ? `in DATA_DIR (${config.dataDir})` : 'at DATABASE_URL'}.`);

/** Saves the database as it was at one moment. */
async function saveDatabase(connection, folder, progress) {
  // With row_security off, a table that would hide rows from this role is an error instead.
  await connection.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; SET LOCAL row_security = off');
  const createdAt = new Date().toISOString();
  const found = await findDataTables(connection);
  if (!found.some(({ name }) => name === 'organisations')) throw noData();
  await holdTables(connection, found);

  async function* counted(batches) {
    for await (const batch of batches) {
      progress('Saving rows', batch.length);
      yield batch;
    }
  }
  const tables = {};
  for (const table of found) tables[table.name] = await writeList(folder, tableList(table.name), counted(rowsOf(connection, selectAll(table))));
  const jobs = await writeList(folder, 'jobs', rowsOf(connection, WAITING_JOBS));
  const sequences = await readSequences(connection);
  const { rows } = await connection.query(
    'SELECT "keyFingerprint", array(SELECT name FROM migrations ORDER BY name) AS migrations FROM installation'
  );
  await connection.query('COMMIT');
  return { createdAt, ...rows[0], sequences, tables, jobs };
}

/** Writes a backup into `folder`, which must be new or empty, and resolves its manifest. It needs no master key. */
export async function backUp(folder, progress) {
  if (isEmbedded() && !existsSync(path.join(config.dataDir, 'database'))) throw noData();
  if (existsSync(folder) && (await fs.readdir(folder)).length > 0) throw new SetupError(`${folder} is not empty. Name a new folder for each backup.`);
  if (folder.startsWith(config.dataDir + path.sep)) throw new SetupError('A backup must be outside DATA_DIR.');

  return withInstallation(async (storage) => {
    await fs.mkdir(folder, { recursive: true, mode: 0o700 });
    const contents = await withConnection((connection) =>
      whileBackingUp(connection, async () => ({
        ...(await saveDatabase(connection, folder, progress)),
        files: await writeList(folder, 'files', saveFiles(storage, folder, progress)),
      }))
    );
    return writeManifest(folder, contents);
  });
}
