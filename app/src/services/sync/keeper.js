import { CASE_COMPARATORS } from '@teamcase/domain/cases';
import { SYNC_LIMITS } from '@teamcase/domain/sync';
import { ignore } from '../../utils/ignore';
import { connection } from '../network/connection';
import { isMyOpenCase } from './caseLists';
import { forgetCases } from './forgetCases';
import { keys } from './keys';
import { readOptions } from './readOptions';
import { CASE_PARTS, isOfCase, isSaved, READS } from './reads';

// What is on screen loads first, and a busy organisation costs each device one round at this interval at most.
const PACE = { delayMs: 1000, gapMs: 10_000 };
const BATCH = { firstCases: 5, mostCases: Math.floor(SYNC_LIMITS.reads / CASE_PARTS.length), size: 500_000 };

const NONE_CHOSEN = { load: async () => [] };

function outside(ids, cases) {
  const held = new Set(cases.map(({ id }) => id));
  return ids.filter((id) => !held.has(id));
}

/** The first of `cases`, up to the one that spends the budget. Those that are not saved yet count as empty. */
function withinBudget(cases, saved, budget) {
  let size = 0;
  const last = cases.findIndex(({ id }) => (size += saved.get(id)?.size ?? 0) >= budget);
  return last === -1 ? cases : cases.slice(0, last + 1);
}

/**
 * Keeps all that the device has saved current, and saves my open cases before I need them, as far as the budget goes.
 * A case's revision says whether anything in it has changed, so those in which nothing has are neither fetched nor opened.
 * The cases that `chosen.load()` names are kept whatever the budget. `onCases(caseIds)` follows each round, with the cases that are kept. Returns `{ round, stop }`.
 */
export function startKeeper({ member, queryClient, savedReads, chosen = NONE_CHOSEN, onCases = ignore, pace = PACE }) {
  const cache = queryClient.getQueryCache();
  const tried = new Set();
  let timer = null;
  let lastRoundAt = 0;
  let running = savedReads.listsOpened;
  let isStopped = false;
  let isDiskFull = false;

  function fetchRead(name, argument, extraQuery) {
    if (isStopped) throw new Error('The membership is no longer open.');
    return queryClient.fetchQuery({ ...readOptions(name, argument, extraQuery), staleTime: 0 });
  }

  const needsFetch = (queryKey) => queryClient.getQueryState(queryKey)?.isInvalidated ?? true;
  const heldCases = () => queryClient.getQueryData(keys.heldCases()) ?? [];

  function refreshLists() {
    const ahead = Object.entries(READS).filter(([name, read]) => read.ahead && !isOfCase(name));
    for (const [name, read] of ahead) cache.build(queryClient, readOptions(name, read.ahead === true ? undefined : read.ahead));
    const isDue = ({ meta, queryKey, state }) =>
      meta?.read &&
      !meta.caseId &&
      meta.read !== 'heldCases' &&
      isSaved(queryKey) &&
      (state.isInvalidated || !state.data) &&
      ![403, 404].includes(state.error?.status);
    return Promise.allSettled(cache.findAll({ predicate: isDue }).map(({ queryKey }) => fetchRead(...queryKey)));
  }

  /** The server lists my open cases by itself. The others are named, and one that it then leaves out has been deleted. */
  async function refreshHeldCases(chosenIds) {
    const savedIds = () => [...new Set([...chosenIds, ...savedReads.cases().keys()])];
    for (let tries = 0; tries < 2; tries += 1) {
      if (!needsFetch(keys.heldCases()) && outside(savedIds(), heldCases()).length === 0) return;
      const mine = heldCases().filter((record) => isMyOpenCase(member, record));
      const named = outside(savedIds(), mine).slice(0, SYNC_LIMITS.otherCases);
      const cases = await fetchRead('heldCases', undefined, { also: named.join() });
      const gone = outside(named, cases);
      forgetCases(queryClient, member.id, gone);
      for (const id of gone) if (chosenIds.delete(id)) await chosen.release(id);
    }
  }

  const partsToFetch = ({ id, revision }, held, isKept) => {
    const savedAt = new Map(held?.entries.map((entry) => [entry.name, entry.revision]));
    return CASE_PARTS.filter((name) => (savedAt.has(name) ? savedAt.get(name) !== revision : isKept)).map((name) => [name, id]);
  };

  async function fetchParts(parts) {
    parts.forEach(([, caseId]) => tried.add(caseId));
    // One case that fails must not keep the rest from being saved. The next round tries it again.
    const results = await Promise.allSettled(parts.map((queryKey) => fetchRead(...queryKey)));
    if (parts.length > 0) isDiskFull = !(await savedReads.flush());
    if (results.some(({ reason }) => reason && reason.status !== 404)) schedule();
  }

  /** Goes through my open cases, the last changed first, and stops where the budget is spent. */
  async function saveAhead(chosenIds) {
    const { ahead: budget } = savedReads.limits;
    const always = heldCases().filter(({ id }) => chosenIds.has(id));
    const mine = heldCases().filter((record) => isMyOpenCase(member, record) && !chosenIds.has(record.id));
    savedReads.keepCases([...always, ...mine.sort(CASE_COMPARATORS.updated)].map(({ id }) => id));
    let saved = savedReads.cases();
    let batchLength = BATCH.firstCases;
    for (;;) {
      const fitting = withinBudget(mine, saved, budget);
      const kept = [...always, ...fitting];
      const due = kept
        .map((record) => partsToFetch(record, saved.get(record.id), true))
        .filter((parts) => parts.length > 0 && !tried.has(parts[0][1]));
      if (due.length === 0 || isDiskFull) return kept.map(({ id }) => id);
      await fetchParts(due.slice(0, batchLength).flat());
      saved = savedReads.cases();
      // Sizes are known only afterwards, so the next batch goes by the cases so far.
      const used = fitting.reduce((sum, { id }) => sum + (saved.get(id)?.size ?? 0), 0);
      const usualSize = used / fitting.filter(({ id }) => saved.has(id)).length || Infinity;
      batchLength = Math.max(1, Math.min(BATCH.mostCases, Math.floor(Math.min(BATCH.size, budget - used) / usualSize)));
    }
  }

  async function keepAll() {
    await savedReads.flush();
    const chosenIds = new Set(await chosen.load());
    await Promise.all([refreshLists(), refreshHeldCases(chosenIds)]);
    tried.clear();
    const kept = await saveAhead(chosenIds);
    savedReads.keepCases(kept);
    const saved = savedReads.cases();
    const keptIds = new Set(kept);
    const seen = heldCases().filter(({ id }) => !keptIds.has(id));
    await fetchParts(seen.flatMap((record) => partsToFetch(record, saved.get(record.id), false)));
    onCases(kept);
  }

  function round() {
    running = running.then(() => {
      clearTimeout(timer);
      timer = null;
      lastRoundAt = Date.now();
      return !isStopped && connection.isOnline() && keepAll().catch(schedule);
    });
    return running;
  }

  function schedule() {
    if (!isStopped) timer ??= setTimeout(round, Math.max(pace.delayMs, Math.min(pace.gapMs, lastRoundAt + pace.gapMs - Date.now())));
  }

  const stopListening = cache.subscribe(({ query, action }) => (action?.type === 'invalidate' || action?.manual) && query.meta?.read && schedule());
  const stopFollowing = connection.subscribe((online) => {
    if (!online) return;
    queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.read, refetchType: 'none' });
    lastRoundAt = 0;
    isDiskFull = false;
    schedule();
  });
  schedule();

  return {
    round,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      stopListening();
      stopFollowing();
    },
  };
}
