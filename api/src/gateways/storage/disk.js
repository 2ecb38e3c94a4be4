import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { mediaErrors } from '@teamcase/domain/media';
import { syncPath } from '../../support/syncPath.js';

const DRAFT = '.draft';

const unlessMissing = (error) => {
  if (error.code !== 'ENOENT') throw error;
};

/** A name lasts only once its folder is flushed, and any folder above may be new too. */
export function syncFoldersOf(root, key) {
  const folders = key.split('/').map((_, depth, names) => path.join(root, ...names.slice(0, depth)));
  return Promise.all([path.dirname(root), ...folders].map(syncPath));
}

export function openDiskStorage(root) {
  async function put(key, bytes) {
    const file = path.join(root, key);
    const draft = `${file}.${randomUUID()}${DRAFT}`;
    await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    try {
      await fs.writeFile(draft, bytes, { mode: 0o600, flush: true });
      await fs.rename(draft, file);
    } catch (error) {
      await fs.rm(draft, { force: true });
      throw error;
    }
    await syncFoldersOf(root, key);
  }

  async function get(key, { start = 0, end = Infinity } = {}) {
    const file = await fs.open(path.join(root, key)).catch(unlessMissing);
    if (!file) throw mediaErrors.fileDamaged();
    try {
      const length = Math.max(0, Math.min(end + 1, (await file.stat()).size) - start);
      const { buffer, bytesRead } = await file.read({ buffer: Buffer.allocUnsafe(length), position: start });
      return buffer.subarray(0, bytesRead);
    } finally {
      await file.close();
    }
  }

  // Objects may be deleted while this walks, as during a backup of a running server.
  async function* list(folder) {
    for (const name of (await fs.readdir(path.join(root, folder)).catch(unlessMissing)) ?? []) {
      const key = path.posix.join(folder, name);
      const entry = await fs.stat(path.join(root, key)).catch(unlessMissing);
      if (entry?.isDirectory()) yield* list(key);
      else if (entry && !name.includes('.')) yield { key, size: entry.size };
    }
  }

  return { put, get, list, remove: (key) => fs.rm(path.join(root, key), { recursive: true, force: true, maxRetries: 2 }) };
}
