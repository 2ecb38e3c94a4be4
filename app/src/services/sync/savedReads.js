import DataLoader from 'dataloader';
import { ignore } from '../../utils/ignore';
import { createStore } from '../common/createStore';
import { deviceStore } from '../device/deviceStore';
import { isSaved } from './reads';
import { fromRows, groupByCase, keysOf, readIndex, slotOf, toRows } from './savedRows';

/** Sizes are in characters of JSON. `ahead` is for my open cases, and `seen` for the others that I have looked at. */
export const SAVED_LIMITS = { ahead: 12_000_000, seen: 4_000_000, seenCases: 100, lists: 20, listRows: 200 };
const SAVE_DELAY_MS = 200;

const byClient = new WeakMap();
export const savedReadsOf = (queryClient) => byClient.get(queryClient);

const shelfOf = (memberId) => deviceStore(memberId, 'reads');
export const wipeSavedReads = (memberId) => shelfOf(memberId).clear();

const newestFirst = (a, b) => b.shownAt - a.shownAt;

/**
 * Mirrors a membership's reads on the device, and opens each when it is asked for. Reads that span cases are all opened, after the first
 * screen's, since live changes edit them. `optionsOf` is `readOptions`.
 */
export function openSavedReads(memberId, queryClient, optionsOf, limits = SAVED_LIMITS) {
  const shelf = shelfOf(memberId);
  const cache = queryClient.getQueryCache();
  const written = new WeakMap();
  const revisions = new WeakMap();
  const changed = new Set();
  const version = createStore(0);
  let entries = new Map();
  let byCase = null;
  let keptCaseIds = null;
  let timer = null;
  let writing = Promise.resolve(true);
  let isOpen = true;

  function noteChange() {
    byCase = null;
    version.set(version.get() + 1);
  }

  // A full disk costs only offline reading.
  const removeRows = (keys) => isOpen && keys.length > 0 && shelf.removeMany(keys).catch(ignore);

  function forget(forgotten) {
    removeRows(forgotten.filter((entry) => entries.get(entry.slot) === entry && entries.delete(entry.slot)).flatMap(keysOf));
    if (forgotten.length > 0) noteChange();
  }

  const indexed = shelf.keys().then((keys) => {
    const index = readIndex(keys);
    entries = index.entries;
    removeRows(index.stray);
    noteChange();
  }, ignore);

  const loader = new DataLoader(
    async (slots) => {
      await indexed;
      const found = slots.map((slot) => entries.get(slot));
      const stored = new Map(await shelf.entries(found.filter(Boolean).flatMap(keysOf)).catch(() => []));
      const copies = found.map((entry) => entry && fromRows(entry, stored));
      forget(found.filter((entry, at) => entry && !copies[at]));
      return copies;
    },
    { cache: false, maxBatchSize: 200, batchScheduleFn: (load) => setTimeout(load) }
  );

  function show(query, { data }) {
    if (!isOpen || query.state.data !== undefined) return;
    written.set(query, data);
    query.setData(data, { manual: true, updatedAt: 0 });
    query.invalidate();
  }

  async function open(query) {
    if (query.state.data !== undefined || !isSaved(query.queryKey)) return;
    const copy = await loader.load(slotOf(query.queryKey));
    if (copy) show(query, copy);
  }

  const listsOpened = indexed.then(async () => {
    await new Promise((resolve) => setTimeout(resolve, SAVE_DELAY_MS));
    const opened = new Set(cache.findAll({ predicate: ({ meta, state }) => meta?.read && state.data }).map(({ queryKey }) => slotOf(queryKey)));
    const lists = [...entries.values()].filter(({ slot, caseId }) => !caseId && !opened.has(slot));
    const copies = await loader.loadMany(lists.map(({ slot }) => slot));
    copies.forEach((copy, at) => copy && isOpen && show(cache.build(queryClient, optionsOf(lists[at].name, copy.argument)), copy));
  });

  const cases = () => (byCase ??= groupByCase(entries.values()));

  function makeRoom() {
    const inUse = cache.findAll({ predicate: (query) => query.meta?.read && query.getObserversCount() > 0 });
    const shownSlots = new Set(inUse.map(({ queryKey }) => slotOf(queryKey)));
    const lists = [...entries.values()].filter(({ caseId, slot, name }) => !caseId && !shownSlots.has(slot) && name !== 'heldCases');
    const surplus = lists.sort(newestFirst).slice(limits.lists);
    queryClient.removeQueries({
      predicate: ({ meta, queryKey }) => meta?.read && !meta.caseId && surplus.some(({ slot }) => slot === slotOf(queryKey)),
    });

    let size = 0;
    const seen = keptCaseIds ? [...cases().values()].filter(({ caseId }) => !keptCaseIds.has(caseId)).sort(newestFirst) : [];
    // One that could never fit goes alone, and takes no others with it.
    const past = seen.filter((held, at) => held.size > limits.seen || (size += held.size) > limits.seen || at >= limits.seenCases);
    forget([...surplus, ...past.filter(({ caseId }) => !inUse.some(({ meta }) => meta.caseId === caseId)).flatMap((held) => held.entries)]);
  }

  const revisionOf = (query) => (revisions.get(query)?.data === query.state.data ? revisions.get(query).revision : undefined);

  function rowsOf(query) {
    const { queryKey, meta, state } = query;
    const before = entries.get(slotOf(queryKey));
    const isLong = !meta.caseId && state.data?.rows?.length > limits.listRows;
    const data = isLong ? { rows: state.data.rows.slice(0, limits.listRows), more: true } : state.data;
    const shownAt = query.getObserversCount() > 0 || !before ? Date.now() : before.shownAt;
    written.set(query, state.data);
    return { before, ...toRows({ queryKey, data, revision: revisionOf(query), shownAt }, before) };
  }

  function write(saves) {
    saves.forEach(({ entry }) => entries.set(entry.slot, entry));
    noteChange();
    return shelf.setMany(saves.flatMap(({ rows }) => rows)).then(
      () => true,
      () => (forget(saves.map(({ entry }) => entry)), false)
    );
  }

  /** Writes what has changed, and resolves whether the device took it. */
  function flush() {
    clearTimeout(timer);
    timer = null;
    if (!isOpen || changed.size === 0) return writing;
    const saves = [...changed].map(rowsOf);
    changed.clear();
    writing = write(saves);
    const current = new Set(saves.flatMap(({ entry }) => keysOf(entry)));
    removeRows(saves.flatMap(({ before }) => (before ? keysOf(before) : [])).filter((key) => !current.has(key)));
    if (saves.some(({ before }) => !before)) makeRoom();
    return writing;
  }

  /** Saves `{ queryKey, data, revision }` of reads without opening them, except those that a screen has saved meanwhile. */
  async function add(copies) {
    const unsaved = copies.filter(({ queryKey }) => !entries.has(slotOf(queryKey)));
    return isOpen && write(unsaved.map((copy) => toRows({ ...copy, shownAt: Date.now() })));
  }

  const stopListening = cache.subscribe(({ query, action }) => {
    if (!action || !query.meta?.read || !isSaved(query.queryKey)) return;
    const entry = () => entries.get(slotOf(query.queryKey));
    if ([403, 404].includes(action.error?.status)) {
      changed.delete(query);
      forget([entry() ?? []].flat());
    }
    if (action.type !== 'success') return;
    if (written.get(query) === query.state.data && (action.manual || (entry() && entry().revision === revisionOf(query)))) return;
    changed.add(query);
    timer ??= setTimeout(flush, SAVE_DELAY_MS);
  });

  const savedReads = {
    limits,
    listsOpened,
    open,
    /** See `groupByCase`. */
    cases,
    flush,
    add,
    /** Changes whenever what is saved does. */
    version,
    peek: async (queryKey) => (await loader.load(slotOf(queryKey)))?.data,
    /** Says that `data` is exactly what the server had at this revision of its case. */
    noteRevision: (query, data, revision) => revisions.set(query, { data, revision }),
    /** These never make room for others. */
    keepCases(caseIds) {
      keptCaseIds = new Set(caseIds);
      makeRoom();
    },
    forgetCase(caseId) {
      changed.forEach((query) => query.meta.caseId === caseId && changed.delete(query));
      forget(cases().get(caseId)?.entries ?? []);
    },
    close() {
      isOpen = false;
      clearTimeout(timer);
      stopListening();
    },
  };
  byClient.set(queryClient, savedReads);
  return savedReads;
}
