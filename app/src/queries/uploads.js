import { useSyncExternalStore } from 'react';
import { uploadQueueOf } from '../services/uploads/uploads';
import { useMember } from './session';
import { useStore } from './useStore';

export const useUploadQueue = () => uploadQueueOf(useMember().id);

/** My unsent files, oldest first. */
export const useUploads = () => useStore(useUploadQueue().uploads);

export const usePreparingCount = () => useStore(useUploadQueue().preparing);

/** The whole percent sent, or null while the file is not on its way. */
export function useUploadPercent(id) {
  const { progress } = useUploadQueue();
  return useSyncExternalStore(progress.subscribe, () => (id in progress.get() ? Math.floor(progress.get()[id] * 100) : null));
}
