import { CASE_COMPARATORS } from '@teamcase/domain/cases';
import { SYNC_LIMITS } from '@teamcase/domain/sync';
import { ignore } from '../../utils/ignore';
import { connection } from '../network/connection';
import { isMyOpenCase } from './caseLists';
import { forgetCases } from './forgetCases';
import { keys } from './keys';
import { pullCases } from './pull';
import { readOptions } from './readOptions';
import { CASE_PARTS, isOfCase, isSaved, READS } from './reads';

// What is on screen loads first, and a busy organisation costs each device one round at this interval at most.
const PACE = { delayMs: 1000, gapMs: 10_000 };
const CASES_AT_ONCE = Math.floor(SYNC_LIMITS.reads / CASE_PARTS.length);

const NONE_CHOSEN = { load: async () => [] };

const idsOf = (cases) => cases.map(({ id }) => id);

function outside(ids, cases) {
  const held = new Set(idsOf(cases));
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
  const stopping = new AbortController();
  const { signal } = stopping;
  let timer = null;
  let lastRoundAt = 0;
  let running = savedReads.listsOpened;
  let isDiskFull = false;

  function fetchRead(name, argument, extraQuery) {
    if (signal.aborted) throw new Error('The membership is no longer open.');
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
    // One case that fails must not keep the rest from being saved. The next round tries it again.
    const results = await Promise.allSettled(parts.map((queryKey) => fetchRead(...queryKey)));
    if (parts.length > 0) isDiskFull = !(await savedReads.flush());
    if (results.some(({ reason }) => reason && reason.status !== 404)) schedule();
  }

  /** Saves the first of some cases that are new to the device, as they arrive. Resolves how many of them were answered. */
  async function copyCases(ids, room) {
    let count = 0;
    async function save(cases) {
      count += cases.length;
      // One may have been deleted while it was on its way.
      const stillHeld = cases.filter(({ id }) => heldCases().some((record) => record.id === id));
      isDiskFull = !(await savedReads.add(stillHeld.flatMap(({ parts }) => parts)));
      if (isDiskFull) throw new Error('The device is full.');
    }
    // Without room, these are cases that come before others, and take their place.
    await pullCases(ids, { characters: room > 0 ? room : undefined, signal, onCases: save });
    return count;
  }

  /** Goes through my open cases, the last changed first, and stops where the budget is spent. */
  async function saveAhead(chosenIds) {
    const { ahead: budget } = savedReads.limits;
    const always = heldCases().filter(({ id }) => chosenIds.has(id));
    const mine = heldCases().filter((record) => isMyOpenCase(member, record) && !chosenIds.has(record.id));
    savedReads.keepCases(idsOf([...always, ...mine.sort(CASE_COMPARATORS.updated)]));
    const copied = new Set();
    const fetched = new Set();
    for (;;) {
      const saved = savedReads.cases();
      const fitting = withinBudget(mine, saved, budget);
      const kept = [...always, ...fitting];
      const isNew = ({ id }) => !saved.has(id) && !copied.has(id);
      const lacking = (record) => partsToFetch(record, saved.get(record.id), true);
      const outdated = kept.filter((record) => !isNew(record) && !fetched.has(record.id) && lacking(record).length > 0).slice(0, CASES_AT_ONCE);
      const newIds = idsOf(kept.filter(isNew));
      if (isDiskFull || outdated.length + newIds.length === 0) return idsOf(kept);
      if (outdated.length > 0) {
        outdated.forEach(({ id }) => fetched.add(id));
        await fetchParts(outdated.flatMap(lacking));
      } else {
        const room = fitting.reduce((left, { id }) => left - (saved.get(id)?.size ?? 0), budget);
        newIds.slice(0, Math.max(1, await copyCases(newIds, room))).forEach((id) => copied.add(id));
      }
    }
  }

  async function keepAll() {
    await savedReads.flush();
    const chosenIds = new Set(await chosen.load());
    await Promise.all([refreshLists(), refreshHeldCases(chosenIds)]);
    // A case must not reach the device before the lists that lead to it.
    await savedReads.flush();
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
      return !signal.aborted && connection.isOnline() && keepAll().catch(schedule);
    });
    return running;
  }

  function schedule() {
    if (!signal.aborted) timer ??= setTimeout(round, Math.max(pace.delayMs, Math.min(pace.gapMs, lastRoundAt + pace.gapMs - Date.now())));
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
      stopping.abort();
      clearTimeout(timer);
      stopListening();
      stopFollowing();
    },
  };
}
