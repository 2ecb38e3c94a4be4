import DataLoader from 'dataloader';
import { ignore } from '../../utils/ignore';
import { fromRows, keysOf, readIndex, slotOf, toRows } from './savedRows';

/** The reads in one device store. `entries` holds them by slot once `index()` has resolved, and `onChange` hears whenever they change. */
export function openShelf(store, onChange) {
  const entries = new Map();
  let indexed;
  let isOpen = true;

  // A full disk costs only offline reading.
  const removeRows = (keys) => isOpen && keys.length > 0 && store.removeMany(keys).catch(ignore);

  function forget(forgotten) {
    removeRows(forgotten.filter((entry) => entries.get(entry.slot) === entry && entries.delete(entry.slot)).flatMap(keysOf));
    if (forgotten.length > 0) onChange();
  }

  function noteKeys(keys) {
    const found = readIndex(keys);
    found.entries.forEach((entry, slot) => entries.set(slot, entry));
    removeRows(found.stray);
    onChange();
  }
  const index = () => (indexed ??= store.keys().then(noteKeys, ignore));

  async function loadAll(slots) {
    await index();
    const found = slots.map((slot) => entries.get(slot));
    const stored = new Map(await store.entries(found.filter(Boolean).flatMap(keysOf)).catch(() => []));
    const copies = found.map((entry) => entry && fromRows(entry, stored));
    forget(found.filter((entry, at) => entry && !copies[at]));
    return copies;
  }
  const loader = new DataLoader(loadAll, { cache: false, maxBatchSize: 200, batchScheduleFn: (load) => setTimeout(load) });

  async function save(copies) {
    if (!isOpen || copies.length === 0) return true;
    const before = copies.map(({ queryKey }) => entries.get(slotOf(queryKey)));
    const saves = copies.map((copy, at) => toRows(copy, before[at]));
    const after = saves.map(({ entry }) => entry);
    after.forEach((entry) => entries.set(entry.slot, entry));
    const writing = store.setMany(saves.flatMap(({ rows }) => rows));
    const current = new Set(after.flatMap(keysOf));
    removeRows(before.flatMap((entry) => (entry ? keysOf(entry) : [])).filter((key) => !current.has(key)));
    onChange();
    try {
      await writing;
      return true;
    } catch {
      forget(after);
      return false;
    }
  }

  return {
    entries,
    index,
    /** Resolves `{ argument, data }`, or undefined. */
    load: (slot) => loader.load(slot),
    /** Takes `{ queryKey, data, revision, shownAt }` of each read, and resolves whether the device took them. */
    save,
    forget,
    close: () => void (isOpen = false),
  };
}
