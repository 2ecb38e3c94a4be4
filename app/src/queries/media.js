import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { fetchMediaPage } from '../services/media/signedAddresses';
import { keys } from '../services/sync/keys';
import { thumbnailsOf } from '../services/media/thumbnails';
import { joinPages } from './paging';
import { useEveryPage } from './useEveryPage';

// Times the most cases that are saved ahead, this stays within what the device keeps.
const THUMBNAILS_SAVED_AHEAD = 40;
const NO_ITEMS = [];

export const caseMediaQuery = (caseId) => ({
  queryKey: keys.media(caseId),
  queryFn: ({ pageParam, signal }) => fetchMediaPage(caseId, pageParam, { signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  meta: { watches: ['media', 'folder'], caseId },
});

/**
 * Every item of a case, newest first, as `items` beside the query. The first page shows at once and the rest follow, so that
 * filters, folders, strips and the viewer all work from one list, offline too.
 */
export function useCaseMedia(caseId) {
  const query = useEveryPage(useInfiniteQuery({ ...caseMediaQuery(caseId), select: joinPages }));
  return { query, items: query.data ?? NO_ITEMS };
}

export const caseFoldersQuery = (caseId) => ({
  queryKey: keys.folders(caseId),
  queryFn: ({ signal }) => http.get(`/cases/${caseId}/folders`, undefined, { signal }),
  meta: { watches: ['folder'], caseId },
});

export const useFolders = (caseId) => useQuery(caseFoldersQuery(caseId));

/** Puts the newest thumbnails of a case whose media list is cached on the device, one by one, behind anything on screen. */
export async function saveThumbnailsAhead({ queryClient, memberId, caseId, signal }) {
  const items = queryClient.getQueryData(keys.media(caseId))?.pages[0].data ?? [];
  const thumbnails = thumbnailsOf(memberId);
  for (const item of items.slice(0, THUMBNAILS_SAVED_AHEAD)) {
    if (signal?.aborted) return;
    await thumbnails.saveAhead(item);
  }
}
