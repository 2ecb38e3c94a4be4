import { CASE_COMPARATORS, OPEN_CASE_STATUSES } from '@teamcase/domain/cases';
import { connection } from '../services/network/connection';
import { http } from '../services/network/http';
import { ignore } from '../utils/ignore';
import { caseActivityQuery, caseQuery } from './cases';
import { checklistQuery } from './checklists';
import { trackDeletions } from './deletedCases';
import { caseFoldersQuery, caseMediaQuery, saveThumbnailsAhead } from './media';
import { membersQuery } from './members';
import { caseNotesQuery } from './notes';
import { savedCaseCopies } from './savedCases';
import { caseTasksQuery, myTasksQuery } from './tasks';
import { templatesQuery } from './templates';

const MOST_CASES = 100;
// What is on screen loads first, and a busy organisation costs each device one round at this interval at most.
const DELAY_MS = 3000;

const CASE_PARTS = [caseTasksQuery, caseNotesQuery, checklistQuery, caseMediaQuery, caseFoldersQuery, caseActivityQuery];
// The `updatedAt` that each case had when it was last saved in full. It is kept, and wiped, with the reads that it describes.
const PROGRESS_KEY = ['savedAhead'];

const myOpenCasesQuery = {
  queryKey: ['myOpenCases'],
  async queryFn({ signal }) {
    const lists = await Promise.all(OPEN_CASE_STATUSES.map((status) => http.get('/cases', { mine: true, status, limit: MOST_CASES }, { signal })));
    return lists.flat().sort(CASE_COMPARATORS.updated).slice(0, MOST_CASES);
  },
  meta: { watches: ['case'] },
};

/** Keeps my open cases on the device, with all that their screens show, whether or not I have opened them. Returns stop. */
export function startSavingAhead({ member, queryClient, savedReads, onLiveChanges }) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const changedAt = new Map();
  const deletions = trackDeletions(queryClient, member.id);
  let timer = null;
  let round = savedReads.allRestored;

  function fetchRead(options) {
    if (signal.aborted) throw new Error('Saving ahead has stopped.');
    return 'initialPageParam' in options ? queryClient.fetchInfiniteQuery(options) : queryClient.fetchQuery(options);
  }

  const noteProgress = (update) => queryClient.setQueryData(PROGRESS_KEY, (progress = {}) => update(progress));

  function isSaved({ id, updatedAt }) {
    const complete = [caseQuery, ...CASE_PARTS].every((part) => queryClient.getQueryData(part(id).queryKey) !== undefined);
    return complete && queryClient.getQueryData(PROGRESS_KEY)?.[id] === updatedAt;
  }

  async function saveCase(record) {
    const options = caseQuery(record.id);
    // Built first, so that it has the `meta` by which it is saved and kept current.
    const { state } = queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions(options));
    if (!state.data || state.data.updatedAt < record.updatedAt) queryClient.setQueryData(options.queryKey, record);
    await Promise.all(CASE_PARTS.map((part) => fetchRead(part(record.id))));
    await saveThumbnailsAhead({ queryClient, memberId: member.id, caseId: record.id, signal });
    if (!signal.aborted) noteProgress((progress) => ({ ...progress, [record.id]: record.updatedAt }));
  }

  // Offline lists filter by a case's newest copy, so one that changed and that no list has brought since is asked for.
  async function renewChangedCases() {
    const copies = savedCaseCopies(queryClient);
    const outdated = [...changedAt].filter(([id, at]) => copies.get(id)?.fetchedAt <= at);
    changedAt.clear();
    for (const [id] of outdated) await fetchRead(caseQuery(id)).catch(ignore);
  }

  async function saveAll() {
    await deletions.check(signal);
    const [cases] = await Promise.all([myOpenCasesQuery, membersQuery, myTasksQuery, templatesQuery].map(fetchRead));
    const ids = cases.map(({ id }) => id);
    savedReads.keepCases(ids);
    // These were closed or handed over, perhaps while the device was away.
    for (const id of Object.keys(queryClient.getQueryData(PROGRESS_KEY) ?? {})) if (!ids.includes(id)) changedAt.set(id, Date.now());
    noteProgress((progress) => Object.fromEntries(Object.entries(progress).filter(([id]) => ids.includes(id))));
    // One case that fails must not keep the rest from being saved. The next round tries it again.
    for (const record of cases) if (!signal.aborted && !isSaved(record)) await saveCase(record).catch(ignore);
    await renewChangedCases();
  }

  function schedule() {
    timer ??= setTimeout(() => {
      round = round.then(() => {
        timer = null;
        return saveAll().catch(ignore);
      });
    }, DELAY_MS);
  }

  const stopListening = onLiveChanges((changes) => {
    for (const { type, id, caseId } of changes) {
      if (type === 'resync') deletions.noteGap();
      if (type === 'case') {
        changedAt.set(id, Date.now());
        deletions.noteChange(id);
      }
      // Not every change moves `updatedAt`: a thumbnail that becomes ready does not.
      if (queryClient.getQueryData(PROGRESS_KEY)?.[caseId]) noteProgress((progress) => ({ ...progress, [caseId]: null }));
    }
    schedule();
  });
  const stopFollowing = connection.subscribe((online) => (online ? schedule() : deletions.noteGap()));
  schedule();

  return () => {
    stopping.abort();
    clearTimeout(timer);
    stopListening();
    stopFollowing();
  };
}
