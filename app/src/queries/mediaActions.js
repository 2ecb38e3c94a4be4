import { useMutation } from '@tanstack/react-query';
import { openFile } from '../platform/opener';
import { openOriginal } from '../services/media/downloads';
import { useUploadQueue } from './uploads';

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
