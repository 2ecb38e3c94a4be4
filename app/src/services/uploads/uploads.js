import { ignore } from '../../utils/ignore';
import { withoutAddresses } from '../media/signedAddresses';
import { addToMediaList } from '../media/mediaList';
import { sessionStore } from '../session/sessionStore';
import { startSending } from './sender';
import { openUploadQueue } from './uploadQueue';

const queues = new Map();

export function uploadQueueOf(memberId) {
  if (!queues.has(memberId)) queues.set(memberId, openUploadQueue(memberId));
  return queues.get(memberId);
}

/** Sends the signed-in person's files, also those of their other organisations. Returns a function that stops. */
export function startUploads({ member, queryClient }) {
  const stops = sessionStore.get().memberships.flatMap(({ id }) => {
    const queue = uploadQueueOf(id);
    queue.load().then(queue.removeStrays).catch(ignore);
    const stop = startSending(queue, (item) => id === member.id && addToMediaList(queryClient, withoutAddresses(item)));
    return [stop, sessionStore.subscribe(({ memberships }) => !memberships.some((held) => held.id === id) && stop())];
  });
  return () => stops.forEach((stop) => stop());
}
