import { ignore } from '../../utils/ignore';
import { addToMediaList } from '../media/mediaList';
import { withoutAddresses } from '../media/signedAddresses';
import { lacksFrame, supplyFrame } from '../media/videoFrames';
import { sessionStore } from '../session/sessionStore';
import { confirmedReads } from '../sync/confirmed';
import { startPickRecovery } from './pickRecovery';
import { startSending } from './sender';
import { openUploadQueue } from './uploadQueue';

const queues = new Map();
const NOBODY_LOOKS = { onSent: ignore, onWithdrawn: ignore };

export function uploadQueueOf(memberId) {
  if (!queues.has(memberId)) queues.set(memberId, openUploadQueue(memberId));
  return queues.get(memberId);
}

/** A file whose case was archived or deleted goes on by itself if the case comes back. */
function retryStranded(queue, mayBeBack) {
  for (const { id, caseId, failure } of queue.uploads.get()) if (failure?.cause === 'case' && mayBeBack(caseId)) queue.retry(id).catch(ignore);
}

/** Sends the signed-in person's files, also those of their other organisations. Returns a function that stops. */
export function startUploads({ member, queryClient, onLiveChanges }) {
  const { put, remove } = confirmedReads(queryClient, member.id);
  function onSent(item) {
    const kept = withoutAddresses(item);
    addToMediaList(queryClient, kept);
    put.media(kept);
    if (lacksFrame(kept)) supplyFrame(kept.id, put.media);
  }

  const stops = sessionStore.get().memberships.flatMap(({ id }) => {
    const queue = uploadQueueOf(id);
    const loading = queue.load().then(() => retryStranded(queue, () => true));
    loading.then(queue.removeStrays).catch(ignore);
    const stop = startSending(queue, id === member.id ? { onSent, onWithdrawn: remove.media } : NOBODY_LOOKS);
    return [stop, sessionStore.subscribe(({ memberships }) => !memberships.some((held) => held.id === id) && stop())];
  });
  const stopWatching = onLiveChanges((changes) =>
    retryStranded(uploadQueueOf(member.id), (caseId) => changes.some(({ type, id }) => type === 'resync' || (type === 'case' && id === caseId)))
  );
  const stopRecovery = startPickRecovery(uploadQueueOf);
  return () => [...stops, stopWatching, stopRecovery].forEach((stop) => stop());
}
