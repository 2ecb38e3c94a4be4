import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Android cannot read a row of 2 MB, so a long value goes on in the rows `key#1`, `key#2` and so on, until one is not full.
const ROW_LENGTH = 1_000_000;

const rowOf = (key, part) => (part === 0 ? key : `${key}#${part}`);

function openStorage(name) {
  const rows = createAsyncStorage(name);

  async function withRest(key, text, part = 1) {
    return text?.length === ROW_LENGTH ? text + (await withRest(key, await rows.getItem(rowOf(key, part)), part + 1)) : text;
  }

  /** Listing every row would cost more the more there are, so this asks only whether each value goes on. */
  async function removeMany(keys, part = 0) {
    const continued = await rows.getMany(keys.map((key) => rowOf(key, part + 1)));
    const longer = keys.filter((key) => typeof continued[rowOf(key, part + 1)] === 'string');
    await rows.removeMany(keys.map((key) => rowOf(key, part)));
    if (longer.length > 0) await removeMany(longer, part + 1);
  }

  function setMany(texts) {
    const parts = {};
    for (const [key, text] of Object.entries(texts)) {
      for (let part = 0; part * ROW_LENGTH <= text.length; part += 1)
        parts[rowOf(key, part)] = text.slice(part * ROW_LENGTH, (part + 1) * ROW_LENGTH);
    }
    return rows.setMany(parts);
  }

  return {
    getItem: async (key) => withRest(key, await rows.getItem(key)),
    async getMany(keys) {
      const starts = await rows.getMany(keys);
      return Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await withRest(key, starts[key])])));
    },
    setItem: (key, text) => setMany({ [key]: text }),
    setMany,
    getAllKeys: async () => (await rows.getAllKeys()).filter((row) => !row.includes('#')),
    removeItem: (key) => removeMany([key]),
    removeMany,
  };
}

export const storage = openStorage('teamcase');
export const bulkStorage = openStorage('teamcase-bulk');
export const draftStorage = storage;
