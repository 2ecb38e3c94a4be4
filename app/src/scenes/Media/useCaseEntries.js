import { useMemo } from 'react';
import { useCaseMedia } from '../../queries/media';
import { useUploads } from '../../queries/uploads';
import { asUnsent, matches } from './arrangeMedia';

/** A case's `items`, and my `unsent` files for it in the same shape. */
export function useCaseEntries(caseId) {
  const { query, items } = useCaseMedia(caseId);
  const uploads = useUploads();
  const unsent = useMemo(() => asUnsent(uploads, items).filter((entry) => matches(entry, { caseId })), [uploads, items, caseId]);
  return { query, items, unsent };
}
