import { withoutAddresses } from '../media/signedAddresses';
import { addToMediaList } from '../media/mediaList';
import { sessionStore } from '../sessionStore';
import { startSending } from './sender';
import { openUploadQueue } from './uploadQueue';

const ignore = () => {};
const queues = new Map();

export function uploadQueueOf(memberId) {
  if (!queues.has(memberId)) queues.set(memberId, openUploadQueue(memberId));
  return queues.get(memberId);
}

/** Sends the signed-in person's files, also those of their other organisations. Returns a function that stops. */
export function startUploads({ member, queryClient }) {
  const { user, memberships } = sessionStore.get();
  const stops = memberships.map(({ id }) => {
    const queue = uploadQueueOf(id);
    queue.load().then(queue.removeStrays).catch(ignore);
    return startSending(queue, (item) => id === member.id && addToMediaList(queryClient, withoutAddresses(item)));
  });
  const stop = () => stops.forEach((stopOne) => stopOne());
  // At once, not when the screens have closed: nothing may go out under the next person's token.
  stops.push(sessionStore.subscribe((session) => session.user?.id !== user.id && stop()));
  return stop;
}
