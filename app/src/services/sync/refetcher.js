// A burst is refetched once it pauses. One that never pauses is refetched at intervals.
const PAUSE_MS = 80;
const BUSY_PAUSE_MS = 400;
const LONGEST_WAIT_MS = 2000;
// A list is refetched page by page. One that is scrolled far waits this long for each of its later pages, so it costs no more than a short one.
const PROMPT_PAGES = 2;
const REST_PER_PAGE_MS = 2000;

const isConcerned = ({ watches, caseId } = {}, change) =>
  watches?.includes(change.type) && (!caseId || caseId === (change.type === 'case' ? change.id : change.caseId));

function isResting({ meta, state }) {
  const laterPages = meta.caseId ? 0 : (state.data?.pages?.length ?? 0) - PROMPT_PAGES;
  return laterPages > 0 && Math.abs(Date.now() - state.dataUpdatedAt) < laterPages * REST_PER_PAGE_MS;
}

/** Turns live changes into refetches of the queries whose `meta.watches` names them. */
export function createRefetcher(queryClient) {
  const cache = queryClient.getQueryCache();
  const outdated = new Set();
  let timer = null;
  let waitingSince = null;
  let lastChangeAt = 0;
  let changesInBurst = 0;

  function flush() {
    waitingSince = null;
    // A refetch during my own save would undo what the screen already shows, and a fetch under way may predate the change.
    const ready = new Set(
      queryClient.isMutating() ? [] : [...outdated].filter((query) => query.state.fetchStatus !== 'fetching' && !isResting(query))
    );
    ready.forEach((query) => outdated.delete(query));
    if (ready.size) queryClient.invalidateQueries({ predicate: (query) => ready.has(query) });
    if (outdated.size) timer = setTimeout(flush, PAUSE_MS);
  }

  function schedule(queries) {
    if (!queries.length) return;
    queries.forEach((query) => outdated.add(query));
    const now = Date.now();
    changesInBurst = now - lastChangeAt < BUSY_PAUSE_MS ? changesInBurst + 1 : 1;
    lastChangeAt = now;
    waitingSince ??= now;
    clearTimeout(timer);
    timer = setTimeout(flush, Math.min(changesInBurst > 2 ? BUSY_PAUSE_MS : PAUSE_MS, waitingSince + LONGEST_WAIT_MS - now));
  }

  return {
    applyChanges: (changes) => schedule(cache.getAll().filter(({ meta }) => changes.some((change) => isConcerned(meta, change)))),
    refetchAll: () => schedule(cache.getAll().filter(({ meta }) => meta?.watches)),
    stop: () => clearTimeout(timer),
  };
}
