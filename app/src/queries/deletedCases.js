import { MAX_CASES_PER_CHECK } from '@teamcase/domain/cases';
import { http } from '../services/network/http';
import { thumbnailsOf } from '../services/media/thumbnails';
import { ignore } from '../utils/ignore';
import { keys } from '../services/sync/keys';
import { recordsOf, updateLists } from '../services/sync/lists';
import { savedCaseCopies } from './savedCases';

// Each kind of list that spans cases, with the field by which a row names its case.
const LISTS = [
  [keys.caseList(), 'id'],
  [keys.openTasks(), 'caseId'],
];

function mediaIdsOf(queryClient, caseIds) {
  const copies = savedCaseCopies(queryClient);
  const covers = caseIds.flatMap((caseId) => copies.get(caseId)?.record.coverMediaId ?? []);
  return [...covers, ...caseIds.flatMap((caseId) => recordsOf(queryClient.getQueryData(keys.media(caseId))).map(({ id }) => id))];
}

/** Takes cases out of every list, and drops their thumbnails and other reads. A screen that shows one learns of it by its own refetch. */
function forgetCases(queryClient, memberId, caseIds) {
  const gone = new Set(caseIds);
  if (gone.size === 0) return;
  for (const id of mediaIdsOf(queryClient, caseIds)) thumbnailsOf(memberId).remove(id).catch(ignore);
  for (const [queryKey, field] of LISTS) updateLists(queryClient, queryKey, (rows) => rows.filter((row) => !gone.has(row[field])));
  queryClient.removeQueries({ predicate: (query) => gone.has(query.meta?.caseId) && query.getObserversCount() === 0 });
}

function heldCaseIds(queryClient) {
  const listed = LISTS.flatMap(([queryKey, field]) =>
    queryClient.getQueriesData({ queryKey }).flatMap(([, list]) => recordsOf(list).map((row) => row[field]))
  );
  const opened = queryClient.getQueryCache().findAll({ predicate: ({ meta, state }) => meta?.caseId && state.data !== undefined });
  return [...new Set([...listed, ...opened.map(({ meta }) => meta.caseId)])];
}

/**
 * A live change does not say whether it was a deletion, and a device that was away has heard none. So `check` asks the server about the
 * held cases that changed, or after a gap about all of them, and forgets those that no longer exist.
 */
export function trackDeletions(queryClient, memberId) {
  const changedIds = new Set();
  let hadGap = true;
  return {
    noteChange: (caseId) => changedIds.add(caseId),
    noteGap: () => (hadGap = true),
    async check(signal) {
      const ids = heldCaseIds(queryClient).filter((id) => hadGap || changedIds.has(id));
      hadGap = false;
      changedIds.clear();
      try {
        while (ids.length > 0) {
          const missing = await http.post('/cases/missing', { ids: ids.splice(0, MAX_CASES_PER_CHECK) }, { signal });
          forgetCases(queryClient, memberId, missing.ids);
        }
      } catch {
        hadGap = true;
      }
    },
  };
}
