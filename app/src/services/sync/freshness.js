import { replaceEqualDeep } from '@tanstack/react-query';
import { applyCase, followsByItself } from './caseLists';
import { forgetCases } from './forgetCases';
import { keys } from './keys';
import { editReads, recordsOf } from './lists';
import { isSaved, READS } from './reads';

// The first change is fetched at once. While more follow, a read is fetched at most this often.
const CASE_PART_GAP_MS = 400;
const LIST_GAP_MS = 2000;
const LOOK_AGAIN_MS = 50;

/** Turns live messages into edits of the reads, or else into fetches of those that they concern. */
export function createFreshness(queryClient, member) {
  const cache = queryClient.getQueryCache();
  const outdated = new Set();
  const fetchedAt = new WeakMap();
  let timer = null;

  function isDue(query) {
    const gap = READS[query.meta.read]?.gapMs ?? (query.meta.caseId ? CASE_PART_GAP_MS : LIST_GAP_MS);
    // A fetch that is under way may predate the change.
    return query.state.fetchStatus !== 'fetching' && Math.abs(Date.now() - (fetchedAt.get(query) ?? 0)) >= gap;
  }

  function flush() {
    clearTimeout(timer);
    const due = new Set([...outdated].filter(isDue));
    for (const query of due) {
      outdated.delete(query);
      fetchedAt.set(query, Date.now());
    }
    if (due.size > 0) queryClient.invalidateQueries({ predicate: (query) => due.has(query) });
    if (outdated.size > 0) timer = setTimeout(flush, LOOK_AGAIN_MS);
  }

  function outdate(isOutdated) {
    for (const query of cache.getAll()) if (query.meta?.watches && isOutdated(query)) outdated.add(query);
    flush();
  }

  function isConcerned(query, { changes, cases }) {
    const { meta, queryKey, state } = query;
    const { concerns, rows, ofOtherCases } = READS[meta.read] ?? {};
    // A list that lost a row has room for one that the device has not seen.
    if (cases && followsByItself(query))
      return state.data === undefined ? state.status === 'error' : state.data.more && state.data.rows.length < rows;
    return changes.some(({ type, caseId }) => {
      const isListed = ofOtherCases && recordsOf(state.data).some(({ id }) => id === caseId);
      if (!meta.watches.includes(type) || (meta.caseId && meta.caseId !== caseId && !isListed)) return false;
      const record = cases?.find(({ id }) => id === caseId);
      if (!record || !concerns || state.data === undefined || state.fetchStatus === 'fetching') return true;
      const types = changes.filter((change) => change.caseId === caseId).map((change) => change.type);
      return concerns(queryKey[1], recordsOf(state.data), { record, types, member });
    });
  }

  return {
    /** `cases` are the records of those in which something changed, `counts` the organisation's. A case that is not among them is deleted. */
    applyChanges({ changes, cases, counts }) {
      if (cases) {
        const changedIds = new Set(changes.flatMap(({ caseId }) => caseId ?? []));
        cases.forEach((record) => changedIds.delete(record.id) && applyCase(queryClient, member, record));
        forgetCases(queryClient, member.id, [...changedIds]);
        editReads(queryClient, keys.caseCounts(), (shown, query) =>
          followsByItself(query) ? replaceEqualDeep(shown, { counts, exact: true }) : shown
        );
      }
      outdate((query) => isConcerned(query, { changes, cases }));
    },
    /** For when changes may have been missed. */
    outdateAll() {
      const isPassing = (query) => query.meta?.read && !isSaved(query.queryKey) && query.getObserversCount() === 0;
      queryClient.removeQueries({ predicate: isPassing });
      cache.getAll().forEach((query) => fetchedAt.delete(query));
      outdate(() => true);
    },
    stop: () => clearTimeout(timer),
  };
}
