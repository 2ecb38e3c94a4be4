import { hydrate } from '@tanstack/react-query';
import { v5 as nameToId } from 'uuid';
import { ignore } from '../../utils/ignore';
import { deviceStore } from '../device/deviceStore';

// In characters of JSON. A row has room for the most tasks or checklist items that a case can have.
export const SAVED_LIMITS = { total: 8_000_000, row: 4_000_000, rows: 2000, listPages: 4 };
const SAVE_DELAY_MS = 200;
const RESTORE_BATCH = 40;
const FIRST_READS = 'first';
const MOST_FIRST_READS = 10;

const shelfOf = (memberId) => deviceStore(memberId, 'reads');

// A query's key can hold what someone searched for, and row keys are not sealed.
const rowKeyOf = ({ queryHash }) => nameToId(queryHash, nameToId.URL);

export const wipeSavedReads = (memberId) => shelfOf(memberId).clear();

const sizeOf = (value) => JSON.stringify(value).length;

/** A long list keeps as many of its first pages as fit. */
function toRow({ queryKey, queryHash, queryType, meta, state: { data, dataUpdatedAt } }, limits) {
  const row = { queryKey, queryHash, queryType, meta, data, updatedAt: dataUpdatedAt };
  if (!data?.pageParams) return row;
  let room = limits.row - sizeOf({ ...row, data: { pages: [], pageParams: data.pageParams } });
  const pages = data.pages
    .slice(0, meta?.caseId ? Infinity : limits.listPages)
    .filter((page, index) => (room -= sizeOf(page) + 1) >= 0 || index === 0);
  return { ...row, data: { pages, pageParams: data.pageParams.slice(0, pages.length) } };
}

function toDehydratedQuery({ data, updatedAt, queryKey, queryHash, queryType, meta }) {
  const state = { data, dataUpdatedAt: updatedAt, dataUpdateCount: 1, error: null, errorUpdatedAt: 0, errorUpdateCount: 0, fetchFailureCount: 0 };
  return { queryKey, queryHash, queryType, meta, state: { ...state, status: 'success', isInvalidated: true } };
}

/**
 * Mirrors a membership's reads on the device, one row per query, so that a change rewrites only what changed.
 * Past the limits the oldest reads go first, and those of the cases given to `keepCases` go last.
 */
export function openSavedReads(memberId, queryClient, limits = SAVED_LIMITS) {
  const shelf = shelfOf(memberId);
  const cache = queryClient.getQueryCache();
  const saved = new Map();
  const changed = new Set();
  const firstReads = new Set();
  let keptCaseIds = new Set();
  let timer = null;
  let open = true;

  const remember = (key, { queryHash, meta, updatedAt, data }, size) => saved.set(queryHash, { key, queryHash, meta, updatedAt, data, size });

  // A full disk costs only offline reading, and the next fetch tries again.
  const tolerate = (write) => write.catch(ignore);

  function forget(query) {
    changed.delete(query);
    const entry = saved.get(query.queryHash);
    if (saved.delete(query.queryHash)) tolerate(shelf.remove(entry.key));
  }

  function evict() {
    let total = [...saved.values()].reduce((sum, { size }) => sum + size, 0);
    const fits = () => total <= limits.total && saved.size <= limits.rows;
    if (fits()) return;
    const rank = ({ queryHash, meta }) => (cache.get(queryHash)?.getObserversCount() ? 2 : Number(keptCaseIds.has(meta?.caseId)));
    for (const entry of [...saved.values()].sort((a, b) => rank(a) - rank(b) || a.updatedAt - b.updatedAt)) {
      if (fits()) return;
      total -= entry.size;
      forget(entry);
      const query = cache.get(entry.queryHash);
      if (query?.getObserversCount() === 0) cache.remove(query);
    }
  }

  function saveChanged() {
    timer = null;
    for (const query of changed) {
      const row = toRow(query, limits);
      const size = sizeOf(row);
      if (size > limits.row) forget(query);
      else {
        const key = rowKeyOf(row);
        remember(key, { ...row, data: query.state.data }, size);
        shelf.set(key, row).catch(() => saved.delete(row.queryHash));
      }
    }
    changed.clear();
    evict();
  }

  function noteFetched(query) {
    const entry = saved.get(query.queryHash);
    // A refetch that brought nothing new keeps the same object.
    if (entry && entry.data === query.state.data) entry.updatedAt = query.state.dataUpdatedAt;
    else {
      changed.add(query);
      timer ??= setTimeout(saveChanged, SAVE_DELAY_MS);
    }
  }

  function noteShown(query) {
    if (firstReads.size === MOST_FIRST_READS || firstReads.has(query)) return;
    firstReads.add(query);
    tolerate(shelf.set(FIRST_READS, [...firstReads].map(rowKeyOf)));
  }

  const stopListening = cache.subscribe(({ type, query, action }) => {
    if (query.meta?.saved === false) return;
    if (type === 'removed' || action?.error?.status === 404) forget(query);
    else if (type === 'observerAdded') noteShown(query);
    else if (action?.type === 'success') noteFetched(query);
  });

  async function restore(keys) {
    const entries = (await shelf.entries(keys)).filter(([, row]) => !saved.has(row.queryHash));
    if (!open) return;
    entries.forEach(([key, row]) => remember(key, row, sizeOf(row)));
    hydrate(queryClient, { queries: entries.map(([, row]) => toDehydratedQuery(row)) });
  }

  // The first screen waits only for what the first screen read last time. The rest follows in batches.
  const firstRestored = tolerate(shelf.get(FIRST_READS).then((keys) => restore(keys ?? [])));
  const allRestored = tolerate(
    firstRestored.then(async () => {
      const known = new Set([FIRST_READS, ...[...saved.values()].map(({ key }) => key)]);
      const keys = (await shelf.keys()).filter((key) => !known.has(key));
      while (open && keys.length) await restore(keys.splice(0, RESTORE_BATCH));
    })
  );

  return {
    firstRestored,
    allRestored,
    keepCases(caseIds) {
      keptCaseIds = new Set(caseIds);
    },
    close() {
      open = false;
      clearTimeout(timer);
      stopListening();
    },
  };
}
