// Accidents that must stop the program with a plain message, before they cost any data.
import fs from 'node:fs';
import path from 'node:path';
import { config, SetupError } from '../config.js';
import { embeddedFolder, isEmbedded } from '../db/connection.js';
import { asSystem } from '../db/scope.js';
import { sampleStoredFiles } from '../models/storedFiles.js';
import { fileStore } from '../services/media/files.js';
import { logFault } from '../support/log.js';

export const lacksEmbeddedDatabase = () => isEmbedded() && !fs.existsSync(embeddedFolder());

/** The database's new files would belong to root, and the server could no longer write to them. */
export function refuseOtherUsersData(folder) {
  if (process.getuid?.() !== 0 || fs.statSync(folder).uid === 0) return;
  throw new SetupError(`${folder} belongs to another user. While the server is stopped, run this as the user that runs the server.`);
}

export function refuseUnwritableDataDir({ dataDir, inMemory, databaseUrl, s3, smtpUrl }) {
  if (inMemory || (databaseUrl && s3 && smtpUrl)) return;
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const folders = [dataDir, path.join(dataDir, 'database'), path.join(dataDir, 'files')];
    for (const folder of folders.filter(fs.existsSync)) fs.accessSync(folder, fs.constants.W_OK);
  } catch (error) {
    throw new SetupError(`Cannot write to ${error.path} (${error.code}). Set DATA_DIR to a folder that this user can write to.`);
  }
}

/** New uploads would land in the wrong place, and be hidden once the right store is back. */
export async function refuseLostFileStore() {
  if (config.startWithoutFiles) return;
  const files = await asSystem(sampleStoredFiles);
  for (const { key } of files) {
    try {
      return void (await fileStore().get(key, { start: 0, end: 0 }));
    } catch (error) {
      // A store that does not answer may come back, and work without files can go on meanwhile.
      if (error.code !== 'file_damaged') return logFault('checking the file store', error);
    }
  }
  if (files.length === 0) return;
  const store = config.s3 ? `S3_BUCKET (${config.s3.bucket})` : path.join(config.dataDir, 'files');
  throw new SetupError(
    `The uploaded files are missing from ${store}. Mount the volume, correct the setting or copy files/ back from a backup.\n` +
      'If they are lost for good, start with START_WITHOUT_FILES=true.'
  );
}
