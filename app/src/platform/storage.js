import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Android cannot read a row of 2 MB, so a long value goes on in the rows `key#1`, `key#2` and so on, until one is not full.
const ROW_LENGTH = 1_000_000;

const rows = createAsyncStorage('teamcase');
const rowOf = (key, part) => (part === 0 ? key : `${key}#${part}`);
const keyOf = (row) => row.split('#')[0];

async function withRest(key, text, part = 1) {
  return text?.length === ROW_LENGTH ? text + (await withRest(key, await rows.getItem(rowOf(key, part)), part + 1)) : text;
}

async function removeMany(keys) {
  const removed = new Set(keys);
  await rows.removeMany((await rows.getAllKeys()).filter((row) => removed.has(keyOf(row))));
}

export const storage = {
  getItem: async (key) => withRest(key, await rows.getItem(key)),
  async getMany(keys) {
    const starts = await rows.getMany(keys);
    return Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await withRest(key, starts[key])])));
  },
  setItem(key, text) {
    const parts = {};
    for (let part = 0; part * ROW_LENGTH <= text.length; part += 1) parts[rowOf(key, part)] = text.slice(part * ROW_LENGTH, (part + 1) * ROW_LENGTH);
    return rows.setMany(parts);
  },
  getAllKeys: async () => (await rows.getAllKeys()).filter((row) => row === keyOf(row)),
  removeItem: (key) => removeMany([key]),
  removeMany,
};

export const draftStorage = storage;
