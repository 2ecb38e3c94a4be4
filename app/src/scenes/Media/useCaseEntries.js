import { useMemo } from 'react';
import { useCaseMedia } from '../../queries/media';
import { useUploadQueue, useUploads } from '../../queries/uploads';
import { useStore } from '../../queries/useStore';
import { withUploads } from './arrangeMedia';

/** A case's `items`, and my `unsent` files for it in the same shape. */
export function useCaseEntries(caseId) {
  const { query, items } = useCaseMedia(caseId);
  const uploads = useUploads();
  const cancelled = useStore(useUploadQueue().cancelled);
  const entries = useMemo(
    () =>
      withUploads(
        items,
        [...uploads, ...cancelled].filter((upload) => upload.caseId === caseId)
      ),
    [items, uploads, cancelled, caseId]
  );
  return { query, ...entries };
}
