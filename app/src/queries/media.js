import { useWithUnsent } from './outbox';
import { usePagedRead, useRead } from './useRead';

const NO_ITEMS = [];

/** Every item of a case, newest first, as `items` beside the query, so that filters, folders, strips and the viewer work from one list. */
export function useCaseMedia(caseId) {
  const query = useWithUnsent('media', usePagedRead('media', caseId));
  return { query, items: query.data ?? NO_ITEMS };
}

export const useFolders = (caseId) => useRead('folders', caseId);
