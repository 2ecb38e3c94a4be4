import { createStore } from '../common/createStore';
import { deviceStore } from '../device/deviceStore';
import { isOfCase, isSaved } from './reads';
import { groupByCase, slotOf } from './savedRows';
import { openShelf } from './savedShelf';

/** Sizes are in characters of JSON. `ahead` is for my open cases, and `seen` for the others that I have looked at. */
export const SAVED_LIMITS = { ahead: 12_000_000, seen: 4_000_000, seenCases: 100, lists: 20, listRows: 200 };
const SAVE_DELAY_MS = 200;

const byClient = new WeakMap();
export const savedReadsOf = (queryClient) => byClient.get(queryClient);

// The parts of cases lie apart from the lists, so that the first list waits for none of them.
const storesOf = (memberId) => [deviceStore(memberId, 'reads'), deviceStore(memberId, 'cases', { bulky: true })];
export const wipeSavedReads = (memberId) => Promise.all(storesOf(memberId).map((store) => store.clear()));

const newestFirst = (a, b) => b.shownAt - a.shownAt;

/**
 * Mirrors a membership's reads on the device, and opens each when it is asked for. Reads that span cases are all opened, after the first
 * screen's, since live changes edit them. `optionsOf` is `readOptions`.
 */
export function openSavedReads(memberId, queryClient, optionsOf, limits = SAVED_LIMITS) {
  const [lists, parts] = storesOf(memberId).map((store) => openShelf(store, noteChange));
  const cache = queryClient.getQueryCache();
  const written = new WeakMap();
  const revisions = new WeakMap();
  const changed = new Set();
  const version = createStore(0);
  let byCase = null;
  let keptCaseIds = null;
  let timer = null;
  let writing = Promise.resolve(true);
  let isOpen = true;

  function noteChange() {
    byCase = null;
    version.set(version.get() + 1);
  }

  const shelfOf = ([name]) => (isOfCase(name) ? parts : lists);
  const entryOf = (queryKey) => shelfOf(queryKey).entries.get(slotOf(queryKey));
  const load = (queryKey) => shelfOf(queryKey).load(slotOf(queryKey));

  function show(query, { data }) {
    if (!isOpen || query.state.data !== undefined) return;
    written.set(query, data);
    query.setData(data, { manual: true, updatedAt: 0 });
    query.invalidate();
  }

  async function open(query) {
    if (query.state.data !== undefined || !isSaved(query.queryKey)) return;
    const copy = await load(query.queryKey);
    if (copy) show(query, copy);
  }

  const listsOpened = lists.index().then(async () => {
    await new Promise((resolve) => setTimeout(resolve, SAVE_DELAY_MS));
    await parts.index();
    const opened = new Set(cache.findAll({ predicate: ({ meta, state }) => meta?.read && state.data }).map(({ queryKey }) => slotOf(queryKey)));
    const closed = [...lists.entries.values()].filter(({ slot }) => !opened.has(slot));
    const copies = await Promise.all(closed.map(({ slot }) => lists.load(slot)));
    copies.forEach((copy, at) => copy && isOpen && show(cache.build(queryClient, optionsOf(closed[at].name, copy.argument)), copy));
  });

  const cases = () => (byCase ??= groupByCase(parts.entries.values()));

  function makeRoom() {
    const inUse = cache.findAll({ predicate: (query) => query.meta?.read && query.getObserversCount() > 0 });
    const shownSlots = new Set(inUse.map(({ queryKey }) => slotOf(queryKey)));
    const unused = [...lists.entries.values()].filter(({ slot, name }) => !shownSlots.has(slot) && name !== 'heldCases');
    const surplus = unused.sort(newestFirst).slice(limits.lists);
    lists.forget(surplus);
    queryClient.removeQueries({
      predicate: ({ meta, queryKey }) => meta?.read && !meta.caseId && surplus.some(({ slot }) => slot === slotOf(queryKey)),
    });

    let size = 0;
    const seen = keptCaseIds ? [...cases().values()].filter(({ caseId }) => !keptCaseIds.has(caseId)).sort(newestFirst) : [];
    // One that could never fit goes alone, and takes no others with it.
    const past = seen.filter((held, at) => held.size > limits.seen || (size += held.size) > limits.seen || at >= limits.seenCases);
    parts.forget(past.filter(({ caseId }) => !inUse.some(({ meta }) => meta.caseId === caseId)).flatMap((held) => held.entries));
  }

  const revisionOf = (query) => (revisions.get(query)?.data === query.state.data ? revisions.get(query).revision : undefined);

  function copyOf(query) {
    const { queryKey, meta, state } = query;
    const before = entryOf(queryKey);
    const isLong = !meta.caseId && state.data?.rows?.length > limits.listRows;
    const data = isLong ? { rows: state.data.rows.slice(0, limits.listRows), more: true } : state.data;
    const shownAt = query.getObserversCount() > 0 || !before ? Date.now() : before.shownAt;
    return { queryKey, data, revision: revisionOf(query), shownAt };
  }

  /** Writes what has changed, and resolves whether the device took it. */
  function flush() {
    clearTimeout(timer);
    timer = null;
    if (!isOpen || changed.size === 0) return writing;
    const copies = [...changed].map(copyOf);
    const isAnyNew = copies.some(({ queryKey }) => !entryOf(queryKey));
    changed.forEach((query) => written.set(query, query.state.data));
    changed.clear();
    const saves = [lists, parts].map((shelf) => shelf.save(copies.filter(({ queryKey }) => shelfOf(queryKey) === shelf)));
    writing = Promise.all(saves).then((taken) => taken.every(Boolean));
    if (isAnyNew) makeRoom();
    return writing;
  }

  const stopListening = cache.subscribe(({ query, action }) => {
    if (!['success', 'error'].includes(action?.type) || !query.meta?.read || !isSaved(query.queryKey)) return;
    const entry = entryOf(query.queryKey);
    if ([403, 404].includes(action.error?.status)) {
      changed.delete(query);
      if (entry) shelfOf(query.queryKey).forget([entry]);
    }
    if (action.type !== 'success') return;
    if (written.get(query) === query.state.data && (action.manual || (entry && entry.revision === revisionOf(query)))) return;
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
    /** Saves `{ queryKey, data, revision }` of parts of cases without opening them, except those that a screen has saved meanwhile. */
    add: (copies) => parts.save(copies.filter(({ queryKey }) => !entryOf(queryKey)).map((copy) => ({ ...copy, shownAt: Date.now() }))),
    /** Changes whenever what is saved does. */
    version,
    peek: async (queryKey) => (await load(queryKey))?.data,
    /** Says that `data` is exactly what the server had at this revision of its case. */
    noteRevision: (query, data, revision) => revisions.set(query, { data, revision }),
    /** These never make room for others. */
    keepCases(caseIds) {
      keptCaseIds = new Set(caseIds);
      makeRoom();
    },
    forgetCase(caseId) {
      changed.forEach((query) => query.meta.caseId === caseId && changed.delete(query));
      parts.forget(cases().get(caseId)?.entries ?? []);
    },
    close() {
      isOpen = false;
      lists.close();
      parts.close();
      clearTimeout(timer);
      stopListening();
    },
  };
  byClient.set(queryClient, savedReads);
  return savedReads;
}
