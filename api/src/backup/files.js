import fs from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { SetupError } from '../config.js';
import { openStorage } from '../gateways/storage/index.js';
import { damaged, readList, sha256 } from './format.js';

const TOGETHER = { concurrency: 8 };

const savedFile = (folder, key) => path.join(folder, 'files', key);

/** Copies every object into the backup, and yields the lines of its list of files. */
export function saveFiles(storage, folder, progress) {
  const copies = openStorage({ dataDir: folder });
  return Readable.from(storage.list()).map(async ({ key }) => {
    const bytes = await storage.get(key).catch((error) => {
      // A removal that began before the backup did may still be finishing. No row points to such a file.
      if (error.code !== 'file_damaged') throw error;
    });
    if (!bytes) return [];
    await copies.put(key, bytes);
    progress('Copying files', 1);
    return [JSON.stringify({ key, sha256: sha256(bytes) })];
  }, TOGETHER);
}

/** Hands each file of the backup to `use`, once it has matched its checksum. */
export const eachSavedFile = (folder, use) =>
  Readable.from(readList(folder, 'files'))
    .flatMap((lines) => lines.map((line) => JSON.parse(line)))
    .forEach(async (file) => {
      const bytes = await fs.readFile(savedFile(folder, file.key)).catch(() => null);
      if (!bytes || sha256(bytes) !== file.sha256) throw damaged(savedFile(folder, file.key));
      await use(file.key, bytes);
    }, TOGETHER);

/** The store must be empty, except for what an interrupted restore of the same backup left. */
export const refuseOtherFiles = (storage, folder) =>
  Readable.from(storage.list()).forEach(async ({ key }) => {
    const saved = await fs.readFile(savedFile(folder, key)).catch(() => null);
    if (!saved?.equals(await storage.get(key))) {
      throw new SetupError('The file store already holds other files. Restore into an empty DATA_DIR or S3_BUCKET. Nothing was changed.');
    }
  }, TOGETHER);
