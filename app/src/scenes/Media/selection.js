// Which items are chosen. Tiles and headings each listen for their own part, so that a tick does not draw the grid again.
import { useSyncExternalStore } from 'react';
import { createStore } from '../../services/common/createStore';

function withMembers(set, keys, included) {
  const next = new Set(set);
  keys.forEach((key) => (included ? next.add(key) : next.delete(key)));
  return next;
}

export const toggled = (set, key) => withMembers(set, [key], !set?.has(key));

/** A store of the chosen ids as a Set, or of null while nothing is being chosen. */
export function createSelection() {
  const { get, set, subscribe } = createStore(null);
  return {
    get,
    subscribe,
    start: () => set(new Set()),
    stop: () => set(null),
    toggle: ({ id }) => set(toggled(get(), id)),
    include: (ids, included) => set(withMembers(get(), ids, included)),
  };
}

export const useSelecting = ({ get, subscribe }) => useSyncExternalStore(subscribe, () => !!get());

export const useAllSelected = ({ get, subscribe }, ids) => useSyncExternalStore(subscribe, () => ids.every((id) => get()?.has(id)));
