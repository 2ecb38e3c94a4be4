import fs from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { SetupError } from '../config.js';
import { sealedSize } from '../crypto/sealedFile.js';
import { syncFoldersOf } from '../gateways/storage/disk.js';
import { openStorage } from '../gateways/storage/index.js';
import { FILES_BY_TABLE } from '../models/storedFiles.js';
import { damaged, sha256, tableList, valuesOf } from './format.js';

const TOGETHER = { concurrency: 8 };
const MOST_EXAMPLES = 50;

const savedFile = (folder, key) => path.join(folder, 'files', key);

// A number in place of two long texts, so that a million of them fit in memory.
const fingerprint = (file) => parseInt(sha256(`${file.key} ${file.sha256}`).slice(0, 13), 16);

/** Resolves a function that hard-links an object from the `earlier` backup and resolves its checksum, or null unless it is intact there. */
async function linkerFrom(earlier, folder) {
  const intact = new Set();
  // Whatever cannot be taken from there is copied from the store instead.
  await Readable.from(valuesOf(earlier, 'files'))
    .forEach((file) => intact.add(fingerprint(file)))
    .catch(() => {});

  async function link({ key, size }) {
    const bytes = await fs.readFile(savedFile(earlier, key));
    const checksum = sha256(bytes);
    if (bytes.length !== size || !intact.has(fingerprint({ key, sha256: checksum }))) return null;
    await fs.mkdir(path.dirname(savedFile(folder, key)), { recursive: true, mode: 0o700 });
    await fs.link(savedFile(earlier, key), savedFile(folder, key));
    await syncFoldersOf(path.join(folder, 'files'), key);
    return checksum;
  }
  return (object) => link(object).catch(() => null);
}

/** Puts every object into the backup, and yields the lines of its list of files. Those that `earlier` holds are not stored twice. */
export async function* saveFiles(storage, folder, progress, earlier) {
  const copies = openStorage({ dataDir: folder });
  const link = earlier && (await linkerFrom(earlier, folder));

  async function copy({ key }) {
    const bytes = await storage.get(key).catch((error) => {
      // A removal that began before the backup did may still be finishing. If a row names the object, `findMissingFiles` says so.
      if (error.code !== 'file_damaged') throw error;
    });
    if (!bytes) return null;
    await copies.put(key, bytes);
    return sha256(bytes);
  }

  yield* Readable.from(storage.list()).map(async (object) => {
    const checksum = (await link?.(object)) ?? (await copy(object));
    progress('Copying files', 1);
    return checksum ? [JSON.stringify({ key: object.key, sha256: checksum })] : [];
  }, TOGETHER);
}

/**
 * Checks a backup's files against its rows. Resolves the `count` of objects that are absent or of the wrong size, and `examples`: whose
 * the first ones are, each with its folder in the store.
 */
export async function findMissingFiles(folder, tables) {
  const missing = { count: 0, examples: new Map(), hasMore: false };
  for (const [table, filesOf] of Object.entries(FILES_BY_TABLE).filter(([name]) => name in tables)) {
    await Readable.from(valuesOf(folder, tableList(table)))
      .flatMap((row) => filesOf(row))
      .forEach(async (file) => {
        const saved = await fs.stat(savedFile(folder, file.key)).catch(() => null);
        if (saved?.size === sealedSize(file.size)) return;
        missing.count += 1;
        if (missing.examples.size < MOST_EXAMPLES) missing.examples.set(file.of, path.posix.dirname(file.key));
        else missing.hasMore ||= !missing.examples.has(file.of);
      }, TOGETHER);
  }
  return missing;
}

/** Hands each file of the backup to `use`, once it has matched its checksum. */
export const eachSavedFile = (folder, use) =>
  Readable.from(valuesOf(folder, 'files')).forEach(async (file) => {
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
