import pLimit from 'p-limit';
import { seal, unseal } from '../../platform/sealing';
import { bulkStorage, draftStorage, storage } from '../../platform/storage';

// Sealing takes time, so without a queue for each shelf an earlier write could land after a later one, or after a wipe.
const queues = new Map();

function openShelf(backing, prefix, upgrades = []) {
  const format = upgrades.length + 1;
  if (!queues.has(prefix)) queues.set(prefix, pLimit(1));
  const inTurn = queues.get(prefix);
  const listRows = async () => (await backing.getAllKeys()).filter((row) => row.startsWith(prefix));
  const keyOf = (row) => row.slice(prefix.length);

  const encode = async ([key, value]) => [prefix + key, await seal(prefix + key, JSON.stringify({ format, value }))];

  async function decode(row, stored) {
    const text = stored && (await unseal(row, stored));
    const envelope = text ? JSON.parse(text) : null;
    // What a later release wrote is left alone.
    if (!envelope || envelope.format > format) return null;
    return upgrades.slice(envelope.format - 1).reduce((value, upgrade) => upgrade(value, keyOf(row)), envelope.value);
  }

  async function readRows(rows) {
    const stored = rows.length ? await backing.getMany(rows) : {};
    const entries = await Promise.all(rows.map(async (row) => [keyOf(row), await decode(row, stored[row])]));
    return entries.filter(([, value]) => value !== null);
  }

  return {
    get: (key) => inTurn(async () => decode(prefix + key, await backing.getItem(prefix + key))),
    set: (key, value) => inTurn(async () => backing.setItem(...(await encode([key, value])))),
    /** Takes `[key, value]` pairs, and stores all or none. */
    setMany: (pairs) => inTurn(async () => backing.setMany(Object.fromEntries(await Promise.all(pairs.map(encode))))),
    removeMany: (keys) => inTurn(() => backing.removeMany(keys.map((key) => prefix + key))),
    remove: (key) => inTurn(() => backing.removeItem(prefix + key)),
    keys: () => inTurn(async () => (await listRows()).map(keyOf)),
    entries: (keys) => inTurn(async () => readRows(keys ? keys.map((key) => prefix + key) : await listRows())),
    clear: () => inTurn(async () => backing.removeMany(await listRows())),
  };
}

/**
 * JSON values of one membership, under a name such as 'drafts'. On phones values are sealed; keys are not, so they hold ids only.
 * Each name has its own format. To change one, append a `(value, key) => newValue` to its `upgrades`: the first turns format 1 into 2.
 * A `keystrokeSafe` shelf is written before the next key is pressed, but a browser gives those only a few megabytes in all.
 * Listing a shelf lists all of its database, so a `bulky` one, with thousands of rows, lies in another.
 */
export const deviceStore = (memberId, name, { upgrades, bulky, keystrokeSafe = name === 'drafts' } = {}) =>
  openShelf((keystrokeSafe && draftStorage) || (bulky && bulkStorage) || storage, `member/${memberId}/${name}/`, upgrades);

/** Empties all of a membership's stores, whatever their names. */
export const eraseDeviceStores = (memberId) =>
  Promise.all([bulkStorage, draftStorage, storage].map((backing) => openShelf(backing, `member/${memberId}/`).clear()));

/** Values that belong to the device and to no membership. */
export const deviceSettings = openShelf(storage, 'device/');
