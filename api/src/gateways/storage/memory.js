import { mediaErrors } from '@teamcase/domain/media';

export function openMemoryStorage() {
  const objects = new Map();
  const keysUnder = (folder) => [...objects.keys()].filter((key) => !folder || key.startsWith(`${folder}/`));

  return {
    async put(key, bytes) {
      objects.set(key, Buffer.from(bytes));
    },
    async get(key, { start = 0, end = Infinity } = {}) {
      if (!objects.has(key)) throw mediaErrors.fileDamaged();
      return Buffer.from(objects.get(key).subarray(start, end + 1));
    },
    async remove(key) {
      for (const each of [key, ...keysUnder(key)]) objects.delete(each);
    },
    *list(folder) {
      yield* keysUnder(folder).map((key) => ({ key, size: objects.get(key).length }));
    },
  };
}
