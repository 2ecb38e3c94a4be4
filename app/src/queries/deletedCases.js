import { MAX_CASES_PER_CHECK } from '@teamcase/domain/cases';
import { http } from '../services/http';
import { CASE_LISTS } from './cases';
import { joinPages, updateLists } from './paging';
import { OPEN_TASK_LISTS } from './tasks';

// Each kind of list that spans cases, with the field by which a row names its case.
const LISTS = [
  [CASE_LISTS, 'id'],
  [OPEN_TASK_LISTS, 'caseId'],
];

/** Takes cases out of every list, and drops their other reads. A screen that is showing one learns of it from its own refetch. */
export function forgetCases(queryClient, caseIds) {
  const gone = new Set(caseIds);
  if (gone.size === 0) return;
  for (const [queryKey, field] of LISTS) {
    updateLists(queryClient, queryKey, (rows) => rows.filter((row) => !gone.has(row[field])));
    // Writing to a list clears its mark as outdated.
    queryClient.invalidateQueries({ queryKey });
  }
  queryClient.removeQueries({ predicate: (query) => gone.has(query.meta?.caseId) && query.getObserversCount() === 0 });
}

function heldCaseIds(queryClient) {
  const fetched = (filter) => queryClient.getQueryCache().findAll({ ...filter, predicate: ({ state }) => state.data !== undefined });
  const listed = LISTS.flatMap(([queryKey, field]) => fetched({ queryKey }).flatMap(({ state }) => joinPages(state.data).map((row) => row[field])));
  return [...new Set([...listed, ...fetched().flatMap(({ meta }) => meta?.caseId ?? [])])];
}

/** Asks the server about every case that the device holds something of, and forgets those that no longer exist. */
export async function forgetDeletedCases(queryClient, signal) {
  const ids = heldCaseIds(queryClient);
  while (ids.length > 0) {
    const missing = await http.post('/cases/missing', { ids: ids.splice(0, MAX_CASES_PER_CHECK) }, { signal });
    forgetCases(queryClient, missing.ids);
  }
}
