import { useMutation } from '@tanstack/react-query';
import { MEDIA_LIMITS } from '@teamcase/domain/media';
import { openFile } from '../platform/opener';
import { openOriginal } from '../services/media/downloads';
import { withoutAddresses } from '../services/media/signedAddresses';
import { http } from '../services/network/http';
import { useConfirmed } from './confirmed';
import { useUploadQueue } from './uploads';

export function useUpdateMedia() {
  const { put } = useConfirmed();
  return useMutation({
    mutationFn: ({ id, ...changes }) => http.patch(`/media/${id}`, changes),
    onSuccess: (item) => put.media(withoutAddresses(item)),
  });
}

/** Takes `{ id, onDeleted }`. `onDeleted` runs while the item is still in the list, so that a viewer can step off it first. */
export function useDeleteMedia(caseId) {
  const { remove } = useConfirmed();
  return useMutation({
    mutationFn: ({ id, onDeleted }) => http.delete(`/media/${id}`).then(() => onDeleted()),
    onSuccess: (_result, { id }) => remove.media({ id, caseId }),
  });
}

export function useMoveMedia(caseId) {
  const { put } = useConfirmed();
  async function move({ mediaIds, folderId }) {
    for (let start = 0; start < mediaIds.length; start += MEDIA_LIMITS.move) {
      await http.post(`/cases/${caseId}/media/move`, { mediaIds: mediaIds.slice(start, start + MEDIA_LIMITS.move), folderId });
    }
    put.mediaFolder({ caseId, mediaIds, folderId });
  }
  return useMutation({ mutationFn: move });
}

/** A queued file comes from its copy on this device, so even one that the server refuses can be saved elsewhere. */
export function useOpenOriginal() {
  const queue = useUploadQueue();
  async function open(item) {
    const { upload, fileName, mimeType } = item;
    const copy = upload && (await queue.sourceOf(upload));
    return copy ? openFile({ fileName, mimeType, download: () => copy }) : openOriginal(item);
  }
  return useMutation({ mutationFn: open });
}

function useFolderChange(caseId, mutationFn) {
  const { put } = useConfirmed();
  return useMutation({ mutationFn, onSuccess: () => put.folder({ caseId }) });
}

export const useDeleteFolder = (caseId) => useFolderChange(caseId, (id) => http.delete(`/folders/${id}`));
