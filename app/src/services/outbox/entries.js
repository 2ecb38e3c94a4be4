import { v4 as uuid } from 'uuid';
import { fileStore } from '../../platform/files';
import { otherOpenTabs, tabId } from '../../platform/tabs';
import { createStore } from '../common/createStore';
import { deviceStore } from '../device/deviceStore';
import { kindOf } from './kinds';
import { importOldDrafts } from './oldDrafts';

/** True while the device refuses to store unsent work, as when it is full. */
export const storageFailing = createStore(false);

export const shelfOf = (memberId) => deviceStore(memberId, 'outbox', { keystrokeSafe: true });

/**
 * A membership's unsent entries, oldest first, in memory at once and on the device in the same order. Each browser tab writes only rows of
 * its own, and takes over those of other tabs once these have closed.
 */
export async function openEntries(memberId) {
  const shelf = shelfOf(memberId);
  const list = createStore([]);
  const seenRows = new Set();
  // An entry that another tab left moves to a new row when it changes, since a third tab may have taken it over too.
  const ownRows = new Map();
  let lastOrder = 0;

  async function adopt() {
    const [rows, otherTabs] = await Promise.all([shelf.entries(), otherOpenTabs()]);
    // The app may have closed between writing an entry's new row and removing its old one.
    const replaced = new Set(rows.map(([, entry]) => entry.replaces));
    await Promise.all(rows.filter(([row]) => replaced.has(row)).map(([row]) => shelf.remove(row)));
    const found = rows.filter(([row, entry]) => !replaced.has(row) && !seenRows.has(row) && !otherTabs.includes(entry.tabId) && kindOf(entry));
    if (found.length === 0) return;
    found.forEach(([row]) => seenRows.add(row));
    const entries = found.map(([id, entry]) => ({ ...entry, id, state: entry.state === 'sending' ? 'waiting' : entry.state }));
    list.set([...list.get(), ...entries].sort((a, b) => a.order - b.order));
  }

  const store = (write) =>
    write.then(
      () => storageFailing.set(false),
      () => storageFailing.set(true)
    );

  async function write({ id, typing: _typing, ...entry }) {
    const row = ownRows.get(id) ?? uuid();
    ownRows.set(id, row);
    seenRows.add(row);
    await shelf.set(row, { ...entry, replaces: row === id ? undefined : id });
    if (row !== id) await shelf.remove(id);
  }

  await importOldDrafts(memberId, shelf);
  await adopt();

  return {
    get: list.get,
    subscribe: list.subscribe,
    adopt,
    byId: (id) => list.get().find((entry) => entry.id === id),

    /** The id and place of a new entry. */
    next() {
      const id = uuid();
      ownRows.set(id, id);
      lastOrder = Math.max(Date.now(), lastOrder + 1);
      return { id, order: lastOrder };
    },

    /** Shows at once, and resolves when the device has it. */
    put(changed) {
      const entry = { ...changed, tabId };
      if (entry.state !== 'sending' && !entry.typing) fileStore.askToPersist();
      const held = list.get().some(({ id }) => id === entry.id);
      const writing = store(write(entry));
      list.set(held ? list.get().map((other) => (other.id === entry.id ? entry : other)) : [...list.get(), entry]);
      return writing;
    },

    remove({ id }) {
      const rows = new Set([id, ownRows.get(id) ?? id]);
      ownRows.delete(id);
      const removing = store(Promise.all([...rows].map(shelf.remove)));
      list.set(list.get().filter((entry) => entry.id !== id));
      return removing;
    },
  };
}
