// Android may close the app while the camera is open, and the picker then forgets the photo. Its file is still in the cache.
import pLimit from 'p-limit';
import { findCameraPhotos, removeLeftovers } from '../../platform/leftovers';
import { takePhoto } from '../../platform/pickers';
import { ignore } from '../../utils/ignore';
import { reportError } from '../crashReports/crashReports';
import { deviceSettings } from '../device/deviceStore';
import { sessionStore } from '../session/sessionStore';

const NOTE = 'openCamera';
// A younger file may be on its way into the queue or to the server.
const LEFTOVER_AFTER_MS = 60_000;

const inTurn = pLimit(1);
// When Android closes only the window, the camera still answers, and the new window looks for the same photo.
const recovered = new Set();

/** Like `takePhoto`, with a note of where the photo belongs for as long as the camera is open. */
export async function takePhotoFor({ memberId, caseRecord: { id, refCode, title }, links }) {
  const note = () => deviceSettings.set(NOTE, { memberId, caseRecord: { id, refCode, title }, links, openedAt: Date.now() }).catch(ignore);
  const result = await takePhoto({ beforeLeaving: note }).finally(() => inTurn(() => deviceSettings.remove(NOTE)).catch(ignore));
  return { ...result, files: result.files?.filter(({ source }) => !recovered.has(source)) };
}

async function recoverPhoto(uploadQueueOf) {
  const note = await deviceSettings.get(NOTE);
  if (!note) return;
  const photos = await findCameraPhotos(note.openedAt);
  photos.forEach(({ source }) => recovered.add(source));
  await uploadQueueOf(note.memberId).add(photos, note.caseRecord, note.links);
  await deviceSettings.remove(NOTE);
}

/** Queues a photo that the last run lost, and clears the temporary folders. Its stop function clears them again after a sign-out. */
export function startPickRecovery(uploadQueueOf) {
  const { memberships } = sessionStore.get();
  inTurn(() => recoverPhoto(uploadQueueOf).then(() => removeLeftovers(Date.now() - LEFTOVER_AFTER_MS))).catch(reportError);

  return () => {
    const { user, notice } = sessionStore.get();
    // With a notice the session ended by itself, perhaps while a picker was open.
    if (user || notice || memberships.some(({ id }) => uploadQueueOf(id).storing.get() > 0)) return;
    inTurn(() => removeLeftovers(Date.now())).catch(reportError);
  };
}
