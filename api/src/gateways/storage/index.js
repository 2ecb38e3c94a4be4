import path from 'node:path';
import { errors, Refusal } from '@teamcase/domain/errors';
import { mediaErrors } from '@teamcase/domain/media';
import { openDiskStorage } from './disk.js';
import { openMemoryStorage } from './memory.js';

// Keys become paths, and on restore they come from a backup.
const KEY = /^[\w-]+(\/[\w-]+)*$/;

/**
 * The file store. Its objects are small, sealed already, and never change.
 *
 * - `put(key, buffer)` resolves once the object is whole and durable.
 * - `get(key, range?)` resolves to a Buffer. A range is `{ start, end }`, both inclusive.
 * - `list(folder?)` yields `{ key, size }` for every object under a folder, such as `a` for `a/b/c`.
 * - `remove(key)` deletes an object or a whole folder, if it is there.
 */
export function openStorage({ inMemory, dataDir, s3 }) {
  // The S3 client is slow to load, so only those who use it wait for it.
  const driver = inMemory
    ? openMemoryStorage()
    : s3
      ? import('./s3.js').then(({ openS3Storage }) => openS3Storage(s3))
      : openDiskStorage(path.resolve(dataDir, 'files'));

  async function call(method, key, argument) {
    if (!KEY.test(key)) throw new Error(`"${key}" is not a storage key.`);
    return (await driver)[method](key, argument).catch(refuse);
  }

  return {
    put: (key, bytes) => call('put', key, bytes),
    get: (key, range) => call('get', key, range),
    remove: (key) => call('remove', key),
    async *list(folder = '') {
      try {
        yield* (await driver).list(folder);
      } catch (error) {
        refuse(error);
      }
    },
    close: async () => (await driver).close?.(),
  };
}

function refuse(cause) {
  if (cause instanceof Refusal) throw cause;
  const isFull = ['ENOSPC', 'EDQUOT'].includes(cause.code) || cause.$metadata?.httpStatusCode === 507;
  throw Object.assign(isFull ? errors.diskFull() : mediaErrors.storageUnavailable(), { cause });
}
