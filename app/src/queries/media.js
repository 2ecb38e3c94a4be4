import { MEDIA_LIMITS } from '@teamcase/domain/media';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { http } from '../services/network/http';
import { fetchMediaPage, withoutAddresses } from '../services/media/signedAddresses';
import { openOriginal } from '../services/media/downloads';
import { changeMediaList, mediaListKey } from '../services/media/mediaList';
import { thumbnailsOf } from '../services/media/thumbnails';
import { refreshCase } from './cases';
import { joinPages } from './paging';
import { useMember } from './session';
import { useEveryPage } from './useEveryPage';

// Times the most cases that are saved ahead, this stays within what the device keeps.
const THUMBNAILS_SAVED_AHEAD = 40;
const NO_ITEMS = [];

export const caseMediaQuery = (caseId) => ({
  queryKey: mediaListKey(caseId),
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
  queryKey: ['folders', caseId],
  queryFn: ({ signal }) => http.get(`/cases/${caseId}/folders`, undefined, { signal }),
  meta: { watches: ['folder'], caseId },
});

export const useFolders = (caseId) => useQuery(caseFoldersQuery(caseId));

/** Puts the newest thumbnails of a case whose media list is cached on the device, one by one, behind anything on screen. */
export async function saveThumbnailsAhead({ queryClient, memberId, caseId, signal }) {
  const items = queryClient.getQueryData(mediaListKey(caseId))?.pages[0].data ?? [];
  const thumbnails = thumbnailsOf(memberId);
  for (const item of items.slice(0, THUMBNAILS_SAVED_AHEAD)) {
    if (signal?.aborted) return;
    await thumbnails.saveAhead(item);
  }
}

function useMediaChange(caseId, mutationFn, changeItem) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (result, variables) => changeMediaList(queryClient, caseId, (items) => items.flatMap((item) => changeItem(item, result, variables))),
  });
}

export const useUpdateMedia = (caseId) =>
  useMediaChange(
    caseId,
    ({ id, ...changes }) => http.patch(`/media/${id}`, changes),
    (item, saved) => (item.id === saved.id ? withoutAddresses(saved) : item)
  );

/** Takes `{ id, onDeleted }`. `onDeleted` runs while the item is still in the list, so that a viewer can step off it first. */
export function useDeleteMedia(caseId) {
  const queryClient = useQueryClient();
  const thumbnails = thumbnailsOf(useMember().id);
  async function deleteItem({ id, onDeleted }) {
    await http.delete(`/media/${id}`);
    onDeleted();
    await thumbnails.remove(id);
    refreshCase(queryClient, caseId);
  }
  return useMediaChange(caseId, deleteItem, (item, _result, { id }) => (item.id === id ? [] : item));
}

export function useMoveMedia(caseId) {
  async function move({ mediaIds, folderId }) {
    for (let start = 0; start < mediaIds.length; start += MEDIA_LIMITS.move) {
      await http.post(`/cases/${caseId}/media/move`, { mediaIds: mediaIds.slice(start, start + MEDIA_LIMITS.move), folderId });
    }
    return new Set(mediaIds);
  }
  return useMediaChange(caseId, move, (item, moved, { folderId }) => (moved.has(item.id) ? { ...item, folderId } : item));
}

export const useOpenOriginal = () => useMutation({ mutationFn: (item) => openOriginal(item) });

function useFolderChange(caseId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey: caseFoldersQuery(caseId).queryKey }) });
}

/** Takes `{ id, name, isNew }`. */
export const useSaveFolder = (caseId) =>
  useFolderChange(caseId, ({ id, name, isNew }) =>
    isNew ? http.post(`/cases/${caseId}/folders`, { id, name }) : http.patch(`/folders/${id}`, { name })
  );

export const useDeleteFolder = (caseId) => useFolderChange(caseId, (id) => http.delete(`/folders/${id}`));
