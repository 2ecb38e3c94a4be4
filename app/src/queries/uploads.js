import { useEffect, useState, useSyncExternalStore } from 'react';
import { releaseUri, uriOf } from '../platform/files';
import { uploadQueueOf } from '../services/uploads/uploads';
import { ignore } from '../utils/ignore';
import { useMember } from './session';
import { useStore } from './useStore';

export const useUploadQueue = () => uploadQueueOf(useMember().id);

/** My unsent files, oldest first. */
export const useUploads = () => useStore(useUploadQueue().uploads);

/** The whole percent sent, 'stalled' while nothing is heard of the file, or null while it is not on its way. */
export function useUploadPercent(id) {
  const { progress } = useUploadQueue();
  return useSyncExternalStore(progress.subscribe, () => {
    const fraction = progress.get()[id] ?? null;
    return typeof fraction === 'number' ? Math.floor(fraction * 100) : fraction;
  });
}

/** The local address of a queued file's copy, once it is found. */
export function useQueuedUri({ id, copyName } = {}) {
  const queue = useUploadQueue();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    if (!id) return undefined;
    let wanted = true;
    let made = null;
    queue.sourceOf({ id, copyName }).then((source) => wanted && source && setUri((made = uriOf(source))), ignore);
    return () => {
      wanted = false;
      if (made) releaseUri(made);
    };
  }, [queue, id, copyName]);
  return uri;
}
